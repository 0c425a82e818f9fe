// Results where one category has its own scorecard. The figures are worked out beside `scoredCookOff`.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deleteCard } from '../src/contest/cards/cardEdits';
import { cardsCsv, standingsCsv } from '../src/reports/csv';
import { insightsOf } from '../src/reports/team/insights';
import { teamReport } from '../src/reports/team/teamReport';
import { winnersReport } from '../src/reports/winners/winnersReport';
import { resultOf } from '../src/scoring/analysis/team';
import { cardRef } from '../testing/contests';
import { LETTER, textOf, withPenalty } from '../testing/reports';
import { keyed, scoredCookOff, unscoredCookOff } from '../testing/scorecards';
import { standingsAsText } from './standingsOutput';

const contest = scoredCookOff();
const [ash, birch] = contest.teams.map(({ id }) => id);

const linesOf = (text: string) => text.trim().split(/\r?\n/);
const assertHas = (text: string, words: string) => assert.ok(text.includes(words), `"${words}" is not in: ${text}`);

test('a category ties by its own order, and overall by the contest’s, adding sums by key', () => {
  const lines = linesOf(standingsAsText(contest));
  assert.deepEqual(lines.slice(2, 6), [
    'Overall',
    '   1    222.0000  #103 Cedar',
    '   2    217.0000  #101 Ash  (Tie broken by taste, 53 to 52)',
    '   3    217.0000  #102 Birch  (Tie broken by taste, 52 to 53)',
  ]);
  assert.deepEqual(lines.slice(-4), [
    'Dessert',
    '   1     57.0000  #102 Birch  (Tie broken by creativity, 14 to 12)',
    '   2     57.0000  #101 Ash  (Tie broken by creativity, 12 to 14)',
    '   3     42.0000  #103 Cedar',
  ]);
});

test('a gap is told against the category’s own judges', () => {
  const short = deleteCard(contest, cardRef(contest, 'Dessert', 101, 2));
  assert.equal(linesOf(standingsAsText(short)).at(-1), '  Dessert, box 101: 2 of 3 cards');
});

test('the CSV has a column for each criterion, blank where a category lacks it', () => {
  const rows = linesOf(cardsCsv(contest)).map((line) => line.split(',').slice(6, 12).join());
  assert.deepEqual(
    [rows.length, rows[0], rows[2], rows[19]],
    [28, 'Appearance,Taste,Tenderness,Creativity,Weighted total,Counted', '8,8,8,,32.0000,Yes', ',5,,4,21.0000,Yes'],
  );
  assertHas(standingsCsv(contest), 'Dessert,1,Birch,102,57.0000,Tie broken by creativity');
});

test('the reports show each category under its own scorecard', () => {
  assertHas(textOf(winnersReport(contest, LETTER)), '1 Birch Tie broken by creativity, 14 to 12 57.0000');
  const text = textOf(teamReport(contest, LETTER, ash));
  // Each chart shows the top half of its scale: 5 to 9, and 3 to 5.
  assertHas(text, 'Card 5 Dropped You Field Top ¼ Appearance 8 8 8 8 8 8 5 9 8.00 8.33 9.00');
  // Of 9 cards, the field's taste adds up to 35 and its creativity to 34. The top quarter is Birch.
  assertHas(text, 'Card 3 You Field Top ¼ Taste 5 4 4 3 5 4.33 3.89 4.00 Creativity 4 4 4 3 5 4.00 3.78 4.67');
  assertHas(text, 'Weighted 21.0000 18.0000 18.0000');
});

test('a penalty counts as the lowest value of the category’s scale', () => {
  const text = textOf(teamReport(withPenalty(contest, 'Dessert', 101, ['creativity']), LETTER, ash));
  assertHas(text, 'counts as 1 on creativity · The judges’ cards came to 57.0000, so the penalty cost 13.5000');
});

test('strengths are weighed by the category’s own weights', () => {
  assert.deepEqual(insightsOf(contest, resultOf(contest, birch)).strengths, [
    'Dessert creativity earned you 4.00 points over the field’s average.',
    'Dessert taste earned you 1.00 points over the field’s average.',
  ]);
});

test('a perfect score and the best change are reckoned on the category’s own scale', () => {
  const start = unscoredCookOff();
  const dessertOnly = ['55 55 55', '44 44 44', '43 43 44'].reduce(
    (next, cards, index) => keyed(next, 'Dessert', 101 + index, cards),
    { ...start, categories: start.categories.slice(1) },
  );
  const [first, , third] = dessertOnly.teams.map(({ id }) => insightsOf(dessertOnly, resultOf(dessertOnly, id)));
  assert.equal(first.strengths[0], 'You had a perfect score in Dessert.');
  assertHas(third.change, 'on Dessert taste would have gained the most places: from 3rd to 2nd in that category');
});
