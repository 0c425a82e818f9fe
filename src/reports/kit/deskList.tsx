/** @jsxImportSource preact */
import { describeWindow } from '../../contest/desk/turnInWindow';
import { type DeskContent, deskItems, type DeskRow } from '../../contest/kit/boxItems';
import type { KitItem } from '../../contest/kit/item';
import type { Contest } from '../../contest/types';
import { INK } from '../layout/pageStyle';
import type { Chapter } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { TABLE_STYLE, tableSection } from '../layout/table';
import { inRunsOf, widestOf } from './fitting';

const LIST = { size: 15, rowHeight: 26, gutter: 28, narrowest: 64, roomy: 88, widestSideBySide: 84 };

const LIST_STYLE = `${TABLE_STYLE}
.list td { font-size: ${LIST.size}px; white-space: nowrap }
.list .struck { text-decoration: line-through; color: ${INK.faint} }
.list td.gutter { border: 0 }`;

interface Column {
  readonly label: string;
  readonly isNumber?: boolean;
  readonly value: (row: DeskRow) => number | undefined;
}

const columnsFor = ({ doubleBlind }: Contest, rows: readonly DeskRow[]): Column[] => [
  { label: doubleBlind ? 'Arrives as' : 'Box', isNumber: true, value: (row) => row.arriving },
  ...(doubleBlind ? [{ label: 'Cover with', isNumber: true, value: (row: DeskRow) => row.turnInNumber }] : []),
  { label: 'Table', value: (row) => row.destination?.table },
  ...(rows.some((row) => row.destination?.tray)
    ? [{ label: 'Tray', value: (row: DeskRow) => row.destination?.tray }]
    : []),
  { label: 'Place', value: (row) => row.destination?.place },
  { label: 'Time in', value: () => undefined },
];

function subtitleOf({ doubleBlind }: Contest, { turnIn }: DeskContent, locale: string): string {
  const window = turnIn && `Turn-in: ${describeWindow(turnIn, locale)}.`;
  const advice = doubleBlind ? 'Private. Keep this page from the judges and the teams.' : 'By the number on the box.';
  return [window, advice].filter(Boolean).join(' ');
}

/** A long list runs down the left of each page and then down the right. */
function listOfCategory(contest: Contest, content: DeskContent, area: Area, locale: string): Chapter {
  const { categoryName: title, rows } = content;
  const numbers = rows.flatMap(({ arriving, turnInNumber }) => [arriving, turnInNumber]);
  const numberWidth = Math.max(LIST.narrowest, widestOf(numbers, LIST.size) + LIST.size);
  const columns = columnsFor(contest, rows);
  const heads = columns.map(({ label, isNumber }) => ({ label, width: isNumber ? numberWidth : undefined }));
  // On a list of its own, a row's figures stay together, and what is left is room to write the time in.
  const oneUp = heads.map(({ label, width = 0 }, index) => ({
    label,
    width: index < heads.length - 1 ? Math.max(LIST.roomy, width) : undefined,
  }));
  const table = { title, subtitle: subtitleOf(contest, content, locale), startsPage: true, rows: [] };
  const twoUp = [...heads, { label: '', width: LIST.gutter }, ...heads];
  const perSide = Math.floor(
    (area.height - tableSection({ ...table, columns: twoUp }, area).headHeight) / LIST.rowHeight,
  );
  const isTwoUp = rows.length > perSide && numberWidth <= LIST.widestSideBySide;

  const cells = (row?: DeskRow) =>
    columns.map(({ label, isNumber, value }) => (
      <td key={label} className={row?.isStruck ? 'struck' : undefined}>
        {row && (isNumber ? <b>{value(row)}</b> : value(row))}
      </td>
    ));
  const lines = inRunsOf(rows, isTwoUp ? 2 * perSide : perSide).flatMap((page) => {
    const length = isTwoUp ? Math.ceil(page.length / 2) : page.length;
    return page.slice(0, length).map((row, index) => ({
      height: LIST.rowHeight,
      draw: () => [cells(row), isTwoUp && [<td key="gutter" className="gutter" />, cells(page[index + length])]],
    }));
  });
  return tableSection({ ...table, columns: isTwoUp ? twoUp : oneUp, rows: lines }, area);
}

/** For each category, by the number that a box arrives with: what to cover it with, and where it goes. */
export const deskList = (
  contest: Contest,
  setting: ReportSetting,
  items: readonly KitItem<DeskContent>[] = deskItems(contest),
): Report =>
  layOut(contest, setting, {
    kind: 'Desk list',
    showsResults: false,
    style: LIST_STYLE,
    sections: (area) => items.map(({ content }) => listOfCategory(contest, content, area, setting.locale)),
  });
