import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listOf, namesOf, reasonsOf, teamsOf } from '../../../testing/sheets';
import { DIRECTORY_ONLY } from './columns';

const REAL_NAMES = [
  '3 Little Pigs',
  '#1 Smokers',
  '4-Alarm Q',
  '2.5 Men',
  '911 - Smoke',
  '* Star Q *',
  'Total Smoke',
  'TBD BBQ',
  'No Name',
  'None the Wiser',
  'Test Kitchen',
  'Cancelled Plans',
  'Waiting on Smoke',
  'Joy Division',
  'Master Class',
  'Backyard Pros',
  'New Kids',
  'The Pitmaster',
  'BBQ Crew',
  'Main Street BBQ',
  'Hometown Smokers',
  'Pit Boss',
  'The A Team',
  'Mobile Smokers',
  'Smokers, Inc.',
  'Low - N - Slow',
  'OFF IN THE SMOKER',
];

test('a real name is never dropped or clipped, wherever it stands', () => {
  for (const name of REAL_NAMES) {
    for (const names of [[name], [name, 'Oak Hollow'], ['Oak Hollow', name]]) {
      assert.deepEqual(namesOf(names.join('\n')), names);
      assert.deepEqual(namesOf(['Team\tPhone', ...names].join('\n')), names);
    }
  }
  assert.deepEqual(namesOf('Team,Captain\nTotal,Pat Lee\nTotal,2'), ['Total']);
});

test('list numbers and bullets come off', () => {
  const marked = ['1. Ash', '2) Birch', '(3) Cedar', '• Elm', '- Fir', '* Oak', '3 Little Pigs', '8. 3 Hogs'];
  assert.deepEqual(namesOf(marked.join('\n')), [
    'Ash',
    'Birch',
    'Cedar',
    'Elm',
    'Fir',
    'Oak',
    '3 Little Pigs',
    '3 Hogs',
  ]);
  for (const list of ['1 Ash\n2 Elm\n3 3 Hogs', '#1 - Ash\n#2 - Elm\n#3 - 3 Hogs']) {
    assert.deepEqual(namesOf(list), ['Ash', 'Elm', '3 Hogs']);
    assert.match(listOf(list).doubts[0], /numbered in order/);
  }
  assert.deepEqual(namesOf('-Ash\n-Elm'), ['Ash', 'Elm']);
  assert.deepEqual(namesOf('Ash\n*Elm\nOak'), ['Ash', '*Elm', 'Oak']);
  assert.deepEqual(namesOf('2 Guys\n3 Pigs\n4 Hogs'), ['2 Guys', '3 Pigs', '4 Hogs']);
});

test('a status skips its row with the reason, and a doubtful one only flags it', () => {
  const rowWith = (status: string) => listOf(`Team,Status\nHogs,"${status}"`).rows[0];
  const reasons = {
    Cancelled: ['CANCELED', 'Paid, then cancelled', 'Void'],
    Withdrawn: ['Withdrew 3/4', 'dropped out'],
    Refunded: ['Fully refunded'],
    Failed: ['Payment failed', 'Declined'],
    'Not attending': ['Not Attending', 'can’t make it', 'No longer competing'],
    'On the waiting list': ['Waiting', 'Wait-listed', 'on the waiting list'],
  };
  for (const [reason, statuses] of Object.entries(reasons)) {
    for (const status of statuses) assert.deepEqual([rowWith(status).skipped, rowWith(status).usable], [reason, true]);
  }
  for (const status of ['Paid', 'Not paid', 'Pending', 'Not cancelled', 'Paid, non-refundable', 'No', '']) {
    assert.deepEqual([rowWith(status).skipped, rowWith(status).flags], [undefined, []], status);
  }
  for (const status of ['Partially refunded', 'Waiting for check', 'Off the waitlist']) {
    assert.deepEqual([rowWith(status).skipped, rowWith(status).flags.length], [undefined, 1], status);
  }
  assert.deepEqual(reasonsOf('Team,Notes\nHogs,CANCELLED\nPigs,Cancelled last year'), ['Cancelled']);
  assert.deepEqual(reasonsOf('Team,Email status\nHogs,Failed'), []);
});

test('a phone that a spreadsheet ruined is flagged and left blank', () => {
  for (const ruined of ['1.81656E+10', '8,17E+09', '18165600000', '-1471', '#ERROR!']) {
    const [{ details, flags }] = listOf(`Team\tPhone\nHogs\t${ruined}`).rows;
    assert.equal(details.phone, '');
    assert.ok(flags[0].includes(ruined));
  }
});

test('only an American ZIP gets its zero back', () => {
  const addressOf = (cells: string) => teamsOf(`Team,State,Zip,Country\nHogs,${cells}`)[0].address;
  const addresses = ['NJ,7030.0,', 'PR,901,', 'MA,21101234,', ',6103,', 'NSW,2000,', ',2000,Australia'].map(addressOf);
  assert.deepEqual(addresses, ['NJ 07030', 'PR 00901', 'MA 02110-1234', '06103', 'NSW 2000', '2000, Australia']);
});

const FAIR = {
  divisions: ['Pro', 'Backyard'].map((name) => ({ id: name, name })),
  sideCategories: ['Sauce', 'Hot Sauce', 'Dessert', 'People’s Choice'].map((name) => ({ id: name, name })),
};

test('a division comes from its column, a ticket or a section', () => {
  const divisionsOf = (text: string) => listOf(text, FAIR).rows.flatMap((row) => (row.skipped ? [] : [row.division]));
  assert.deepEqual(divisionsOf('Team,Class\nA1,professional\nB1,Back Yard\nC1,Kids\nD1,'), [
    'Pro',
    'Backyard',
    'Kids',
    undefined,
  ]);
  assert.deepEqual(divisionsOf('Team,Ticket Type\nA1,Pro Team ($250)\nB1,Backyard entry'), ['Pro', 'Backyard']);
  assert.deepEqual(divisionsOf('PRO DIVISION\nTeam\nA1\nBackyard\nTeam\nB1'), ['Pro', 'Backyard']);
});

test('a site is read, and a list for the directory alone says that it is left out', () => {
  const list = 'Team,Site size,Booth #,Website\nHogs,20x20,12.0,hogs.example.com';
  assert.equal(listOf(list).rows[0].site, '12');
  assert.deepEqual(listOf(list, DIRECTORY_ONLY).leftOut, ['Site size', 'Booth #', 'Website']);
});

test('side categories are read from ticks or from a list, and one that the sheet never names is left alone', () => {
  const sheets = [
    'Team,Sauce,Hot Sauce ($25),Will you enter Desserts?\nA1,x,,Yes\nB1,no,TRUE,No\nC1,,0,',
    'Team,Which side categories will you enter?\nA1,"Sauce ($20), Dessert"\nB1,hot sauce\nC1,None',
    'Team,Extras,,\n,Sauce,Hot Sauce,Dessert,Response\nA1,Sauce,,Dessert\nB1,,Hot Sauce,\nC1,,,',
    'Team,Extras [Sauce],Extras [Hot Sauce],Dessert\nA1,✓,,Peach cobbler\nB1,,1,n/a\nC1,,,',
  ];
  const ticks = (...entered: string[]) =>
    Object.fromEntries(['Sauce', 'Hot Sauce', 'Dessert'].map((id) => [id, entered.includes(id)]));
  for (const sheet of sheets) {
    const read = listOf(sheet, FAIR).rows.map(({ enters }) => enters);
    assert.deepEqual(read, [ticks('Sauce', 'Dessert'), ticks('Hot Sauce'), ticks()], sheet);
  }
  const blank = listOf('Team,Dessert,Phone\nHogs,,9135550111', FAIR);
  assert.deepEqual([blank.rows[0].enters, blank.doubts.length], [undefined, 1]);
});
