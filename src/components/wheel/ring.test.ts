import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { ringOf, touchesFor } from './ring';

/** Its ends and step are in tenths. */
const scale = (from: number, to: number, step: number) =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => (from + index * step) / 10);

const labels = (values: readonly number[]) =>
  ringOf(values)
    .map(({ label }) => label)
    .join(' ');

test('a ring shows values where they fit, else whole numbers, else tens', () => {
  assert.equal(labels(scale(50, 100, 5)), '5 5.5 6 6.5 7 7.5 8 8.5 9 9.5 10');
  assert.equal(labels(scale(70, 100, 1)), '7 8 9 10');
  assert.equal(labels(ringOf(scale(10, 100, 5))[6].values), '7.0 7.5');
  assert.equal(labels(scale(10, 250, 10)), '1–9 10s 20s');
});

test('a value is its ten, its whole number and its fraction, as far as they are in doubt', () => {
  assert.deepEqual(
    [9.9, 9, 10].map((value) => touchesFor(scale(70, 100, 1), value)),
    [[9, 9.9], [9, 9], [10]],
  );
  assert.deepEqual(touchesFor(scale(0, 1000, 10), 85), [80, 85]);
  assert.deepEqual(touchesFor(scale(0, 1000, 5), 85.5), [80, 85, 85.5]);
});

test('every value of any scale is within its touches, on rings that fit the wheel', () => {
  const scales = fc
    .tuple(fc.nat(99), fc.integer({ min: 1, max: 100 }), fc.constantFrom(10, 5, 1), fc.array(fc.nat(40)))
    .map(([from, span, step, leftOut]) =>
      scale(from * 10, Math.min(100, from + span) * 10, step).filter((_, index) => !leftOut.includes(index - 2)),
    );
  const check = (values: number[]) => {
    const hasBoth = !values.every(Number.isInteger) && new Set(values.map(Math.floor)).size > 11;
    const most = values.length <= 11 ? 1 : hasBoth ? 3 : 2;
    const reached = (offered: readonly number[], touches: number): number[] => {
      const keys = ringOf(offered);
      assert.ok(keys.length <= 11 && touches <= most);
      return keys.flatMap((key) => (key.stem ? reached(key.values, touches + 1) : key.numeral));
    };
    assert.deepEqual(reached(values, 1), values);
  };
  fc.assert(fc.property(scales, check), { seed: 1, numRuns: 300 });
});
