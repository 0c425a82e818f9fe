import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countyFair } from '../../../testing/countyFair';
import { paying } from '../../../testing/prizes';
import { htmlOf, LETTER, textOf, withEveryName } from '../../../testing/reports';
import type { Contest } from '../../contest/types';
import { payoutsOf } from '../../scoring/payouts';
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
