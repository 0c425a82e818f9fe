import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

import { scoredContest, testContext } from '../../../testing/contests';
import { choosing, rowsOf } from '../../../testing/listRows';
import { pressUndo } from '../../../testing/questions';
import { storedEntries } from '../../contest/entries';
import { finalize } from '../../contest/progress';
import { runAgain } from '../../contest/setup/runAgain';
import { rosterOf } from '../../contest/teams/teamDetails';
import type { Contest } from '../../contest/types';
import { backupFromJson, writeBackup } from '../../db/backup/file';
import { DEFAULT_SETTINGS } from '../../db/settings';
import type { Pair } from '../../directory/duplicates';
import { mergedDetails } from '../../directory/edits';
import { recordFor } from '../../directory/records';
import { planImport } from '../../directory/teamList/plan/plan';
import type { Choices } from '../../directory/teamList/plan/types';
import type { ListRow } from '../../directory/teamList/types';
import { usageOf } from '../../directory/usage';
import { repository } from '../../services/deviceRepository';
import { createContest, currentContest, editContest } from '../contests/contests';
import { importContest } from '../files/importContest';
import { directoryTeams } from './directory';
import { importIntoContest, importIntoDirectory } from './importList';
import { dismissPair, mergeTeams } from './merging';

const mockContext = { ...testContext(998), now: '2027-05-10T12:00:00.000Z' };
jest.mock('../../services/editContext', () => ({ editContext: () => mockContext }));

const NEW_PHONE = '+18165550199';

let seed = 0;
let first: Contest;

const importRows = (rows: ListRow[], choices?: Choices) =>
  importIntoContest(planImport(rows, directoryTeams(), { contest: currentContest(), choices }));
const recordsAt = (...positions: number[]) =>
  positions.map((at) => recordFor(directoryTeams(), currentContest().teams[at].directoryId)) as unknown as Pair;
const stored = (id = currentContest().id) => {
  const contest = repository.readContest(id);
  return [contest.teams, new Set(storedEntries(contest)), repository.readDirectory()];
};

function merge(pair: Pair) {
  const rosters = new Map([first, currentContest()].map(({ id }) => [id, rosterOf(repository.readContest(id))]));
  mergeTeams(pair, mergedDetails(...pair), usageOf(directoryTeams(), rosters));
}

/** Enters the first team a second time, with a new phone. */
function double() {
  importRows(rowsOf({ name: first.teams[0].name, phone: NEW_PHONE, site: 'B2' }), choosing({ 2: { match: null } }));
  return recordsAt(2, 0);
}

beforeEach(async () => {
  const scored = scoredContest(2, { seed: ++seed });
  first = { ...scored, teams: scored.teams.map((each, at) => ({ ...each, name: `Team ${seed}.${at}` })) };
  await importContest(first);
});

afterEach(() => void jest.restoreAllMocks());

test('one Undo takes a whole import back, with the cards of a team that it dropped', () => {
  const before = stored();
  const rows = rowsOf(
    { name: first.teams[0].name, address: '9 New St', division: 'Pro' },
    { name: 'Fresh', division: 'Pro' },
  );
  importRows(rows, choosing({}, { dropped: new Set([first.teams[1].id]) }));
  expect(currentContest().teams).toMatchObject([{ address: '9 New St' }, { name: 'Fresh', turnInNumber: 103 }]);
  pressUndo();
  expect([stored(), currentContest().divisions]).toEqual([before, undefined]);

  importIntoDirectory(planImport(rows, directoryTeams()));
  expect(currentContest().teams).toMatchObject([{ address: '9 New St' }, {}]);
  pressUndo();
  expect(stored()).toEqual(before);
});

test('a list that a final contest or the free tier refuses changes nothing', () => {
  const before = stored();
  expect(() => importRows(rowsOf(...['A', 'B', 'C', 'D'].map((name) => ({ name }))))).toThrow('5 teams');
  editContest(finalize);
  expect(() => importRows(rowsOf({ name: first.teams[0].name, address: '9 New St' }))).toThrow('final');
  expect(stored()).toEqual(before);
});

test('merging a doubled team takes the one without cards out of the contest, and Undo puts it back', () => {
  const pair = double();
  const before = stored();
  merge(pair);
  expect(currentContest().teams).toMatchObject([{ id: first.teams[0].id, phone: NEW_PHONE, site: 'B2' }, {}]);
  expect([stored()[1], currentContest().retiredNumbers]).toEqual([before[1], [103]]);
  pressUndo();
  expect(stored()).toEqual(before);
});

test('a merge reaches a contest that is closed, and one that fails part-way is taken back', () => {
  const pair = double();
  createContest((context) =>
    runAgain(currentContest(), { name: 'Again', date: '2028-05-15', withTeams: true }, context),
  );
  const before = [stored(first.id), stored()];
  const commit = repository.commit;
  const failing = jest.spyOn(repository, 'commit').mockImplementation((transaction) => {
    if (transaction.directory) throw new Error('Full');
    return commit(transaction);
  });
  expect(() => merge(pair)).toThrow('Full');
  expect([stored(first.id), stored()]).toEqual(before);
  failing.mockRestore();
  merge(pair);
  expect([repository.readContest(first.id).teams.length, currentContest().teams.length]).toEqual([2, 2]);
});

test('two teams that were both scored in one contest never merge', () => {
  expect(() => merge(recordsAt(0, 1))).toThrow('Both were scored in Spring Smoke');
});

test('Not the same is stored, and is in a backup', () => {
  const pair = recordsAt(0, 1);
  dismissPair(pair);
  const backup = {
    createdAt: mockContext.now,
    contests: [],
    directory: repository.readDirectory(),
    ruleSets: [],
    settings: DEFAULT_SETTINGS,
  };
  const { directory } = backupFromJson(JSON.parse(writeBackup(backup)));
  expect(recordFor(directory, pair[0].id).distinctFrom).toEqual([pair[1].id]);
});
