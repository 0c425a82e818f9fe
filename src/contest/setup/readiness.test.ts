import assert from 'node:assert/strict';
import { test } from 'node:test';

import { context, unscoredContest } from '../../../testing/contests';
import { DESSERT, unscoredCookOff } from '../../../testing/scorecards';
import { withVote } from '../../../testing/votes';
import { completePlan } from '../plan/planEdits';
import { ruleSetSchema } from '../rules/rules';
import type { Contest, Judge } from '../types';
import { setupProblems } from './readiness';

const shown = (contest: Contest) =>
  setupProblems(contest).map(({ message, fixes }) => [message, ...fixes.map(({ label }) => label)]);

const fixed = (contest: Contest, label: string) =>
  setupProblems(contest)
    .flatMap(({ fixes }) => fixes)
    .find((fix) => fix.label === label)
    .edit(contest, context);

function withJudges(teams: number, keep: (judge: Judge) => boolean): Contest {
  const contest = unscoredContest(teams);
  return { ...contest, judges: contest.judges.filter(keep) };
}

test('a new contest needs teams, and then judges', () => {
  assert.deepEqual(shown(unscoredContest(0)), [['Add the teams'], ['Seat the judges', 'Add 1 table']]);
});

test('too few tables for the field', () => {
  const contest = withJudges(48, ({ table }) => table <= 5);
  assert.deepEqual(shown(contest), [['48 teams need 8 tables', 'Add 3 tables']]);
  assert.deepEqual(shown(fixed(contest, 'Add 3 tables')), []);
  assert.deepEqual(shown(completePlan(contest)), []);
});

test('four judges can score as four, whichever seats they have, or be joined by two more', () => {
  const contest = withJudges(6, ({ seat }) => seat !== 2 && seat !== 3);
  assert.deepEqual(shown(contest), [['Table 1 has 4 of 6 judges', 'Score with 4?', 'Fill the seats']]);
  assert.deepEqual(shown(fixed(contest, 'Fill the seats')), []);
  const four = fixed(contest, 'Score with 4?');
  assert.deepEqual(shown(four), []);
  assert.equal(ruleSetSchema.parse(four.rules).judgesPerEntry, 4);
  assert.equal(four.rules.name, 'Kansas City (modified)');
});

test('scoring with fewer judges points out the seats that it leaves over', () => {
  const contest = withJudges(12, ({ table, seat }) => table === 1 || seat <= 4);
  assert.deepEqual(shown(contest), [['Table 2 has 4 of 6 judges', 'Fill the seats', 'Score with 4?']]);
  const four = fixed(contest, 'Score with 4?');
  assert.deepEqual(shown(four), [['2 judges beyond seat 4 will not score', 'Remove 2 judges']]);
  assert.deepEqual(shown(fixed(four, 'Remove 2 judges')), []);
});

test('one judge is never offered as a table, since the lowest card could not be dropped', () => {
  assert.deepEqual(shown(withJudges(6, ({ seat }) => seat === 1)), [['Table 1 has 1 of 6 judges', 'Fill the seats']]);
});

test('no category, or none that counts overall', () => {
  const base = unscoredContest(6);
  assert.deepEqual(shown({ ...base, categories: [] }), [['Add a category']]);
  const contest = { ...base, categories: base.categories.map((each) => ({ ...each, countsForOverall: false })) };
  assert.deepEqual(shown(contest), [['No category counts overall', 'Count them all']]);
  assert.deepEqual(shown(fixed(contest, 'Count them all')), []);
});

test('one panel may taste everything at a small event, but not at a large one', () => {
  const unseated = withJudges(14, () => false);
  assert.deepEqual(shown(unseated), [['Seat the judges', 'Add 3 tables', 'One panel']]);
  assert.deepEqual(shown(fixed(unseated, 'One panel')), []);
  assert.deepEqual(shown(withJudges(48, ({ table }) => table === 1)), [['48 teams need 8 tables', 'Add 7 tables']]);
});

test('a scorecard that takes more judges than are seated is named, and either fix settles it', () => {
  const base = unscoredCookOff();
  const [ribs, dessert] = base.categories;
  const contest = { ...base, categories: [ribs, { ...dessert, scorecard: { ...DESSERT, judgesPerEntry: 8 } }] };
  assert.deepEqual(shown(contest), [['Dessert takes 8 judges, and table 1 has 6', 'Score with 6?', 'Fill the seats']]);
  for (const fix of ['Score with 6?', 'Fill the seats']) assert.deepEqual(shown(fixed(contest, fix)), []);
  assert.deepEqual(shown({ ...base, categories: [dessert], judges: base.judges.slice(3) }), []);
});

test('a team without a division is pointed out', () => {
  const base = unscoredContest(3);
  const teams = base.teams.map((team, index) => (index === 0 ? { ...team, divisionId: 'pro' } : team));
  assert.deepEqual(shown({ ...base, teams, divisions: [{ id: 'pro', name: 'Pro' }] }), [['2 teams have no division']]);
});

test('a contest of votes alone needs neither judges nor an overall', () => {
  assert.deepEqual(shown(withVote(['Ash', 'Birch'], [])), []);
});
