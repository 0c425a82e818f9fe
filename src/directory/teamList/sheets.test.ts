import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listOf, teamsOf } from '../../../testing/sheets';
import { team } from '../../../testing/teams';

const OAK = team('Oak Hollow', { captainName: 'Mia Tran', phone: '+19135550111' });
const HOGS = team('Two Hogs Down', { captainName: 'Cy Young', phone: '+19135550112' });
const MAIL = [{ email: 'mia@example.com' }, { email: 'cy@example.com' }];
const HOME = [{ address: '4 Elm St, Hartford, CT 06103' }, { address: '9 Ash Rd, Olathe, KS 66061' }];

/** Each sheet gives the same two teams, with the further details that are listed after it. */
const SHEETS: Record<string, [string, ...(typeof MAIL | typeof HOME)[]]> = {
  'questions as headings': [
    `Timestamp,Email Address,What is the name of your team? (Keep it family friendly),Who is your head cook?,What number can we text on the day?,Have you cooked in Kansas City before?,Emergency contact name and phone,I understand that fees are not refunded if cancelled
     3/1/2027 9:00:12,mia@example.com,Oak Hollow,Mia Tran,913-555-0111,Yes,Al 913-555-0190,Yes
     3/2/2027 9:10:40,cy@example.com,Two Hogs Down,Cy Young,(913) 555-0112,No,Jo 913-555-0191,Yes`,
    MAIL,
  ],
  'a question about the phone that a yes answers': [
    `Username,Team name as the judges should hear it,May we share your phone number?,Your first and last name,Cell # for weather alerts,Will you be attending the cooks meeting?
     mia@example.com,Oak Hollow,Yes,Mia Tran,9135550111,No
     cy@example.com,Two Hogs Down,No,Cy Young,9135550112,Yes`,
    MAIL,
  ],
  'a form that asks for the name in each of two branches': [
    `Returning team?,Team name,Team name,Head cook,Phone
     Yes,Oak Hollow,,Mia Tran,9135550111
     No,,Two Hogs Down,Cy Young,9135550112`,
  ],
  'fields in parts': [
    `Submission Date,Team Name,Head Cook - Prefix,Head Cook - First Name,Head Cook - Last Name,Phone Number - Country Code,Phone Number - Area Code,Phone Number - Phone Number,Address - Street Address,Address - Street Address Line 2,Address - City,Address - State / Province,Address - Postal / Zip Code,Submission ID
     "Mar 1, 2027",Oak Hollow,Dr,Mia,Tran,1,913,5550111,4 Elm St,,Hartford,CT,6103,5812345678901234567
     "Mar 2, 2027",Two Hogs Down,,Cy,Young,+1,(913),555-0112,9 Ash Rd,,Olathe,KS,66061,5812345678901234568`,
    HOME,
  ],
  'parts in brackets': [
    `Team,Captain (First),Captain (Middle),Captain (Last),Address (Street Address),Address (City),Address (State / Province),Address (ZIP / Postal Code),Phone,Payment Status,User IP
     Oak Hollow,Mia,J,Tran,4 Elm St,Hartford,CT,06103,9135550111,Paid,10.0.0.1
     Ash Heap,Ed,,Roy,,,,,9135550113,Failed,10.0.0.2
     Two Hogs Down,Cy,,Young,9 Ash Rd,Olathe,KS,66061,9135550112,Processing,10.0.0.3`,
    HOME,
  ],
  'a bare Last after each name': [
    `Entry Id,Emergency Contact,Last,Team Name,Chief Cook,Last,Phone Number,Address,Address Line 2,City,State / Province / Region,Postal / Zip Code,Date Created
     1,Al,Fox,Oak Hollow,Mia,Tran,9135550111,4 Elm St,,Hartford,CT,06103,2027-03-01 09:00:00
     2,Jo,Pike,Two Hogs Down,Cy,Young,9135550112,9 Ash Rd,,Olathe,KS,66061,2027-03-02 09:00:00`,
    HOME,
  ],
  'tickets, with a buyer, a billing address and two phones': [
    `Order #,Event Name,Buyer First Name,Buyer Last Name,First Name,Last Name,Email,Ticket Type,Attendee Status,Home Phone,Cell Phone,Billing Address 1,Billing City,Billing State,Billing Zip,Home Address 1,Home Address 2,Home City,Home State,Home Zip,Company,Team Name
     8123456701,Spring Smoke,Al,Fox,Mia,Tran,mia@example.com,Team,Attending,9135550190,9135550111,1 Bank Pl,Boston,MA,2110,4 Elm St,,Hartford,CT,6103,Acme,Oak Hollow
     8123456702,Spring Smoke,Jo,Pike,Jo,Pike,jo@example.com,Judge,Attending,,9135550177,,,,,,,,,,,none
     8123456703,Spring Smoke,Ed,Roy,Ed,Roy,ed@example.com,Team,Not Attending,,9135550178,,,,,,,,,,,Ash Heap
     8123456704,Spring Smoke,Cy,Young,Cy,Young,cy@example.com,Team,Checked In,9135550112,,9 Ash Rd,Olathe,KS,66061,,,,,,,Two Hogs Down`,
    MAIL,
    HOME,
  ],
  'two addresses whose parts are headed alike': [
    `Team,Captain,Phone,Billing Address,City,State,Zip,Mailing Address,City,State,Zip
     Oak Hollow,Mia Tran,9135550111,1 Bank Pl,Boston,MA,02110,4 Elm St,Hartford,CT,06103
     Two Hogs Down,Cy Young,9135550112,2 Bank Pl,Boston,MA,02110,9 Ash Rd,Olathe,KS,66061`,
    HOME,
  ],
  'a survey, with two rows of headings': [
    `Respondent ID,Collector ID,Start Date,IP Address,Email Address,First Name,Last Name,What is your team called?,Please give your contact information,,,,,,,Power needed?
     ,,,,,,,Open-Ended Response,Name,Company,Address,City/Town,State/Province,ZIP/Postal Code,Phone Number,Response
     11412345671,412345678,03/01/2027 09:00:00 AM,10.0.0.1,,,,Oak Hollow,Mia Tran,Acme,4 Elm St,Hartford,CT,6103,9135550111,Yes
     11412345672,412345678,03/01/2027 09:30:00 AM,10.0.0.2,,,,Two Hogs Down,Cy Young,,9 Ash Rd,Olathe,KS,66061,9135550112,No`,
    HOME,
  ],
  'merged headings over the real ones': [
    `Spring Smoke 2027,,,,,
     Team,,Emergency,,Captain,
     Name,Paid,Name,Phone,Name,Phone
     Oak Hollow,x,Al Fox,9135550190,Mia Tran,9135550111
     Two Hogs Down,,Jo Pike,9135550191,Cy Young,9135550112`,
  ],
  'a shop’s orders, whose State is no place': [
    `Order ID,Order Date,State,Item Name,Item Price,Recipient Name,Recipient Email,Recipient Phone,Team name
     A1,2027/03/01,Completed,Team entry,$250.00,Mia Tran,mia@example.com,+19135550111,Oak Hollow
     A2,2027/03/01,Canceled,Team entry,$250.00,Ed Roy,ed@example.com,+19135550113,Ash Heap
     A3,2027/03/02,Completed,Team entry,$250.00,Cy Young,cy@example.com,'+19135550112,Two Hogs Down`,
    MAIL,
  ],
  'a numbered Team column': [
    `Team,Name,Pitmaster,Ph.
     PRO TEAMS,,,
     7,Oak Hollow,Mia Tran,9135550111.0
     8,Two Hogs Down,Cy Young,9.135550112E+09`,
  ],
  'a typed sheet with sections, a waiting list and a total': [
    `,Spring Smoke sign-ups,,,
     #,Team,Contact,Contact info,Paid?
     ,Professional Division,,,
     1,Oak Hollow,Mia Tran,913-555-0111,yes
     2,Ash Heap (withdrew 3/4),Ed Roy,913-555-0113,yes
     3,Low Tide,Al Fox,913-555-0114,REFUNDED
     ,--- Backyard ---,,,
     4,Two Hogs Down,Cy Young,913-555-0112,no
     5,#REF!,#REF!,#REF!,
     6,TBD,,,
     ,WAITLIST,,,
     7,Late Plate,Jo Pike,913-555-0115,
     ,Total teams: 5,,,
     ,Updated 3/9/27,,,`,
  ],
  'yes and no for a status': [
    `Team,Captain,Phone,Attending?,Cancelled
     Oak Hollow,Mia Tran,9135550111,Yes,No
     Ash Heap,Ed Roy,9135550113,No,
     Low Tide,Al Fox,9135550114,Yes,X
     Two Hogs Down,Cy Young,9135550112,,FALSE`,
  ],
  'a form sent twice, and a test of it': [
    `Team Name,Head Cook,Phone
     test,Test,1234567890
     Oak Hollow,Mia Tran,9135550199
     Two Hogs Down,Cy Young,9135550112
     oak hollow,Mia Tran,9135550111`,
  ],
  'a template’s example, merged section cells and empty places': [
    `Team,Captain,Phone,
     Example: Smoky Aces,John Doe,555-555-5555,
     PRO DIVISION,PRO DIVISION,PRO DIVISION,
     Oak Hollow,Mia Tran,Cell: 913-555-0111,owes $50
     Ash Heap,Ed Roy,913-555-0113,cancelled
     Backyard (1 team),,,
     Two Hogs Down,Cy Young,913-555-0112 (cell),
     open spot,,,
     0,0,0,`,
  ],
  'a tick box on every row, headings included': [
    `No.,Team,Captain,Phone,Paid
     1,PRO DIVISION,,,FALSE
     2,Oak Hollow,Mia Tran,9135550111,TRUE
     3,Two Hogs Down,Cy Young,9135550112,FALSE
     4,,,,FALSE`,
  ],
  'an order number headed Name': [
    `Name,Financial Status,Billing Name,Billing Phone,Team or Business Name
     #1001,paid,Mia Tran,9135550111,Oak Hollow
     #1002,refunded,Ed Roy,9135550113,Ash Heap
     #1003,partially_refunded,Cy Young,9135550112,Two Hogs Down`,
  ],
  'captains in brackets': [`Oak Hollow (Mia Tran) 913-555-0111\nTwo Hogs Down (Cy Young) 913-555-0112`],
  'a business for a team': [
    `Name,Business Name,Phone\nMia Tran,Oak Hollow,9135550111\nCy Young,Two Hogs Down,9135550112`,
  ],
  'headings in unknown words': [
    `Equipo;Capitán;Teléfono\nOak Hollow;Mia Tran;9135550111\nTwo Hogs Down;Cy Young;9135550112`,
  ],
  'no headings': [
    `1\tOak Hollow\tMia Tran\t4 Elm St\tHartford\tCT\t6103\tmia@example.com\t913-555-0111\tPaid
     2\tAsh Heap\tEd Roy\t1 Bank Pl\tMobile\tAL\t36602\ted@example.com\t913-555-0113\tCancelled
     3\tTwo Hogs Down\tCy Young\t9 Ash Rd\tOlathe\tKS\t66061\tcy@example.com\t913-555-0112\tPaid`,
    MAIL,
    HOME,
  ],
  'no headings, and the captain first': [`Mia,Tran,Oak Hollow,9135550111\nCy,Young,Two Hogs Down,9135550112`],
  'lines from a message': [`1. Oak Hollow - Mia Tran - 913-555-0111\n2. Two Hogs Down – Cy Young – (913) 555-0112`],
  'a table drawn in text': [
    `| Team | Captain | Phone |\n|---|---|---|\n| Oak Hollow | Mia Tran | 9135550111 |\n| Two Hogs Down | Cy Young | 9135550112 |`,
  ],
  'answers that say nothing': [
    `Team,Captain,Phone,E-mail,Address,Country,Notes
     Oak Hollow,Mia Tran,="9135550111",n/a,-,United States,None
     Two Hogs Down,Cy Young,"9,135,550,112",N/A,,United States,`,
  ],
};

for (const [kind, [indented, ...more]] of Object.entries(SHEETS)) {
  test(`a sheet is read right with ${kind}`, () => {
    const expected = [OAK, HOGS].map((each, at) => Object.assign({}, each, ...more.map((details) => details[at])));
    assert.deepEqual(teamsOf(indented.replace(/\n +/g, '\n')), expected);
  });
}

test('the filled columns that are not read are named', () => {
  const { leftOut, doubts } = listOf('Timestamp,Team,Shirt size,Unused,Phone\n3/1/2027,Hogs,XL,,9135550111,');
  assert.deepEqual({ leftOut, doubts }, { leftOut: ['Timestamp', 'Shirt size'], doubts: [] });
});

test('what was a close call is said, with its cause', () => {
  const doubtsOf = (text: string) => listOf(text).doubts.join(' ');
  assert.match(doubtsOf('Hogs\tPat Lee'), /no headings.*“Column 1” as Team name, “Column 2” as Captain name/);
  assert.match(doubtsOf('Name,Phone\nPat Lee,9135550111'), /“Name” as Team name/);
  assert.match(doubtsOf('Team,Home phone,Cell\nHogs,9135550111,9135550112'), /phone is taken from “Cell”/);
  assert.match(doubtsOf('Team,Captain\n17,Pat Lee'), /“Team” as Team name/);
  assert.match(doubtsOf('Team,Team\nHogs,Pigs'), /name is taken from “Team”/);
  assert.match(doubtsOf('Team,Captain\nHogs,Pat\nCaptain,Team\nSam,Pigs'), /Row 3 heads the columns in another way/);
});
