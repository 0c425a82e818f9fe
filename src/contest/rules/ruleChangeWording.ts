import { addToGroup } from '../../base/lists';
import { countOf, listOf } from '../../text/wording';
import { penaltyOn, storedEntries } from '../entries';
import { sameName } from '../fields';
import { type TableChange, tableChanges } from '../judges/seatChange';
import { rulesOf } from '../lookup';
import type { Contest, RuleSet } from '../types';
import { scoredCriteria } from './criterionKeys';
import { followingTables, seatsIn } from './seats';

const penaltiesIn = (contest: Contest) => storedEntries(contest).filter(({ entry }) => penaltyOn(entry)).length;

/** Where saved scores end up under another name, or under none. */
export function describeCriteriaChange(before: Contest, after: Contest, categoryId: string | null = null): string {
  const scored = scoredCriteria(before, categoryId);
  const { criteria } = rulesOf(after, { categoryId });
  const arrivals = criteria.map(({ key, label }) => {
    const old = scored.find((each) => each.key === key);
    if (!old) return `No saved card has a score for ${label}.`;
    if (!sameName(old.label, label)) return `Saved ${old.label} scores become ${label}.`;
    return old.removed && `Saved ${label} scores count again.`;
  });
  const departures = rulesOf(before, { categoryId })
    .criteria.filter((old) => !criteria.some(({ key }) => key === old.key))
    .map(({ label }) => `Saved ${label} scores are kept, but stop counting.`);
  const lifted = penaltiesIn(before) - penaltiesIn(after);
  const penalties = lifted > 0 && `That lifts ${countOf(lifted, 'penalty', 'penalties')}.`;
  return [...arrivals, ...departures, penalties].filter(Boolean).join(' ');
}

const numbered = (noun: string, numbers: readonly number[]) =>
  `${noun}${numbers.length > 1 ? 's' : ''} ${listOf(numbers)}`;

function describeTableChange({ stopping, moves }: TableChange): string {
  const seats = numbered(
    'seat',
    stopping.map(({ seat }) => seat),
  );
  const stops = stopping.length === 1 ? `${seats} stops scoring, and its` : `${seats} stop scoring, and their`;
  const outcome = stopping.length > 0 ? `${stops} cards are set aside.` : 'a seat is free, so nobody stops.';
  const closing = moves.filter(({ judge }) => !stopping.includes(judge));
  const steps = listOf(closing.map(({ judge, to }) => `${judge.seat} becomes ${to}`));
  return closing.length > 0 ? `${outcome} Seat ${steps}.` : outcome;
}

/** Who stops scoring and who changes seat, with tables that fare alike told together. */
export function describeSeatChange(contest: Contest, { judgesPerEntry }: RuleSet, stopping: readonly number[]): string {
  const changes = tableChanges(contest, judgesPerEntry, stopping);
  const alike = new Map<string, number[]>();
  for (const change of changes) addToGroup(alike, describeTableChange(change), change.table);
  const sentences = [...alike].map(([told, tables]) => {
    const where = tables.length > 3 && alike.size === 1 ? countOf(tables.length, 'table') : numbered('table', tables);
    return `At ${where}, ${told}`;
  });
  const renumbers = changes.some(({ moves }) => moves.length > 0);
  const paper = renumbers && 'Saved cards follow their judge. Paper that is already written has the old seat numbers.';
  return [...sentences, paper].filter(Boolean).join(' ');
}

/** The categories whose own scorecards follow the contest's tables. */
export function describeFollowingScorecards(before: Contest, after: Contest): string {
  const { judgesPerEntry } = after.rules;
  const following = before.categories.filter(
    (category) => followingTables(category, before.rules.judgesPerEntry, judgesPerEntry) !== category,
  );
  const names = listOf(following.map(({ name }) => name));
  return following.length > 0 ? `${names} will take ${countOf(judgesPerEntry, 'judge')} too.` : '';
}

/** Whose cards are set aside where one category takes fewer judges. */
export function describeSpareCards(
  before: Contest,
  after: Contest,
  categoryId: string,
  stopping: readonly number[],
): string {
  const [had, has] = [seatsIn(before, { categoryId }), seatsIn(after, { categoryId })];
  const cards = countOf(rulesOf(after, { categoryId }).judgesPerEntry, 'card');
  const picked = numbered(
    'seat',
    [...stopping].sort((a, b) => a - b),
  );
  const sentences = [
    has < had && `Seats past ${has} stop scoring here, and their cards are set aside.`,
    stopping.length > 0 && `Where a box has more than ${cards}, those of ${picked} are set aside first.`,
  ].filter(Boolean);
  return sentences.length > 0 ? `${sentences.join(' ')} Nobody changes seat.` : '';
}
