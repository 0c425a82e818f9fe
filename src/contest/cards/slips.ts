import { addToGroup } from '../../base/lists';
import { remember } from '../../base/remember';
import { cardAt, entryOf, missingCards, needsCards, tableOfEntry } from '../entries';
import { scoringJudges } from '../judges/seating';
import { judgeOf, rulesOf } from '../lookup';
import type { CardRef, Contest, Entry, EntryRef, Judge } from '../types';
import { obstacleTo } from './cardEdits';
import { averageOf } from './lostCard';

const teamsByJudge = remember((byTeam: ReadonlyMap<string, Entry>) => {
  const slips = new Map<string, string[]>();
  byTeam.forEach(({ cards }, teamId) => {
    for (const { judgeId } of cards) addToGroup(slips, judgeId, teamId);
  });
  return slips;
});

/** The teams whose boxes have a card from this judge in this category, on however many slips. */
export function slipTeams(contest: Contest, categoryId: string, judgeId: string): readonly string[] {
  const byTeam = contest.entries.get(categoryId);
  return (byTeam && teamsByJudge(byTeam).get(judgeId)) ?? [];
}

/** The judges to expect cards from. Where a category needs only some of a table, they are those who have judged it so far. */
export function usualJudges(contest: Contest, categoryId: string, table: number): Judge[] {
  const seated = scoringJudges(contest, table, categoryId);
  const { judgesPerEntry } = rulesOf(contest, { categoryId });
  if (seated.length <= judgesPerEntry) return seated;
  const served = seated.filter(({ id }) => slipTeams(contest, categoryId, id).length > 0);
  return served.length === judgesPerEntry ? served : seated;
}

/** The judges at a begun box's table who could give it a card that it lacks. */
export function emptySeats(contest: Contest, ref: EntryRef): Judge[] {
  const table = tableOfEntry(contest, ref);
  if (table === undefined || missingCards(entryOf(contest, ref), rulesOf(contest, ref)) === 0) return [];
  return scoringJudges(contest, table, ref.categoryId).filter(({ id }) => !cardAt(contest, { ...ref, judgeId: id }));
}

type Slip = Pick<CardRef, 'categoryId' | 'judgeId'>;

/** The cards that a judge's slips would have held: one for each box at the table that still waits for this judge. */
export function awaitedFromSlip(contest: Contest, { categoryId, judgeId }: Slip): CardRef[] {
  const rules = rulesOf(contest, { categoryId });
  const { table } = judgeOf(contest, judgeId);
  return contest.teams
    .map(({ id: teamId }) => ({ categoryId, teamId, judgeId }))
    .filter((ref) => {
      const entry = entryOf(contest, ref);
      const isAwaited = tableOfEntry(contest, ref) === table && needsCards(entry, rules) && !obstacleTo(contest, ref);
      return isAwaited && averageOf(entry, rules) !== null;
    });
}
