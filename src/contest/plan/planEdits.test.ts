import assert from 'node:assert/strict';
import { test } from 'node:test';

import { withCards } from '../../../testing/contests';
import { assertEveryBoxOnOneTray, fieldOf, ruled, traysIn } from '../../../testing/plans';
import { updateEntry } from '../entries';
import { teamOf } from '../lookup';
import { completePlan, moveBox, shiftBox, swapBoxes, withPaperDisowned } from './planEdits';
import { freeCategories, planTables } from './planTables';
import { describeRepeat, planProblems } from './problems';
import { markPrinted, offTrays, placeOf, rowsOf, trayName, traysAt } from './trays';

const contest = planTables(fieldOf(24, 4));
const [first, second] = traysIn(contest, 'Ribs');
const box = { categoryId: 'Ribs', teamId: first.teamIds[1] };
const messages = (current) => planProblems(current);
const metAtTable2 = contest.trays.find(({ table, teamIds }) => table === 2 && teamIds.includes(box.teamId)).categoryId;

test('a moved box goes last, and the repeat that it makes is flagged until it is a no-show', () => {
  assert.deepEqual(messages(contest), []);
  const after = moveBox(contest, box, second);
  assert.deepEqual(traysAt(after, 'Ribs', 2)[0].teamIds, [...second.teamIds, box.teamId]);
  assertEveryBoxOnOneTray(after);
  assert.equal(describeRepeat(after, box), `Meets table 2 in ${metAtTable2} too`);
  assert.deepEqual(messages(after), ['1 team meets a table again']);
  assert.deepEqual(messages(ruled(after, 'Ribs', [box.teamId], 'noTurnIn')), []);
});

test('where a box was really judged overrides the plan', () => {
  const after = withCards(contest, 'Ribs', teamOf(contest, box.teamId).turnInNumber, '999', 2);
  assert.equal(describeRepeat(after, { ...box, categoryId: metAtTable2 }), 'Meets table 2 in Ribs too');
});

test('no repeat is flagged that the number of tables makes unavoidable', () => {
  for (const tables of [1, 2, 3]) assert.deepEqual(messages(planTables(fieldOf(14, tables))), []);
});

test('a box moved off a printed tray leaves its row empty, and may start a tray of its own', () => {
  const after = moveBox(markPrinted(contest, [first]), box, 1);
  assert.deepEqual(rowsOf(traysAt(after, 'Ribs', 1)[0]), first.teamIds.with(1, null));
  assert.equal(trayName(after, placeOf(after, box).tray), 'Table 1, tray 2');
});

test('a box can be served earlier, or change places with another', () => {
  assert.equal(placeOf(shiftBox(contest, box, -1), box).place, 1);
  const swapped = swapBoxes(contest, box, second.teamIds[4]);
  assert.deepEqual(
    traysIn(swapped, 'Ribs')
      .slice(0, 2)
      .map(({ teamIds }) => teamIds),
    [first.teamIds.with(1, second.teamIds[4]), second.teamIds.with(4, box.teamId)],
  );
  assert.deepEqual(traysIn(swapped, 'Pork'), traysIn(contest, 'Pork'));
});

test('a plan that lacks a box or judges says so, and completing it moves nothing that is printed', () => {
  const lacking = offTrays(contest, ({ categoryId, teamId }) => categoryId === 'Ribs' && teamId === box.teamId);
  const onPaper = markPrinted(lacking, lacking.trays);
  assert.deepEqual(messages({ ...onPaper, judges: onPaper.judges.slice(1) }), [
    'Table 1 is short of judges',
    'Ribs has 1 box on no tray',
  ]);
  assert.deepEqual(traysAt(completePlan(onPaper), 'Ribs', 1)[0].teamIds, [
    ...first.teamIds.toSpliced(1, 1),
    box.teamId,
  ]);
});

test('paper can be disowned, but a box that is checked in holds its category', () => {
  const arrived = updateEntry(markPrinted(contest, contest.trays), box, (entry) => ({
    ...entry,
    arrivedAt: contest.updatedAt,
  }));
  assert.deepEqual(freeCategories(arrived), []);
  assert.deepEqual(
    freeCategories(withPaperDisowned(arrived)).map(({ id }) => id),
    ['Chicken', 'Pork', 'Brisket'],
  );
});
