import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { unreadableFile } from '../../contest/refusal';

const ADVICE = 'Save it as CSV, or copy its rows and paste them here.';

// A zip holds Excel's, Numbers' and LibreOffice's workbooks; the other is Excel's older form.
const WORKBOOK_MARKS = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

const notText = () => unreadableFile(`It is not a CSV or text file. ${ADVICE}`);

function decode(bytes: Uint8Array): string {
  try {
    return legacyHookDecode(bytes, detect(bytes) ?? undefined);
  } catch {
    throw notText();
  }
}

/** The text of a team list file, in whatever encoding it was saved. */
export function textOfList(bytes: Uint8Array): string {
  if (WORKBOOK_MARKS.some((mark) => mark.every((byte, index) => bytes[index] === byte))) {
    throw unreadableFile(`It is a workbook, such as an Excel file. ${ADVICE}`);
  }
  const text = decode(bytes);
  if (/^%PDF|^\{\\rtf|[\u0000-\u0008]/.test(text)) throw notText();
  return text;
}
