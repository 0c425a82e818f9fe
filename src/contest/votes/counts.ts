import { formatCount } from '../../text/wording';
import { entryOf, withEntries } from '../entries';
import { countField } from '../fields';
import { LIMITS } from '../limits';
import type { Contest, EntryRef } from '../types';

export interface Count extends EntryRef {
  /** Undefined where the team has none, which is a gap and not a zero. */
  readonly count: number | undefined;
}

// A count is whole, so a mark before three digits can only be grouping them: 1,200 or 1.200 or 1 200.
const WHOLE = /^(\d+|[1-9]\d{0,2}([,.' ])\d{3}(\2\d{3})*)$/;

/** Reads a count as people type it, money too. A blank field is no count. */
export function readCount(typed: string): { count?: number; error?: string } {
  const text = typed.normalize('NFKC').replace(/’/g, "'").trim();
  if (text === '') return {};
  if (/^[$€£]?\s*[-−–]/.test(text)) return { error: 'A count cannot be negative.' };
  const figures = text.replace(/^[$€£]\s*|\s*[$€£]$/, '').replace(/\.00$/, '');
  if (!WHOLE.test(figures)) return { error: 'Enter a whole number, such as 12 or 1,200.' };
  const { data: count } = countField.safeParse(Number(figures.replace(/\D/g, '')));
  return count === undefined ? { error: `A count can be at most ${formatCount(LIMITS.count)}.` } : { count };
}

export const setCounts = (contest: Contest, counts: readonly Count[]): Contest =>
  withEntries(
    contest,
    counts.map(({ count, ...ref }) => ({ ...ref, entry: { ...entryOf(contest, ref), count } })),
  );
