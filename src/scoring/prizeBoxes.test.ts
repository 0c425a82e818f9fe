import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestOf, times } from '../../testing/contests';
import { paying } from '../../testing/prizes';
import { withNoTurnIn } from '../../testing/reports';
import { categoryOf, teamOf } from '../contest/lookup';
import type { Contest } from '../contest/types';
import { prizeBoxes } from './prizeBoxes';

const boxes = (...cards: string[]) => cards.map((card) => times(6, card));
const FALLING = boxes('999', '888', '777', '666', '555', '222');

/** Calls only Grand and Reserve, and this many places of each category. */
function listed(contest: Contest, places = 0): string {
  const depths = [null, ...contest.categories.map(({ id }) => id)].map((categoryId) => ({ categoryId, places }));
  return prizeBoxes(contest, { order: [], depths })
    .map(({ categoryId, teamId }) => categoryOf(contest, categoryId).name[0] + teamOf(contest, teamId).turnInNumber)
    .join(' ');
}

test('a finished category gives its paid places and the next two, then its called ones, while another is open', () => {
  const contest = paying(contestOf({ Ribs: FALLING, Pork: FALLING.slice(1) }), { Ribs: [1], Pork: [1], Overall: [1] });
  assert.equal(listed(contest), 'R101 R102 R103');
  assert.equal(listed(contest, 3), 'R101 R102 R103 R104 R105');
  assert.equal(listed({ ...contest, isHelperCopy: true }), '');
});

test('a box that one miskeyed point keeps out is near, however many are ahead of it', () => {
  const oneOff = `${times(4, '999')} 989 555`;
  const twoOff = `${times(4, '999')} 979 555`;
  const contest = contestOf({ Ribs: [times(6, '999'), oneOff, oneOff, oneOff, oneOff, twoOff], Pork: [''] });
  assert.deepEqual(
    listed(paying(contest, { Ribs: [1] }))
      .split(' ')
      .sort(),
    ['R101', 'R102', 'R103', 'R104', 'R105'],
  );
});

test('an overall place brings every box of the team that has cards, and money comes before calls', () => {
  const contest = withNoTurnIn(contestOf({ Ribs: FALLING, Pork: FALLING }), 'Pork', 106);
  assert.equal(listed(paying(contest, { Overall: [1] })), 'R101 R102 R103 P101 P102 P103 R104 P104');
  assert.doesNotMatch(listed(contest, 10), /P106/);
});
