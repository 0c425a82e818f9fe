import { expect, test } from '@jest/globals';

import { boxRef, cardRef, contestOf, times, unscoredContest } from '../../../testing/contests';
import { answerWith, pressUndo } from '../../../testing/questions';
import { DESSERT, scoredCookOff, unscoredCookOff } from '../../../testing/scorecards';
import { setRuling } from '../../contest/cards/rulings';
import { entryOf, fittingCards, penaltyOn } from '../../contest/entries';
import { historyOf } from '../../contest/history/events';
import { freeSeats } from '../../contest/judges/seating';
import { judgeOf, rulesOf } from '../../contest/lookup';
import type { Contest, RuleSet } from '../../contest/types';
import { createContest, currentContest } from '../contests/contests';
import { askToChangeRules, askToChangeScorecard, needsDecisions } from './ruleChange';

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

const dessertId = () => currentContest().categories[1].id;
const dessertWith = (change: Partial<RuleSet>) => ({
  ...rulesOf(currentContest(), { categoryId: dessertId() }),
  ...change,
});

function dessertSeats(box: number) {
  const contest = currentContest();
  const ref = boxRef(contest, 'Dessert', box);
  return fittingCards(entryOf(contest, ref), rulesOf(contest, ref))
    .map(({ judgeId }) => judgeOf(contest, judgeId).seat)
    .sort();
}

test('a scorecard with cards asks, sets the picked seat aside in its category only, and goes into History', async () => {
  const { judges } = open(scoredCookOff());
  const fewer = dessertWith({ judgesPerEntry: 2 });
  expect(needsDecisions(currentContest(), fewer, dessertId())).toBe(true);
  const [, words] = await Promise.all([
    askToChangeScorecard(dessertId(), fewer, { stopping: [1] }),
    answerWith('Change rules'),
  ]);
  expect(words).toMatch(/those of seat 1 are set aside first[^]*3 cards would stop counting/);
  expect([101, 102, 103].map(dessertSeats)).toEqual([
    [2, 3],
    [4, 5],
    [3, 5],
  ]);
  expect(currentContest().judges).toBe(judges);
  expect(historyOf(currentContest()).at(-1)).toMatchObject({ kind: 'rulesChanged', setAside: 3 });

  await Promise.all([askToChangeScorecard(dessertId(), dessertWith({ dropLowest: true })), answerWith('Change rules')]);
  expect(dessertSeats(101)).toEqual([2, 3]);
  await Promise.all([
    askToChangeScorecard(dessertId(), dessertWith({ judgesPerEntry: 3 })),
    answerWith('Change rules'),
  ]);
  expect(dessertSeats(101)).toEqual([1, 2, 3]);
});

test('a renamed criterion of a scorecard keeps its scores', async () => {
  open(scoredCookOff());
  const criteria = [DESSERT.criteria[0], { ...DESSERT.criteria[1], label: 'Flair' }];
  const [, words] = await Promise.all([
    askToChangeScorecard(dessertId(), dessertWith({ criteria })),
    answerWith('Change rules'),
  ]);
  expect(words).toMatch(/Saved Creativity scores become Flair\.\s+Scoring has started.*No place would change/);
});

test('a scorecard that takes more judges offers to seat them, and one like the contest’s follows it', async () => {
  open(unscoredCookOff());
  await Promise.all([
    askToChangeScorecard(dessertId(), dessertWith({ judgesPerEntry: 8 })),
    answerWith('Change rules and seat 2 judges'),
  ]);
  expect([currentContest().judges.length, currentContest().rules.judgesPerEntry]).toEqual([8, 6]);
  await askToChangeScorecard(dessertId(), currentContest().rules);
  expect(currentContest().categories[1]).not.toHaveProperty('scorecard');
});

test('a scorecard shrinks with the tables, and the question says so', async () => {
  open(scoredCookOff());
  const [, words] = await Promise.all([
    askToChangeRules(rulesWith({ judgesPerEntry: 2 }), { stopping: [3, 4, 5, 6] }),
    answerWith('Change rules'),
  ]);
  expect(words).toContain('Dessert will take 2 judges too.');
  expect(dessertSeats(101)).toEqual([1, 2]);
});
