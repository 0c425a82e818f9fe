import fc from 'fast-check';

import { storedEntries, withEntries } from '../src/contest/entries';
import { rulesWith, scoredContest } from './contests';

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
    steps: fc.shuffledSubarray(['c0', 'c1', 'c2', 'c3', 'dropped', 'random']),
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

/** A complete contest of up to 12 teams under any rules, with a few rulings. */
export const arbitraryContest = fc
  .tuple(
    arbitraryRules,
    fc.integer({ min: 1, max: 12 }),
    fc.nat(),
    fc.array(fc.tuple(fc.nat(), fc.nat(4)), { maxLength: 4 }),
  )
  .map(([rules, teams, seed, rulings]) => {
    const contest = scoredContest(teams, { rules, seed });
    const entries = storedEntries(contest);
    const ruled = rulings.map(([position, penalised]) => {
      const placed = entries[position % entries.length];
      const criteria = rules.criteria.slice(0, penalised).map(({ key }) => key);
      const ruling = penalised === 0 ? { kind: 'noTurnIn' } : { kind: 'penalty', criteria };
      return { ...placed, entry: { ...placed.entry, rulings: [ruling] } };
    });
    return withEntries(contest, ruled);
  });
