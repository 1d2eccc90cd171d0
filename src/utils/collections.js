/** Groups `items` into a Map of arrays, keyed by `getKey(item)`, in order of first occurrence. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns a Map from the value of `field` to the item. */
export function indexItems(items, field) {
  return new Map(items.map((item) => [item[field], item]));
}
