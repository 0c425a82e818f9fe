import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

import { unreadableFile } from '../../contest/refusal';

const ADVICE = 'Save it as CSV, or copy its rows and paste them here.';

// A zip holds Excel's, Numbers' and LibreOffice's workbooks; the other is Excel's older form.
const WORKBOOK_MARKS = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

// What spreadsheets save in. Given every encoding to choose from, chardet reads a short list's ñ as a Polish ń.
const SAVED_AS = /^(UTF-8|UTF-16.E|ASCII|windows-1252|ISO-8859-1)$/;

/** The text of a team list file. */
export function textOfList(bytes: Uint8Array): string {
  if (WORKBOOK_MARKS.some((mark) => mark.every((byte, index) => bytes[index] === byte))) {
    throw unreadableFile(`It is a workbook, such as an Excel file. ${ADVICE}`);
  }
  const text = legacyHookDecode(bytes, analyse(bytes).find(({ name }) => SAVED_AS.test(name))?.name);
  if (/^%PDF|^\{\\rtf|[\u0000-\u0008]/.test(text)) throw unreadableFile(`It is not a CSV or text file. ${ADVICE}`);
  return text;
}
