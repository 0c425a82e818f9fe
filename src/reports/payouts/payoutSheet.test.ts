import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestOf, times } from '../../../testing/contests';
import { countyFair } from '../../../testing/countyFair';
import { paying } from '../../../testing/prizes';
import { htmlOf, LETTER, textOf, withEveryName, withTeamNames } from '../../../testing/reports';
import { sumOf } from '../../base/lists';
import type { Contest } from '../../contest/types';
import { payoutsOf } from '../../scoring/payouts';
import { nameInResults } from '../../scoring/placingWording';
import { payoutsCsv } from '../csv';
import { payoutSheet } from './payoutSheet';

const fair = paying(countyFair(), { 'Overall · Pro': [100_000], 'Crowd · Pro': [5_001], Pie: [0, 0, 0, 2_500] });
const sheetOf = (contest: Contest) => payoutSheet(contest, payoutsOf(contest), LETTER);

test('the sheet gives each team’s awards and sum, and adds up to the purse', () => {
  const text = textOf(sheetOf(fair));
  assert.match(
    text,
    /Ash .*Crowd, shared 1st \$25.00 \$25.00 Cedar .*Grand Champion \$1,000.00 Crowd, shared 1st \$25.00 \$1,025.00/,
  );
  assert.match(
    text,
    /Paid out to 2 teams \$1,050.00 .*No team took 4th place. \$25.00 .*shared place. \$0.01 Purse \$1,075.01/,
  );
  assert.doesNotMatch(text, /\b10[1-5]\b/);
});

test('the CSV has a row a team, with plain amounts', () => {
  const rows = payoutsCsv(fair)
    .trim()
    .split('\r\n')
    .map((row) => row.split(',').slice(2).join());
  assert.deepEqual(rows, [
    'Division,Overall place,Overall prize,Pie place,Pie prize,Crowd place,Crowd prize,Total,Currency',
    'Pro,,,,,1,25.00,25.00,USD',
    'Pro,1,1000.00,,,1,25.00,1025.00,USD',
  ]);
});

test('a name stays text in both', () => {
  const named = withEveryName(fair, '=<script>');
  assert.doesNotMatch(htmlOf(sheetOf(named)), /<script/);
  assert.doesNotMatch(payoutsCsv(named), /(^|,)"?=/m);
});

test('teams of one name and captain are told apart in both, as they are in the results', () => {
  const named = withTeamNames(fair, times(5, 'Hogs').split(' '));
  const twins = { ...named, teams: named.teams.map((team) => ({ ...team, captainName: '' })) };
  const [ash, cedar] = [0, 2].map((index) => nameInResults(twins, twins.teams[index].id));
  assert.notEqual(ash, cedar);
  assert.ok(textOf(sheetOf(twins)).includes(`${cedar} Pro Grand Champion`));
  assert.ok(payoutsCsv(twins).includes(`${ash},,Pro,,,,,1,25.00,25.00`));
});

test('a team with more awards than a page holds goes on overleaf, and has one sum and one line to sign', () => {
  const names = Array.from({ length: 20 }, (_, index) => `${times(15, 'WWWW')} ${index}`);
  const swept = contestOf(Object.fromEntries(names.map((name) => [name, [times(6, '999')]])));
  const sheet = sheetOf(paying(swept, Object.fromEntries(names.map((name) => [name, [100]]))));
  const rowsOn = (page: () => string) =>
    [...page().matchAll(/<tr style="height:([\d.]+)px/g)].map(([, px]) => Number(px));
  assert.ok(sheet.pages.every((page) => sumOf(rowsOn(page)) < 850));
  assert.ok(sheet.pages.length > 1);
  const count = (pattern: RegExp) => htmlOf(sheet).match(pattern).length;
  assert.deepEqual([/class="award"/g, /<b>\$20.00/g, /class="sign"><div/g].map(count), [20, 1, 1]);
});
