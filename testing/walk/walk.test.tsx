// A seeded random walk through the real stores, checked after every step.
import { expect, test } from '@jest/globals';

import { entryOf, storedEntries } from '../../src/contest/entries';
import { writeContestFile } from '../../src/contest/file/write';
import { historyOf } from '../../src/contest/history/events';
import { findById } from '../../src/contest/lookup';
import { rulesWith, seededRandom, unscoredContest } from '../contests';
import { shufflerFrom } from '../random';
import { runs } from '../soak';
import { deviceWith } from '../stores';
import { keyedIn, Paper, spell } from './paper';
import { stepsOf } from './steps';

const SEEDS = runs(6, 60);
const STEPS = 400;

const cardsById = (contest) =>
  new Map(
    storedEntries(contest).flatMap(({ entry, ...box }) =>
      entry.cards.map((card) => [
        card.id,
        { spelt: spell({ ...box, ...card, ...(card.averaged && { values: {} }) }), averaged: card.averaged },
      ]),
    ),
  );

function expectLogged(before, after) {
  expect(after.changes.slice(0, before.changes.length)).toEqual(before.changes);
  const events = historyOf(after).slice(historyOf(before).length);
  const [was, is] = [cardsById(before), cardsById(after)];
  const changed = [...new Set([...was.keys(), ...is.keys()])].filter((id) =>
    was.has(id) ? was.get(id).spelt !== is.get(id)?.spelt : is.get(id).averaged,
  );
  expect(events.map(({ cardId }) => cardId)).toEqual(expect.arrayContaining(changed));

  const ruledBoxes = [...storedEntries(before), ...storedEntries(after)]
    .filter((box) => JSON.stringify(entryOf(before, box).rulings) !== JSON.stringify(entryOf(after, box).rulings))
    .map(({ categoryId, teamId }) => ({
      category: findById(before.categories, categoryId).name,
      turnInNumber: (findById(after.teams, teamId) ?? findById(before.teams, teamId)).turnInNumber,
    }));
  expect(events.map(({ box }) => box)).toEqual(expect.arrayContaining(ruledBoxes));
}

/** All but the log, with the entries in a fixed order. */
function contentOf(contest) {
  const { scoreCards, rulings, ...rest } = JSON.parse(writeContestFile({ ...contest, changes: [], updatedAt: '' }));
  return { ...rest, records: [...scoreCards, ...rulings].map((record) => JSON.stringify(record)).sort() };
}

async function walk(seed, taken) {
  const random = seededRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const shuffled = shufflerFrom(random);
  const rules = rulesWith({ judgesPerEntry: 3, allowedValues: [7, 8, 9] }, ['Ribs', 'Pork']);
  const device = deviceWith(
    unscoredContest(7, { rules, seed }),
    ({ choices }) => pick([...choices, ...choices, {}]).label,
  );
  const paper = new Paper();
  const steps = stepsOf(device, paper, { pick, shuffled, random });
  const contest = () => device.app.currentContest();
  const numbersOnPaper = new Set();

  async function checked(name, act) {
    const before = contest();
    device.asked.length = 0;
    try {
      await act();
    } catch (error) {
      if (!('reason' in error)) throw error;
      expect(contest()).toBe(before);
    }
    const after = contest();
    if (after !== before) taken.add(name);
    // Typed values go only with a yes to a question that says so.
    if (device.asked.some(({ label, message }) => label === 'Discard' || (label && /discards/.test(message))))
      paper.unsaved = [];
    if (after.finalized) while (device.screens.length > 0) device.app.closeKeying(device.screens.pop());
    else await (device.screens.length > 0 ? device.returnToKeying() : device.openKeying());

    expect(device.app.unsavedIn(after).map(spell).sort()).toEqual(paper.unsaved.filter(isNews).map(spell).sort());
    paper.unsaved = paper.unsaved.filter(isNews);
    expect(keyedIn(after).map(spell).sort()).toEqual(paper.saved.map(spell).sort());
    expectLogged(before, after);
    if (before.finalized && name !== 'reopen') expect(contentOf(after)).toEqual(contentOf(before));
    if (name === 'add a team' && after !== before)
      expect(numbersOnPaper).not.toContain(after.teams.at(-1).turnInNumber);
  }

  /** Keying a card exactly as it is saved leaves nothing to save. */
  const isNews = (card) =>
    !storedEntries(contest()).some(({ entry, ...box }) =>
      entry.cards.some((saved) => spell({ ...box, ...saved }) === spell(card)),
    );

  await device.openKeying();
  for (let count = 0; count < STEPS; count += 1) {
    const [, name, act] = pick(steps().flatMap((step) => Array(step[0] * 2).fill(step)));
    const before = { content: contentOf(contest()), saved: paper.saved, unsaved: paper.unsaved };
    device.app.dismissNotice();
    try {
      await checked(name, act);
      if (device.app.usePrompts.getState().notice && random() < 0.3) {
        paper.saved = before.saved;
        if (name === 'move') paper.unsaved = before.unsaved;
        await checked('undo', device.undo);
        expect(contentOf(contest())).toEqual(before.content);
      }
    } catch (error) {
      error.message = `Seed ${seed}, step ${count}, ${name}: ${error.message}`;
      throw error;
    }
    for (const { teamId } of paper.saved) numbersOnPaper.add(findById(contest().teams, teamId).turnInNumber);
  }
}

test('no typed value vanishes, each card sits where its paper says, History misses nothing, Undo is exact and Final is final', async () => {
  const taken = new Set();
  for (let seed = 1; seed <= SEEDS; seed += 1) await walk(seed, taken);
  const changes = [
    'save',
    'move',
    'change the tray',
    'delete a card',
    'lose a card',
    'penalise',
    'renumber',
    'remove a team',
    'change the rules',
    'reopen',
    'undo',
    'restart',
  ];
  expect([...taken]).toEqual(expect.arrayContaining(changes));
});
