import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { rulesWith, seededRandom, testContext } from '../../../testing/contests';
import { criteriaNamed } from '../../../testing/reports';
import { runs } from '../../../testing/soak';
import { standingsOf } from '../../scoring/standings';
import { setRuling } from '../cards/rulings';
import { changeRules } from '../rules/ruleEdits';
import { generateContest } from '../setup/generate';
import { readContestFile } from './read';
import { writeContestFile } from './write';

const anyRules = fc.array(fc.integer({ min: 1, max: 5_000_000 }), { minLength: 1, maxLength: 8 }).chain((weights) => {
  const criteria = criteriaNamed(weights.map(String)).map((each, index) => ({ ...each, weight: weights[index] / 1e6 }));
  return fc
    .record({
      allowedValues: fc.subarray([0, 1, 5, 9, 10, 100], { minLength: 2 }),
      judgesPerEntry: fc.integer({ min: 3, max: 12 }),
      dropLowest: fc.boolean(),
      tieBreakOn: fc.boolean(),
      tieSumsIncludeDropped: fc.boolean(),
      tieBreakOrder: fc.shuffledSubarray([...criteria.map(({ key }) => key), 'dropped', 'random']),
    })
    .map((rules) => rulesWith({ ...rules, criteria, scaleMin: 0, scaleMax: 100 }));
});

const anyRulings = fc.shuffledSubarray([{ kind: 'noTurnIn' }, { kind: 'penalty', criteria: ['c0'] }]);

test('export then import gives identical standings, draws included', () => {
  let draws = 0;
  const teamCounts = fc.integer({ min: 1, max: 8 });
  fc.assert(
    fc.property(anyRules, teamCounts, fc.nat(), anyRulings, fc.nat(1), (rules, teams, seed, rulings, fewerJudges) => {
      // In a third of the contests every card is the same, so that the draw decides.
      const random = seed % 3 === 0 ? () => 0 : seededRandom(seed);
      const scored = generateContest({ name: 'Spring Smoke', date: '2027-05-15', teams, rules, random }, testContext());
      const box = { categoryId: scored.categories[0].id, teamId: scored.teams[0].id };
      const ruled = rulings.reduce((each, ruling) => setRuling(each, box, ruling), scored);
      const contest = changeRules(ruled, { ...rules, judgesPerEntry: rules.judgesPerEntry - fewerJudges });
      const standings = standingsOf(contest);
      assert.deepEqual(standingsOf(readContestFile(Buffer.from(writeContestFile(contest)))), standings);
      if (standings.overall.some(({ tie }) => tie?.step === 'random')) draws += 1;
    }),
    { seed: 1, numRuns: runs(150, 2000) },
  );
  assert.ok(draws > 0);
});
