import { expect, test } from '@jest/globals';

import { boxRef, cardRef, contestOf, times, unscoredContest } from '../../../testing/contests';
import { answerWith, pressUndo } from '../../../testing/questions';
import { DESSERT, keyed, scoredCookOff, unscoredCookOff } from '../../../testing/scorecards';
import { setRuling } from '../../contest/cards/rulings';
import { entryOf, fittingCards, penaltyOn } from '../../contest/entries';
import { historyOf } from '../../contest/history/events';
import { describeEvent } from '../../contest/history/wording';
import { freeSeats } from '../../contest/judges/seating';
import { judgeOf, rulesOf } from '../../contest/lookup';
import { setPrizes } from '../../contest/prizes/prizeEdits';
import { removeCategory } from '../../contest/setup/categoryEdits';
import { setEntrants } from '../../contest/setup/entrants';
import type { Contest, RuleSet } from '../../contest/types';
import { setCounts } from '../../contest/votes/counts';
import { standingsOf } from '../../scoring/standings';
import { createContest, currentContest } from '../contests/contests';
import { usePrompts } from '../prompts';
import { askToChangeRules, askToChangeScorecard, needsDecisions } from './ruleChange';
import { editNotingPrizes } from './setupEdit';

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
  expect(describeEvent(historyOf(currentContest()).at(-1), currentContest()).title).toBe('Rules changed for Dessert');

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

/** Dessert takes this many judges, and its one box has a card from each. */
function cookOffOf(judgesPerEntry: number): Contest {
  const blank = unscoredContest(1, { rules: { ...scored.rules, judgesPerEntry: Math.max(6, judgesPerEntry) } });
  const categories = unscoredCookOff().categories.map((each) =>
    each.scorecard ? { ...each, scorecard: { ...DESSERT, judgesPerEntry } } : each,
  );
  const contest = { ...blank, rules: scored.rules, categories };
  return keyed(keyed(contest, 'Ribs', 101, times(6, '999')), 'Dessert', 101, times(judgesPerEntry, '54'));
}

test('a scorecard that takes the whole table follows it down and up again, so changing back restores every total', async () => {
  const totals = () => standingsOf(currentContest()).overall.map(({ score }) => score.total);
  open(cookOffOf(6));
  const before = totals();
  await Promise.all([
    askToChangeRules(rulesWith({ judgesPerEntry: 5 }), { stopping: [3] }),
    answerWith('Change rules'),
  ]);
  expect(totals()).not.toEqual(before);
  const [, words] = await Promise.all([askToChangeRules(rulesWith({ judgesPerEntry: 6 })), answerWith('Change rules')]);
  expect(words).toContain('Dessert will take 6 judges too.');
  expect(totals()).toEqual(before);
  expect(describeEvent(historyOf(currentContest()).at(-1), currentContest()).title).toBe('Rules changed');
});

test('a scorecard that gives up its extra seats says whose cards are set aside', async () => {
  open(cookOffOf(8));
  const [, words] = await Promise.all([
    askToChangeScorecard(dessertId(), dessertWith({ judgesPerEntry: 6 })),
    answerWith('Change rules'),
  ]);
  expect(words).toMatch(/Seats past 6 stop scoring here[^]*2 cards would stop counting/);
});

test('the rules editor asks before it costs a category its counts or its list of entrants', async () => {
  const blank = unscoredCookOff();
  const [ribs, dessert] = blank.categories;
  const [{ id: teamId }] = blank.teams;
  const money = { id: 'money', name: 'Money raised', countsForOverall: false, kind: 'votes' } as const;
  const sides = { ...blank, categories: [ribs, { ...dessert, countsForOverall: false }, money] };
  const before = open(
    setCounts(setEntrants(sides, dessert.id, [teamId]), [{ categoryId: 'money', teamId, count: 900 }]),
  );
  const [changed, words] = await Promise.all([
    askToChangeRules(before.rules, {}, [ribs, dessert]),
    answerWith('Cancel'),
  ]);
  expect(words).toContain(
    'Dessert will count overall, so it enters 2 more teams. Money raised is removed, with its 1 count.',
  );
  expect([changed, currentContest()]).toEqual([false, before]);
});

const dessertKeys = () => dessertWith({}).criteria.map(({ key }) => key);

test('a rule set’s scorecard shares the keys of the criteria that it names, which overall ties add up', async () => {
  const [ribs, dessert] = open(unscoredCookOff()).categories;
  const criteria = [{ ...DESSERT.criteria[0], key: 'flavour' }, DESSERT.criteria[1]];
  await askToChangeRules(rulesWith({}), {}, [ribs, { ...dessert, scorecard: { ...DESSERT, criteria } }]);
  expect(dessertKeys()).toEqual(['taste', 'creativity']);
});

test('a criterion that joins a scored scorecard shares the key of its namesake in the rules', async () => {
  open(scoredCookOff());
  await Promise.all([askToChangeRules(labelled('Look', 'Taste', 'Tenderness')), answerWith('Change rules')]);
  const criteria = [...DESSERT.criteria, { key: 'new', label: 'Look', weight: 1 }];
  await Promise.all([askToChangeScorecard(dessertId(), dessertWith({ criteria })), answerWith('Change rules')]);
  expect(dessertKeys()).toEqual(['taste', 'creativity', 'appearance']);
});

test('a category does not take its prizes away unannounced', async () => {
  const blank = unscoredCookOff();
  const [ribs, { id: categoryId }] = blank.categories;
  const { rules, prizes } = open(setPrizes(blank, [{ categoryId, divisionId: null }], [50_000]));
  const [, words] = await Promise.all([askToChangeRules(rules, {}, [ribs]), answerWith('Cancel')]);
  expect(words).toContain('The purse is $500 smaller.');
  editNotingPrizes((contest) => removeCategory(contest, categoryId), 'Dessert removed');
  expect(usePrompts.getState().notice.message).toBe('Dessert removed. The purse is $500 smaller.');
  pressUndo();
  expect(currentContest().prizes).toEqual(prizes);
});
