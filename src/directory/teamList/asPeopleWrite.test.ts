import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listOf, namesOf, reasonsOf, teamsOf } from '../../../testing/sheets';
import { team } from '../../../testing/teams';
import { NO_CHOICES, withRefusal } from './plan/choices';
import { planImport } from './plan/plan';

const [OLD, NEW] = ['+19135550111', '+19135550199'];

const sentTwice = (first: string, second: string, rest = '') =>
  `Timestamp,Team,Captain,Phone,Email\n"${first}",Oak,Mia,${NEW},\n"${second}",Oak,Mia,${OLD},mia@example.com\n${rest}`;

test('the answer that was sent last wins wherever it stands, and an older one still fills blanks', () => {
  const sheets = [
    sentTwice('3/10/2027 9:00:00', '3/9/2027 14:00:00'),
    sentTwice('2027/03/09 1:05:00 PM CST', '2027/03/09 11:00:00 AM CST'),
    sentTwice('2027-01-02T08:00:00Z', '2026-12-30T09:00:00Z'),
    sentTwice('Apr 1, 2027', 'Mar 9, 2027'),
    sentTwice('1 April 2027', '9 March 2027'),
    sentTwice('01/04/2027', '09/03/2027', '25/02/2027,Ash'),
    sentTwice('Mar 9, 2027', 'Mar 9, 2027', '"Mar 1, 2027",Ash'),
  ];
  for (const sheet of sheets) {
    assert.deepEqual(
      teamsOf(sheet)[0],
      team('Oak', { captainName: 'Mia', phone: NEW, email: 'mia@example.com' }),
      sheet,
    );
  }
  for (const second of ['3/9/2027', '3/10/2027', ''])
    assert.equal(teamsOf(sentTwice('3/9/2027', second))[0].phone, OLD);
  assert.equal(teamsOf(sentTwice('3/9/2027', '3/1/2027').replace('Timestamp', 'Arrival date'))[0].phone, OLD);
});

test('the older answer is shown as not taken, and can be taken', () => {
  const { rows } = listOf(sentTwice('3/9/2027', '3/1/2027'));
  const { reason, changes } = planImport(rows, []).rows[1];
  assert.equal(reason, 'Repeats row 2, which was sent later');
  assert.deepEqual(changes[0], { aspect: 'phone', before: NEW, after: OLD, refused: true });
  const choices = withRefusal(NO_CHOICES, rows[1], 'phone', false);
  assert.equal(planImport(rows, [], { choices }).teams[0].details.phone, OLD);
});

test('a team that a later row cancels is flagged, and one that signed up again is not', () => {
  const flagsOf = (...statuses: string[]) =>
    listOf(`Team,Status\n${statuses.map((status) => `Oak,${status}`).join('\n')}`).rows.flatMap(({ flags }) => flags);
  assert.match(flagsOf('Paid', 'Cancelled').join(), /^Row 3 has this name too, and says “Cancelled”/);
  assert.deepEqual([flagsOf('Cancelled', 'Paid'), flagsOf('Paid', 'Failed')], [[], []]);
});

test('a status takes a team out only where it is sure, and about this contest', () => {
  const outcomes = {
    skipped: [
      ...['CXL', 'No show', 'Standby', '3/1 cancelled', 'Cancelled (was paid)'].map((status) => ['Status', status]),
      ['Cancelled at', '2027-03-05 10:00:00 -0600'],
      ['Date withdrawn', 'Mar 5, 2027'],
      ['Can you attend?', 'Sorry, can’t make it'],
    ],
    flagged: [
      ...['Card declined, paid by check', 'Waitlist - now confirmed', 'Deposit refunded', 'Maybe'].map((status) => [
        'Status',
        status,
      ]),
      ['Amount refunded', '$50.00'],
    ],
    taken: [
      ['Status', 'Dropped off check'],
      ['Amount refunded', '0.00'],
      ['Cancellation', 'Yes'],
      ['Attending (Friday dinner)', 'No'],
      ['Status (last year)', 'Cancelled'],
      ['Membership', 'Expired'],
    ],
  };
  for (const [outcome, cases] of Object.entries(outcomes)) {
    for (const [heading, cell] of cases) {
      const [{ skipped, flags }] = listOf(`Team\t${heading}\nOak\t${cell}`).rows;
      assert.equal(skipped ? 'skipped' : flags.length > 0 ? 'flagged' : 'taken', outcome, `${heading}: ${cell}`);
    }
  }
});

test('“Cancelled” typed at or over a name takes out that row alone', () => {
  const sheet = 'Site,Team\n1,Oak\n2,CANCELLED\n3,Ash\n4,CANCELLED - Elm\n5,Fir Smoke CANCELLED\n6,Cancelled Plans';
  assert.deepEqual([namesOf(sheet), reasonsOf(sheet).length], [['Oak', 'Ash', 'Cancelled Plans'], 3]);
});

test('each detail goes where it belongs, once', () => {
  const MIA = { captainName: 'Mia Tran' };
  const address = '4 Elm St, Olathe, KS 66061';
  const sheets = [
    ['Team,Head cook,Society number\nOak,Mia Tran,1234567', MIA],
    ['Team,Head cook,Attendee #\nOak,Mia Tran,2234567890', MIA],
    ['Team,Captain’s team name,Pitmaster’s name\n1,Oak,Mia Tran', MIA],
    ['Team name (last year),Team name,Captain\nAsh,Oak,Mia Tran', MIA],
    ['Team,Contact\nOak,Mia Tran (913) 555-0111', { ...MIA, phone: OLD }],
    ['Team,Phone\nOak,mia@example.com\nAsh,9135550112\nElm,9135550113', { email: 'mia@example.com' }],
    ['Team,Email\nOak,9135550111\nAsh,a@example.com\nElm,b@example.com', { phone: OLD }],
    [`Team,Address,Street,City,State,Zip\nOak,"${address}",4 Elm St,Olathe,KS,66061`, { address }],
    ['Team,Street,City\nOak,4 Olathe Rd,Olathe', { address: '4 Olathe Rd, Olathe' }],
    ['Team: Oak\nCaptain: Mia Tran\n\nTeam: Ash\nPhone: 9135550112', MIA],
  ] as const;
  for (const [sheet, details] of sheets) assert.deepEqual(teamsOf(sheet)[0], team('Oak', details), sheet);
});

test('a first team whose name could be a heading is kept', () => {
  for (const name of ['Home Team', 'Main Street', 'Smoke: The Sequel']) {
    assert.deepEqual(namesOf(`${name}\nOak`), [name, 'Oak']);
  }
});

test('two lists side by side are pointed out', () => {
  assert.match(listOf('Team,Captain,,Team,Captain\nOak,Mia,,Ash,Cy').doubts[0], /“Team” in column 4.*side by side/);
});

test('a wish, a size or last year’s answer sets nothing in the contest', () => {
  const target = { divisions: [], sideCategories: [{ id: 'd', name: 'Dessert' }] };
  const placed = (heading: string, cell: string) => {
    const [{ site, division, enters, wantedNumber }] = listOf(`Team\t${heading}\nOak\t${cell}`, target).rows;
    return site ?? division ?? enters?.d ?? wantedNumber;
  };
  const cases = [
    ['Preferred site', 'near water', undefined],
    ['Site', '20 ft x 20 ft', undefined],
    ['Space', 'Double', undefined],
    ['Site', '13-14', '13-14'],
    ['Class', 'Yes', undefined],
    ['Did you enter dessert last year?', 'Yes', undefined],
    ['Dessert', 'nope', false],
    ['Box', '#104', 104],
  ] as const;
  for (const [heading, cell, expected] of cases) assert.equal(placed(heading, cell), expected, heading);
});
