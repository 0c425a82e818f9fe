import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { cachedFile } from './cachedFile';
import type { OutgoingFile } from './fileTypes';
import type { Letter } from './printTypes';

/** Opens the mail app's composer. False where no mail app is set up. A cancel may look like success. */
export async function composeMail({ address, subject, body }: Letter, attachment: OutgoingFile): Promise<boolean> {
  if (!(await isAvailableAsync())) return false;
  await composeAsync({ recipients: [address], subject, body, attachments: [cachedFile(attachment).uri] });
  return true;
}
