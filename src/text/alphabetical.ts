/** Alphabetical order, with "Pit 9" before "Pit 10". */
export const byName = new Intl.Collator('en', { numeric: true }).compare;
