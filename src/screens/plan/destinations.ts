import type { Option } from '../../components/Segmented';
import { entryOf, tableOfEntry } from '../../contest/entries';
import { teamOf } from '../../contest/lookup';
import { describeRepeat } from '../../contest/plan/problems';
import { isClosed, tablesFor, trayCapacity } from '../../contest/plan/tables';
import { placeOf, trayName, traysAt, traysOf } from '../../contest/plan/trays';
import { describeTray } from '../../contest/plan/wording';
import type { Contest, EntryRef, PlannedTray } from '../../contest/types';

const joined = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' · ');

/** The trays that a box could join, and the tables where it could start one. A box with cards keeps to their table. */
export function traysToJoin(contest: Contest, box: EntryRef): Option<PlannedTray | number>[] {
  const own = placeOf(contest, box)?.tray;
  const judgedAt = tableOfEntry(contest, box);
  return (judgedAt === undefined ? tablesFor(contest, box.categoryId) : [judgedAt]).flatMap((table) => {
    const trays = traysAt(contest, box.categoryId, table);
    const repeat = describeRepeat(contest, box, table);
    const further = { value: table, label: `Table ${table}, a new tray`, detail: repeat };
    return [
      ...trays
        .filter((tray) => tray !== own)
        .map((tray) => ({
          value: tray,
          label: trayName(contest, tray),
          detail: joined(describeTray(contest, tray), repeat),
        })),
      ...(trays.every(({ teamIds }) => teamIds.length >= trayCapacity(contest)) ? [further] : []),
    ];
  });
}

/** The boxes without cards on the category's other trays, by team id. Swaps that make no repeat come first. */
export function boxesToSwapWith(contest: Contest, box: EntryRef): Option<string>[] {
  const own = placeOf(contest, box)?.tray;
  if (!own || entryOf(contest, box).cards.length > 0) return [];
  return traysOf(contest, box.categoryId)
    .filter((tray) => tray !== own && !isClosed(contest, tray.table))
    .flatMap((tray) => tray.teamIds.map((teamId) => ({ tray, other: { ...box, teamId } })))
    .filter(({ other }) => entryOf(contest, other).cards.length === 0)
    .map(({ tray, other }) => {
      const repeat = describeRepeat(contest, box, tray.table) ?? describeRepeat(contest, other, own.table);
      return {
        value: other.teamId,
        label: `Box ${teamOf(contest, other.teamId).turnInNumber}`,
        detail: joined(trayName(contest, tray), repeat && 'Makes a repeat'),
        repeats: Number(repeat !== undefined),
      };
    })
    .sort((a, b) => a.repeats - b.repeats);
}
