import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { encodeQR } from 'qr';

import {
  cardRef,
  cardsOn,
  rulesWith,
  scoredContest,
  seededRandom,
  times,
  unscoredContest,
  valuesOf,
} from '../../../testing/contests';
import { phoneWith, throughFile } from '../../../testing/crew';
import { standingsOf } from '../../scoring/standings';
import { deleteCard, reviseCard, saveCards } from '../cards/cardEdits';
import { setRuling } from '../cards/rulings';
import { verifyCard } from '../cards/verification';
import { cardsOutstanding } from '../crew/assignments';
import { leads } from '../crew/crew';
import { putPhone, takeLead } from '../crew/crewEdits';
import { cardAt, storedEntries } from '../entries';
import { finalize, gapsOf, reopen, statusOf } from '../progress';
import { changeRules, changeRulesAndSeats } from '../rules/ruleEdits';
import { generateContest } from '../setup/generate';
import { drawBlindNumbers } from '../teams/doubleBlind';
import { BLANK_TEAM } from '../teams/teamDetails';
import { addTeams, removeTeam, renumberTeam } from '../teams/teamEdits';
import { bytesOf, framesOf, isWhole, withFrame } from './frames';
import { describeUnsent } from './legs';
import { mergeFile } from './mergeCopies';
import { describeMerge } from './news';

const NINES = times(6, '999');

function crew(teams = 2, categories = ['Chicken']) {
  const lead = phoneWith(unscoredContest(teams, { rules: rulesWith({}, categories) }));
  return { lead, helper: lead.invite('Ann') };
}

const seat1 = (contest) => cardRef(contest, 'Chicken', 101, 1);
const correct = (card: string) => (contest) =>
  reviseCard(contest, { ...seat1(contest), values: valuesOf(contest.rules, card) });
const swapNumbers = (contest) => renumberTeam(contest, contest.teams[0].id, 102);

describe('an invitation', () => {
  test('has no name, contact detail, team number, reason or draw', () => {
    const plain = unscoredContest(3);
    const details = {
      name: 'Secret Smoke',
      captainName: 'Secret Lee',
      phone: '+18165550101',
      notes: 'Secret',
      site: 'Secret row',
    };
    const lead = phoneWith({
      ...plain,
      teams: plain.teams.map((team) => ({ ...team, ...details })),
      judges: plain.judges.map((judge) => ({ ...judge, name: 'Secret judge' })),
    });
    lead.edit(drawBlindNumbers);
    const box = { categoryId: plain.categories[0].id, teamId: plain.teams[0].id };
    lead.edit((contest) => setRuling(contest, box, { kind: 'disqualified', reason: 'Secret foil' }));
    const helper = lead.invite('Ann');
    assert.doesNotMatch(
      lead.send('a phone that has nothing'),
      new RegExp(`Secret|8165550101|teamNumber|${plain.drawSeed}`),
    );
    assert.deepEqual(
      helper.contest.teams.map(({ turnInNumber }) => turnInNumber),
      lead.contest.teams.map(({ turnInNumber }) => turnInNumber),
    );
  });

  test('lets a helper key, and nothing that is the lead’s', () => {
    const { helper } = crew();
    helper.key('Chicken', 101, '999');
    const refusal = { title: 'Only the lead phone can do this' };
    assert.throws(() => helper.edit(swapNumbers), refusal);
    assert.throws(() => helper.edit((contest) => setRuling(contest, seat1(contest), { kind: 'noTurnIn' })), refusal);
  });
});

describe('two phones', () => {
  test('that split the work and send it twice hold every card once', () => {
    const { lead, helper } = crew(1, ['Chicken', 'Pork']);
    lead.key('Chicken', 101, NINES);
    helper.key('Pork', 101, times(6, '888'));
    const [before, text] = [lead.contest, helper.send(lead.id)];
    lead.take(text);
    assert.equal(describeMerge(before, lead.contest), '6 new cards');
    const once = lead.contest;
    lead.take(text);
    assert.equal(lead.contest, once);
    helper.exchange(lead);
    for (const { contest } of [lead, helper]) {
      assert.deepEqual([cardsOn(contest, 'Chicken', 101), cardsOn(contest, 'Pork', 101)], [NINES, times(6, '888')]);
      assert.equal(statusOf(contest), 'scoring');
    }
  });

  test('that key everything verify it, all but a misread card', () => {
    const { lead, helper } = crew(1);
    lead.key('Chicken', 101, NINES);
    helper.key('Chicken', 101, '989 999 999 999 999 999');
    const before = lead.contest;
    helper.exchange(lead);
    assert.equal(describeMerge(before, lead.contest), 'No new cards, 5 verified, 1 to settle');
    assert.deepEqual([standingsOf(lead.contest).overall, gapsOf(lead.contest)], [[], []]);
    assert.throws(() => lead.edit(finalize));

    lead.pick('Appearance 9, Taste 8, Tenderness 9');
    helper.exchange(lead);
    for (const { contest } of [lead, helper]) {
      assert.equal(cardsOn(contest, 'Chicken', 101), '989 999 999 999 999 999');
      assert.equal(statusOf(contest), 'verified');
    }
  });

  test('count nothing as sent until the answer is seen', () => {
    const { lead, helper } = crew();
    let receipt = helper.take(lead.send(helper.id));
    helper.key('Chicken', 101, '999 888');
    lead.take(helper.send(lead.id));
    assert.equal(describeUnsent(helper.contest, receipt), '2 cards');
    receipt = helper.take(lead.send(helper.id));
    assert.equal(describeUnsent(helper.contest, receipt), undefined);
    assert.deepEqual(lead.take(helper.send(lead.id)).changes, []);
  });

  test('lose nothing when one goes back to an older copy and keys on', () => {
    const { lead, helper } = crew();
    const older = helper.contest;
    helper.key('Chicken', 101, '999 999');
    helper.exchange(lead);
    helper.contest = older;
    helper.key('Chicken', 102, '777 777');
    helper.exchange(lead);
    for (const { contest } of [lead, helper]) {
      assert.deepEqual(
        [101, 102].map((box) => cardsOn(contest, 'Chicken', box)),
        ['999 999 - - - -', '777 777 - - - -'],
      );
    }
  });

  test('leave a verified pair alone when the box is next touched, and delete both copies together', () => {
    const { lead, helper } = crew();
    for (const phone of [lead, helper]) phone.key('Chicken', 101, '999');
    helper.exchange(lead);
    const recorded = lead.contest.changes.length;
    lead.key('Chicken', 101, '- 888');
    assert.equal(lead.contest.changes.length, recorded + 1);
    lead.edit((contest) => deleteCard(contest, seat1(contest)));
    helper.exchange(lead);
    assert.equal(cardsOn(helper.contest, 'Chicken', 101), '- 888 - - - -');
  });

  test('know what of an assignment has not come', () => {
    const { lead, helper } = crew(7);
    const ann = { ...lead.contest.crew.phones[1], tables: [2] };
    lead.edit((contest, now) => putPhone(contest, ann, now));
    lead.key('Chicken', 101, NINES);
    lead.key('Chicken', 102, NINES, 2);
    helper.key('Chicken', 102, '999 999', 2);
    helper.exchange(lead);
    assert.equal(cardsOutstanding(lead.contest, ann), 4);
  });
});

describe('a conflict', () => {
  function sharedCard() {
    const phones = crew();
    phones.lead.key('Chicken', 101, '999');
    phones.helper.exchange(phones.lead);
    return phones;
  }

  test('is a correction against a delete', () => {
    const { lead, helper } = sharedCard();
    lead.edit((contest) => deleteCard(contest, seat1(contest)));
    helper.edit(correct('888'));
    helper.exchange(lead);
    assert.deepEqual(lead.choices(), ['Appearance 8, Taste 8, Tenderness 8', 'Deleted']);
    lead.pick('Deleted');
    helper.exchange(lead);
    assert.deepEqual([helper.conflicts(), cardsOn(helper.contest, 'Chicken', 101)], [[], '- - - - - -']);
  });

  test('is not a correction against a verification, which lapses', () => {
    const { lead, helper } = sharedCard();
    lead.edit(correct('888'));
    helper.edit((contest) => verifyCard(contest, { ...seat1(contest), values: valuesOf(contest.rules, '999') }));
    helper.exchange(lead);
    assert.deepEqual([lead.conflicts(), cardAt(helper.contest, seat1(helper.contest)).verified], [[], 'no']);
  });

  test('comes back where two phones settle it differently', () => {
    const { lead, helper } = crew();
    lead.key('Chicken', 101, '999');
    helper.key('Chicken', 101, '888');
    helper.exchange(lead);
    lead.pick('Appearance 9, Taste 9, Tenderness 9');
    helper.pick('Appearance 8, Taste 8, Tenderness 8');
    helper.exchange(lead);
    assert.deepEqual([lead.conflicts(), helper.conflicts()], [['card'], ['card']]);
  });

  test('is a box with two tables’ cards, and outlasts a file', () => {
    const { lead, helper } = crew(7);
    lead.key('Chicken', 101, NINES);
    helper.key('Chicken', 101, times(6, '777'), 2);
    helper.exchange(lead);
    assert.deepEqual(phoneWith(throughFile(lead.contest)).conflicts(), ['tooMany']);
    lead.pick('Keep only table 2’s cards');
    assert.deepEqual(
      [1, 2].map((table) => cardsOn(lead.contest, 'Chicken', 101, table)),
      ['- - - - - -', times(6, '777')],
    );
  });

  test('is a card keyed under a number that has changed, even if the helper learnt of that first', () => {
    const { lead, helper } = crew();
    helper.key('Chicken', 101, '999');
    helper.exchange(lead);
    helper.key('Chicken', 101, '- 888');
    lead.edit(swapNumbers);
    lead.exchange(helper);
    assert.deepEqual(lead.choices(), ['Put on today’s box 101', 'Keep on box 102', 'Delete']);
    lead.pick('Put on today’s box 101');
    assert.deepEqual(
      [101, 102].map((box) => cardsOn(lead.contest, 'Chicken', box)),
      ['- 888 - - - -', '999 - - - - -'],
    );
  });

  for (const [kind, change] of Object.entries({
    criteria: (contest) => changeRules(contest, { ...contest.rules, criteria: [...contest.rules.criteria].reverse() }),
    seat: (contest) => changeRulesAndSeats(contest, { ...contest.rules, judgesPerEntry: 5 }, [1]),
    removed: (contest) => removeTeam(contest, contest.teams[0].id),
  })) {
    test(`is a card keyed under another setup: ${kind}`, () => {
      const { lead, helper } = crew();
      helper.key('Chicken', 101, '987');
      lead.edit(change);
      helper.exchange(lead);
      assert.deepEqual([lead.conflicts(), helper.conflicts()], [[kind], [kind]]);
      assert.deepEqual(storedEntries(lead.contest), []);
    });
  }

  test('is not a card keyed under other weights', () => {
    const { lead, helper } = crew();
    helper.key('Chicken', 101, '987');
    lead.edit((contest) =>
      changeRules(contest, {
        ...contest.rules,
        criteria: contest.rules.criteria.map((each) => ({ ...each, weight: 1 })),
      }),
    );
    helper.exchange(lead);
    assert.deepEqual(lead.conflicts(), []);
  });
});

describe('when the lead phone dies', () => {
  for (const when of ['before', 'after']) {
    test(`a file from ${when} the invitation and the helper’s cards rebuild the contest, late team and all`, () => {
      const lead = phoneWith(unscoredContest(1, { rules: rulesWith({}, ['Chicken']) }));
      const early = throughFile(lead.contest);
      const helper = lead.invite('Ann');
      const spare = phoneWith(when === 'before' ? early : throughFile(lead.contest));
      lead.edit((contest, now) => addTeams(contest, [{ ...BLANK_TEAM, id: 'late', name: 'Late', revision: 0 }], now));
      lead.key('Chicken', 101, NINES);
      helper.exchange(lead);
      helper.key('Chicken', 102, times(6, '888'));

      spare.take(helper.send(lead.id));
      spare.exchange(helper);
      assert.equal(leads(spare.contest), false);
      spare.record(takeLead);
      spare.edit(finalize);
      assert.deepEqual(
        standingsOf(spare.contest).overall.map(({ teamId, total }) => [
          spare.contest.teams.find(({ id }) => id === teamId).name,
          total,
        ]),
        [
          ['Ember Crew', 180e6],
          ['Unnamed team 102', 160e6],
        ],
      );
      helper.exchange(spare);
      assert.equal(helper.contest.crew.leadId, spare.id);
      lead.take(helper.send('the old lead, back again'));
      assert.equal(leads(lead.contest), false);
    });
  }

  test('a helper’s own phone can lead once it has the file', () => {
    const { lead, helper } = crew(1);
    const file = throughFile(lead.contest);
    helper.key('Chicken', 101, NINES);
    assert.throws(() => helper.record(takeLead), { title: "This phone can't lead yet" });
    helper.contest = mergeFile(helper.contest, file);
    helper.record(takeLead);
    helper.edit(finalize);
    assert.deepEqual([helper.contest.teams[0].name, helper.contest.drawSeed], ['Ember Crew', file.drawSeed]);
  });
});

describe('a message is refused', () => {
  test('for another contest, from this phone, or with no contest to go to', () => {
    const { lead, helper } = crew();
    const stranger = phoneWith(unscoredContest(2, { seed: 2, name: 'Fall Fire' }));
    assert.throws(() => stranger.take(helper.send(lead.id)), {
      reason: /for Spring Smoke, so it cannot be merged into Fall Fire/,
    });
    assert.throws(() => helper.take(helper.send(lead.id)), { title: 'This phone made it' });
    assert.throws(() => phoneWith().take(helper.send(lead.id)), { title: 'Spring Smoke is not on this device' });
  });

  test('when it is damaged or from a newer version', () => {
    const { lead, helper } = crew();
    helper.key('Chicken', 101, '999');
    const text = helper.send(lead.id);
    assert.throws(() => lead.take(text.replace('[9,9,9]', '[9,8,9]')), { reason: /damaged on the way/ });
    assert.throws(() => lead.take(text.replace('"exchangeVersion":1', '"exchangeVersion":2')), {
      reason: /newer version/,
    });
  });

  test('by a Final contest, until it is reopened', () => {
    const lead = phoneWith(scoredContest(1, { rules: rulesWith({}, ['Chicken']) }));
    const helper = lead.invite('Ann');
    helper.edit(correct('555'));
    lead.edit(finalize);
    assert.throws(() => helper.exchange(lead), { title: 'Spring Smoke is final' });
    helper.take(lead.send(helper.id));
    assert.throws(() => helper.edit(correct('666')), { title: 'This contest is final' });
    lead.edit(reopen);
    helper.exchange(lead);
    assert.deepEqual([helper.contest.finalized, cardsOn(lead.contest, 'Chicken', 101).slice(0, 3)], [false, '555']);
  });
});

describe('QR frames', () => {
  // Random ids, as a device makes, since counted ones would shrink to nothing.
  const paper = generateContest(
    { name: 'Sixty', date: '2027-05-15', teams: 60, random: seededRandom(1) },
    { now: '2027-05-15T17:00:00.000Z', newId: randomUUID },
  );
  const lead = phoneWith({ ...paper, entries: new Map() }, randomUUID);
  const helper = lead.invite('Ann', phoneWith(undefined, randomUUID));
  helper.take(lead.send(helper.id));
  for (const { entry, ...box } of storedEntries(paper).filter(
    ({ categoryId }) => categoryId === paper.categories[0].id,
  )) {
    const cards = entry.cards.map(({ judgeId, values }) => ({ ...box, judgeId, values }));
    helper.edit((contest, now) => saveCards(contest, cards, now));
    for (const card of cards) helper.edit((contest) => verifyCard(contest, card));
  }
  const text = helper.send(lead.id);
  const frames = framesOf(text);

  test('carry a keyed and verified category of 60 teams in ten seconds, at version 15 or less', (t) => {
    t.diagnostic(`${frames.length} frames`);
    assert.ok(frames.length <= 50, `${frames.length} frames`);
    for (const frame of frames) assert.ok(encodeQR(frame, 'raw', { ecc: 'low', border: 1 }).length - 2 <= 17 + 4 * 15);
  });

  test('are caught in any order, among repeats and other codes', () => {
    const seen = [
      framesOf(lead.send('another'))[0],
      ...[...frames].reverse().flatMap((frame) => [frame, 'MENU', frame]),
    ];
    assert.equal(isWhole(seen.slice(0, -3).reduce(withFrame, null)), false);
    assert.equal(String(Buffer.from(bytesOf(seen.reduce(withFrame, null)))), text);
  });

  test('that were misread are refused', () => {
    const misread = frames.with(
      1,
      frames[1].replace(/.$/, (last) => (last === 'A' ? 'B' : 'A')),
    );
    assert.throws(() => bytesOf(misread.reduce(withFrame, null)), { title: 'The codes were misread' });
  });
});
