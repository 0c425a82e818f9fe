import { beforeEach, expect, test } from '@jest/globals';

import { scoredContest, unscoredContest } from '../../../testing/contests';
import { answer, clearDevice, keyUnsaved, milestonesOf, question } from '../../../testing/phone/stores';
import { useContestList } from '../contests/contestList';
import { currentContest } from '../contests/contests';
import { unsavedIn } from '../keying/drafts';
import { importContest, restoreReplacedCopy } from './importContest';

const blank = unscoredContest(3);
const renumbered = {
  ...blank,
  teams: [...blank.teams].reverse().map((team, at) => ({ ...team, turnInNumber: 101 + at })),
};

beforeEach(clearDevice);

test('unsaved values are announced, stay with the copy that they were keyed on, and come back with it', async () => {
  await importContest(blank);
  keyUnsaved(blank, 101);
  const replacing = importContest(renumbered);
  expect(question().message).toMatch(/has 1 unsaved card, which will be set aside with it/);
  await answer('Replace', replacing);
  expect(unsavedIn(currentContest())).toEqual([]);

  keyUnsaved(currentContest(), 102);
  const restoring = restoreReplacedCopy();
  expect(question().message).toMatch(/has 1 unsaved card/);
  await answer('Restore', restoring);
  expect(unsavedIn(currentContest())).toMatchObject([{ teamId: blank.teams[0].id }]);

  await answer('Restore', restoreReplacedCopy());
  expect(unsavedIn(currentContest())).toMatchObject([{ teamId: blank.teams[1].id }]);
  expect(milestonesOf(currentContest())).toEqual(['replaced', 'restored']);

  await answer('Replace', importContest(blank));
  expect(unsavedIn(currentContest())).toEqual([]);
});

test('Replace and Restore say that the copy which they set aside is Final', async () => {
  const final = { ...scoredContest(3), finalized: true };
  await importContest(blank);
  const overBlank = importContest(final);
  expect(question().message).not.toMatch(/copy in use is Final/);
  await answer('Replace', overBlank);

  for (const swap of [() => importContest(blank), restoreReplacedCopy]) {
    const asking = swap();
    expect(question().message).toMatch(/copy in use is Final/);
    await answer('Cancel', asking);
  }
  expect(currentContest().finalized).toBe(true);
});

test('Keep both gives each copy a name of its own, within the limit', async () => {
  const long = { ...blank, name: '🔥'.repeat(80) };
  await importContest(long);
  for (const source of [long, long]) await answer('Keep both', importContest(source));
  await answer('Keep both', importContest(currentContest()));
  const names = useContestList.getState().contests.map(({ name }) => name);
  expect(new Set(names).size).toBe(4);
  expect(Math.max(...names.map((name) => [...name].length))).toBe(80);
});
