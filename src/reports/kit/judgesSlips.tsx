/** @jsxImportSource preact */
import { addToGroup } from '../../base/lists';
import type { KitItem } from '../../contest/kit/item';
import { type SlipContent, slipItems, type SlipSeat } from '../../contest/kit/trayItems';
import type { Contest } from '../../contest/types';
import { criterionColor } from '../../theme/palette';
import { heightOf, widthOf } from '../layout/measure';
import { CUT_LINE, INK } from '../layout/pageStyle';
import type { Chapter } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { BLANK, inRunsOf, widestOf } from './fitting';

const SLIP = { mostAcross: 3, padding: 9, titleSize: 12, noteSize: 9, numberSize: 15, headRest: 9 };

/** A score's box, in which a judge writes by hand. */
const CELL = { narrowest: 44, lowest: 24, highest: 36 };

/** Our measure of text errs on the wide side, and a head that wraps after all has its room. */
const REAL_WIDTH = 0.88;

const SLIP_STYLE = `
.slips { display: flex }
.slip { padding: ${SLIP.padding}px; outline: ${CUT_LINE} }
.slip h2 { font-size: ${SLIP.titleSize}px }
.slip p, .slip th { font-size: ${SLIP.noteSize}px }
.slip th { padding: 5px 0 2px; text-align: center; vertical-align: bottom; border-bottom: 1px solid ${INK.outline} }
.slip td { border: solid ${INK.outline}; border-width: 0 1px 1px 0; text-align: center }
.slip td:first-child { border-width: 0 2px 1px 1px; font-size: ${SLIP.numberSize}px; font-weight: 600; white-space: nowrap }
.slip .struck td { background: ${INK.raised}; color: ${INK.muted} }`;

interface Slip extends SlipContent {
  readonly title: string;
  readonly judge: string;
}

function slipFor(content: SlipContent, { seat, name }: SlipSeat): Slip {
  const title = `${content.categoryName} · ${content.trayName ?? `Table ${BLANK}`}, seat ${seat ?? BLANK}`;
  return { ...content, title, judge: name || `Judge ${BLANK.repeat(4)}` };
}

/** The slips of a category are all of one size, so that a stack of pages can be cut at once. */
function measure(slips: readonly Slip[], { criteria, scale }: SlipContent, area: Area) {
  const numbers = new Set(slips.flatMap(({ rows }) => rows.map(({ number }) => number)));
  const numberWidth = Math.max(CELL.narrowest, widestOf([...numbers], SLIP.numberSize) + SLIP.padding);
  const words = criteria.flatMap((label) => label.split(' '));
  const cellNeeds = Math.max(CELL.narrowest, ...words.map((word) => widthOf(word, SLIP.noteSize) * REAL_WIDTH));
  const needs = numberWidth + criteria.length * cellNeeds + 2 * SLIP.padding;
  const across = Math.max(1, Math.min(SLIP.mostAcross, Math.floor(area.width / needs)));
  const width = Math.floor(area.width / across);
  const inner = width - 2 * SLIP.padding;
  const tallest = (texts: readonly string[], size: number, room = inner) =>
    Math.max(...[...new Set(texts)].map((text) => heightOf(text, size, room)));
  const head =
    tallest(
      slips.map(({ title }) => title),
      SLIP.titleSize,
    ) +
    tallest(
      slips.map(({ judge }) => judge),
      SLIP.noteSize,
    ) +
    tallest([scale], SLIP.noteSize) +
    tallest(criteria, SLIP.noteSize, (inner - numberWidth) / criteria.length) +
    SLIP.headRest +
    2 * SLIP.padding;
  const longest = slips.reduce((most, { rows }) => Math.max(most, rows.length), 1);
  const rowsEach = Math.max(1, Math.min(longest, Math.floor((area.height - head) / CELL.lowest)));
  const down = Math.max(1, Math.floor(area.height / (head + rowsEach * CELL.lowest)));
  const height = Math.min(Math.floor(area.height / down), head + rowsEach * CELL.highest);
  return { across, width, height, numberWidth, rowsEach, rowHeight: Math.floor((height - head) / rowsEach) };
}

function SlipCard({ slip, size }: { readonly slip: Slip; readonly size: ReturnType<typeof measure> }) {
  const { title, judge, scale, criteria, rows } = slip;
  return (
    <div className="slip" style={{ width: size.width }}>
      <h2>{title}</h2>
      <p className="quiet">{judge}</p>
      <p>{scale}</p>
      <table>
        <tr>
          <th style={{ width: size.numberWidth }}>Box</th>
          {criteria.map((label, index) => (
            <th key={index} style={{ color: criterionColor('light', index) }}>
              {label}
            </th>
          ))}
        </tr>
        {rows.map(({ number, isStruck }, row) => (
          <tr key={row} className={isStruck ? 'struck' : undefined} style={{ height: size.rowHeight }}>
            <td>{isStruck ? <s>{number ?? '—'}</s> : number}</td>
            {isStruck ? <td colSpan={criteria.length}>No box</td> : criteria.map((_, index) => <td key={index} />)}
          </tr>
        ))}
      </table>
    </div>
  );
}

function categoryChapter(trays: readonly SlipContent[], area: Area): Chapter[] {
  const slips = trays.flatMap((tray) => tray.seats.map((seat) => slipFor(tray, seat)));
  if (!slips[0]) return [];
  const size = measure(slips, slips[0], area);
  // A tray that is longer than a page goes on over further slips.
  const pieces = slips.flatMap((slip) => inRunsOf(slip.rows, size.rowsEach).map((rows) => ({ ...slip, rows })));
  const lines = inRunsOf(pieces, size.across);
  const draw: Chapter['draw'] = ({ from, to }) =>
    lines.slice(from, to).map((line, index) => (
      <div key={index} className="slips" style={{ height: size.height }}>
        {line.map((slip, position) => (
          <SlipCard key={position} slip={slip} size={size} />
        ))}
      </div>
    ));
  return [{ startsPage: true, headHeight: 0, rowHeights: lines.map(() => size.height), draw }];
}

/** By category, tray and seat, with boxes down and criteria across: the order of scoring by judge. */
export function judgesSlips(
  contest: Contest,
  setting: ReportSetting,
  items: readonly KitItem<SlipContent>[] = slipItems(contest),
): Report {
  const byCategory = new Map<unknown, SlipContent[]>();
  for (const { category, content } of items) addToGroup(byCategory, category, content);
  return layOut(contest, setting, {
    kind: 'Judges’ slips',
    showsResults: false,
    oneSided: true,
    style: SLIP_STYLE,
    sections: (area) => [...byCategory.values()].flatMap((trays) => categoryChapter(trays, area)),
  });
}
