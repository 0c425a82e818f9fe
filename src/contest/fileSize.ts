import type { FileLimit } from './limits';
import { unreadableFile } from './refusal';

/** Call before reading a file, so that a huge one is refused at once. */
export function checkFileSize(bytes: number, { kind, megabytes }: FileLimit): void {
  if (bytes > megabytes * 1024 * 1024) throw unreadableFile(`${kind} can be at most ${megabytes} MB.`);
}
