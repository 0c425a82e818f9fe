import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, cardRef, contestOf, rulesWith, scoredContest, times, valuesOf } from '../../../testing/contests';
import { deleteCard, reviseCard } from '../cards/cardEdits';
import { setRuling } from '../cards/rulings';
import { verifyCard } from '../cards/verification';
import { describeBox, updateEntry } from '../entries';
import { PRESETS } from '../rules/presets';
import { changeRules } from '../rules/ruleEdits';
import type { Contest } from '../types';
import { markChecked, thingsToCheck } from './thingsToCheck';

const FULL = times(6, '999');
const VARIED = '989 877 998 889 978 899';

const listed = (contest: Contest) =>
  thingsToCheck(contest).map((found) => `${describeBox(contest, found)}: ${found.message}`);

test('honest scores raise fewer than one warning in a thousand cards', () => {
  for (const rules of PRESETS) {
    const warnings = [1, 2, 3, 4, 5].flatMap((seed) => thingsToCheck(scoredContest(48, { rules, seed })));
    assert.ok(warnings.length <= 5, `${rules.name}: ${warnings.length} warnings in 5,760 cards`);
  }
});

test('a missing seat is listed once its slip is in, or where it is the one hole', () => {
  assert.deepEqual(listed(contestOf({ Ribs: ['999 999', '999 999'] })), []);
  assert.deepEqual(listed(contestOf({ Ribs: [FULL, times(4, '999')] })), [
    'Ribs, box 102: No card from seats 5 and 6.',
  ]);
  const contest = contestOf({ Ribs: [FULL] });
  assert.deepEqual(listed(deleteCard(contest, cardRef(contest, 'Ribs', 101, 4))), [
    'Ribs, box 101: No card from seat 4.',
  ]);
});

test('a blank box is listed once scoring has moved on, until it is ruled on', () => {
  assert.deepEqual(listed(contestOf({ Ribs: [FULL, ''], Pork: [] })), []);
  const contest = contestOf({ Ribs: [FULL, ''], Pork: [FULL] });
  assert.deepEqual(listed(contest), ['Ribs, box 102: No cards. Was it turned in?']);
  const arrived = updateEntry(contest, boxRef(contest, 'Ribs', 102), (entry) => ({
    ...entry,
    arrivedAt: contest.createdAt,
  }));
  assert.deepEqual(listed(arrived), ['Ribs, box 102: No cards, though the desk checked it in.']);
  assert.deepEqual(listed(setRuling(contest, boxRef(contest, 'Ribs', 102), { kind: 'noTurnIn' })), []);
});

test('twin boxes and twin slips are listed on both sides', () => {
  assert.deepEqual(listed(contestOf({ Ribs: [VARIED, VARIED] })), [
    'Ribs, box 101: Same scores as box 102. Keyed twice?',
    'Ribs, box 102: Same scores as box 101. Keyed twice?',
  ]);
  assert.deepEqual(listed(contestOf({ Ribs: VARIED.split(' ').map((card) => times(2, card)) })), [
    "Ribs, box 101: Seat 1's slip is the same as seat 2's. Keyed twice?",
    "Ribs, box 101: Seat 2's slip is the same as seat 1's. Keyed twice?",
  ]);
});

test('a card that the rules no longer allow is listed as not counting', () => {
  const contest = changeRules(contestOf({ Ribs: [`${times(5, '999')} 979`] }), rulesWith({ allowedValues: [8, 9] }));
  assert.deepEqual(listed(contest), ["Ribs, box 101: Seat 6's card does not count: its scores do not fit the rules."]);
});

test('a checked warning stays away until its score changes, and a verified score needs no checking', () => {
  const contest = contestOf({ Ribs: [`${times(5, '999')} 959`] });
  const paper = (card: string) => ({ ...cardRef(contest, 'Ribs', 101, 6), values: valuesOf(contest.rules, card) });
  const checked = markChecked(contest, thingsToCheck(contest)[0]);
  assert.deepEqual(listed(checked), []);
  assert.deepEqual(listed(reviseCard(checked, paper('969'))), [
    'Ribs, box 101: Seat 6 gave taste 6; the others gave about 9.',
  ]);
  assert.deepEqual(listed(verifyCard(contest, paper('959'))), []);
});
