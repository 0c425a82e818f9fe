import assert from 'node:assert/strict';
import { test } from 'node:test';

import { zipSync } from 'fflate';

import { team } from '../../../testing/teams';
import { workbookOf } from '../../../testing/workbook';
import { PLAIN_CONTEST } from './columns';
import { textOfList } from './decode';
import { sheetsIn } from './file';
import { tableOf } from './table';
import { readList } from './teams';

test('UTF-8 is never taken for another encoding, however little of it there is and however late', () => {
  const late = `Team\n${'Plain Smokers\n'.repeat(40_000)}Smokin’ Hot`;
  for (const list of ['Team\nOFF IN THE SMOKER\nPig in a Poke\nSmokin’ Hot', 'é', late]) {
    assert.ok(textOfList(Buffer.from(list)) === list);
  }
  assert.ok(textOfList(Buffer.from(late.replace('’', '\x92'), 'latin1')) === late);
});

test('a workbook gives its filled sheets, with numbers as they were typed and rows as Excel counts them', async () => {
  const teams = [['Team', 'Phone', 'State', 'ZIP'], [], ['Müller & Sons', 8605550142, 'CT', 6103]];
  const sheets = await sheetsIn(workbookOf({ Blank: [], Judges: [['Name'], ['Pat']], Teams: teams }));
  assert.deepEqual(
    sheets.map(({ name }) => name),
    ['Judges', 'Teams'],
  );
  const [{ line, details }] = readList(tableOf(sheets[1].rows, PLAIN_CONTEST), 'US').rows;
  assert.deepEqual([line, details], [3, team('Müller & Sons', { phone: '+18605550142', address: 'CT 06103' })]);
});

test('a workbook’s hidden sheets are left out', async () => {
  const sheets = { Lists: [['Pro']], Teams: [['Team'], ['Hogs']], Old: [['Team'], ['Pigs']] };
  const shown = await sheetsIn(workbookOf(sheets, { Lists: 'veryHidden', Teams: 'visible', Old: 'hidden' }));
  assert.deepEqual(
    shown.map(({ name, rows }) => [name, rows[1].cells]),
    [['Teams', ['Hogs']]],
  );
});

test('the size limit applies to what a workbook unpacks to, whatever size it states', async () => {
  const bytes = Buffer.from(workbookOf({ Teams: ' '.repeat(6 * 1024 * 1024) }));
  await assert.rejects(sheetsIn(bytes), /unpacks to can be at most 5 MB/);
  const name = 'xl/worksheets/0.xml';
  bytes.writeUInt32LE(100, bytes.indexOf(name) - 8);
  bytes.writeUInt32LE(100, bytes.lastIndexOf(name) - 22);
  await assert.rejects(sheetsIn(bytes), /unpacks to can be at most 5 MB/);
});

test('a file that cannot be read as a workbook is refused with what it is', async () => {
  const zipOf = (name: string) => zipSync({ [name]: Buffer.from('x') });
  const older = Buffer.from('d0cf11e0a1b11ae1', 'hex');
  const files: [RegExp, Uint8Array][] = [
    [/such as \.xls\. Save it as \.xlsx/, older],
    [/password/, Buffer.concat([older, Buffer.from('EncryptedPackage', 'utf16le')])],
    [/Numbers file/, zipOf('Index/Document.iwa')],
    [/\.ods/, zipOf('content.xml')],
    [/Word document/, zipOf('word/document.xml')],
    [/zip archive, not a workbook/, zipOf('teams.csv')],
    [/web page/, Buffer.from('<html><table><tr><td>Team</td></tr></table></html>')],
    [/damaged or cut short/, workbookOf({ Teams: [['Team'], ['Hogs']] }).subarray(0, 120)],
    [/damaged or cut short/, workbookOf({ Teams: '<row r="2000000000"></row>' })],
    [/far outside its list/, workbookOf({ Teams: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' })],
    [/empty/, workbookOf({ Teams: [] })],
  ];
  for (const [reason, bytes] of files) await assert.rejects(sheetsIn(bytes), reason);
});
