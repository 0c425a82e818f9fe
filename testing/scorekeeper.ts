import { describeCard, entryOf } from '../src/contest/entries';
import { cursorCard } from '../src/contest/keying/batch';
import { boxRef, cardRef, cardsOn } from './contests';
import { deviceWith } from './stores';

/** A scorekeeper who gives these answers in turn, and cancels any further question. */
export function scorekeeper(start, ...answers) {
  const device = deviceWith(start, () => answers.shift());
  const contest = () => device.app.currentContest();
  const state = () => device.app.keyingState();
  const teamId = (box) => boxRef(start, start.categories[0].name, box).teamId;
  const tapBoxes = async (boxes) => {
    for (const box of boxes) await device.app.chooseBox(teamId(box));
  };
  const helpers = {
    contest,
    state,
    tapBoxes,
    titles: () => device.asked.map(({ title }) => title),
    batch: () => state().step.batch,
    cursor: () => describeCard(contest(), cursorCard(state().step.batch)),
    unsaved: () =>
      device.app
        .unsavedIn(contest())
        .map((card) => `${describeCard(contest(), card)}: ${Object.values(card.values).join('')}`),
    rulings: (category, box) => entryOf(contest(), boxRef(start, category, box)).rulings.map(({ kind }) => kind),
    async openBox(category, box) {
      await device.openKeying({ categoryId: boxRef(start, category, box).categoryId });
      await tapBoxes([box]);
    },
    async openTray(category, boxes) {
      if (device.screens.length === 0) await device.openKeying({ categoryId: boxRef(start, category, 101).categoryId });
      await device.app.chooseOrder('judge');
      device.app.chooseTable(1);
      await helpers.tapTray(boxes);
    },
    async tapTray(boxes) {
      const { tray, was } = state().step;
      device.app.showTray({ ...tray, teamIds: [] }, was);
      await tapBoxes(boxes);
      await device.app.startTray(state().step);
    },
    async saveSlips(...slips) {
      for (const slip of slips) {
        device.key(slip);
        await device.app.save();
      }
    },
    changeTray: () => device.app.changeTray(device.app.slipHolding(contest(), helpers.batch().cards[0])),
    async move(scope, from, to) {
      const refs = { from: cardRef(start, ...from), to: cardRef(start, ...to) };
      const made = await device.app.makeMove({
        scope,
        ...refs,
        tray: device.app.slipHolding(contest(), refs.from).teamIds,
      });
      if (device.screens.length > 0) await device.returnToKeying();
      return made;
    },
  };
  return Object.assign(device, helpers);
}

export const firstCards = (keeper, boxes, category = 'Chicken') =>
  boxes.map((box) => cardsOn(keeper.contest(), category, box).slice(0, 7));
