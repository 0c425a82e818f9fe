import { beforeEach, expect, jest, test } from '@jest/globals';

import { scoredContest, testContext } from '../../../testing/contests';
import { answerWith, pressUndo } from '../../../testing/questions';
import { finalize } from '../../contest/progress';
import { runAgain } from '../../contest/setup/runAgain';
import { renumberTeam } from '../../contest/teams/teamEdits';
import type { Contest, TeamDetails } from '../../contest/types';
import { mergeRecords } from '../../directory/edits';
import { recordFor } from '../../directory/records';
import { createContest, currentContest, editContest, openContest } from '../contests/contests';
import { askToReopen } from '../contests/reopen';
import { importContest, restoreReplacedCopy } from '../files/importContest';
import { directoryTeams } from './directory';
import { editRecord, storeDirectoryWithUndo } from './directoryEdits';
import { editTeam } from './teams';

// Before the contests' day in every time zone.
const mockContext = { ...testContext(999), now: '2027-05-10T12:00:00.000Z' };
jest.mock('../../services/editContext', () => ({ editContext: () => mockContext }));

let seed = 0;
let contest: Contest;

const first = () => currentContest().teams.find(({ id }) => id === contest.teams[0].id);
const recordOf = (index = 0) => recordFor(directoryTeams(), contest.teams[index].directoryId);
const editInDirectory = (change: Partial<TeamDetails>) => editRecord(recordOf(), { ...recordOf(), ...change });
const editInContest = (change: Partial<TeamDetails>, opened = first()) =>
  editTeam(opened, { details: { ...opened, ...change }, turnInNumber: opened.turnInNumber });
const runOn = (date: string) =>
  createContest((context) => runAgain(currentContest(), { name: 'Again', date, withTeams: true }, context));

async function replaceWithName(name: string) {
  const teams = contest.teams.map((each, index) => (index === 0 ? { ...each, name } : each));
  await Promise.all([importContest({ ...contest, teams }), answerWith('Replace')]);
}

beforeEach(async () => {
  const scored = scoredContest(2, { seed: ++seed });
  contest = { ...scored, teams: scored.teams.map((each, index) => ({ ...each, name: `Team ${seed}.${index}` })) };
  await importContest(contest);
});

test('an edit in this year’s contest leaves last year’s champion alone, and one made in last year’s reaches both', () => {
  editContest((current) => ({ ...current, date: '2026-05-16' }));
  runOn('2027-05-20');
  const thisYear = currentContest().id;
  editInContest({ name: 'Renamed' });
  openContest(contest.id);
  expect(first().name).toBe(contest.teams[0].name);
  editInContest({ captainName: 'Pat Lee' });
  expect(first()).toMatchObject({ name: contest.teams[0].name, captainName: 'Pat Lee' });
  openContest(thisYear);
  expect(first()).toMatchObject({ name: 'Renamed', captainName: 'Pat Lee' });
  openContest(contest.id);
  runOn('2028-05-13');
  expect(first().name).toBe('Renamed');
});

test('Reopen lists what was corrected while the contest was final, and does as it is told', async () => {
  const reopenAnd = async (label: string) => {
    const reopening = askToReopen();
    await answerWith('Reopen');
    const [words] = await Promise.all([answerWith(label), reopening]);
    openContest(contest.id);
    return words;
  };
  const { name } = contest.teams[0];
  editContest(finalize);
  editInDirectory({ name: 'Corrected', phone: '+18165550100' });
  expect(await reopenAnd('Cancel')).toContain(`Name: “${name}” to “Corrected”\nPhone: blank to “(816) 555-0100”`);
  expect([currentContest().finalized, first().name]).toEqual([true, name]);
  await reopenAnd('Keep as they are');
  expect([currentContest().finalized, first().name]).toEqual([false, name]);
  editContest(finalize);
  await reopenAnd('Update');
  expect([currentContest().finalized, first().name]).toEqual([false, 'Corrected']);
});

test('a name corrected by Replace outlasts a directory edit, the Undo of a merge, and Restore there and back', async () => {
  await replaceWithName('Corrected');
  editInDirectory({ captainName: 'Pat Lee' });
  const { teams } = currentContest();
  expect(first()).toMatchObject({ name: 'Corrected', captainName: 'Pat Lee' });

  storeDirectoryWithUndo('Merged', mergeRecords(directoryTeams(), recordOf(1), recordOf(0), mockContext.now));
  expect(first().name).toBe(contest.teams[1].name);
  pressUndo();
  expect(openContest(contest.id).teams).toEqual(teams);

  await Promise.all([restoreReplacedCopy(), answerWith('Restore')]);
  expect(first()).toMatchObject({ name: contest.teams[0].name, captainName: 'Pat Lee' });
  await Promise.all([restoreReplacedCopy(), answerWith('Restore')]);
  expect(first()).toMatchObject({ name: 'Corrected', captainName: 'Pat Lee' });
});

test('a stale form writes only what was changed in it', () => {
  const [opened, openedRecord] = [first(), recordOf()];
  editContest((current) => renumberTeam(current, opened.id, 102));
  editInDirectory({ name: 'Renamed' });
  editInContest({ captainName: 'Pat Lee' }, opened);
  editRecord(openedRecord, { ...openedRecord, notes: 'Paid' });
  const details = { name: 'Renamed', captainName: 'Pat Lee', notes: 'Paid' };
  expect(first()).toMatchObject({ ...details, turnInNumber: 102 });
  expect(recordOf()).toMatchObject(details);
});
