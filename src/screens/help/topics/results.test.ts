import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestOf, times } from '../../../../testing/contests';
import { formatPoints } from '../../../contest/points';
import { KANSAS_CITY } from '../../../contest/rules/presets';
import { weigh } from '../../../scoring/entryScore';
import { tieTrail } from '../../../scoring/ranking';
import { standingsOf } from '../../../scoring/standings';
import { RESULTS_HELP } from './results';

const [card, box, tie] = RESULTS_HELP.passages.map(({ example }) => example);

const figures = (example) => example.map(([, figure]) => figure);
const worth = (values: number[]) => formatPoints(weigh(values, KANSAS_CITY));
const placingsOf = (...boxes: string[]) => standingsOf(contestOf({ Brisket: boxes })).overall;

test("Help's worked card is what the app computes", () => {
  assert.deepEqual(figures(card), [worth([9, 0, 0]), worth([0, 8, 0]), worth([0, 0, 9]), worth([9, 8, 9])]);
});

test("Help's worked total is what the app computes", () => {
  const cards = box.slice(0, -1).map(([label]) => label.match(/\d/g).slice(0, 3).map(Number));
  const [{ total }] = placingsOf(cards.map((values) => values.join('')).join(' '));
  assert.deepEqual(figures(box), [...cards.slice(0, -1).map(worth), 'dropped', formatPoints(total)]);
});

test("Help's worked tie is what the app decides", () => {
  const [a, b] = placingsOf(`${times(5, '999')} 899`, `${times(5, '999')} 989`);
  const steps = tieTrail(a, b, KANSAS_CITY).map(({ step, own, rival }) =>
    (step === 'dropped' ? [own, rival].map((points) => formatPoints(points)) : [own, rival]).join(' to '),
  );
  assert.deepEqual(figures(tie), [`${formatPoints(a.total)} to ${formatPoints(b.total)}`, ...steps]);
});
