/** @jsxImportSource preact */
import { sumOf } from '../../base/lists';
import { divisionOf } from '../../contest/lookup';
import { currencyOf } from '../../contest/prizes/prizes';
import { moneyIn } from '../../contest/prizes/wording';
import type { Contest } from '../../contest/types';
import type { Award, Payout, Payouts } from '../../scoring/payouts';
import { awardName, inSigningOrder } from '../../scoring/payoutWording';
import { countOf } from '../../text/wording';
import { heightOf, widthOf } from '../layout/measure';
import { INK } from '../layout/pageStyle';
import type { Chapter, Piece } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { TABLE_STYLE, tableSection } from '../layout/table';

const SHEET = {
  size: 12,
  small: 11,
  gutter: 12,
  padding: 5,
  lowestRow: 42,
  signature: 170,
  teamShare: 0.44,
  tallestShare: 0.6,
};
const EDGES = 2 * SHEET.padding + 1;

const STYLE = `${TABLE_STYLE}
.list td { padding: ${SHEET.padding}px 0 }
.list .words { padding-right: ${SHEET.gutter}px }
.list p { font-size: ${SHEET.small}px }
.list .award { display: flex }
.list .award .figure { margin-left: ${SHEET.padding}px }
.list .sign { padding-left: ${SHEET.gutter}px; vertical-align: bottom }
.list .sign div { border-bottom: 1px solid ${INK.ink} }
.list .sum { border-top: 1px solid ${INK.ink}; border-bottom: 0; font-weight: 600 }
.list th:nth-child(4) { padding-left: ${SHEET.gutter}px }`;

interface Layout {
  readonly area: Area;
  readonly money: (cents: number) => string;
  /** Of a column that holds any amount up to the purse. */
  readonly moneyWidth: number;
}

/** Cuts the awards, in order, into runs that are no taller than `tallest`. */
function inRuns(awards: readonly Award[], heightOfOne: (award: Award) => number, tallest: number): Award[][] {
  const runs: Award[][] = [];
  for (const award of awards) {
    const run = runs.at(-1);
    if (run && sumOf([...run, award].map(heightOfOne)) <= tallest) run.push(award);
    else runs.push([award]);
  }
  return runs;
}

function teamsSection(contest: Contest, { teams, paid }: Payouts, { area, money, moneyWidth }: Layout): Chapter {
  const words = area.width - SHEET.signature - moneyWidth;
  const teamWidth = Math.floor((words - moneyWidth / 2) * SHEET.teamShare);
  const awardRoom = (cents: number) =>
    words - teamWidth - SHEET.gutter - SHEET.padding - widthOf(money(cents), SHEET.small);
  const awardHeight = (award: Award) => heightOf(awardName(award), SHEET.small, awardRoom(award.cents));

  /** One row, unless the awards are too many for it. Only the last has the sum and the line, so none is paid twice. */
  function rowsOf({ team, name, awards, cents }: Payout): Piece[] {
    const captain = [team.captainName, divisionOf(contest, team)?.name].filter(Boolean).join(' · ');
    const room = teamWidth - SHEET.gutter;
    return inRuns(awards, awardHeight, area.height * SHEET.tallestShare).map((run, at, runs) => {
      const isLast = at === runs.length - 1;
      const detail = isLast ? captain : 'Continued in the next row';
      const teamHeight = heightOf(name, SHEET.size, room) + (detail ? heightOf(detail, SHEET.small, room) : 0);
      return {
        height: Math.max(SHEET.lowestRow, Math.max(teamHeight, sumOf(run.map(awardHeight))) + EDGES),
        draw: () => (
          <>
            <td className="words">
              <b>{name}</b>
              {detail && <p className="quiet">{detail}</p>}
            </td>
            <td className="words">
              {run.map((award, index) => (
                <p key={index} className="award">
                  <span className="grow">{awardName(award)}</span>
                  <span className="figure">{money(award.cents)}</span>
                </p>
              ))}
            </td>
            <td className="figure">{isLast && <b>{money(cents)}</b>}</td>
            <td className="sign">{isLast && <div />}</td>
          </>
        ),
      };
    });
  }

  const columns = [
    { label: 'Team', width: teamWidth },
    { label: 'Awards' },
    { label: 'Total', width: moneyWidth, isFigure: true },
    { label: 'Signature', width: SHEET.signature },
  ];
  const subtitle = `${countOf(teams.length, 'team')} · ${money(paid)} paid out · Amounts in ${currencyOf(contest)}`;
  return tableSection({ title: 'Payouts', subtitle, columns, rows: inSigningOrder(teams).flatMap(rowsOf) }, area);
}

/** From what is paid out to the purse, by way of whatever is not paid. */
function purseSection({ teams, paid, unpaid, purse }: Payouts, { area, money, moneyWidth }: Layout): Chapter {
  const rowOf = (text: string, cents: number, look = ''): Piece => ({
    height: heightOf(text, SHEET.size, area.width - SHEET.signature - moneyWidth - SHEET.gutter) + EDGES + 1,
    draw: () => (
      <>
        <td className={`words ${look}`}>{text}</td>
        <td className={`figure ${look}`}>{money(cents)}</td>
        <td className={look} />
      </>
    ),
  });
  const rows = [
    rowOf(`Paid out to ${countOf(teams.length, 'team')}`, paid),
    ...unpaid.map(({ title, reason, cents }) => rowOf(`Not paid: ${title}. ${reason}.`, cents)),
    rowOf('Purse', purse, 'sum'),
  ];
  const columns = [
    { label: 'Item' },
    { label: 'Amount', width: moneyWidth, isFigure: true },
    { label: '', width: SHEET.signature },
  ];
  return tableSection({ title: 'The purse', titleSize: 14, columns, rows }, area);
}

/** A row for each team that is owed money, by name and with no number, since the teams see it as they sign. */
export const payoutSheet = (contest: Contest, payouts: Payouts, setting: ReportSetting): Report =>
  layOut(contest, setting, {
    kind: 'Payout sheet',
    showsResults: true,
    style: STYLE,
    sections: (area) => {
      const money = moneyIn(contest, setting.locale, true);
      const layout = { area, money, moneyWidth: Math.ceil(widthOf(money(payouts.purse), SHEET.size)) + SHEET.gutter };
      return [teamsSection(contest, payouts, layout), purseSection(payouts, layout)];
    },
  });
