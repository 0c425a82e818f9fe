import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

import { contestOf, times } from '../../../testing/contests';
import { changedEntries } from '../../contest/differences';
import { historyOf } from '../../contest/history/events';
import { contestProgress } from '../../contest/progress';
import { changeRules } from '../../contest/rules/ruleEdits';
import { repository } from '../../services/deviceRepository';
import { createContest, currentContest, editContest } from '../contests/contests';
import { rekeyValue, restartCard, resumeVerifying, useVerifying } from './verify';

const key = (digits: string) => [...digits].map((digit) => rekeyValue(Number(digit)));

beforeEach(() => {
  createContest(() => contestOf({ Ribs: [times(6, '989')] }));
  resumeVerifying();
  restartCard();
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('a match writes one box once, and logs no change', () => {
  const commit = jest.spyOn(repository, 'commit');
  expect(key('989')).toEqual(['keyed', 'keyed', 'matched']);
  expect(commit).toHaveBeenCalledTimes(1);
  const { before, after } = commit.mock.calls[0][0].contest;
  expect(changedEntries(before, after)).toHaveLength(1);
  expect(historyOf(after)).toEqual([]);
});

test('a failed write keeps the card on screen, unverified, and it can be finished', () => {
  const [card] = useVerifying.getState().queue;
  jest.spyOn(repository, 'commit').mockImplementationOnce(() => {
    throw new Error('The device is full.');
  });
  expect(() => key('989')).toThrow('The device is full.');
  expect(useVerifying.getState().queue[0]).toEqual(card);
  expect(contestProgress(currentContest()).verified).toBe(0);
  expect(key('9')).toEqual(['matched']);
});

test('taps during a mismatch are ignored, and resuming asks for the last value again', () => {
  expect(key('9877')).toEqual(['keyed', 'keyed', 'mismatched', 'ignored']);
  resumeVerifying();
  expect(useVerifying.getState().values).toEqual({ appearance: 9, taste: 8 });
});

test('a bookmarked value that the rules no longer allow is dropped', () => {
  key('97');
  editContest((contest) => changeRules(contest, { ...contest.rules, allowedValues: [8, 9] }));
  resumeVerifying();
  expect(useVerifying.getState().values).toEqual({ appearance: 9 });
});
