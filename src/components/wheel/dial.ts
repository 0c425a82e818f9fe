// The wheel's geometry. Angles are degrees from the top, rising the way that the values rise.

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Dial {
  readonly count: number;
  /** How many numerals show at once. */
  readonly shown: number;
  readonly firstAngle: number;
  readonly step: number;
  /** 1 where values rise clockwise, and -1 for the mirror image. */
  readonly sense: 1 | -1;
}

/** A finger on the dial. Its angle runs on past a full turn, which is how the ends stop it. */
export interface Grip {
  readonly angle: number;
  readonly index: number;
}

const TURN = 360;
export const MOST_AT_ONCE = 11;
const WINDOW = 10;
const WIDEST_STEP = 45;
const WIDEST_ARC = 300;
/** How far past a boundary, in steps, a finger goes before the value changes. */
const STICKINESS = 0.15;
/** The numerals kept in sight ahead of the marker on a long scale. */
const LOOK_AHEAD = 2;

export const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

/** A long scale winds round the dial as it is turned, with a window of its values in sight. */
export function dialFor(count: number, sense: Dial['sense']): Dial {
  const isLong = count > MOST_AT_ONCE;
  const shown = isLong ? WINDOW : count;
  const step = isLong ? TURN / WINDOW : Math.min(WIDEST_STEP, WIDEST_ARC / (count - 1));
  return { count, shown, step, sense, firstAngle: (-step * (shown - 1)) / 2 };
}

export const angleOf = (dial: Dial, index: number): number => dial.firstAngle + index * dial.step;

/** The same dial, turned to put one of its values at an angle. */
export const withValueAt = (dial: Dial, index: number, angle: number): Dial => ({
  ...dial,
  firstAngle: angle - index * dial.step,
});

/** Relative to the centre, with y running down the screen. */
export function pointAt(dial: Dial, angle: number, radius: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: dial.sense * radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

function angleNear(dial: Dial, { x, y }: Point, near: number): number {
  const angle = (Math.atan2(dial.sense * x, -y) * 180) / Math.PI;
  return angle + TURN * Math.round((near - angle) / TURN);
}

/** Takes hold of the numeral under a finger. Null in the gap between the two ends. */
export function gripAt(dial: Dial, point: Point, windowStart: number): Grip | null {
  const angle = angleNear(dial, point, angleOf(dial, windowStart + (dial.shown - 1) / 2));
  const index = Math.floor((angle - dial.firstAngle) / dial.step + 0.5);
  return index >= 0 && index < dial.count ? { angle, index } : null;
}

export function turnGrip(dial: Dial, grip: Grip, point: Point): Grip {
  const last = dial.count - 1;
  let angle = angleNear(dial, point, grip.angle);
  // A finger that has gone a whole turn past an end is on that end again.
  if (angle >= angleOf(dial, last) + TURN) angle -= TURN;
  if (angle <= dial.firstAngle - TURN) angle += TURN;
  const position = (angle - dial.firstAngle) / dial.step;
  const hasLeft = Math.abs(position - grip.index) > 0.5 + STICKINESS;
  return { angle, index: hasLeft ? clamp(Math.round(position), 0, last) : grip.index };
}

export const clampWindow = (dial: Dial, start: number): number => clamp(start, 0, dial.count - dial.shown);

/** Slides the window no further than it must to show a value and its neighbours. */
export const windowShowing = (dial: Dial, start: number, index: number): number =>
  clampWindow(dial, clamp(start, index + LOOK_AHEAD + 1 - dial.shown, index - LOOK_AHEAD));
