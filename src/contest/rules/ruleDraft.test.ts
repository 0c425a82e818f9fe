import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rulesWith } from '../../../testing/contests';
import { DESSERT, unscoredCookOff } from '../../../testing/scorecards';
import { sampleUnder } from '../../scoring/sampleCard';
import { KANSAS_CITY, PRESETS } from './presets';
import {
  cookedIn,
  cookedUnder,
  draftOf,
  previewOf,
  type RuleDraft,
  ruleDraftSchema,
  withCriterionStep,
} from './ruleDraft';
import { asModified } from './ruleEdits';
import { describeValues } from './scale';
import { leaving, type ScaleDraft } from './scaleDraft';

const parse = (change: Partial<RuleDraft>) => ruleDraftSchema.safeParse({ ...draftOf(KANSAS_CITY), ...change });

const refusedAt = (change: Partial<RuleDraft>) => parse(change).error.issues[0].path.join('.');

const taste = (change: object) => ({
  criteria: draftOf(KANSAS_CITY).criteria.map((each) => (each.key === 'taste' ? { ...each, ...change } : each)),
});

test('rules pass through the editor unchanged', () => {
  const finest = rulesWith({ criteria: KANSAS_CITY.criteria.map((each) => ({ ...each, weight: 0.000001 })) });
  const mixed = rulesWith({
    ...DESSERT,
    allowedValues: [1.1, 2, 4.7],
    criteria: [DESSERT.criteria[0], { ...DESSERT.criteria[1], allowedValues: [0.5, 2, 20] }],
    defaultCategories: [{ name: 'Pie', countsForOverall: false, scorecard: DESSERT }],
  });
  for (const rules of [...PRESETS, finest, mixed]) assert.deepEqual(ruleDraftSchema.parse(draftOf(rules)), rules);
});

test('a weight may have a decimal comma, and must otherwise be plain digits', () => {
  for (const weight of ['2,5', ' 2.5 ', '2,50']) assert.equal(parse(taste({ weight })).data.criteria[1].weight, 2.5);
  for (const weight of ['', '1e3', '0x10', '1,000.5', '-1', '0.1234567', '10001']) {
    assert.equal(refusedAt(taste({ weight })), 'criteria.1.weight', weight);
  }
});

const scale = (change: Partial<ScaleDraft>) => ({ scale: { ...draftOf(KANSAS_CITY).scale, ...change } });

const preset = (name: string) => PRESETS.find((rules) => rules.name === name);

test('a new scale has every value, and the old one has its holes back', () => {
  const values = (change: Partial<ScaleDraft>) => describeValues(parse(scale(change)).data.allowedValues);
  assert.equal(values({ highest: '10' }), '1 to 10');
  assert.equal(values({ highest: '9.0' }), '1, 2 and 5 to 9');
  assert.equal(values({ lowest: '7,5', step: 0.5 }), '7.5 to 9 in halves');
  assert.deepEqual(parse(scale({ lowest: '8.7', step: 0.1 })).data.allowedValues, [8.7, 8.8, 8.9, 9]);
});

test('one judge has no card dropped, whatever the hidden switch says', () => {
  assert.equal(parse({ judgesPerEntry: '1' }).data.dropLowest, false);
});

test('every fault is reported at once', () => {
  const { issues } = parse({ ...scale({ lowest: '' }), ...taste({ weight: 'x' }) }).error;
  assert.deepEqual(
    issues.map(({ path }) => path.join('.')),
    ['criteria.1.weight', 'scale.lowest'],
  );
});

test('the sample card shows the step and the shares, before every name is typed', () => {
  const draft = draftOf(preset('Half points'));
  const sample = sampleUnder(previewOf({ ...draft, criteria: draft.criteria.map((each) => ({ ...each, label: '' })) }));
  assert.deepEqual(
    sample.marks.map(({ value, share }) => [value, share]),
    [
      [9.5, 0.25],
      [10, 0.5],
      [9.5, 0.25],
    ],
  );
  assert.deepEqual([sample.total, sample.perfect], [39e6, 200e6]);
});

test('another rule set brings what it cooks, and keeps side categories and namesakes', () => {
  const [ribs, dessert] = unscoredCookOff().categories;
  const cooked = cookedIn([ribs, { ...dessert, countsForOverall: false }]);
  const under = (name: string) => cookedUnder(preset(name), cooked).map((each) => [each.name, each.categoryId]);
  assert.deepEqual(under('Steak'), [
    ['Steak', undefined],
    ['Dessert', dessert.id],
  ]);
  assert.deepEqual(under('Backyard'), [
    ['Chicken', undefined],
    ['Ribs', ribs.id],
    ['Dessert', dessert.id],
  ]);
});

test('a name that was given stays, and a starting point is modified only by its scale', () => {
  const halves = preset('Half points');
  const { name, preset: style } = asModified(KANSAS_CITY, rulesWith({ name: 'Firehouse', dropLowest: false }));
  assert.deepEqual([name, style], ['Firehouse', 'custom']);
  assert.equal(asModified(halves, { ...halves, judgesPerEntry: 3 }).name, 'Half points');
  assert.equal(asModified(halves, { ...halves, allowedValues: [5, 10] }).name, 'Half points (modified)');
});

test('impossible rules are refused at their field', () => {
  for (const highest of ['101', '9.5', '9.25', '1', ''])
    assert.equal(refusedAt(scale({ highest })), 'scale.highest', highest);
  const range = { lowest: '1', highest: '3', step: 1 } as const;
  assert.equal(refusedAt(scale({ ...range, leftOut: leaving(range, [1, 2]) })), 'scale.leftOut');
  assert.equal(refusedAt(taste({ hasOwnScale: true, ...scale({ lowest: '-1' }) })), 'criteria.1.scale.lowest');
  assert.equal(refusedAt({ ...scale({ highest: '100', step: 0.1 }), ...taste({ weight: '10000' }) }), 'criteria');
  assert.equal(refusedAt({ judgesPerEntry: '13' }), 'judgesPerEntry');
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

test('a scorecard that took the whole table follows it, a smaller one only shrinks, and a larger one stays', () => {
  const defaultCategories = [5, 6, 8].map((judgesPerEntry) => ({
    name: `Panel of ${judgesPerEntry}`,
    countsForOverall: false,
    scorecard: { ...DESSERT, judgesPerEntry },
  }));
  const draft = draftOf(rulesWith({ defaultCategories }));
  const panelsAt = (judgesPerEntry: string) =>
    parse({ ...draft, judgesPerEntry }).data.defaultCategories.map(({ scorecard }) => scorecard.judgesPerEntry);
  assert.deepEqual(panelsAt('4'), [4, 4, 8]);
  assert.deepEqual(panelsAt('7'), [5, 7, 8]);
  assert.equal(parse({ ...draft, judgesPerEntry: '13' }).error.issues.length, 1);
});
