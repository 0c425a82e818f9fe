import assert from 'node:assert/strict';
import { test } from 'node:test';

import { imported } from '../../../testing/listRows';
import { contestWith, record } from '../../../testing/teams';
import { readTable } from './table';
import { readList } from './teams';
import { type ExportedTeam, writeTeamList } from './write';

const DIRECTORY = [
  record('a', 'Hogs'),
  record('b', 'Hogs'),
  record('c', 'Total'),
  record('d', 'N/A', { captainName: 'TBD' }),
  record('e', '1. Ember Street', { phone: '+18165550101', notes: 'Cancelled\n\nCall first' }),
  record('f', 'PRO DIVISION'),
  record('g', '=SUM(A1)', { captainName: 'José "Pepe" Peña', address: '1 Elm St\nLenexa', email: 'ask at the gate' }),
  record('h', 'Team name', { phone: '555-0101 x2' }),
];

const exported = (teams: readonly ExportedTeam[]) => [...readList(readTable(writeTeamList(teams, 'US')), 'US').rows];

test('the app’s own export comes back whole on an empty device, with no question', () => {
  const { directory, outcomes } = imported(exported(DIRECTORY));
  assert.deepEqual([directory, new Set(outcomes)], [DIRECTORY, new Set(['new'])]);
});

test('on the device that made it, it changes nothing, whether it is the directory’s or a contest’s', () => {
  const entered = contestWith(...DIRECTORY).teams.map((team, at) => ({ ...team, directoryId: DIRECTORY[at].id }));
  for (const teams of [DIRECTORY, entered]) assert.equal(imported(exported(teams), DIRECTORY).directory, DIRECTORY);
});
