// Drives the real stores without their screens, over storage that outlives a restart.
import { jest } from '@jest/globals';

import { memoryStorage } from '../src/db/memoryStorage';
import { testContext } from './contests';

// Holds no state, and would take most of a restart's time to load again.
const zod = jest.requireActual('zod');

const STORES = Object.entries({
  '.': ['prompts'],
  cards: ['lostCards', 'rulings'],
  contests: ['contests', 'finalize'],
  files: ['exportContest', 'importFile'],
  phones: ['conflicts', 'crew', 'exchange'],
  teams: ['directory', 'turnInNumbers'],
  keying: ['choosing', 'drafts', 'moves', 'opening', 'questions', 'saving', 'state', 'trays', 'values'],
}).flatMap(([subject, names]) => names.map((name) => `${subject}/${name}`));

/** A device with one contest open. `answer` is given each question, and returns the label to tap, if any. */
export function deviceWith(contest, answer) {
  const storage = memoryStorage();
  const { newId } = testContext(99);
  let clock = Date.parse(contest.createdAt);
  const device = {
    /** Every export of the stores. */
    app: undefined,
    asked: [],
    shared: [],
    subscribed: true,
    /** The keys of the keying screens that are open, the one in front last. */
    screens: [],

    launch() {
      jest.resetModules();
      jest.doMock('zod', () => zod);
      const editContext = () => ({ newId, now: new Date((clock += 1000)).toISOString() });
      jest.doMock('../src/services/deviceStorage', () => ({ mainStorage: storage }));
      jest.doMock('../src/services/editContext', () => ({ editContext }));
      jest.doMock('../src/services/haptics', () => ({ playHaptic() {} }));
      jest.doMock('../src/services/locale', () => ({ deviceLocale: 'en-US', deviceRegion: 'US' }));
      jest.doMock('../src/services/shareFile', () => ({ shareFile: async (file) => device.shared.push(file) }));
      jest.doMock('../src/stores/device/subscription', () => ({ isSubscribed: () => device.subscribed }));
      device.app = Object.assign({}, ...STORES.map((name) => jest.requireActual(`../src/stores/${name}`)));
      device.screens = [];
      device.app.usePrompts.subscribe(({ questions: [question] }, before) => {
        if (!question || question === before.questions[0]) return;
        const label = answer(question);
        device.asked.push({ title: question.title, message: question.message, label });
        queueMicrotask(() => question.settle(question.choices.find((choice) => choice.label === label)?.answer));
      });
    },

    restart() {
      device.launch();
      device.app.openContest(contest.id);
    },

    openKeying(target?) {
      device.screens.push(newId());
      return device.returnToKeying(target);
    },

    /** What the keying screen in front does whenever it shows again, or the contest changes. */
    returnToKeying: (target?) => device.app.showKeying(device.screens.at(-1), device.app.currentContest(), target),

    async leaveKeying() {
      device.app.closeKeying(device.screens.pop());
      if (device.screens.length > 0) await device.returnToKeying();
    },

    key: (cards: string) => [...cards.replaceAll(' ', '')].forEach((digit) => device.app.enterValue(Number(digit))),

    /** Taps the snackbar's Undo. */
    undo() {
      const { notice } = device.app.usePrompts.getState();
      device.app.dismissNotice();
      notice.action.run();
    },
  };
  device.launch();
  device.app.createContest(() => contest);
  return device;
}
