import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { contestOf, rulesWith, scoredContest, times } from '../../../testing/contests';
import { contestJudgedOn, withNoTurnIn, withPenalty } from '../../../testing/reports';
import type { Contest } from '../../contest/types';
import { resultOf } from '../../scoring/analysis/team';
import { insightsOf } from './insights';

const NO_GAIN = 'No single step up the scale, on any one criterion, would have gained you a place.';

const insights = (contest: Contest, team = 0) => insightsOf(contest, resultOf(contest, contest.teams[team].id));

test('strengths and weaknesses are in weighted points', () => {
  const contest = contestOf({ Brisket: [`${times(4, '988')} 989 555`, times(6, '889')] });
  assert.deepEqual(insights(contest), {
    strengths: ['Brisket appearance earned you 1.40 points over the field’s average.'],
    weaknesses: ['Brisket tenderness cost you 4.57 points against the top quarter.'],
    rulings: [],
    change:
      'One step up the scale from every judge on Brisket taste would have gained the most places: from 2nd to 1st in that category and from 2nd to 1st overall.',
  });
});

test('a perfect score has no weakness', () => {
  const { strengths, weaknesses, change } = insights(contestOf({ Ribs: [times(6, '999'), times(6, '888')] }));
  assert.equal(strengths[0], 'You had a perfect score in Ribs.');
  assert.deepEqual(weaknesses, ['None. No criterion cost you as much as 0.01 points.']);
  assert.equal(change, NO_GAIN);
});

test('a field of one is measured against a perfect score', () => {
  assert.deepEqual(insights(contestOf({ Ribs: [times(6, '899')] })), {
    strengths: ['Your highest marks were for Ribs taste, averaging 9.00 a counted card.'],
    weaknesses: ['Ribs appearance cost you 2.80 points against a perfect score.'],
    rulings: [],
    change: NO_GAIN,
  });
});

test('a no turn-in is never taken for low scores, and its cost is stated apart', () => {
  const contest = withNoTurnIn(contestOf({ Ribs: [times(6, '999'), times(6, '888')] }), 'Ribs', 101);
  assert.deepEqual(insights(contest), {
    strengths: ['No entry of yours was scored.'],
    weaknesses: ['No entry of yours was scored.'],
    rulings: ['With no turn-in, Ribs added nothing to your overall total.'],
    change: NO_GAIN,
  });
  assert.match(insights(contest, 1).strengths[0], /^Your highest marks/);
});

test('a penalty is stated apart, and the marks that it struck out stay what the judges wrote', () => {
  const scored = contestOf({ Ribs: [`${times(4, '898')} 888 888`, times(6, '979')] });
  const { strengths, weaknesses, rulings } = insights(withPenalty(scored, 'Ribs', 101, ['taste']));
  assert.deepEqual(strengths, ['Before the penalty, Ribs taste earned you 10.34 points over the field’s average.']);
  assert.deepEqual(weaknesses, insights(scored).weaknesses);
  assert.deepEqual(rulings, ['The penalty in Ribs cost you 89.59 points.']);
});

test('a penalty that needed no cards gives no strength or weakness, and one under a No turn-in costs nothing', () => {
  const contest = withPenalty(contestOf({ Ribs: ['', times(6, '999')] }), 'Ribs', 101);
  const { strengths, weaknesses, rulings } = insights(contest);
  assert.deepEqual([...strengths, ...weaknesses], Array(2).fill('The judges wrote no full set of cards to compare.'));
  assert.deepEqual(rulings, ['A penalty gave Ribs the lowest score on every criterion.']);
  assert.deepEqual(insights(withNoTurnIn(contest, 'Ribs', 101)).rulings, [
    'With no turn-in, Ribs added nothing to your overall total.',
  ]);
});

test('a team’s only mark, behind the field, is its weakness and not also its strength', () => {
  const contest = contestJudgedOn(6, 1);
  const one = { ...contest, categories: contest.categories.slice(0, 1) };
  const last = one.teams.findIndex(({ id }) => resultOf(one, id).overall.placing.place === 6);
  assert.deepEqual(insights(one, last).strengths, ['None stands out.']);
  assert.match(insights(one, last).weaknesses[0], /^Chicken appearance cost you/);
});

test('no mark is both a strength and a weakness', () => {
  const subjectsOf = (sentences: readonly string[]) =>
    sentences.join().match(/(Ribs|Pork) (appearance|taste|tenderness)/g) ?? [];
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({ min: 1, max: 12 }),
      fc.constantFrom(['Ribs'], ['Ribs', 'Pork']),
      (seed, teams, names) => {
        const contest = scoredContest(teams, { seed, rules: rulesWith({}, names) });
        contest.teams.forEach((_, team) => {
          const { strengths, weaknesses } = insights(contest, team);
          assert.deepEqual(
            subjectsOf(weaknesses).filter((subject) => subjectsOf(strengths).includes(subject)),
            [],
          );
        });
      },
    ),
    { seed: 3, numRuns: 60 },
  );
});
