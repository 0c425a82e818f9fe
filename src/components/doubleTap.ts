export const DOUBLE_TAP_MS = 400;
/** Less than a target, so that the middle of a neighbour is never within it. */
export const FINGER_WIDTH = 40;
/** A finger that comes down again this near has not been aimed anew. */
const SAME_SPOT = 16;

/**
 * Which quick second touches a control counts. Without a pace it counts none, since nothing can tell whether it still
 * means what it did: a row is recycled, a dialog asks its next question, a form is already sent.
 */
export type Pace =
  /** All of them, because keying must not wait. A numeral that has just come up under the finger is the exception. */
  | 'wheel'
  | 'chooser'
  /** One that follows the wheel, as Save follows the last value. */
  | 'after wheel'
  /** One that follows a control of the same name, as on a stepper. */
  | `repeat ${string}`;

export interface Touch {
  readonly x: number;
  readonly y: number;
  /** The event's own time, which a busy app can neither stretch nor squeeze. */
  readonly at: number;
  readonly pace?: Pace;
}

/** A phone's touch has a `timestamp`. A browser's click has a `timeStamp`, and counts its presses in `detail`. */
interface PressEvent {
  readonly pageX?: number;
  readonly pageY?: number;
  readonly timestamp?: number;
  readonly timeStamp?: number;
  readonly detail?: number;
}

/** Null for a press by a keyboard or a screen reader. */
export function touchOf({ pageX: x, pageY: y, timestamp, timeStamp, detail }: PressEvent = {}): Touch | null {
  const at = timestamp ?? timeStamp;
  return x === undefined || y === undefined || at === undefined || detail === 0 ? null : { x, y, at };
}

function mayFollow(first: Pace | undefined, second: Pace | undefined): boolean {
  if (second === 'wheel' || second === 'chooser') return true;
  return second !== undefined && first === (second === 'after wheel' ? 'wheel' : second);
}

/** Whether a touch is only the second half of a double tap, and so must do nothing. */
export function isStray(first: Touch, second: Touch): boolean {
  if (Math.abs(second.at - first.at) >= DOUBLE_TAP_MS) return false;
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  // A menu, a dialog or a chooser has given way to the wheel, and nobody has read the paper yet.
  if (second.pace === 'wheel' && (first.pace === undefined || first.pace === 'chooser')) return distance < SAME_SPOT;
  return distance < FINGER_WIDTH && !mayFollow(first.pace, second.pace);
}
