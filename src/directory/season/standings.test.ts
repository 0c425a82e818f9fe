import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestOf, times } from '../../../testing/contests';
import { countyFair } from '../../../testing/countyFair';
import { team } from '../../../testing/teams';
import type { Contest } from '../../contest/types';
import { paperFor } from '../../reports/paper';
import { seasonReport } from '../../reports/season/seasonReport';
import { rankingTitle } from '../../scoring/placingWording';
import { newRecord } from '../records';
import { NEW_SEASON, type Season } from './choices';
import { seasonStandings } from './standings';
import { cautionsOn, formatAmount } from './wording';

/** A Final contest in which each named team has six of one card. */
function final(month: number, cards: Record<string, string>, category = 'Ribs'): Contest {
  const names = Object.keys(cards);
  const contest = contestOf({ [category]: Object.values(cards).map((card) => times(6, card)) }, { tieBreakOn: false });
  const teams = contest.teams.map((each, at) => ({ ...each, name: names[at], directoryId: names[at] }));
  const id = `Month ${month}`;
  return { ...contest, id, name: id, drawSeed: id, date: `2027-0${month}-01`, teams, finalized: true };
}

const CONTESTS = [
  final(3, { Ash: '999', Birch: '888', Cedar: '777' }),
  final(4, { Birch: '999', Ash: '888', Dogwood: '777' }, ' RIBS'),
  final(5, { Cedar: '999', Dogwood: '999', Ash: '777' }),
];

const standingsFor = (choices: Partial<Season>, contests = CONTESTS, directory = []) =>
  seasonStandings({ ...NEW_SEASON, points: [10, 6], pointsBeyond: 1, ...choices }, contests, directory);

const linesOf = ({ season, rankings }, title = 'Overall') => {
  const ranking = rankings.find((each) => rankingTitle(each) === title);
  return ranking.lines.map(({ place, name, total }) => `${place} ${name} ${formatAmount(season, ranking, total)}`);
};

test('places earn points, a shared place earns each team its points, and level teams share a place', () => {
  const standings = standingsFor({});
  assert.deepEqual(standings.rankings.map(rankingTitle), ['Overall', 'Ribs']);
  assert.deepEqual(linesOf(standings), ['1 Ash 17', '2 Birch 16', '3 Cedar 11', '3 Dogwood 11']);
  assert.deepEqual(linesOf(standings, 'Ribs'), linesOf(standings));
});

test('only the best contests count, on points or on score, and the others are still shown', () => {
  const standings = standingsFor({ best: 2 });
  assert.deepEqual(linesOf(standings), ['1 Ash 16', '1 Birch 16', '3 Cedar 11', '3 Dogwood 11']);
  const parts = standings.rankings[0].lines[0].parts.map(({ contest, amount, counts }) => [
    contest.name,
    amount,
    counts,
  ]);
  assert.deepEqual(parts, [
    ['Month 3', 10, true],
    ['Month 4', 6, true],
    ['Month 5', 1, false],
  ]);
  const onScore = ['1 Ash 340.0000', '1 Birch 340.0000', '3 Cedar 320.0000', '3 Dogwood 320.0000'];
  assert.deepEqual(linesOf(standingsFor({ best: 2, basis: 'scores' })), onScore);
});

test('a contest that is not Final is left out', () => {
  const reopened = [CONTESTS[0], { ...CONTESTS[1], finalized: false }];
  assert.deepEqual(linesOf(standingsFor({}, reopened)), ['1 Ash 10', '2 Birch 6', '3 Cedar 1']);
});

test('merged teams count as one under the directory’s name, and once in a contest that had both', () => {
  const merged = { ...newRecord('Cedar', team('Cedar & Dogwood')), formerIds: ['Dogwood'] };
  assert.deepEqual(linesOf(standingsFor({}, CONTESTS, [merged])), ['1 Ash 17', '2 Birch 16', '3 Cedar & Dogwood 12']);
});

test('divisions are ranked apart, votes add their counts, and rulings earn nothing', () => {
  const fair = { ...countyFair(), finalized: true };
  const twice = [fair, { ...fair, id: 'again', name: 'Copy' }];
  const onScore = standingsFor({ basis: 'scores' }, twice);
  assert.deepEqual(linesOf(onScore, 'Overall · Backyard'), ['1 Birch 160.8600', '2 Dogwood 129.8000']);
  assert.deepEqual(linesOf(onScore, 'Crowd · Pro'), ['1 Ash 2,500', '1 Cedar 2,500', '3 Elm 6']);
  assert.deepEqual(linesOf(standingsFor({}, twice), 'Pie'), ['1 Dogwood 20', '2 Ash 12', '3 Birch 2']);
  assert.equal(linesOf(standingsFor({}, twice), 'Ribs · Pro').at(-1), 'null Elm 0');
  const cautions = cautionsOn(standingsFor({}, [...twice, CONTESTS[0]]));
  assert.match(cautions.join(' '), /County Fair and Copy are copies.*Month 3 had no divisions/);
});

test('the report shows each contest’s part, in columns or, for a long season, in words', () => {
  const setting = { now: '2027-06-01T12:00:00Z', locale: 'en-US', paper: paperFor('US') };
  const textOf = (standings, cut = null) =>
    seasonReport(standings, setting, cut)
      .pages.map((draw) => draw().replace(/(<[^>]+>)+/g, ' '))
      .join('');
  const text = textOf(standingsFor({ best: 2, name: '<b>Cup' }), 1);
  assert.match(text, /&lt;b>Cup.*best 2 of 3 contests.*A Month 3.*1 Ash 10 1st 6 2nd \(1\) 3rd 16 1 Birch/);
  assert.doesNotMatch(text, /Cedar/);
  const many = Array.from({ length: 27 }, (_, at) => ({ ...CONTESTS[0], id: String(at) }));
  assert.match(textOf(standingsFor({}, many)), /Ash A: 10, 1st · B: 10, 1st.*AA: 10, 1st 270/);
});
