/** @jsxImportSource preact */
import { sumOf } from '../../base/lists';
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
import { isHonoured } from '../../scoring/prizeShares';
import { type Ranking, spansDivisions } from '../../scoring/standings';
import type { Placing } from '../../scoring/ranking';
import { medalFor } from '../../theme/palette';
import { heightOf, widthOf } from '../layout/measure';
import { INK } from '../layout/pageStyle';
import { type Chapter, type Piece } from '../layout/paginate';
import type { Area } from '../layout/report';
import { BAND_INSET, tableSection } from '../layout/table';
import { tieNote } from '../tieNote';
import { BREAKDOWN_SIZE, breakdownOf, NO_BREAKDOWN } from './breakdown';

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
span.note { margin-left: 0.6em }
.led { display: flex; align-items: baseline }
.led::after { content: ''; flex: 1; margin-left: 0.5em; border-bottom: 1.5px dotted ${INK.outline} }`;

/** Of a team's name, and of the small print beside or under it. */
const SIZE = 13;
const NOTE_SIZE = 0.8 * SIZE;
/** No more than lets three lists of ten share a page. */
const ROW_PADDING = 7;
const NARROWEST_NAME = 170;

/** `prizes` are as they are written, by team id. Without any, there is no column for them. */
export function placingsTable(
  contest: Contest,
  ranking: Ranking,
  prizes: ReadonlyMap<string, string>,
  area: Area,
): Chapter {
  const placeWidth = SIZE * 3.2 + BAND_INSET;
  const columnFor = (figures: readonly string[]) =>
    Math.max(3 * SIZE, ...figures.map((figure) => widthOf(figure, SIZE))) + SIZE / 2 + BAND_INSET;
  const highest = Math.max(0, ...ranking.placings.map(({ total }) => total));
  const totalWidth = columnFor([formatTotal(ranking.category, highest)]);
  const prizeWidth = prizes.size > 0 ? columnFor([...prizes.values()]) + SIZE : 0;
  const rest = area.width - placeWidth - totalWidth - prizeWidth;
  const breakdown = ranking.category ? NO_BREAKDOWN : breakdownOf(contest, rest - NARROWEST_NAME);
  const nameWidth = rest - sumOf(breakdown.columns.map(({ width = 0 }) => width)) - SIZE / 2;

  const rowOf = (placing: Placing): Piece => {
    const { teamId, place, total } = placing;
    const name = nameInResults(contest, teamId);
    const note = place === null ? unplacedReason(placing) : tieNote(rulesOf(contest, ranking), placing);
    const medal = isHonoured(contest, ranking, placing) ? medalFor(place) : undefined;
    const isNoteBeside = widthOf(name, SIZE) + widthOf(note, NOTE_SIZE) + SIZE <= nameWidth;
    const under = [isNoteBeside ? '' : note, place === null ? '' : breakdown.lineOf(teamId)].filter(Boolean);
    const underHeight = sumOf(under.map((line) => heightOf(line, NOTE_SIZE, nameWidth)));
    return {
      height: heightOf(name, SIZE, nameWidth) + underHeight + ROW_PADDING,
      draw: () => (
        <>
          <td style={{ fontSize: SIZE }}>
            <b className="place" style={medal && { background: medal.fill, color: medal.ink }}>
              {place ?? '–'}
            </b>
          </td>
          <td style={{ fontSize: SIZE }}>
            <div className={under.length > 0 ? undefined : 'led'}>
              <span>
                {medal ? <b>{name}</b> : name}
                {note && isNoteBeside && <span className="note quiet"> {note}</span>}
              </span>
            </div>
            {under.map((line, index) => (
              <p key={index} className="note quiet">
                {line}
              </p>
            ))}
          </td>
          <td className="figure" style={{ fontSize: SIZE }}>
            <b>{formatTotal(ranking.category, total)}</b>
          </td>
          {breakdown.cellsOf(teamId).map((figure, index) => (
            <td key={index} className="figure quiet" style={{ fontSize: BREAKDOWN_SIZE }}>
              {figure}
            </td>
          ))}
          {prizeWidth > 0 && (
            <td className="figure" style={{ fontSize: SIZE }}>
              {prizes.get(teamId)}
            </td>
          )}
        </>
      ),
    };
  };

  const columns = [
    { label: 'Place', width: placeWidth },
    { label: 'Team' },
    { label: totalLabel(ranking), width: totalWidth, isFigure: true },
    ...breakdown.columns,
    ...(prizeWidth > 0 ? [{ label: 'Prize', width: prizeWidth, isFigure: true }] : []),
  ];
  const rows = ranking.placings.map(rowOf);
  const subtitle = spansDivisions(contest, ranking) ? ALL_DIVISIONS : undefined;
  return tableSection({ title: rankingTitle(ranking), subtitle, columns, rows, isBanded: true }, area);
}
