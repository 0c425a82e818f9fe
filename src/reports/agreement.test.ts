import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { arbitraryContest } from '../../testing/arbitraryContest';
import { countyFair } from '../../testing/countyFair';
import { paying } from '../../testing/prizes';
import { htmlOf, LETTER } from '../../testing/reports';
import { runs } from '../../testing/soak';
import { setPrizes } from '../contest/prizes/prizeEdits';
import { payableRankings } from '../contest/prizes/prizes';
import type { Contest } from '../contest/types';
import { describeUncalled } from '../scoring/callWording';
import { NO_CHOICES, roundsOf, withDepth } from '../scoring/ceremony';
import { payoutsOf } from '../scoring/payouts';
import { rankingTitle } from '../scoring/placingWording';
import { rankingsOf, standingsOf } from '../scoring/standings';
import { MEDALS } from '../theme/palette';
import { teamReport } from './team/teamReport';
import { topPlaces } from './winners/topPlaces';
import { winnersReport } from './winners/winnersReport';

const called = (contest: Contest) =>
  roundsOf(contest, NO_CHOICES)
    .flatMap(({ calls }) => calls.filter(({ prize }) => prize > 0))
    .flatMap(({ ranking, place, placings, prize }) =>
      placings.map(({ teamId }) => [ranking.categoryId, teamId, place, prize].join()),
    )
    .sort();

const paid = (contest: Contest) =>
  payoutsOf(contest)
    .teams.flatMap(({ awards }) => awards)
    .map(({ ranking, placing, cents }) => [ranking.categoryId, placing.teamId, placing.place, cents].join())
    .sort();

// Birch is second of two in its division's vote, with a count of 0.
const fair = countyFair();
const payingBirch = paying(fair, { 'Crowd · Backyard': [200, 100] });

test('the ceremony calls exactly the awards that the payout sheet pays', () => {
  assert.equal(paid(payingBirch).length, 2);
  assert.deepEqual(called(payingBirch), paid(payingBirch));
  fc.assert(
    fc.property(arbitraryContest, fc.array(fc.nat(1000), { minLength: 1, maxLength: 14 }), (scored, cents) => {
      const contest = setPrizes(scored, payableRankings(scored), cents);
      assert.deepEqual(called(contest), paid(contest));
    }),
    { seed: 1, numRuns: runs(60, 1000) },
  );
});

test('a count of 0 has a medal, and is in the picture, only where it is paid', () => {
  const silversIn = (html: string) => html.split(`background:${MEDALS[1].fill}`).length;
  const honours = (contest: Contest) => {
    const vote = rankingsOf(standingsOf(contest)).find((each) => rankingTitle(each) === 'Crowd · Backyard');
    return [
      topPlaces(contest, vote, 3).rows.length,
      silversIn(htmlOf(winnersReport(contest, LETTER))),
      silversIn(htmlOf(teamReport(contest, LETTER, fair.teams[1].id))),
    ];
  };
  assert.deepEqual(
    honours(payingBirch),
    honours(fair).map((count) => count + 1),
  );
});

test('prizes that a chosen depth leaves out, or that name no ranking, are warned of', () => {
  const winnerOnly = withDepth(NO_CHOICES, fair.categories[3].id, 1);
  assert.deepEqual(describeUncalled(payingBirch, NO_CHOICES, 'en-US'), []);
  assert.deepEqual(describeUncalled(payingBirch, winnerOnly, 'en-US'), ['Some paid places are not called in Crowd.']);
  assert.match(describeUncalled(paying(fair, { Ribs: [500] }), NO_CHOICES, 'en-US')[0], /^\$5 in prizes pays nobody/);
});
