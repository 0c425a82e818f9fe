import { File } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { FileLimit } from '../contest/limits';
import { readBytes } from './pickFile';

const FILE_URL = /^(file|content):/;

// The system repeats the launch link to anyone who asks, and it must be acted on only once.
let launchLinkTaken = false;

/**
 * For the app's root, each time it mounts. JavaScript outlives an Android activity, and the next one has a link of
 * its own. iOS would repeat the first.
 */
export function noteLaunch(): void {
  if (Platform.OS === 'android') launchLinkTaken = false;
}

const readUrl = async (url: string, limit: FileLimit) => readBytes(new File(url), limit);

/** iOS hands over some files as their text. Clearing deletes the shared copy, so it comes after the read. */
function readShared(value: string, limit: FileLimit): Promise<Uint8Array> {
  const bytes = FILE_URL.test(value) ? readUrl(value, limit) : Promise.resolve(new TextEncoder().encode(value));
  return bytes.finally(clearSharedPayloads);
}

/**
 * Reports each file from another app's Share or Open with, and returns a way to stop.
 * The read starts at once, because the right to the file does not last.
 */
export function watchIncomingFiles(limit: FileLimit, onFile: (bytes: Promise<Uint8Array>) => void): () => void {
  function takeShared(): void {
    const [shared] = getSharedPayloads();
    if (shared) onFile(readShared(shared.value, limit));
  }

  function follow(url: string): void {
    if (FILE_URL.test(url)) onFile(readUrl(url, limit));
    // expo-sharing announces a Share with a link of its own.
    else if (url.endsWith('://expo-sharing')) takeShared();
  }

  // A Share that restarts a stopped Android app waits with no link to announce it.
  if (!launchLinkTaken) void Linking.getInitialURL().then((url) => (url ? follow(url) : takeShared()));
  launchLinkTaken = true;
  const links = Linking.addEventListener('url', ({ url }) => follow(url));
  return () => links.remove();
}
