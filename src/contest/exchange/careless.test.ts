import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { boxRef, cardRef, rulesWith, times, unscoredContest } from '../../../testing/contests';
import { phoneWith, throughFile } from '../../../testing/crew';
import { setRuling } from '../cards/rulings';
import { conflictsShown, conflictTitle } from '../conflicts/wording';
import { phoneName } from '../crew/crew';
import { takeLead } from '../crew/crewEdits';
import { isKeyedElsewhere } from '../crew/secondKeying';
import { cardAt, entryOf } from '../entries';
import { historyOf } from '../history/events';
import { itemsOf } from '../kit/parts';
import { differenceFromSlips } from '../kit/printedSlips';
import { withPrinted } from '../kit/reprints';
import { shiftBox } from '../plan/planEdits';
import { finalize } from '../progress';
import { setDoubleBlind } from '../teams/doubleBlind';
import { renumberTeam } from '../teams/teamEdits';
import { setCounts } from '../votes/counts';
import { describeUnsent, needsAnswer } from './legs';
import { mergeCopies, mergeFile } from './mergeCopies';
import { describeMerge } from './news';
import { withArrivals } from './receive';

const NINES = times(6, '999');

const chickenFor = (teams: number) => unscoredContest(teams, { rules: rulesWith({}, ['Chicken']) });

function crew(contest = chickenFor(2)) {
  const lead = phoneWith(contest);
  return { lead, helper: lead.invite('Ann') };
}

const seat = (contest, number: number) => cardRef(contest, 'Chicken', 101, number);
const renumber = (contest) => renumberTeam(contest, contest.teams[0].id, 150);

describe('one invitation, taken twice', () => {
  function twins() {
    const { lead, helper } = crew();
    const twin = phoneWith();
    twin.take(phoneWith(lead.contest).send(helper.id));
    return { lead, helper, twin };
  }

  test('makes two keyers, who verify each other and cannot see each other’s values', () => {
    const { lead, helper, twin } = twins();
    helper.key('Chicken', 101, '999 888');
    twin.key('Chicken', 101, '999');
    for (const phone of [helper, twin]) phone.exchange(lead);
    const card = cardAt(lead.contest, seat(lead.contest, 1));
    assert.deepEqual([card.verified, phoneName(lead.contest, card.keyedBy)], ['ok', 'Ann']);
    assert.deepEqual(
      [helper, twin].map(({ contest }) => isKeyedElsewhere(contest, seat(contest, 2))),
      [false, true],
    );
  });

  test('loses nothing when the first copy is brought back into the second', () => {
    const { lead, helper, twin } = twins();
    helper.key('Chicken', 101, '999 888');
    twin.contest = withArrivals(twin.contest, helper.contest.changes);
    assert.equal(describeUnsent(twin.contest, undefined), '2 cards');
    twin.exchange(lead);
    assert.equal(entryOf(lead.contest, seat(lead.contest, 1)).cards.length, 2);
  });
});

describe('a phone that takes the lead', () => {
  test('doubts only the cards that the old lead lacked when it changed a number', () => {
    const { lead, helper } = crew();
    lead.key('Chicken', 101, '999');
    helper.key('Chicken', 101, '- 888');
    helper.exchange(lead);
    helper.key('Chicken', 101, '- - 777');
    lead.edit(renumber);
    const spare = phoneWith(throughFile(lead.contest));
    helper.exchange(spare);
    spare.record(takeLead);
    const held = spare.contest.conflicts.flatMap(({ changes }) => changes.filter(({ kind }) => kind === 'card'));
    assert.deepEqual(
      held.map(({ values }) => values.taste),
      [7],
    );
  });

  test('holds a card that was keyed under an old number even before it takes the lead', () => {
    const { lead, helper } = crew();
    helper.key('Chicken', 101, '999');
    lead.edit(renumber);
    const file = throughFile(lead.contest);
    const spare = phoneWith(file);
    spare.take(helper.send(lead.id));
    assert.deepEqual(
      [spare.conflicts(), phoneWith(mergeFile(helper.contest, file)).conflicts()],
      [['renumbered'], ['renumbered']],
    );
  });

  test('asks for a later setup that came with no card', () => {
    const { lead, helper } = crew();
    const spare = phoneWith(throughFile(lead.contest));
    lead.edit((contest) => ({ ...contest, name: 'Summer Smoke' }));
    helper.exchange(lead);
    const message = spare.take(helper.send(lead.id));
    assert.equal(needsAnswer(spare.contest, message), true);
    const before = spare.contest;
    spare.exchange(helper);
    assert.deepEqual(
      [spare.contest.name, describeMerge(before, spare.contest)],
      ['Summer Smoke', 'No new cards, setup updated'],
    );
  });

  test('keeps the file’s reasons for rulings, which it was not sent as a helper', () => {
    const { lead, helper } = crew();
    const [box, ruling] = [boxRef(lead.contest, 'Chicken', 101), { kind: 'disqualified', reason: 'Foil' } as const];
    lead.edit((contest) => setRuling(contest, box, ruling));
    helper.exchange(lead);
    assert.deepEqual(entryOf(mergeFile(helper.contest, throughFile(lead.contest)), box).rulings, [ruling]);
  });

  test('can still be exported after the old lead switched double-blind numbers off', () => {
    const { lead, helper } = crew();
    lead.edit((contest, now) => setDoubleBlind(contest, true, now));
    const spare = phoneWith(throughFile(lead.contest));
    lead.edit((contest, now) => setDoubleBlind(contest, false, now));
    helper.exchange(lead);
    spare.exchange(helper);
    assert.deepEqual(
      throughFile(spare.contest).teams.map(({ turnInNumber }) => turnInNumber),
      [101, 102],
    );
  });

  test('cannot reopen the old lead’s Final contest', () => {
    const { lead } = crew(chickenFor(1));
    const spare = phoneWith(throughFile(lead.contest));
    lead.key('Chicken', 101, NINES);
    lead.edit(finalize);
    spare.record(takeLead);
    assert.throws(() => lead.take(spare.send(lead.id)), { title: 'Spring Smoke is final' });
  });
});

test('a conflict over a vote names the team, never its turn-in number, and is not shown to a helper', () => {
  const plain = chickenFor(2);
  const vote = { id: 'vote', name: 'People’s Choice', countsForOverall: false, kind: 'votes' } as const;
  const contest = { ...plain, categories: [...plain.categories, vote] };
  const [lead, other] = [12, 21].map((count) => {
    const phone = phoneWith(contest);
    phone.edit((before) => setCounts(before, [{ categoryId: 'vote', teamId: plain.teams[0].id, count }]));
    return phone;
  });
  lead.contest = mergeCopies(lead.contest, other.contest);
  const titles = ({ contest }) => conflictsShown(contest).map((conflict) => conflictTitle(contest, conflict));
  assert.deepEqual([titles(lead), titles(lead.invite('Ann'))], [['People’s Choice, Ember Crew'], []]);
  lead.pick('21');
  assert.doesNotMatch(JSON.stringify(historyOf(lead.contest).map((line) => line.box)), /turnInNumber/);
});

test('a helper’s teams are linked to no record of its own directory', () => {
  const { lead, helper } = crew();
  lead.edit(renumber);
  const links = () => helper.contest.teams.map(({ directoryId }) => directoryId).join('');
  assert.equal(links(), '');
  helper.exchange(lead);
  assert.equal(links(), '');
});

test('a helper knows where a tray differs from its printed slips', () => {
  const plain = chickenFor(2);
  const box = boxRef(plain, 'Chicken', 101);
  const trays = [{ categoryId: box.categoryId, table: 1, teamIds: plain.teams.map(({ id }) => id) }];
  const { lead, helper } = crew({ ...plain, trays });
  lead.edit((contest) => shiftBox(withPrinted(contest, 'slips', itemsOf(contest, 'slips')), box, 1));
  helper.exchange(lead);
  assert.deepEqual(differenceFromSlips(helper.contest, helper.contest.trays[0]).printed, [101, 102]);
});
