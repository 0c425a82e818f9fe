import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { captureRef } from 'react-native-view-shot';
import { z } from 'zod';

import { repository } from '../../src/services/deviceRepository';
import { currentContest } from '../../src/stores/contests/contests';
import { scoredContest } from '../contests';
import { LOGO, withTeamNames } from '../reports';
import { fileHolding, launchWith, shows, tap, tapId } from './app';
import { drafts, isAvailableAsync } from './expoMailComposer';
import { sharedFiles } from './expoSharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: async () => true }));

const named = withTeamNames(scoredContest(3), ['Ash', 'Birch', 'Cedar']);
const contest = {
  ...named,
  teams: named.teams.map((team, index) => ({ ...team, email: ['jo@example.com', '', 'none'][index] })),
};
const LOGO_BYTES = Uint8Array.from(atob(LOGO.split(',')[1]), (letter) => letter.charCodeAt(0));

const settle = () => act(() => new Promise((settled) => setTimeout(settled, 200)));

async function open(report: string) {
  await tapId('tab-results');
  await tap(report);
}

async function eMail(team: RegExp) {
  await tap('E-mail a captain');
  await tap(team);
  await settle();
}

beforeEach(() => launchWith(contest));

test('two touches open an e-mail to the captain with that team’s PDF, or else the share sheet', async () => {
  await open('Team PDFs');
  await eMail(/^Ash/);
  expect(drafts).toMatchObject([{ recipients: ['jo@example.com'], files: [{ name: 'Spring Smoke - Ash.pdf' }] }]);
  expect(drafts[0].files[0].text.match(/(?<=<h1[^>]*>)\w+/g)).toEqual(['Ash']);
  expect(sharedFiles).toEqual([]);

  await eMail(/^Cedar/);
  isAvailableAsync.mockResolvedValueOnce(false);
  await eMail(/^Ash/);
  await shows(/^No mail app is set up. Send it to jo@example.com, which is copied/);
  expect(sharedFiles.map(({ name }) => name)).toEqual(['Spring Smoke - Cedar.pdf', 'Spring Smoke - Ash.pdf']);
  expect(drafts).toHaveLength(1);
});

test('the cut that an earlier build stored still holds, and the picture is shared as a PNG', async () => {
  repository.contestSlot(contest.id, 'winnersCut', z.unknown()).write({ cut: 2 });
  await open('Winners PDF');
  await shows('Top 2');

  jest.mocked(captureRef).mockResolvedValueOnce(LOGO.split(',')[1]);
  await tap('Share as a picture');
  await shows('Provisional');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Ribs' })));
  await tap('Share picture');
  await settle();
  expect(sharedFiles).toEqual([{ name: 'Spring Smoke - Ribs.png', mimeType: 'image/png', bytes: LOGO_BYTES }]);
});

test('a logo is shrunk until it is small enough to keep', async () => {
  const sizes = [];
  const imageOf = (size: { width: number; height: number }) => ({
    ...size,
    saveAsync: async () => ({ base64: size.width > 400 ? 'A'.repeat(200_000) : LOGO.split(',')[1] }),
  });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    renderAsync: async () => imageOf({ width: 4000, height: 1000 }),
    resize: (size) => ({ renderAsync: async () => imageOf(sizes[sizes.push(size) - 1]) }),
  } as never);
  const assets = [{ uri: fileHolding(LOGO_BYTES).uri, name: 'logo', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });

  await open('Winners PDF');
  await tap('Logo');
  await tap('Add a logo');
  await shows('Remove logo');
  expect(sizes).toEqual([
    { width: 480, height: 120 },
    { width: 320, height: 80 },
  ]);
  expect(currentContest().logo).toBe(LOGO);
});
