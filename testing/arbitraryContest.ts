import fc from 'fast-check';

import { storedEntries, withEntries } from '../src/contest/entries';
import { rulesOf } from '../src/contest/lookup';
import { rulesWith, scoredContest, seededRandom } from './contests';
import { shufflerFrom } from './random';

const KEYS = ['c0', 'c1', 'c2', 'c3'];

// Few distinct weights and values make ties common, which is where scoring goes wrong.
const weight = fc.oneof(
  fc.constantFrom(1, 1, 2, 0.1, 0.2, 0.3, 0.56, 2.2972),
  fc.integer({ min: 1, max: 9_999_999 }).map((millionths) => millionths / 1e6),
);

export const arbitraryRules = fc
  .record({
    weights: fc.array(weight, { minLength: 1, maxLength: 4 }),
    values: fc.uniqueArray(fc.integer({ min: 0, max: 100 }), { minLength: 2, maxLength: 7 }),
    judgesPerEntry: fc.integer({ min: 1, max: 6 }),
    dropLowest: fc.boolean(),
    tieBreakOn: fc.constantFrom(true, true, true, false),
    tieSumsIncludeDropped: fc.boolean(),
    steps: fc.shuffledSubarray([...KEYS, 'dropped', 'random']),
    overall: fc.array(fc.constantFrom(true, true, false), { minLength: 1, maxLength: 3 }),
  })
  .map(({ weights, values, steps, overall, ...switches }) =>
    rulesWith({
      ...switches,
      preset: 'custom',
      scaleMin: 0,
      scaleMax: 100,
      allowedValues: [...values].sort((a, b) => a - b),
      criteria: weights.map((each, index) => ({ key: `c${index}`, label: `Criterion ${index + 1}`, weight: each })),
      dropLowest: switches.dropLowest && switches.judgesPerEntry > 1,
      tieBreakOrder: steps.filter((step) => !/^c\d/.test(step) || Number(step[1]) < weights.length),
      defaultCategories: overall.map((countsForOverall, index) => ({ name: `Meat ${index + 1}`, countsForOverall })),
    }),
  );

/** Its criteria are some of the keys that the contest's may have, in any order. */
const arbitraryScorecard = fc
  .tuple(arbitraryRules, fc.shuffledSubarray(KEYS, { minLength: KEYS.length }))
  .map(([{ scaleMin, scaleMax, allowedValues, judgesPerEntry, dropLowest, ...rules }, keys]) => {
    const rekeyed = (key) => keys[KEYS.indexOf(key)] ?? key;
    const criteria = rules.criteria.map((criterion) => ({ ...criterion, key: rekeyed(criterion.key) }));
    const tieBreakOrder = rules.tieBreakOrder.map(rekeyed);
    return { scaleMin, scaleMax, allowedValues, judgesPerEntry, dropLowest, criteria, tieBreakOrder };
  });

/** Scores one category afresh under a scorecard of its own, by some of the judges at each box's table. */
function withScorecard(contest, index, wanted, random) {
  const category = contest.categories[index];
  if (!category || !wanted) return contest;
  const judgesPerEntry = Math.min(wanted.judgesPerEntry, contest.rules.judgesPerEntry);
  const scorecard = { ...wanted, judgesPerEntry, dropLowest: wanted.dropLowest && judgesPerEntry > 1 };
  const shuffled = shufflerFrom(random);
  const best = scorecard.allowedValues.slice(-2);
  const values = () => Object.fromEntries(scorecard.criteria.map(({ key }) => [key, shuffled(best)[0]]));
  const rescored = storedEntries(contest)
    .filter(({ categoryId }) => categoryId === category.id)
    .map(({ entry, ...box }) => {
      const cards = shuffled(entry.cards).slice(0, judgesPerEntry);
      return { ...box, entry: { ...entry, cards: cards.map((card) => ({ ...card, values: values() })) } };
    });
  const categories = contest.categories.map((each) => (each === category ? { ...category, scorecard } : each));
  return withEntries({ ...contest, categories }, rescored);
}

/** A complete contest of up to 12 teams under any rules, with a few rulings. Some categories have a scorecard. */
export const arbitraryContest = fc
  .tuple(
    arbitraryRules,
    fc.integer({ min: 1, max: 12 }),
    fc.nat(),
    fc.array(fc.tuple(fc.nat(), fc.nat(4)), { maxLength: 4 }),
    fc.array(fc.option(arbitraryScorecard, { freq: 2 }), { maxLength: 3 }),
  )
  .map(([rules, teams, seed, rulings, scorecards]) => {
    const random = seededRandom(seed);
    const contest = scorecards.reduce(
      (next, scorecard, index) => withScorecard(next, index, scorecard, random),
      scoredContest(teams, { rules, seed }),
    );
    const entries = storedEntries(contest);
    const ruled = rulings.map(([position, penalised]) => {
      const placed = entries[position % entries.length];
      const criteria = rulesOf(contest, placed)
        .criteria.slice(0, penalised)
        .map(({ key }) => key);
      const ruling = penalised === 0 ? { kind: 'noTurnIn' } : { kind: 'penalty', criteria };
      return { ...placed, entry: { ...placed.entry, rulings: [ruling] } };
    });
    return withEntries(contest, ruled);
  });
