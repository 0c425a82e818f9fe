/** @jsxImportSource preact */
import { INK } from '../layout/pageStyle';
import type { Averages, Axis, ChartFrame } from './averages';

const HEIGHT = 11;
const MIDDLE = HEIGHT / 2;
export const CHART_INSET = 14;
const LABELLED_INSET = 26;
const LABEL_GAP = 7;

// Each has its own shape, so that the chart reads in greyscale.
const MARKS = {
  field: (x: number) => <path d={`M${x} 0v${HEIGHT}`} stroke={INK.ink} strokeWidth="1.5" />,
  topQuarter: (x: number) => <path d={`M${x} 0.5l5 5-5 5-5-5z`} fill={INK.ground} stroke={INK.ink} />,
  own: (x: number, color: string = INK.ink) => <circle cx={x} cy={MIDDLE} r="3.4" fill={color} />,
};

export const KeyMark = ({ of }: { readonly of: keyof Averages }) => (
  <svg className="key" width={HEIGHT} height={HEIGHT} aria-hidden>
    {MARKS[of](MIDDLE)}
  </svg>
);

interface ChartProps {
  readonly averages: Averages;
  readonly axis: Axis;
  readonly frame: ChartFrame;
  readonly color: string;
}

/** A dot plot, since a bar would mislead on an axis that does not start at zero. Its figures stand beside it. */
export function Chart({ averages, axis, frame: { width, showsEnds }, color }: ChartProps) {
  const inset = showsEnds ? LABELLED_INSET : CHART_INSET;
  const xOf = (value: number) =>
    Math.round(10 * (inset + ((value - axis.low) / (axis.high - axis.low)) * (width - 2 * inset))) / 10;
  const [own, field] = [xOf(averages.own), xOf(averages.field)];
  return (
    <svg width={width} height={HEIGHT} aria-hidden>
      <path d={`M${inset} ${MIDDLE}H${width - inset}`} stroke={INK.hairline} />
      {showsEnds && (
        <g className="ends">
          <text x={inset - LABEL_GAP} y={HEIGHT - 2.5} textAnchor="end">
            {axis.low}
          </text>
          <text x={width - inset + LABEL_GAP} y={HEIGHT - 2.5}>
            {axis.high}
          </text>
        </g>
      )}
      <path d={`M${field} ${MIDDLE}H${own}`} stroke={color} strokeWidth="4" opacity="0.35" />
      {MARKS.field(field)}
      {MARKS.topQuarter(xOf(averages.topQuarter))}
      {MARKS.own(own, color)}
    </svg>
  );
}
