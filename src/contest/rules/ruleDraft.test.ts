import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rulesWith } from '../../../testing/contests';
import { KANSAS_CITY, PRESETS } from './presets';
import { draftOf, type RuleDraft, ruleDraftSchema, withCriterionStep } from './ruleDraft';

const parse = (change: Partial<RuleDraft>) => ruleDraftSchema.safeParse({ ...draftOf(KANSAS_CITY), ...change });

const refusedAt = (change: Partial<RuleDraft>) => parse(change).error.issues[0].path.join('.');

const taste = (change: object) => ({
  criteria: draftOf(KANSAS_CITY).criteria.map((each) => (each.key === 'taste' ? { ...each, ...change } : each)),
});

test('rules pass through the editor unchanged', () => {
  const finest = rulesWith({ criteria: KANSAS_CITY.criteria.map((each) => ({ ...each, weight: 0.000001 })) });
  for (const rules of [...PRESETS, finest]) assert.deepEqual(ruleDraftSchema.parse(draftOf(rules)), rules);
});

test('a weight may have a decimal comma, and must otherwise be plain digits', () => {
  for (const weight of ['2,5', ' 2.5 ', '2,50']) assert.equal(parse(taste({ weight })).data.criteria[1].weight, 2.5);
  for (const weight of ['', '1e3', '0x10', '1,000.5', '-1', '0.1234567', '10001']) {
    assert.equal(refusedAt(taste({ weight })), 'criteria.1.weight', weight);
  }
});

test('a wider scale allows its new values, and a narrower one drops them', () => {
  assert.deepEqual(parse({ scaleMin: '0', scaleMax: '10' }).data.allowedValues, [0, 1, 2, 5, 6, 7, 8, 9, 10]);
  assert.deepEqual(parse({ scaleMax: '6' }).data.allowedValues, [1, 2, 5, 6]);
});

test('impossible rules are refused at their field', () => {
  assert.equal(refusedAt({ scaleMax: '101' }), 'scaleMax');
  assert.equal(refusedAt({ scaleMin: '3', scaleMax: '5' }), 'allowedValues');
  assert.equal(refusedAt({ judgesPerEntry: '13' }), 'judgesPerEntry');
  assert.equal(refusedAt({ judgesPerEntry: '1' }), 'dropLowest');
  assert.equal(refusedAt({ criteria: [] }), 'criteria');
  assert.equal(refusedAt(taste({ label: 'appearance' })), 'criteria.1.label');
  assert.equal(
    refusedAt({ defaultCategories: [...rulesWith({}, ['Ribs', 'RIBS']).defaultCategories] }),
    'defaultCategories.1.name',
  );
});

test('a new criterion breaks ties before the dropped score and the draw', () => {
  assert.deepEqual(withCriterionStep(['taste', 'dropped', 'random'], 'aroma'), ['taste', 'aroma', 'dropped', 'random']);
  assert.deepEqual(withCriterionStep(['taste'], 'aroma'), ['taste', 'aroma']);
});
