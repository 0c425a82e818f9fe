import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { messageOf, unreadableFile } from '../base/refusal';
import type { FileLimit } from '../contest/limits';
import { checkFileSize } from '../contest/limits';

/** Refuses by size before reading. */
export async function readBytes(file: Pick<Blob, 'size' | 'arrayBuffer'>, limit: FileLimit): Promise<Uint8Array> {
  checkFileSize(file.size, limit);
  const contents = await file.arrayBuffer().catch((error: unknown) => {
    throw unreadableFile(`It could not be opened (${messageOf(error)}). Save it on this device, then import it.`);
  });
  return new Uint8Array(contents);
}

/** Null on a cancel. Any type can be picked, because mail apps mislabel files. */
export async function pickFile(limit: FileLimit): Promise<Uint8Array | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const asset = assets?.[0];
  // Only a browser hands over the file itself.
  return asset ? readBytes(asset.file ?? new File(asset.uri), limit) : null;
}
