import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  boxRef,
  cardRef,
  cardsOn,
  contestOf,
  context,
  testContext,
  times,
  unscoredContest,
  valuesOf,
  withCards,
} from '../../../testing/contests';
import { Refusal, rehearse } from '../../base/refusal';
import { deleteCard, fillLostCard, reviseCard, saveCards } from '../cards/cardEdits';
import { moveCards, planMove } from '../cards/cardMoves';
import { liftRuling, NO_TURN_IN, setRuling } from '../cards/rulings';
import { verifyCard } from '../cards/verification';
import { textOf } from '../differences';
import { cardAt, storedEntries, tableOfEntry } from '../entries';
import { contestFromJson } from '../file/read';
import { contestAsJson } from '../file/write';
import { changeRulesAndSeats } from '../rules/ruleEdits';
import { removeTeam } from '../teams/teamEdits';
import { replayed } from './derive';
import { historyOf } from './events';
import { packChanges, unpackChanges } from './packed';
import { inheritEntries, recordEdit } from './record';
import { describeEvent } from './wording';

const edited = (contest, edit, by = context) => recordEdit(contest, edit(contest), by);
const madeBy = (before, after) => after.changes.slice(before.changes.length);
const throughJson = (data) => JSON.parse(JSON.stringify(data));

/** The entries, in no order. */
const contentOf = (contest) =>
  storedEntries(contest)
    .map(({ entry, ...ref }) => textOf([ref, entry.cards.map(textOf).sort(), entry.rulings, [...entry.checked].sort()]))
    .sort();

test('a correction, a delete and its Undo each name the change that they replace', () => {
  const keyed = contestOf({ Ribs: ['987'] });
  const ref = cardRef(keyed, 'Ribs', 101, 1);
  const corrected = edited(keyed, (contest) => reviseCard(contest, { ...ref, values: valuesOf(keyed.rules, '977') }));
  const deleted = edited(corrected, (contest) => deleteCard(contest, ref));
  const { changes } = edited(deleted, () => corrected);
  assert.deepEqual(
    changes.map(({ kind }) => kind),
    ['card', 'card', 'withdrawal', 'card'],
  );
  assert.deepEqual(
    changes.map(({ replaces }) => replaces),
    [[], ...changes.slice(0, -1).map(({ id }) => [id])],
  );
});

test('a verification holds only for the change that it checked', () => {
  const keyed = contestOf({ Ribs: ['987'] });
  const ref = cardRef(keyed, 'Ribs', 101, 1);
  const paper = (card) => ({ ...ref, values: valuesOf(keyed.rules, card) });
  const verified = edited(keyed, (contest) => verifyCard(contest, paper('987')), testContext(5));
  const corrected = edited(keyed, (contest) => reviseCard(contest, paper('977')), testContext(6));
  const joined = replayed({ ...keyed, changes: [...corrected.changes, ...madeBy(keyed, verified)] });
  assert.equal(cardAt(verified, ref).verified, 'ok');
  assert.deepEqual([cardsOn(joined, 'Ribs', 101), cardAt(joined, ref).verified], ['977 - - - - -', 'no']);
});

test('an average is not stored, and follows its box with no change of its own', () => {
  const keyed = contestOf({ Ribs: ['999'] });
  const filled = edited(keyed, (contest) => fillLostCard(contest, cardRef(keyed, 'Ribs', 101, 2), context));
  const revised = edited(filled, (contest) =>
    reviseCard(contest, { ...cardRef(keyed, 'Ribs', 101, 1), values: valuesOf(keyed.rules, '777') }),
  );
  assert.equal(madeBy(keyed, filled)[0].values, null);
  assert.deepEqual([madeBy(filled, revised).length, cardsOn(revised, 'Ribs', 101)], [1, '777 777 - - - -']);
});

test("a file's own idea of an average is kept", () => {
  const file = throughJson(contestAsJson(contestOf({ Ribs: [`${times(5, '999')} 555`] })));
  file.scoreCards[5].averaged = true;
  assert.equal(cardsOn(replayed(contestFromJson(file)), 'Ribs', 101), `${times(5, '999')} 555`);
});

test('a box stays tied to the table of its first card, whatever the order of the changes', () => {
  const contest = withCards(withCards(unscoredContest(12), 'Ribs', 101, '999', 2), 'Ribs', 101, '888 888');
  const reversed = replayed({ ...contest, changes: [...contest.changes].reverse() });
  assert.equal(tableOfEntry(reversed, boxRef(contest, 'Ribs', 101)), 2);
});

test('History still names a team that was removed', () => {
  const keyed = contestOf({ Ribs: ['', '987'] });
  const removed = edited(keyed, (contest) => removeTeam(contest, keyed.teams[1].id));
  assert.equal(describeEvent(historyOf(removed)[0], removed).lines[0], 'Ribs, box 102, table 1, seat 1');
});

test('two devices give the same data the same ids, and different data different ones', () => {
  const idsOf = (cards) => {
    const file = throughJson(contestAsJson(keyed));
    file.scoreCards.reverse().forEach((card, index) => (card.values = valuesOf(keyed.rules, cards.split(' ')[index])));
    return contestFromJson({ ...file, schemaVersion: 1, changes: undefined }).changes.map(({ id }) => id);
  };
  const keyed = contestOf({ Ribs: ['999 888'] });
  const [ours, theirs] = [idsOf('888 999'), idsOf('888 777')];
  assert.deepEqual(
    inheritEntries({ ...keyed, changes: [] })
      .changes.map(({ id }) => id)
      .reverse(),
    ours,
  );
  assert.deepEqual([ours[0] === theirs[0], ours[1] === theirs[1]], [true, false]);
});

test('after any edits, the changes alone give the entries: packed, exported, or in another order', () => {
  const start = unscoredContest(7);
  const place = fc
    .tuple(
      fc.constantFrom('Ribs', 'Pork'),
      fc.integer({ min: 101, max: 102 }),
      fc.integer({ min: 1, max: 4 }),
      fc.constantFrom(1, 1, 2),
    )
    .map((at) => cardRef(start, ...at));
  const values = fc.constantFrom('999', '857', '176').map((card) => valuesOf(start.rules, card));
  const key = (contest, ref, scores) =>
    cardAt(contest, ref)
      ? reviseCard(contest, { ...ref, values: scores })
      : saveCards(contest, [{ ...ref, values: scores }], context);
  const move = (scope) => (contest, from, _, to) =>
    cardAt(contest, from)
      ? moveCards(contest, planMove(contest, { scope, from, to, tray: start.teams.map(({ id }) => id) }))
      : contest;
  const rules = (change) => (contest) =>
    changeRulesAndSeats(
      contest,
      { ...start.rules, ...change },
      change.judgesPerEntry < contest.rules.judgesPerEntry ? [1, 2, 3] : [],
    );
  const edit = fc.constantFrom(
    ...Array(6).fill(key),
    ...['card', 'box', 'slip'].map(move),
    ...[{}, { judgesPerEntry: 3 }, { allowedValues: [5, 7, 8, 9] }].map(rules),
    deleteCard,
    (contest, ref, scores) => verifyCard(contest, { ...ref, values: scores }),
    (contest, ref) => fillLostCard(contest, ref, context),
    (contest, ref) => setRuling(contest, ref, NO_TURN_IN),
    (contest, ref) => setRuling(contest, ref, { kind: 'penalty', criteria: ['taste'] }),
    (contest, ref) => liftRuling(contest, ref, 'noTurnIn'),
  );
  const steps = fc.array(fc.tuple(edit, place, values, place, fc.nat(4)), { minLength: 40, maxLength: 60 });

  const property = fc.property(steps, (series) => {
    let contest = start;
    for (const [change, ref, scores, to, roll] of series) {
      const before = contest;
      const wanted = rehearse(() => change(before, ref, scores, to));
      if (wanted instanceof Refusal) continue;
      contest = recordEdit(before, wanted, context);
      assert.deepEqual(contentOf(contest), contentOf(wanted));
      if (roll > 0) continue;
      contest = recordEdit(contest, before, context);
      assert.deepEqual(contentOf(contest), contentOf(before));
    }
    const unpacked = unpackChanges(throughJson(packChanges(contest.changes)));
    assert.deepEqual(unpacked, contest.changes);
    assert.deepEqual(contentOf(replayed({ ...contest, changes: unpacked.reverse() })), contentOf(contest));
    assert.deepEqual(contestFromJson(throughJson(contestAsJson(contest))).changes, contest.changes);
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});
