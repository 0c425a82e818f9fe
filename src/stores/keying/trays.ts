import { Refusal, rehearse } from '../../base/refusal';
import { moveCards } from '../../contest/cards/cardMoves';
import {
  type AtTable,
  isPartOf,
  isStruck,
  openBoxes,
  sharesBoxes,
  type Tray,
  trayHolding,
  withTray,
} from '../../contest/cards/trays';
import { checkCards } from '../../contest/checks/checkCards';
import { scoringJudges } from '../../contest/judges/seating';
import { blankCard } from '../../contest/keying/batch';
import { chooserIn, type Filling, placeOn } from '../../contest/keying/place';
import { nextSlip } from '../../contest/keying/saving';
import { planTrayChange, type TrayChange, withSettledCards } from '../../contest/keying/trayChange';
import { judgeOf, teamOf } from '../../contest/lookup';
import { seatsIn } from '../../contest/rules/seats';
import type { CardRef, Contest, Judge } from '../../contest/types';
import { countOf, listOf } from '../../text/wording';
import { NO_CHANGE, settleRulings } from '../cards/rulings';
import { currentContest, editContest, withUndo } from '../contests/contests';
import { ask } from '../prompts';
import { keepTrays, tappedTrays, traysAtTable } from './drafts';
import { agreesTo } from './questions';
import { goTo, keyingState } from './state';

export function judgesWhoScore(contest: Contest, { categoryId, table }: AtTable): [Judge, ...Judge[]] {
  const [first, ...others] = scoringJudges(contest, table, categoryId);
  if (first) return [first, ...others];
  throw new Refusal(
    `Table ${table} cannot score`,
    `It has no judge in seats 1 to ${seatsIn(contest, { categoryId })}.`,
  );
}

/** The tray whose slip holds this card. */
export const slipHolding = (contest: Contest, card: CardRef): Tray =>
  trayHolding(contest, card, traysAtTable(contest, { ...card, table: judgeOf(contest, card.judgeId).table }));

export const showTray = (tray: Tray, was?: Tray): void => goTo({ step: { kind: 'fillTray', tray, was } });

export const changeTray = (tray: Tray): void => showTray(tray, tray);

/** A Save cannot be taken back once the contest has changed beneath it. */
function caughtUp() {
  const contest = currentContest();
  return contest !== keyingState().contest && { contest, lastSave: null };
}

export const isOnTray = ({ tray, was }: Filling, teamId: string): boolean =>
  [tray, was].some((each) => each?.teamIds.includes(teamId));

/** Adds a box at the end, or takes it out again. */
export async function tapOnTray({ tray, was }: Filling, teamId: string): Promise<void> {
  const { contest } = keyingState();
  const others = tray.teamIds.filter((id) => id !== teamId);
  if (tray.teamIds.includes(teamId)) return showTray({ ...tray, teamIds: others }, was);
  const [judge] = judgesWhoScore(contest, tray);
  const box = { categoryId: tray.categoryId, teamId };
  const doubt = checkCards(contest, [blankCard(box, judge.id)]).find(({ level }) => level === 'ask');
  if (doubt && !(await agreesTo(doubt))) return;
  // A box that keeps its ruling goes on as a struck row.
  const settle = isStruck(contest, box) && !was?.teamIds.includes(teamId) ? await settleRulings([box]) : NO_CHANGE;
  if (!settle) return;
  if (settle(contest) !== contest) editContest(settle);
  goTo({ step: { kind: 'fillTray', tray: { ...tray, teamIds: [...others, teamId] }, was }, ...caughtUp() });
}

/** Undefined where the user goes back to the tray. */
function askToMove(contest: Contest, was: Tray, tray: Tray, plan: TrayChange): Promise<'move' | 'leave' | undefined> {
  const numberOf = (teamId: string) => teamOf(contest, teamId).turnInNumber;
  const rows = plan.boxes.map(({ from, to }) => `Box ${numberOf(from.teamId)}'s cards to box ${numberOf(to.teamId)}`);
  const moved = rehearse(() => moveCards(contest, plan));
  const leave = { label: 'Leave them where they are', answer: 'leave' } as const;
  if (moved instanceof Refusal) {
    if (isPartOf(tray, was)) return Promise.resolve('leave');
    const message = `${moved.reason} Put that box right first, with Correct a box.`;
    return ask({
      title: "The saved cards can't move with their rows",
      message,
      choices: [{ ...leave, tone: 'tonal' }],
    });
  }
  const move = { label: `Move ${countOf(plan.going.length, 'card')}`, answer: 'move' } as const;
  const seats = [...new Set(plan.going.map(({ from }) => judgeOf(contest, from.judgeId).seat))];
  const slips = seats.length === 1 ? `seat ${listOf(seats)}'s slip was` : `the slips of seats ${listOf(seats)} were`;
  return ask({
    title: 'Move the saved cards with their rows?',
    message: `If ${slips} keyed under the wrong boxes, this puts them right:\n${rows.join('\n')}`,
    choices: sharesBoxes(was, tray) ? [move, leave] : [{ ...leave, label: 'No, this is another tray' }, move],
  });
}

function keyTray(tray: Tray): void {
  const slip = nextSlip(currentContest(), tray);
  goTo({ ...(slip ? placeOn(slip) : chooserIn(tray.categoryId, 'judge')), ...caughtUp() });
}

async function moveWithRows(was: Tray, tray: Tray, plan: TrayChange): Promise<void> {
  const { contest } = keyingState();
  const settle = await settleRulings(
    plan.boxes.map(({ to }) => to),
    plan.boxes,
  );
  if (!settle) return;
  const tapped = tappedTrays(contest, tray);
  withUndo(
    `Moved ${countOf(plan.going.length, 'card')}`,
    () => editContest((current) => settle(moveCards(current, plan))),
    () => {
      keepTrays(contest, tray, tapped);
      keyTray(was);
    },
  );
  const others = tapped.filter((each) => !isPartOf(each, was));
  keepTrays(contest, tray, withTray(others, tray));
  keyTray(tray);
}

/** Opens the tray's first slip. Where its rows have changed beneath saved cards, it offers to move those first. */
export async function startTray({ tray: tapping, was: changed }: Filling): Promise<void> {
  const { contest } = keyingState();
  const tapped = tappedTrays(contest, tapping);
  const was =
    [...(changed ? [changed] : []), ...traysAtTable(contest, tapping)].find((each) => sharesBoxes(each, tapping)) ??
    changed;
  const plan = was && planTrayChange(contest, was, tapping);
  const hasMoved = was !== undefined && plan !== undefined && plan.going.length > 0;
  const answer = hasMoved ? await askToMove(contest, was, tapping, plan) : 'leave';
  if (!answer) return;
  const tray = withSettledCards(contest, tapping, hasMoved && answer === 'leave' ? undefined : was);
  if (hasMoved && answer === 'move') return moveWithRows(was, tray, plan);
  if (!changed && !nextSlip(contest, tray)) {
    throw new Refusal('Nothing to key', `Every judge at table ${tray.table} has a card on these boxes.`);
  }
  // Tapping in only the boxes that still lack a card does not make them a tray of their own.
  const isLateCard = was && was !== changed && isPartOf(tray, was) && !isPartOf(was, tray);
  if (!isLateCard) keepTrays(contest, tray, withTray(tapped, tray));
  keyTray(tray);
}

/** For one panel that tastes everything: the slips of every box that is still open, by number. */
export function startAllBoxes(filling: Filling): Promise<void> {
  const { tray } = filling;
  return startTray({ ...filling, tray: { ...tray, teamIds: openBoxes(keyingState().contest, tray.categoryId) } });
}
