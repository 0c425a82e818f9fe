import { type KeyedCard, obstacleTo, oneTooMany } from '../cards/cardEdits';
import { absenceOf, describeBox, entryOf, isSameBox, isSameCard, roomOn, tableOfEntry } from '../entries';
import { ABSENCE_LABELS } from '../history/wording';
import { isBegun, isFilled } from '../keying/batch';
import { judgeOf, rulesOf, teamOf } from '../lookup';
import type { CardRef, Contest } from '../types';
import { type Finding, finding, gravestFirst } from './finding';
import { oddScores } from './oddScores';
import { papersWith } from './papers';
import { secondVisit } from './secondVisit';
import { twinBox, twinSlip } from './twins';

interface CheckOptions {
  /** Saved cards that were opened on purpose, and so are no duplicates. */
  readonly revising?: readonly CardRef[];
  /** The wheel was tapped after the batch's last value. */
  readonly surplusTap?: boolean;
}

/** `ahead` is the batch's other new cards that would be saved first. */
function placeFindings(contest: Contest, card: KeyedCard, ahead: readonly KeyedCard[]): Finding[] {
  const aheadOnBox = ahead.filter((other) => isSameBox(other, card) && isBegun(other));
  const isFull = aheadOnBox.length >= roomOn(contest, card);
  const obstacle = obstacleTo(contest, card) ?? (isFull && isBegun(card) ? oneTooMany(contest, card) : null);
  if (obstacle) return [{ ...finding(obstacle.kind, card, obstacle.refusal.reason), title: obstacle.refusal.title }];

  const { table } = judgeOf(contest, card.judgeId);
  const tiedTo = tableOfEntry(contest, card) ?? table;
  if (tiedTo === table) return [];
  const message = `${describeBox(contest, card)} has cards from table ${tiedTo}, and this one is from table ${table}.`;
  return [{ ...finding('otherTable', card, message), title: 'Card from another table' }];
}

function skippedCards(contest: Contest, cards: readonly KeyedCard[], isSlip: boolean): Finding[] {
  const passedOver = cards.slice(0, Math.max(0, cards.map(isBegun).lastIndexOf(true)));
  // Any seats may fill a box that takes fewer judges than a table has, so a blank one there was not skipped.
  const isOptional = (card: KeyedCard) =>
    !isSlip && !isBegun(card) && rulesOf(contest, card).judgesPerEntry < contest.rules.judgesPerEntry;
  return passedOver
    .filter((card) => !isFilled(contest, card) && !isOptional(card))
    .map((card) => {
      const state = isBegun(card) ? 'is not finished' : 'was skipped';
      return isSlip
        ? finding('skippedBox', card, `Box ${teamOf(contest, card.teamId).turnInNumber} ${state}.`)
        : finding('skippedSeat', card, `Seat ${judgeOf(contest, card.judgeId).seat} ${state}.`);
    });
}

function boxWarnings(contest: Contest, card: KeyedCard, begun: readonly KeyedCard[]): Finding[] {
  const absence = absenceOf(entryOf(contest, card));
  if (absence) return [finding('noTurnIn', card, `Ruled ${ABSENCE_LABELS[absence.kind]}, so no card counts.`)];
  const box = papersWith(contest, card, begun);
  const isLastOfBox = card === box.at(-1);
  return [...oddScores(contest, card, box), ...(isLastOfBox ? twinBox(contest, card, box) : [])];
}

/** As soon as a box with no cards is opened at a table, while the table is still easy to change. */
function visitWarnings(contest: Contest, cards: readonly KeyedCard[]): Finding[] {
  return cards
    .filter((card) => entryOf(contest, card).cards.length === 0)
    .flatMap((card) => secondVisit(contest, card, judgeOf(contest, card.judgeId).table));
}

/**
 * Everything that is wrong or doubtful about a batch, gravest first. `cards` are its unsaved cards in the order that
 * they are keyed, part-filled and blank ones included. The cost follows the batch's size, not the contest's.
 */
export function checkCards(contest: Contest, cards: readonly KeyedCard[], options: CheckOptions = {}): Finding[] {
  const { revising = [], surplusTap = false } = options;
  const last = cards.at(-1);
  if (!last) return [];
  const isSlip = cards.some((card) => !isSameBox(card, last));
  const fresh = cards.filter((card) => !revising.some((ref) => isSameCard(ref, card)));
  const begun = cards.filter(isBegun);
  const isFinished = cards.every((card) => isFilled(contest, card));
  const namingBox = (found: Finding) =>
    isSlip ? { ...found, message: `Box ${teamOf(contest, found.teamId).turnInNumber}: ${found.message}` } : found;

  return [
    ...fresh.flatMap((card, index) => placeFindings(contest, card, fresh.slice(0, index))),
    ...(surplusTap ? [finding('surplusTap', last, 'One tap too many. The values may have shifted.')] : []),
    ...skippedCards(contest, cards, isSlip),
    // The card just keyed comes first, since there is room to show only one warning.
    ...[...begun].reverse().flatMap((card) => boxWarnings(contest, card, begun).map(namingBox)),
    ...(isSlip && isFinished ? twinSlip(contest, last, cards) : []),
    ...visitWarnings(contest, isSlip ? cards : [last]).map(namingBox),
  ]
    .filter((found) => !entryOf(contest, found).checked.includes(found.key))
    .sort(gravestFirst);
}
