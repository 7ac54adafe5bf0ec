/**
 * Adds `toggledValue` to `selectedValues`, or removes it.
 *
 * The result has the order of `allValues`, so that toggling twice leaves a form unchanged.
 */
export function toggleSelection<Value>(
  allValues: readonly Value[],
  selectedValues: Value[],
  toggledValue: Value,
): Value[] {
  return allValues.filter((value) =>
    value === toggledValue ? !selectedValues.includes(value) : selectedValues.includes(value),
  );
}
