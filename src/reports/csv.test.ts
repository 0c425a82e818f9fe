import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestOf, context, times } from '../../testing/contests';
import { withNoTurnIn, withTeamNames } from '../../testing/reports';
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
    `Ribs,102,Elm,1,1,,7,7,7,,No,,No,${context.now}`,
  ]);
});
