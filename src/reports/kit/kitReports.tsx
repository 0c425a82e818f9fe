/** @jsxImportSource preact */
import { tablesOf } from '../../contest/lookup';
import { BOXES_PER_TABLE, describeSeat, seatNumbers, tablesNeeded } from '../../contest/seating';
import type { Category, Contest, ContestTeam, RuleSet } from '../../contest/types';
import { nameInResults } from '../../scoring/placingWording';
import { criterionColor } from '../../theme/palette';
import { heightOf } from '../layout/measure';
import { INK } from '../layout/pageStyle';
import { SECTION_GAP, type Section } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { TABLE_STYLE, tableSection } from '../layout/table';

const CUT_LINE = `1px dashed ${INK.outline}`;

const SLIP_STYLE = `${TABLE_STYLE}
section + section { margin-top: ${SECTION_GAP / 2}px; padding-top: ${SECTION_GAP / 2 - 1}px; border-top: ${CUT_LINE} }
.list th { text-align: center }
.list td { border: solid ${INK.outline}; border-width: 0 1px 1px 0 }
.list td:first-child { border-width: 0 2px 1px 1px; background: ${INK.card} }`;

/** Every seat that scores. Before any judge is seated, those of as many tables as the teams need. */
function scoringSeats(contest: Contest) {
  const seated = tablesOf(contest);
  const tables =
    seated.length > 0
      ? seated
      : Array.from({ length: tablesNeeded(contest) }, (_, index) => ({ number: index + 1, judges: [] }));
  return tables.flatMap(({ number, judges }) =>
    seatNumbers(contest.rules).map((seat) => ({
      table: number,
      seat,
      name: judges.find((judge) => judge.seat === seat)?.name,
    })),
  );
}

function describeScores({ allowedValues: values }: RuleSet): string {
  const isUnbroken = values.length > 2 && values.every((value, index) => value - index === values[0]);
  return isUnbroken ? `${values[0]} to ${values.at(-1)}` : values.join(', ');
}

/** By category, table and seat, with boxes down and criteria across: the order of scoring by judge. */
export function judgesSlips(contest: Contest, setting: ReportSetting): Report {
  const { rules, teams, categories } = contest;
  const seats = scoringSeats(contest);
  const boxes = Math.max(BOXES_PER_TABLE, Math.ceil((teams.length * rules.judgesPerEntry) / seats.length));
  const columns = [
    { label: 'Box number', width: 96 },
    ...rules.criteria.map(({ label }, index) => ({ label, color: criterionColor('light', index) })),
  ];
  const blankRow = { height: 34, cells: () => columns.map((_, index) => <td key={index} />) };
  const rows = Array.from({ length: boxes }, () => blankRow);
  const advice = `List the boxes in tray order. Scores: ${describeScores(rules)}.`;
  const slipsOf = (category: Category, area: Area) =>
    seats.map((seat, index) => {
      const title = [category.name, describeSeat(seat), seat.name].filter(Boolean).join(' · ');
      return tableSection({ title, subtitle: advice, columns, rows, startsPage: index === 0 }, area);
    });
  return layOut(contest, setting, {
    kind: 'Judges’ slips',
    showsResults: false,
    style: SLIP_STYLE,
    sections: (area) => categories.flatMap((category) => slipsOf(category, area)),
  });
}

const LABEL = { across: 3, numberSize: 60, nameSize: 16, padding: 20 };

const LABEL_STYLE = `
.labels { display: flex }
.labels div { display: flex; flex-direction: column; justify-content: center; width: ${100 / LABEL.across}%;
  padding: 0 ${LABEL.padding}px; outline: ${CUT_LINE}; font-size: ${LABEL.nameSize}px; text-align: center }
.labels b { font-size: ${LABEL.numberSize}px; line-height: 1.1; white-space: nowrap }`;

function labelsOf({ name }: Category, teams: readonly ContestTeam[], area: Area): Section {
  const nameHeight = heightOf(name, LABEL.nameSize, area.width / LABEL.across - 2 * LABEL.padding);
  const height = LABEL.numberSize + nameHeight + 2 * LABEL.padding;
  const rows = Array.from({ length: Math.ceil(teams.length / LABEL.across) }, (_, row) =>
    teams.slice(row * LABEL.across, (row + 1) * LABEL.across),
  );
  return {
    headHeight: 0,
    rowHeights: rows.map(() => height),
    draw: ({ from, to }) =>
      rows.slice(from, to).map((row, index) => (
        <div key={index} className="labels" style={{ height }}>
          {row.map(({ turnInNumber }) => (
            <div key={turnInNumber}>
              <b>{turnInNumber}</b> {name}
            </div>
          ))}
        </div>
      )),
  };
}

/** One for each box, with no team's name, since judging is blind. */
export const boxLabels = (contest: Contest, setting: ReportSetting): Report =>
  layOut(contest, setting, {
    kind: 'Box labels',
    showsResults: false,
    style: LABEL_STYLE,
    sections: (area) => contest.categories.map((category) => labelsOf(category, contest.teams, area)),
  });

const KEY = { numberWidth: 80, size: 13 };

export const organizersKey = (contest: Contest, setting: ReportSetting): Report =>
  layOut(contest, setting, {
    kind: 'Organizer’s key',
    showsResults: false,
    style: `${TABLE_STYLE}\n.list td { font-size: ${KEY.size}px }`,
    sections: (area) => {
      const rows = contest.teams.map(({ id, turnInNumber }) => {
        const name = nameInResults(contest, id);
        const cells = () => (
          <>
            <td>
              <b>{turnInNumber}</b>
            </td>
            <td>{name}</td>
          </>
        );
        return { height: heightOf(name, KEY.size, area.width - KEY.numberWidth) + 9, cells };
      });
      const columns = [{ label: 'Number', width: KEY.numberWidth }, { label: 'Team' }];
      const subtitle = 'Private. Keep this page from the judges and the teams.';
      return [tableSection({ title: 'Turn-in numbers', subtitle, columns, rows }, area)];
    },
  });
