import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, context, rulesWith, scoredContest } from '../../../testing/contests';
import { DESSERT } from '../../../testing/scorecards';
import { setRuling } from '../cards/rulings';
import { storedEntries } from '../entries';
import { readContestFile } from '../file/read';
import { writeContestFile } from '../file/write';
import { statusOf } from '../progress';
import { drawBlindNumbers } from '../teams/doubleBlind';
import { nameForYear, runAgain } from './runAgain';

const past = { ...scoredContest(7, { name: 'Smoke 2027, Route 12027' }), finalized: true };

const again = (withTeams: boolean) => runAgain(past, { name: 'Again', date: '2028-05-13', withTeams }, context);

test('a contest run again keeps its setup, and has its own scores and draw', () => {
  const contest = again(true);
  const withoutIds = (items: readonly { id: string }[]) => items.map(({ id, ...rest }) => rest);
  assert.equal(statusOf(contest), 'setup');
  assert.notEqual(contest.id, past.id);
  assert.notEqual(contest.drawSeed, past.drawSeed);
  assert.deepEqual(contest.rules, past.rules);
  assert.deepEqual(withoutIds(contest.categories), withoutIds(past.categories));
  assert.deepEqual(withoutIds(contest.judges), withoutIds(past.judges));
  assert.deepEqual(contest.teams, past.teams);
  assert.deepEqual(again(false).teams, []);
});

test('the year in its name moves on', () => {
  assert.equal(nameForYear(past, '2028-05-13'), 'Smoke 2028, Route 12027');
});

test('a festival run again keeps its whole setup and who enters a side category, and none of the day', () => {
  const defaultCategories = [
    { name: 'Ribs', countsForOverall: true, turnIn: { time: '12:30', minutesBefore: 5, minutesAfter: 5 } },
    { name: 'Dessert', countsForOverall: false, scorecard: DESSERT },
    { name: 'Crowd', countsForOverall: false, kind: 'votes', acrossDivisions: true },
  ] as const;
  const scored = scoredContest(12, { rules: rulesWith({ defaultCategories }) });
  const [out, late] = [boxRef(scored, 'Dessert', 102), boxRef(scored, 'Dessert', 103)];
  const divisions = ['Pro', 'Backyard'].map((name) => ({ id: name, name }));
  const festival = drawBlindNumbers(
    {
      ...setRuling(setRuling(scored, out, { kind: 'notEntered' }), late, { kind: 'noTurnIn' }),
      divisions,
      teams: scored.teams.map((team, index) => ({ ...team, divisionId: divisions[index % 2].id, site: `A${index}` })),
      trays: [{ categoryId: out.categoryId, table: 1, teamIds: [late.teamId], printed: true }],
      kitPrinted: true,
    },
    context,
  );
  const rerun = (withTeams: boolean) => runAgain(festival, { name: 'Again', date: '2028-05-13', withTeams }, context);
  const contest = rerun(true);
  const placed = ({ teams }) =>
    teams.map(({ id, teamNumber, divisionId, site }) => [id, teamNumber, divisionId, site]).sort();
  assert.deepEqual(
    contest.categories.map(({ id, ...category }) => category),
    defaultCategories,
  );
  assert.deepEqual([contest.divisions, contest.doubleBlind, placed(contest)], [divisions, true, placed(festival)]);
  assert.notDeepEqual(contest.teams, festival.teams);
  assert.deepEqual([contest.trays, contest.kitPrinted], [undefined, undefined]);
  assert.deepEqual(
    storedEntries(contest).map(({ teamId, entry }) => [teamId, entry.rulings]),
    [[out.teamId, [{ kind: 'notEntered' }]]],
  );
  for (const each of [contest, rerun(false)]) readContestFile(Buffer.from(writeContestFile(each)));
});
