/** @jsxImportSource preact */
import type { Contest, Division } from '../../contest/types';
import { rankingTitle } from '../../scoring/placingWording';
import { championsIn, type Ranking, rankingsOf, standingsOf } from '../../scoring/standings';
import { block, type Chapter } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { TABLE_STYLE, titleSection } from '../layout/table';
import { BANNER_STYLE, championBanner } from './championBanner';
import { type Cut, DEFAULT_CUT, PLACINGS_STYLE, placingsTable, TITLE_SCALE, withinCut } from './placingsTable';

const STYLE = TABLE_STYLE + PLACINGS_STYLE + BANNER_STYLE;
const READ_ALOUD = 28;

const cutTo = (ranking: Ranking, cut: Cut): Ranking => ({ ...ranking, placings: withinCut(ranking.placings, cut) });

const hasRows = ({ rowHeights }: Chapter) => rowHeights.length > 0;

const onNewPage = (sections: Chapter[]): Chapter[] =>
  sections.filter(hasRows).map((section, index) => ({ ...section, startsPage: index === 0 }));

/** Where nobody turned anything in, the report says so rather than having no page. */
const orNobody = (sections: Chapter[]): Chapter[] =>
  sections.some(hasRows) ? sections : [block(24, () => <h2>No team placed.</h2>)];

/** Champions first, then overall and each category. Each division starts a page, and what they share comes last. */
export function winnersReport(contest: Contest, setting: ReportSetting, cut: Cut = DEFAULT_CUT): Report {
  const standings = standingsOf(contest);
  const sectionsOf = (ranking: Ranking, area: Area): Chapter[] => [
    ...championsIn(ranking).map((placing) =>
      championBanner(contest, ranking, placing, placing.place === 1 ? 32 : 24, area),
    ),
    placingsTable(contest, cutTo(ranking, cut), { size: 13 }, area),
  ];
  const sectionsIn = (division: Division | null, area: Area) =>
    rankingsOf(standings)
      .filter((ranking) => ranking.division === division)
      .flatMap((ranking) => sectionsOf(ranking, area));
  return layOut(contest, setting, {
    kind: 'Winners',
    showsResults: true,
    style: STYLE,
    sections: (area) =>
      orNobody([
        ...standings.divisions.flatMap((division) => onNewPage(sectionsIn(division, area))),
        ...sectionsIn(null, area),
      ]),
  });
}

/** For reading aloud: each ranking counts down on a page of its own, and overall ends on Reserve and Grand. */
export function announcerReport(contest: Contest, setting: ReportSetting, cut: Cut = DEFAULT_CUT): Report {
  const rankings = rankingsOf(standingsOf(contest));
  const countdownOf = (ranking: Ranking, area: Area): Chapter[] => {
    const last = championsIn(ranking).reverse();
    const placings = withinCut(ranking.placings, cut)
      .filter((placing) => placing.place !== null && !last.includes(placing))
      .reverse();
    const opening =
      placings.length === 0 && last.length > 0
        ? titleSection(rankingTitle(ranking), READ_ALOUD * TITLE_SCALE, area)
        : placingsTable(contest, { ...ranking, placings }, { size: READ_ALOUD, startsPage: true }, area);
    return [opening, ...last.map((placing) => championBanner(contest, ranking, placing, 36, area))];
  };
  const categories = rankings.filter(({ category }) => category);
  const overall = rankings.filter(({ category }) => !category);
  return layOut(contest, setting, {
    kind: 'Announcer’s copy',
    showsResults: true,
    style: STYLE,
    sections: (area) => orNobody([...categories, ...overall].flatMap((ranking) => countdownOf(ranking, area))),
  });
}
