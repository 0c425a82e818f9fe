/** @jsxImportSource preact */
import { sumOf } from '../../base/lists';
import { formatPoints, pointsOf } from '../../contest/points';
import type { Contest } from '../../contest/types';
import { type Judging, judgingOf, type TableTendency, type Tendency } from '../../scoring/analysis/judges';
import { countOf, formatCount } from '../../text/wording';
import { heightOf } from '../layout/measure';
import { INK } from '../layout/pageStyle';
import { block, type Chapter, type Piece } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { BAND_INSET, type Column, TABLE_STYLE, tableSection } from '../layout/table';
import { LeanAxis, LeanChart, reachFor } from './leanChart';

const WIDTH = { cards: 44, average: 60, lean: 78, tableChart: 380, judgeChart: 150, dropped: 120 };
const KEY = { size: 11, padding: 12, label: 104, gap: 4 };
const ROW_HEIGHT = 22;

const STYLE = `${TABLE_STYLE}
.guide { padding: ${KEY.padding - KEY.gap / 2}px ${KEY.padding}px; border-radius: 12px; background: ${INK.card};
  font-size: ${KEY.size}px }
.guide > div { display: flex; padding: ${KEY.gap / 2}px 0 }
.guide b { width: ${KEY.label}px }`;

const formatFigure = (figure: number) => formatPoints(pointsOf(figure), 2);

function formatLean(lean: number | null): string {
  if (lean === null) return '–';
  const size = formatFigure(Math.abs(lean));
  return Number(size) === 0 ? size : `${lean < 0 ? '−' : '+'}${size}`;
}

const formatDropped = ({ dropped, droppable }: Tendency) =>
  droppable === 0
    ? '–'
    : `${Number(dropped.toFixed(1))} of ${formatCount(droppable)} · ${Math.round((100 * dropped) / droppable)}%`;

const dropsAny = ({ tables }: Judging) => tables.some(({ tendency }) => tendency.droppable > 0);

function guide(judging: Judging, area: Area): Chapter {
  const unit =
    judging.unit === 'points'
      ? 'Weighted points a card'
      : 'Percent of the way from the lowest possible card to a perfect one, since the categories have different scales';
  const lines = Object.entries({
    Average: `${unit}. Cards are as the judges wrote them: rulings and averaged cards never enter these figures.`,
    'Against field':
      'Each card less the average card of its category and division. A table may simply have had better or worse food, above all with few cards.',
    'Against table':
      'Each card less the other judges’ cards on the same box. They tasted the same food, so this says most about a judge.',
    ...(dropsAny(judging) && {
      Dropped: 'How often the card was the lowest on its box. Identical lowest cards share the drop equally.',
    }),
  });
  const width = area.width - KEY.label - 2 * KEY.padding;
  return block(sumOf(lines.map(([, text]) => heightOf(text, KEY.size, width) + KEY.gap)) + 2 * KEY.padding, () => (
    <div className="guide">
      {lines.map(([label, text]) => (
        <div key={label}>
          <b>{label}</b>
          <p className="grow">{text}</p>
        </div>
      ))}
    </div>
  ));
}

interface Row {
  readonly name: string;
  readonly tendency: Tendency;
}

interface Figure extends Column {
  readonly width: number;
  readonly cell: (tendency: Tendency) => ReturnType<Piece['draw']>;
}

const figure = (label: string, width: number, cell: Figure['cell']): Figure => ({ label, width, cell, isFigure: true });

const COMMON = [
  figure('Cards', WIDTH.cards, ({ cards }) => formatCount(cards)),
  figure('Average', WIDTH.average, ({ average }) => formatFigure(average)),
];

/** A difference in bold, and its bar. Every chart of one kind has the same axis. */
function charted(label: string, leanOf: (tendency: Tendency) => number | null, all: readonly Row[], width: number) {
  const reach = reachFor(all.map(({ tendency }) => leanOf(tendency) ?? 0));
  return [
    figure(label, WIDTH.lean, (tendency) => <b>{formatLean(leanOf(tendency))}</b>),
    {
      ...figure('', width, (tendency) => (
        <LeanChart lean={leanOf(tendency)} reach={reach} width={width - BAND_INSET} />
      )),
      head: () => <LeanAxis reach={reach} width={width - BAND_INSET} />,
    },
  ];
}

function tendencies(
  { title, subtitle, first }: { title: string; subtitle?: string; first: string },
  rows: readonly Row[],
  figures: readonly Figure[],
  area: Area,
): Chapter {
  const nameWidth = area.width - sumOf(figures.map(({ width }) => width)) - BAND_INSET;
  const pieces = rows.map(({ name, tendency }) => ({
    height: Math.max(ROW_HEIGHT, heightOf(name, 12, nameWidth) + 6),
    draw: () => (
      <>
        <td>{name}</td>
        {figures.map(({ cell }, index) => (
          <td key={index} className="figure">
            {cell(tendency)}
          </td>
        ))}
      </>
    ),
  }));
  const columns = [{ label: first }, ...figures];
  return tableSection({ title, subtitle, titleSize: 16, columns, rows: pieces, isBanded: true }, area);
}

const judgeRows = ({ judges }: TableTendency): Row[] =>
  judges.map(({ judge: { seat, name }, tendency }) => ({
    name: [`Seat ${seat}`, name].filter(Boolean).join(' · '),
    tendency,
  }));

function sectionsOf(judging: Judging, area: Area): Chapter[] {
  const { tables } = judging;
  if (tables.length === 0) return [block(24, () => <h2>No judge wrote a card.</h2>)];
  const tableRows = tables.map(({ number, tendency }) => ({ name: `Table ${number}`, tendency }));
  const forTables = [...COMMON, ...charted('Against field', (each) => each.againstField, tableRows, WIDTH.tableChart)];
  const forJudges = [
    ...COMMON,
    figure('Against field', WIDTH.lean, ({ againstField }) => formatLean(againstField)),
    ...charted('Against table', (each) => each.againstTable, tables.flatMap(judgeRows), WIDTH.judgeChart),
    ...(dropsAny(judging) ? [figure('Dropped', WIDTH.dropped, formatDropped)] : []),
  ];
  const subtitleOf = ({ tendency: { cards, average, againstField } }: TableTendency) =>
    `${countOf(cards, 'card')} · average ${formatFigure(average)} · ${formatLean(againstField)} against the field`;
  return [
    guide(judging, area),
    // A lone table is the field.
    ...(tables.length > 1 ? [tendencies({ title: 'Tables', first: 'Table' }, tableRows, forTables, area)] : []),
    ...tables.map((table) => {
      const heading = { title: `Table ${table.number}`, subtitle: subtitleOf(table), first: 'Judge' };
      return tendencies(heading, judgeRows(table), forJudges, area);
    }),
  ];
}

/** How each table and judge scored. It names judges, and no team or box. */
export const judgesReport = (contest: Contest, setting: ReportSetting): Report =>
  layOut(contest, setting, {
    kind: 'Judges’ report',
    audience: 'For the organizer only',
    showsResults: true,
    style: STYLE,
    sections: (area) => sectionsOf(judgingOf(contest), area),
  });
