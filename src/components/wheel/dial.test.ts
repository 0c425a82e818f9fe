import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { angleOf, clampWindow, type Dial, dialFor, gripAt, pointAt, turnGrip, windowShowing } from './dial';

const on = (dial: Dial, angle: number) => pointAt(dial, angle, 100);

/** The indexes passed by a finger that lands on a numeral and turns by each amount in turn. */
function drag(dial: Dial, from: number, ...turns: number[]) {
  let angle = angleOf(dial, from);
  let grip = gripAt(dial, on(dial, angle), clampWindow(dial, from));
  const passed = [grip.index];
  for (const turn of turns) {
    for (let moved = 0; moved < Math.abs(turn); moved++) {
      grip = turnGrip(dial, grip, on(dial, (angle += Math.sign(turn))));
      if (grip.index !== passed.at(-1)) passed.push(grip.index);
    }
  }
  return passed;
}

for (const sense of [1, -1] as const) {
  describe(sense === 1 ? 'rising clockwise' : 'rising counterclockwise', () => {
    const dial = dialFor(7, sense);

    test('the highest value is on the side that the values rise towards', () => {
      assert.equal(Math.sign(on(dial, angleOf(dial, 6)).x), sense);
    });

    test('a turn passes every value in order, up and down', () => {
      assert.deepEqual(drag(dial, 0, 270), [0, 1, 2, 3, 4, 5, 6]);
      assert.deepEqual(drag(dial, 6, -270), [6, 5, 4, 3, 2, 1, 0]);
    });

    test('the ends stop the marker, however far the finger goes on', () => {
      assert.deepEqual(drag(dial, 5, 1000), [5, 6]);
      assert.deepEqual(drag(dial, 1, -1000), [1, 0]);
    });

    test('whole turns past an end need no unwinding', () => {
      assert.deepEqual(drag(dial, 6, 725, -50), [6, 5]);
      assert.deepEqual(drag(dial, 0, -725, 50), [0, 1]);
    });

    test('a tremor on a boundary changes the value once', () => {
      assert.deepEqual(drag(dial, 3, 30, -10, 8, -8, 8, -8), [3, 4]);
    });

    test('a finger in the gap holds nothing', () => {
      assert.equal(gripAt(dial, on(dial, 180), 0), null);
    });
  });
}

const dials = fc.tuple(fc.integer({ min: 2, max: 101 }), fc.constantFrom(1, -1)).map((args) => dialFor(...args));

test('turning reaches every value of any scale', () => {
  const reachesAll = (dial: Dial) => assert.deepEqual(drag(dial, 0, dial.count * 45), [...Array(dial.count).keys()]);
  fc.assert(fc.property(dials, reachesAll), { seed: 1 });
});

test('a finger on any numeral in sight takes that numeral', () => {
  const takesIt = (dial: Dial, scrolledTo: number) => {
    const start = clampWindow(dial, scrolledTo);
    for (let index = start; index < start + dial.shown; index++) {
      assert.equal(gripAt(dial, on(dial, angleOf(dial, index)), start).index, index);
    }
  };
  fc.assert(fc.property(dials, fc.nat(101), takesIt), { seed: 1 });
});

test('the window of a long scale slides only when the marker nears its edge', () => {
  const dial = dialFor(101, 1);
  assert.deepEqual(
    [45, 48, 41, 100, 0].map((index) => windowShowing(dial, 40, index)),
    [40, 41, 39, 91, 0],
  );
});
