import { averageOf, refreshAverages } from '../cards/lostCard';
import { cardFits, storedEntries, withEntries } from '../entries';
import { nameField } from '../fields';
import { closeUpSeats } from '../judges/seatChange';
import { judgeOf } from '../lookup';
import type { Card, Contest, Entry, RuleSet, Ruling } from '../types';
import { sameCriteria } from './criterionKeys';
import { scoresAlike } from './rules';

/**
 * A seat's cards are set aside as it stops scoring, and until it scores again.
 * Where an entry still has more cards than the rules take, so are those of the highest seats.
 */
function refitCards(contest: Contest, cards: readonly Card[], rules: RuleSet): Card[] {
  const seatOf = (card: Card) => judgeOf(contest, card.judgeId).seat;
  const takesFewer = rules.judgesPerEntry < contest.rules.judgesPerEntry;
  const stopped = cards.filter(
    (card) => card.saved && seatOf(card) > rules.judgesPerEntry && (takesFewer || card.surplus),
  );
  const tooMany = cards
    .filter((card) => !stopped.includes(card) && cardFits({ ...card, surplus: false }, rules))
    .sort((a, b) => seatOf(a) - seatOf(b))
    .slice(rules.judgesPerEntry);
  const surplus = [...stopped, ...tooMany];
  return cards.map((card) => (card.surplus === surplus.includes(card) ? card : { ...card, surplus: !card.surplus }));
}

/** A penalty on every criterion stays one, and a penalty on a criterion that is gone goes with it. */
function refitRuling(ruling: Ruling, before: RuleSet, after: RuleSet): Ruling | [] {
  if (ruling.kind !== 'penalty') return ruling;
  const onAll = before.criteria.every(({ key }) => ruling.criteria.includes(key));
  const criteria = after.criteria.map(({ key }) => key).filter((key) => onAll || ruling.criteria.includes(key));
  if (criteria.join() === ruling.criteria.join()) return ruling;
  return criteria.length > 0 ? { kind: 'penalty', criteria } : [];
}

/** No card is lost: those that no longer fit stop counting, and count again if the rules change back. */
export function changeRules(contest: Contest, rules: RuleSet): Contest {
  if (scoresAlike(contest.rules, rules)) return { ...contest, rules };
  const refit = (entry: Entry): Entry => ({
    ...entry,
    cards: refitCards(contest, entry.cards, rules),
    rulings: entry.rulings.flatMap((ruling) => refitRuling(ruling, contest.rules, rules)),
  });
  const refitted = storedEntries(contest).map((placed) => ({ ...placed, entry: refit(placed.entry) }));
  // An average with no card left to take it from is kept too, in case the rules change back.
  const toAverage = refitted.filter(
    ({ entry }) => entry.cards.some((card) => card.averaged) && averageOf(entry, rules),
  );
  return toAverage.reduce(refreshAverages, withEntries({ ...contest, rules }, refitted));
}

/** The same, after closing up the seats where the rules take fewer judges. The `stopping` seats are the ones to go. */
export const changeRulesAndSeats = (contest: Contest, rules: RuleSet, stopping: readonly number[] = []): Contest =>
  changeRules(closeUpSeats(contest, rules.judgesPerEntry, stopping), rules);

/** A preset's name goes on reports, so rules that score differently, or judge other things, stop passing for it. */
export function asModified(base: RuleSet, edited: RuleSet): RuleSet {
  if (base.preset === 'custom' || (scoresAlike(base, edited) && sameCriteria(base, edited))) return edited;
  return { ...edited, preset: 'custom', name: nameField.catch('Custom').parse(`${base.name} (modified)`) };
}
