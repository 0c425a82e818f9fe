// Stands in for expo-sharing, after SharingModule.kt and SharingModule.swift.
import { jest } from '@jest/globals';
import { File } from 'expo-file-system';

/** What has been handed to the share sheet, oldest first. */
export const sharedFiles: { name: string; mimeType: string; bytes: Uint8Array }[] = [];

/** What another app has shared with this one. */
export const inbox: { value: string; shareType: string; mimeType: string }[] = [];

/** Takes one local file. A cancel resolves just as a send does. */
export const shareAsync = jest.fn(async (url: string, { mimeType }: { mimeType: string }) => {
  const file = new File(url);
  if (!url.startsWith('file://') || !file.exists) throw new Error('Not allowed to read file under given URL.');
  sharedFiles.push({ name: decodeURIComponent(url.split('/').at(-1)), mimeType, bytes: await file.bytes() });
});

export const getSharedPayloads = () => [...inbox];

/** This also deletes the shared copies. */
export function clearSharedPayloads() {
  for (const { value, shareType } of inbox.splice(0)) if (shareType === 'file') new File(value).delete();
}
