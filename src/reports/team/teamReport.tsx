/** @jsxImportSource preact */
import { highestValue, lowestValue } from '../../contest/rules/rules';
import type { Contest, RuleSet } from '../../contest/types';
import { resultOf, type TeamResult } from '../../scoring/analysis/team';
import { nameInResults } from '../../scoring/placingWording';
import { type Piece, type Chapter, sumOf } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { averagesOf, CARDS_STYLE, CardsTable } from './CardsTable';
import type { Axis } from './chart';
import { type GridChooser, gridChooser } from './grid';
import { categoryHeading, HEADINGS_STYLE, teamHeading } from './headings';
import { insightsOf } from './insights';
import { INSIGHTS_STYLE, insightsPanel } from './insightsPanel';

const CATEGORIES_A_PAGE = 4;
const CATEGORY_GAP = 6;

/** One axis for all of a team's charts on one scale, so that its categories can be compared by eye. */
function axisOf(team: TeamResult, rules: RuleSet): Axis {
  const high = highestValue(rules);
  const averages = team.categories
    .filter((result) => lowestValue(result.rules) === lowestValue(rules) && highestValue(result.rules) === high)
    .flatMap((result) => result.criteria.map((each) => averagesOf(each, result.rules)));
  const lowest = Math.min(high - 1, ...averages.flatMap(({ own, field, topQuarter }) => [own, field, topQuarter]));
  return { low: Math.floor(lowest), high };
}

function teamSection(contest: Contest, teamId: string, area: Area, gridFor: GridChooser): Chapter {
  const team = resultOf(contest, teamId);
  const heading = teamHeading(contest, team, area.width);
  const insights = insightsPanel(insightsOf(contest, team), area.width);
  // A side category that the team never entered would cost it a second page with nothing on it.
  const categories = team.categories
    .filter(({ category, score }) => score || category.countsForOverall)
    .map((result) => ({ result, top: categoryHeading(contest, result, area.width) }));

  const onFirstPage = categories.slice(0, CATEGORIES_A_PAGE);
  const taken = heading.height + insights.height + sumOf(onFirstPage.map(({ top }) => top.height + CATEGORY_GAP));
  const share = (area.height - taken) / onFirstPage.length;

  const pieces: Piece[] = [
    insights,
    ...categories.map(({ result: { rules, score, written, criteria }, top }) => {
      const grid = gridFor(rules, share);
      const axis = axisOf(team, rules);
      return {
        height: top.height + (score && written ? grid.height : 0) + CATEGORY_GAP,
        draw: () => (
          <div style={{ paddingBottom: CATEGORY_GAP }}>
            {top.draw()}
            {score && written && (
              <CardsTable rules={rules} score={written} criteria={criteria} grid={grid} axis={axis} />
            )}
          </div>
        ),
      };
    }),
  ];
  return {
    startsPage: true,
    headHeight: heading.height,
    rowHeights: pieces.map(({ height }) => height),
    draw: ({ from, to }) => [heading, ...pieces.slice(from, to)].map(({ draw }) => draw()),
  };
}

const byName = new Intl.Collator('en', { numeric: true }).compare;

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
