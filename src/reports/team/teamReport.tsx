/** @jsxImportSource preact */
import { sumOf } from '../../base/lists';
import { takesVotes } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { type CategoryResult, resultOf, type TeamResult } from '../../scoring/analysis/team';
import { fieldName, nameInResults } from '../../scoring/placingWording';
import { byName } from '../../text/alphabetical';
import { type Piece, type Chapter } from '../layout/paginate';
import { type Area, layOutHandouts, type Report, type ReportSetting } from '../layout/report';
import { type ChartFrame, chartFrameFor } from './averages';
import { CARDS_STYLE, CardsTable } from './CardsTable';
import { type Grid, GRID_SIZES, gridFor } from './grid';
import { categoryHeading, HEADINGS_STYLE, teamHeading } from './headings';
import { insightsOf } from './insights';
import { INSIGHTS_STYLE, insightsPanel } from './insightsPanel';

const TABLES_A_PAGE = 6;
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

interface Category {
  readonly result: CategoryResult;
  readonly top: Piece;
}

const SIZES = Array.from({ length: GRID_SIZES }, (_, size) => size);

/**
 * The most spacious grid that puts the categories on as few pages as can be, given the room on the first. Where they
 * take several, it shares them out evenly rather than cramming the first.
 */
function gridSizeFor(categories: readonly Category[], room: number, width: number): number {
  const sizeFor = (count: number) => {
    const first = categories.slice(0, count);
    const tables = first.filter(({ result }) => hasCards(result));
    const left = room - sumOf(first.map(({ top }) => top.height + CATEGORY_GAP));
    const fits = (size: number) => sumOf(tables.map(({ result }) => gridFor(result.rules, width, size).height)) <= left;
    return tables.length > TABLES_A_PAGE ? undefined : SIZES.find(fits);
  };
  let most = categories.length;
  while (most > 1 && sizeFor(most) === undefined) most--;
  const pages = Math.ceil(categories.length / most);
  return sizeFor(Math.ceil(categories.length / pages)) ?? GRID_SIZES - 1;
}

function teamSection(contest: Contest, teamId: string, area: Area): Chapter {
  const team = resultOf(contest, teamId);
  const heading = teamHeading(contest, team, area.width);
  const opening = team.categories.length > 0 ? overview(contest, team, area.width) : [NOTHING_ENTERED];
  const categories = team.categories.map((result) => ({ result, top: categoryHeading(contest, result, area.width) }));

  const room = area.height - sumOf([heading, ...opening].map(({ height }) => height));
  const size = gridSizeFor(categories, room, area.width);
  const gridOf = ({ rules }: CategoryResult) => gridFor(rules, area.width, size);
  const tables = categories.filter(({ result }) => hasCards(result));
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

/** One team's report, those of the teams listed, or every team's. Each starts a page. */
export function teamReport(
  contest: Contest,
  setting: ReportSetting,
  whose: string | readonly string[] | null = null,
): Report {
  const teamIds = whose === null ? teamsByName(contest).map(({ id }) => id) : [whose].flat();
  return layOutHandouts(contest, setting, {
    kind: 'Team report',
    subject: typeof whose === 'string' ? nameInResults(contest, whose) : 'Team reports',
    showsResults: true,
    oneSided: teamIds.length > 1,
    style: HEADINGS_STYLE + INSIGHTS_STYLE + CARDS_STYLE,
    handouts: teamIds.map((id) => (area) => [teamSection(contest, id, area)]),
  });
}
