import { FILE_TYPES, type OutgoingFile } from './fileTypes';

const DOWNLOAD_GRACE_MS = 60_000;

/** expo-sharing shares only URLs in a browser, so the file is downloaded. */
export function shareFile({ name, type, contents }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: FILE_TYPES[type].mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  return Promise.resolve();
}
