/** @jsxImportSource preact */
import { formatPoints } from '../../contest/points';
import type { Contest } from '../../contest/types';
import { championLabel, nameInResults } from '../../scoring/placingWording';
import type { Placing } from '../../scoring/ranking';
import type { Ranking } from '../../scoring/standings';
import { MEDALS } from '../../theme/palette';
import { heightOf, widthOf } from '../layout/measure';
import { block, type Chapter } from '../layout/paginate';
import type { Area } from '../layout/report';
import { tieNote } from '../tieNote';

const PADDING = 18;
const CUP_SIZE = 56;
const TOTAL_SIZE = 20;
const LABEL_SIZE = 14;

export const BANNER_STYLE = `
.banner { display: flex; align-items: center; padding: 0 ${PADDING}px; border-radius: 16px; font-size: ${LABEL_SIZE}px }
.banner .grow { padding: 0 ${PADDING}px }
.banner .figure b { font-size: ${TOTAL_SIZE}px }`;

const Cup = ({ fill, ink }: { readonly fill: string; readonly ink: string }) => (
  <svg width={CUP_SIZE} height={CUP_SIZE} viewBox="0 0 56 56" aria-hidden>
    <circle cx="28" cy="28" r="28" fill={fill} />
    <path d="M20 16h16v9a8 8 0 0 1-16 0zM26.5 32h3v6h-3zM21 37.5h14v3H21z" fill={ink} />
    <path d="M20 19.5h-4.5v2a6 6 0 0 0 6 6M36 19.5h4.5v2a6 6 0 0 1-6 6" fill="none" stroke={ink} strokeWidth="2" />
  </svg>
);

/** A Grand or Reserve Champion, with the name set at `size`. */
export function championBanner(
  contest: Contest,
  overall: Ranking,
  placing: Placing,
  size: number,
  area: Area,
  prize = '',
): Chapter {
  const medal = MEDALS[placing.place === 1 ? 0 : 1];
  const name = nameInResults(contest, placing.teamId);
  const label = championLabel(overall, placing);
  const total = formatPoints(placing.total);
  const note = tieNote(contest.rules, placing);
  const width = area.width - 4 * PADDING - CUP_SIZE - Math.max(widthOf(total, TOTAL_SIZE), widthOf(prize, LABEL_SIZE));
  const text = heightOf(name, size, width) + (note ? heightOf(note, LABEL_SIZE, width) : 0);
  const height = heightOf(label, LABEL_SIZE, width) + text + 2 * PADDING;
  return block(height, () => (
    <div className="banner" style={{ height, background: medal.wash }}>
      <Cup {...medal} />
      <div className="grow">
        <b style={{ color: medal.ink }}>{label}</b>
        <h2 style={{ fontSize: size }}>{name}</h2>
        {note && <p className="quiet">{note}</p>}
      </div>
      <div className="figure">
        <b>{total}</b>
        {prize && <p>{prize}</p>}
      </div>
    </div>
  ));
}
