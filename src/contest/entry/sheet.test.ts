import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, context, rulesWith, unscoredContest, withCards } from '../../../testing/contests';
import type { Contest } from '../types';
import { findBoxes } from './boxSearch';
import { keyValue, refit, stepBack } from './keying';
import { afterSave, nextSlip, saveSheet } from './saving';
import { boxSheet, type Sheet, unsavedCards } from './sheet';

const blank = unscoredContest(2);

const keyed = (contest: Contest, digits: string, sheet = boxSheet(contest, boxRef(contest, 'Chicken', 101), 1)) =>
  [...digits].reduce((each: Sheet, digit) => keyValue(contest, each, Number(digit)), sheet);

const unsaved = (sheet: Sheet | null) => unsavedCards(sheet).map(({ values }) => Object.values(values).join(''));

test('the cursor passes over saved cards, and steps back a value at a time', () => {
  const contest = withCards(blank, 'Chicken', 101, '999 999');
  const sheet = keyed(contest, '878');
  assert.equal(sheet.cursor, 3);
  assert.deepEqual([stepBack(contest, sheet).cursor, unsaved(stepBack(contest, sheet))], [2, ['87']]);
});

test('with a repeated seat, the cursor stops once the box is full', () => {
  const contest = { ...blank, judges: [...blank.judges, { id: 'extra', name: '', table: 1, seat: 3 }] };
  const sheet = keyed(contest, '9'.repeat(19));
  assert.deepEqual([unsaved(sheet).length, sheet.cursor, sheet.surplusTap], [6, null, true]);
});

test('a Save leaves a part-filled card under the cursor', () => {
  const sheet = keyed(blank, '9898');
  const left = afterSave(saveSheet(blank, sheet, context), sheet);
  assert.deepEqual([unsaved(left), left.cursor], [['8'], 1]);
});

test('a draft loses only what no longer fits the contest', () => {
  const sheet = keyed(blank, '959878');
  const narrowed = refit({ ...blank, rules: rulesWith({ allowedValues: [7, 8, 9] }) }, sheet);
  assert.deepEqual([unsaved(narrowed), narrowed.cursor], [['99', '878'], 0]);
  assert.deepEqual(unsaved(refit({ ...blank, judges: blank.judges.slice(1) }, sheet)), ['878']);
  assert.equal(refit({ ...blank, teams: blank.teams.slice(1) }, sheet), null);
});

test('a draft that outlived its Save is not offered again', () => {
  const sheet = keyed(blank, '9898');
  assert.deepEqual(unsaved(refit(saveSheet(blank, sheet, context), sheet)), ['8']);
});

test('after the last seat, only a slip that was never begun comes round again', () => {
  const contest = withCards(blank, 'Chicken', 101, '999');
  const tray = { categoryId: contest.categories[0].id, table: 1, teamIds: contest.teams.map(({ id }) => id) };
  assert.equal(nextSlip(contest, tray, contest.judges[5].id).cards[0].judgeId, contest.judges[1].id);
});

test('a search puts the exact number first', () => {
  const teams = [4, 14, 41, 55, 104].map((turnInNumber) => ({ ...blank.teams[0], turnInNumber }));
  assert.deepEqual(
    findBoxes(teams, '4').map(({ turnInNumber }) => turnInNumber),
    [4, 41, 14, 104],
  );
});
