import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cardsOn, contestOf, unscoredContest, withCards } from '../../../testing/contests';
import { standingsOf } from '../../scoring/standings';
import { fittingCards, storedEntries } from '../entries';
import { readContestFile } from '../file/read';
import { writeContestFile } from '../file/write';
import { contestProgress, gapsOf } from '../progress';
import { describeSeatChange } from '../rules/ruleChangeWording';
import { changeRules, changeRulesAndSeats } from '../rules/ruleEdits';
import { shortTable } from '../setup/readiness';
import type { Contest } from '../types';
import { seatChoice } from './seatChange';

const six = contestOf({ Ribs: ['999 998 555 997 996 995'] });

const withJudges = (contest: Contest, judgesPerEntry: number, stopping: number[] = []) =>
  changeRulesAndSeats(contest, { ...contest.rules, judgesPerEntry }, stopping);

const counting = (contest: Contest) =>
  storedEntries(contest).map(({ entry }) =>
    fittingCards(entry, contest.rules)
      .map(({ values }) => Object.values(values).join(''))
      .join(' '),
  );

test('the picked seat stops scoring, the others close up, and changing back counts its cards again', () => {
  assert.deepEqual(seatChoice(six, 5), { count: 1, seats: [1, 2, 3, 4, 5, 6] });
  const five = withJudges(six, 5, [3]);
  assert.equal(cardsOn(five, 'Ribs', 101), '999 998 997 996 995');
  assert.deepEqual([counting(five), contestProgress(five).stored, gapsOf(five)], [['999 998 997 996 995'], 6, []]);
  const imported = readContestFile(new TextEncoder().encode(writeContestFile(five)));
  for (const from of [five, imported]) assert.deepEqual(standingsOf(withJudges(from, 6)), standingsOf(six));
});

test('a part-keyed box loses the stopped seat’s card too, and another rule change does not bring it back', () => {
  const five = withJudges(contestOf({ Ribs: ['999 998 555'] }), 5, [3]);
  assert.deepEqual(counting(five), ['999 998']);
  assert.deepEqual(counting(changeRules(five, { ...five.rules, dropLowest: false })), ['999 998']);
});

test('seats come back one at a time', () => {
  const four = withJudges(six, 4, [3, 1]);
  assert.deepEqual([four, withJudges(four, 5)].map(counting), [['998 997 996 995'], ['999 998 997 996 995']]);
});

test('a card that already counted from beyond the seats outlasts an unrelated change', () => {
  const keyed = contestOf({ Ribs: ['999 998'] });
  const judges = keyed.judges.map((judge) => ({ ...judge, seat: judge.seat === 2 ? 7 : judge.seat }));
  assert.deepEqual(counting(changeRules({ ...keyed, judges }, { ...keyed.rules, dropLowest: false })), ['999 998']);
});

test('a table that is already short gives up its free seat, and the question spells out each table', () => {
  const full = unscoredContest(18);
  const contest = { ...full, judges: full.judges.filter(({ table, seat }) => table !== 2 || seat !== 5) };
  assert.equal(shortTable(withJudges(contest, 5, [3])), false);
  assert.equal(
    describeSeatChange(contest, { ...contest.rules, judgesPerEntry: 5 }, [3]),
    'At tables 1 and 3, seat 3 stops scoring, and its cards are set aside. Seat 4 becomes 3, 5 becomes 4 and 6 becomes 5. ' +
      'At table 2, a seat is free, so nobody stops. Seat 6 becomes 5. ' +
      'Saved cards follow their judge. Paper that is already written has the old seat numbers.',
  );
});

test('once there are cards, a short table is offered its judges and no unasked rule change', () => {
  const full = unscoredContest(1);
  const problem = shortTable(withCards({ ...full, judges: full.judges.slice(0, 4) }, 'Ribs', 101, '999'));
  assert.deepEqual(problem && problem.fixes.map(({ label }) => label), ['Fill the seats']);
});
