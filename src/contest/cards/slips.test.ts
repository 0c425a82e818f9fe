import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, cardRef, cardsOn, context, times, unscoredContest, withCards } from '../../../testing/contests';
import { entryOf } from '../entries';
import { fillLostCard } from './cardEdits';
import { setRuling } from './rulings';
import { awaitedFromSlip } from './slips';

test('a lost slip is averaged box by box, and only where its table still waits for that judge', () => {
  const boxes = [
    ['Ribs', 101, times(5, '987'), 1],
    ['Ribs', 102, times(5, '789'), 1],
    ['Ribs', 103, `${times(5, '999')} 555`, 1],
    ['Ribs', 104, times(5, '999'), 1],
    ['Ribs', 105, times(5, '999'), 2],
    ['Pork', 101, times(5, '999'), 1],
  ] as const;
  const keyed = boxes.reduce((contest, box) => withCards(contest, ...box), unscoredContest(7));
  const before = setRuling(keyed, boxRef(keyed, 'Ribs', 104), { kind: 'noTurnIn' });
  const after = awaitedFromSlip(before, cardRef(before, 'Ribs', 101, 6)).reduce(
    (filled, ref) => fillLostCard(filled, ref, context),
    before,
  );

  assert.equal(cardsOn(after, 'Ribs', 101), times(6, '987'));
  assert.equal(cardsOn(after, 'Ribs', 102), times(6, '789'));
  const untouched = [...[103, 104, 105, 106].map((box) => boxRef(before, 'Ribs', box)), boxRef(before, 'Pork', 101)];
  for (const ref of untouched) assert.equal(entryOf(after, ref), entryOf(before, ref));
});
