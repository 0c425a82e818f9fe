import { describe, expect, test } from '@jest/globals';

import { boxRef, cardRef, cardsOn, contestOf, times, unscoredContest, withCards } from '../../../testing/contests';
import { firstCards, scorekeeper } from '../../../testing/scorekeeper';
import { NO_TURN_IN, setRuling } from '../../contest/cards/rulings';
import { thingsToCheck } from '../../contest/checks/thingsToCheck';
import { removeJudges } from '../../contest/judges/judgeEdits';
import { changeRules } from '../../contest/rules/ruleEdits';
import { removeTeam } from '../../contest/teams/teamEdits';
import { nextKnownNumber } from '../../contest/teams/turnInNumbers';

const FULL = times(6, '999');
const PENALTY = { kind: 'penalty', criteria: ['taste'] };

describe('a tray that was tapped in wrongly', () => {
  async function changed(boxes, ...answers) {
    const keeper = scorekeeper(unscoredContest(6), ...answers);
    await keeper.openTray('Chicken', [101, 102, 103, 104]);
    await keeper.saveSlips('555 666 777 888', '556 667 778 889');
    keeper.changeTray();
    await keeper.tapTray(boxes);
    return keeper;
  }
  const AS_KEYED = ['555 556', '666 667', '777 778', '888 889'];

  test('offers to move the saved cards with their rows, and Undo puts cards and rows back', async () => {
    const keeper = await changed([103, 101, 104, 102], 'Move 8 cards');
    expect(firstCards(keeper, [103, 101, 104, 102])).toEqual(AS_KEYED);
    expect(keeper.cursor()).toBe('Chicken, box 103, table 1, seat 3');
    keeper.undo();
    expect(firstCards(keeper, [101, 102, 103, 104])).toEqual(AS_KEYED);
    expect(keeper.cursor()).toBe('Chicken, box 101, table 1, seat 3');
  });

  test('leaves them on request', async () => {
    const keeper = await changed([103, 101, 104, 102], 'Leave them where they are');
    expect(firstCards(keeper, [101, 102, 103, 104])).toEqual(AS_KEYED);
    expect(keeper.cursor()).toBe('Chicken, box 103, table 1, seat 3');
  });

  test('moves only the rows below a box that was left out', async () => {
    const keeper = await changed([101, 102, 105, 103, 104], 'Move 4 cards');
    expect(firstCards(keeper, [101, 102, 105, 103])).toEqual(AS_KEYED);
  });

  test('asks nothing for a latecomer, and never overwrites a card to make room', async () => {
    expect((await changed([101, 102, 103, 104, 105])).titles()).toEqual([]);
    const keeper = await changed([104, 101], 'Leave them where they are');
    expect(keeper.titles()).toEqual(["The saved cards can't move with their rows"]);
    expect(firstCards(keeper, [101, 102, 103, 104])).toEqual(AS_KEYED);
  });

  test('leaves alone the cards that were there before it was tapped in', async () => {
    const keeper = scorekeeper(contestOf({ Chicken: ['999', '777', '555'] }), 'Move 2 cards');
    await keeper.openTray('Chicken', [101, 102, 103]);
    await keeper.saveSlips('556 998');
    keeper.restart();
    await keeper.openKeying();
    keeper.changeTray();
    await keeper.tapTray([103, 101, 102]);
    expect(firstCards(keeper, [101, 102, 103])).toEqual(['999 998', '777 - -', '555 556']);
  });

  test('keeps a re-tapped order through a correction and a restart', async () => {
    const keeper = await changed([103, 101, 104, 102]);
    const { step } = keeper.state();
    keeper.app.makeRuling(boxRef(keeper.contest(), 'Chicken', 106), NO_TURN_IN);
    await keeper.returnToKeying();
    expect(keeper.state().step).toEqual(step);
    keeper.restart();
    await keeper.openKeying();
    expect(keeper.state().step).toEqual(step);
  });
});

describe('working in Ribs while Chicken has a gap', () => {
  async function inRibs() {
    const keeper = scorekeeper(withCards(unscoredContest(7), 'Chicken', 101, '999'));
    await keeper.openTray('Ribs', [102, 101]);
    await keeper.saveSlips('999 888');
    return keeper;
  }
  const SLIP = 'Ribs, box 102, table 1, seat 2';

  test.each(['Ribs', 'Chicken'])('an edit in %s returns to the slip that was open', async (category) => {
    const keeper = await inRibs();
    await keeper.openKeying(cardRef(keeper.contest(), category, 101, 1));
    await keeper.saveSlips('777');
    await keeper.leaveKeying();
    expect(keeper.cursor()).toBe(SLIP);
    expect(firstCards(keeper, [101], category)).toEqual(['777 - -']);
  });

  test('so does a restart, even in the middle of that edit', async () => {
    const keeper = await inRibs();
    keeper.restart();
    await keeper.openKeying();
    expect(keeper.cursor()).toBe(SLIP);
    await keeper.openKeying(cardRef(keeper.contest(), 'Chicken', 101, 1));
    keeper.key('77');
    keeper.restart();
    await keeper.openKeying();
    await keeper.saveSlips('7');
    expect(keeper.cursor()).toBe(SLIP);
  });

  test('leaving on purpose keeps the category, and asks for the table', async () => {
    const keeper = await inRibs();
    await keeper.leaveKeying();
    await keeper.openKeying();
    expect(keeper.state()).toMatchObject({
      categoryId: keeper.contest().categories[1].id,
      step: { kind: 'chooseTrayTable' },
    });
  });
});

describe('a table with two trays', () => {
  const FIRST = [101, 102, 103, 104];
  const SECOND = [107, 105, 106];

  test('swaps the slips of one tray only', async () => {
    const keeper = scorekeeper(unscoredContest(7), 'No, this is another tray');
    await keeper.openTray('Chicken', FIRST);
    await keeper.saveSlips(times(4, '555'), times(4, '666'));
    await keeper.openTray('Chicken', SECOND);
    await keeper.saveSlips(times(3, '777'), times(3, '888'));
    keeper.restart();
    await keeper.move('slip', ['Chicken', 105, 1], ['Chicken', 105, 2]);
    expect(firstCards(keeper, FIRST)).toEqual(FIRST.map(() => '555 666'));
    expect(firstCards(keeper, SECOND)).toEqual(SECOND.map(() => '888 777'));
  });

  test('goes back to the first for a late slip without a question', async () => {
    const keeper = scorekeeper(unscoredContest(7), 'No, this is another tray');
    await keeper.openTray('Chicken', FIRST);
    await keeper.saveSlips(times(4, '555'));
    await keeper.openTray('Chicken', SECOND);
    await keeper.saveSlips(times(3, '777'));
    await keeper.openTray('Chicken', FIRST);
    expect([keeper.titles().length, keeper.cursor()]).toEqual([1, 'Chicken, box 101, table 1, seat 2']);
  });

  test('is taken to be six and six where the boxes came another way', async () => {
    const keeper = scorekeeper(contestOf({ Chicken: Array(12).fill('555 666') }));
    await keeper.move('slip', ['Chicken', 108, 1], ['Chicken', 108, 2]);
    expect(firstCards(keeper, [101, 106, 107, 112])).toEqual(['555 666', '555 666', '666 555', '666 555']);
  });
});

describe('unsaved values and a move', () => {
  async function partKeyed(start = unscoredContest(12)) {
    const keeper = scorekeeper(withCards(start, 'Chicken', 105, times(3, '999')));
    await keeper.openBox('Chicken', 105);
    keeper.key('888 77');
    return keeper;
  }
  const on = (box, table = 1) => [`${box}, table ${table}, seat 4: 888`, `${box}, table ${table}, seat 5: 77`];

  test('go with their box, through a restart, and come back with Undo', async () => {
    const keeper = await partKeyed();
    await keeper.move('box', ['Chicken', 105, 1], ['Chicken', 106, 1]);
    expect(keeper.cursor()).toBe('Chicken, box 106, table 1, seat 5');
    keeper.undo();
    await keeper.returnToKeying();
    expect(keeper.unsaved()).toEqual(on('Chicken, box 105'));
    keeper.restart();
    await keeper.move('box', ['Chicken', 105, 1], ['Ribs', 106, 1, 2]);
    expect(keeper.unsaved()).toEqual(on('Ribs, box 106', 2));
  });

  test('go with their box when it is the other one that is moved', async () => {
    const keeper = await partKeyed(withCards(unscoredContest(12), 'Chicken', 106, FULL, 2));
    await keeper.move('box', ['Chicken', 106, 1, 2], ['Chicken', 105, 1, 2]);
    expect(keeper.unsaved()).toEqual(on('Chicken, box 106'));
  });

  test('by judge, the row changes for the rest of the tray', async () => {
    const keeper = scorekeeper(unscoredContest(6));
    await keeper.openTray('Chicken', [105, 101]);
    await keeper.saveSlips('999 888');
    keeper.key('77');
    await keeper.move('box', ['Chicken', 105, 1], ['Chicken', 106, 1]);
    await keeper.saveSlips('7 666');
    expect(firstCards(keeper, [106, 101])).toEqual(['999 777', '888 666']);
    expect(keeper.cursor()).toBe('Chicken, box 106, table 1, seat 3');
  });

  test('stop a move that would land beneath them', async () => {
    const keeper = await partKeyed(withCards(unscoredContest(12), 'Chicken', 106, FULL));
    await expect(keeper.move('card', ['Chicken', 106, 4], ['Chicken', 105, 4])).rejects.toThrow(
      /box 105, table 1, seat 4 has scores/,
    );
  });

  test("follow a swap that was made from another table's box", async () => {
    const keeper = scorekeeper(withCards(unscoredContest(12), 'Chicken', 107, FULL, 2));
    await keeper.openTray('Chicken', [101, 102]);
    await keeper.saveSlips('555 666');
    await keeper.move('box', ['Chicken', 107, 1, 2], ['Chicken', 101, 1, 2]);
    expect(keeper.cursor()).toBe('Chicken, box 107, table 1, seat 2');
    expect(keeper.app.slipHolding(keeper.contest(), keeper.batch().cards[0]).teamIds).toHaveLength(2);
  });

  test('stop a move that would leave them behind', async () => {
    const keeper = scorekeeper(unscoredContest(6));
    await keeper.openTray('Chicken', [105, 101]);
    await keeper.saveSlips('999 888');
    keeper.key('77');
    await expect(keeper.move('box', ['Chicken', 105, 1], ['Ribs', 105, 1])).rejects.toThrow(
      /seat 2 has scores that are not saved/,
    );
    expect(firstCards(keeper, [105])).toEqual(['999 - -']);
  });
});

describe('a ruled box', () => {
  const ruled = (contest, box, ruling) => setRuling(contest, boxRef(contest, 'Ribs', box), ruling);

  test.each([
    ['Lift the ruling', [], []],
    ['Keep the ruling', ['noTurnIn'], ['Ruled No turn-in, so it scores 0, but it has 6 cards.']],
  ])('keyed or moved onto asks first: %s', async (answer, rulings, toCheck) => {
    const keying = scorekeeper(ruled(contestOf({ Ribs: [FULL, ''] }), 102, NO_TURN_IN), answer);
    await keying.openBox('Ribs', 102);
    await keying.saveSlips(FULL);
    const moving = scorekeeper(ruled(contestOf({ Ribs: [FULL, ''] }), 102, NO_TURN_IN), answer);
    await moving.move('box', ['Ribs', 101, 1], ['Ribs', 102, 1]);
    for (const keeper of [keying, moving]) {
      expect(cardsOn(keeper.contest(), 'Ribs', 102)).toBe(FULL);
      expect(keeper.rulings('Ribs', 102)).toEqual(rulings);
      expect(thingsToCheck(keeper.contest()).map(({ message }) => message)).toEqual(toCheck);
    }
  });

  test('keeps the typing where the question is cancelled', async () => {
    const keeper = scorekeeper(ruled(contestOf({ Ribs: [''] }), 101, NO_TURN_IN));
    await keeper.openBox('Ribs', 101);
    await keeper.saveSlips('987');
    expect(keeper.unsaved()).toEqual(['Ribs, box 101, table 1, seat 1: 987']);
  });

  test.each([
    ['Move the penalty too', [[], ['penalty']]],
    ['Leave the penalty', [['penalty'], []]],
  ])('that is swapped asks about its penalty: %s', async (answer, rulings) => {
    const keeper = scorekeeper(ruled(contestOf({ Ribs: [FULL, times(6, '888')] }), 101, PENALTY), answer);
    await keeper.move('box', ['Ribs', 102, 1], ['Ribs', 101, 1]);
    expect([101, 102].map((box) => keeper.rulings('Ribs', box))).toEqual(rulings);
  });
});

describe('going back to a card', () => {
  test('keeps its values until each is keyed over', async () => {
    const keeper = scorekeeper(unscoredContest(2));
    await keeper.openBox('Chicken', 101);
    keeper.key('987 65');
    const values = () => keeper.unsaved().map((card) => card.split(': ')[1]);
    await keeper.app.goToCard(keeper.batch().cards[0]);
    expect(values()).toEqual(['987', '65']);
    keeper.key('5');
    await keeper.app.chooseJudge(keeper.batch(), keeper.batch().cards[1].judgeId);
    expect(values()).toEqual(['587', '65']);
    keeper.key('778 9');
    expect(values()).toEqual(['587', '778', '9']);
  });

  test('after "Open existing cards" is no duplicate, and by judge stays by judge', async () => {
    for (const order of ['box', 'judge']) {
      const keeper = scorekeeper(contestOf({ Ribs: [FULL, FULL, ''] }), 'Open existing cards');
      await keeper.openKeying();
      await keeper.app.chooseOrder(order);
      if (order === 'judge') keeper.app.chooseTable(1);
      await keeper.tapBoxes([101]);
      await keeper.app.goToCard(keeper.batch().cards[0]);
      await keeper.saveSlips('777');
      expect([keeper.titles(), keeper.state().order]).toEqual([['Duplicate card'], order]);
      expect(firstCards(keeper, [101], 'Ribs')).toEqual(['777 999']);
      keeper.undo();
      expect(cardsOn(keeper.contest(), 'Ribs', 101)).toBe(FULL);
    }
  });
});

describe('values that a restart left unsaved', () => {
  async function interrupted(start, ...answers) {
    const keeper = scorekeeper(start, ...answers);
    await keeper.openKeying(cardRef(start, 'Ribs', 101, 6));
    keeper.key('777');
    keeper.restart();
    return keeper;
  }

  test('are named by Finalize, with all else that is open', async () => {
    const keeper = await interrupted(contestOf({ Ribs: [`${times(5, '999')} 959`] }));
    await keeper.app.askToFinalize();
    expect(keeper.asked[0].message).toMatch(
      /^1 card of Ribs, box 101 is not saved.*\s+1 thing to check.*\s+6 cards have not been verified/,
    );
    expect([keeper.contest().finalized, keeper.unsaved().length]).toEqual([false, 1]);
  });

  test('put the numbers on paper, as a saved card does', async () => {
    const keeper = await interrupted(unscoredContest(5));
    await keeper.app.askToShuffle();
    keeper.app.editContest((contest) => removeTeam(contest, contest.teams[4].id));
    expect([keeper.titles(), nextKnownNumber(keeper.contest())]).toEqual([['Shuffle numbers that are on paper?'], 106]);
  });

  test('are named before the contest is shared', async () => {
    const keeper = await interrupted(contestOf({ Ribs: [FULL] }), undefined, 'Share anyway');
    await keeper.app.exportContest(keeper.contest());
    expect([keeper.asked[0].message, keeper.shared]).toEqual([
      expect.stringMatching(/^1 card of Ribs, box 101 is not saved/),
      [],
    ]);
    await keeper.app.exportContest(keeper.contest());
    expect(keeper.shared).toHaveLength(1);
  });

  test('keep their seat and their team in the contest, and are not taken for a lost card', async () => {
    const keeper = await interrupted(contestOf({ Ribs: [times(5, '999')] }));
    const { judges, teams } = keeper.contest();
    const attempts = [
      () => keeper.app.editContest((contest) => removeJudges(contest, [judges[5]])),
      () => keeper.app.editContest((contest) => removeTeam(contest, teams[0].id)),
      () => keeper.app.averageLostCards(cardRef(keeper.contest(), 'Ribs', 101, 6), [teams[0].id]),
    ];
    attempts.push(() =>
      keeper.app.editContest((contest) => changeRules(contest, { ...contest.rules, judgesPerEntry: 5 })),
    );
    for (const attempt of attempts) expect(attempt).toThrow('Unsaved scores would be lost');
    expect(keeper.unsaved()).toEqual(['Ribs, box 101, table 1, seat 6: 777']);
  });
});
