import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

import { unreadableFile } from '../../base/refusal';
import { foreignKindOf, isPlainText } from '../../contest/file/foreign';

const ADVICE = 'Save it as CSV, or copy its rows and paste them here.';

// What spreadsheets save in. Given every encoding to choose from, chardet reads a short list's ñ as a Polish ń.
const SAVED_AS = /^(UTF-8|UTF-16.E|ASCII|windows-1252|ISO-8859-1)$/;

/** The text of a team list file. */
export function textOfList(bytes: Uint8Array): string {
  const kind = foreignKindOf(bytes);
  if (kind) throw unreadableFile(`It is ${kind}, not a CSV or text file. ${ADVICE}`);
  const text = legacyHookDecode(bytes, analyse(bytes).find(({ name }) => SAVED_AS.test(name))?.name);
  if (!isPlainText(text)) throw unreadableFile(`It is not a CSV or text file. ${ADVICE}`);
  if (/^\s*\{\s*"\w+"\s*:/.test(text)) {
    throw unreadableFile('It looks like a contest file or a backup, not a team list. Use Import on the contest list.');
  }
  return text;
}
