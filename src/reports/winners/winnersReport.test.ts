import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestOf, rulesWith, scoredContest, times } from '../../../testing/contests';
import { countyFair } from '../../../testing/countyFair';
import { A4, LETTER, LOGO, textOf, withNoTurnIn, withSides, withTeamNames } from '../../../testing/reports';
import type { Contest } from '../../contest/types';
import { rankingsOf, standingsOf } from '../../scoring/standings';
import { documentOf } from '../document';
import { withDepth } from './choices';
import { topPlaces } from './topPlaces';
import { winnersReport } from './winnersReport';

const boxes = (cards: string) => cards.split(' ').map((card) => times(6, card));
const contest = withTeamNames(
  contestOf({ Ribs: boxes('999 888 888 555'), Pork: boxes('777 999 666 555') }, { tieBreakOn: false }),
  ['Ash', 'Birch', 'Cedar', 'Elm'],
);
const ribs = contest.categories[0].id;

test('overall has a column for each category that counts, and a dash for a box without a score', () => {
  assert.match(
    textOf(winnersReport(withNoTurnIn(contest, 'Pork', 104), LETTER)),
    /Overall Place Team Total Ribs Pork 1 Birch 340.0000 160.0000 180.0000 2 Ash 320.0000 180.0000 140.0000 .* 4 Elm 100.0000 100.0000 – Ribs/,
  );
  assert.match(
    textOf(winnersReport(countyFair(), A4)),
    /Pro Place Team Total Ribs Steak 1 Cedar 80.5600 54.5000 26.0600/,
  );
});

test('six categories still have columns, and more go under the name', () => {
  const reportWith = (count: number) => {
    const names = Array.from({ length: count }, (_, index) => `Meat${index}`);
    return textOf(winnersReport(scoredContest(2, { rules: rulesWith({}, names) }), A4));
  };
  assert.match(reportWith(6), /Overall Place Team Total (Meat\d ){6}1 /);
  assert.match(reportWith(9), /Overall Place Team Total 1 [A-Za-z ]+ (Meat\d\s[\d.]+ (· )?){9}/);
});

test('each list has its own depth, and a tie at its last place is printed whole', () => {
  const text = textOf(winnersReport(contest, LETTER, withDepth(withDepth({ cut: 1 }, ribs, 2), null, null)));
  assert.match(
    text,
    / 4 Elm [\d. ]+ Ribs Place Team Total 1 Ash 180.0000 2 Birch Shared place 160.0000 2 Cedar Shared place 160.0000 Pork Place Team Total 1 Birch 180.0000 Made/,
  );
});

test('prizes are printed only if wanted, with a shared place split', () => {
  const prizes = [
    { categoryId: null, divisionId: null, cents: [100_000] },
    { categoryId: ribs, divisionId: null, cents: [50_000, 10_000, 2_500] },
  ];
  assert.doesNotMatch(textOf(winnersReport({ ...contest, prizes }, LETTER)), /Prize|\$/);
  const text = textOf(winnersReport({ ...contest, prizes }, LETTER, { cut: 10, showsPrizes: true }));
  assert.match(text, /Grand Champion Birch 340.0000 \$1,000 Reserve Champion Ash 320.0000 Overall/);
  assert.match(
    text,
    /Total Prize 1 Ash 180.0000 \$500.00 2 Birch .* \$62.50 2 Cedar .* \$62.50 4 Elm 100.0000 Pork Place Team Total 1/,
  );
});

test('the tie method comes with its deciding numbers, the team’s own first', () => {
  const rules = { showTieMethod: true, criteria: contest.rules.criteria.map((each) => ({ ...each, weight: 1 })) };
  const tied = withTeamNames(contestOf({ Ribs: boxes('989 899') }, { ...rules, tieBreakOrder: ['taste'] }), [
    'Ash',
    'Birch',
  ]);
  assert.match(
    textOf(winnersReport(tied, LETTER)),
    /1 Birch Tie broken by taste, 45 to 40 130.0000 2 Ash Tie broken by taste, 40 to 45 130.0000/,
  );
});

test('the logo heads every page, and is in the document once', () => {
  const report = winnersReport({ ...withSides(54, ['Dessert']), logo: LOGO }, LETTER);
  const html = documentOf(report, []);
  assert.equal(html.match(/class="logo"/g).length, report.pages.length);
  assert.equal(html.split(LOGO).length - 1, 1);
  assert.doesNotMatch(documentOf(winnersReport(contest, LETTER), []), /logo/);
});

const pictureOf = (of: Contest, list: number, depth: number) => topPlaces(of, rankingsOf(standingsOf(of))[list], depth);

test('the picture titles the champions, shows a tie whole, and only counts one that is too wide', () => {
  const linesOf = (list: number) =>
    pictureOf(contest, list, 2).rows.map((row) => [row.place, row.name, row.title].join());
  assert.deepEqual(linesOf(0), ['1,Birch,Grand Champion', '2,Ash,Reserve Champion']);
  assert.deepEqual(linesOf(1), ['1,Ash,', '2,Birch,Shared place', '2,Cedar,Shared place']);

  const { rows, rest } = pictureOf(contestOf({ Ribs: boxes(`999 ${times(25, '888')}`) }, { tieBreakOn: false }), 1, 3);
  assert.deepEqual([rows.length, rest], [1, '25 teams share 2nd place']);
});
