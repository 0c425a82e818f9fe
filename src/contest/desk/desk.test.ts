import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, context, unscoredContest, withCards } from '../../../testing/contests';
import { NOT_ENTERED, setRuling } from '../cards/rulings';
import { entryOf } from '../entries';
import { readContestFile } from '../file/read';
import { writeContestFile } from '../file/write';
import { historyOf } from '../history/events';
import { recordEdit } from '../history/record';
import { describeEvent } from '../history/wording';
import type { Contest } from '../types';
import { acceptBox, checkIn, ruleNeverCame, undoCheckIn } from './arrivals';
import { boxesStarting, callsForDesk, categoryInHand, deskOf, isReady, leftOverBoxes, undecidedBoxes } from './desk';
import { describeOutside, describeWindow, secondsOutside } from './turnInWindow';

const at = (clock: string) => new Date(`2027-05-15T${clock}`);
const windowAt = (time: string) => ({ time, minutesBefore: 5, minutesAfter: 5 });

/** Chicken is due at noon and Ribs at half past. */
function timed(teams: number): Contest {
  const contest = unscoredContest(teams);
  const [chicken, ribs, ...others] = contest.categories;
  const categories = [{ ...chicken, turnIn: windowAt('12:00') }, { ...ribs, turnIn: windowAt('12:30') }, ...others];
  return { ...contest, categories };
}

const chicken = (contest: Contest, box: number) => boxRef(contest, 'Chicken', box);
const desk = (contest: Contest) => deskOf(contest, contest.categories[0].id);
const states = (contest: Contest) => desk(contest).boxes.map(({ number, state }) => `${number} ${state}`);

const arrive = (contest: Contest, box: number, clock = '12:00:00', category = 'Chicken') =>
  checkIn(contest, boxRef(contest, category, box), { ...context, now: at(clock).toISOString() });

test('a window holds its first and last second, also across midnight', () => {
  const outside = (time: string, clocks: string[]) => clocks.map((clock) => secondsOutside(windowAt(time), at(clock)));
  assert.deepEqual(outside('12:00', ['11:54:59', '11:55:00', '12:05:00.900', '12:05:01']), [-1, 0, 0, 1]);
  assert.deepEqual(outside('23:58', ['00:03:00', '00:04:00']), [0, 60]);
  assert.deepEqual(outside('00:00', ['23:54:00', '23:56:00']), [-60, 0]);
  assert.deepEqual([40, -125, 3725].map(describeOutside), ['40 s late', '2 min 5 s early', '1 h 2 min late']);
  assert.equal(describeWindow(windowAt('12:00'), 'en-GB'), '11:55 to 12:05');
});

test('a box outside its window is marked and never ruled, until a person accepts it', () => {
  const late = arrive(arrive(timed(3), 101), 102, '12:05:01');
  assert.deepEqual(states(late), ['101 in', '102 undecided', '103 out']);
  assert.deepEqual(entryOf(late, chicken(late, 102)).rulings, []);
  assert.deepEqual(undecidedBoxes(late), [chicken(late, 102)]);
  const accepted = acceptBox(late, chicken(late, 102));
  assert.deepEqual(states(accepted), ['101 in', '102 in', '103 out']);
  const again = arrive(undoCheckIn(accepted, chicken(late, 102)), 102, '12:30:00');
  assert.equal(states(again)[1], '102 undecided');
});

test('a box is marked by the clock of the desk that took it, wherever the file is opened', (t) => {
  const zone = process.env.TZ;
  t.after(() => (zone === undefined ? delete process.env.TZ : (process.env.TZ = zone)));
  for (const [desk, elsewhere] of [
    ['America/Chicago', 'Asia/Kathmandu'],
    ['Asia/Kathmandu', 'UTC'],
    ['UTC', 'America/St_Johns'],
  ]) {
    process.env.TZ = desk;
    const contest = arrive(arrive(timed(2), 101), 102, '12:05:01');
    assert.equal(Date.parse(entryOf(contest, chicken(contest, 101)).arrivedAt), at('12:00:00').getTime());
    process.env.TZ = elsewhere;
    assert.deepEqual(states(readContestFile(Buffer.from(writeContestFile(contest)))), ['101 in', '102 undecided']);
  }
});

test('a check-in of the day before is left over, unless its category has a card', () => {
  const contest = arrive(timed(2), 101);
  const leftOver = (current: Contest, now: string) => leftOverBoxes(current, contest.categories[0].id, new Date(now));
  assert.deepEqual(leftOver(contest, '2027-05-15T18:00'), []);
  assert.deepEqual(leftOver(contest, '2027-05-16T11:50'), [chicken(contest, 101)]);
  assert.deepEqual(leftOver(withCards(contest, 'Chicken', 102, '999'), '2027-05-16T11:50'), []);
});

test('a second tap keeps the first time', () => {
  assert.deepEqual(states(arrive(arrive(timed(1), 101), 101, '12:20:00')), ['101 in']);
});

test('a box with cards is not out, and a team that is not entered is not listed', () => {
  const contest = withCards(unscoredContest(3), 'Chicken', 101, '999');
  assert.deepEqual(states(setRuling(contest, chicken(contest, 102), NOT_ENTERED)), ['101 in', '103 out']);
});

test('a tray is ready once each box is in or ruled out, and not while one is undecided', () => {
  const base = timed(4);
  const ids = base.teams.map(({ id }) => id);
  const trays = [ids.slice(0, 3), ids.slice(3)].map((teamIds) => ({
    categoryId: base.categories[0].id,
    table: 1,
    teamIds,
  }));
  const begun = arrive(arrive({ ...base, trays }, 101), 102, '12:09:00');
  const closed = ruleNeverCame(begun, desk(begun).out);
  const decided = acceptBox(closed, chicken(base, 102));
  assert.deepEqual(states(closed), ['101 in', '102 undecided', '103 ruled', '104 ruled']);
  assert.deepEqual(
    [begun, closed, decided].map((contest) => desk(contest).trays.map(isReady)),
    [
      [false, false],
      [false, false],
      [true, false],
    ],
  );
});

test('double-blind boxes are listed and found by team number only', () => {
  const base = unscoredContest(3);
  const teams = base.teams.map((team, index) => ({ ...team, teamNumber: [14, 10, 1][index] }));
  const { boxes } = desk({ ...base, doubleBlind: true, teams });
  const found = (typed: string) => boxesStarting(boxes, typed).map(({ number }) => number);
  assert.deepEqual(['', '01', '14', '101'].map(found), [[1, 10, 14], [1, 10, 14], [14], []]);
});

test('the desk opens on the category that is due, or else on the one in hand', () => {
  const opensOn = (contest: Contest, clock = '09:00:00') => categoryInHand(contest, at(clock)).name;
  const contest = timed(2);
  const pork = arrive(contest, 101, '13:00:00', 'Pork');
  assert.deepEqual([opensOn(contest), opensOn(contest, '12:20:00')], ['Chicken', 'Ribs']);
  assert.deepEqual([opensOn(pork), opensOn(arrive(pork, 102, '13:00:00', 'Pork'))], ['Pork', 'Brisket']);
  assert.deepEqual([callsForDesk(unscoredContest(5)), callsForDesk(contest)], [false, true]);
});

test('a file keeps times and decisions, and History tells of a time that was taken back', () => {
  const edits = [
    (contest) => arrive(contest, 101, '12:06:00'),
    (contest) => undoCheckIn(contest, chicken(contest, 101)),
    (contest) => arrive(contest, 101, '12:07:00'),
    (contest) => acceptBox(contest, chicken(contest, 101)),
  ];
  const edited = edits.reduce((before, edit) => recordEdit(before, edit(before), context), timed(2));
  const read = readContestFile(Buffer.from(writeContestFile(edited)));
  assert.deepEqual(states(read), ['101 in', '102 out']);
  assert.deepEqual(
    historyOf(read).map((event) =>
      Object.values(describeEvent(event, read, 'en-GB'))
        .flat()
        .join(' | '),
    ),
    [
      'Check-in undone | Chicken, box 101 | Arrived at 12:06:00',
      'Checked in again | Chicken, box 101 | Arrived at 12:07:00',
    ],
  );
});
