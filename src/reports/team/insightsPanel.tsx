/** @jsxImportSource preact */
import { sumOf } from '../../base/lists';
import { heightOf } from '../layout/measure';
import { INK } from '../layout/pageStyle';
import { type Piece } from '../layout/paginate';
import { KeyMark } from './chart';
import type { Insights } from './insights';

const TEXT_SIZE = 11;
const LABEL_WIDTH = 92;
const PADDING = 12;
const GROUP_GAP = 6;
const KEY_HEIGHT = 24;

export const INSIGHTS_STYLE = `
.insights { padding: ${GROUP_GAP}px ${PADDING}px; border-radius: 12px; background: ${INK.card}; font-size: ${TEXT_SIZE}px }
.insights > div { display: flex; padding: ${GROUP_GAP / 2}px 0 }
.insights h2 { width: ${LABEL_WIDTH}px; font-size: inherit }
.legend { display: flex; height: ${KEY_HEIGHT}px; padding-top: 7px; font-size: 9px; white-space: nowrap }
.key { margin: 0 1px 0 6px; vertical-align: -3px }`;

/** The sentences, over the key to the charts that follow. `field` is what those compare the team with. */
export function insightsPanel(
  { strengths, weaknesses, rulings, change }: Insights,
  field: string,
  width: number,
): Piece {
  const groups = [
    { label: 'Strengths', color: INK.success, sentences: strengths },
    { label: 'Weaknesses', color: INK.warning, sentences: weaknesses },
    { label: 'Rulings', color: INK.error, sentences: rulings },
    { label: 'One change', color: INK.progress, sentences: [change] },
  ].filter(({ sentences }) => sentences.length > 0);
  const lines = groups.flatMap(({ sentences }) => sentences);
  const text = sumOf(lines.map((sentence) => heightOf(sentence, TEXT_SIZE, width - LABEL_WIDTH - 2 * PADDING)));
  return {
    height: text + (groups.length + 2) * GROUP_GAP + KEY_HEIGHT,
    draw: () => (
      <>
        <div className="insights">
          {groups.map(({ label, color, sentences }) => (
            <div key={label}>
              <h2 style={{ color }}>{label}</h2>
              <div className="grow">
                {sentences.map((sentence, index) => (
                  <p key={index}>{sentence}</p>
                ))}
              </div>
            </div>
          ))}
        </div>
        <p className="legend quiet">
          <span className="grow">Cards are as the judges wrote them, in order of total, not of seat.</span>
          <span>
            Average counted card: <KeyMark of="own" /> you <KeyMark of="field" /> the {field}{' '}
            <KeyMark of="topQuarter" /> its top quarter
          </span>
        </p>
      </>
    ),
  };
}
