import fc from 'fast-check';

import { withRuling } from '../src/contest/cards/rulings';
import { entryOf, storedEntries, withEntries } from '../src/contest/entries';
import { inheritEntries } from '../src/contest/history/record';
import { categoryOf, judgeOf, rulesOf, takesVotes } from '../src/contest/lookup';
import { seatsIn } from '../src/contest/rules/seats';
import { generateContest } from '../src/contest/setup/generate';
import { rulesWith, seededRandom, testContext } from './contests';
import { shufflerFrom } from './random';

const KEYS = ['c0', 'c1', 'c2', 'c3'];

// Few distinct weights and values make ties common, which is where scoring goes wrong.
const weight = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(1, 1, 2, 0.1, 0.2, 0.3, 0.56, 2.2972) },
  { weight: 2, arbitrary: fc.integer({ min: 1, max: 9_999_999 }).map((millionths) => millionths / 1e6) },
  // Four of these on a scale to 100, from six judges, are just inside the bound on exact totals.
  { weight: 1, arbitrary: fc.integer({ min: 400e6, max: 416e6 }).map((millionths) => millionths / 1e6) },
);

const run = fc
  .tuple(fc.constantFrom(10, 5, 1), fc.nat(88), fc.integer({ min: 2, max: 12 }))
  .map(([step, lowest, length]) => Array.from({ length }, (_, index) => lowest * 10 + index * step));

/** Whole points, halves or tenths in a run, or any few tenths. */
const values = fc
  .oneof(run, run, fc.uniqueArray(fc.nat(1000), { minLength: 2, maxLength: 7 }))
  .map((tenths) => tenths.map((each) => each / 10).sort((a, b) => a - b));

/** Its criteria are some of the same few keys, in any order, so that scorecards share some and not others. */
const scorecard = fc
  .record({
    keys: fc.shuffledSubarray(KEYS, { minLength: 1 }),
    parts: fc.array(fc.tuple(weight, fc.option(values, { freq: 2 })), { minLength: 4, maxLength: 4 }),
    allowedValues: values,
    judgesPerEntry: fc.integer({ min: 1, max: 6 }),
    dropLowest: fc.boolean(),
    steps: fc.shuffledSubarray([...KEYS, 'dropped', 'random']),
  })
  .map(({ keys, parts, steps, ...rest }) => ({
    ...rest,
    scaleMin: 0,
    scaleMax: 100,
    criteria: keys.map((key, index) => {
      const [each, own] = parts[index];
      return { key, label: `Criterion ${key}`, weight: each, ...(own && { allowedValues: own }) };
    }),
    dropLowest: rest.dropLowest && rest.judgesPerEntry > 1,
    tieBreakOrder: steps.filter((step) => keys.includes(step) || !KEYS.includes(step)),
  }));

const category = fc
  .tuple(
    fc.constantFrom('overall', 'overall', 'overall', 'side', 'votes'),
    fc.boolean(),
    fc.option(scorecard, { freq: 2 }),
  )
  .map(([role, across, own]) => ({
    countsForOverall: role === 'overall',
    ...(role === 'votes' ? { kind: 'votes' as const } : own && { scorecard: own }),
    ...(role !== 'overall' && across && { acrossDivisions: true }),
  }));

export const arbitraryRules = fc
  .tuple(
    scorecard,
    fc.record({ tieBreakOn: fc.constantFrom(true, true, true, false), tieSumsIncludeDropped: fc.boolean() }),
    fc.array(category, { minLength: 1, maxLength: 4 }),
  )
  .map(([own, switches, categories]) =>
    rulesWith({
      ...own,
      ...switches,
      preset: 'custom',
      defaultCategories: categories.map((each, index) => ({ ...each, name: `Meat ${index + 1}` })),
    }),
  );

/** Where a category takes fewer judges than a table seats, any of them may have filled a box. */
function withAnySeats(contest, shuffled) {
  const reseated = storedEntries(contest).map(({ entry, ...box }) => {
    const table = entry.cards[0] && judgeOf(contest, entry.cards[0].judgeId).table;
    const judges = shuffled(
      contest.judges.filter((each) => each.table === table && each.seat <= seatsIn(contest, box)),
    );
    return { ...box, entry: { ...entry, cards: entry.cards.map((card, at) => ({ ...card, judgeId: judges[at].id })) } };
  });
  return withEntries(contest, reseated);
}

function withDivisions(contest, count, shuffled) {
  if (count === 0) return contest;
  const divisions = Array.from({ length: count }, (_, index) => ({ id: `d${index}`, name: `Division ${index + 1}` }));
  return {
    ...contest,
    divisions,
    teams: contest.teams.map((team) => ({ ...team, divisionId: shuffled(divisions)[0].id })),
  };
}

const ruling = fc.record({
  position: fc.nat(),
  kind: fc.constantFrom('penalty', 'penalty', 'noTurnIn', 'disqualified', 'notEntered'),
  penalised: fc.integer({ min: 1, max: 4 }),
  reason: fc.option(fc.constant('Garnish, "late"'), { freq: 2 }),
});

function withRulingOn(contest, { position, kind, penalised, reason }) {
  const boxes = storedEntries(contest);
  const box = boxes[position % boxes.length];
  if (kind === 'penalty' && takesVotes(categoryOf(contest, box.categoryId))) return contest;
  const criteria = rulesOf(contest, box)
    .criteria.slice(0, penalised)
    .map(({ key }) => key);
  const made = { kind, ...(kind === 'penalty' && { criteria }), ...(reason && { reason }) };
  return withEntries(contest, [{ ...box, entry: withRuling(entryOf(contest, box), made) }]);
}

/** A complete contest of up to 12 teams, under any scales, scorecards, votes and divisions, with a few rulings. */
export const arbitraryContest = fc
  .tuple(arbitraryRules, fc.integer({ min: 1, max: 12 }), fc.nat(), fc.nat(3), fc.array(ruling, { maxLength: 6 }))
  .map(([rules, teams, seed, divisions, rulings]) => {
    const random = seededRandom(seed);
    const shuffled = shufflerFrom(random);
    const scored = generateContest(
      { name: 'Spring Smoke', date: '2027-05-15', teams, rules, random },
      testContext(seed),
    );
    return inheritEntries(
      rulings.reduce(withRulingOn, withDivisions(withAnySeats(scored, shuffled), divisions, shuffled)),
    );
  });
