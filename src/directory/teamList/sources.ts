// Reads a row's details, where a sheet may split one over several columns or offer two of it.
import type { TeamDetails } from '../../contest/types';
import { isEmail } from '../details';
import type { Column } from './columns';
import { withContactsSorted } from './contacts';
import { headingAt } from './guess';
import { preferenceOf, UNQUALIFIED } from './headings';
import { plainNumber, repairedEmail, repairedPhone, repairedZip } from './repairs';
import { isWithdrawal } from './status';
import type { ListTable } from './table';
import { isPlaceholder, isSheetError, joined, quoted } from './words';

/** The positions of the columns that together give one name, address or phone. */
type Source = readonly number[];

const PERSON: readonly Column[] = ['captainName', 'firstName', 'lastName'];
const PLACE: readonly Column[] = ['address', 'city', 'state', 'zip', 'country'];
const SECOND_LINE = /2|apt|suite|city/i;
const SIDE_BY_SIDE = ' If these are two lists side by side, paste one at a time.';

export const positionsOf = ({ mapping }: ListTable, ...columns: readonly Column[]): number[] =>
  mapping.flatMap((column, at) => (column && columns.includes(column) ? [at] : []));

/** Each kind's sources, the most wanted first. */
function sourcesOf(table: ListTable) {
  const { mapping } = table;
  const headingOf = (at: number) => table.headings?.cells[at] ?? '';
  const ranks = mapping.map((_, at) => preferenceOf(headingOf(at)));
  const rankOf = (at: number) => ranks[at] ?? UNQUALIFIED;
  const inOrder = (positions: number[]) => positions.sort((a, b) => rankOf(a) - rankOf(b));

  /** A part goes with the opening column of its own rank, or if it has none, with the one before it. */
  function grouped(parts: readonly Column[], opens: (at: number) => boolean): Source[] {
    const positions = positionsOf(table, ...parts);
    const openers = positions.filter(opens);
    const before = (among: number[], at: number) => among.findLast((each) => each <= at) ?? among[0];
    const openerOf = (at: number) => {
      const peers = openers.filter((each) => rankOf(each) === rankOf(at));
      const isLoose = rankOf(at) <= UNQUALIFIED + 1 && (peers.length === 0 || rankOf(at) === UNQUALIFIED);
      return before(isLoose ? openers : peers, at) ?? positions.find((each) => rankOf(each) === rankOf(at)) ?? at;
    };
    return inOrder([...new Set(positions.map(openerOf))]).map((key) => positions.filter((at) => openerOf(at) === key));
  }

  const firstOfItsRank = (at: number) =>
    !positionsOf(table, 'address').some(
      (each) => each < at && rankOf(each) === rankOf(at) && headingOf(each) !== headingOf(at),
    );
  const codesBefore = (at: number): number[] =>
    mapping[at - 1] === 'areaCode' ? [...codesBefore(at - 1), at - 1] : [];
  const phones = inOrder(positionsOf(table, 'phone'));
  return {
    name: inOrder(positionsOf(table, 'name')).map((at) => [at]),
    captain: grouped(PERSON, (at) => mapping[at] !== 'lastName'),
    address: grouped(
      PLACE,
      (at) => mapping[at] === 'address' && !SECOND_LINE.test(headingOf(at)) && firstOfItsRank(at),
    ),
    phone: phones.map((at) => [...(phones.length > 1 ? codesBefore(at) : positionsOf(table, 'areaCode')), at]),
    'e-mail': inOrder(positionsOf(table, 'email')).map((at) => [at]),
  };
}

interface DetailsReader {
  /** As typed, but for what a spreadsheet did to them. */
  read(cells: readonly string[]): { details: TeamDetails; flags: string[] };
  /** Where the rows read so far gave two of something. */
  doubts(): string[];
}

/** `verbatim` is for our own export, in which "None" and "1.8E+10" are what the directory held. */
export function createDetailsReader(table: ListTable, region: string, verbatim = false): DetailsReader {
  const { mapping } = table;
  const sources = sourcesOf(table);
  const notes = positionsOf(table, 'notes');
  const doubts = new Map<string, string>();
  const headings = table.headings?.cells ?? [];

  function nameOf([at = 0]: Source): string {
    const isRepeated = headings[at] && headings.filter((heading) => heading === headings[at]).length > 1;
    return `${quoted(headingAt(headings, at))}${isRepeated ? ` in column ${at + 1}` : ''}`;
  }

  function read(cells: readonly string[]) {
    const flags: string[] = [];
    const said = (at: number) => {
      const cell = cells[at] ?? '';
      return !verbatim && cell && (isPlaceholder(cell) || isWithdrawal(cell)) ? '' : cell;
    };
    const all = (source: Source, column: Column) => source.filter((at) => mapping[at] === column).map(said);
    const one = (source: Source, column: Column) => all(source, column).find(Boolean) ?? '';

    function best(kind: keyof typeof sources, valueOf: (source: Source) => string): string {
      let chosen: { source: Source; value: string } | undefined;
      for (const source of sources[kind]) {
        const value = valueOf(source);
        if (chosen && value && value !== chosen.value && !doubts.has(kind)) {
          const [first, second] = [nameOf(chosen.source), nameOf(source)];
          const advice =
            kind === 'name' && headings[chosen.source[0] ?? 0] === headings[source[0] ?? 0] ? SIDE_BY_SIDE : '';
          doubts.set(kind, `The ${kind} is taken from ${first}. ${second} is read only where that is blank.${advice}`);
        }
        if (value) chosen ??= { source, value };
      }
      return chosen?.value ?? '';
    }

    function captainIn(source: Source): string {
      const [start, last] = [one(source, 'captainName') || one(source, 'firstName'), one(source, 'lastName')];
      return ` ${start}`.endsWith(` ${last}`) && start.includes(' ') ? start : joined([start, last], ' ');
    }

    function addressIn(source: Source): string {
      const [state, country] = [one(source, 'state'), one(source, 'country')];
      const zip = repairedZip(one(source, 'zip'), state, country, region);
      const [opening = '', ...lines] = all(source, 'address');
      // Some exports give the whole address, and then its parts.
      const given = opening.split(/\s*[,\n]\s*/);
      const isNew = (part: string) => !given.includes(part);
      const place = joined(
        [opening, ...[...lines, one(source, 'city'), joined([state, zip], ' ')].filter(isNew)],
        ', ',
      );
      // Forms fill in the country for those who give no address.
      return place && joined([place, ...[country].filter(isNew)], ', ');
    }

    function phoneIn(source: Source): string {
      const at = source[source.length - 1] ?? 0;
      const cell = isSheetError(cells[at] ?? '') ? (cells[at] ?? '') : said(at);
      const { phone, flag } = verbatim ? { phone: cell, flag: undefined } : repairedPhone(cell);
      if (flag) flags.push(flag);
      const codes = all(source, 'areaCode').filter(Boolean).map(plainNumber);
      if (
        !phone ||
        codes.length === 0 ||
        (codes.length === 1 && /^\+|(\d\D*){10}/.test(phone) && !/^\+/.test(codes[0] ?? ''))
      )
        return phone;
      return joined([...codes, phone], ' ').replace(/^(?=\d)/, codes.length > 1 ? '+' : '');
    }

    const found = {
      name: best('name', (source) => one(source, 'name')) || (cells[sources.name[0]?.[0] ?? -1] ?? ''),
      captainName: best('captain', captainIn),
      address: best('address', addressIn),
      phone: best('phone', phoneIn),
      email: best('e-mail', (source) => (verbatim ? one(source, 'email') : repairedEmail(one(source, 'email')))),
      notes: joined(notes.map(said), '\n'),
    };
    const details = verbatim ? found : withContactsSorted(found);
    const isOdd = details.email !== '' && !details.email.split(/[\s,;]+/).every(isEmail);
    return { details, flags: [...(details.phone ? [] : flags), ...(isOdd ? ['Check the e-mail address.'] : [])] };
  }

  return { read, doubts: () => [...doubts.values()] };
}
