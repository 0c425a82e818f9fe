import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, cardRef, contestOf, context, times, unscoredContest } from '../../../testing/contests';
import { deleteCard, fillLostCard } from '../cards/cardEdits';
import { liftRuling, NO_TURN_IN, setRuling, withReason } from '../cards/rulings';
import { readContestFile } from '../file/read';
import { writeContestFile } from '../file/write';
import { removeTeam, renumberTeam } from '../teams/teamEdits';
import { historyOf } from './events';
import { recordEdit, withMilestone } from './record';
import { describeEvent } from './wording';

/** The log of a contest that passes through these versions, as it reads after an export and an import. */
function logOf(first, ...later) {
  const last = later.reduce((before, after) => recordEdit(before, after, context), first);
  const read = readContestFile(Buffer.from(writeContestFile(last)));
  return historyOf(read).map((event) => Object.values(describeEvent(event, read)).flat().join(' | '));
}

const PENALTY = { kind: 'penalty', criteria: ['taste'] };

test('a first Save is not logged, but a lost card is', () => {
  const keyed = contestOf({ Ribs: [times(5, '898')] });
  const filled = fillLostCard(keyed, cardRef(keyed, 'Ribs', 101, 6), context);
  assert.deepEqual(logOf({ ...keyed, entries: new Map(), changes: [] }, keyed, filled), [
    'Lost card averaged | Ribs, box 101, table 1, seat 6 | Scores: the average of the other cards',
  ]);
});

test('the return of the only card is logged', () => {
  const keyed = contestOf({ Ribs: ['898'] });
  const titles = logOf(keyed, deleteCard(keyed, cardRef(keyed, 'Ribs', 101, 1)), keyed).map(
    (line) => line.split(' | ')[0],
  );
  assert.deepEqual(titles, ['Card deleted', 'Card restored']);
});

test('each ruling on a box is logged apart, before the first card too', () => {
  const blank = unscoredContest(2);
  const box = boxRef(blank, 'Ribs', 102);
  const penalised = setRuling(blank, box, PENALTY);
  const both = setRuling(penalised, box, NO_TURN_IN);
  const lifted = liftRuling(both, box, 'noTurnIn');
  assert.deepEqual(logOf(blank, penalised, both, lifted, removeTeam(lifted, box.teamId)), [
    'Penalty on taste | Ribs, box 102',
    'No turn-in | Ribs, box 102',
    'Ruling undone | Ribs, box 102 | No turn-in',
    'Ruling undone | Ribs, box 102 | Penalty on taste',
  ]);
});

test('renumbering is logged once paper carries the numbers', () => {
  const swap = (contest) => logOf(contest, renumberTeam(contest, contest.teams[0].id, 102));
  assert.deepEqual(swap(unscoredContest(2)), []);
  assert.deepEqual(swap(contestOf({ Ribs: ['898', ''] })), ['Boxes renumbered | Box 101 to 102, 102 to 101']);
});

test('a renamed criterion is a rule change, and showing the tie method is none', () => {
  const keyed = contestOf({ Ribs: ['898'] });
  const under = (change) => logOf(keyed, { ...keyed, rules: { ...keyed.rules, ...change } });
  const criteria = keyed.rules.criteria.map((criterion) => ({ ...criterion, label: `${criterion.label}!` }));
  assert.deepEqual(under({ criteria }), ['Rules changed']);
  assert.deepEqual(under({ showTieMethod: true }), []);
});

test('a restored contest says so', () => {
  assert.deepEqual(logOf(withMilestone(unscoredContest(1), 'restored', context)), ['Contest restored']);
});

test('a reason is logged when it is given, changed and removed', () => {
  const blank = unscoredContest(1);
  const ruled = (reason) => setRuling(blank, boxRef(blank, 'Ribs', 101), withReason({ kind: 'disqualified' }, reason));
  assert.deepEqual(logOf(blank, ruled('Foil'), ruled('Toothpick'), ruled('')), [
    'Disqualified | Ribs, box 101 | Reason: Foil',
    'Reason given | Ribs, box 101 | Disqualified | Reason: Toothpick',
    'Reason removed | Ribs, box 101 | Disqualified',
  ]);
});
