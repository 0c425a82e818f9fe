import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';

import { unreadableFile } from '../../base/refusal';
import { foreignKindOf, isPlainText } from '../../contest/file/foreign';

export const SAVE_AS = 'Save it as .xlsx or CSV, or copy its rows and paste them here.';

const SAVED_AS = ['utf-8', 'windows-1252', 'utf-16', 'utf-16le', 'utf-16be'];

/** The text of a team list file. */
export function textOfList(bytes: Uint8Array): string {
  const kind = foreignKindOf(bytes);
  if (kind) throw unreadableFile(`It is ${kind}, not a CSV or text file. ${SAVE_AS}`);
  const text = legacyHookDecode(
    bytes,
    chardet.detect(bytes, { includeEncodings: SAVED_AS, maxBytes: bytes.length + 1 }).encoding ?? undefined,
  );
  if (!isPlainText(text)) throw unreadableFile(`It is not a CSV or text file. ${SAVE_AS}`);
  if (/^\s*\{\s*"\w+"\s*:/.test(text)) {
    throw unreadableFile('It looks like a contest file or a backup, not a team list. Use Import on the contest list.');
  }
  if (/^\s*<(\?xml|!doctype|html|table)\b/i.test(text)) throw unreadableFile(`It is a web page or XML. ${SAVE_AS}`);
  return text;
}
