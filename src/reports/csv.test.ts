import assert from 'node:assert/strict';
import { test } from 'node:test';

import Papa from 'papaparse';

import { boxRef, contestOf, context, times } from '../../testing/contests';
import { withNoTurnIn, withTeamNames } from '../../testing/reports';
import { setRuling } from '../contest/cards/rulings';
import { cardsCsv, standingsCsv } from './csv';

const linesOf = (csv: string) => csv.slice(1).trimEnd().split('\r\n');

test('the standings keep names as typed, and no formula runs', () => {
  const scored = contestOf({ Ribs: [times(6, '999'), times(6, '888'), ''] });
  const contest = withTeamNames(withNoTurnIn(scored, 'Ribs', 103), ['Müller & Sons <BBQ> 🔥', '=SUM(A1)', 'A, "B"']);
  assert.deepEqual(linesOf(standingsCsv(contest)).slice(4), [
    'Ribs,1,Müller & Sons <BBQ> 🔥,101,180.0000,',
    `Ribs,2,"'=SUM(A1)",102,160.0000,`,
    'Ribs,,"A, ""B""",103,0.0000,No turn-in',
  ]);
});

test('every card is exported, with whether it counts', () => {
  const contest = withTeamNames(contestOf({ Ribs: ['989 555', '777'] }, { judgesPerEntry: 2 }), ['Ash', 'Elm']);
  assert.deepEqual(linesOf(cardsCsv(contest)), [
    'Category,Turn-in number,Team,Table,Seat,Judge,Appearance,Taste,Tenderness,Weighted total,Counted,Ruling,Verified,Entered at',
    `Ribs,101,Ash,1,1,,9,8,9,33.7028,Yes,,No,${context.now}`,
    `Ribs,101,Ash,1,2,,5,5,5,20.0000,Dropped,,No,${context.now}`,
    `Ribs,102,Elm,1,1,,7,7,7,28.0000,Yes,,No,${context.now}`,
  ]);
});

const cellsOf = (csv: string, from: number, to: number) =>
  Papa.parse<string[]>(csv.trim())
    .data.slice(1)
    .map((row) => row.slice(from, to));

test('a card that no longer fits the rules does not count, though its neighbours do', () => {
  const contest = contestOf({ Ribs: ['999 555 888'] });
  const narrowed = { ...contest, rules: { ...contest.rules, allowedValues: [7, 8, 9] } };
  assert.deepEqual(cellsOf(cardsCsv(narrowed), 9, 11), [
    ['36.0000', 'Yes'],
    ['', 'No'],
    ['32.0000', 'Yes'],
  ]);
});

test('a box’s cards name each of its rulings, and which one stands', () => {
  const scored = contestOf({ Ribs: ['999 888'] }, { judgesPerEntry: 2 });
  const penalised = setRuling(scored, boxRef(scored, 'Ribs', 101), { kind: 'penalty', criteria: ['taste'] });
  assert.deepEqual(cellsOf(cardsCsv(penalised), 6, 12)[0], [
    '9',
    '9',
    '9',
    '17.6224',
    'Yes',
    'Penalty: every card counts as 1 on taste',
  ]);
  const both = withNoTurnIn(penalised, 'Ribs', 101);
  assert.deepEqual(cellsOf(cardsCsv(both), 6, 12)[0], [
    '9',
    '9',
    '9',
    '',
    'No',
    'No turn-in. Penalty on taste, overridden by No turn-in',
  ]);
  assert.equal(linesOf(standingsCsv(both)).at(-1), 'Ribs,,Ember Crew,101,0.0000,No turn-in');
});

test('teams of one name are told apart, and a direction control neither survives nor hides a formula', () => {
  const scored = contestOf({ Ribs: [times(6, '999'), times(6, '888'), times(6, '777')] });
  const named = withTeamNames(scored, ['Ash', 'Ash', '\u202e=SUM(A1)']);
  const contest = { ...named, teams: named.teams.map((team) => ({ ...team, captainName: '' })) };
  for (const csv of [standingsCsv(contest), cardsCsv(contest)]) {
    assert.deepEqual([...new Set(cellsOf(csv, 2, 3).flat())], ['Ash (no. 1)', 'Ash (no. 2)', "'=SUM(A1)"]);
  }
});
