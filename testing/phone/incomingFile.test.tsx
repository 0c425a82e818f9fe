import { afterEach, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { writeContestFile } from '../../src/contest/file/write';
import { CONTEST_FILE_LIMIT } from '../../src/contest/limits';
import { watchIncomingFiles } from '../../src/services/incomingFiles';
import { useContestList } from '../../src/stores/contests/contestList';
import { scoredContest } from '../contests';
import { fileHolding, keyOneValue, launch, launchWith, openUrl, shows, showsId, tap, tapId } from './app';
import { inbox } from './expoSharing';

const SHARE_LINK = 'bbq-contest-scoring://expo-sharing';

const sent = writeContestFile(scoredContest(2, { name: 'Fall Fire', seed: 2 }));

const contestNames = () => useContestList.getState().contests.map(({ name }) => name);

async function expectHubOf(name: string) {
  await showsId('tab-results');
  expect(screen.getByRole('heading', { name })).toBeTruthy();
}

const launchLinkIs = (url: string | null) => jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

afterEach(() => void launchLinkIs(null));

// First, because on iOS only a process's first launch reads the launch link.
test('Open with launches the app into the contest, once', async () => {
  launchLinkIs(fileHolding(sent).uri);
  await launch();
  await expectHubOf('Fall Fire');

  // As when the home screen is mounted anew after a crash.
  const onFile = jest.fn();
  await act(async () => watchIncomingFiles(CONTEST_FILE_LIMIT, onFile)());
  expect(onFile).not.toHaveBeenCalled();

  // iOS repeats the link to a scene that reconnects. On Android, plugins/launchIntents.js has cleared it.
  screen.unmount();
  if (Platform.OS === 'android') launchLinkIs(null);
  await launch();
  expect(contestNames()).toEqual([]);
});

if (Platform.OS === 'android') {
  test('after backing out of the app, a second Open with and a Share each open their file', async () => {
    await launch();
    screen.unmount();
    launchLinkIs(fileHolding(sent).uri);
    await launch();
    await expectHubOf('Fall Fire');

    screen.unmount();
    inbox.push({ value: fileHolding(writeContestFile(scoredContest(2))).uri, shareType: 'file', mimeType: '*/*' });
    launchLinkIs(SHARE_LINK);
    await launch();
    await expectHubOf('Spring Smoke');
  });

  test('a Share that restarts the stopped app is taken, though no link announces it', async () => {
    inbox.push({ value: fileHolding(sent).uri, shareType: 'file', mimeType: 'application/json' });
    await launch();
    await expectHubOf('Fall Fire');
    expect(inbox).toEqual([]);
  });
}

test('a shared file is read before its copy is cleared away', async () => {
  await launch();
  const file = fileHolding(sent);
  inbox.push({ value: file.uri, shareType: 'file', mimeType: 'application/octet-stream' });
  await openUrl(SHARE_LINK);
  await expectHubOf('Fall Fire');
  expect(file.exists).toBe(false);
});

test('a file that is shared as its text imports too', async () => {
  await launch();
  inbox.push({ value: sent, shareType: 'text', mimeType: 'text/plain' });
  await openUrl(SHARE_LINK);
  await expectHubOf('Fall Fire');
});

test('a file that is not a contest is refused without leaving the screen', async () => {
  await launchWith(scoredContest(2));
  await openUrl(fileHolding('{"shopping":[]}').uri);
  await shows("This file can't be read");
  await tap('OK');
  await expectHubOf('Spring Smoke');
  expect(contestNames()).toEqual(['Spring Smoke']);
});

test('during score entry, declining a file leaves the unsaved value alone', async () => {
  await keyOneValue();
  await openUrl(fileHolding(sent).uri);
  await shows('Import Fall Fire?');
  await tap('Cancel');
  expect(screen.getByLabelText('Chicken, box 101, table 1, seat 1, Taste')).toBeTruthy();
  expect(contestNames()).toEqual(['Spring Smoke']);
});

test('during score entry, an accepted file waits until the contest is left', async () => {
  await keyOneValue();
  await openUrl(fileHolding(sent).uri);
  await tap('Import');
  await shows('Discard unsaved score?');
  await tap('Keep editing');
  await tapId('wheel-value-8');
  await tapId('wheel-value-7');
  await tapId('save-scores');
  expect(useContestList.getState().contests).toMatchObject([{ name: 'Spring Smoke', status: 'scoring' }]);

  await tap('Back');
  await tap('Back');
  await expectHubOf('Fall Fire');
});
