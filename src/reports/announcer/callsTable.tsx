/** @jsxImportSource preact */
import { rulesOf } from '../../contest/lookup';
import { moneyIn } from '../../contest/prizes/wording';
import type { Contest } from '../../contest/types';
import { PERFECT_SCORE, titleCalled } from '../../scoring/callWording';
import type { Call, Round } from '../../scoring/ceremony';
import {
  ALL_DIVISIONS,
  championLabel,
  formatTotal,
  nameInResults,
  rankingTitle,
  totalLabel,
} from '../../scoring/placingWording';
import type { Placing } from '../../scoring/ranking';
import { spansDivisions } from '../../scoring/standings';
import { ordinal } from '../../text/wording';
import { medalFor } from '../../theme/palette';
import { heightOf, widthOf } from '../layout/measure';
import type { Chapter, Piece } from '../layout/paginate';
import type { Area } from '../layout/report';
import { tableSection } from '../layout/table';
import { tieNote } from '../tieNote';

const SIZE = { title: 36, champion: 30, name: 25, figure: 20, label: 16, note: 13 };
const PADDING = 12;
const PLACE_WIDTH = 84;

export const CALLS_STYLE = `
.called { display: block; width: ${PLACE_WIDTH - PADDING}px; border-radius: 1em; font-size: ${SIZE.figure}px;
  line-height: 1.7; text-align: center; white-space: nowrap }
.cue { display: block; font-size: ${SIZE.label}px }
.aside { font-size: ${SIZE.note}px }
.list td.figure { font-size: ${SIZE.figure}px }`;

const columnFor = (figures: readonly string[]): number =>
  Math.max(...figures.map((figure) => widthOf(figure, SIZE.figure)), 2 * SIZE.figure) + 2 * PADDING;

export function callsTable(contest: Contest, { ranking, calls }: Round, locale: string, area: Area): Chapter {
  const totalOf = ({ total }: Call) => formatTotal(ranking.category, total);
  const prizeOf = ({ prize }: Call) => (prize > 0 ? moneyIn(contest, locale)(prize) : '');
  const totalWidth = columnFor(calls.map(totalOf));
  const prizeWidth = calls.some(({ prize }) => prize > 0) ? columnFor(calls.map(prizeOf)) : 0;
  const nameWidth = area.width - PLACE_WIDTH - totalWidth - prizeWidth;

  const rowOf = (call: Call, placing: Placing): Piece => {
    const medal = medalFor(call.place);
    const isChampion = titleCalled(call) !== null;
    const cue = [isChampion && championLabel(ranking, placing), call.isPerfect && PERFECT_SCORE]
      .filter(Boolean)
      .join(' · ');
    const name = nameInResults(contest, placing.teamId);
    const size = isChampion ? SIZE.champion : SIZE.name;
    const note = call.place === null ? '' : tieNote(rulesOf(contest, ranking), placing);
    const heightIf = (text: string, at: number) => (text ? heightOf(text, at, nameWidth) : 0);
    return {
      height:
        heightIf(cue, SIZE.label) + heightIf(name, size) + heightIf(note, SIZE.note) + (isChampion ? 3 : 1.5) * PADDING,
      draw: () => (
        <>
          <td>
            <b className="called" style={medal && { background: medal.fill, color: medal.ink }}>
              {call.place === null ? '–' : ordinal(call.place)}
            </b>
          </td>
          <td>
            {cue && (
              <b className="cue" style={medal && { color: medal.ink }}>
                {cue}
              </b>
            )}
            <b style={{ fontSize: size }}>{name}</b>
            {note && <p className="aside quiet">{note}</p>}
          </td>
          <td className="figure">{totalOf(call)}</td>
          {prizeWidth > 0 && (
            <td className="figure">
              <b>{prizeOf(call)}</b>
            </td>
          )}
        </>
      ),
    };
  };

  return tableSection(
    {
      title: rankingTitle(ranking),
      titleSize: SIZE.title,
      subtitle: spansDivisions(contest, ranking) ? ALL_DIVISIONS : undefined,
      columns: [
        { label: 'Place', width: PLACE_WIDTH },
        { label: 'Team' },
        { label: totalLabel(ranking), width: totalWidth, isFigure: true },
        ...(prizeWidth > 0 ? [{ label: 'Prize', width: prizeWidth, isFigure: true }] : []),
      ],
      rows: calls.flatMap((call) => call.placings.map((placing) => rowOf(call, placing))),
      startsPage: true,
    },
    area,
  );
}
