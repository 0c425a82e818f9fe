import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { setRuling } from '../src/contest/cards/rulings';
import { readContestFile } from '../src/contest/file/read';
import { writeContestFile } from '../src/contest/file/write';
import { boxRef, contestOf, times } from '../testing/contests';
import { phoneWith } from '../testing/crew';
import { assertFair, fieldOf } from '../testing/plans';
import { paying } from '../testing/prizes';
import { withEveryName, withNoOverall } from '../testing/reports';

const folder = mkdtempSync(join(tmpdir(), 'bbq-'));
after(() => rmSync(folder, { recursive: true }));

/** Runs an npm script from another folder, on a file named by a relative path. */
function npmRun(script, contents, ...args) {
  writeFileSync(join(folder, 'input'), contents);
  const words = ['--prefix', join(__dirname, '..'), 'run', '-s', script, '--', 'input', ...args];
  return spawnSync('npm', words, { cwd: folder, encoding: 'utf8', shell: process.platform === 'win32' });
}

const unfinished = contestOf({ Ribs: [`${times(5, '999')} 777`, `${times(5, '999')} 888`, times(5, '999')] });
const finished = setRuling(unfinished, boxRef(unfinished, 'Ribs', 103), { kind: 'noTurnIn' });

test('tally prints the standings as JSON, and writes the reports', () => {
  const { stdout, status } = npmRun('tally', writeContestFile(finished), '--json', '--reports', 'made');
  const placings = [
    { turnInNumber: 102, team: 'Hickory Hogs', total: '180.0000', place: 1, tieBrokenBy: 'dropped' },
    { turnInNumber: 101, team: 'Ember Crew', total: '180.0000', place: 2, tieBrokenBy: 'dropped' },
    { turnInNumber: 103, team: 'Mesquite Smokers', total: '0.0000', place: null, tieBrokenBy: null },
  ].map((placing) => ({ ...placing, division: null }));
  assert.equal(status, 0);
  assert.deepEqual(JSON.parse(stdout), {
    gaps: [],
    conflicts: [],
    payouts: [],
    categories: [{ name: 'Ribs', placings }],
    overall: placings,
  });
  for (const report of ['winners.html', 'teams.html'])
    assert.match(readFileSync(join(folder, 'made', report), 'utf8'), /Hickory Hogs/);
});

test('tally prints the payouts, and writes their sheet', () => {
  const file = writeContestFile(paying(finished, { Overall: [100_000], Ribs: [30_000, 12_550, 5_000] }));
  assert.deepEqual(JSON.parse(npmRun('tally', file, '--json', '--reports', 'paid').stdout).payouts, [
    { turnInNumber: 101, team: 'Ember Crew', cents: 12_550 },
    { turnInNumber: 102, team: 'Hickory Hogs', cents: 130_000 },
  ]);
  assert.match(readFileSync(join(folder, 'paid', 'payouts.html'), 'utf8'), /Signature/);
  assert.match(
    npmRun('tally', file).stdout,
    /\$1,300.00 {2}#102 Hickory Hogs {2}\(Grand Champion \$1,000.00; Ribs, 1st \$300.00\)\s+\$1,425.50 {2}Paid out\s+\$50.00 {2}Not paid: Ribs.*\s+\$1,475.50 {2}Purse/,
  );
});

test('tally prints readable standings with the reason for a tie', () => {
  assert.match(
    npmRun('tally', writeContestFile(finished)).stdout,
    /1 +180\.0000 +#102 Hickory Hogs.*dropped score.*32\.0000 to 28\.0000/,
  );
});

test('tally’s table has no direction controls, no lot numbers, and no Overall where nothing counts', () => {
  const level = withNoOverall(contestOf({ Ribs: [times(6, '999'), times(6, '999')] }));
  const { stdout } = npmRun('tally', writeContestFile(withEveryName(level, 'Ash\u202e')));
  assert.match(stdout, /1 +180\.0000 +#10\d Ashx? +\(Tie broken by random draw, drawn ahead\)/);
  assert.doesNotMatch(stdout, /\p{Bidi_Control}|\d{5}|Overall|No place/u);
});

test('with a score missing, tally lists the gap and writes no report', () => {
  const { stdout, status } = npmRun('tally', writeContestFile(unfinished), '--json', '--reports', 'unmade');
  assert.equal(status, 0);
  assert.deepEqual(JSON.parse(stdout), {
    gaps: [{ category: 'Ribs', turnInNumber: 103, cards: 5 }],
    conflicts: [],
    payouts: [],
    categories: [],
    overall: [],
  });
  assert.equal(existsSync(join(folder, 'unmade')), false);
});

test('a refusal exits 1 with its cause on standard error', () => {
  const { stdout, stderr, status } = npmRun('tally', '{"schemaVersion":3}');
  assert.deepEqual([status, stdout], [1, '']);
  assert.match(stderr, /^This file can't be read\. .*newer version/);
});

test('read-teams prints the teams of a list', () => {
  assert.deepEqual(JSON.parse(npmRun('read-teams', 'Team;Phone\nEmber Crew;(816) 555-0100').stdout), [
    { name: 'Ember Crew', captainName: '', address: '', phone: '+18165550100', email: '', notes: '' },
  ]);
});

test('plan adds fair trays, and keeps everything else in the file', () => {
  const file = { ...JSON.parse(writeContestFile(fieldOf(40, 7, { sides: [9] }))), unknownKey: ['kept'] };
  const { stdout, status } = npmRun('plan', JSON.stringify(file));
  const { trays: _trays, ...rest } = JSON.parse(stdout);
  assert.deepEqual([status, rest], [0, file]);
  assertFair(readContestFile(Buffer.from(stdout)));
});

test('plan writes a version 1 file as version 2, in which a side category’s No turn-in is still Not entered', () => {
  const text = writeContestFile(fieldOf(12, 2, { sides: [5] })).replaceAll('notEntered', 'noTurnIn');
  const { changes: _changes, ...file } = JSON.parse(text);
  const { stdout } = npmRun('plan', JSON.stringify({ ...file, schemaVersion: 1 }));
  assert.equal(JSON.parse(stdout).schemaVersion, 2);
  assertFair(readContestFile(Buffer.from(stdout)));
  assert.equal(JSON.parse(stdout).trays.at(-1).teamIds.length, 5);
});

test('plan gives no trays to a category with cards, and refuses a contest with no tables', () => {
  assert.deepEqual(JSON.parse(npmRun('plan', writeContestFile(unfinished)).stdout).trays, []);
  const { stdout, stderr, status } = npmRun('plan', writeContestFile(fieldOf(12, 0)));
  assert.deepEqual([status, stdout], [1, '']);
  assert.match(stderr, /^The tables can't be planned\. The contest has no table of judges/);
});

test('merge prints one file with the work of all, in which tally finds the conflict', () => {
  const [ours, theirs] = ['999', '989'].map((card) => {
    const phone = phoneWith(unfinished);
    phone.key('Ribs', 103, `- - - - - ${card}`);
    return writeContestFile(phone.contest);
  });
  writeFileSync(join(folder, 'theirs'), theirs);
  const merged = npmRun('merge', ours, 'theirs');
  const { gaps, conflicts, overall } = JSON.parse(npmRun('tally', merged.stdout, '--json').stdout);
  assert.deepEqual([gaps, conflicts, overall], [[], [{ category: 'Ribs', turnInNumber: 103, table: 1, seat: 6 }], []]);

  writeFileSync(join(folder, 'theirs'), writeContestFile(contestOf({ Pork: ['999'] })));
  const { status, stdout, stderr } = npmRun('merge', ours, 'theirs');
  assert.deepEqual([status, stdout], [1, '']);
  assert.match(stderr, /^This is another contest/);
});
