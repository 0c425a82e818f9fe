import { describe, expect, test } from '@jest/globals';

import { boxRef, cardRef, cardsOn, rulesWith, times, unscoredContest, withCards } from '../../../testing/contests';
import { DESSERT, unscoredCookOff } from '../../../testing/scorecards';
import { firstCards, scorekeeper } from '../../../testing/scorekeeper';
import { setRuling } from '../../contest/cards/rulings';
import { boxNumbers, entryOf } from '../../contest/entries';
import { trayOf } from '../../contest/keying/batch';
import { trayCautions } from '../../contest/keying/trayCautions';
import { teamOf } from '../../contest/lookup';

const ruled = (contest, category, box, kind) => setRuling(contest, boxRef(contest, category, box), { kind });
const rowsOf = (keeper) => keeper.batch().cards.map(({ teamId }) => teamOf(keeper.contest(), teamId).turnInNumber);
const sixSlips = (slip) => Array(6).fill(slip);

async function byJudge(contest, ...answers) {
  const keeper = scorekeeper(contest, ...answers);
  await keeper.openKeying();
  await keeper.app.chooseOrder('judge');
  return keeper;
}

describe('with a plan', () => {
  const blank = unscoredContest(7);
  const tray = (table, ...boxes) => ({
    categoryId: blank.categories[0].id,
    table,
    teamIds: boxes.map((box) => boxRef(blank, 'Chicken', box).teamId),
  });
  const PLANNED = { ...blank, trays: [tray(1, 103, 101, 105), tray(2, 104, 102), tray(2, 107, 106)] };
  const slipOf = (keeper, box, table) =>
    boxNumbers(blank, keeper.app.slipHolding(keeper.contest(), cardRef(blank, 'Chicken', box, 1, table)).teamIds);

  test("a table opens its next tray's first slip, and a finished one is a duplicate", async () => {
    const keeper = await byJudge(PLANNED);
    for (const rows of [
      [104, 102],
      [107, 106],
    ]) {
      await keeper.app.chooseTable(2);
      expect(rowsOf(keeper)).toEqual(rows);
      await keeper.saveSlips(...sixSlips('999 888'));
    }
    await keeper.app.chooseTable(2);
    expect([keeper.titles(), keeper.state().step.kind]).toEqual([['Duplicate card'], 'chooseTrayTable']);
  });

  test('by box no table is asked for, another can be given, and the slips follow the cards', async () => {
    const keeper = scorekeeper(PLANNED);
    await keeper.openBox('Chicken', 102);
    expect(keeper.cursor()).toBe('Chicken, box 102, table 2, seat 1');
    await keeper.app.changeTable(keeper.batch().cards[0].teamId);
    await keeper.app.chooseTable(1);
    await keeper.saveSlips('999');
    expect([slipOf(keeper, 101, 1), slipOf(keeper, 104, 2)]).toEqual(['103, 101, 105 and 102', '104']);
  });

  test('a no-show keeps its row and takes no values, and Not entered has no row', async () => {
    const keeper = await byJudge(ruled(ruled(PLANNED, 'Chicken', 101, 'noTurnIn'), 'Chicken', 104, 'notEntered'));
    await keeper.app.chooseTable(1);
    expect(rowsOf(keeper)).toEqual([103, 101, 105]);
    keeper.key('777 888');
    expect(keeper.state().findings).toEqual([]);
    await keeper.app.save();
    expect([firstCards(keeper, [103, 101, 105]), keeper.titles()]).toEqual([['777 - -', '- - - -', '888 - -'], []]);

    keeper.changeTray();
    await keeper.tapTray([103, 105]);
    expect([keeper.titles(), keeper.cursor()]).toEqual([[], 'Chicken, box 103, table 1, seat 2']);
    await keeper.app.chooseOrder('judge');
    await keeper.app.chooseTable(2);
    expect(rowsOf(keeper)).toEqual([102]);
  });

  test('a struck row that did arrive is keyed by tapping it, and then joins the other slips', async () => {
    const keeper = await byJudge(ruled(PLANNED, 'Chicken', 101, 'noTurnIn'), 'Lift the ruling');
    await keeper.app.chooseTable(1);
    keeper.key('777');
    await keeper.app.goToCard(keeper.batch().cards[1]);
    await keeper.saveSlips('666 888', '555 556 557');
    expect(firstCards(keeper, [103, 101, 105])).toEqual(['777 555', '666 556', '888 557']);
  });

  test('a box on the wrong tray joins it for good, and leaves the planned one with a word', async () => {
    const keeper = await byJudge(PLANNED);
    await keeper.app.chooseTable(2);
    keeper.changeTray();
    await keeper.tapTray([101, 104, 102]);
    await keeper.saveSlips('777 888 999');
    await keeper.leaveKeying();
    keeper.restart();
    await keeper.openKeying();
    await keeper.app.chooseTable(1);
    expect(rowsOf(keeper)).toEqual([103, 105]);
    expect(trayCautions(keeper.contest(), trayOf(keeper.batch()))).toEqual(['Box 101 went to table 2.']);
    expect([slipOf(keeper, 102, 2), slipOf(keeper, 106, 2)]).toEqual(['101, 104 and 102', '107 and 106']);
  });

  test('two boxes that are swapped keep their new rows, until Undo', async () => {
    const keeper = await byJudge(PLANNED);
    await keeper.app.chooseTable(1);
    await keeper.saveSlips('777 888 999');
    await keeper.move('box', ['Chicken', 103, 1], ['Chicken', 105, 1]);
    expect(slipOf(keeper, 101, 1)).toBe('105, 101 and 103');
    keeper.undo();
    expect(slipOf(keeper, 101, 1)).toBe('103, 101 and 105');
  });
});

describe('one panel', () => {
  const trayIn = (keeper) => boxNumbers(keeper.contest(), keeper.state().step.tray.teamIds);

  test('is not asked for, takes all entered boxes, and keeps them for the next category', async () => {
    const keeper = await byJudge(ruled(unscoredContest(3), 'Chicken', 101, 'notEntered'));
    await keeper.app.startAllBoxes(keeper.state().step);
    expect(rowsOf(keeper)).toEqual([102, 103]);
    await keeper.saveSlips(...sixSlips('999 888'));
    expect([keeper.state().categoryId, trayIn(keeper)]).toEqual([
      keeper.contest().categories[1].id,
      '102, 103 and 101',
    ]);
  });

  test('keeps an order that was tapped, but not a tray of only some boxes', async () => {
    const keeper = await byJudge(unscoredContest(3));
    const [, ribs, pork] = keeper.contest().categories;
    await keeper.tapTray([103, 101]);
    await keeper.app.chooseCategory(ribs.id);
    expect(keeper.state().step.tray.teamIds).toEqual([]);
    await keeper.tapTray([103, 101, 102]);
    await keeper.app.chooseCategory(pork.id);
    expect(trayIn(keeper)).toBe('103, 101 and 102');
  });

  test.each([
    ['Lift the ruling', 'box 101'],
    ['Keep the ruling', 'box 102'],
  ])('asks at once about a ruled box that is tapped in: %s', async (answer, first) => {
    const keeper = await byJudge(ruled(unscoredContest(2), 'Chicken', 101, 'notEntered'), answer);
    await keeper.tapTray([101, 102]);
    expect([keeper.titles().length, rowsOf(keeper), keeper.cursor()]).toEqual([
      1,
      [101, 102],
      expect.stringContaining(first),
    ]);
  });
});

describe('a category with its own number of judges', () => {
  const seatsOn = (keeper, box) =>
    entryOf(keeper.contest(), boxRef(keeper.contest(), 'Dessert', box)).cards.map(
      ({ judgeId }) => keeper.contest().judges.find(({ id }) => id === judgeId).seat,
    );

  test('by box, goes to the seats that judged the last box, and still takes any other', async () => {
    const keeper = scorekeeper(unscoredCookOff());
    await keeper.openBox('Dessert', 101);
    await keeper.app.goToCard(keeper.batch().cards[3]);
    keeper.key('5');
    keeper.restart();
    await keeper.openKeying();
    await keeper.saveSlips('5 44 33');
    await keeper.tapBoxes([102]);
    await keeper.saveSlips('55 44 33');
    await keeper.tapBoxes([103]);
    await keeper.app.goToCard(keeper.batch().cards[1]);
    await keeper.saveSlips('55 44 33');
    expect([101, 102, 103].map((box) => seatsOn(keeper, box).join(''))).toEqual(['456', '456', '234']);
  });

  test("by judge, ends after its judges' slips, and the next tray starts with them", async () => {
    const keeper = await byJudge(unscoredCookOff());
    await keeper.app.chooseCategory(keeper.contest().categories[1].id);
    await keeper.tapTray([101]);
    await keeper.app.chooseJudge(keeper.batch(), cardRef(keeper.contest(), 'Dessert', 101, 3).judgeId);
    await keeper.saveSlips('55', '44', '33');
    await keeper.app.startAllBoxes(keeper.state().step);
    expect([seatsOn(keeper, 101), keeper.cursor()]).toEqual([[3, 4, 5], 'Dessert, box 102, table 1, seat 3']);
  });

  test("may take more than the contest's rules", async () => {
    const start = unscoredCookOff();
    const categories = [start.categories[0], { ...start.categories[1], scorecard: { ...DESSERT, judgesPerEntry: 6 } }];
    const keeper = scorekeeper({ ...start, categories, rules: { ...start.rules, judgesPerEntry: 4 } });
    await keeper.openBox('Dessert', 101);
    await keeper.saveSlips(times(6, '55'));
    await keeper.openBox('Ribs', 101);
    expect([seatsOn(keeper, 101).length, keeper.batch().cards.length]).toEqual([6, 4]);
  });
});

test('a move to a scorecard that the cards do not fit asks first', async () => {
  const keeper = scorekeeper(withCards(unscoredCookOff(), 'Ribs', 101, '999 888'));
  expect(await keeper.move('box', ['Ribs', 101, 1], ['Dessert', 101, 1])).toBe(false);
  expect(keeper.asked[0].message).toMatch(/^2 cards would not fit the scorecard of Dessert/);
  expect(cardsOn(keeper.contest(), 'Ribs', 101)).toBe('999 888 - - - -');
});

test('a vote category is never keyed or moved to', async () => {
  const defaultCategories = [
    { name: 'Crowd', countsForOverall: false, kind: 'votes' },
    { name: 'Ribs', countsForOverall: true },
  ] as const;
  const keeper = scorekeeper(unscoredContest(1, { rules: rulesWith({ defaultCategories }) }));
  const [crowd, ribs] = keeper.contest().categories;
  await keeper.openKeying({ categoryId: crowd.id });
  await keeper.tapBoxes([101]);
  await keeper.saveSlips(times(6, '999'));
  expect(keeper.state().categoryId).toBe(ribs.id);
  await expect(keeper.move('box', ['Ribs', 101, 1], ['Crowd', 101, 1])).rejects.toThrow('Crowd takes votes');
});
