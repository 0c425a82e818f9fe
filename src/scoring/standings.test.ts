import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, cardRef, contestOf, context, EQUAL_WEIGHTS, times, valuesOf } from '../../testing/contests';
import { reviseCard } from '../contest/cards/cardEdits';
import { setRuling } from '../contest/cards/rulings';
import { teamOf } from '../contest/lookup';
import { formatPoints } from '../contest/points';
import { changeRules } from '../contest/rules/ruleEdits';
import { tieTrail } from './ranking';
import { championsAmong, standingsOf } from './standings';
import { tieFigures } from './tieWording';

const lines = (contest, placings) =>
  placings.map(({ teamId, place, total, tie }) =>
    [teamOf(contest, teamId).turnInNumber, place ?? '-', formatPoints(total), tie?.step ?? ''].join(' ').trim(),
  );
const category = (contest) => lines(contest, standingsOf(contest).categories[0].placings);
const overall = (contest) => lines(contest, standingsOf(contest).overall);
const brisket = (boxes, rules = {}) => contestOf({ Brisket: boxes }, rules);
const perfectBut = (card) => `${times(5, '999')} ${card}`;

test('the same cards in other seats tie exactly', () => {
  const contest = brisket(['889 889 989 999 999 777', '999 777 989 889 999 889', times(6, '888')], {
    tieBreakOn: false,
  });
  assert.deepEqual(category(contest), ['101 1 171.9884', '102 1 171.9884', '103 3 160.0000']);
});

test('a gap of 0.0004 is a win, not a tie', () => {
  const contest = brisket(['889 889 999 999 999 777', `${times(5, '998')} 777`]);
  assert.deepEqual(category(contest), ['102 1 174.2860', '101 2 174.2856']);
});

test('a three-way tie gives each team its reason and the deciding numbers', () => {
  const contest = brisket([perfectBut('988'), perfectBut('898'), perfectBut('889')]);
  assert.deepEqual(category(contest), ['102 1 180.0000 dropped', '103 2 180.0000 dropped', '101 3 180.0000 dropped']);
  assert.deepEqual(
    standingsOf(contest).categories[0].placings.map(({ tie }) => tieFigures(tie)),
    ['34.2972 to 33.1428', '33.1428 to 32.5600', '32.5600 to 33.1428'],
  );
});

test('a team is badged with the step to the place below, and the last with the step above', () => {
  const contest = brisket([times(6, '889'), times(6, '988'), times(6, '898')], { criteria: EQUAL_WEIGHTS });
  assert.deepEqual(category(contest), [
    '103 1 125.0000 taste',
    '101 2 125.0000 tenderness',
    '102 3 125.0000 tenderness',
  ]);
});

test('criterion steps sum the counted cards, unless the rules include the dropped one', () => {
  const boxes = [perfectBut('797'), perfectBut('989')];
  assert.deepEqual(category(brisket(boxes)), ['102 1 180.0000 dropped', '101 2 180.0000 dropped']);
  assert.deepEqual(category(brisket(boxes, { tieSumsIncludeDropped: true })), [
    '101 1 180.0000 taste',
    '102 2 180.0000 taste',
  ]);
});

test('teams that no step separates share a place, and the next is skipped', () => {
  const contest = brisket([perfectBut('777'), perfectBut('888'), perfectBut('888')], { tieBreakOrder: ['dropped'] });
  assert.deepEqual(category(contest), ['102 1 180.0000 dropped', '103 1 180.0000 dropped', '101 3 180.0000 dropped']);
});

test('the trail of a tie lists every step up to the one that decided', () => {
  const contest = brisket([perfectBut('888'), perfectBut('777')]);
  const [first, second] = standingsOf(contest).overall;
  assert.deepEqual(
    tieTrail(first, second, contest.rules).map((step) => `${step.step} ${tieFigures(step)}`),
    ['taste 45 to 45', 'tenderness 45 to 45', 'appearance 45 to 45', 'dropped 32.0000 to 28.0000'],
  );
});

test('a missing card withholds every result and names the entry', () => {
  const contest = contestOf({ Ribs: [times(6, '999'), times(5, '999')], Pork: [times(6, '999'), times(6, '888')] });
  assert.deepEqual(standingsOf(contest), {
    gaps: [{ ...boxRef(contest, 'Ribs', 102), cards: 5 }],
    categories: [],
    divisions: [],
    overall: [],
  });
});

test('a no turn-in is listed last without a place, and adds nothing overall', () => {
  const keyed = contestOf({ Ribs: ['', times(6, '555')], Pork: [times(6, '999'), times(6, '555')] });
  const contest = setRuling(keyed, boxRef(keyed, 'Ribs', 101), { kind: 'noTurnIn' });
  assert.deepEqual(category(contest), ['102 1 100.0000', '101 - 0.0000']);
  assert.deepEqual(overall(contest), ['102 1 200.0000', '101 2 180.0000']);
});

test('a team scored only in a side category has no overall place', () => {
  const defaultCategories = [
    { name: 'Ribs', countsForOverall: true },
    { name: 'Dessert', countsForOverall: false },
  ];
  const keyed = contestOf(
    { Ribs: ['', times(6, '555')], Dessert: [times(6, '999'), times(6, '999')] },
    { defaultCategories },
  );
  assert.deepEqual(overall(setRuling(keyed, boxRef(keyed, 'Ribs', 101), { kind: 'noTurnIn' })), [
    '102 1 100.0000',
    '101 - 0.0000',
  ]);
});

test('co-Grand Champions leave no Reserve, and a shared second makes co-Reserves', () => {
  const champions = (cards) => {
    const boxes = cards.map((card) => times(6, card));
    const { overall } = standingsOf(brisket(boxes, { tieBreakOn: false }));
    return [1, 2].map((title) => championsAmong(overall).filter(({ place }) => place === title).length);
  };
  assert.deepEqual(champions(['999', '999', '888']), [2, 0]);
  assert.deepEqual(champions(['999', '888', '888']), [1, 2]);
});

test('results follow a correction and a rule change', () => {
  let contest = brisket([times(6, '111')]);
  assert.deepEqual(overall(contest), ['101 1 20.0000']);
  for (const seat of [1, 2, 3, 4, 5, 6]) {
    contest = reviseCard(
      contest,
      { ...cardRef(contest, 'Brisket', 101, seat), values: valuesOf(contest.rules, '999') },
      context,
    );
  }
  assert.deepEqual(overall(contest), ['101 1 180.0000']);
  assert.deepEqual(overall(changeRules(contest, { ...contest.rules, dropLowest: false })), ['101 1 216.0000']);
});

test('fewer judges per entry sets the highest seats aside, and changing back counts them again', () => {
  const six = brisket(['999 999 999 999 555 888']);
  const five = changeRules(six, { ...six.rules, judgesPerEntry: 5 });
  assert.deepEqual(overall(five), ['101 1 144.0000']);
  assert.deepEqual(overall(changeRules(five, six.rules)), ['101 1 176.0000']);
});
