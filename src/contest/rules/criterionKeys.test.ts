import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cardsOn, contestOf, rulesWith, times } from '../../../testing/contests';
import { gapsOf } from '../progress';
import type { Contest, RuleSet } from '../types';
import { likelyMatches, scoredCriteria, withFittingKeys, withKeys, withMatch } from './criterionKeys';
import { KANSAS_CITY, PACIFIC_NORTHWEST, PRESETS } from './presets';
import { describeCriteriaChange } from './ruleChangeWording';
import { asModified, changeRules } from './ruleEdits';
import { ruleSetSchema } from './rules';

const contest = contestOf({ Ribs: [times(6, '789')] });

/** Criteria as the editor holds them, such as "appearance=Taste" for the first one retyped. */
function drafted(...rows: string[]): RuleSet {
  const criteria = rows.map((row) => row.split('=')).map(([key, label]) => ({ key, label, weight: 1 }));
  return rulesWith({ criteria, tieBreakOrder: [...criteria.map(({ key }) => key), 'random'] });
}

function changed(from: Contest, rules: RuleSet, matches = likelyMatches(scoredCriteria(from), rules.criteria)) {
  return changeRules(from, ruleSetSchema.parse(withKeys(rules, matches, scoredCriteria(from))));
}

const firstCard = (from: Contest) => cardsOn(from, 'Ribs', 101).split(' ')[0];
const keysOf = ({ criteria }: RuleSet) => criteria.map(({ key }) => key);

test('scores follow the name when the first criterion is retyped as Taste, with or without a saved rule set', () => {
  const retyped = drafted('appearance=Taste', 'taste=Appearance', 'tenderness=Tenderness');
  for (const rules of [retyped, withKeys(retyped)]) {
    const after = changed(contest, rules);
    assert.equal(firstCard(after), '879');
    assert.deepEqual(after.rules.tieBreakOrder, ['taste', 'appearance', 'tenderness', 'random']);
    assert.equal(describeCriteriaChange(contest, after), '');
  }
});

test('the user can say otherwise, and is told what that means', () => {
  const after = changed(contest, drafted('a=Taste', 'b=Look', 'c=Smoke'), ['appearance', 'taste', undefined]);
  assert.equal(
    describeCriteriaChange(contest, after),
    'Saved Appearance scores become Taste. Saved Taste scores become Look. No saved card has a score for Smoke. Saved Tenderness scores are kept, but stop counting.',
  );
  assert.deepEqual(withMatch(['appearance', 'taste', undefined], 0, 'taste'), ['taste', 'appearance', undefined]);
  assert.deepEqual(withMatch(['appearance', undefined], 0, undefined), [undefined, undefined]);
});

test('a criterion that is removed and added again has its scores back, in one save or two', () => {
  const rest = ['taste=Taste', 'tenderness=Tenderness'];
  const without = changed(contest, drafted(...rest));
  for (const from of [contest, without]) {
    const after = changed(from, drafted(...rest, 'new=appearance'));
    assert.deepEqual([firstCard(after), gapsOf(after)], ['897', []]);
  }
});

test('a renamed criterion keeps its scores, Texture takes Tenderness, and position alone takes nothing', () => {
  const matchesFor = ({ criteria }: RuleSet) => likelyMatches(scoredCriteria(contest), criteria);
  assert.deepEqual(matchesFor(drafted('taste=Flavor', 'new=Smoke')), ['taste', undefined]);
  assert.deepEqual(matchesFor(PACIFIC_NORTHWEST), keysOf(KANSAS_CITY));
});

test('a criterion that takes no scores never gets a key that cards hold', () => {
  assert.deepEqual(keysOf(changed(contest, drafted('taste=Taste'), [undefined]).rules), ['taste-2']);
});

test('keys are made from labels, and are always usable', () => {
  for (const preset of PRESETS) assert.deepEqual(withKeys(preset), preset);
  const rules = withKeys(
    drafted('a=Smoke Ring!', 'b=smoke, ring', 'c=Random', 'd=Constructor', 'e=???', 'f=味', 'g=__proto__'),
  );
  const keys = ['smoke-ring', 'smoke-ring-2', 'random-2', 'constructor-2', 'criterion', '味', 'proto'];
  assert.deepEqual(ruleSetSchema.parse(rules).tieBreakOrder, [...keys, 'random']);
  assert.deepEqual(keysOf(withFittingKeys(drafted('x=Taste', 'y=Smoke'), drafted('t1=Taste', 'y=Look'))), [
    't1',
    'smoke',
  ]);
});

test('a preset with a renamed criterion stops passing for the preset', () => {
  const criteria = KANSAS_CITY.criteria.map((each) => ({ ...each, label: each.label.replace('Taste', 'Flavor') }));
  assert.equal(asModified(KANSAS_CITY, rulesWith({ criteria })).name, 'Kansas City (modified)');
});
