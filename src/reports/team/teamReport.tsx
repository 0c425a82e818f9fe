/** @jsxImportSource preact */
import { takesVotes } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { type CategoryResult, resultOf, type TeamResult } from '../../scoring/analysis/team';
import { fieldName, nameInResults } from '../../scoring/placingWording';
import { byName } from '../../text/alphabetical';
import { type Piece, type Chapter, sumOf } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { type ChartFrame, chartFrameFor } from './averages';
import { CARDS_STYLE, CardsTable } from './CardsTable';
import { type Grid, type GridChooser, gridChooser } from './grid';
import { categoryHeading, HEADINGS_STYLE, teamHeading } from './headings';
import { insightsOf } from './insights';
import { INSIGHTS_STYLE, insightsPanel } from './insightsPanel';

const TABLES_A_PAGE = 4;
const CATEGORY_GAP = 6;

const hasCards = ({ criteria }: CategoryResult) => criteria.length > 0;

/** The sentences and the key, for a team that entered anything judged. */
function overview(contest: Contest, team: TeamResult, width: number): Piece[] {
  const judged = team.categories.filter(({ category }) => !takesVotes(category));
  const fields = new Set(judged.map(({ position }) => fieldName(position.ranking)));
  return judged.length > 0 ? [insightsPanel(insightsOf(contest, team), [...fields].join(' or '), width)] : [];
}

function categoryPiece(result: CategoryResult, top: Piece, grid: Grid, frame: ChartFrame): Piece {
  const { rules, position, written, criteria } = result;
  const fieldLabel = position.ranking.division ? 'Division' : 'Field';
  return {
    height: top.height + (hasCards(result) ? grid.height : 0) + CATEGORY_GAP,
    draw: () => (
      <div style={{ paddingBottom: CATEGORY_GAP }}>
        {top.draw()}
        {written && hasCards(result) && (
          <CardsTable score={written} {...{ rules, criteria, fieldLabel, grid, frame }} />
        )}
      </div>
    ),
  };
}

const NOTHING_ENTERED: Piece = { height: 24, draw: () => <p>No category was entered.</p> };

function teamSection(contest: Contest, teamId: string, area: Area, gridFor: GridChooser): Chapter {
  const team = resultOf(contest, teamId);
  const heading = teamHeading(contest, team, area.width);
  const opening = team.categories.length > 0 ? overview(contest, team, area.width) : [NOTHING_ENTERED];
  const categories = team.categories.map((result) => ({ result, top: categoryHeading(contest, result, area.width) }));

  // A category without cards is only a heading, so it never pushes a table onto another page.
  const tables = categories.filter(({ result }) => hasCards(result));
  const overflow = tables[TABLES_A_PAGE];
  const onFirstPage = overflow ? categories.slice(0, categories.indexOf(overflow)) : categories;
  const taken =
    sumOf([heading, ...opening].map(({ height }) => height)) +
    sumOf(onFirstPage.map(({ top }) => top.height + CATEGORY_GAP));
  const tableHeight = (area.height - taken) / Math.min(tables.length, TABLES_A_PAGE);

  const gridOf = ({ rules }: CategoryResult) => gridFor(rules, tableHeight);
  const frame = chartFrameFor(team, Math.min(...tables.map(({ result }) => gridOf(result).chartWidth)));
  const pieces = [
    ...opening,
    ...categories.map(({ result, top }) => categoryPiece(result, top, gridOf(result), frame)),
  ];
  return {
    startsPage: true,
    headHeight: heading.height,
    rowHeights: pieces.map(({ height }) => height),
    draw: ({ from, to }) => [heading, ...pieces.slice(from, to)].map(({ draw }) => draw()),
  };
}

/** Alphabetical, which is how reports are handed out, and which gives away no turn-in number. */
export const teamsByName = (contest: Contest): { id: string; name: string }[] =>
  contest.teams.map(({ id }) => ({ id, name: nameInResults(contest, id) })).sort((a, b) => byName(a.name, b.name));

/** One team's report, or every team's with each starting a page. */
export function teamReport(contest: Contest, setting: ReportSetting, teamId: string | null = null): Report {
  const teamIds = teamId === null ? teamsByName(contest).map(({ id }) => id) : [teamId];
  return layOut(contest, setting, {
    kind: 'Team report',
    subject: teamId === null ? 'Team reports' : nameInResults(contest, teamId),
    showsResults: true,
    oneSided: teamIds.length > 1,
    style: HEADINGS_STYLE + INSIGHTS_STYLE + CARDS_STYLE,
    sections: (area) => {
      const gridFor = gridChooser(area.width);
      return teamIds.map((id) => teamSection(contest, id, area, gridFor));
    },
  });
}
