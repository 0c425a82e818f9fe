import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, context, rulesWith, unscoredContest, withCards } from '../../../testing/contests';
import type { Contest } from '../types';
import { boxBatch, unsavedCards, type Batch } from './batch';
import { findBoxes } from './boxSearch';
import { afterSave, nextSlip, saveBatch } from './saving';
import { keyValue, refit, stepBack } from './values';

const blank = unscoredContest(2);

const keyed = (contest: Contest, digits: string, batch = boxBatch(contest, boxRef(contest, 'Chicken', 101), 1)) =>
  [...digits].reduce((each: Batch, digit) => keyValue(contest, each, Number(digit)), batch);

const unsaved = (batch: Batch | null) => unsavedCards(batch).map(({ values }) => Object.values(values).join(''));

test('the cursor passes over saved cards, and steps back a value at a time', () => {
  const contest = withCards(blank, 'Chicken', 101, '999 999');
  const batch = keyed(contest, '878');
  assert.equal(batch.cursor, 3);
  assert.deepEqual([stepBack(contest, batch).cursor, unsaved(stepBack(contest, batch))], [2, ['87']]);
});

test('with a repeated seat, the cursor stops once the box is full', () => {
  const contest = { ...blank, judges: [...blank.judges, { id: 'extra', name: '', table: 1, seat: 3 }] };
  const batch = keyed(contest, '9'.repeat(19));
  assert.deepEqual([unsaved(batch).length, batch.cursor, batch.surplusTap], [6, null, true]);
});

test('a Save leaves a part-filled card under the cursor', () => {
  const batch = keyed(blank, '9898');
  const left = afterSave(saveBatch(blank, batch, context), batch);
  assert.deepEqual([unsaved(left), left.cursor], [['8'], 1]);
});

test('a draft loses only what no longer fits the contest', () => {
  const batch = keyed(blank, '959878');
  const narrowed = refit({ ...blank, rules: rulesWith({ allowedValues: [7, 8, 9] }) }, batch);
  assert.deepEqual([unsaved(narrowed), narrowed.cursor], [['99', '878'], 0]);
  assert.deepEqual(unsaved(refit({ ...blank, judges: blank.judges.slice(1) }, batch)), ['878']);
  assert.equal(refit({ ...blank, teams: blank.teams.slice(1) }, batch), null);
});

test('a draft that outlived its Save is not offered again', () => {
  const batch = keyed(blank, '9898');
  assert.deepEqual(unsaved(refit(saveBatch(blank, batch, context), batch)), ['8']);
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
