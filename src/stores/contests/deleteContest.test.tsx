import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

import { scoredContest, unscoredContest } from '../../../testing/contests';
import { answer, clearDevice, keyUnsaved, milestonesOf, question } from '../../../testing/phone/stores';
import { sampleContest } from '../../contest/setup/generate';
import { StorageFull } from '../../db/problems';
import { DAY_MS } from '../../entitlement/entitlement';
import { standingsOf } from '../../scoring/standings';
import { repository } from '../../services/deviceRepository';
import { importContest } from '../files/importContest';
import { unsavedIn } from '../keying/drafts';
import { usePrompts } from '../prompts';
import { directoryTeams } from '../teams/directory';
import { accessTo, earnAllowance } from './access';
import { commitDirectory } from './commit';
import { useContestList } from './contestList';
import { createContest } from './contests';
import { deleteContest } from './deleteContest';
import { eraseExpired, restoreDeleted } from './recentlyDeleted';

const scored = scoredContest(3);
const list = () => useContestList.getState();
const deleteFirst = () => deleteContest(list().contests[0]);
const restoreFirst = () => restoreDeleted(list().deleted[0].key);

beforeEach(clearDevice);
afterEach(() => void jest.restoreAllMocks());

test('Delete asks about a Final contest, and Cancel keeps it', async () => {
  await importContest({ ...scored, finalized: true });
  const deleting = deleteFirst();
  expect(question().message).toMatch(/^It is Final and has 72 cards\./);
  await answer('Cancel', deleting);
  expect(list().contests).toHaveLength(1);
});

test('a contest with no card goes at once, unless one is half keyed', async () => {
  await importContest(unscoredContest(3));
  await deleteFirst();
  expect(list().contests).toEqual([]);
  await restoreFirst();
  keyUnsaved(unscoredContest(3), 101);
  void deleteFirst();
  expect(question().message).toMatch(/^It has 1 unsaved card\./);
});

test('Undo brings back the contest, its replaced copy, unsaved values and allowance, and is logged', async () => {
  await importContest(scored);
  await answer('Replace', importContest(unscoredContest(3)));
  const contest = repository.readContest(scored.id);
  keyUnsaved(contest, 101);
  earnAllowance(scored, { subscribed: true, allowedTeams: 0 });

  await answer('Delete', deleteFirst());
  expect(list().contests).toEqual([]);
  expect([unsavedIn(contest), accessTo(contest.id).allowedTeams]).toEqual([[], 0]);

  await usePrompts.getState().notice.action.run();
  const restored = repository.readContest(contest.id);
  expect({ ...restored, changes: contest.changes }).toEqual(contest);
  expect(milestonesOf(restored)).toEqual(['replaced', 'restored']);
  expect(standingsOf(repository.readReplaced(contest.id))).toEqual(standingsOf(scored));
  expect([unsavedIn(restored).length, accessTo(contest.id).allowedTeams]).toEqual([1, 3]);
  expect(list().deleted).toEqual([]);
});

test('Keep both restores a copy that has its own unsaved values and replaced copy', async () => {
  await importContest(scored);
  await answer('Replace', importContest(unscoredContest(3)));
  keyUnsaved(scored, 102);
  await answer('Delete', deleteFirst());
  await importContest(unscoredContest(3));
  await answer('Keep both', restoreFirst());

  const { id } = list().contests.find(({ name }) => name === 'Spring Smoke (copy)');
  expect(unsavedIn(repository.readContest(id))).toHaveLength(1);
  expect(repository.readReplaced(id).id).toBe(id);
  expect(unsavedIn(repository.readContest(scored.id))).toEqual([]);
});

test('teams that were deleted from the directory meanwhile come back hidden', async () => {
  await importContest(scored);
  await answer('Delete', deleteFirst());
  commitDirectory(directoryTeams().slice(1));
  await restoreFirst();
  expect(standingsOf(repository.readContest(scored.id))).toEqual(standingsOf(scored));
  expect(directoryTeams().filter(({ hidden }) => hidden)).toMatchObject([{ name: scored.teams[0].name }]);
});

test('restoring the sample adds none of its teams to the directory', async () => {
  createContest((context) => sampleContest('2027-05-15', () => 0.5, context));
  await answer('Delete', deleteFirst());
  await restoreFirst();
  expect(directoryTeams()).toEqual([]);
});

test('a deleted contest is kept for 30 days and no longer', async () => {
  await importContest(scored);
  await answer('Delete', deleteFirst());
  const deletedAt = Date.parse(list().deleted[0].deletedAt);
  for (const [days, left] of [
    [29.9, 1],
    [30, 0],
  ]) {
    jest.spyOn(Date, 'now').mockReturnValue(deletedAt + days * DAY_MS);
    eraseExpired();
    expect(repository.listAll().deleted).toHaveLength(left);
  }
});

test('a restore that finds no room does not offer to empty Recently deleted', async () => {
  await importContest(scored);
  await answer('Delete', deleteFirst());
  const restoring = jest.spyOn(repository, 'restoreDeleted').mockImplementationOnce(() => {
    throw new StorageFull('It is full.');
  });
  const failure = await restoreDeleted(list().deleted[0].key).catch((error) => error);
  restoring.mockRestore();
  expect(failure).not.toBeInstanceOf(StorageFull);
  expect(failure.reason).toMatch(/still under Recently deleted/);
});
