import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, context, unscoredContest, withCards } from '../../../testing/contests';
import { throughFile } from '../../../testing/crew';
import { setRuling } from '../cards/rulings';
import { knownTrays } from '../cards/trays';
import { checkIn } from '../desk/arrivals';
import { itemsOf } from '../kit/parts';
import { outOfDate, withPrinted } from '../kit/reprints';
import { withPlanKept } from '../plan/keepPlan';
import { moveBox, removePlan, shiftBox, swapBoxes } from '../plan/planEdits';
import { removeTeam, renumberTeam } from '../teams/teamEdits';
import type { Contest } from '../types';
import { slipsQuestion, trayCautions } from './trayCautions';

const blank = unscoredContest(7);
const box = (number: number) => boxRef(blank, 'Chicken', number);
const { categoryId } = box(101);
const tray = (table: number, ...boxes: number[]) => ({
  categoryId,
  table,
  teamIds: boxes.map((each) => box(each).teamId),
});
const planned = { ...blank, trays: [tray(1, 103, 101, 105), tray(2, 104, 102), tray(2, 107, 106)] };
const printAll = (contest: Contest) => withPrinted(contest, 'slips', itemsOf(contest, 'slips'));
const printed = printAll(planned);

/** For each of a table's trays: the question that it opens with, or else its cautions. */
const saidAt = (contest: Contest, table: number) =>
  knownTrays(contest, { categoryId, table }, []).map(
    (each) => slipsQuestion(contest, each)?.title ?? trayCautions(contest, each).join(' '),
  );

const OTHER = 'The printed slips list other boxes';

test('nothing is said of a tray that is as printed, has a no-show, or was never printed', () => {
  assert.deepEqual(saidAt(printed, 2), ['', '']);
  assert.deepEqual(saidAt(setRuling(printed, box(101), { kind: 'noTurnIn' }), 1), ['']);
  assert.deepEqual(saidAt(shiftBox(planned, box(101), 1), 1), ['']);
});

test('a row that is another box than on paper asks first, in a file too, until the slips are printed again', () => {
  const swapped = swapBoxes(printed, box(101), box(102).teamId);
  assert.deepEqual([saidAt(throughFile(swapped), 1), saidAt(swapped, 2)], [[OTHER], [OTHER, '']]);
  assert.match(slipsQuestion(swapped, swapped.trays[0]).message, /^Printed\s103, 101, 105\s+Now\s103, 102, 105/);
  const half = withPrinted(swapped, 'slips', outOfDate(swapped, 'slips').slice(0, 1));
  assert.deepEqual([saidAt(half, 1), saidAt(half, 2)], [[''], [OTHER, '']]);
  assert.deepEqual(saidAt(shiftBox(printed, box(101), 1), 1), [OTHER]);
});

test('slips of a plan that was removed are held against the next, unless blanks took their place', () => {
  const trays = [tray(1, 104, 102, 107, 106), tray(2, 103, 101, 105)];
  assert.deepEqual(saidAt({ ...removePlan(printed), trays }, 1), [OTHER]);
  assert.deepEqual(saidAt({ ...printAll(removePlan(printed)), trays }, 1), ['']);
});

test('new numbers for the same teams are told apart from other boxes', () => {
  for (const number of [103, 150]) {
    assert.deepEqual(saidAt(renumberTeam(printed, box(101).teamId, number), 1), [
      'Boxes were renumbered after printing',
    ]);
  }
});

test('a row more or fewer than on paper costs no touch, and is named', () => {
  const moved = moveBox(printed, box(101), printed.trays[1]);
  assert.deepEqual(saidAt(moved, 1), ['Box 101 is on the printed slips, but not on this tray.']);
  assert.deepEqual(saidAt(moved, 2), ['Box 101 is not on the printed slips.', '']);
  assert.deepEqual(saidAt(withPlanKept(printed, removeTeam(printed, box(101).teamId)), 1), saidAt(moved, 1));
  assert.deepEqual(saidAt(withCards(printed, 'Chicken', 101, '999', 2), 1), ['Box 101 went to table 2.']);
});

test('a ruled box that the judges may have scored is named', () => {
  const late = setRuling(checkIn(planned, box(101), context), box(101), { kind: 'noTurnIn' });
  assert.deepEqual(saidAt(late, 1), ['Box 101 is ruled No turn-in. Skip its row.']);
  assert.deepEqual(saidAt(setRuling(planned, box(101), { kind: 'disqualified' }), 1), [
    'Box 101 is ruled Disqualified. Skip its row.',
  ]);
});
