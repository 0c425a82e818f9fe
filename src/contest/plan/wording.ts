import { countOf } from '../../text/wording';
import { absenceOf, entryOf, tableOfEntry } from '../entries';
import { ABSENCE_LABELS } from '../history/wording';
import type { Contest, EntryRef, PlannedTray } from '../types';
import { describeRepeat } from './problems';
import { isClosed } from './tables';
import { hasCards, isUnderWay, placeOf } from './trays';

function stageOf(contest: Contest, tray: PlannedTray): string | undefined {
  if (hasCards(contest, tray)) return 'Has cards';
  if (isClosed(contest, tray.table)) return 'Tasted before the table closed';
  if (isUnderWay(contest, tray)) return 'Checking in';
  return tray.printed ? 'Printed' : undefined;
}

/** "6 boxes · Printed". */
export const describeTray = (contest: Contest, tray: PlannedTray): string =>
  [countOf(tray.teamIds.length, 'box', 'boxes'), stageOf(contest, tray)].filter(Boolean).join(' · ');

/** Whatever sets a box apart from one that simply goes where it is planned. */
export function remarksOn(contest: Contest, box: EntryRef): string[] {
  const absence = absenceOf(entryOf(contest, box));
  const [judgedAt, planned] = [tableOfEntry(contest, box), placeOf(contest, box)?.tray.table];
  return [
    absence && ABSENCE_LABELS[absence.kind],
    judgedAt !== undefined && planned !== undefined && judgedAt !== planned && `Judged at table ${judgedAt}`,
    describeRepeat(contest, box),
  ].filter((remark) => typeof remark === 'string');
}
