/** @jsxImportSource preact */
import { formatPoints } from '../../contest/points';
import type { RuleSet } from '../../contest/types';
import type { CriterionResult } from '../../scoring/analysis/team';
import type { EntryScore, ScoredCard } from '../../scoring/entryScore';
import { criterionColor } from '../../theme/palette';
import { INK } from '../layout/pageStyle';
import { averagesOf, axisOf, type ChartFrame, formatAverage, scaleOf } from './averages';
import { Chart, CHART_INSET } from './chart';
import { AVERAGE_WIDTH, type Grid } from './grid';

export const CARDS_STYLE = `
.cards td, .cards th { text-align: center; white-space: nowrap }
.cards th[scope=row] { text-align: left; white-space: normal }
.cards th[scope=col], .cards .axis { font-size: 8px; font-weight: 400; color: ${INK.faint} }
.cards .out { background: ${INK.card}; color: ${INK.faint} }
.cards .mean { font-size: min(1em, 10px) }
.cards svg { display: block; margin-left: auto }
.cards .ends { font-size: 8px; fill: ${INK.faint} }
.cards .axis { display: flex; justify-content: space-between; margin-left: auto; padding: 0 ${CHART_INSET - 2}px }`;

interface CardsTableProps {
  readonly rules: RuleSet;
  readonly score: EntryScore;
  readonly criteria: readonly CriterionResult[];
  /** "Field" or "Division". */
  readonly fieldLabel: string;
  readonly grid: Grid;
  readonly frame: ChartFrame;
}

/** The cards as the judges wrote them. A penalty is stated above the table, and never enters it. */
export function CardsTable({ rules, score, criteria, fieldLabel, grid, frame }: CardsTableProps) {
  const axisFor = ({ criterion }: CriterionResult) => axisOf(scaleOf(rules, criterion.key), frame);
  const sharedAxis = frame.showsEnds ? undefined : criteria.map(axisFor)[0];
  // In order of total, so that no card can be traced to a seat.
  const isDropped = (card: ScoredCard) => card === score.dropped;
  const cards = [...score.cards].sort((a, b) => b.total - a.total || Number(isDropped(a)) - Number(isDropped(b)));
  const cells = (figureOf: (card: ScoredCard) => string | number | undefined) =>
    cards.map((card, index) =>
      isDropped(card) ? (
        <td key={index} className="out">
          <s>{figureOf(card)}</s>
        </td>
      ) : (
        <td key={index}>{figureOf(card)}</td>
      ),
    );

  return (
    <table className="cards" style={{ fontSize: grid.size }}>
      <tr style={{ height: grid.pitch }}>
        <td style={{ width: grid.labelWidth }} />
        {cards.map((card, index) => (
          <th key={index} scope="col" className={isDropped(card) ? 'out' : undefined} style={{ width: grid.cardWidth }}>
            {isDropped(card) ? 'Dropped' : `Card ${index + 1}`}
            {card.card?.averaged && '*'}
          </th>
        ))}
        <td />
        {['You', fieldLabel, 'Top ¼'].map((label) => (
          <th key={label} scope="col" style={{ width: AVERAGE_WIDTH }}>
            {label}
          </th>
        ))}
      </tr>
      {criteria.map((result, row) => {
        const color = criterionColor('light', row);
        const averages = averagesOf(result, rules);
        return (
          <tr key={row} style={{ height: grid.rowHeights[row], color }}>
            <th scope="row">{result.criterion.label}</th>
            {cells(({ values }) => values[row])}
            <td>
              <Chart averages={averages} axis={axisFor(result)} frame={frame} color={color} />
            </td>
            <th className="mean">{formatAverage(averages.own)}</th>
            <td className="mean quiet">{formatAverage(averages.field)}</td>
            <td className="mean quiet">{formatAverage(averages.topQuarter)}</td>
          </tr>
        );
      })}
      <tr className="quiet" style={{ height: grid.pitch, fontSize: grid.totalSize }}>
        <th scope="row" className="quiet">
          Weighted
        </th>
        {cells(({ total }) => formatPoints(total))}
        <td>
          {sharedAxis && (
            <div className="axis" style={{ width: frame.width }}>
              <span>{sharedAxis.low}</span> <span>{sharedAxis.high}</span>
            </div>
          )}
        </td>
      </tr>
    </table>
  );
}
