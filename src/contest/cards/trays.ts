import { entryOf } from '../entries';
import { BOXES_PER_TABLE } from '../judges/seating';
import { judgeOf } from '../lookup';
import type { CardRef, Contest } from '../types';

/** The boxes that go to one table together, in the order that its judges were served them. */
export interface Tray {
  readonly categoryId: string;
  readonly table: number;
  readonly teamIds: readonly string[];
  /** The ids of cards that were on these boxes before they were tapped in, and so owe nothing to this order. */
  readonly settled?: readonly string[];
}

/** More boxes than this at one table are taken to have come on several trays. */
const MOST_ON_A_TRAY = 8;

/** The boxes that have a card from this table, in the order that they were first keyed. */
function boxesAt(contest: Contest, categoryId: string, table: number): string[] {
  const begun = contest.teams.flatMap(({ id: teamId }) => {
    const times = entryOf(contest, { categoryId, teamId })
      .cards.filter(({ judgeId, averaged }) => !averaged && judgeOf(contest, judgeId).table === table)
      .map(({ enteredAt }) => Date.parse(enteredAt));
    return times.length > 0 ? { teamId, at: Math.min(...times) } : [];
  });
  return begun.sort((a, b) => a.at - b.at).map(({ teamId }) => teamId);
}

function evenRuns(teamIds: readonly string[]): string[][] {
  const count = teamIds.length > MOST_ON_A_TRAY ? Math.ceil(teamIds.length / BOXES_PER_TABLE) : 1;
  const startOf = (run: number) => Math.ceil((run * teamIds.length) / count);
  return Array.from({ length: count }, (_, run) => teamIds.slice(startOf(run), startOf(run + 1)));
}

/**
 * The tray whose slip holds a card. `tapped` are the table's trays that were tapped in on this device. Boxes that came
 * another way are grouped in the order of keying, so whatever acts on the answer must show it and let it be changed.
 */
export function trayHolding(contest: Contest, { categoryId, teamId, judgeId }: CardRef, tapped: readonly Tray[]): Tray {
  const { table } = judgeOf(contest, judgeId);
  const own = tapped.find(({ teamIds }) => teamIds.includes(teamId));
  if (own) return own;
  const others = boxesAt(contest, categoryId, table).filter(
    (id) => !tapped.some(({ teamIds }) => teamIds.includes(id)),
  );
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
