import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestOf, scoredContest, times } from '../../../testing/contests';
import { countyFair } from '../../../testing/countyFair';
import { A4, LETTER, textOf, withNoTurnIn, withTeamNames } from '../../../testing/reports';
import { withPrizes } from '../../contest/prizes/prizes';
import { NO_CHOICES } from '../../scoring/ceremony';
import type { Report } from '../layout/report';
import { announcerReport } from './announcerReport';

const pagesOf = ({ pages }: Report) => pages.map((page) => textOf({ pages: [page] }));

test('it follows the chosen order and depth, a round to a page, and ends on each division’s champions', () => {
  const fair = countyFair();
  const order = fair.categories.map(({ id }) => id).reverse();
  const depths = [...order, null].map((categoryId) => ({ categoryId, places: 1 }));
  const calls = pagesOf(announcerReport(fair, LETTER, { order, depths })).map((page) =>
    page.match(/\w+ · (Pro|Backyard)|Pie|Grand|Reserve|Ash|Birch|Cedar|Dogwood|Elm/g).join(' '),
  );
  assert.deepEqual(calls, [
    'Crowd · Pro Ash Cedar',
    'Crowd · Backyard Dogwood',
    'Pie Dogwood',
    'Steak · Pro Cedar',
    'Steak · Backyard Dogwood',
    'Ribs · Pro Ash',
    'Ribs · Backyard Birch',
    'Overall · Pro Reserve Champion · Pro Ash Grand Champion · Pro Cedar',
    'Overall · Backyard Reserve Champion · Backyard Dogwood Grand Champion · Backyard Birch',
  ]);
});

test('it gives each team’s prize and points out a perfect score', () => {
  const scores = { Ribs: ['999', '888', '888'].map((card) => times(6, card)) };
  const level = withTeamNames(contestOf(scores, { tieBreakOn: false }), ['Ash', 'Birch', 'Cedar']);
  const contest = withPrizes(level, [{ categoryId: level.categories[0].id, divisionId: null, cents: [100000, 12500] }]);
  const [ribs, overall] = pagesOf(announcerReport(contest, LETTER));
  const rows =
    '2nd Birch Shared place 160.0000 $62.50 2nd Cedar Shared place 160.0000 $62.50 1st Perfect score Ash 180.0000 $1,000';
  assert.ok(ribs.includes(rows), ribs);
  assert.doesNotMatch(overall, /Prize/);
});

test('ten places fit a page, and a contest with nothing to call still has one', () => {
  for (const setting of [LETTER, A4])
    assert.equal(announcerReport(scoredContest(30), setting, NO_CHOICES).pages.length, 5);
  assert.match(
    textOf(announcerReport(withNoTurnIn(contestOf({ Ribs: [''] }), 'Ribs', 101), LETTER)),
    /No team is called/,
  );
});
