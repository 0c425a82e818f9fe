import { expect, test } from '@jest/globals';
import { act, waitFor } from '@testing-library/react-native';

import { useContestList } from '../../src/stores/contests/contestList';
import { scoredContest } from '../contests';
import { fileHolding, launchWith, openUrl, PATIENCE, shows, tap } from './app';
import { sharedFiles } from './expoSharing';
import { clearDevice } from './stores';

test('a backup goes out through the share sheet, and is previewed when another app opens it here', async () => {
  await launchWith(scoredContest(2));
  await tap('Back');
  await tap('Settings');
  await tap(/^Back up everything/);
  await waitFor(
    () => expect(sharedFiles).toMatchObject([{ name: expect.stringMatching(/\.bbq-backup\.json$/) }]),
    PATIENCE,
  );

  await act(async () => clearDevice());
  await openUrl(fileHolding(sharedFiles[0].bytes).uri);
  await shows('Import this backup?');
  await tap('Import');
  await shows(/with 1 contest, 2 teams/);
  expect(useContestList.getState().contests).toEqual([]);
  await tap('Restore');
  await shows('Backup restored');
  expect(useContestList.getState().contests).toMatchObject([{ name: 'Spring Smoke' }]);
});
