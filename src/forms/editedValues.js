/**
 * Returns the entries of `values`, a schema's output, whose input differs between `inputs` and
 * `defaultInputs`. An input shows a rounded value, so writing an unedited one would change it.
 */
export function selectEditedValues(values, inputs, defaultInputs) {
  const isEdited = (name) => JSON.stringify(inputs[name]) !== JSON.stringify(defaultInputs[name]);
  return Object.fromEntries(Object.entries(values).filter(([name]) => isEdited(name)));
}
