import { z } from 'zod';

import { findById } from '../lookup';
import type { Tray } from '../trays';
import type { Contest } from '../types';
import { refit } from './keying';
import { nextSlip, unfinishedCategory } from './saving';
import { blanked, type Order, orderSchema, scoringJudges, type Sheet, sheetSchema, trayOf } from './sheet';

const traySchema = z.object({ categoryId: z.string(), table: z.number(), teamIds: z.array(z.string()).readonly() });

/** A sheet, or one of the steps that lead to one. */
const stepSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['chooseBox', 'chooseTrayTable']) }),
  z.object({ kind: z.literal('chooseBoxTable'), teamId: z.string() }),
  /** `was` is the tray that is being changed, if this is not a new one. */
  z.object({ kind: z.literal('fillTray'), tray: traySchema, was: traySchema.optional() }),
  z.object({ kind: z.literal('key'), sheet: sheetSchema.readonly() }),
]);

/** Where the scorekeeper is. */
export const placeSchema = z.object({ order: orderSchema, categoryId: z.string(), step: stepSchema });

export type Step = Readonly<z.output<typeof stepSchema>>;
export type Place = Readonly<z.output<typeof placeSchema>>;

export const sheetOf = ({ step }: Place): Sheet | null => (step.kind === 'key' ? step.sheet : null);

export const chooserIn = (categoryId: string, order: Order): Place => ({
  order,
  categoryId,
  step: { kind: order === 'box' ? 'chooseBox' : 'chooseTrayTable' },
});

export const placeOn = (sheet: Sheet): Place => ({
  order: sheet.order,
  categoryId: sheet.categoryId,
  step: { kind: 'key', sheet },
});

export function withoutValues(place: Place): Place {
  const sheet = sheetOf(place);
  return sheet ? placeOn(blanked(sheet)) : place;
}

/** After a finished sheet: the tray's next slip, or else a chooser. A box or a table is never guessed. */
export function placeAfter(contest: Contest, sheet: Sheet, order: Order): Place {
  const slip = sheet.order === 'judge' && nextSlip(contest, trayOf(sheet), sheet.cards[0]?.judgeId);
  return slip ? placeOn(slip) : chooserIn(unfinishedCategory(contest, sheet.categoryId) ?? sheet.categoryId, order);
}

export const refitTray = (contest: Contest, tray: Tray): Tray => ({
  ...tray,
  teamIds: tray.teamIds.filter((id) => findById(contest.teams, id)),
});

function refitStep(contest: Contest, step: Step): Step | false {
  if (step.kind === 'chooseBoxTable') return findById(contest.teams, step.teamId) !== undefined && step;
  if (step.kind === 'fillTray') {
    const { tray, was } = step;
    const refitted = { ...step, tray: refitTray(contest, tray), was: was && refitTray(contest, was) };
    return scoringJudges(contest, tray.table).length > 0 && refitted;
  }
  if (step.kind !== 'key') return step;
  const sheet = refit(contest, step.sheet);
  return sheet !== null && { kind: 'key', sheet };
}

/** The same place after the contest has changed beneath it, or the nearest chooser. */
export function refitPlace(contest: Contest, { order, categoryId, step }: Place): Place {
  if (!findById(contest.categories, categoryId)) return chooserIn(contest.categories[0]?.id ?? '', order);
  const refitted = refitStep(contest, step);
  return refitted ? { order, categoryId, step: refitted } : chooserIn(categoryId, order);
}

/** Where a new visit takes up the work: in the category that was in hand, on its slip or tray if one was open. */
export function resumedPlace(contest: Contest, left: Place | undefined, order: Order): Place {
  const place = refitPlace(contest, left ?? chooserIn('', order));
  const sheet = sheetOf(place);
  if (place.order !== order || order === 'box' || place.step.kind === 'chooseTrayTable') {
    return chooserIn(unfinishedCategory(contest, place.categoryId) ?? place.categoryId, order);
  }
  return sheet?.cursor === null ? placeAfter(contest, sheet, order) : place;
}
