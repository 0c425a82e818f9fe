/** @jsxImportSource preact */
import { rulesOf, tablesOf } from '../../contest/lookup';
import { BOXES_PER_TABLE, describeSeat, seatNumbers, tablesNeeded } from '../../contest/judges/seating';
import type { Category, Contest, RuleSet } from '../../contest/types';
import { criterionColor } from '../../theme/palette';
import { CUT_LINE, INK } from '../layout/pageStyle';
import { SECTION_GAP } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { TABLE_STYLE, tableSection } from '../layout/table';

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

function blankSlip(rules: RuleSet, boxes: number) {
  const columns = [
    { label: 'Box number', width: 96 },
    ...rules.criteria.map(({ label }, index) => ({ label, color: criterionColor('light', index) })),
  ];
  const blankRow = { height: 34, draw: () => columns.map((_, index) => <td key={index} />) };
  const rows = Array.from({ length: boxes }, () => blankRow);
  return { subtitle: `List the boxes in tray order. Scores: ${describeScores(rules)}.`, columns, rows };
}

/** By category, table and seat, with boxes down and criteria across: the order of scoring by judge. */
export function judgesSlips(contest: Contest, setting: ReportSetting): Report {
  const { teams, categories } = contest;
  const seats = scoringSeats(contest);
  const tables = seats.length / contest.rules.judgesPerEntry;
  const boxes = Math.max(BOXES_PER_TABLE, Math.ceil(teams.length / tables));
  const slipsOf = (category: Category, area: Area) => {
    const slip = blankSlip(rulesOf(contest, { categoryId: category.id }), boxes);
    return seats.map((seat, index) => {
      const title = [category.name, describeSeat(seat), seat.name].filter(Boolean).join(' · ');
      return tableSection({ ...slip, title, startsPage: index === 0 }, area);
    });
  };
  return layOut(contest, setting, {
    kind: 'Judges’ slips',
    showsResults: false,
    oneSided: true,
    style: SLIP_STYLE,
    sections: (area) => categories.flatMap((category) => slipsOf(category, area)),
  });
}
