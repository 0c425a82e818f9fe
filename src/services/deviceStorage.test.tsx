import { expect, test } from '@jest/globals';

import { scoredContest } from '../../testing/contests';
import { memoryStorage } from '../db/memoryStorage';
import { createRepository } from '../db/repository';
import { mainStorage, secondCopies } from './deviceStorage';

test('a contest comes back from its files once MMKV is empty, and not once it is deleted', () => {
  const contest = scoredContest(2, { name: 'Müller & Sons 🔥' });
  const repository = createRepository(mainStorage, secondCopies);
  repository.commit({ contest: { before: null, after: contest } });
  expect(repository.upkeep()).toEqual([]);

  const emptied = createRepository(memoryStorage(), secondCopies);
  expect(emptied.listContests().map(({ name }) => name)).toEqual([contest.name]);
  expect(emptied.readContest(contest.id)).toEqual(contest);
  expect(emptied.upkeep()).toEqual([{ subject: { contestName: contest.name }, outcome: 'restored' }]);

  const key = repository.deleteContest(contest.id, contest.updatedAt);
  const fromFiles = () => createRepository(memoryStorage(), secondCopies).listAll();
  expect(fromFiles()).toMatchObject({ contests: [], deleted: [{ key, name: contest.name }] });
  repository.eraseDeleted(key);
  expect(fromFiles()).toEqual({ contests: [], deleted: [] });
});
