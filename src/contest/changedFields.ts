/** What a form changed. Writing only this keeps a form that has gone stale from putting old values back. */
export const changedFields = <Values extends object>(before: Values, after: Values): Partial<Values> =>
  Object.fromEntries(
    Object.entries(after).filter(([field, value]) => before[field as keyof Values] !== value),
  ) as Partial<Values>;
