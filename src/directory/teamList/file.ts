// Its libraries are large, so the app loads this only once a file is chosen.
import { strFromU8 } from 'fflate';

import { unreadableFile } from '../../base/refusal';
import { SAVE_AS, textOfList } from './decode';
import { emptyList, type Sheet } from './rows';
import { rowsOfText } from './text';
import { sheetsOfWorkbook } from './workbook';

const asLatin1 = (bytes: Uint8Array) => strFromU8(bytes, true);

// Excel keeps a workbook that has a password in the container of its older format, under this name in UTF-16.
const ENCRYPTED = [...'EncryptedPackage'].join('\0');

async function allSheetsIn(bytes: Uint8Array): Promise<Sheet[]> {
  const opening = asLatin1(bytes.subarray(0, 4));
  if (opening === 'PK\x03\x04') return sheetsOfWorkbook(bytes);
  if (opening !== '\xd0\xcf\x11\xe0') return [{ name: '', rows: rowsOfText(textOfList(bytes)) }];
  throw unreadableFile(
    asLatin1(bytes).includes(ENCRYPTED)
      ? 'It is protected with a password. Save a copy without one, or copy its rows and paste them here.'
      : `It is in an older Office format, such as .xls. ${SAVE_AS}`,
  );
}

/** The sheets of a CSV, text or .xlsx file that have anything in them. */
export async function sheetsIn(bytes: Uint8Array): Promise<[Sheet, ...Sheet[]]> {
  const [first, ...rest] = (await allSheetsIn(bytes)).filter(({ rows }) => rows.length > 0);
  if (!first) throw emptyList();
  return [first, ...rest];
}
