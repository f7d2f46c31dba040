/**
 * Those of `values` that differ between `before` and `after`. Sending only these keeps an edit from undoing what was
 * saved elsewhere meanwhile.
 */
export const editedValues = <Values extends object>(
  before: Record<keyof NoInfer<Values>, unknown>,
  after: Record<keyof NoInfer<Values>, unknown>,
  values: Values,
) =>
  Object.fromEntries(
    Object.entries(values).filter(([name]) => before[name as keyof Values] !== after[name as keyof Values]),
  ) as Partial<Values>
