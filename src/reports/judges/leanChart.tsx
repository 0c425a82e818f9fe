/** @jsxImportSource preact */
import { INK } from '../layout/pageStyle';

const HEIGHT = 22;
const BAR = 10;
const INSET = 18;

/** The end of an axis that runs as far below zero as above: 1, 2 or 5 times a power of ten. */
export function reachFor(leans: readonly number[]): number {
  const widest = leans.reduce((most, lean) => Math.max(most, Math.abs(lean)), 1);
  const power = 10 ** Math.floor(Math.log10(widest));
  return power * ([1, 2, 5].find((step) => step * power >= widest) ?? 10);
}

interface LeanChartProps {
  readonly lean: number | null;
  readonly reach: number;
  readonly width: number;
}

/** A bar from the middle line: left for lower and right for higher, so that it reads without its colour. */
export function LeanChart({ lean, reach, width }: LeanChartProps) {
  const middle = width / 2;
  const half = middle - INSET;
  const length = Math.round((10 * half * (lean ?? 0)) / reach) / 10;
  return (
    <svg width={width} height={HEIGHT} aria-hidden style={{ display: 'block' }}>
      <path d={`M${INSET} 0v${HEIGHT}M${width - INSET} 0v${HEIGHT}`} stroke={INK.hairline} />
      <path
        d={`M${middle} ${HEIGHT / 2}h${length}`}
        stroke={length < 0 ? INK.warning : INK.progress}
        strokeWidth={BAR}
      />
      <path d={`M${middle} 0v${HEIGHT}`} stroke={INK.ink} />
    </svg>
  );
}

/** The head of a column of charts. */
export const LeanAxis = ({ reach, width }: Omit<LeanChartProps, 'lean'>) => (
  <svg width={width} height="12" aria-hidden style={{ display: 'block' }} fill={INK.faint} textAnchor="middle">
    <text x={INSET} y="10">{`−${reach}`}</text>
    <text x={width / 2} y="10">
      0
    </text>
    <text x={width - INSET} y="10">{`+${reach}`}</text>
  </svg>
);
