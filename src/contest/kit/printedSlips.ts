import { digestOf } from '../../base/hash';
import { entryOf, isEntered } from '../entries';
import { numbersOn, traysAt, traysOf } from '../plan/trays';
import type { Contest, PlannedTray } from '../types';

// Slips are keyed row by row, so score entry must know where the paper's rows are not its own. `kitParts` holds them
// under "rows/<category id>", a tray being "<table>:<digest of its teams>:<number>,<number>…".

const PREFIX = 'rows/';

const teamsDigest = ({ teamIds }: PlannedTray) => digestOf(teamIds.join()).slice(-4);

function recordOf(contest: Contest, tray: PlannedTray): string {
  const { categoryId } = tray;
  const listed = {
    ...tray,
    teamIds: tray.teamIds.filter((teamId) => isEntered(entryOf(contest, { categoryId, teamId }))),
  };
  return [tray.table, teamsDigest(listed), numbersOn(contest, listed).join()].join(':');
}

/** What was printed for a tray: the same teams, else the most of its numbers, else slips that fit no tray any more. */
function printedFor(contest: Contest, tray: PlannedTray) {
  const atTable = (contest.kitParts?.[PREFIX + tray.categoryId]?.split(' ') ?? [])
    .filter((record) => record.startsWith(`${tray.table}:`))
    .map((record) => {
      const [, teams, numbers = ''] = record.split(':');
      return { record, numbers: numbers.split(',').map(Number), hasSameTeams: teams === teamsDigest(tray) };
    });
  type Printed = (typeof atTable)[number];
  const shared = ({ numbers }: Printed, other = tray) =>
    numbersOn(contest, other).filter((number) => numbers.includes(number)).length;
  const likest = atTable
    .filter((printed) => shared(printed) > 0)
    .sort((a, b) => shared(b) - shared(a) || a.numbers.length - b.numbers.length);
  const fitsNone = (printed: Printed) =>
    traysAt(contest, tray.categoryId, tray.table).every((other) => shared(printed, other) === 0);
  return atTable.find(({ hasSameTeams }) => hasSameTeams) ?? likest[0] ?? atTable.find(fitsNone);
}

/** The entries of `kitParts` once these trays' slips, or else blanks, are printed for these categories. */
export function rowsPrinted(contest: Contest, categoryIds: readonly string[], sent: readonly PlannedTray[]) {
  const recordsIn = (categoryId: string) =>
    traysOf(contest, categoryId).flatMap((tray) =>
      sent.includes(tray) ? recordOf(contest, tray) : (printedFor(contest, tray)?.record ?? []),
    );
  return Object.fromEntries(
    [...new Set(categoryIds)].map((id) => [PREFIX + id, [...new Set(recordsIn(id))].join(' ')]),
  );
}

/** The only entries of `kitParts` that score entry reads. They tell nothing of a team but its turn-in number. */
export const printedRowsOf = ({ kitParts }: Contest): Contest['kitParts'] =>
  kitParts && Object.fromEntries(Object.entries(kitParts).filter(([slot]) => slot.startsWith(PREFIX)));

interface SlipDifference {
  readonly printed: readonly number[];
  /** On the paper and not on the tray, and the other way round. */
  readonly gone: readonly number[];
  readonly added: readonly number[];
  /**
   * With `shorter` or `longer`, the rows that have scores still fall under their boxes, or else there are too many to
   * key. With `other`, a row's scores would go to another box unnoticed.
   */
  readonly kind: 'shorter' | 'longer' | 'renumbered' | 'other';
}

/** How a tray differs from the slips that were last printed for it. Undefined where it does not, or none were. */
export function differenceFromSlips(contest: Contest, tray: PlannedTray): SlipDifference | undefined {
  const paper = printedFor(contest, tray);
  const numbers = numbersOn(contest, tray);
  if (!paper || paper.numbers.join() === numbers.join()) return undefined;
  const printed = paper.numbers;
  const gone = printed.filter((number) => !numbers.includes(number));
  const added = numbers.filter((number) => !printed.includes(number));
  const lists = { printed, gone, added };
  if (paper.hasSameTeams) return { ...lists, kind: 'renumbered' };
  if ([...printed, ...added].join() === numbers.join()) return { ...lists, kind: 'longer' };
  const kept = printed.filter((number) => !gone.includes(number));
  return { ...lists, kind: kept.join() === numbers.join() ? 'shorter' : 'other' };
}
