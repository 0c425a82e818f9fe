/** @jsxImportSource preact */
import type { ComponentChild } from 'preact';

import { heightOf } from './measure';
import { INK } from './pageStyle';
import type { Section } from './paginate';
import type { Area } from './report';

export interface TableRow {
  readonly height: number;
  readonly cells: () => ComponentChild;
}

export interface Column {
  readonly label: string;
  /** The one column without a width takes what is left. */
  readonly width?: number;
  readonly isFigure?: boolean;
}

interface Table {
  readonly title: string;
  readonly titleSize?: number;
  readonly columns: readonly Column[];
  readonly rows: readonly TableRow[];
  readonly startsPage?: boolean;
}

const HEAD_HEIGHT = 22;
const CONTINUED = ' (continued)';

export const TABLE_STYLE = `
.list th { height: ${HEAD_HEIGHT}px; font-size: 10px; color: ${INK.faint}; border-bottom: 1px solid ${INK.outline} }
.list td { border-bottom: 1px solid ${INK.hairline} }`;

/** A titled table, of which each page gets its own piece with the title and the column heads. */
export function tableSection({ title, titleSize = 18, columns, rows, startsPage }: Table, area: Area): Section {
  return {
    headHeight: heightOf(title + CONTINUED, titleSize, area.width) + HEAD_HEIGHT,
    rowHeights: rows.map(({ height }) => height),
    startsPage,
    draw: ({ from, to }) => (
      <>
        <h2 style={{ fontSize: titleSize }}>
          {title}
          {from > 0 && <span className="quiet">{CONTINUED}</span>}
        </h2>
        <table className="list">
          <tr>
            {columns.map(({ label, width, isFigure }) => (
              <th key={label} className={isFigure ? 'figure' : undefined} style={{ width }}>
                {label}
              </th>
            ))}
          </tr>
          {rows.slice(from, to).map(({ height, cells }, index) => (
            <tr key={index} style={{ height }}>
              {cells()}
            </tr>
          ))}
        </table>
      </>
    ),
  };
}
