import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  cardRef,
  cardsOn,
  contestOf,
  context,
  scoredContest,
  times,
  unscoredContest,
  valuesOf,
  withCards,
} from '../../../testing/contests';
import { Refusal } from '../../base/refusal';
import { cardAt, storedEntries } from '../entries';
import { historyOf } from '../history/events';
import { recordEdit } from '../history/record';
import { describeEvent } from '../history/wording';
import type { Contest } from '../types';
import { deleteCard, fillLostCard } from './cardEdits';
import { boxWithTwoTables, moveCards, type MoveScope, planMove } from './cardMoves';
import { verifyCard } from './verification';

type Place = [category: string, box: number, seat: number, table?: number];

const everyBox = ({ teams }: Contest) => teams.map(({ id }) => id);

const plan = (contest: Contest, scope: MoveScope, from: Place, to: Place) =>
  planMove(contest, { scope, from: cardRef(contest, ...from), to: cardRef(contest, ...to), tray: everyBox(contest) });

const move = (...args: Parameters<typeof plan>) => moveCards(args[0], plan(...args));

test('a card moves to an empty place, is logged as a move, and needs verifying again', () => {
  const keyed = contestOf({ Ribs: ['987', ''], Pork: [] });
  const contest = verifyCard(keyed, { ...cardRef(keyed, 'Ribs', 101, 1), values: valuesOf(keyed.rules, '987') });
  const moved = recordEdit(contest, move(contest, 'card', ['Ribs', 101, 1], ['Pork', 102, 3]), context);
  assert.equal(cardsOn(moved, 'Ribs', 101), times(6, '-'));
  assert.equal(cardAt(moved, cardRef(moved, 'Pork', 102, 3)).verified, 'no');
  assert.deepEqual(
    historyOf(moved).map((event) => describeEvent(event, moved)),
    [
      {
        title: 'Card moved',
        lines: [
          'From Ribs, box 101, table 1, seat 1',
          'To Pork, box 102, table 1, seat 3',
          'Scores: appearance 9, taste 8, tenderness 7',
        ],
      },
    ],
  );
});

test('cards swap within a full box', () => {
  const moved = move(contestOf({ Ribs: ['555 666 777 888 999 987'] }), 'card', ['Ribs', 101, 1], ['Ribs', 101, 6]);
  assert.equal(cardsOn(moved, 'Ribs', 101), '987 666 777 888 999 555');
});

test('a real card takes the place of an averaged one', () => {
  const keyed = contestOf({ Ribs: ['777', '999 999'] });
  const contest = fillLostCard(keyed, cardRef(keyed, 'Ribs', 102, 3), context);
  const moved = move(contest, 'card', ['Ribs', 101, 1], ['Ribs', 102, 3]);
  assert.deepEqual(
    [101, 102].map((box) => cardsOn(moved, 'Ribs', box)),
    [times(6, '-'), '999 999 777 - - -'],
  );
});

test('boxes from two tables swap whole, and a box can change its table', () => {
  const contest = withCards(withCards(unscoredContest(12), 'Ribs', 101, times(6, '777')), 'Ribs', 102, '999', 2);
  const swapped = move(contest, 'box', ['Ribs', 101, 1], ['Ribs', 102, 1]);
  assert.equal(cardsOn(swapped, 'Ribs', 101, 2), '999 - - - - -');
  assert.equal(cardsOn(swapped, 'Ribs', 102), times(6, '777'));
  assert.equal(cardsOn(move(contest, 'box', ['Ribs', 101, 1], ['Ribs', 101, 1, 2]), 'Ribs', 101, 2), times(6, '777'));
});

test('a box that was split over two numbers joins up', () => {
  const keyed = contestOf({ Ribs: ['999', '555 888'] });
  const contest = deleteCard(keyed, cardRef(keyed, 'Ribs', 102, 1));
  assert.equal(cardsOn(move(contest, 'box', ['Ribs', 102, 2], ['Ribs', 101, 2]), 'Ribs', 101), '999 888 - - - -');
});

test('a whole slip moves to a free seat, or swaps with the slip there', () => {
  const contest = contestOf({ Ribs: ['555 666', '777 888'] });
  const boxes = (seat: number) =>
    [101, 102].map((box) => cardsOn(move(contest, 'slip', ['Ribs', 101, 1], ['Ribs', 101, seat]), 'Ribs', box));
  assert.deepEqual(boxes(2), ['666 555 - - - -', '888 777 - - - -']);
  assert.deepEqual(boxes(3), ['- 666 555 - - -', '- 888 777 - - -']);
});

test('a move that mixes tables is pointed out, and one that overfills a box is refused', () => {
  const contest = withCards(withCards(unscoredContest(12), 'Ribs', 101, times(6, '777')), 'Ribs', 102, '999 999', 2);
  const mixing = plan(contest, 'card', ['Ribs', 101, 1], ['Ribs', 102, 3]);
  assert.equal(boxWithTwoTables(moveCards(contest, mixing), mixing).teamId, contest.teams[1].id);
  assert.throws(() => move(contest, 'card', ['Ribs', 102, 1, 2], ['Ribs', 101, 1, 2]), /One card too many/);
});

test('no series of moves loses, copies or alters a card, or overfills a box', () => {
  const whole = scoredContest(8);
  const start = { ...whole, entries: new Map([...whole.entries].slice(0, 1)) };
  const cardsOf = (contest: Contest) =>
    storedEntries(contest)
      .flatMap(({ entry }) => entry.cards.map(({ id, values }) => JSON.stringify([id, values])))
      .sort();
  const target = fc.tuple(
    fc.constantFrom('Chicken', 'Ribs'),
    fc.integer({ min: 101, max: 108 }),
    fc.integer({ min: 1, max: 6 }),
    fc.constantFrom(1, 2),
  );
  const moves = fc.array(fc.tuple(fc.constantFrom<MoveScope>('card', 'box', 'slip'), fc.nat(47), target), {
    minLength: 5,
  });
  const property = fc.property(moves, (series) => {
    let contest: Contest = start;
    for (const [scope, index, to] of series) {
      const places = storedEntries(contest).flatMap(({ entry, ...box }) =>
        entry.cards.map(({ judgeId }) => ({ ...box, judgeId })),
      );
      try {
        const asked = { scope, from: places[index], to: cardRef(contest, ...to), tray: everyBox(contest) };
        contest = moveCards(contest, planMove(contest, asked));
      } catch (error) {
        assert.ok(error instanceof Refusal);
      }
    }
    assert.deepEqual(cardsOf(contest), cardsOf(start));
    for (const { entry } of storedEntries(contest)) {
      assert.ok(entry.cards.length <= 6);
      assert.equal(new Set(entry.cards.map(({ judgeId }) => judgeId)).size, entry.cards.length);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
