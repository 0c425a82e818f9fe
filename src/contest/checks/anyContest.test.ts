import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, cardRef, contestOf, rulesWith, times, unscoredContest, withCards } from '../../../testing/contests';
import { keyed, unscoredCookOff } from '../../../testing/scorecards';
import { saveCards } from '../cards/cardEdits';
import { setRuling } from '../cards/rulings';
import { describeBox } from '../entries';
import type { Contest } from '../types';
import { checkCards } from './checkCards';
import { markChecked, thingsToCheck } from './thingsToCheck';

const FULL = times(6, '999');
const TENTHS = Array.from({ length: 31 }, (_, index) => (70 + index) / 10);
const STEAK = unscoredContest(2, {
  rules: rulesWith({
    allowedValues: TENTHS,
    judgesPerEntry: 4,
    criteria: [
      { key: 'taste', label: 'Taste', weight: 1 },
      { key: 'look', label: 'Look', weight: 1, allowedValues: Array.from({ length: 101 }, (_, index) => index) },
    ],
  }),
});

const steak = (box: number, ...cards: number[][]) =>
  cards.map(([taste, look], index) => ({ ...cardRef(STEAK, 'Pork', box, index + 1), values: { taste, look } }));

const said = (contest: Contest, cards) => checkCards(contest, cards).map(({ message }) => message);

const listed = (contest: Contest) =>
  thingsToCheck(contest).map((found) => `${describeBox(contest, found)}: ${found.message}`);

test('a score is odd by the scale of its own criterion', () => {
  const afterThree = (last: number[]) => said(STEAK, steak(101, [9.6, 90], [9.7, 85], [9.8, 95], last));
  assert.deepEqual(afterThree([8.3, 70]), []);
  assert.deepEqual(afterThree([8.2, 70]), ['Seat 4 gave taste 8.2; the others gave about 9.7.']);
  assert.deepEqual(afterThree([9.5, 9]), ['Seat 4 gave look 9, a penalty-level score.']);
  assert.deepEqual(said(STEAK, steak(101, [7.1, 80])), []);
});

test('on a fine scale, fewer matching scores make a twin', () => {
  const cards = [
    [9.6, 90],
    [9.1, 85],
    [9.8, 95],
    [9, 80],
  ];
  const contest = saveCards(STEAK, steak(101, ...cards), { now: STEAK.createdAt, newId: () => 'card' });
  assert.deepEqual(said(contest, steak(102, ...cards)), ['Same scores as box 101. Keyed twice?']);
});

test('a ruling is named for what it is, and a vote category has no blank boxes', () => {
  const scored = contestOf({ Crowd: [''], Ribs: [FULL] });
  const categories = [
    { ...scored.categories[0], kind: 'votes', countsForOverall: false } as const,
    scored.categories[1],
  ];
  assert.deepEqual(
    listed(setRuling({ ...scored, categories }, boxRef(scored, 'Ribs', 101), { kind: 'disqualified' })),
    ['Ribs, box 101: Ruled Disqualified, so it scores 0, but it has 6 cards.'],
  );
});

test("a team's second visit to a table is listed once, where there are tables enough to avoid it", () => {
  const visiting = (contest: Contest, table: number) =>
    withCards(withCards(contest, 'Chicken', 101, FULL), 'Pork', 101, FULL, table);
  const twice = visiting(unscoredContest(24), 1);
  assert.deepEqual(listed(twice), ["Pork, box 101: Table 1 also judged this team's Chicken. Is the table right?"]);
  assert.deepEqual(listed(markChecked(twice, thingsToCheck(twice)[0])), []);
  assert.deepEqual(listed(visiting(unscoredContest(24), 2)), []);
  assert.deepEqual(listed(visiting(unscoredContest(18), 1)), []);
  const categories = twice.categories.map((each) => ({ ...each, countsForOverall: each.name !== 'Pork' }));
  assert.deepEqual(listed({ ...twice, categories }), []);
});

test('a second visit warns before the first value is keyed, whichever category came first', () => {
  const contest = withCards(unscoredContest(24), 'Pork', 101, FULL);
  const blank = (box: number, table: number) => ({ ...cardRef(contest, 'Ribs', box, 1, table), values: {} });
  assert.deepEqual(said(contest, [blank(101, 2)]), []);
  assert.deepEqual(said(contest, [blank(102, 1), blank(101, 1)]), [
    "Box 101: Table 1 also judged this team's Pork. Is the table right?",
  ]);
});

test('a box that any seats may fill lacks a number of cards, not one from each empty seat', () => {
  const contest = keyed(keyed(unscoredCookOff(), 'Dessert', 101, '54 44 44'), 'Dessert', 102, '- 44 - - 44');
  assert.deepEqual(listed(contest), ['Dessert, box 102: Lacks 1 card, from any of seats 1, 3, 4 and 6.']);
});
