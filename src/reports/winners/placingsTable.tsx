/** @jsxImportSource preact */
import { rulesOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import {
  ALL_DIVISIONS,
  formatTotal,
  nameInResults,
  rankingTitle,
  totalLabel,
  unplacedReason,
} from '../../scoring/placingWording';
import { type Ranking, spansDivisions } from '../../scoring/standings';
import type { Placing } from '../../scoring/ranking';
import { MEDALS } from '../../theme/palette';
import { heightOf, widthOf } from '../layout/measure';
import type { Piece, Chapter } from '../layout/paginate';
import type { Area } from '../layout/report';
import { tableSection } from '../layout/table';
import { tieNote } from '../tieNote';

/** How many places are printed, or null for everyone. */
export type Cut = number | null;

export const DEFAULT_CUT = 10;

/** Cut by place and not by row, so that teams which share the last place all stay. */
export const withinCut = (placings: readonly Placing[], cut: Cut): readonly Placing[] =>
  cut === null ? placings : placings.filter(({ place }) => place !== null && place <= cut);

export const PLACINGS_STYLE = `
.place { display: block; width: 2.4em; height: 1.5em; border-radius: 1em; line-height: 1.5em; text-align: center;
  white-space: nowrap }
.note { font-size: 0.8em }
span.note { margin-left: 0.6em }`;

export const TITLE_SCALE = 1.4;

interface Look {
  /** Of a team's name. Everything else in the table is in proportion to it. */
  readonly size: number;
  readonly startsPage?: boolean;
}

export function placingsTable(contest: Contest, ranking: Ranking, { size, startsPage }: Look, area: Area): Chapter {
  const placeWidth = size * 3.2;
  const highest = Math.max(0, ...ranking.placings.map(({ total }) => total));
  const totalWidth = Math.max(widthOf(formatTotal(ranking.category, highest), size), 3 * size) + size;
  const nameWidth = area.width - placeWidth - totalWidth;

  const rowOf = (placing: Placing): Piece => {
    const { teamId, place, total } = placing;
    const name = nameInResults(contest, teamId);
    const note = place === null ? unplacedReason(placing) : tieNote(rulesOf(contest, ranking), placing);
    const medal = place === null ? undefined : MEDALS[place - 1];
    const isNoteBeside = widthOf(name, size) + widthOf(note, size * 0.8) + size <= nameWidth;
    const noteHeight = note && !isNoteBeside ? heightOf(note, size * 0.8, nameWidth) : 0;
    return {
      height: heightOf(name, size, nameWidth) + noteHeight + Math.round(size * 0.65),
      draw: () => (
        <>
          <td style={{ fontSize: size }}>
            <b className="place" style={medal && { background: medal.fill, color: medal.ink }}>
              {place ?? '–'}
            </b>
          </td>
          <td style={{ fontSize: size }}>
            {medal ? <b>{name}</b> : name}
            {note &&
              (isNoteBeside ? <span className="note quiet"> {note}</span> : <p className="note quiet">{note}</p>)}
          </td>
          <td className="figure" style={{ fontSize: size }}>
            {formatTotal(ranking.category, total)}
          </td>
        </>
      ),
    };
  };

  const columns = [
    { label: 'Place', width: placeWidth },
    { label: 'Team' },
    { label: totalLabel(ranking), width: totalWidth, isFigure: true },
  ];
  const rows = ranking.placings.map(rowOf);
  const subtitle = spansDivisions(contest, ranking) ? ALL_DIVISIONS : undefined;
  return tableSection(
    { title: rankingTitle(ranking), subtitle, titleSize: size * TITLE_SCALE, columns, rows, startsPage },
    area,
  );
}
