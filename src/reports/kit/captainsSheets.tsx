/** @jsxImportSource preact */
import { addToGroup, sumOf } from '../../base/lists';
import { describeWindow } from '../../contest/desk/turnInWindow';
import type { KitItem } from '../../contest/kit/item';
import { type CaptainContent, captainItems } from '../../contest/kit/trayItems';
import type { Contest } from '../../contest/types';
import { heightOf } from '../layout/measure';
import { CUT_LINE, INK } from '../layout/pageStyle';
import { type Chapter, type Piece } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { BLANK, inRunsOf, sizeToFit } from './fitting';

const SHEET = {
  tableSize: 22,
  titleSize: 14,
  titleRest: 28,
  nameSize: 10,
  boxesAcross: 8,
  boxHeight: 58,
  seatsAcross: 6,
};
const NUMBER_SIZE = 24;
const TICK = 16;

const ADVICE =
  'Tick each box as it arrives, and serve them in this order. Then tick each judge’s slip as you collect it.';

const SHEET_STYLE = `
section + section { border-top: ${CUT_LINE} }
h1 { font-size: ${SHEET.tableSize}px }
h2 { padding: ${SHEET.titleRest - 4}px 0 4px; font-size: ${SHEET.titleSize}px }
.boxes, .seats { display: flex }
.boxes > div { width: ${100 / SHEET.boxesAcross}%; height: ${SHEET.boxHeight}px; padding: 4px; border: 1px solid ${INK.outline}; text-align: center }
.boxes p { display: flex; justify-content: space-between; font-size: 10px; color: ${INK.faint} }
.boxes b { white-space: nowrap }
.boxes .struck { background: ${INK.raised}; color: ${INK.muted} }
.seats > p { display: flex; gap: 4px; width: ${100 / SHEET.seatsAcross}%; padding-top: 6px; font-size: ${SHEET.nameSize}px }
.tick { flex: none; width: 12px; height: 12px; border: 1px solid ${INK.ink} }`;

function boxLines({ rows }: CaptainContent, area: Area): Piece[] {
  const room = area.width / SHEET.boxesAcross - 10;
  const places = rows.map((row, index) => ({ ...row, place: index + 1 }));
  return inRunsOf(places, SHEET.boxesAcross).map((line) => ({
    height: SHEET.boxHeight,
    draw: () => (
      <div className="boxes">
        {line.map(({ place, number = '—', isStruck }) => (
          <div key={place} className={isStruck ? 'struck' : undefined}>
            <p>
              <span>{place}</span> {isStruck ? 'No box' : <i className="tick" />}
            </p>
            <b style={{ fontSize: sizeToFit(number, NUMBER_SIZE, room) }}>{isStruck ? <s>{number}</s> : number}</b>
          </div>
        ))}
      </div>
    ),
  }));
}

function seatLines({ seats }: CaptainContent, area: Area): Piece[] {
  const room = area.width / SHEET.seatsAcross - TICK;
  const names = seats.map(({ seat, name }) => [`Slip of seat ${seat ?? BLANK}`, name].filter(Boolean).join(' · '));
  return inRunsOf(names, SHEET.seatsAcross).map((line) => ({
    height: Math.max(...line.map((name) => heightOf(name, SHEET.nameSize, room))) + 6,
    draw: () => (
      <div className="seats">
        {line.map((name, index) => (
          <p key={index}>
            <i className="tick" /> {name}
          </p>
        ))}
      </div>
    ),
  }));
}

/** A tray stays on one page, unless it is very long. */
function trayPieces(tray: CaptainContent, area: Area, locale: string): Piece[] {
  const title = [tray.categoryName, tray.trayName, tray.turnIn && describeWindow(tray.turnIn, locale)]
    .filter(Boolean)
    .join(' · ');
  const heading = {
    height: heightOf(title, SHEET.titleSize, area.width) + SHEET.titleRest,
    draw: () => <h2>{title}</h2>,
  };
  const pieces = [heading, ...boxLines(tray, area), ...seatLines(tray, area)];
  const height = sumOf(pieces.map((piece) => piece.height));
  return height < area.height / 2 ? [{ height, draw: () => pieces.map(({ draw }) => draw()) }] : pieces;
}

function tableChapter(table: number, trays: readonly CaptainContent[], area: Area, locale: string): Chapter {
  const pieces = trays.flatMap((tray) => trayPieces(tray, area, locale));
  return {
    // A captain keeps one page for the day. Single trays share pages, and are cut apart.
    startsPage: trays.length > 1,
    headHeight: heightOf('Table', SHEET.tableSize, area.width) + heightOf(ADVICE, 12, area.width) + 1,
    rowHeights: pieces.map(({ height }) => height),
    draw: ({ from, to }) => (
      <>
        <h1>Table {table}</h1>
        <p className="quiet">{ADVICE}</p>
        {pieces.slice(from, to).map(({ draw }) => draw())}
      </>
    ),
  };
}

/** Each table's trays through the day, with its judges. No team is named. */
export function captainsSheets(
  contest: Contest,
  setting: ReportSetting,
  items: readonly KitItem<CaptainContent>[] = captainItems(contest),
): Report {
  const byTable = new Map<number, CaptainContent[]>();
  for (const { number = 0, content } of items) addToGroup(byTable, number, content);
  return layOut(contest, setting, {
    kind: 'Table captains',
    showsResults: false,
    oneSided: true,
    style: SHEET_STYLE,
    sections: (area) =>
      [...byTable].sort(([a], [b]) => a - b).map(([table, trays]) => tableChapter(table, trays, area, setting.locale)),
  });
}
