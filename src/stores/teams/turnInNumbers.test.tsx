import { afterEach, expect, jest, test } from '@jest/globals';

import { scoredContest, unscoredContest } from '../../../testing/contests';
import { answerWith, pressUndo } from '../../../testing/questions';
import { rowsOf } from '../../../testing/listRows';
import { team } from '../../../testing/teams';
import { readContestFile } from '../../contest/file/read';
import { writeContestFile } from '../../contest/file/write';
import { runAgain } from '../../contest/setup/runAgain';
import { removeTeam } from '../../contest/teams/teamEdits';
import { nextKnownNumber, numbersAreOnPaper } from '../../contest/teams/turnInNumbers';
import type { Contest } from '../../contest/types';
import { planImport } from '../../directory/teamList/plan/plan';
import { repository } from '../../services/deviceRepository';
import { createContest, currentContest, editContest } from '../contests/contests';
import { directoryTeams } from './directory';
import { importIntoContest } from './importList';
import { editTeam, enterNewTeam } from './teams';
import { askToShuffle, confirmNumber, noteKitPrinted, switchDoubleBlind } from './turnInNumbers';

let contests = 0;

function open(contest: Contest) {
  createContest(() => ({ ...contest, id: `contest-${++contests}` }));
}

const numbers = () => currentContest().teams.map(({ turnInNumber }) => turnInNumber);
const removeLast = () => editContest((contest) => removeTeam(contest, contest.teams.at(-1).id));

afterEach(() => void jest.restoreAllMocks());

test('a freed number is given out again only while no paper carries it', () => {
  open(unscoredContest(5));
  removeLast();
  expect(nextKnownNumber(currentContest())).toBe(105);
  noteKitPrinted('key');
  removeLast();
  expect(nextKnownNumber(currentContest())).toBe(105);
  open(scoredContest(5));
  removeLast();
  expect(nextKnownNumber(currentContest())).toBe(106);
});

test('an export keeps the printed kit and the retired numbers, and Run again starts clean', () => {
  open(unscoredContest(5));
  noteKitPrinted('key');
  removeLast();
  const imported = readContestFile(new TextEncoder().encode(writeContestFile(currentContest())));
  expect([imported.kitPrinted, nextKnownNumber(imported)]).toEqual([true, 106]);
  createContest((context) => runAgain(imported, { name: 'Again', date: '2028-05-13', withTeams: true }, context));
  expect([numbersAreOnPaper(currentContest()), nextKnownNumber(currentContest())]).toEqual([false, 105]);
});

test('printing the kit writes nothing that it need not, and a full device does not stop it', () => {
  for (const contest of [scoredContest(2), { ...unscoredContest(2), finalized: true }]) {
    open(contest);
    noteKitPrinted('key');
    const before = currentContest();
    noteKitPrinted('key');
    expect(currentContest()).toBe(before);
  }
  open(unscoredContest(2));
  jest.spyOn(repository, 'commit').mockImplementation(() => {
    throw new Error('Storage is full');
  });
  expect(() => noteKitPrinted('key')).not.toThrow();
});

test('shuffling and renumbering ask once the numbers are on paper', async () => {
  open(unscoredContest(3));
  await askToShuffle();
  expect(await confirmNumber(150, 101)).toBe(true);
  noteKitPrinted('key');
  const before = currentContest();
  const [, shuffle] = await Promise.all([askToShuffle(), answerWith('Cancel')]);
  expect([shuffle, currentContest()]).toEqual([expect.stringContaining('will no longer match'), before]);
  expect(await Promise.all([confirmNumber(150, 101), answerWith('Cancel')])).toEqual([
    false,
    expect.stringContaining('Change 101 to 150?'),
  ]);
  // A team that is being added leaves no paper behind.
  expect(await confirmNumber(150, 104)).toBe(true);
});

test('a retired number is given only to someone who insists, and never to a list', async () => {
  open(scoredContest(3));
  removeLast();
  const rows = rowsOf({ name: 'Latecomer', wantedNumber: 103 });
  const plan = planImport(rows, directoryTeams(), { contest: currentContest() });
  expect(plan.teams[0].warnings).toEqual([expect.stringContaining('does not get the number 103')]);
  importIntoContest(plan);
  expect(numbers()).toEqual([101, 102, 104]);
  expect(await Promise.all([confirmNumber(103, 105), answerWith('Use 103')])).toEqual([
    true,
    expect.stringContaining('Number 103 was used before'),
  ]);
  enterNewTeam({ details: team('Returning'), turnInNumber: 103 });
  expect([numbers(), currentContest().retiredNumbers]).toEqual([[101, 102, 103, 104], []]);
});

test('Undo takes back a swap, a renumbering and a new team’s swap, directory and all', () => {
  open(scoredContest(2));
  enterNewTeam({ details: team('Hogs'), turnInNumber: 103 });
  const { teams, retiredNumbers } = currentContest();
  const directory = directoryTeams();
  for (const edit of [
    () => editTeam(teams[2], { details: team('Wild Hogs'), turnInNumber: 101 }),
    () => editTeam(teams[0], { details: teams[0], turnInNumber: 150 }),
    () => enterNewTeam({ details: team('Boars'), turnInNumber: 101 }),
  ]) {
    edit();
    expect(currentContest().teams[0].id).not.toBe(teams[0].id);
    pressUndo();
    expect(currentContest()).toMatchObject({ teams, retiredNumbers });
    expect(directoryTeams()).toEqual(directory);
  }
});

test('double-blind, a new team’s number is its team number, and a freed one of either kind is retired', () => {
  open(unscoredContest(2));
  switchDoubleBlind(true);
  pressUndo();
  expect(numbers()).toEqual([101, 102]);
  switchDoubleBlind(true);
  noteKitPrinted('key');
  expect(() => switchDoubleBlind(false)).toThrow('Locked');
  const teamNamed = (name: string) => currentContest().teams.find((each) => each.name === name);
  const first = currentContest().teams.find(({ teamNumber }) => teamNumber === 101);
  enterNewTeam({ details: team('Late'), teamNumber: 101 });
  const late = teamNamed('Late');
  expect([late.teamNumber, teamNamed(first.name)]).toEqual([101, { ...first, teamNumber: 103 }]);
  editTeam(late, { details: late, teamNumber: 7, turnInNumber: 2000 });
  expect(teamNamed('Late')).toMatchObject({ teamNumber: 7, turnInNumber: 2000 });
  expect(currentContest().retiredNumbers).toEqual([late.turnInNumber, 101]);
});
