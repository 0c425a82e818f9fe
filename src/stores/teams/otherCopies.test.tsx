import { beforeEach, expect, jest, test } from '@jest/globals';

import { scoredContest, testContext, unscoredContest } from '../../../testing/contests';
import { phoneWith, throughFile } from '../../../testing/crew';
import { sharedFiles } from '../../../testing/phone/expoSharing';
import { clearDevice } from '../../../testing/phone/stores';
import { record } from '../../../testing/teams';
import { addTeams } from '../../contest/teams/teamEdits';
import type { Contest } from '../../contest/types';
import { findDuplicates, type Pair } from '../../directory/duplicates';
import { mergedDetails } from '../../directory/edits';
import { finishesIn } from '../../directory/history';
import { seasonStandings } from '../../directory/season/standings';
import { usageOf } from '../../directory/usage';
import { repository } from '../../services/deviceRepository';
import { commitDirectory, useOpenContest } from '../contests/commit';
import { currentContest, openContest } from '../contests/contests';
import { changeSettings } from '../device/settings';
import { backUpEverything } from '../files/backup/backUp';
import { restore, useRestorePreview } from '../files/backup/restore';
import { importContest } from '../files/importContest';
import { checkFile } from '../files/importFile';
import { storeMerge } from '../phones/merge';
import { changeSeason, currentSeason } from '../season/season';
import { directoryTeams } from './directory';
import { editRecord } from './directoryEdits';
import { dismissPair, mergeTeams } from './merging';

// Before the contests' day in every time zone.
const mockContext = { ...testContext(997), now: '2027-05-10T12:00:00.000Z' };
jest.mock('../../services/editContext', () => ({ editContext: () => mockContext }));

const firstTwo = () => directoryTeams().slice(0, 2) as unknown as Pair;

function mergeFirstTwo({ id }: Contest) {
  const usage = usageOf(directoryTeams(), new Map([[id, repository.rosterOf(id)]]));
  mergeTeams(firstTwo(), mergedDetails(...firstTwo()), usage);
}

function withHelper(contest: Contest) {
  const lead = phoneWith(contest);
  return { lead, helper: lead.invite('Helper') };
}

async function restoreOnto(prepare: () => void) {
  await backUpEverything();
  clearDevice();
  changeSettings({ season: undefined });
  prepare();
  const stepsInFile = async () => {
    await checkFile(sharedFiles.at(-1).bytes).open();
    return useRestorePreview.getState().preview.steps.filter(({ effect }) => effect !== 'replaces');
  };
  restore(await stepsInFile());
  expect(await stepsInFile()).toEqual([]);
}

beforeEach(() => {
  useOpenContest.setState({ contest: null });
  clearDevice();
});

test.each(['helper’s', 'named'])(
  'an open %s copy that does not lead stops no edit or merge, and takes none',
  async (kind) => {
    const { lead, helper } = withHelper(unscoredContest(3));
    if (kind === 'named') await importContest(throughFile(lead.contest));
    else {
      commitDirectory(lead.contest.teams.map(({ id, name }) => record(id, name)));
      openContest(storeMerge(null, helper.contest).id);
    }
    const { teams } = currentContest();
    editRecord(directoryTeams()[0], { ...directoryTeams()[0], name: 'Renamed' });
    mergeFirstTwo(lead.contest);
    expect(directoryTeams().map(({ name }) => name)).toEqual(['Renamed', lead.contest.teams[2].name]);
    expect(openContest(lead.contest.id).teams).toEqual(teams);
  },
);

test('a team whose name a copy was never told stays out of the directory', async () => {
  const { lead } = withHelper(unscoredContest(2));
  await importContest(throughFile(lead.contest));
  const copy = phoneWith(currentContest());
  lead.edit((contest, context) => addTeams(contest, [record('late', 'Latecomer')], context));
  copy.take(lead.send(copy.id));
  expect(storeMerge(currentContest(), copy.contest).teams).toHaveLength(3);
  expect(directoryTeams()).toHaveLength(2);
});

test('only a whole copy gives places to a team’s history and the season', () => {
  const { lead, helper } = withHelper(scoredContest(2));
  const team = record(lead.contest.teams[0].directoryId, 'Hogs');
  const [named, final] = [throughFile(lead.contest), throughFile({ ...lead.contest, finalized: true })];
  expect([lead.contest, named, final].map((copy) => finishesIn(copy, team).length)).toEqual([5, 0, 5]);
  const { contests } = seasonStandings(currentSeason(), [{ ...helper.contest, finalized: true }, final], []);
  expect(contests).toEqual([final]);
});

test('a merge within one contest is one write, so no kill can come between its parts', async () => {
  await importContest(unscoredContest(3));
  const commit = jest.spyOn(repository, 'commit');
  mergeFirstTwo(currentContest());
  expect(commit.mock.calls[0][0]).toMatchObject({ contest: { after: { teams: [{}, {}] } }, directory: [{}, {}] });
  commit.mockRestore();
});

test('a restore brings Not the same to teams that the device already has, under any ids', async () => {
  const namesakes = (prefix: string) =>
    ['+18165550101', '+18165550102'].map((phone) => record(prefix + phone, 'Hogs', { phone }));
  for (const own of [namesakes('a'), namesakes('b'), namesakes('b').slice(1)]) {
    commitDirectory(namesakes('a'));
    dismissPair(firstTwo());
    await restoreOnto(() => commitDirectory(own));
    expect([directoryTeams().length, findDuplicates(directoryTeams(), new Map(), () => false)]).toEqual([2, []]);
  }
});

test('a season comes through a backup, also onto a phone with settings of its own', async () => {
  const contests = [1, 2].map((seed) => ({ ...scoredContest(3, { seed }), finalized: true }));
  for (const contest of contests) await importContest(contest);
  changeSeason({ name: 'State Cup', contestIds: contests.map(({ id }) => id), points: [9, 4] });
  const table = () =>
    seasonStandings(
      currentSeason(),
      currentSeason().contestIds.map((id) => repository.readContest(id)),
      directoryTeams(),
    ).rankings.map(({ lines }) => lines.map(({ name, place, total }) => [name, place, total]));
  const before = table();
  await restoreOnto(() => changeSettings({ theme: 'light' }));
  expect([table(), before.length]).toEqual([before, 5]);
});
