import { averageOf, refreshAverages } from '../cards/lostCard';
import { refitRuling } from '../cards/rulings';
import { cardFits, type PlacedEntry, storedEntries, withEntries } from '../entries';
import { nameField } from '../fields';
import { closeUpSeats } from '../judges/seatChange';
import { judgeOf, rulesOf } from '../lookup';
import type { Card, Contest, Entry, RuleSet } from '../types';
import { sameCriteria } from './criterionKeys';
import { scoresAlike } from './rules';

/**
 * A seat's cards are set aside as it stops scoring, and until it scores again.
 * Where an entry still has more cards than the rules take, so are those of the highest seats.
 */
function refitCards(before: Contest, after: Contest, box: PlacedEntry): Card[] {
  const { cards } = box.entry;
  const rules = rulesOf(after, box);
  const seats = after.rules.judgesPerEntry;
  const seatOf = (card: Card) => judgeOf(after, card.judgeId).seat;
  const takesFewer = seats < before.rules.judgesPerEntry;
  const stopped = cards.filter((card) => card.saved && seatOf(card) > seats && (takesFewer || card.surplus));
  const tooMany = cards
    .filter((card) => !stopped.includes(card) && cardFits({ ...card, surplus: false }, rules))
    .sort((a, b) => seatOf(a) - seatOf(b))
    .slice(rules.judgesPerEntry);
  const surplus = [...stopped, ...tooMany];
  return cards.map((card) => (card.surplus === surplus.includes(card) ? card : { ...card, surplus: !card.surplus }));
}

/** No card is lost: those that no longer fit stop counting, and count again if the rules change back. */
export function changeRules(contest: Contest, rules: RuleSet): Contest {
  const after = { ...contest, rules };
  if (scoresAlike(contest.rules, rules)) return after;
  const refit = (box: PlacedEntry): Entry => ({
    ...box.entry,
    cards: refitCards(contest, after, box),
    rulings: box.entry.rulings.flatMap((ruling) => refitRuling(ruling, rulesOf(contest, box), rulesOf(after, box))),
  });
  const refitted = storedEntries(contest).map((placed) => ({ ...placed, entry: refit(placed) }));
  // An average with no card left to take it from is kept too, in case the rules change back.
  const toAverage = refitted.filter(
    (box) => box.entry.cards.some((card) => card.averaged) && averageOf(box.entry, rulesOf(after, box)),
  );
  return toAverage.reduce(refreshAverages, withEntries(after, refitted));
}

/** The same, after closing up the seats where the rules take fewer judges. The `stopping` seats are the ones to go. */
export const changeRulesAndSeats = (contest: Contest, rules: RuleSet, stopping: readonly number[] = []): Contest =>
  changeRules(closeUpSeats(contest, rules.judgesPerEntry, stopping), rules);

/** A preset's name goes on reports, so rules that score differently, or judge other things, stop passing for it. */
export function asModified(base: RuleSet, edited: RuleSet): RuleSet {
  if (base.preset === 'custom' || (scoresAlike(base, edited) && sameCriteria(base, edited))) return edited;
  return { ...edited, preset: 'custom', name: nameField.catch('Custom').parse(`${base.name} (modified)`) };
}
