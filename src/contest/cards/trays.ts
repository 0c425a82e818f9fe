import { hasCardsKeyedElsewhere } from '../crew/secondKeying';
import { entryOf, isAbsent, isEntered, missingCards, roomOn, tableOfEntry } from '../entries';
import { BOXES_PER_TABLE, scoringJudges } from '../judges/seating';
import { inTurnInOrder, judgeOf, rulesOf, teamOf } from '../lookup';
import { MOST_ON_A_TRAY } from '../plan/tables';
import { traysAt } from '../plan/trays';
import type { CardRef, Contest, EntryRef } from '../types';
import { slipTeams } from './slips';

/** The boxes that go to one table together, in the order that its judges were served them. */
export interface Tray {
  readonly categoryId: string;
  readonly table: number;
  readonly teamIds: readonly string[];
  /** The ids of cards that were on these boxes before they were tapped in, and so owe nothing to this order. */
  readonly settled?: readonly string[];
}

export type AtTable = Pick<Tray, 'categoryId' | 'table'>;

/** A ruled box that never reached the judges. It keeps its row on their slips, and takes no values. */
export function isStruck(contest: Contest, box: EntryRef): boolean {
  const entry = entryOf(contest, box);
  return isAbsent(entry) && entry.cards.length === 0;
}

export const lacksCards = (contest: Contest, { categoryId, teamIds }: Tray): boolean =>
  teamIds.some(
    (teamId) => missingCards(entryOf(contest, { categoryId, teamId }), rulesOf(contest, { categoryId })) > 0,
  );

export const waitsForSecondKeying = (contest: Contest, { categoryId, teamIds }: Tray): boolean =>
  teamIds.some((teamId) => hasCardsKeyedElsewhere(contest, { categoryId, teamId }));

/** The entered boxes that have room for a card, by number. */
export const openBoxes = (contest: Contest, categoryId: string): string[] =>
  contest.teams
    .map(({ id }) => id)
    .filter(
      (teamId) => isEntered(entryOf(contest, { categoryId, teamId })) && roomOn(contest, { categoryId, teamId }) > 0,
    );

const isOnAny = (trays: readonly Tray[], teamId: string) => trays.some(({ teamIds }) => teamIds.includes(teamId));

/** The boxes that have a card from this table and are on none of these trays, in the order that they were first keyed. */
function boxesBeside(contest: Contest, { categoryId, table }: AtTable, trays: readonly Tray[]): string[] {
  const judged = new Set(scoringJudges(contest, table).flatMap(({ id }) => slipTeams(contest, categoryId, id)));
  const others = [...judged].filter((id) => !isOnAny(trays, id));
  const begun = inTurnInOrder(others.map((id) => teamOf(contest, id))).flatMap(({ id: teamId }) => {
    const times = entryOf(contest, { categoryId, teamId })
      .cards.filter(({ judgeId, averaged }) => !averaged && judgeOf(contest, judgeId).table === table)
      .map(({ enteredAt }) => Date.parse(enteredAt));
    return times.length > 0 ? { teamId, at: Math.min(...times) } : [];
  });
  return begun.sort((a, b) => a.at - b.at).map(({ teamId }) => teamId);
}

/** Too many boxes for one tray are taken to have come on several. */
function evenRuns(teamIds: readonly string[]): string[][] {
  const count = teamIds.length > MOST_ON_A_TRAY ? Math.ceil(teamIds.length / BOXES_PER_TABLE) : 1;
  const startOf = (run: number) => Math.ceil((run * teamIds.length) / count);
  return Array.from({ length: count }, (_, run) => teamIds.slice(startOf(run), startOf(run + 1)));
}

/**
 * A table's trays as they really were, and otherwise as they are planned. `tapped` are those that were tapped in on this
 * device: each stands in for the planned tray that it is most like. A box that another table has judged is left out.
 */
export function knownTrays(contest: Contest, { categoryId, table }: AtTable, tapped: readonly Tray[]): Tray[] {
  const planned = traysAt(contest, categoryId, table);
  const isAsPlanned = (teamId: string) =>
    !isOnAny(tapped, teamId) &&
    isEntered(entryOf(contest, { categoryId, teamId })) &&
    (tableOfEntry(contest, { categoryId, teamId }) ?? table) === table;
  const left = planned.map(({ teamIds }) => ({ categoryId, table, teamIds: teamIds.filter(isAsPlanned) }));
  const [only, ...others] = left;
  if (only && others.length + tapped.length === 0) {
    // Boxes that came here against the plan can have been on no other tray.
    only.teamIds.push(...boxesBeside(contest, only, left));
  }
  const likest = tapped.map((tray) => {
    const shared = planned.map(({ teamIds }) => teamIds.filter((id) => tray.teamIds.includes(id)).length);
    return shared.indexOf(Math.max(1, ...shared));
  });
  const inPlace = left.map((tray, index) => tapped[likest.indexOf(index)] ?? tray);
  return [...new Set<Tray>([...inPlace, ...tapped, ...left])].filter(({ teamIds }) => teamIds.length > 0);
}

/**
 * The tray whose slip holds a card. Boxes that are on none of the table's `known` trays are grouped in the order of
 * keying, so whatever acts on the answer must show it and let it be changed.
 */
export function trayHolding(contest: Contest, { categoryId, teamId, judgeId }: CardRef, known: readonly Tray[]): Tray {
  const { table } = judgeOf(contest, judgeId);
  const own = known.find(({ teamIds }) => teamIds.includes(teamId));
  if (own) return own;
  const others = boxesBeside(contest, { categoryId, table }, known);
  const teamIds = evenRuns(others).find((each) => each.includes(teamId));
  return { categoryId, table, teamIds: teamIds ?? [teamId] };
}

/** A table's trays once another is tapped in, which comes last and takes its boxes from the others. */
export const withTray = (trays: readonly Tray[], tray: Tray): Tray[] => [
  ...trays
    .map((each) => ({ ...each, teamIds: each.teamIds.filter((id) => !tray.teamIds.includes(id)) }))
    .filter(({ teamIds }) => teamIds.length > 0),
  tray,
];

/** Whether a tray is only some of another's boxes, still in their order. */
export const isPartOf = (part: Tray, whole: Tray): boolean =>
  whole.teamIds.filter((id) => part.teamIds.includes(id)).join() === part.teamIds.join();

export const sharesBoxes = (a: Tray, b: Tray): boolean => a.teamIds.some((id) => b.teamIds.includes(id));
