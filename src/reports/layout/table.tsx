/** @jsxImportSource preact */
import type { ComponentChild } from 'preact';

import { sumOf } from '../../base/lists';
import { heightOf } from './measure';
import { INK } from './pageStyle';
import { type Piece, type Chapter } from './paginate';
import type { Area } from './report';

export interface Column {
  readonly label: string;
  /** Columns without a width share what is left. */
  readonly width?: number;
  readonly isFigure?: boolean;
  readonly color?: string;
  /** Drawn in place of the label, and no taller than it. */
  readonly head?: () => ComponentChild;
}

interface Table {
  readonly title: string;
  readonly titleSize?: number;
  readonly subtitle?: string;
  readonly columns: readonly Column[];
  /** Each draws its cells. */
  readonly rows: readonly Piece[];
  readonly startsPage?: boolean;
  /** Every other row is shaded, in place of the rules between them. */
  readonly isBanded?: boolean;
}

const HEAD = { size: 10, padding: 4 };
/** Keeps the first and last columns off the ends of a shaded row. Their widths must allow for it. */
export const BAND_INSET = 6;
const CONTINUED = ' (continued)';

export const TABLE_STYLE = `
.list th { padding: ${HEAD.padding}px 0; font-size: ${HEAD.size}px; color: ${INK.faint}; border-bottom: 1px solid ${INK.outline} }
.list th.figure { white-space: normal }
.list th { vertical-align: bottom }
.list td { border-bottom: 1px solid ${INK.hairline} }
.banded td { border-bottom: 0 }
.banded tr:nth-child(odd) td { background: ${INK.card} }
.banded tr > :first-child { padding-left: ${BAND_INSET}px }
.banded tr > :last-child { padding-right: ${BAND_INSET}px }`;

function headRowHeight(columns: readonly Column[], area: Area): number {
  const left = area.width - sumOf(columns.map(({ width = 0 }) => width));
  const share = left / columns.filter(({ width }) => width === undefined).length;
  const labels = columns.map(({ label, width = share }) => heightOf(label, HEAD.size, width - BAND_INSET));
  return Math.max(...labels) + 2 * HEAD.padding + 1;
}

/** A titled table, of which each page gets its own piece with the title and the column heads. */
export function tableSection(table: Table, area: Area): Chapter {
  const { title, titleSize = 18, subtitle, columns, rows, startsPage, isBanded } = table;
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
        <table className={isBanded ? 'list banded' : 'list'}>
          <tr>
            {columns.map(({ label, width, isFigure, color, head }, index) => (
              <th key={index} className={isFigure ? 'figure' : undefined} style={{ width, color }}>
                {head ? head() : label}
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
