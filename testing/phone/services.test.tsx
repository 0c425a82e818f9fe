import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { readContestFile } from '../../src/contest/file/read';
import { standingsOf } from '../../src/scoring/standings';
import { scoredContest } from '../contests';
import { fileHolding, launch, launchWith, PATIENCE, pick, shows, tap, tapId } from './app';
import { printAsync, printToFileAsync } from './expoPrint';
import { shareAsync, sharedFiles } from './expoSharing';

const contest = scoredContest(3);

async function shareContest() {
  await tap('Contest menu');
  await tap(/^Share contest/);
}

test('a shared contest file holds the same results', async () => {
  await launchWith(contest);
  await shareContest();
  expect(sharedFiles).toMatchObject([{ name: 'Spring Smoke.bbq.json', mimeType: 'application/json' }]);
  expect(standingsOf(readContestFile(sharedFiles[0].bytes))).toEqual(standingsOf(contest));
});

test('a share sheet that fails says why, and works the next time', async () => {
  await launchWith(contest);
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));
  await shareContest();
  await shows(/Another share request/);
  await tap('OK');
  await shareContest();
  expect(sharedFiles).toHaveLength(1);
});

test('a cancelled picker says nothing and adds nothing', async () => {
  await launch();
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  await tapId('import-contest');
  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  await shows(/No contests yet/);
});

test('a picked file that is gone is refused', async () => {
  await launch();
  await pick('file:///mock/cache/gone.json');
  await shows("This file can't be read");
});

test('a picked file that is too large is refused without being read', async () => {
  await launch();
  const size = jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(101 * 1024 * 1024);
  await pick(fileHolding('').uri);
  size.mockRestore();
  await shows('A contest file can be at most 100 MB.');
});

test('printing that is cancelled or finds no printer offers Share', async () => {
  await launchWith(contest);
  await tapId('tab-results');
  printAsync.mockRejectedValueOnce(new Error('Printing did not complete'));
  await tap('Print');
  await shows('Nothing was printed. No printer found?');
  await tap('Share');
  await waitFor(() => expect(sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]), PATIENCE);
});

test('a PDF that cannot be made says why, and shares nothing', async () => {
  await launchWith(contest);
  await tapId('tab-results');
  printToFileAsync.mockRejectedValueOnce(new Error('An error occured while writing the PDF data'));
  await tap('Share');
  await shows(/while writing the PDF data/);
  expect(sharedFiles).toEqual([]);
});
