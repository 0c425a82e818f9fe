import { digestOf } from '../../base/hash';
import { remember } from '../../base/remember';
import type { KeyedUnder } from '../history/types';
import { findById, rulesOf } from '../lookup';
import { seatsIn } from '../rules/seats';
import type { CardRef, Contest, EntryRef, RuleSet } from '../types';

// Weights are left out: they change what a score is worth, not what it is a score of.
const criteriaDigest = remember(({ criteria }: RuleSet) =>
  digestOf(JSON.stringify(criteria.map(({ key, label }) => [key, label]))),
);

/** What the keyer of a box's card sees of this setup. Undefined where it has no such team. */
export function keyedUnder(contest: Contest, box: EntryRef): KeyedUnder | undefined {
  const team = findById(contest.teams, box.teamId);
  return team && { turnInNumber: team.turnInNumber, criteria: criteriaDigest(rulesOf(contest, box)) };
}

/** A seat that has stopped scoring keeps its cards, set aside. */
export const isPastTheSeats = (contest: Contest, { categoryId, judgeId }: CardRef): boolean =>
  (findById(contest.judges, judgeId)?.seat ?? 0) > seatsIn(contest, { categoryId });
