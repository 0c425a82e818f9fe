/** @jsxImportSource preact */
import type { Contest } from '../../contest/types';
import { heightOf, LEADING } from '../layout/measure';
import { CUT_LINE, INK } from '../layout/pageStyle';
import { block } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import type { Paper } from '../paper';
import { inRunsOf, sizeToFit } from './fitting';

export type LabelStock = 'plain' | 'adhesive';

/** In pixels. `left` and `top` are from the corner of the paper or, on plain paper, of the room under the heading. */
interface Grid {
  readonly across: number;
  readonly down: number;
  readonly width: number;
  readonly height: number;
  readonly left: number;
  readonly top: number;
  readonly gutter: number;
}

const INCH = 96;
const MM = INCH / 25.4;

export const ADHESIVE: Record<Paper['name'], Grid & { name: string }> = {
  letter: {
    name: 'Avery 5163',
    across: 2,
    down: 5,
    width: 4 * INCH,
    height: 2 * INCH,
    left: (5 / 32) * INCH,
    top: INCH / 2,
    gutter: (3 / 16) * INCH,
  },
  A4: {
    name: 'Avery L7163',
    across: 2,
    down: 7,
    width: 99.1 * MM,
    height: 38.1 * MM,
    left: 4.65 * MM,
    top: 15.15 * MM,
    gutter: 2.5 * MM,
  },
};

const PLAIN = { across: 3, down: 10 };

const plainGrid = ({ width, height }: Area): Grid => ({
  ...PLAIN,
  width: Math.floor(width / PLAIN.across),
  height: Math.floor(height / PLAIN.down),
  left: 0,
  top: 0,
  gutter: 0,
});

/** Shares of a label's height. The margin allows for a printer that feeds a little off. */
const SHARE = { margin: 0.08, number: 0.46, name: 0.24, line: 0.13 };
const SMALLEST_TEXT = 5;

export interface Label {
  /** A number, as large as it fits, or a name. */
  readonly main: number | string;
  readonly lines: readonly string[];
}

const styleFor = (stock: LabelStock) => `
.label { position: absolute; display: flex; flex-direction: column; justify-content: center; text-align: center }
.label .number { line-height: 1.1; white-space: nowrap }
.label.named { color: ${INK.muted} }
${stock === 'plain' ? `section { position: relative } .label { outline: ${CUT_LINE} }` : 'header { display: none }'}`;

/** The sizes of a label's main text and of its lines, made smaller together until they fit. */
function sizesFor({ main, lines }: Label, grid: Grid): [number, number] {
  const margins = 2 * SHARE.margin * grid.height;
  const [width, height] = [grid.width - 2 * margins, grid.height - margins];
  for (let scale = grid.height; ; scale *= 0.9) {
    const lineSize = Math.floor(scale * SHARE.line);
    const mainSize =
      typeof main === 'number' ? sizeToFit(main, scale * SHARE.number, width) : Math.floor(scale * SHARE.name);
    const mainHeight = typeof main === 'number' ? mainSize * LEADING : heightOf(main, mainSize, width);
    const used = lines.reduce((sum, line) => sum + heightOf(line, lineSize, width), mainHeight);
    if (used <= height || lineSize <= SMALLEST_TEXT) return [Math.floor(mainSize), lineSize];
  }
}

/** Labels run down each column, so that those of one team come off the sheet as a strip. */
function drawSheet(labels: readonly Label[], grid: Grid) {
  return labels.map((label, index) => {
    const [mainSize, fontSize] = sizesFor(label, grid);
    const { width, height } = grid;
    const left = grid.left + Math.floor(index / grid.down) * (width + grid.gutter);
    const top = grid.top + (index % grid.down) * height;
    const padding = `0 ${Math.floor(2 * SHARE.margin * height)}px`;
    const isNumber = typeof label.main === 'number';
    return (
      <div
        key={index}
        className={isNumber ? 'label' : 'label named'}
        style={{ left, top, width, height, padding, fontSize }}
      >
        <b className={isNumber ? 'number' : undefined} style={{ fontSize: mainSize }}>
          {label.main}
        </b>
        {label.lines.map((line, position) => (
          <p key={position}>{line}</p>
        ))}
      </div>
    );
  });
}

interface LabelRun {
  readonly kind: string;
  readonly stock: LabelStock;
  /** Each starts a sheet. */
  readonly batches: readonly (readonly Label[])[];
}

export const labelSheets = (contest: Contest, setting: ReportSetting, { kind, stock, batches }: LabelRun): Report =>
  layOut(contest, setting, {
    kind,
    showsResults: false,
    oneSided: true,
    style: styleFor(stock),
    sections: (area) => {
      const grid = stock === 'plain' ? plainGrid(area) : ADHESIVE[setting.paper.name];
      const draw = (sheet: readonly Label[]) => <div style={{ height: area.height }}>{drawSheet(sheet, grid)}</div>;
      return batches
        .flatMap((labels) => inRunsOf(labels, grid.across * grid.down))
        .map((sheet) => block(area.height, () => draw(sheet), true));
    },
  });
