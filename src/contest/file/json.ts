import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { unreadableFile } from '../../base/refusal';
import { checkFileSize, CONTEST_FILE_LIMIT, type FileLimit } from '../limits';
import { foreignKindOf, isPlainText } from './foreign';

const WHICH_FILE = 'Choose the file that Share contest made. Its name ends in .bbq.json.';

// The app writes over 40 bytes for each record or list. Parsing 100 MB of empty ones would itself fill the memory.
const MOST_RECORDS = 3_000_000;

function hasTooManyRecords(text: string): boolean {
  const opening = /[[{]/g;
  let count = 0;
  while (count <= MOST_RECORDS && opening.test(text)) count += 1;
  return count > MOST_RECORDS;
}

function whyNotJson(text: string): string {
  if (text.trim() === '') return 'It is empty.';
  if (/^\s*\{|"schemaVersion"/.test(text)) return 'It is damaged or cut short. Ask for it to be shared again.';
  if (!isPlainText(text) || /^\s*</.test(text)) return `It is not a contest file. ${WHICH_FILE}`;
  return 'It is plain text or a team list, not a contest file. For a team list, use Import a list in the Team directory.';
}

/** A file's JSON. What is not JSON is refused in words that say what it is instead. */
export function readJson(bytes: Uint8Array, limit: FileLimit = CONTEST_FILE_LIMIT): unknown {
  checkFileSize(bytes.length, limit);
  const kind = foreignKindOf(bytes);
  if (kind) throw unreadableFile(`It is ${kind}, not a contest file. ${WHICH_FILE}`);
  const text = legacyHookDecode(bytes, 'utf-8');
  if (hasTooManyRecords(text)) throw unreadableFile('It holds far more records than the app ever writes.');
  try {
    return JSON.parse(text);
  } catch {
    throw unreadableFile(whyNotJson(text));
  }
}

/** Back up everything writes JSON too, and holds its contests within. */
export const isBackup = (json: unknown): boolean =>
  typeof json === 'object' && json !== null && 'backupVersion' in json;

export const isExchange = (json: unknown): boolean =>
  typeof json === 'object' && json !== null && 'exchangeVersion' in json;
