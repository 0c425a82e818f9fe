import { entryOf } from '../../contest/entries';
import { lacksCount } from '../../contest/progress';
import type { Contest, ContestTeam } from '../../contest/types';
import { type Count, readCount, setCounts } from '../../contest/votes/counts';
import { inNameOrder } from '../../directory/search';
import { currentContest, editContest } from '../contests/contests';
import { dropTyped, typedCounts } from './typedCounts';

/** Stores counts in one step. Returns those that they replaced, which an Undo puts back. */
export function putCounts(counts: readonly Count[]): Count[] {
  const contest = currentContest();
  const changed = counts.filter((each) => entryOf(contest, each).count !== each.count);
  if (changed.length > 0) editContest((current) => setCounts(current, changed));
  if (counts.length > 0) dropTyped(contest, counts);
  return changed.map((each) => ({ ...each, count: entryOf(contest, each).count }));
}

/** Saves what was typed for these teams. What is no count stays in its field. */
export const saveTyped = (categoryId: string, teamIds: readonly string[]): Count[] =>
  putCounts(
    typedCounts(currentContest()).flatMap(({ text, ...ref }) => {
      const { count, error } = readCount(text);
      const isMeant = ref.categoryId === categoryId && teamIds.includes(ref.teamId);
      return isMeant && !error ? { ...ref, count } : [];
    }),
  );

/** The teams whose field is empty. */
export function teamsLeftBlank(contest: Contest, categoryId: string): ContestTeam[] {
  const begun = typedCounts(contest).filter((typed) => typed.categoryId === categoryId && typed.text.trim() !== '');
  return contest.teams.filter(
    ({ id }) => lacksCount(entryOf(contest, { categoryId, teamId: id })) && !begun.some(({ teamId }) => teamId === id),
  );
}

/** In name order, since History would otherwise list them by turn-in number. */
export const zerosFor = (contest: Contest, categoryId: string): Count[] =>
  inNameOrder(teamsLeftBlank(contest, categoryId)).map(({ id: teamId }) => ({ categoryId, teamId, count: 0 }));
