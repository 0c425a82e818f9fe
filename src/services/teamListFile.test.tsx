import { expect, test } from '@jest/globals';

import { workbookOf } from '../../testing/workbook';
import { openTeamList } from './teamListFile';

const lastCellOf = async (bytes: Uint8Array) => (await openTeamList(bytes))[0].rows.at(-1).cells[0];

test('a phone, whose own decoder knows only UTF-8, reads a list in any encoding', async () => {
  expect(() => new TextDecoder('latin1')).toThrow();
  const list = 'Team\nSeñor Smoke';
  for (const bytes of [Buffer.from(list), Buffer.from(list, 'latin1'), Buffer.from(`\uFEFF${list}`, 'utf16le')]) {
    expect(await lastCellOf(Uint8Array.from(bytes))).toBe('Señor Smoke');
  }
  expect(() => new TextDecoder('latin1')).toThrow();
});

test('a phone reads a workbook that is large enough for the library to want a Worker', async () => {
  const rows = Array.from({ length: 8000 }, (_, at) => [`Señor Smoke ${at}`]);
  expect(await lastCellOf(workbookOf({ Teams: rows }))).toBe('Señor Smoke 7999');
});
