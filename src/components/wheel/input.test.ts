import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isBounce, readDigits } from './input';

test('a second contact on the same numeral within a few milliseconds is a bounce', () => {
  assert.equal(isBounce({ target: 9, at: 1000 }, { target: 9, at: 1012 }), true);
});

test('a first tap, a fast repeat and another numeral are all taps', () => {
  assert.equal(isBounce(null, { target: 9, at: 0 }), false);
  assert.equal(isBounce({ target: 9, at: 1000 }, { target: 9, at: 1060 }), false);
  assert.equal(isBounce({ target: 9, at: 1000 }, { target: 8, at: 1005 }), false);
});

test('digits make a value as soon as no other begins with them', () => {
  const values = [1, 2, 10, 25];
  assert.deepEqual(readDigits([1, 2, 5], '1'), { kind: 'whole', value: 1 });
  assert.deepEqual(readDigits(values, '1'), { kind: 'partial', index: 0 });
  assert.deepEqual(readDigits(values, '10'), { kind: 'whole', value: 10 });
  assert.deepEqual(readDigits([5, 10], '1'), { kind: 'partial', index: -1 });
  assert.deepEqual(readDigits(values, '3'), { kind: 'refused' });
});

test('a bounce that lands on the ring that its tap opened is still a bounce', () => {
  assert.equal(isBounce({ target: 9, ring: 'wholes', at: 1000 }, { target: 9.6, ring: 'tenths', at: 1012 }), true);
});

test('a decimal point waits for its digit, and never begins a value', () => {
  const values = [0, 0.5, 7, 7.5, 10];
  assert.deepEqual(readDigits(values, '7'), { kind: 'partial', index: 2 });
  assert.deepEqual(readDigits(values, '7.'), { kind: 'partial', index: 2 });
  assert.deepEqual(readDigits(values, '7.0'), { kind: 'whole', value: 7 });
  assert.deepEqual(readDigits(values, '7.5'), { kind: 'whole', value: 7.5 });
  assert.deepEqual(readDigits(values, '.'), { kind: 'partial', index: -1 });
  for (const typed of ['7.3', '75', '7..', '.5', '.0'])
    assert.deepEqual(readDigits(values, typed), { kind: 'refused' });
});
