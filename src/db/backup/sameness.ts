import { contestAsJson } from '../../contest/file/write';
import type { Contest } from '../../contest/types';

const isRecord = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const inKeyOrder = (_key: string, value: unknown) =>
  isRecord(value) ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))) : value;

const textOf = (data: unknown) => JSON.stringify(data, inKeyOrder);

export const sameData = (a: unknown, b: unknown): boolean => textOf(a) === textOf(b);

/** A restore is itself logged, so the history and the time of the last change do not count. A file's lists have no order. */
const essenceOf = (contest: Contest) =>
  Object.values(contestAsJson({ ...contest, history: [], updatedAt: '' })).map((part) =>
    Array.isArray(part) ? part.map(textOf).sort() : part,
  );

export const sameContest = (a: Contest, b: Contest): boolean => sameData(essenceOf(a), essenceOf(b));
