/** @jsxImportSource preact */
import { heightOf } from './measure';
import { INK } from './pageStyle';
import { block, type Piece, type Chapter, sumOf } from './paginate';
import type { Area } from './report';

interface Column {
  readonly label: string;
  /** Columns without a width share what is left. */
  readonly width?: number;
  readonly isFigure?: boolean;
  readonly color?: string;
}

interface Table {
  readonly title: string;
  readonly titleSize?: number;
  readonly subtitle?: string;
  readonly columns: readonly Column[];
  /** Each draws its cells. */
  readonly rows: readonly Piece[];
  readonly startsPage?: boolean;
}

const HEAD = { size: 10, padding: 4 };
const CONTINUED = ' (continued)';

export const TABLE_STYLE = `
.list th { padding: ${HEAD.padding}px 0; font-size: ${HEAD.size}px; color: ${INK.faint}; border-bottom: 1px solid ${INK.outline} }
.list td { border-bottom: 1px solid ${INK.hairline} }`;

function headRowHeight(columns: readonly Column[], area: Area): number {
  const left = area.width - sumOf(columns.map(({ width = 0 }) => width));
  const share = left / columns.filter(({ width }) => width === undefined).length;
  const labels = columns.map(({ label, width = share }) => heightOf(label, HEAD.size, width));
  return Math.max(...labels) + 2 * HEAD.padding + 1;
}

/** A title that starts a page, where there is no table under it. */
export const titleSection = (title: string, size: number, area: Area): Chapter =>
  block(heightOf(title, size, area.width), () => <h2 style={{ fontSize: size }}>{title}</h2>, true);

/** A titled table, of which each page gets its own piece with the title and the column heads. */
export function tableSection(table: Table, area: Area): Chapter {
  const { title, titleSize = 18, subtitle, columns, rows, startsPage } = table;
  const titleHeight = heightOf(title + CONTINUED, titleSize, area.width);
  return {
    headHeight: titleHeight + (subtitle ? heightOf(subtitle, 12, area.width) : 0) + headRowHeight(columns, area),
    rowHeights: rows.map(({ height }) => height),
    startsPage,
    draw: ({ from, to }) => (
      <>
        <h2 style={{ fontSize: titleSize }}>
          {title}
          {from > 0 && <span className="quiet">{CONTINUED}</span>}
        </h2>
        {subtitle && <p className="quiet">{subtitle}</p>}
        <table className="list">
          <tr>
            {columns.map(({ label, width, isFigure, color }, index) => (
              <th key={index} className={isFigure ? 'figure' : undefined} style={{ width, color }}>
                {label}
              </th>
            ))}
          </tr>
          {rows.slice(from, to).map(({ height, draw }, index) => (
            <tr key={index} style={{ height }}>
              {draw()}
            </tr>
          ))}
        </table>
      </>
    ),
  };
}
