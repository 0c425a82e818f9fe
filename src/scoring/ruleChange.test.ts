import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestOf, times } from '../../testing/contests';
import { changeRules } from '../contest/rules/ruleEdits';
import type { RuleSet } from '../contest/types';
import { describeEffect, effectOfChange } from './ruleChange';

// 101 leads only while its lowest card is dropped. 104 is still being keyed.
const contest = contestOf({ Ribs: [`${times(5, '999')} 222`, times(6, '989'), times(6, '666'), '999 999'] });

const effectOf = (change: Partial<RuleSet>) =>
  effectOfChange(contest, changeRules(contest, { ...contest.rules, ...change }));

test('places are counted in each category and overall, before the contest is complete', () => {
  assert.deepEqual(effectOf({ dropLowest: false }), { placesMoved: 4, cardsSetAside: 0, cardsBack: 0, gapsOpened: 0 });
  assert.match(describeEffect(effectOf({ tieBreakOn: false })), /No place would change\.$/);
});

test('cards that no longer fit are counted, with the gaps that they leave', () => {
  const effect = effectOf({ allowedValues: [5, 6, 7, 8, 9] });
  assert.deepEqual(effect, { placesMoved: 6, cardsSetAside: 1, cardsBack: 0, gapsOpened: 1 });
  assert.match(
    describeEffect(effect),
    /6 places would change\. 1 card would stop counting.* 1 more box would be missing/,
  );
  assert.equal(effectOf({ judgesPerEntry: 4 }).cardsSetAside, 6);
});
