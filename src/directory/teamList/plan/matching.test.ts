import assert from 'node:assert/strict';
import { test } from 'node:test';

import { choosing, imported, type Listed, rowsOf } from '../../../../testing/listRows';
import { record, team } from '../../../../testing/teams';
import { detailsOf } from '../../../contest/teams/teamDetails';
import { findDuplicates } from '../../duplicates';
import { NO_CHOICES, withAllAnswered } from './choices';
import { describeChange } from './wording';

const [P1, P2, P3] = ['+18165550101', '+18165550102', '+18165550103'];
const CONTACT = { captainName: 'Ann Lee', phone: P1, email: 'ann@example.com' };
const HOGS = record('hogs', 'Hogs', { ...CONTACT, address: '1 Elm St', notes: 'Needs power' });

test('one rule holds against the directory and between rows', () => {
  const cases: [Listed, string][] = [
    [{ name: 'HOGS', phone: P1, captainName: 'Bo Diaz' }, 'same'],
    [{ name: 'Hogs', phone: P2, email: 'ANN@example.com' }, 'same'],
    [{ name: 'Hógs', phone: P2, captainName: 'ann lee' }, 'same'],
    [{ name: 'Hogs' }, 'same'],
    [{ name: 'Hogs', phone: 'none', captainName: 'TBD' }, 'same'],
    [{ name: 'Hogs', phone: P2 }, 'Same name'],
    [{ name: 'The Hogs BBQ' }, 'Similar name'],
    [{ name: 'Boars', phone: P1 }, 'Same phone'],
    [{ name: 'Boars', email: 'ann@example.com' }, 'Same e-mail'],
    [{ name: 'Boars', captainName: 'Ann Lee' }, 'Same captain'],
    [{ name: 'Boars', phone: P2 }, 'different'],
  ];
  for (const [listed, expected] of cases) {
    for (const { plan, directory } of [
      imported(rowsOf(listed), [HOGS]),
      imported(rowsOf({ name: 'Hogs', ...CONTACT }, listed)),
    ]) {
      const { outcome, candidates } = plan.rows.at(-1);
      const verdict = { unsure: candidates[0]?.reason, new: 'different' }[outcome] ?? 'same';
      assert.deepEqual([verdict, directory.length], [expected, expected === 'same' ? 1 : 2], JSON.stringify(listed));
    }
  }
  assert.deepEqual(imported(rowsOf({ name: 'Hogs', phone: P2 }), [record('bare', 'Hogs')]).outcomes, ['updated']);
});

test('the list’s details replace older ones, a blank erases nothing, and notes are joined', () => {
  const rows = rowsOf({ name: 'HOGS', captainName: 'Ann Lee', phone: P2, address: '2 Oak St', notes: 'Paid' });
  const { plan, directory } = imported(rows, [HOGS]);
  assert.deepEqual(
    plan.teams[0].changes.map((change) => describeChange(change, 'US')),
    ['Address: “1 Elm St” to “2 Oak St”', 'Phone: “(816) 555-0101” to “(816) 555-0102”', 'Notes: adds “Paid”'],
  );
  assert.deepEqual(detailsOf(directory[0]), {
    ...detailsOf(HOGS),
    phone: P2,
    address: '2 Oak St',
    notes: 'Needs power\nPaid',
  });

  const refusing = imported(rows, [HOGS], { choices: choosing({ 2: { refused: ['phone', 'notes'] } }) });
  assert.deepEqual(detailsOf(refusing.directory[0]), { ...detailsOf(HOGS), address: '2 Oak St' });
});

test('a form sent twice is one team, with its first spelling and place and its later details', () => {
  const rows = rowsOf(
    { name: 'Hogs', captainName: 'Ann Lee', phone: P3, notes: 'Late' },
    { name: 'Pigs' },
    { name: 'HOGS', captainName: 'Ann Lee', phone: P1, notes: 'Paid' },
  );
  const { plan, directory } = imported(rows);
  assert.deepEqual(directory.map(detailsOf), [
    team('Hogs', { captainName: 'Ann Lee', phone: P1, notes: 'Late\nPaid' }),
    team('Pigs'),
  ]);
  assert.equal(plan.rows[2].reason, 'Repeats row 2');
  assert.equal(imported(rows, [], { choices: choosing({ 4: { refused: ['phone'] } }) }).directory[0].phone, P3);
  assert.equal(imported(rows, [], { choices: choosing({ 4: { match: null } }) }).directory.length, 3);
  // The directory knows only the phone that the second form corrected.
  assert.equal(imported(rows, [record('old', 'Hogs', { phone: P3 })]).plan.teams[0].match, 'old');
});

test('answers join a row to an earlier one or to a known team, which may rename it', () => {
  const rows = rowsOf({ name: 'Boars', phone: P1 }, { name: 'Pigs', captainName: 'Bo' }, { name: 'Pigs', phone: P2 });
  const { plan, outcomes } = imported(rows, [HOGS]);
  assert.deepEqual(outcomes, ['unsure', 'new', 'unsure']);

  const same = imported(rows, [HOGS], { choices: withAllAnswered(NO_CHOICES, plan, true) });
  assert.deepEqual(same.outcomes, ['updated', 'new', 'repeat']);
  assert.deepEqual(same.directory.map(detailsOf), [
    { ...detailsOf(HOGS), name: 'Boars' },
    team('Pigs', { captainName: 'Bo', phone: P2 }),
  ]);
  assert.deepEqual(
    same.plan.rows.map(({ candidates }) => candidates.map(({ match }) => match)),
    [['hogs'], [], [3]],
  );

  const different = imported(rows, [HOGS], { choices: withAllAnswered(NO_CHOICES, plan, false) });
  assert.deepEqual([different.outcomes, different.directory.length], [['new', 'new', 'new'], 4]);
  assert.deepEqual(
    findDuplicates(different.directory, new Map(), () => false),
    [],
  );
});

test('among namesakes each row finds its own, whatever their order', () => {
  const known = [
    record('a', 'Hogs', { captainName: 'Ann Lee', phone: P1 }),
    record('b', 'Hogs', { captainName: 'Bo Diaz', phone: P2, email: 'bo@example.com' }),
  ];
  const rows = rowsOf({ name: 'Hogs', email: 'bo@example.com' }, { name: 'Hogs', phone: P1 });
  const { plan, directory } = imported(rows, known);
  assert.deepEqual(
    plan.rows.map(({ match }) => match),
    ['b', 'a'],
  );
  assert.equal(directory, known);
});

test('where two rows that share only a name could each be one known team, the second is asked about', () => {
  const rows = rowsOf({ name: 'Hogs', captainName: 'Ann Lee' }, { name: 'Hogs', phone: P1, email: 'ann@example.com' });
  const { plan, outcomes } = imported(rows, [HOGS]);
  assert.deepEqual(outcomes, ['unsure', 'unchanged']);
  assert.deepEqual(imported(rows, [HOGS], { choices: withAllAnswered(NO_CHOICES, plan, true) }).directory, [HOGS]);
});

test('a phone that many teams share raises no question', () => {
  const rows = rowsOf(...['A', 'B', 'C', 'D', 'E'].map((name) => ({ name, phone: P1 })));
  assert.deepEqual(new Set(imported(rows).outcomes), new Set(['new']));
});

test('a skipped row can be ticked back in and any other left out, unless it has no name', () => {
  const rows = rowsOf(
    { name: 'Hogs', skipped: 'Cancelled' },
    { name: 'Pigs' },
    { name: '', skipped: 'No team name', usable: false },
  );
  assert.deepEqual(
    imported(rows).plan.rows.map(({ reason }) => reason),
    ['Cancelled', undefined, 'No team name'],
  );
  const choices = choosing({ 2: { included: true }, 3: { included: false }, 4: { included: true } });
  assert.deepEqual(imported(rows, [], { choices }).directory.map(detailsOf), [team('Hogs')]);
});

test('a hidden team comes back, unless that is refused or a visible double fits as well', () => {
  const hidden = { ...HOGS, hidden: true };
  const rows = rowsOf({ name: 'Hogs' });
  assert.deepEqual(imported(rows, [hidden]).directory, [HOGS]);
  assert.deepEqual(imported(rows, [hidden], { choices: choosing({ 2: { refused: ['hidden'] } }) }).directory, [hidden]);
  assert.equal(imported(rows, [hidden, { ...HOGS, id: 'shown' }]).plan.teams[0].match, 'shown');
});

test('ids decide first, and keep two teams of one name apart', () => {
  const twins = rowsOf({ name: 'Hogs', id: 'a' }, { name: 'Hogs', id: 'b' });
  const { directory, outcomes } = imported(twins);
  assert.deepEqual(
    [directory, outcomes],
    [
      [record('a', 'Hogs'), record('b', 'Hogs')],
      ['new', 'new'],
    ],
  );
  const renamed = imported(rowsOf({ name: 'Boars', id: 'b' }), directory).directory;
  assert.deepEqual(
    renamed.map(({ name }) => name),
    ['Hogs', 'Boars'],
  );
});

test('a row that was copied with its id and typed over is a new team', () => {
  const { directory } = imported(rowsOf({ name: 'Pigs', id: 'hogs' }, { name: 'Hogs', id: 'hogs' }), [HOGS]);
  assert.deepEqual([directory[0], detailsOf(directory[1])], [HOGS, team('Pigs')]);
});

test('an export from before a merge brings back neither the duplicate nor its details', () => {
  const merged = [{ ...HOGS, formerIds: ['double'] }];
  const rows = rowsOf({ ...detailsOf(HOGS), id: 'hogs' }, { name: 'The Hogs', phone: P2, id: 'double' });
  assert.equal(imported(rows, merged).directory, merged);
});
