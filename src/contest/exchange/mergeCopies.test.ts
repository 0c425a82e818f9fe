import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, cardRef, cardsOn, contestOf, times } from '../../../testing/contests';
import { phoneWith, throughFile } from '../../../testing/crew';
import { setRuling } from '../cards/rulings';
import { placeOf } from '../conflicts/wording';
import { cardAt, entryOf } from '../entries';
import { contestFromJson } from '../file/read';
import { contestAsJson } from '../file/write';
import { addTables, removeJudges } from '../judges/judgeEdits';
import { finalize, statusOf } from '../progress';
import { renumberTeam } from '../teams/teamEdits';
import { mergeCopies } from './mergeCopies';

const contest = contestOf({ Chicken: [times(6, '999'), '888'] });
const seat1 = cardRef(contest, 'Chicken', 102, 1);
const isSeat1 = (card) => card.teamId === seat1.teamId && card.judgeId === seat1.judgeId;

/** A version 1 file of the contest, after a change. */
function version1(change: (file) => unknown = () => {}) {
  const { changes, ...file } = structuredClone(contestAsJson(contest));
  change(file);
  return contestFromJson({ ...file, schemaVersion: 1 });
}

const named = (values) => values && { category: 'Chicken', turnInNumber: 102, table: 1, seat: 1, values };
function changeCard(file, taste: number | null, at?: string) {
  const card = file.scoreCards.find(isSeat1);
  const [before, after] = [card.values, taste && { ...card.values, taste }];
  file.scoreCards = file.scoreCards.flatMap((each) => (each !== card ? each : after ? { ...card, values: after } : []));
  if (at) file.history = [{ at, kind: 'card', cardId: card.id, before: named(before), after: named(after) }];
}

const NOON = '2027-05-15T18:00:00.000Z';
const outcomeOf = (merged) => [cardsOn(merged, 'Chicken', 102).slice(0, 3), (merged.conflicts ?? []).length];

function bothWays(a, b, expected) {
  for (const merged of [mergeCopies(a, b), mergeCopies(b, a)]) {
    assert.deepEqual(outcomeOf(merged), expected);
    assert.deepEqual(outcomeOf(throughFile(merged)), expected);
    for (const again of [a, b]) assert.equal(mergeCopies(merged, again), merged);
  }
}

test('the same keying in two files verifies nothing', () => {
  const own = version1();
  assert.equal(mergeCopies(own, version1()), own);
});

test('a card that two files keyed separately is verified', () => {
  const merged = mergeCopies(
    version1(),
    version1((file) => (file.scoreCards.find(isSeat1).id = 'another keying')),
  );
  assert.deepEqual(
    entryOf(merged, seat1).cards.map(({ verified }) => verified),
    ['ok'],
  );
  assert.equal(cardAt(throughFile(merged), seat1).verified, 'ok');
});

test('version 1 files that do not show which change came later are in conflict', () => {
  bothWays(
    version1(),
    version1((file) => changeCard(file, 7)),
    ['- -', 1],
  );
  bothWays(
    version1((file) => changeCard(file, 6, NOON)),
    version1((file) => changeCard(file, null, NOON.replace('18', '19'))),
    ['- -', 1],
  );
});

test('where a version 1 log shows it, the later change stands', () => {
  bothWays(
    version1(),
    version1((file) => changeCard(file, 7, NOON)),
    ['878', 0],
  );
  bothWays(
    version1(),
    version1((file) => changeCard(file, null, NOON)),
    ['- -', 0],
  );
});

test('a version 1 log decides nothing about values that it never saw, or a card that it never deleted', () => {
  const corrected = (file) => changeCard(file, 7, NOON);
  bothWays(
    version1((file) => changeCard(file, 6)),
    version1(corrected),
    ['- -', 1],
  );
  bothWays(
    version1(),
    version1((file) => [corrected(file), changeCard(file, null)]),
    ['888', 0],
  );
});

test('an export that was cut by hand takes no card away, and one that was altered is in conflict', () => {
  const whole = throughFile(contest);
  const altered = (taste: number | null) => {
    const file = structuredClone(contestAsJson(whole));
    changeCard(file, taste);
    return contestFromJson(file);
  };
  bothWays(whole, altered(null), ['888', 0]);
  bothWays(whole, altered(7), ['- -', 1]);
});

test('two copies’ rulings on one box are a conflict', () => {
  const [a, b] = ['noTurnIn', 'disqualified'].map((kind) => {
    const phone = phoneWith(contest);
    phone.edit((own) => setRuling(own, boxRef(own, 'Chicken', 102), { kind }));
    return phone;
  });
  a.contest = mergeCopies(a.contest, b.contest);
  assert.deepEqual(a.choices().sort(), ['Disqualified', 'No turn-in']);
  a.pick('Disqualified');
  assert.deepEqual([entryOf(a.contest, seat1).rulings, a.conflicts()], [[{ kind: 'disqualified' }], []]);
});

test('the first setup stands, and cards keyed under the other’s numbers are held', () => {
  const other = phoneWith(contest);
  other.edit((own) => renumberTeam(own, seat1.teamId, 205));
  other.key('Chicken', 205, '- 777');
  const merged = throughFile(mergeCopies(contest, other.contest));
  assert.deepEqual(
    merged.conflicts.map((each) => [each.kind, placeOf(merged, each)]),
    [['renumbered', { category: 'Chicken', turnInNumber: 102, table: 1, seat: 2 }]],
  );
});

test('cards from tables that each copy added for itself go to the same seats in one touch', () => {
  const blank = contestOf({ Chicken: [''] });
  const [a, b] = [1, 2].map(() => phoneWith(removeJudges(blank, blank.judges)));
  for (const phone of [a, b]) phone.edit((own, now) => addTables(own, 1, now));
  b.key('Chicken', 101, times(6, '999'));
  a.contest = throughFile(mergeCopies(a.contest, b.contest));
  a.pick('Put on today’s box 101');
  assert.equal(cardsOn(a.contest, 'Chicken', 101), times(6, '999'));
});

test('another contest, or a Final first copy, is refused', () => {
  assert.throws(() => mergeCopies(contest, { ...contest, id: 'other' }), {
    reason: /a different contest called Spring Smoke/,
  });
  const whole = contestOf({ Chicken: [times(6, '999'), times(6, '999')] });
  const final = finalize(whole);
  assert.equal(statusOf(mergeCopies(final, final)), 'final');
  assert.throws(() => mergeCopies(final, contest), { title: 'Spring Smoke is final' });
});
