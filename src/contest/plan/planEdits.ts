import { shifted } from '../../base/lists';
import { Refusal } from '../../base/refusal';
import { isSameBox } from '../entries';
import { findById, judgedCategories } from '../lookup';
import type { Contest, EntryRef, PlannedTray } from '../types';
import { withWaitingPlaced } from './keepPlan';
import { isScored, planTables } from './planTables';
import { offTrays, placeOf, traysOf, withTrays } from './trays';

// What a person does to a plan. Unlike the app, a person may change a tray that is fixed.

const changeTrays = (contest: Contest, change: (tray: PlannedTray) => PlannedTray) =>
  withTrays(contest, (contest.trays ?? []).map(change));

/** Puts a box last on a tray, or on a new one at a table. */
export function moveBox(contest: Contest, box: EntryRef, to: PlannedTray | number): Contest {
  const { categoryId, teamId } = box;
  if (placeOf(contest, box)?.tray === to) return contest;
  const without = offTrays(contest, (other) => isSameBox(other, box));
  if (typeof to === 'number') {
    return withTrays(without, [...(without.trays ?? []), { categoryId, table: to, teamIds: [teamId] }]);
  }
  if (!traysOf(without, categoryId).includes(to)) throw new Refusal('Box not moved', 'That tray has changed.');
  return changeTrays(without, (tray) => (tray === to ? { ...tray, teamIds: [...tray.teamIds, teamId] } : tray));
}

/** Serves a box one place earlier (-1) or later (1). */
export function shiftBox(contest: Contest, box: EntryRef, by: -1 | 1): Contest {
  const own = placeOf(contest, box)?.tray;
  return changeTrays(contest, (tray) =>
    tray === own ? { ...tray, teamIds: shifted(tray.teamIds, tray.teamIds.indexOf(box.teamId), by) } : tray,
  );
}

/** Each takes the other's tray and place. */
export function swapBoxes(contest: Contest, { categoryId, teamId }: EntryRef, otherId: string): Contest {
  const swapped = new Map([
    [teamId, otherId],
    [otherId, teamId],
  ]);
  return changeTrays(contest, (tray) =>
    tray.categoryId === categoryId && tray.teamIds.some((id) => swapped.has(id))
      ? { ...tray, teamIds: tray.teamIds.map((id) => swapped.get(id) ?? id) }
      : tray,
  );
}

/** Plans what is free to be planned, and in the other categories without cards finds a tray for any box without one. */
export function completePlan(contest: Contest): Contest {
  const planned = planTables(contest);
  const withTraysAlready = judgedCategories(planned).filter(
    ({ id }) => !isScored(planned, id) && traysOf(planned, id).length > 0,
  );
  return withWaitingPlaced(planned, withTraysAlready);
}

/** As though these categories had not been printed, which frees those that only paper holds. */
export const withPaperDisowned = (contest: Contest, categories = contest.categories): Contest =>
  changeTrays(contest, (tray) => (findById(categories, tray.categoryId) ? { ...tray, printed: false } : tray));

export function removePlan({ trays: _trays, closedTables: _closed, ...contest }: Contest): Contest {
  return contest;
}
