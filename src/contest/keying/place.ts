import { z } from 'zod';

import type { Tray } from '../cards/trays';
import { isOwnWork } from '../crew/crew';
import { hasCardsKeyedElsewhere } from '../crew/secondKeying';
import { cardAt } from '../entries';
import { scoringJudges } from '../judges/seating';
import { findById, judgedCategories, tablesOf } from '../lookup';
import type { Contest } from '../types';
import { type Batch, batchSchema, blanked, type Order, orderSchema, trayOf } from './batch';
import { nextOwnCategory } from './ownWork';
import { nextSlip, unfinishedCategory } from './saving';
import { refit } from './values';

const ids = z.array(z.string()).readonly();

export const traySchema = z.object({
  categoryId: z.string(),
  table: z.number(),
  teamIds: ids,
  settled: ids.optional(),
});

/** A batch, or one of the steps that lead to one. */
const stepSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['chooseBox', 'chooseTrayTable']) }),
  z.object({ kind: z.literal('chooseBoxTable'), teamId: z.string() }),
  /** `was` is the tray that is being changed, if this is not a new one. */
  z.object({ kind: z.literal('fillTray'), tray: traySchema, was: traySchema.optional() }),
  z.object({ kind: z.literal('key'), batch: batchSchema.readonly() }),
]);

/** Where the scorekeeper is. */
export const placeSchema = z.object({ order: orderSchema, categoryId: z.string(), step: stepSchema });

export type Step = Readonly<z.output<typeof stepSchema>>;
export type Filling = Extract<Step, { kind: 'fillTray' }>;
export type Place = Readonly<z.output<typeof placeSchema>>;

export const batchOf = ({ step }: Place): Batch | null => (step.kind === 'key' ? step.batch : null);

export function onlyTable(contest: Contest): number | undefined {
  const tables = tablesOf(contest);
  return tables.length === 1 ? tables[0]?.number : undefined;
}

export const chooserIn = (categoryId: string, order: Order): Place => ({
  order,
  categoryId,
  step: { kind: order === 'box' ? 'chooseBox' : 'chooseTrayTable' },
});

export const placeOn = (batch: Batch): Place => ({
  order: batch.order,
  categoryId: batch.categoryId,
  step: { kind: 'key', batch },
});

export function withoutValues(place: Place): Place {
  const batch = batchOf(place);
  return batch ? placeOn(blanked(batch)) : place;
}

/** Someone who is keying a category a second time stays in it, though it has no gap. */
function isKeyingAgain(contest: Contest, { categoryId, cards }: Batch): boolean {
  const keyedFirst = cards.flatMap((card) => cardAt(contest, card) ?? []);
  return (
    keyedFirst.some(({ keyedBy, verified }) => verified !== 'no' && !isOwnWork(contest, keyedBy)) &&
    contest.teams.some(({ id: teamId }) => hasCardsKeyedElsewhere(contest, { categoryId, teamId }))
  );
}

/** After a finished batch: the tray's next slip, or else a chooser. A box or a table is never guessed. */
export function placeAfter(contest: Contest, batch: Batch, order: Order): Place {
  const slip = batch.order === 'judge' && nextSlip(contest, trayOf(batch), batch.cards[0]?.judgeId);
  if (slip) return placeOn(slip);
  const next =
    nextOwnCategory(contest, batch.categoryId, batch.table) ??
    (isKeyingAgain(contest, batch) ? undefined : unfinishedCategory(contest, batch.categoryId));
  return chooserIn(next ?? batch.categoryId, order);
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
    return scoringJudges(contest, tray.table, tray.categoryId).length > 0 && refitted;
  }
  if (step.kind !== 'key') return step;
  const batch = refit(contest, step.batch);
  return batch !== null && { kind: 'key', batch };
}

/** The same place after the contest has changed beneath it, or the nearest chooser. */
export function refitPlace(contest: Contest, { order, categoryId, step }: Place): Place {
  const judged = judgedCategories(contest);
  if (!findById(judged, categoryId)) return chooserIn(judged[0]?.id ?? '', order);
  const refitted = refitStep(contest, step);
  return refitted ? { order, categoryId, step: refitted } : chooserIn(categoryId, order);
}

/** Where a new visit takes up the work: in the category that was in hand, on its slip or tray if one was open. */
export function resumedPlace(contest: Contest, left: Place | undefined, order: Order): Place {
  const place = refitPlace(contest, left ?? chooserIn('', order));
  const batch = batchOf(place);
  if (place.order !== order || order === 'box' || place.step.kind === 'chooseTrayTable') {
    return chooserIn(unfinishedCategory(contest, left && place.categoryId) ?? place.categoryId, order);
  }
  return batch?.cursor === null ? placeAfter(contest, batch, order) : place;
}
