import { likeliestRow, MOST_COLUMNS } from './headingRows';
import type { SheetRow } from './rows';

const LABELLED = /^([^:,\t]{2,60}):(?:\s+(.*))?$/;

/**
 * Reads "Team: Ember Street" over "Phone: 816-555-0101", as a form's e-mails have them, with the labels as headings.
 * Undefined unless every line is like that.
 */
export function rowsOfLabelled(text: string): SheetRow[] | undefined {
  const labels: string[] = [];
  const teams: { number: number; values: Map<string, string> }[] = [];
  for (const [at, line] of text.split('\n').entries()) {
    if (!line.trim()) continue;
    const [, label, value = ''] = LABELLED.exec(line.trim()) ?? [];
    if (!label || labels.length > MOST_COLUMNS) return undefined;
    if (!labels.includes(label)) labels.push(label);
    if (label === labels[0] || teams.at(-1)?.values.has(label)) teams.push({ number: at + 1, values: new Map() });
    teams.at(-1)?.values.set(label, value);
  }
  const headings = { number: 0, cells: labels };
  if ((likeliestRow([headings])?.known ?? 0) < 2) return undefined;
  return [
    headings,
    ...teams.map(({ number, values }) => ({ number, cells: labels.map((each) => values.get(each) ?? '') })),
  ];
}
