import { remember } from '../../base/remember';
import { entryOf, isEntered } from '../entries';
import { categoryOf, judgedCategories } from '../lookup';
import { isScored } from '../plan/planTables';
import { hasPlan, traysOf } from '../plan/trays';
import { inKnownOrder, knownNumber } from '../teams/numberRanges';
import type { Category, Contest, ContestTeam, EntryRef, PlannedTray } from '../types';
import { type DeskState, deskStateOf, isLeftOver } from './arrivals';
import { secondsPast } from './turnInWindow';

export interface DeskBox extends EntryRef {
  /** The number that it arrives with. */
  readonly number: number;
  readonly state: DeskState;
}

export interface DeskTray {
  readonly tray: PlannedTray;
  /** Those that are in, and those that are out or undecided. A box that is ruled out is in neither. */
  readonly loaded: readonly DeskBox[];
  readonly awaited: readonly DeskBox[];
}

export interface Desk {
  /** Every entered box, by the number that it arrives with. */
  readonly boxes: readonly DeskBox[];
  readonly out: readonly DeskBox[];
  readonly undecided: readonly DeskBox[];
  readonly trays: readonly DeskTray[];
}

const teamsInOrder = remember((teams: readonly ContestTeam[]) => inKnownOrder(teams));

export function deskOf(contest: Contest, categoryId: string): Desk {
  const category = categoryOf(contest, categoryId);
  const boxes = teamsInOrder(contest.teams).flatMap((team): DeskBox | [] => {
    const entry = entryOf(contest, { categoryId, teamId: team.id });
    if (!isEntered(entry)) return [];
    return { categoryId, teamId: team.id, number: knownNumber(team), state: deskStateOf(category, entry) };
  });
  const byTeam = new Map(boxes.map((box) => [box.teamId, box]));
  const trays = traysOf(contest, categoryId).map((tray) => {
    const onTray = tray.teamIds.flatMap((teamId) => byTeam.get(teamId) ?? []);
    return { tray, loaded: inState(onTray, 'in'), awaited: inState(onTray, 'out', 'undecided') };
  });
  return { boxes, out: inState(boxes, 'out'), undecided: inState(boxes, 'undecided'), trays };
}

const inState = (boxes: readonly DeskBox[], ...states: DeskState[]) =>
  boxes.filter(({ state }) => states.includes(state));

export const isReady = ({ loaded, awaited }: DeskTray): boolean => loaded.length > 0 && awaited.length === 0;

/** The exact number first, since the boxes are in number order. */
export function boxesStarting(boxes: readonly DeskBox[], typed: string): readonly DeskBox[] {
  const digits = typed.trim().replace(/^0+(?=\d)/, '');
  return boxes.filter(({ number }) => String(number).startsWith(digits));
}

/** A desk has something to tell: a tray, a time or another number. */
export const callsForDesk = (contest: Contest): boolean =>
  judgedCategories(contest).some(({ turnIn }) => turnIn || contest.doubleBlind || hasPlan(contest));

/** The boxes that came outside their window, and wait for a person's decision. */
export const undecidedBoxes = (contest: Contest): EntryRef[] =>
  judgedCategories(contest).flatMap((category) =>
    [...((category.turnIn && contest.entries.get(category.id)) ?? [])].flatMap(([teamId, entry]) =>
      deskStateOf(category, entry) === 'undecided' ? { categoryId: category.id, teamId } : [],
    ),
  );

/** Check-ins that a rehearsal may have left. There are none once the category has a card, which shows that it was real. */
export const leftOverBoxes = (contest: Contest, categoryId: string, now: Date): EntryRef[] =>
  isScored(contest, categoryId)
    ? []
    : [...(contest.entries.get(categoryId) ?? [])].flatMap(([teamId, entry]) =>
        isLeftOver(entry, now) ? { categoryId, teamId } : [],
      );

const NEAR_SECONDS = 30 * 60;

/** Among those with boxes still out: the one that is due about now, or else the first from the last that was begun. */
export function categoryInHand(contest: Contest, now: Date): Category | undefined {
  const desks = judgedCategories(contest).map((category) => {
    const { boxes, out } = deskOf(contest, category.id);
    const distance = category.turnIn ? Math.abs(secondsPast(category.turnIn, now)) : Infinity;
    return { category, distance, isOpen: out.length > 0, isBegun: boxes.some(({ state }) => state === 'in') };
  });
  const due = desks.filter(({ isOpen, distance }) => isOpen && distance <= NEAR_SECONDS);
  const [nearest] = due.sort((a, b) => a.distance - b.distance);
  const onward = desks.slice(Math.max(0, desks.map(({ isBegun }) => isBegun).lastIndexOf(true)));
  return (nearest ?? onward.find(({ isOpen }) => isOpen) ?? onward[0])?.category;
}
