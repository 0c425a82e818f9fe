import { describe, expect, test } from '@jest/globals';

import { boxRef, context, unscoredContest } from '../../../testing/contests';
import { phoneWith } from '../../../testing/crew';
import { firstCards, scorekeeper } from '../../../testing/scorekeeper';
import { putPhone } from '../../contest/crew/crewEdits';
import { itemsOf } from '../../contest/kit/parts';
import { withPrinted } from '../../contest/kit/reprints';
import { shiftBox } from '../../contest/plan/planEdits';

const blank = unscoredContest(7);
const trays = blank.categories.flatMap(({ id: categoryId }) =>
  [
    [103, 101, 105],
    [104, 102, 107, 106],
  ].map((boxes, index) => ({
    categoryId,
    table: index + 1,
    teamIds: boxes.map((box) => boxRef(blank, 'Chicken', box).teamId),
  })),
);
const PLANNED = { ...blank, trays };

async function atTableOne(contest, ...answers) {
  const keeper = scorekeeper(contest, ...answers);
  await keeper.openKeying();
  await keeper.app.chooseOrder('judge');
  await keeper.app.chooseTable(1);
  return keeper;
}

test('slips that were printed in another order can be keyed in that order', async () => {
  const printed = withPrinted(PLANNED, 'slips', itemsOf(PLANNED, 'slips'));
  const keeper = await atTableOne(shiftBox(printed, boxRef(blank, 'Chicken', 101), 1), 'Change the tray');
  await keeper.tapTray([103, 101, 105]);
  await keeper.saveSlips('777 888 999');
  await keeper.app.chooseOrder('judge');
  await keeper.app.chooseTable(1);
  await keeper.saveSlips('776 887 998');
  expect(keeper.titles()).toEqual(['The printed slips list other boxes']);
  expect(firstCards(keeper, [103, 101, 105])).toEqual(['777 776', '888 887', '999 998']);
});

test('changing a planned tray leaves alone the cards that were keyed by box', async () => {
  const keeper = scorekeeper(PLANNED);
  await keeper.openBox('Chicken', 101);
  await keeper.saveSlips('999 998');
  await keeper.app.chooseOrder('judge');
  await keeper.app.chooseTable(1);
  keeper.changeTray();
  await keeper.tapTray([103, 105, 101]);
  expect([keeper.titles(), firstCards(keeper, [101])]).toEqual([[], ['999 998']]);
});

describe('on a helper', () => {
  test('a second keying in the real order verifies the other phone’s cards, and moves none', async () => {
    const lead = phoneWith(PLANNED);
    const helper = lead.invite('Ann');
    Object.entries({ 103: '777', 105: '888', 101: '999' }).forEach(([box, card]) => lead.key('Chicken', +box, card));
    lead.exchange(helper);
    const keeper = await atTableOne(helper.contest);
    keeper.changeTray();
    await keeper.tapTray([103, 105, 101]);
    await keeper.saveSlips('777 888 999');
    const cards = [...keeper.contest().entries.values()].flatMap((boxes) => [...boxes.values()][0]?.cards ?? []);
    expect([keeper.titles(), cards.map(({ verified }) => verified)]).toEqual([[], ['ok']]);
    expect(firstCards(keeper, [103, 105, 101])).toEqual(['777 - -', '888 - -', '999 - -']);
  });

  test('its own trays lead on to the next category, and another table can still be keyed', async () => {
    const lead = phoneWith(PLANNED);
    const helper = lead.invite('Ann');
    lead.edit((contest) => putPhone(contest, { id: helper.id, name: 'Ann', tables: [1], categoryIds: [] }, context));
    lead.exchange(helper);
    const keeper = await atTableOne(helper.contest);
    const [chicken, ribs] = blank.categories;
    await keeper.saveSlips(...Array(6).fill('777 888 999'));
    expect(keeper.state().categoryId).toBe(ribs.id);
    await keeper.app.chooseCategory(chicken.id);
    await keeper.app.chooseTable(2);
    expect(keeper.cursor()).toBe('Chicken, box 104, table 2, seat 1');
  });
});
