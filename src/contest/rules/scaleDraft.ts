import { numberFrom } from '../fields';
import type { Scorecard } from '../types';
import { SCALE_UPSIDE_DOWN, scoreField, TOO_FEW_VALUES } from './rules';
import { isOnStep, type Step, stepOf, valuesBetween } from './scale';

type Scale = Pick<Scorecard, 'scaleMin' | 'scaleMax' | 'allowedValues'>;

/** A scale as the editor holds it, with its ends as typed. */
export interface ScaleDraft {
  lowest: string;
  highest: string;
  step: Step;
  /** They hold only for the range that they were left out `of`, so a new scale never inherits holes. */
  leftOut: { of: string; values: number[] };
}

type Range = Omit<ScaleDraft, 'leftOut'>;

interface ScaleFault {
  readonly field: keyof ScaleDraft;
  readonly message: string;
}

const nameOf = ({ lowest, highest, step }: Range) => [numberFrom(lowest), numberFrom(highest), step].join();

export const leaving = (range: Range, values: number[]): ScaleDraft['leftOut'] => ({ of: nameOf(range), values });

export const leftOutOf = (draft: ScaleDraft): number[] =>
  draft.leftOut.of === nameOf(draft) ? draft.leftOut.values : [];

export function scaleDraftOf({ scaleMin, scaleMax, allowedValues }: Scale): ScaleDraft {
  const step = stepOf([scaleMin, scaleMax, ...allowedValues]);
  const range = { lowest: String(scaleMin), highest: String(scaleMax), step };
  const leftOut = valuesBetween(scaleMin, scaleMax, step).filter((value) => !allowedValues.includes(value));
  return { ...range, leftOut: leaving(range, leftOut) };
}

function rangeFaults(range: Range): ScaleFault[] {
  const faults = (['lowest', 'highest'] as const).flatMap((field) => {
    const { data: value, error } = scoreField.safeParse(numberFrom(range[field]));
    if (error) return error.issues.map(({ message }) => ({ field, message }));
    const onStep = range.step === 1 ? 'a whole number' : 'a whole number or a half';
    return isOnStep(value, range.step) ? [] : { field, message: `Use ${onStep}, or a smaller step.` };
  });
  const isUpsideDown = faults.length === 0 && numberFrom(range.lowest) >= numberFrom(range.highest);
  return isUpsideDown ? [{ field: 'highest', message: SCALE_UPSIDE_DOWN }] : faults;
}

/** Every step from the lowest score to the highest. None while either is impossible. */
export const valuesInRange = (range: Range): number[] =>
  rangeFaults(range).length > 0 ? [] : valuesBetween(numberFrom(range.lowest), numberFrom(range.highest), range.step);

export function scaleFrom(draft: ScaleDraft): Scale {
  const leftOut = new Set(leftOutOf(draft));
  const allowedValues = valuesInRange(draft).filter((value) => !leftOut.has(value));
  return { scaleMin: numberFrom(draft.lowest), scaleMax: numberFrom(draft.highest), allowedValues };
}

export function scaleFaults(draft: ScaleDraft): ScaleFault[] {
  const faults = rangeFaults(draft);
  const isTooFew = faults.length === 0 && scaleFrom(draft).allowedValues.length < 2;
  return isTooFew ? [{ field: 'leftOut', message: TOO_FEW_VALUES }] : faults;
}
