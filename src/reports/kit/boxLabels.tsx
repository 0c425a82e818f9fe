/** @jsxImportSource preact */
import { entryOf, isAbsent } from '../../contest/entries';
import type { Category, Contest } from '../../contest/types';
import { heightOf, widthOf } from '../layout/measure';
import { CUT_LINE } from '../layout/pageStyle';
import type { Chapter } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';

const LABEL = { across: 3, numberSize: 60, nameSize: 16, padding: 20 };

const LABEL_STYLE = `
.labels { display: flex }
.labels div { display: flex; flex-direction: column; justify-content: center; width: ${100 / LABEL.across}%;
  padding: 0 ${LABEL.padding}px; outline: ${CUT_LINE}; font-size: ${LABEL.nameSize}px; text-align: center }
.labels b { line-height: 1.1; white-space: nowrap }`;

function labelsOf(contest: Contest, { id: categoryId, name }: Category, area: Area): Chapter {
  const teams = contest.teams.filter(({ id: teamId }) => !isAbsent(entryOf(contest, { categoryId, teamId })));
  const width = area.width / LABEL.across - 2 * LABEL.padding;
  const sizeOf = (number: number) => Math.min(LABEL.numberSize, Math.floor(width / widthOf(String(number), 1)));
  const nameHeight = heightOf(name, LABEL.nameSize, width);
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
              <b style={{ fontSize: sizeOf(turnInNumber) }}>{turnInNumber}</b> {name}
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
    oneSided: true,
    style: LABEL_STYLE,
    sections: (area) => contest.categories.map((category) => labelsOf(contest, category, area)),
  });
