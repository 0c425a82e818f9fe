// What the paper says, kept apart from the app: each card that was typed, and the heading that the scorekeeper gave it.
import { isSameBox, isSameCard, storedEntries } from '../../src/contest/entries';

export const spell = ({ categoryId, teamId, judgeId, values }) =>
  JSON.stringify([categoryId, teamId, judgeId, Object.entries(values).sort()]);

export const keyedIn = (contest) =>
  storedEntries(contest).flatMap(({ entry, ...box }) =>
    entry.cards.filter(({ averaged }) => !averaged).map(({ judgeId, values }) => ({ ...box, judgeId, values })),
  );

const without = (cards, ref) => cards.filter((card) => !isSameCard(card, ref));

export class Paper {
  saved = [];
  unsaved = [];
  /** The ids of the cards of each Save by box. */
  keyedByBox = [];

  type({ categoryId, teamId, judgeId }, key, value) {
    const ref = { categoryId, teamId, judgeId };
    const values = { ...this.unsaved.find((card) => isSameCard(card, ref))?.values, [key]: value };
    this.unsaved = [...without(this.unsaved, ref), { ...ref, values }];
  }

  write(card) {
    this.saved = [...without(this.saved, card), card];
  }

  saveWhole(criteria) {
    for (const card of this.unsaved.filter(({ values }) => Object.keys(values).length === criteria)) {
      this.write(card);
      this.unsaved = without(this.unsaved, card);
    }
  }

  tearUp(isGone) {
    this.saved = this.saved.filter((card) => !isGone(card));
  }

  /** The scorekeeper says that the paper at `from` was really for `to` and, in a swap, the other way round. */
  rehead({ scope, from, to, tray }, swaps, judgeAtTableOf, isKeyingSlip) {
    const slipOf = (side, card) => card.categoryId === side.categoryId && card.judgeId === side.judgeId;
    const holds = {
      card: isSameCard,
      box: isSameBox,
      slip: (side, card) => slipOf(side, card) && tray.includes(card.teamId),
    }[scope];
    const headed = (card, side, judgeId) => ({
      ...card,
      categoryId: side.categoryId,
      teamId: scope === 'slip' ? card.teamId : side.teamId,
      judgeId: scope === 'box' ? judgeId : side.judgeId,
    });
    const moved = (exchanges, judgeOf) => (card) => {
      if (holds(from, card)) return headed(card, to, judgeOf(card.judgeId));
      return exchanges && holds(to, card) ? headed(card, from, card.judgeId) : card;
    };
    this.saved = this.saved.map(moved(swaps.saved, judgeAtTableOf));
    // The slip in hand is its judge's, whichever table a box goes to.
    this.unsaved = this.unsaved.map(moved(swaps.unsaved, isKeyingSlip ? (judgeId) => judgeId : judgeAtTableOf));
  }
}
