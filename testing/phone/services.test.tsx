import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { unzipSync } from 'fflate';
import { Linking, Platform } from 'react-native';

import { readContestFile } from '../../src/contest/file/read';
import { standingsOf } from '../../src/scoring/standings';
import { scoredContest } from '../contests';
import { withTeamNames } from '../reports';
import { fileHolding, launch, launchWith, PATIENCE, pick, shows, tap, tapId, type } from './app';
import { printAsync, printedFiles, printJobNames, printToFileAsync } from './expoPrint';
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

test('a contest shares whatever punctuation its name has', async () => {
  await launchWith(scoredContest(3, { name: "Smoke [2027] ^{`|~}!@$&'+,;=" }));
  await shareContest();
  await tapId('tab-results');
  await tap('Share');
  await waitFor(() => expect(sharedFiles).toHaveLength(2), PATIENCE);
  expect(sharedFiles.map(({ name }) => name)).toEqual([
    "Smoke (2027) {` ~}!@$&'+,;=.bbq.json",
    "Smoke (2027) {` ~}!@$&'+,;= - Winners.pdf",
  ]);
});

test("a print job has the report's name, and ignores the phone's font size", async () => {
  await launchWith(scoredContest(3, { name: 'Smøke & Fire' }));
  await tapId('tab-results');
  await tap('Print');
  await waitFor(() => expect(printJobNames).toHaveLength(1), PATIENCE);
  expect(printJobNames).toEqual([Platform.OS === 'ios' ? 'smoke-fire-winners.pdf' : 'Smøke & Fire - Winners.pdf']);
  expect(printedFiles[0]).toMatch(/^Text at 100%/);
});

test('iOS, and only iOS, says to turn off double-sided before it prints every team', async () => {
  await launchWith(contest);
  await tapId('tab-results');
  await tap('Team PDFs');
  await tap('Print');
  if (Platform.OS === 'ios') {
    await shows('Turn off Double-sided');
    await tap('Cancel');
    expect(printedFiles).toEqual([]);
    await tap('Print');
    await tap('Continue');
  }
  await waitFor(() => expect(printedFiles).toHaveLength(1), PATIENCE);
  expect(screen.queryByText('Turn off Double-sided')).toBeNull();
});

test("Share as zip holds each team's own PDF, and leaves no PDF behind", async () => {
  await launchWith(withTeamNames(contest, ['Ash [A]', 'Birch', 'Cedar']));
  await tapId('tab-results');
  await tap('Team PDFs');
  printToFileAsync.mockClear();
  await tap('Share as zip');
  await waitFor(() => expect(sharedFiles).toHaveLength(1), PATIENCE);
  expect(sharedFiles).toMatchObject([{ name: 'Spring Smoke - Team reports.zip', mimeType: 'application/zip' }]);

  const pdfs = Object.entries(unzipSync(sharedFiles[0].bytes));
  const teamsIn = (pdf: Uint8Array) => [...new Set(new TextDecoder().decode(pdf).match(/Ash|Birch|Cedar/g))];
  expect(pdfs.map(([name, pdf]) => [name, teamsIn(pdf)])).toEqual([
    ['Ash (A).pdf', ['Ash']],
    ['Birch.pdf', ['Birch']],
    ['Cedar.pdf', ['Cedar']],
  ]);
  const rendered = await Promise.all(printToFileAsync.mock.results.map(({ value }) => value));
  expect(rendered.map(({ uri }) => new File(uri).exists)).toEqual([false, false, false]);
});

test('Call and E-mail open the dialer and a new message, and a device that cannot says so', async () => {
  await launch();
  await tap('Team directory');
  await tap('New team');
  await type('Team name', 'Aardvark Embers');
  await type('Phone', '+1 816 555 0142');
  await type('E-mail', 'pit+ribs@example.com');
  await tap('Save');
  await tap(/^Aardvark Embers/);
  const openURL = jest.mocked(Linking.openURL).mockClear().mockResolvedValue(true);
  await tap(/^Call /);
  await tap(/^E-mail /);
  expect(openURL.mock.calls).toEqual([['tel:+18165550142'], ['mailto:pit%2Bribs@example.com']]);

  openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:+18165550142'));
  await tap(/^Call /);
  await shows(/This device has no app for calls/);
});
