import { digestOf } from '../base/hash';
import type { Call, Round } from './ceremony';

/** What awards mode shows between two touches: the welcome, a round's title, or a call. */
export interface Step {
  readonly round?: Round;
  readonly call?: Call;
}

export const stepsOf = (rounds: readonly Round[]): Step[] => [
  {},
  ...rounds.flatMap((round) => [{ round }, ...round.calls.map((call) => ({ round, call }))]),
];

/** It changes where other teams would be called, and not where only a score or a prize was corrected. */
const markOf = ({ round, call }: Step): string =>
  digestOf(
    JSON.stringify([
      round?.ranking.categoryId,
      round?.ranking.division?.id,
      call && [call.place, call.placings.map(({ teamId }) => teamId)],
    ]),
  );

/** What to remember of a ceremony that stands at `position`. */
export const marksUpTo = (steps: readonly Step[], position: number): string[] =>
  steps.slice(1, position + 1).map(markOf);

export interface Resumption {
  readonly position: number;
  /** The results or the order have changed under what was already called. */
  readonly hasMoved: boolean;
}

/** Just before the first step that has not been shown, so that a change never reveals a team out of turn or skips one. */
export function resume(steps: readonly Step[], marks: readonly string[]): Resumption {
  const shown = new Set(marks);
  const unshown = steps.findIndex((step, index) => index > 0 && !shown.has(markOf(step)));
  const position = (unshown < 0 ? steps.length : unshown) - 1;
  return { position, hasMoved: position !== marks.length };
}
