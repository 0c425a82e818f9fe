import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, context } from '../../../testing/contests';
import { withVote } from '../../../testing/votes';
import { setRuling } from '../cards/rulings';
import { readContestFile } from '../file/read';
import { writeContestFile } from '../file/write';
import { historyOf } from '../history/events';
import { recordEdit } from '../history/record';
import { describeEvent } from '../history/wording';
import { finalize, percentComplete, scoringHasStarted, statusOf } from '../progress';
import { removeTeam } from '../teams/teamEdits';
import { readCount, setCounts } from './counts';

const counted = (contest, box: number, count?: number) =>
  setCounts(contest, [{ ...boxRef(contest, 'Crowd', box), count }]);

test('a count is read as people type it', () => {
  for (const typed of [
    '1200',
    ' 1,200 ',
    '1.200',
    '1 200',
    '1\u202f200',
    '1’200',
    '$1,200.00',
    '1200 €',
    '１２００',
    '01200',
  ])
    assert.deepEqual(readCount(typed), { count: 1200 }, typed);
  assert.deepEqual(readCount('0'), { count: 0 });
  assert.deepEqual(readCount('999,999,999'), { count: 999_999_999 });
  assert.deepEqual(readCount('  '), {});
});

test('what could be misread is refused, with its cause', () => {
  for (const typed of ['-3', '−3', '$-3', '-0']) assert.match(readCount(typed).error, /negative/, typed);
  for (const typed of ['12.5', '1,20', '12,00', '1,2000', '0.200', '1,200.500', '12 5', '1e3', '0x10', 'ten', '$'])
    assert.match(readCount(typed).error, /whole number/, typed);
  for (const typed of ['1,000,000,000', '9'.repeat(400)]) assert.match(readCount(typed).error, /at most 999,999,999/);
});

test('a contest of votes alone goes from setup to final, and a zero is a count', () => {
  const blank = withVote(['Ash', 'Birch'], []);
  const begun = counted(blank, 101, 12);
  const whole = counted(begun, 102, 0);
  assert.deepEqual([blank, begun, whole].map(statusOf), ['setup', 'scoring', 'verified']);
  assert.deepEqual([blank, begun, whole].map(percentComplete), [0, 50, 100]);
  assert.throws(() => finalize(counted(whole, 102, undefined)), /Scores are still missing/);
  assert.equal(statusOf(finalize(whole)), 'final');
  assert.equal(statusOf(setRuling(begun, boxRef(begun, 'Crowd', 102), { kind: 'disqualified' })), 'verified');
});

test('votes that are counted before the first card leave the setup open', () => {
  const contest = counted(withVote(['Ash']), 101, 12);
  assert.deepEqual([statusOf(contest), scoringHasStarted(contest)], ['setup', false]);
});

test('History gives a vote’s team by name, and never by number', () => {
  const edits = [
    (contest) => counted(contest, 101, 1200),
    (contest) => counted(contest, 101, 120),
    (contest) => counted(contest, 101, undefined),
    (contest) => setRuling(contest, boxRef(contest, 'Crowd', 101), { kind: 'disqualified', reason: 'Bought votes' }),
    (contest) => counted(contest, 102, 7),
    (contest) => removeTeam(contest, contest.teams[1].id),
  ];
  const edited = edits.reduce((before, edit) => recordEdit(before, edit(before), context), withVote(['Ash', 'Birch']));
  const read = readContestFile(Buffer.from(writeContestFile(edited)));
  assert.deepEqual(
    historyOf(read).map((event) => Object.values(describeEvent(event, read)).flat().join(' | ')),
    [
      'Count keyed | Crowd, Ash | Count: 1,200',
      'Count changed | Crowd, Ash | Count: 1,200 to 120',
      'Count cleared | Crowd, Ash | Count: 120',
      'Disqualified | Crowd, Ash | Reason: Bought votes',
      'Count keyed | Crowd, a removed team | Count: 7',
      'Count cleared | Crowd, a removed team | Count: 7',
    ],
  );
});
