import type { Leg, MovePlan } from '../cards/cardMoves';
import { isStruck, type Tray } from '../cards/trays';
import { awaitsSecondKeying } from '../crew/secondKeying';
import { entryOf } from '../entries';
import { judgeOf } from '../lookup';
import type { Card, Contest, EntryRef } from '../types';

export interface TrayChange extends MovePlan {
  /** The rows that have saved cards and are now under another box. */
  readonly boxes: readonly Leg<EntryRef>[];
}

/** Cards of one Save share their time: with the box's others if it was keyed by box, and else with the slip's. */
function wasKeyedByBox(contest: Contest, tray: Tray, teamId: string, card: Card): boolean {
  const hasCompanyOn = (id: string) =>
    entryOf(contest, { ...tray, teamId: id }).cards.some(
      (other) => other !== card && other.enteredAt === card.enteredAt,
    );
  return hasCompanyOn(teamId) && !tray.teamIds.some((id) => id !== teamId && hasCompanyOn(id));
}

/** Not so a card that was keyed under its box's own number, or on another phone, which has its own order. */
const followsRow = (contest: Contest, tray: Tray, box: EntryRef, card: Card) =>
  judgeOf(contest, card.judgeId).table === tray.table &&
  !tray.settled?.includes(card.id) &&
  !awaitsSecondKeying(contest, box, card) &&
  !wasKeyedByBox(contest, tray, box.teamId, card);

function planByRows(contest: Contest, was: Tray, { categoryId, teamIds }: Tray): TrayChange {
  const rows = was.teamIds.flatMap((teamId, row) => {
    const [from, to] = [
      { categoryId, teamId },
      { categoryId, teamId: teamIds[row] ?? teamId },
    ];
    const cards = entryOf(contest, from).cards.filter((card) => followsRow(contest, was, from, card));
    return to.teamId === teamId || cards.length === 0 ? [] : { from, to, cards };
  });
  const going = rows.flatMap(({ from, to, cards }) =>
    cards.map(({ judgeId }) => ({ from: { ...from, judgeId }, to: { ...to, judgeId } })),
  );
  return { boxes: rows, going, returning: [] };
}

/** Slips were keyed row by row, so where a row has become another box, its saved cards may belong there too. */
export function planTrayChange(contest: Contest, was: Tray, tray: Tray): TrayChange {
  // Nothing was keyed on a struck row, so taking it out shifts no scores.
  const kept = was.teamIds.filter((teamId) => tray.teamIds.includes(teamId) || !isStruck(contest, { ...was, teamId }));
  const [byRows, closedUp] = [planByRows(contest, was, tray), planByRows(contest, { ...was, teamIds: kept }, tray)];
  return closedUp.going.length === 0 ? closedUp : byRows;
}

/** Notes the cards that are on a tray's boxes as it starts, but for those of `was`, whose rows it carries on. */
export function withSettledCards(contest: Contest, tray: Tray, was?: Tray): Tray {
  const cardsOn = ({ categoryId, teamIds }: Tray) =>
    teamIds.flatMap((teamId) => entryOf(contest, { categoryId, teamId }).cards.map(({ id }) => id));
  const carriedOn = was ? cardsOn(was).filter((id) => !was.settled?.includes(id)) : [];
  return { ...tray, settled: cardsOn(tray).filter((id) => !carriedOn.includes(id)) };
}
