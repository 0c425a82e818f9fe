import { z } from 'zod';

import { formatCount } from '../../text/wording';

const RECORDS = new Map<PropertyKey | undefined, string>([
  ['categories', 'Category'],
  ['divisions', 'Division'],
  ['teams', 'Team'],
  ['contestTeams', 'Turn-in number'],
  ['judges', 'Judge'],
  ['scoreCards', 'Score card'],
  ['rulings', 'Ruling'],
  ['votes', 'Vote'],
  ['trays', 'Tray'],
  ['prizes', 'Prize list'],
  ['arrivals', 'Arrival'],
  ['checkedWarnings', 'Checked warning'],
  ['history', 'History line'],
  ['contests', 'Contest'],
  ['directory', 'Directory team'],
  ['ruleSets', 'Rule set'],
]);

const KINDS: Partial<Record<string, string>> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
};

/** Words the faults for which a schema has no message of its own. */
export const plainWords: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return 'It is missing.';
  if (issue.code === 'invalid_type') return `It must be ${KINDS[issue.expected] ?? 'a group of fields'}.`;
  if (issue.code === 'invalid_value') return `It must be ${issue.values.join(' or ')}.`;
  if (issue.code === 'too_small') return 'It is too small.';
  return issue.code === 'too_big' ? 'It is too large.' : 'The app does not know this value.';
};

/** "Score card 12, values.taste: It must be a number." Records are counted from 1, in the file's order. */
export function describeIssue({ path, message }: z.core.$ZodIssue): string {
  const [list, position, ...field] = path;
  const record = RECORDS.get(list);
  const parts =
    record && typeof position === 'number'
      ? [`${record} ${formatCount(position + 1)}`, z.core.toDotPath(field)]
      : [z.core.toDotPath(path)];
  return `${parts.filter(Boolean).join(', ')}: ${message}`;
}
