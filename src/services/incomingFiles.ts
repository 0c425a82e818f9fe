import { File } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';

import type { FileLimit } from '../contest/limits';
import { readBytes } from './pickFile';

const FILE_URL = /^(file|content):/;

// The system repeats the launch link to anyone who asks, and it must be acted on only once.
let launchLinkTaken = false;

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
  function follow(url: string | null): void {
    if (!url) return;
    if (FILE_URL.test(url)) return onFile(readUrl(url, limit));
    // expo-sharing announces a Share with a link of its own.
    const [shared] = url.endsWith('://expo-sharing') ? getSharedPayloads() : [];
    if (shared) onFile(readShared(shared.value, limit));
  }

  if (!launchLinkTaken) void Linking.getInitialURL().then(follow);
  launchLinkTaken = true;
  const links = Linking.addEventListener('url', ({ url }) => follow(url));
  return () => links.remove();
}
