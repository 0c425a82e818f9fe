import { textOf } from '../../contest/differences';
import { contestAsJson } from '../../contest/file/write';
import type { Contest } from '../../contest/types';

export const sameData = (a: unknown, b: unknown): boolean => textOf(a) === textOf(b);

/** A restore is itself logged, so the record of changes and the time of the last change do not count. A file's lists have no order. */
const essenceOf = (contest: Contest) =>
  Object.values(contestAsJson({ ...contest, changes: [], updatedAt: '' })).map((part) =>
    Array.isArray(part) ? part.map(textOf).sort() : part,
  );

export const sameContest = (a: Contest, b: Contest): boolean => sameData(essenceOf(a), essenceOf(b));
