// Stands in for expo-mail-composer, after MailComposerModule.kt and MailComposerModule.swift.
import { jest } from '@jest/globals';
import { File } from 'expo-file-system';
import type { MailComposerOptions } from 'expo-mail-composer';

/** What has been opened in the composer, oldest first. */
export const drafts: (MailComposerOptions & { files: { name: string; text: string }[] })[] = [];

export const isAvailableAsync = jest.fn(async () => true);

export const composeAsync = jest.fn(async (options: MailComposerOptions) => {
  const read = async (uri: string) => ({
    name: decodeURIComponent(uri.split('/').at(-1)),
    text: await new File(uri).text(),
  });
  drafts.push({ ...options, files: await Promise.all(options.attachments.map(read)) });
  return { status: 'undetermined' };
});
