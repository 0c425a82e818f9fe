import { expect, jest, test } from '@jest/globals';

import { contestOf, times, unscoredContest } from '../../../testing/contests';
import { choosing, rowsOf } from '../../../testing/listRows';
import { paying, rankingNamed } from '../../../testing/prizes';
import { answerWith, pressUndo } from '../../../testing/questions';
import { cardAt } from '../../contest/entries';
import { judgeOf, teamOf } from '../../contest/lookup';
import { purseOf } from '../../contest/prizes/prizes';
import { finalize } from '../../contest/progress';
import { removeCategory } from '../../contest/setup/categoryEdits';
import type { Contest } from '../../contest/types';
import { planImport } from '../../directory/teamList/plan/plan';
import { withDepth } from '../../scoring/ceremony';
import { changeCeremony } from '../awards/choices';
import { changePlan, resumeVerifying, settleCard, skipCard, undoVerifying, useVerifying } from '../cards/verify';
import { createContest, currentContest, editContest, editContestWithUndo, openContest } from '../contests/contests';
import { askToFinalize } from '../contests/finalize';
import { prizeWarningFor } from '../teams/importList';
import { changeCurrency, savePrizes } from './prizes';

jest.mock('../device/subscription', () => ({ isSubscribed: () => true }));

let opened = 0;
const open = (contest: Contest) => createContest(() => ({ ...contest, id: `contest-${++opened}` }));
const boxOf = ({ teamId }) => teamOf(currentContest(), teamId).turnInNumber;
const firstBoxes = () => useVerifying.getState().first.map(boxOf);
const awaited = () => useVerifying.getState().queue[0];
const match = (cards: number) => {
  for (let done = 0; done < cards; done++) settleCard(cardAt(currentContest(), awaited()).values);
};
async function finalizeMessage() {
  void askToFinalize();
  return answerWith('Cancel');
}

const scored = contestOf({ Ribs: ['222', '555', '666', '777', '888', '999'].map((card) => times(6, card)) });

/** Ribs pays one place, and only Grand and Reserve are called. */
function openForVerifying() {
  open(paying(scored, { Ribs: [100] }));
  changeCeremony(currentContest().id, (choices) => withDepth(withDepth(choices, null, 2), scored.categories[0].id, 0));
  resumeVerifying();
  expect(useVerifying.getState().plan.order).toBe('random');
  changePlan({ order: 'prizes' });
}

test('prizes are stored with the region’s currency, and Final locks both', () => {
  open(scored);
  savePrizes([rankingNamed(scored, 'Ribs')], [500]);
  expect(openContest(currentContest().id)).toMatchObject({ currency: 'USD', prizes: [{ cents: [500] }] });
  editContest(finalize);
  expect(() => savePrizes([rankingNamed(scored, 'Ribs')], [1])).toThrow(/final/);
  expect(() => changeCurrency('EUR')).toThrow(/final/);
});

test('Undo brings back a removed category’s prizes', () => {
  open(paying(unscoredContest(3), { Chicken: [500] }));
  editContestWithUndo('Removed', (contest) => removeCategory(contest, contest.categories[0].id));
  expect(purseOf(currentContest())).toBe(0);
  pressUndo();
  expect(purseOf(currentContest())).toBe(500);
});

test('a team list that brings divisions says beforehand what they do to the prizes', () => {
  open(paying(unscoredContest(0), { Chicken: [50_000] }));
  const warningFor = (divisions: string[], createsDivisions = true) => {
    const rows = rowsOf(...divisions.map((division) => ({ name: `${division} Hogs`, division })));
    const choices = choosing({}, { createsDivisions });
    return prizeWarningFor(planImport(rows, [], { contest: currentContest(), choices }));
  };
  expect(warningFor(['Pro', 'Backyard'])).toMatch('$500 in prizes pays nobody');
  expect(warningFor(['Pro'])).toMatch('belong to Pro');
  expect(warningFor(['Pro', 'Backyard'], false)).toBeUndefined();
});

test('prize places come a box at a time, and follow a correction and its Undo', () => {
  openForVerifying();
  expect(firstBoxes()).toEqual([106, 105, 104, 103]);
  skipCard();
  const correct = () => settleCard({ appearance: 2, taste: 2, tenderness: 2 });
  correct();
  correct();
  expect(firstBoxes()).toEqual([105, 106, 104, 103]);
  expect([boxOf(awaited()), judgeOf(currentContest(), awaited().judgeId).seat]).toEqual([106, 4]);
  correct();
  correct();
  expect(firstBoxes()).toEqual([105, 104, 103, 102]);
  undoVerifying();
  expect(firstBoxes()).toEqual([105, 104, 106, 103]);
  match(2);
  expect(boxOf(awaited())).toBe(105);
  resumeVerifying();
  expect([useVerifying.getState().plan.order, boxOf(awaited())]).toEqual(['prizes', 105]);
});

test('Finalize says whether the prize places are verified, where there are prizes', async () => {
  open(scored);
  expect(await finalizeMessage()).not.toMatch(/prize/);
  openForVerifying();
  match(23);
  expect(await finalizeMessage()).toMatch('1 of 4 boxes in or near a prize place is not verified.');
  match(1);
  expect(await finalizeMessage()).toMatch(
    /12 cards have not been verified.\s+Every box in or near a prize place is verified/,
  );
});
