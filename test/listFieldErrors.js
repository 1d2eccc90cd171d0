/** Returns a `[fieldName, message]` pair for each issue that the zod `schema` finds in `inputs`. */
export function listFieldErrors(schema, inputs) {
  const issues = schema.safeParse(inputs).error?.issues ?? [];
  return issues.map(({ path, message }) => [path[0], message]);
}
