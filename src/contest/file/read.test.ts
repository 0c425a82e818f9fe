import assert from 'node:assert/strict';
import { test } from 'node:test';

import { EQUAL_WEIGHTS, rulesWith, scoredContest } from '../../../testing/contests';
import { standingsOf } from '../../scoring/standings';
import { statusOf } from '../progress';
import { readContestFile } from './read';
import { writeContestFile } from './write';

const contest = scoredContest(7, { name: 'Müller & Sons 🔥' });
const text = writeContestFile(contest);

function readChanged(change: (file) => unknown) {
  const file = JSON.parse(text);
  change(file);
  return readContestFile(Buffer.from(JSON.stringify(file)));
}

const rules = (file) => file.contest.ruleSetSnapshot;
const firstBox = (file) => ({ categoryId: file.categories[0].id, teamId: file.teams[0].id });
const VOTES = { kind: 'votes', countsForOverall: false };
const refusal = (reason: RegExp) => ({ title: "This file can't be read", reason });

const REFUSALS: [RegExp, (file) => unknown][] = [
  [/^It is from a newer version/, (file) => (file.schemaVersion = 3)],
  [/^A prize list refers to a category/, (file) => (file.prizes = [{ categoryId: 'x', cents: [100] }])],
  [/^A prize list refers to a division/, (file) => (file.prizes = [{ divisionId: 'x', cents: [100] }])],
  [/^Overall has two prize lists/, (file) => (file.prizes = [{ cents: [100] }, { cents: [50] }])],
  [/^Prize list 1, cents\[1\]: An amount cannot be negative/, (file) => (file.prizes = [{ cents: [100, -1] }])],
  [/An amount must be a whole number of cents/, (file) => (file.prizes = [{ cents: [12.5] }])],
  [/This amount is too large/, (file) => (file.prizes = [{ cents: [1e12] }])],
  [/At most 100 places can be paid/, (file) => (file.prizes = [{ cents: Array(101).fill(1) }])],
  [/^contest.currency: A currency is a code/, (file) => (file.contest.currency = 'dollars')],
  [/must be a PNG or JPEG/, (file) => (file.contest.logo = 'https://example.com/logo.png')],
  [/must be a PNG or JPEG/, (file) => (file.contest.logo = 'data:image/png;base64,PHN2Zy8+')],
  [/must be a PNG or JPEG/, (file) => (file.contest.logo = 'data:image/jpeg;base64,/9j/"><b')],
  [/at most 150 KB/, (file) => (file.contest.logo = `data:image/jpeg;base64,/9j/${'A'.repeat(300_000)}`)],
  [/is in no division/, (file) => (file.divisions = [{ id: 'pro', name: 'Pro' }])],
  [/refers to a division/, (file) => (file.contestTeams[0].divisionId = 'x')],
  [/^Chicken takes votes, so it cannot count overall/, (file) => (file.categories[0].kind = 'votes')],
  [/^Chicken is ranked across divisions, so/, (file) => (file.categories[0].acrossDivisions = true)],
  [/^Chicken takes votes, so it cannot have cards/, (file) => Object.assign(file.categories[0], VOTES)],
  [/^Chicken has votes, but is a judged/, (file) => file.votes.push({ ...firstBox(file), count: 1 })],
  [/count: A count must be a whole number from 0/, (file) => file.votes.push({ ...firstBox(file), count: -1 })],
  [/^Category 1, scorecard.scaleMin: A score must be/, (file) => (file.categories[0].scorecard = {})],
  [/at most one decimal place/, (file) => (rules(file).criteria[0].allowedValues = [1, 2.25])],
  [/has no team number/, (file) => (file.contestTeams[0].teamNumber = 1)],
  [/^101 is both a team number and/, (file) => file.contestTeams.forEach((team, at) => (team.teamNumber = 95 + at))],
  [/^A tray refers to a team/, (file) => (file.trays = [{ ...firstBox(file), table: 1, teamIds: ['x'] }])],
  [
    /is on trays twice/,
    (file) => (file.trays = [1, 2].map((table) => ({ ...firstBox(file), table, teamIds: [file.teams[0].id] }))),
  ],
  [/^Its record of changes is damaged/, (file) => (file.changes.words = [])],
  [/^Two changes have the same id/, (file) => file.changes.rows.push(file.changes.rows[0])],
  [/^It is not a contest file/, (file) => delete file.schemaVersion],
  [/^It is a backup of everything/, (file) => (file.backupVersion = 1)],
  [/^Its schemaVersion must be a number/, (file) => (file.schemaVersion = '1')],
  [/^judges: It is missing\.$/, (file) => delete file.judges],
  [/^Score card 3, values.taste: It must be a number\.$/, (file) => (file.scoreCards[2].values.taste = '9')],
  [/^Score card 1, verified: It must be no or ok or corrected/, (file) => (file.scoreCards[0].verified = 'yes')],
  [/refers to a judge/, (file) => (file.scoreCards[0].judgeId = 'x')],
  [/refers to a team/, (file) => file.teams.pop()],
  [/refers to a category/, (file) => file.categories.pop()],
  [/A ruling refers to/, (file) => file.rulings.push({ categoryId: 'x', teamId: 'x', kind: 'noTurnIn' })],
  [/another contest/, (file) => (file.judges[0].contestId = 'x')],
  [/Two teams have the same id/, (file) => file.teams.push(file.teams[0])],
  [/Two score cards have the same id/, (file) => (file.scoreCards[1].id = file.scoreCards[0].id)],
  [/^Table 1, seat 1 has two judges\.$/, (file) => (file.judges[1].seat = 1)],
  [/turn-in number 101/, (file) => (file.contestTeams[1].turnInNumber = 101)],
  [
    /Chicken, box 101, table 1, seat 1 has two cards/,
    (file) => file.scoreCards.push({ ...file.scoreCards[0], id: 'x' }),
  ],
  [/has 6 cards, but the rules take 5 judges/, (file) => (rules(file).judgesPerEntry = 5)],
  [/^contest.date: Enter a real date/, (file) => (file.contest.date = '2027-02-30')],
  [/at least two judges/, (file) => (rules(file).judgesPerEntry = 1)],
  [/cannot be negative/, (file) => (rules(file).criteria[0].weight = -1)],
  [/"__proto__" is reserved/, (file) => (rules(file).criteria[0].key = '__proto__')],
  [/"random" is reserved/, (file) => (rules(file).criteria[0].key = 'random')],
  // The records are not valid either, so these show that a limit is checked first.
  [/at most 1,000 teams/, (file) => (file.contestTeams = Array(1001).fill(0))],
  [/at most 20 categories/, (file) => (file.categories = Array(21).fill(0))],
  [/at most 100,000 cards/, (file) => (file.scoreCards = Array(100_001).fill(0))],
  [/more judges than/, (file) => (file.judges = Array(100_001).fill(0))],
];

for (const [reason, change] of REFUSALS) {
  test(`a file is refused with ${reason}`, () => assert.throws(() => readChanged(change), refusal(reason)));
}

test('an empty, cut or oversized file is refused', () => {
  assert.throws(() => readContestFile(new Uint8Array()), refusal(/empty/));
  assert.throws(() => readContestFile(Buffer.from(text.slice(0, -9))), refusal(/damaged/));
  assert.throws(() => readContestFile(new Uint8Array(100 * 1024 * 1024 + 1)), refusal(/at most 100 MB/));
});

test('a byte-order mark, UTF-16 and other line ends read the same', () => {
  const marked = `\uFEFF${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}`;
  for (const bytes of [Buffer.from(marked), Buffer.from(marked, 'utf16le'), Buffer.from(marked, 'utf16le').swap16()]) {
    assert.deepEqual(readContestFile(bytes), contest);
  }
});

test('ids and criterion keys that mean something to JavaScript change no total', () => {
  const plain = scoredContest(3, { rules: rulesWith({ criteria: EQUAL_WEIGHTS, tieBreakOn: false }) });
  const odd = writeContestFile(plain)
    .replaceAll('"taste"', '"total"')
    .replaceAll('"appearance"', '"constructor"')
    .replaceAll(plain.teams[0].id, '__proto__')
    .replaceAll(plain.categories[0].id, '__proto__')
    .replaceAll(plain.judges[0].id, 'toString');
  const totals = (each) => standingsOf(each).overall.map(({ place, score }) => [place, score.total]);
  assert.deepEqual(totals(readContestFile(Buffer.from(odd))), totals(plain));
});

test("a file's status and verified marks never hide a gap", () => {
  const read = readChanged((file) => {
    file.contest.status = 'final';
    for (const card of file.scoreCards) card.verified = 'ok';
    file.scoreCards[0].values.taste = 3;
    file.scoreCards[6].saved = false;
    file.scoreCards.pop();
  });
  assert.equal(statusOf(read), 'scoring');
  assert.equal(standingsOf(read).gaps.length, 3);
});
