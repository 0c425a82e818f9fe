import { obstacleTo } from './cardEdits';
import { entryOf, needsCards, tableOfEntry } from './entries';
import { judgeOf } from './lookup';
import { averageOf } from './lostCard';
import type { CardRef, Contest } from './types';

type Slip = Pick<CardRef, 'categoryId' | 'judgeId'>;

/** The cards that a judge's slips would have held: one for each box at the table that still waits for this judge. */
export function awaitedFromSlip(contest: Contest, { categoryId, judgeId }: Slip): CardRef[] {
  const { rules } = contest;
  const { table } = judgeOf(contest, judgeId);
  return contest.teams
    .map(({ id: teamId }) => ({ categoryId, teamId, judgeId }))
    .filter((ref) => {
      const entry = entryOf(contest, ref);
      const isAwaited = tableOfEntry(contest, ref) === table && needsCards(entry, rules) && !obstacleTo(contest, ref);
      return isAwaited && averageOf(entry, rules) !== null;
    });
}
