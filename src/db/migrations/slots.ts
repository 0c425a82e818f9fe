import { z } from 'zod';

import type { Steps } from '../record';

const onSheet = z.looseObject({ step: z.object({ kind: z.literal('key'), sheet: z.unknown() }) });

function placeFromVersion1(place: unknown): unknown {
  const { data } = onSheet.safeParse(place);
  return data ? { ...data, step: { kind: 'key', batch: data.step.sheet } } : place;
}

const boxes = z.array(z.string());

/** A table's latest tray, or later all of its trays, each as a bare list of boxes. */
const traysFromVersion1 = (trays: unknown) =>
  z
    .union([z.array(boxes), boxes.transform((latest) => [latest])])
    .parse(trays)
    .map((teamIds) => ({ teamIds }));

/** A slot is upgraded as it is read, and stays as it was until it is next written. */
export function slotSteps(key: string): Steps<(data: unknown) => unknown> {
  if (/(^|#)place$/.test(key)) return { 1: placeFromVersion1 };
  return /(^|#)tray\./.test(key) ? { 1: traysFromVersion1 } : {};
}
