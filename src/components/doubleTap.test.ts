import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isStray, type Pace, touchOf } from './doubleTap';

const FIRST = { x: 100, y: 500, at: 1000 };

const isIgnored = (first?: Pace, second?: Pace) =>
  isStray({ ...FIRST, pace: first }, { ...FIRST, at: 1200, pace: second });

test('a second touch is stray only when it is both soon and near', () => {
  assert.equal(isStray(FIRST, { x: 120, y: 520, at: 1399 }), true);
  assert.equal(isStray(FIRST, { ...FIRST, at: 1400 }), false);
  assert.equal(isStray(FIRST, { x: 148, y: 500, at: 1100 }), false);
});

test('the wheel and the choosers count every touch of keying, but what follows them need not', () => {
  for (const first of [undefined, 'wheel', 'chooser', 'after wheel', 'repeat Undo'] as const) {
    assert.equal(isIgnored(first, 'wheel'), first === undefined || first === 'chooser');
    assert.equal(isIgnored(first, 'chooser'), false);
    assert.equal(isIgnored(first, undefined), true);
  }
});

test('after a menu, a dialog or a chooser, the wheel counts a touch that was aimed anew', () => {
  for (const pace of [undefined, 'chooser'] as const)
    assert.equal(isStray({ ...FIRST, pace }, { x: 120, y: 500, at: 1100, pace: 'wheel' }), false);
});

test('Save may follow the wheel, but not a chooser or itself', () => {
  assert.equal(isIgnored('wheel', 'after wheel'), false);
  assert.equal(isIgnored('chooser', 'after wheel'), true);
  assert.equal(isIgnored('after wheel', 'after wheel'), true);
});

test('a control that repeats may follow only itself', () => {
  assert.equal(isIgnored('repeat Tables', 'repeat Tables'), false);
  assert.equal(isIgnored('repeat Tables', 'repeat Seats'), true);
  assert.equal(isIgnored(undefined, 'repeat Tables'), true);
});

test("a phone's touch and a browser's click are read alike, and a key or a screen reader is no touch", () => {
  assert.deepEqual(touchOf({ pageX: 100, pageY: 500, timestamp: 1000, timeStamp: 9000 }), FIRST);
  assert.deepEqual(touchOf({ pageX: 100, pageY: 500, timeStamp: 1000, detail: 1 }), FIRST);
  assert.equal(touchOf({ pageX: 0, pageY: 0, timeStamp: 1000, detail: 0 }), null);
  assert.equal(touchOf({ timeStamp: 1000 }), null);
  assert.equal(touchOf(undefined), null);
});
