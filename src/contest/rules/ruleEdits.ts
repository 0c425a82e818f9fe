import { averageOf, refreshAverages } from '../cards/lostCard';
import { refitRuling } from '../cards/rulings';
import { cardFits, type PlacedEntry, storedEntries, withEntries } from '../entries';
import { sameName } from '../fields';
import { closeUpSeats } from '../judges/seatChange';
import { judgeOf, rulesOf } from '../lookup';
import { textOf } from '../differences';
import type { Card, Category, Contest, Entry, RuleSet, Scorecard } from '../types';
import { sameCriteria } from './criterionKeys';
import { isBuiltIn, PRESETS } from './presets';
import { scorecardOf, scoresAlike } from './rules';
import { followingTables, seatsIn, takingOnly } from './seats';

/**
 * A seat's cards are set aside as it stops scoring, and until it scores again. Where an entry still has more cards than
 * its rules take, so are those of the `picked` seats, then those that were set aside before, then the highest seats'.
 */
function refitCards(before: Contest, after: Contest, box: PlacedEntry, picked: readonly number[]): Card[] {
  const { cards } = box.entry;
  const rules = rulesOf(after, box);
  const seats = seatsIn(after, box);
  const seatOf = (card: Card) => judgeOf(after, card.judgeId).seat;
  const takesFewer = seats < seatsIn(before, box);
  const stopped = cards.filter((card) => card.saved && seatOf(card) > seats && (takesFewer || card.surplus));
  const readiness = (card: Card) => (picked.includes(seatOf(card)) ? 2 : Number(card.surplus));
  const tooMany = cards
    .filter((card) => !stopped.includes(card) && cardFits({ ...card, surplus: false }, rules))
    .sort((a, b) => readiness(a) - readiness(b) || seatOf(a) - seatOf(b))
    .slice(rules.judgesPerEntry);
  const surplus = [...stopped, ...tooMany];
  return cards.map((card) => (card.surplus === surplus.includes(card) ? card : { ...card, surplus: !card.surplus }));
}

/** No card is lost: those that no longer fit stop counting, and count again if the rules change back. */
function refit(before: Contest, after: Contest, picked: readonly number[] = []): Contest {
  const touched = new Set(
    after.categories
      .map(({ id }) => ({ categoryId: id }))
      .filter(
        (ref) =>
          !scoresAlike(rulesOf(before, ref), rulesOf(after, ref)) || seatsIn(before, ref) !== seatsIn(after, ref),
      )
      .map(({ categoryId }) => categoryId),
  );
  const refitEntry = (box: PlacedEntry): Entry => ({
    ...box.entry,
    cards: refitCards(before, after, box, picked),
    rulings: box.entry.rulings.flatMap((ruling) => refitRuling(ruling, rulesOf(before, box), rulesOf(after, box))),
  });
  const refitted = storedEntries(before)
    .filter(({ categoryId }) => touched.has(categoryId))
    .map((placed) => ({ ...placed, entry: refitEntry(placed) }));
  // An average with no card left to take it from is kept too, in case the rules change back.
  const toAverage = refitted.filter(
    (box) => box.entry.cards.some((card) => card.averaged) && averageOf(box.entry, rulesOf(after, box)),
  );
  return toAverage.reduce(refreshAverages, withEntries(after, refitted));
}

function underTablesOf(categories: readonly Category[], was: number, is: number): readonly Category[] {
  const fitted = categories.map((category) => followingTables(category, was, is));
  return fitted.every((category, index) => category === categories[index]) ? categories : fitted;
}

export function changeRules(contest: Contest, rules: RuleSet): Contest {
  const categories = underTablesOf(contest.categories, contest.rules.judgesPerEntry, rules.judgesPerEntry);
  return refit(contest, { ...contest, rules, categories });
}

/** The same, after closing up the seats where the rules take fewer judges. The `stopping` seats are the ones to go. */
export const changeRulesAndSeats = (contest: Contest, rules: RuleSet, stopping: readonly number[] = []): Contest =>
  changeRules(closeUpSeats(contest, rules.judgesPerEntry, stopping), rules);

/** Makes the rules and every scorecard fit tables of this many judges. */
export function scoreWithAtMost(contest: Contest, judges: number): Contest {
  const { rules } = contest;
  const fitted = refit(contest, { ...contest, categories: underTablesOf(contest.categories, Infinity, judges) });
  if (rules.judgesPerEntry <= judges) return fitted;
  return changeRulesAndSeats(fitted, asModified(rules, { ...rules, ...takingOnly(judges, rules) }));
}

/**
 * A category whose scorecard is the contest's, or is left out, follows the contest's rules from then on.
 * Nobody is reseated, since the other categories still need them.
 */
export function changeScorecard(
  contest: Contest,
  categoryId: string,
  rules: Scorecard = contest.rules,
  stopping: readonly number[] = [],
): Contest {
  const scorecard = scorecardOf(rules);
  const isOwn = textOf(scorecard) !== textOf(scorecardOf(contest.rules));
  const changed = ({ scorecard: _old, ...category }: Category) => (isOwn ? { ...category, scorecard } : category);
  const categories = contest.categories.map((each) => (each.id === categoryId ? changed(each) : each));
  return refit(contest, { ...contest, categories }, stopping);
}

/** Our own starting points claim no more than their scale, as "Half points" does. */
function passesFor(base: RuleSet, edited: RuleSet): boolean {
  if (base.preset !== 'custom') return scoresAlike(base, edited) && sameCriteria(base, edited);
  return !isBuiltIn(base) || textOf(base.allowedValues) === textOf(edited.allowedValues);
}

/** Rules that differ from a preset stop passing for it. A name that the user gave always stays. */
export function asModified(base: RuleSet, edited: RuleSet): RuleSet {
  if (passesFor(base, edited)) return edited;
  const isPresetName = PRESETS.some(({ name }) => sameName(name, edited.name)) && sameName(base.name, edited.name);
  return { ...edited, preset: 'custom', name: isPresetName ? `${edited.name} (modified)` : edited.name };
}
