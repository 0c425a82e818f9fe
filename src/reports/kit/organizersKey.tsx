/** @jsxImportSource preact */
import { sumOf } from '../../base/lists';
import { keyItems, type KeyRow } from '../../contest/kit/boxItems';
import type { KitItem } from '../../contest/kit/item';
import type { Contest } from '../../contest/types';
import { inNameOrder } from '../../directory/search';
import { heightOf } from '../layout/measure';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { TABLE_STYLE, tableSection } from '../layout/table';
import { widestOf } from './fitting';

const KEY = { numberWidth: 90, divisionWidth: 110, siteWidth: 80, size: 13, gap: 8 };

const PRIVATE = 'Private. Keep this page from the judges and the teams.';

interface Column {
  readonly field: Exclude<keyof KeyRow, 'id'>;
  readonly label: string;
  readonly width?: number;
}

function keyTable(title: string, wanted: readonly Column[], rows: readonly KeyRow[], area: Area) {
  const columns = wanted.filter(({ field }) => rows.some((row) => row[field] !== undefined));
  const rest = area.width - sumOf(columns.map(({ width = 0 }) => width));
  const lines = rows.map((row) => ({
    height:
      Math.max(
        ...columns.map(({ field, width = rest }) => heightOf(String(row[field] ?? ''), KEY.size, width - KEY.gap)),
      ) + 7,
    draw: () =>
      columns.map(({ field }) => <td key={field}>{field === 'turnInNumber' ? <b>{row[field]}</b> : row[field]}</td>),
  }));
  return tableSection({ title, subtitle: PRIVATE, columns, rows: lines }, area);
}

/** The only paper that ties teams to turn-in numbers: once by number, and once by name. */
export function organizersKey(
  contest: Contest,
  setting: ReportSetting,
  items: readonly KitItem<readonly KeyRow[]>[] = keyItems(contest),
): Report {
  const rows = items.flatMap(({ content }) => content);
  const rowOf = new Map(rows.map((row) => [row.id, row]));
  const byName = inNameOrder(contest.teams).flatMap(({ id }) => rowOf.get(id) ?? []);
  const numbers = rows.flatMap(({ turnInNumber, teamNumber }) => [turnInNumber, teamNumber]);
  const width = Math.max(KEY.numberWidth, widestOf(numbers, KEY.size) + KEY.size);
  const turnIn: Column = { field: 'turnInNumber', label: 'Turn-in number', width };
  const name: Column = { field: 'name', label: 'Team' };
  const others: Column[] = [
    { field: 'teamNumber', label: 'Team number', width },
    { field: 'division', label: 'Division', width: KEY.divisionWidth },
    { field: 'site', label: 'Site', width: KEY.siteWidth },
  ];
  return layOut(contest, setting, {
    kind: 'Organizer’s key',
    showsResults: false,
    style: `${TABLE_STYLE}\n.list td { padding-right: ${KEY.gap}px; font-size: ${KEY.size}px }`,
    sections: (area) => [
      keyTable('By number', [turnIn, name, ...others], rows, area),
      keyTable('By name', [name, turnIn, ...others], byName, area),
    ],
  });
}
