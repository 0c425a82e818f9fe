// Reads what a row says about a team's part in one contest.
import { tickColumn } from './columns';
import { headingAt } from './guess';
import { plainNumber } from './repairs';
import { positionsOf } from './sources';
import { isWithdrawal } from './status';
import { bodyOf, type ListTable } from './table';
import { divisionIn, isJust, namedIn } from './target';
import type { ListRow } from './types';
import { isNo, isPlaceholder, joined, quoted } from './words';

type Placement = Pick<ListRow, 'wantedNumber' | 'division' | 'site' | 'enters'>;

const EVERY_ONE = /^(all|both)( of (them|the above))?$/i;

/** A column's answers repeat, so each is worked out once. */
export function once<Result>(work: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, work(text));
    return results.get(text) as Result;
  };
}

export function createPlacementReader(table: ListTable) {
  const { target } = table;
  const headings = table.headings?.cells ?? [];
  const [numbers, divisions, sites, lists] = [
    positionsOf(table, 'turnInNumber'),
    positionsOf(table, 'division'),
    positionsOf(table, 'site'),
    positionsOf(table, 'categories'),
  ];
  const filled = (cells: readonly string[], positions: readonly number[]) =>
    positions.map((at) => cells[at] ?? '').filter((cell) => !isPlaceholder(cell));
  const divisionOf = once((text) => divisionIn(text, target) ?? text);
  const listed = once((text) => (EVERY_ONE.test(text) ? undefined : namedIn(text, target.sideCategories)));
  const listedIn = (cells: readonly string[]) => listed(joined(filled(cells, lists), ' | '));

  // A category that nobody lists was probably not on the form, so the sheet says nothing about it.
  const offered = new Set(lists.length > 0 ? bodyOf(table).flatMap(({ cells }) => listedIn(cells) ?? []) : []);
  const asked = target.sideCategories
    .map((category) => ({ category, ticks: positionsOf(table, tickColumn(category.id)) }))
    .filter(({ category, ticks }) => ticks.length > 0 || offered.has(category));

  function read(cells: readonly string[]): Placement {
    const [number = ''] = filled(cells, numbers).map((cell) => plainNumber(cell).replace(/^# ?/, ''));
    const [division] = filled(cells, divisions);
    const [site] = filled(cells, sites).map(plainNumber);
    const enters = asked.map(({ category, ticks }) => {
      const isTicked = filled(cells, ticks).some((cell) => !isNo(cell) && !isWithdrawal(cell));
      return [
        category.id,
        isTicked || (offered.has(category) && (listedIn(cells)?.includes(category) ?? true)),
      ] as const;
    });
    return {
      wantedNumber: /^\d{1,9}$/.test(number) ? Number(number) : undefined,
      division: division && divisionOf(division),
      site,
      enters: enters.length > 0 ? Object.fromEntries(enters) : undefined,
    };
  }

  const doubts = target.sideCategories
    .filter((category) => !asked.some((each) => each.category === category))
    .flatMap(({ name }) => {
      const at = lists[0] ?? headings.findIndex((heading) => isJust(heading, name));
      return at < 0
        ? []
        : [`${quoted(headingAt(headings, at))} enters no team in ${name}, so ${name} is left as it is.`];
    });
  return { read, doubts };
}
