import { z } from 'zod';

import { entryOf, isAbsent, isSameBox } from '../../contest/entries';
import { categoryOf, findById, takesVotes } from '../../contest/lookup';
import type { Contest, EntryRef } from '../../contest/types';
import { countOf, listOf } from '../../text/wording';
import { contestAid } from '../keying/drafts';

const typedSchema = z.array(z.object({ categoryId: z.string(), teamId: z.string(), text: z.string() }));

type TypedCount = z.output<typeof typedSchema>[number];

const typedAid = (contest: Contest) => contestAid(contest, 'typedCounts', typedSchema);

const hasField = (contest: Contest, ref: EntryRef) =>
  takesVotes(findById(contest.categories, ref.categoryId) ?? {}) &&
  findById(contest.teams, ref.teamId) !== undefined &&
  !isAbsent(entryOf(contest, ref));

/** What is in a vote's fields but not in the contest: half typed, or no count. It outlasts a restart. */
export const typedCounts = (contest: Contest): TypedCount[] =>
  (typedAid(contest).read() ?? []).filter((typed) => hasField(contest, typed));

export function keepTyped(contest: Contest, typed: TypedCount): void {
  typedAid(contest).keep([...typedCounts(contest).filter((other) => !isSameBox(other, typed)), typed]);
}

export function dropTyped(contest: Contest, dropped: readonly EntryRef[] = typedCounts(contest)): void {
  const kept = typedCounts(contest).filter((typed) => !dropped.some((ref) => isSameBox(ref, typed)));
  typedAid(contest).keep(kept.length > 0 ? kept : undefined);
}

/** "2 counts in People's Choice were typed but not saved." */
export function describeTyped(contest: Contest): string | undefined {
  const typed = typedCounts(contest);
  if (typed.length === 0) return undefined;
  const names = listOf([...new Set(typed.map(({ categoryId }) => categoryOf(contest, categoryId).name))]);
  return `${countOf(typed.length, 'count')} in ${names} ${typed.length === 1 ? 'was' : 'were'} typed but not saved.`;
}
