import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { listOf, namesOf, teamsOf } from '../../../testing/sheets';
import { record, team } from '../../../testing/teams';
import { storedDetails } from '../details';
import { textOfList } from './decode';
import { PLAIN_CONTEST } from './columns';
import { guessColumns } from './guess';
import { withColumn, withHeadings } from './mapping';
import { planImport } from './plan/plan';
import { readTable } from './table';
import { readList } from './teams';
import { writeTeamList } from './write';

const exportOf = (teams) =>
  writeTeamList(
    teams.map((each, at) => record(`id${at}`, each.name, each)),
    'US',
  );

const TEAMS = [
  team('Café Fumé', { captainName: 'Zoë Muñoz', address: '4 Elm St, Hartford, CT 06103', phone: '+18605550142' }),
  team('Two Hogs Down', { captainName: 'Cy Young' }),
];

const listWith = (separator: string) =>
  [
    ['Team', 'Captain', 'Address', 'Phone'],
    ['Café Fumé', 'Zoë Muñoz', separator === ',' ? `"${TEAMS[0].address}"` : TEAMS[0].address, '(860) 555-0142'],
    ['Two Hogs Down', 'Cy Young', '', ''],
  ]
    .map((cells) => cells.join(separator))
    .join('\r\n');

const FILES = {
  'UTF-8': Buffer.from(listWith(',')),
  'semicolons with a byte-order mark': Buffer.from(`\uFEFF${listWith(';')}`),
  'tabs in UTF-16': Buffer.from(`\uFEFF${listWith('\t')}`, 'utf16le'),
  'Windows-1252': Buffer.from(listWith(','), 'latin1'),
  'a sep= line': Buffer.from(`sep=^\r\n${listWith('^')}`),
  'old Mac line ends': Buffer.from(listWith('|').replaceAll('\r\n', '\r')),
  'title and blank rows': Buffer.from(`Teams\nAs of May 1, 2027\n;;;\n${listWith(';')}\n\n;;;\n`),
  'spaces after commas': Buffer.from(listWith(',').replace(',"', ', "')),
};

for (const [form, bytes] of Object.entries(FILES)) {
  test(`a list reads the same as ${form}`, () => assert.deepEqual(teamsOf(textOfList(bytes)), TEAMS));
}

const mappingOf = (headings: string[]) =>
  guessColumns(
    headings.map((heading) => ({ heading, values: [] })),
    PLAIN_CONTEST,
  ).mapping;

test('a list of one team keeps its accents', () => {
  for (const name of ['Señor Smoke', 'Piña', 'Crème Brûlée', 'Müller & Sons']) {
    for (const list of [`Team\n${name}\n`, `Team,Captain,Phone\n${name},Pat Lee,816-555-0100\n`]) {
      for (const encoding of ['utf8', 'latin1']) assert.equal(textOfList(Buffer.from(list, encoding)), list);
    }
  }
});

test('split names and addresses are joined in any order, and unknown columns are ignored', () => {
  const list =
    'ZIP,Last Name,Team #,State,Team Name,Paid,City,First Name,Street\n06103,Lee,7,CT,Hogs,yes,Hartford,Pat,4 Elm St';
  assert.deepEqual(teamsOf(list), [team('Hogs', { captainName: 'Pat Lee', address: '4 Elm St, Hartford, CT 06103' })]);
});

test('columns are known by their usual headings', () => {
  const usual = {
    name: ['TEAM NAME ', 'team_name', 'teamName', 'Name', 'What is your team’s name?', 'Team Name (required)'],
    captainName: ['Head Cook', 'Team Captain', 'captainName', 'Pitmaster', 'Contact Name'],
    phone: ['Cell', 'Phone #', 'Head cook’s phone number', 'Contact Number', 'Phone (day)'],
    email: ['E-mail', 'Email Address', 'Team Email'],
    firstName: ['Name (First)', 'Captain First Name'],
    address: ['Mailing Address', 'Address Line 2'],
  };
  for (const [column, headings] of Object.entries(usual)) {
    for (const heading of headings) assert.deepEqual(mappingOf([heading]), [column], heading);
  }
  assert.deepEqual(mappingOf(['Team ID', 'Team size', 'Contest name', 'Emergency contact phone']), [
    null,
    null,
    null,
    null,
  ]);
  assert.deepEqual(mappingOf(['Name', 'Team']), ['captainName', 'name']);
});

test('one column of names needs no heading, and keeps its commas and quotes', () => {
  const names = ['Ember Street', 'Bark, Bite & Co', '"Big" Al’s', '#1 Smokers', '🔥'];
  assert.deepEqual(namesOf(names.join('\n')), names);
  assert.deepEqual(namesOf(['Team', ...names].join('\n')), names);
});

test('each skipped row is named with its reason', () => {
  const rows = [
    'Entries',
    '',
    'Team,Captain',
    'Hogs,Pat',
    ',Sam',
    'Team,Captain',
    'Bark, Bite,Al',
    `${'x'.repeat(81)},`,
    'HOGS,',
    '---,---',
    'Total: 4,',
    'Pigs,Cy,extra',
  ];
  const { teams, rows: planned } = planImport(listOf(rows.join('\n')).rows, []);
  assert.equal(teams.length, 1);
  assert.deepEqual(
    planned.flatMap(({ row, reason }) => (reason ? `${row.line} ${reason.split('.')[0]}` : [])),
    [
      '1 Above the headings',
      '5 No team name',
      '6 Repeats the headings',
      '7 Has more cells than there are headings',
      '8 The team name is longer than 80 characters',
      '9 Repeats row 4',
      '10 No team name',
      '11 A total, not a team',
      '12 Has more cells than there are headings',
    ],
  );
});

test('the user’s choice of column replaces the one that was recognised', () => {
  const table = withColumn(readTable('Name,Outfit\nXu Li,Zenith'), 1, 'name');
  assert.deepEqual(readList(table, 'US').rows[0].details, team('Zenith'));
});

test('the headings can be turned off and on again', () => {
  const namesIn = (table) => readList(table, 'US').rows.map(({ details }) => details.name);
  const without = withHeadings(readTable('Team,Captain\nHogs,Pat'), false);
  assert.deepEqual([namesIn(without), namesIn(withHeadings(without, true))], [['Team', 'Hogs'], ['Hogs']]);
  assert.deepEqual(namesIn(withHeadings(readTable('Outfit\nHogs'), true)), ['Hogs']);
});

test('what cannot be read is refused with its cause', () => {
  assert.throws(() => textOfList(Buffer.from('PK\x03\x04rest')), /workbook.*Save it as/);
  assert.throws(() => textOfList(Buffer.from('%PDF-1.7 and so on')), /not a CSV or text file/);
  assert.throws(() => listOf(' \n,,\n'), /empty/);
  assert.throws(() => listOf('Captain,Phone\nPat,816-555-0100'), /no team column/);
  assert.throws(() => listOf('Item,Phone\n1,816-555-0100\n2,816-555-0101'), /no team column/);
  assert.throws(() => listOf('Team,Address\nHogs,"4 Elm St\nPigs,'), /Row 2 opens a quotation mark/);
  assert.throws(() => listOf('a\n'.repeat(30_000)), /at most 20,000 teams/);
});

test('an export keeps accents, runs no formula and gives each team one row', () => {
  const teams = [
    team('=SUM(A1)', { captainName: 'José "Pepe" Peña', address: '12 Oak St\nLenexa', phone: '+18165550100' }),
    team('Müller & Sons <BBQ> 🔥', { phone: '+447700900123', notes: '@home\n-later' }),
  ];
  const csv = exportOf(teams);
  assert.deepEqual(csv.split('\r\n'), [
    '\uFEFFTeam name,Captain name,Address,Phone,E-mail,Notes,Directory ID',
    `"'=SUM(A1)","José ""Pepe"" Peña","12 Oak St\nLenexa",(816) 555-0100,,,id0`,
    `Müller & Sons <BBQ> 🔥,,,"'+44 7700 900123",,"'@home\n-later",id1`,
    '',
  ]);
  assert.deepEqual(teamsOf(textOfList(Buffer.from(csv))), teams);
});

test('our own export is taken at its word, whatever its teams are called', () => {
  const names = ['Total', 'Hogs', 'Hogs', '1. Smoke', 'N/A', 'PRO DIVISION', 'Team name', 'Ash (cancelled)', '17'];
  for (const teams of [names.map((name) => team(name, { notes: 'Cancelled' })), ...names.map((name) => [team(name)])]) {
    assert.deepEqual(teamsOf(exportOf(teams)), teams);
  }
});

test('any export imports back unchanged', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aé🔥1 \n\t,;|"\'=+-@'), maxLength: 12 });
  const details = fc.record({ name: text, captainName: text, address: text, phone: text, email: text, notes: text });
  const roundTrip = fc.property(fc.array(details, { maxLength: 5 }), (typed) => {
    const teams = typed.map((each, at) => storedDetails({ ...each, name: `${each.name}x${at}` }, 'US'));
    assert.deepEqual(teamsOf(textOfList(Buffer.from(exportOf(teams)))), teams);
  });
  fc.assert(roundTrip, { seed: 1, numRuns: 300 });
});

test('a list takes 20,000 teams and refuses one more, with or without headings', () => {
  const names = (count: number) => Array.from({ length: count }, (_, at) => `Smokers ${at}`).join('\n');
  assert.equal(teamsOf(`Team\n${names(20_000)}\nSmokers 0`).length, 20_000);
  for (const headings of ['', 'Team\n']) assert.throws(() => listOf(headings + names(20_001)), /at most 20,000 teams/);
});
