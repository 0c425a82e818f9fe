import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { context, scoredContest, testContext, unscoredContest } from '../../../testing/contests';
import { contestWith, record, team } from '../../../testing/teams';
import { Refusal } from '../../base/refusal';
import { checkIn, undoCheckIn } from '../desk/arrivals';
import { readContestFile } from '../file/read';
import { writeContestFile } from '../file/write';
import type { Contest } from '../types';
import { drawBlindNumbers, setDoubleBlind } from './doubleBlind';
import { shuffleQuestion } from './numberQuestions';
import { inKnownOrder, NUMBER_KINDS, numbersOf, rangeFault, spanOf } from './numberRanges';
import { addTeams, removeTeam, renumberTeam, shuffleNumbers } from './teamEdits';
import { withFreedNumbersRetired } from './turnInNumbers';

const blind = (teams: number, seed = 1) => setDoubleBlind(unscoredContest(teams), true, testContext(seed));
const printed = (contest: Contest): Contest => ({ ...contest, kitPrinted: true });
const newcomers = (count: number, wantedNumber?: number) =>
  Array.from({ length: count }, () => ({ ...record(context.newId(), 'Late'), wantedNumber }));
const numbered = (pairs: number[][]): Contest => {
  const contest = contestWith(...pairs.map(() => team('Hogs')));
  const teams = contest.teams.map((each, at) => ({ ...each, teamNumber: pairs[at][0], turnInNumber: pairs[at][1] }));
  return { ...contest, doubleBlind: true, teams };
};

function assertApart(contest: Contest) {
  const [known, hidden] = NUMBER_KINDS.map((kind) => numbersOf(contest, kind));
  assert.equal(new Set([...known, ...hidden]).size, 2 * contest.teams.length);
  assert.deepEqual(
    hidden,
    [...hidden].sort((a, b) => a - b),
  );
  assert.ok(spanOf(known).highest < spanOf(hidden).lowest || spanOf(hidden).highest < spanOf(known).lowest);
}

test('teams keep the numbers that they know, and have them back when it is switched off', () => {
  const plain = unscoredContest(54);
  const contest = setDoubleBlind(plain, true, context);
  assert.deepEqual(
    inKnownOrder(contest.teams).map(({ id, teamNumber }) => [id, teamNumber]),
    plain.teams.map(({ id, turnInNumber }) => [id, turnInNumber]),
  );
  assert.ok(contest.teams.every(({ turnInNumber }) => turnInNumber > 500 && turnInNumber < 1000));
  assert.deepEqual(readContestFile(new TextEncoder().encode(writeContestFile(contest))).teams, contest.teams);
  assert.deepEqual(setDoubleBlind(contest, false, context), plain);
  for (const teams of [1, 199, 200, 300, 1000]) assertApart(blind(teams));
});

test('the switch locks with the kit or the first card', () => {
  assert.throws(() => setDoubleBlind(scoredContest(2), true, context), /Locked/);
  assert.throws(() => setDoubleBlind(printed(blind(2)), false, context), /Locked/);
});

test('a box that has passed the desk carries its number, though nothing was printed', () => {
  const contest = blind(2);
  const box = { categoryId: contest.categories[0].id, teamId: contest.teams[0].id };
  const arrived = checkIn(contest, box, context);
  assert.throws(() => setDoubleBlind(arrived, false, context), /Locked/);
  assert.deepEqual(
    [arrived, undoCheckIn(arrived, box)].map((each) => shuffleQuestion(each) !== null),
    [true, false],
  );
});

test('a team’s rank among the turn-in numbers is even, whether it came first or late', () => {
  const field = unscoredContest(5);
  const ranks = { first: Array(6).fill(0), late: Array(6).fill(0) };
  for (let seed = 1; seed <= 1200; seed++) {
    const lots = testContext(seed);
    const { teams } = addTeams(printed(drawBlindNumbers(field, lots)), newcomers(1), lots);
    ranks.first[teams.findIndex(({ teamNumber }) => teamNumber === 101)] += 1;
    ranks.late[teams.findIndex(({ teamNumber }) => teamNumber === 106)] += 1;
  }
  for (const count of [...ranks.first, ...ranks.late]) assert.ok(count > 150 && count < 250, JSON.stringify(ranks));
});

test('a late team changes no number on paper, and a field that outgrows its range is redrawn only before that', () => {
  const contest = printed(blind(12));
  const late = addTeams(contest, newcomers(450), context);
  assertApart(late);
  assert.ok(contest.teams.every((each) => late.teams.includes(each)));
  assert.throws(() => addTeams(contest, newcomers(900), context), /No number is free/);
  assertApart(addTeams(blind(12), newcomers(900), context));
});

test('another program’s ranges are kept to, whichever is the higher', () => {
  for (const pairs of [
    [
      [1, 101],
      [2, 107],
    ],
    [
      [701, 101],
      [702, 107],
    ],
  ]) {
    const contest = addTeams(printed(numbered(pairs)), newcomers(20), context);
    assertApart(contest);
    assert.ok(contest.teams.every(({ turnInNumber }) => turnInNumber > 100 && turnInNumber < 200));
  }
});

test('a number that is typed must stay on its own side', () => {
  const contest = numbered([
    [101, 640],
    [102, 700],
  ]);
  assert.equal(rangeFault(contest, 'teamNumber', 650), 'Use a number below 640, clear of the turn-in numbers.');
  assert.equal(rangeFault(contest, 'turnInNumber', 102), 'Use a number above 102, clear of the team numbers.');
  assert.throws(() => renumberTeam(contest, 't1', 700, 'teamNumber'), /700 can't be used/);
  assert.deepEqual(numbersOf(renumberTeam(contest, 't1', 102, 'teamNumber'), 'teamNumber'), [102, 101]);
  assert.equal(inKnownOrder(addTeams(contest, newcomers(1, 650), context).teams)[2].teamNumber, 103);
});

test('whatever is typed, added, removed or shuffled, the ranges stay apart and no freed number returns', () => {
  const number = fc.oneof(fc.nat(1100), fc.nat(999_999_999));
  const step = fc.record({ action: fc.nat(5), pick: fc.nat(), number, count: fc.integer({ min: 1, max: 60 }) });
  const property = fc.property(fc.nat(3), fc.array(step, { maxLength: 25 }), (size, steps) => {
    let contest = setDoubleBlind(contestWith(...Array(size).fill(team('Hogs'))), true, context);
    for (const { action, pick, number: typed, count } of steps) {
      const id = contest.teams[pick % contest.teams.length]?.id;
      const edits = [
        () => addTeams(contest, newcomers(count), context),
        () => addTeams(contest, newcomers(1, typed), context),
        () => (id ? renumberTeam(contest, id, typed, NUMBER_KINDS[count % 2]) : contest),
        () => (id ? removeTeam(contest, id) : contest),
        () => shuffleNumbers(contest, context),
        () => printed(contest),
      ];
      try {
        const after = edits[action]();
        const held = NUMBER_KINDS.flatMap((kind) => numbersOf(after, kind));
        if (action < 2) assert.ok(!held.some((each) => contest.retiredNumbers?.includes(each)));
        contest = withFreedNumbersRetired(contest, after);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      if (contest.teams.length > 0) assertApart(contest);
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
});
