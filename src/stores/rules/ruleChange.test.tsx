import { expect, test } from '@jest/globals';

import { boxRef, cardRef, contestOf, times, unscoredContest } from '../../../testing/contests';
import { answerWith, pressUndo } from '../../../testing/questions';
import { setRuling } from '../../contest/cards/rulings';
import { entryOf, penaltyOn } from '../../contest/entries';
import { freeSeats } from '../../contest/judges/seating';
import type { Contest, RuleSet } from '../../contest/types';
import { createContest, currentContest } from '../contests/contests';
import { askToChangeRules, needsDecisions } from './ruleChange';

let contests = 0;

function open(contest: Contest): Contest {
  createContest(() => ({ ...contest, id: `contest-${++contests}` }));
  return currentContest();
}

const scored = contestOf({ Ribs: [times(6, '789')] });
const rulesWith = (change: Partial<RuleSet>) => ({ ...currentContest().rules, ...change });
const labelled = (...labels: string[]) =>
  rulesWith({ criteria: scored.rules.criteria.map((criterion, index) => ({ ...criterion, label: labels[index] })) });
const keys = () => currentContest().rules.criteria.map(({ key }) => key);

test('after the first card, every change asks but the tie method note', async () => {
  const before = open(scored);
  for (const rules of [
    labelled('Look', 'Taste', 'Tenderness'),
    rulesWith({ scaleMax: 10 }),
    rulesWith({ defaultCategories: [] }),
  ]) {
    const [changed, words] = await Promise.all([askToChangeRules(rules), answerWith('Cancel')]);
    expect([changed, words]).toEqual([false, expect.stringContaining('No place would change.')]);
  }
  expect(currentContest()).toBe(before);
  expect(await askToChangeRules(rulesWith({ showTieMethod: true }))).toBe(true);
  expect(currentContest().entries).toBe(before.entries);
});

test('before any score, a retyped criterion takes a key that fits it, with no question', async () => {
  open(unscoredContest(2));
  const rules = labelled('Smoke', 'Taste', 'Tenderness');
  expect(needsDecisions(currentContest(), rules)).toBe(false);
  await askToChangeRules(rules);
  expect(keys()).toEqual(['smoke', 'taste', 'tenderness']);
});

test('a penalty from before the first card stays on its criterion', async () => {
  const blank = unscoredContest(2);
  const box = boxRef(blank, 'Ribs', 101);
  open(setRuling(blank, box, { kind: 'penalty', criteria: ['appearance'] }));
  await askToChangeRules(labelled('Look', 'Taste', 'Tenderness'));
  expect([keys()[0], penaltyOn(entryOf(currentContest(), box)).criteria]).toEqual(['appearance', ['appearance']]);
});

test('Undo gives a stopped seat its place and its cards back', async () => {
  const { judges, entries, rules } = open(scored);
  const [, words] = await Promise.all([
    askToChangeRules(rulesWith({ judgesPerEntry: 5 }), { stopping: [3] }),
    answerWith('Change rules'),
  ]);
  expect(words).toMatch(/seat 3 stops scoring.*Seat 4 becomes 3[^]*1 card would stop counting/);
  expect(cardRef(currentContest(), 'Ribs', 101, 6)).toEqual(cardRef(scored, 'Ribs', 101, 3));
  pressUndo();
  expect(currentContest()).toMatchObject({ judges, entries, rules });
});

test('raising the count offers to seat the missing judges, scored or not', async () => {
  for (const contest of [scored, unscoredContest(2)]) {
    open(contest);
    await Promise.all([askToChangeRules(rulesWith({ judgesPerEntry: 7 })), answerWith('Change rules')]);
    expect(freeSeats(currentContest())).toHaveLength(1);
    await Promise.all([
      askToChangeRules(rulesWith({ judgesPerEntry: 8 })),
      answerWith('Change rules and seat 2 judges'),
    ]);
    expect([currentContest().judges.length, freeSeats(currentContest())]).toEqual([8, []]);
  }
});
