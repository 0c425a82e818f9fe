import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestOf, times } from '../../../testing/contests';
import { withNoTurnIn } from '../../../testing/reports';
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
    change: NO_GAIN,
  });
});

test('a no turn-in is never taken for low scores, nor counted in the field', () => {
  const contest = withNoTurnIn(contestOf({ Ribs: [times(6, '999'), times(6, '888')] }), 'Ribs', 101);
  assert.deepEqual(insights(contest), {
    strengths: ['No entry of yours was scored.'],
    weaknesses: ['With no turn-in, Ribs added nothing to your overall total.'],
    change: NO_GAIN,
  });
  assert.match(insights(contest, 1).strengths[0], /^Your highest marks/);
});
