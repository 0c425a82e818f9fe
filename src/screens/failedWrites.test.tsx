import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { boxRef } from '../../testing/contests';
import { launchWith, shows, tap, tapId, type } from '../../testing/phone/app';
import { withVote } from '../../testing/votes';
import { entryOf } from '../contest/entries';
import { repository } from '../services/deviceRepository';
import { currentContest } from '../stores/contests/contests';

const entry = (category: string, box: number) => entryOf(currentContest(), boxRef(currentContest(), category, box));

const failNextWrite = () =>
  jest.spyOn(repository, 'commit').mockImplementationOnce(() => {
    throw new Error('It is full.');
  });

test('a count that cannot be stored stays in its field, and Back saves one that was never left', async () => {
  await launchWith(withVote(['Ash', 'Birch']));
  await tapId('tab-scoring');
  await tap(/^Crowd, 0 of 2/);
  await type('Ash', '1,200');
  failNextWrite();
  await act(async () => fireEvent(screen.getByLabelText('Ash'), 'submitEditing'));
  await tap('OK');
  await shows(/^Not saved yet/);
  expect(entry('Crowd', 101).count).toBeUndefined();

  await type('Birch', '7');
  await tap('Back');
  expect([101, 102].map((box) => entry('Crowd', box).count)).toEqual([1200, 7]);
});

test('a check-in that cannot be stored does not leave the box before on show', async () => {
  await launchWith(withVote(['Ash', 'Birch']));
  await tap('Contest menu');
  await tap('Turn-in desk');
  await act(async () =>
    fireEvent(screen.getByTestId('desk-grid'), 'layout', { nativeEvent: { layout: { width: 360 } } }),
  );
  await tapId('desk-101');
  await shows(/^Box 101 is in/);
  failNextWrite();
  await tapId('desk-102');
  await tap('OK');
  await shows('Tap the number on each box as it arrives');
  expect([101, 102].map((box) => entry('Ribs', box).arrivedAt !== undefined)).toEqual([true, false]);
});
