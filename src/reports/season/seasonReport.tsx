/** @jsxImportSource preact */
import type { SeasonLine, SeasonPart, SeasonRanking, SeasonStandings } from '../../directory/season/standings';
import { describeMethod, describePoints, finishOf, formatAmount, seasonName } from '../../directory/season/wording';
import { rankingTitle } from '../../scoring/placingWording';
import { formatCalendarDate } from '../../text/calendarDate';
import { MEDALS } from '../../theme/palette';
import { heightOf, widthOf } from '../layout/measure';
import type { Chapter, Piece } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { TABLE_STYLE, tableSection } from '../layout/table';
import { type Cut, PLACINGS_STYLE } from '../winners/placingsTable';

const SIZE = 12;
const SMALL = 10;
const PADDING = 9;
const WIDTHS = { place: 42, date: 170, leastName: 170, leastFigure: 44 };
const STYLE = `${TABLE_STYLE}${PLACINGS_STYLE}\n.list p { font-size: ${SMALL}px }`;

const letterOf = (at: number): string =>
  (at < 26 ? '' : letterOf(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));

function contestsTable(standings: SeasonStandings, locale: string, area: Area): Chapter {
  const { season, contests } = standings;
  const rows = contests.map(({ name, date }, at) => ({
    height: heightOf(name, SIZE, area.width - WIDTHS.place - WIDTHS.date) + PADDING,
    draw: () => (
      <>
        <td>
          <b>{letterOf(at)}</b>
        </td>
        <td>{name}</td>
        <td className="figure">{formatCalendarDate(date, locale)}</td>
      </>
    ),
  }));
  const subtitle = [
    `${describeMethod(standings)}.`,
    season.basis === 'places' && describePoints(season),
    season.best !== null && season.best < contests.length && 'A result in brackets is not counted.',
  ];
  const columns = [
    { label: 'Key', width: WIDTHS.place },
    { label: 'Contest' },
    { label: 'Date', width: WIDTHS.date, isFigure: true },
  ];
  return tableSection({ title: 'Contests', subtitle: subtitle.filter(Boolean).join(' '), columns, rows }, area);
}

/** Each contest has a column. Where too many would squeeze the names, the parts are written under them. */
function rankingTable({ season, contests }: SeasonStandings, ranking: SeasonRanking, cut: Cut, area: Area): Chapter {
  const lines = ranking.lines.filter(({ place }) => cut === null || (place !== null && place <= cut));
  const figure = (amount: number) => formatAmount(season, ranking, amount);
  const shown = ({ amount, counts }: SeasonPart) => (counts ? figure(amount) : `(${figure(amount)})`);
  const widthFor = (text: string) => Math.max(WIDTHS.leastFigure, Math.ceil(widthOf(text, SIZE)) + SIZE);
  const largest = lines.reduce((most, { parts }) => Math.max(most, ...parts.map(({ amount }) => amount)), 0);
  const [partWidth, totalWidth] = [widthFor(`(${figure(largest)})`), widthFor(figure(lines[0]?.total ?? 0)) + SIZE];
  const room = area.width - WIDTHS.place - totalWidth;
  const inColumns = room - contests.length * partWidth >= WIDTHS.leastName ? contests : [];
  const nameWidth = room - inColumns.length * partWidth;
  const written = (part: SeasonPart) =>
    `${letterOf(contests.indexOf(part.contest))}: ${shown(part)}, ${finishOf(part)}`;

  const rowOf = ({ name, place, total, parts }: SeasonLine): Piece => {
    const medal = place === null ? undefined : MEDALS[place - 1];
    const note = inColumns.length > 0 ? '' : parts.map(written).join(' · ');
    const nameHeight = heightOf(name, SIZE, nameWidth) + (note ? heightOf(note, SMALL, nameWidth) : 0);
    const partHeight = note ? 0 : heightOf('0', SIZE, partWidth) + heightOf('0', SMALL, partWidth);
    return {
      height: Math.max(nameHeight, partHeight) + PADDING,
      draw: () => (
        <>
          <td>
            <b className="place" style={medal && { background: medal.fill, color: medal.ink }}>
              {place ?? '–'}
            </b>
          </td>
          <td>
            {medal ? <b>{name}</b> : name}
            {note && <p className="quiet">{note}</p>}
          </td>
          {inColumns.map((contest) => {
            const part = parts.find((each) => each.contest === contest);
            return (
              <td key={contest.id} className={part?.counts ? 'figure' : 'figure quiet'}>
                {part && shown(part)}
                {part && <p className="quiet">{part.placing.place === null ? '–' : finishOf(part)}</p>}
              </td>
            );
          })}
          <td className="figure">
            <b>{figure(total)}</b>
          </td>
        </>
      ),
    };
  };

  const columns = [
    { label: 'Place', width: WIDTHS.place },
    { label: 'Team' },
    ...inColumns.map((_, at) => ({ label: letterOf(at), width: partWidth, isFigure: true })),
    { label: season.basis === 'places' ? 'Points' : 'Total', width: totalWidth, isFigure: true },
  ];
  return tableSection({ title: rankingTitle(ranking), columns, rows: lines.map(rowOf) }, area);
}

/** Dated by the season's latest contest. Undefined where it has none. */
export function seasonReport(standings: SeasonStandings, setting: ReportSetting, cut: Cut): Report | undefined {
  const latest = standings.contests.at(-1);
  if (!latest) return undefined;
  return layOut({ ...latest, name: seasonName(standings.season) }, setting, {
    kind: 'Season standings',
    subject: 'Standings',
    showsResults: false,
    style: STYLE,
    sections: (area) => [
      contestsTable(standings, setting.locale, area),
      ...standings.rankings.map((ranking) => rankingTable(standings, ranking, cut, area)),
    ],
  });
}
