// Drives the whole app as a phone would.
import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, Linking, Modal, Platform } from 'react-native';

import { App } from '../../App';
import { writeContestFile } from '../../src/contest/file/write';
import type { Contest } from '../../src/contest/types';
import { unscoredContest } from '../contests';
import { printedFiles, printJobNames } from './expoPrint';
import { sharedFiles } from './expoSharing';
import { clearDevice } from './stores';

// A phone copies a bundled font into its cache.
jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
  return Object.assign(this, { downloaded: true, localUri: fileHolding('font').uri });
});

// Android makes a java.net.URI of a file's address, in JavaFile.kt.
const { create } = File.prototype;
File.prototype.create = function (options) {
  const illegal = /[[\]^|{}`"<>\\\s]/.exec(this.uri);
  if (illegal && Platform.OS === 'android') throw new Error(`Illegal character in path at index ${illegal.index}`);
  create.call(this, options);
};

jest
  .mocked(Linking.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));

export const PATIENCE = { timeout: 20_000 };

export const shows = (words: string | RegExp) => screen.findByText(words, {}, PATIENCE);

export const showsId = (testId: string) => screen.findByTestId(testId, {}, PATIENCE);

// Async, so that what a press sets off has settled when it returns.
const press = (element) => act(async () => fireEvent.press(element));

export const tapId = async (testId: string) => press(await showsId(testId));

/** Where a dialog repeats a label from the screen beneath, the dialog's button is the later one. */
export const tap = async (name: string | RegExp) =>
  press((await screen.findAllByRole('button', { name }, PATIENCE)).at(-1));

export const type = (label: string, words: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), words));

/** Starts with nothing stored. */
export async function launch() {
  clearDevice();
  sharedFiles.length = 0;
  printedFiles.length = 0;
  printJobNames.length = 0;
  render(<App />);
  await act(async () => undefined);
}

export function fileHolding(contents: string | Uint8Array): File {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  file.write(contents);
  return file;
}

/** From the home screen. */
export async function pick(uri: string) {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'a', lastModified: 0 }] });
  await tapId('import-contest');
}

/** To the contest's hub. */
export async function launchWith(contest: Contest) {
  await launch();
  await pick(fileHolding(writeContestFile(contest)).uri);
  await showsId('tab-results');
}

/** To score entry, with one value unsaved. */
export async function keyOneValue() {
  await launchWith(unscoredContest(2));
  await tapId('tab-scoring');
  await tapId('continue-scoring');
  await tapId('box-101');
  await tapId('wheel-value-9');
}

/** The system hands the running app a link. */
export const openUrl = (url: string) => act(async () => DeviceEventEmitter.emit('url', { url }));

/** Android gives the press to an open modal, and to the app only where there is none. */
export const pressBack = () =>
  act(async () => {
    const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });

export const frontScreen = () =>
  screen.UNSAFE_root.findAll(({ type, props }) => type === 'RNSScreen' && props.onNativeDismissCancelled).at(-1);

/** iOS removes the screen itself and reports it, unless it was told beforehand to hold it. After RNSScreen.mm. */
export const swipeBack = () =>
  act(async () => {
    const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } = frontScreen().props;
    (preventNativeDismiss ? onNativeDismissCancelled : onDismissed)({ nativeEvent: { dismissCount: 1 } });
  });
