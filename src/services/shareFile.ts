import { shareAsync } from 'expo-sharing';

import { cachedFile } from './cachedFile';
import { FILE_TYPES, type OutgoingFile } from './fileTypes';

/** Opens the share sheet. A cancel looks like success, so never claim that the file was sent. */
export async function shareFile(file: OutgoingFile): Promise<void> {
  await shareAsync(cachedFile(file).uri, { ...FILE_TYPES[file.type], dialogTitle: file.name });
}
