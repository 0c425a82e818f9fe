import { Refusal } from '../../base/refusal';
import { LIMITS } from '../../contest/limits';
import { nameField } from '../../contest/fields';
import type { TeamDetails } from '../../contest/types';
import { storedDetails } from '../details';
import { looksLikeNumber } from './contents';
import { createDetailsReader, positionsOf } from './sources';
import { junkIn, type Section, sectionOf } from './junk';
import { columnsOf } from './mapping';
import { createPlacementReader } from './placement';
import { createStatusReader, withWithdrawalsFlagged } from './rowStatus';
import { listMarksOf } from './repairs';
import { type SheetRow, tooManyTeams } from './rows';
import { sendingOrder } from './sendingOrder';
import { isWithdrawal, splitStatus } from './status';
import { bodyOf, isLone, type ListTable } from './table';
import type { ListRow, ReadList } from './types';
import { excerpt, isPlaceholder, joined } from './words';

const noTeamColumn = () =>
  new Refusal('This list has no team column', 'Put the heading "Team" above the team names, and import it again.');

const LONG_NAME = `The team name is longer than ${LIMITS.nameLength} characters`;
const EXTRA_CELLS = 'Has more cells than there are headings. Put quotes around text that holds a comma';
const MAYBE_A_HEADING = 'This may be a heading and not a team.';

const isShouted = (text: string) => text === text.toUpperCase() && text !== text.toLowerCase();

/** Tells a row that heads the columns again, and whether it heads them in the same order. */
function createHeadingsCheck({ rows, headings, mapping }: ListTable) {
  const keysOf = (cells: readonly string[]) => cells.slice(0, mapping.length).map((cell) => cell.toLowerCase());
  const all = headings
    ? rows.slice(headings.at, headings.at + headings.rowCount).map(({ cells }) => keysOf(cells))
    : [];
  const words = new Set(all.flat().filter(Boolean));
  return (cells: readonly string[]): 'same' | 'moved' | undefined => {
    const keys = keysOf(cells);
    const count = keys.filter((key) => words.has(key)).length;
    if (count === 0) return undefined;
    if (all.some((row) => row.every((key, at) => key === (keys[at] ?? '')))) return 'same';
    return count > 1 && count === keys.filter(Boolean).length ? 'moved' : undefined;
  };
}

/** Every row that is not blank or the headings comes out, as a team or as skipped with its reason. */
export function readList(table: ListTable, region: string): ReadList {
  const { headings, mapping, target } = table;
  const [nameAt] = positionsOf(table, 'name');
  if (nameAt === undefined) throw noTeamColumn();
  const body = bodyOf(table);
  const [ours, theirs] = [createDetailsReader(table, region, true), createDetailsReader(table, region)];
  const placement = createPlacementReader(table);
  const statusOf = createStatusReader(table);
  const repeatsHeadings = createHeadingsCheck(table);
  const names = body.map(({ cells }) => cells[nameAt] ?? '').filter((name) => !isPlaceholder(name));
  const marks = listMarksOf(names.filter((name) => !/:$/.test(name)));
  const fullRows = body.filter((row) => !isLone(row));
  const headingsStandOut =
    fullRows.length > body.length / 2 && !fullRows.some(({ cells }) => isShouted(cells[nameAt] ?? ''));
  const idAt = mapping.indexOf('id');
  const order = sendingOrder(table, region);
  const doubts: string[] = [];
  let section: Section = {};

  function faultIn(row: SheetRow, details: TeamDetails): string | undefined {
    const repeat = repeatsHeadings(row.cells);
    if (repeat === 'moved') {
      doubts.push(`Row ${row.number} heads the columns in another way. Check the rows under it, or import them apart.`);
    }
    if (repeat) return 'Repeats the headings';
    // A heading's row may also hold a row number or an unticked box.
    const isBare = !details.captainName && !details.phone && !details.email && !details.address;
    const words = isLone(row) ? row.cells.find(Boolean) : isBare && details.name;
    // "Cancelled" beside a site or a number was typed over one team's name, and says nothing of the rows under it.
    const isTypedOver = isWithdrawal(details.name) && !/wait/i.test(details.name) && row.cells.some(looksLikeNumber);
    const opened = words && !isTypedOver && sectionOf(words, target);
    if (opened) section = opened;
    if (opened) return 'A heading, not a team';
    return headings && row.cells.slice(headings.cells.length).some(Boolean) ? EXTRA_CELLS : junkIn(details);
  }

  function read(row: SheetRow, isAbove: boolean): ListRow {
    const { cells, number: line } = row;
    const id = cells[idAt] || undefined;
    const typed = (id ? ours : theirs).read(cells);
    const { name, status } = id
      ? { name: typed.details.name, status: '' }
      : splitStatus(marks.strip(typed.details.name));
    const details = storedDetails({ ...typed.details, name }, region);
    const usable = nameField.safeParse(details.name).success;
    const fault = id ? undefined : faultIn(row, details);
    // A title says nothing about who takes part.
    if (isAbove) section = { division: section.division };
    const verdict = statusOf(cells, status, id !== undefined);
    const unusable = usable ? undefined : details.name ? LONG_NAME : 'No team name';
    const skipped = isAbove ? 'Above the headings' : (fault ?? unusable ?? verdict.skipped ?? section.skipped);
    const standsOut = !skipped && !id && isLone(row) && headingsStandOut && (isShouted(name) || row === body[0]);
    const flags = [...typed.flags, ...(verdict.flag ? [verdict.flag] : []), ...(standsOut ? [MAYBE_A_HEADING] : [])];
    const placed = placement.read(cells);
    const division = placed.division ?? section.division;
    const [text, sent] = [excerpt(joined(cells, ', ')), order.get(row)];
    return { line, text, details, id, sent, ...placed, division, flags, skipped, usable };
  }

  const above = table.rows.slice(0, headings?.at ?? 0);
  const rows = [...above.map((row) => read(row, true)), ...body.map((row) => read(row, false))];
  const taken = new Set(rows.flatMap(({ skipped, details }) => (skipped ? [] : [Object.values(details).join('\t')])));
  if (taken.size > LIMITS.directoryTeams) throw tooManyTeams();

  const guesses = [...table.doubts.values()].join(', ');
  const cause = headings ? 'Some headings do not say what their columns hold' : 'The list has no headings';
  return {
    rows: withWithdrawalsFlagged(rows),
    leftOut: columnsOf(table).flatMap(({ heading, example, holds }) => (example && !holds ? [heading] : [])),
    doubts: [
      ...(guesses ? [`${cause}, so it reads ${guesses}.`] : []),
      ...(marks.doubt && idAt < 0 ? [marks.doubt] : []),
      ...theirs.doubts(),
      ...placement.doubts,
      ...doubts.slice(0, 1),
    ],
  };
}
