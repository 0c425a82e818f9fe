import { expect, test } from '@jest/globals';
import { z } from 'zod';

import { scoredContest } from '../../testing/contests';
import { repository } from '../services/deviceRepository';
import { useContestList } from './contestList';
import { createContest } from './contests';
import { deleteContest } from './deleteContest';
import { usePrompts } from './prompts';

test('Undo brings back a deleted contest with all that this device kept for it', async () => {
  const contest = scoredContest(3);
  const unsavedWork = () => repository.contestSlot(contest.id, 'unsaved', z.string());
  createContest(() => contest);
  unsavedWork().write('98');

  await deleteContest(useContestList.getState().contests[0]);
  expect(useContestList.getState().contests).toEqual([]);
  expect(unsavedWork().read()).toBeUndefined();

  usePrompts.getState().notice.action.run();
  expect(repository.readContest(contest.id)).toEqual(contest);
  expect(unsavedWork().read()).toBe('98');
});
