/** @jsxImportSource preact */
import type { Contest } from '../../contest/types';
import { championPlacings, type Ranking, rankingsOf } from '../../scoring/standings';
import { standingsOf } from '../../scoring/standings';
import { block, type Chapter } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { TABLE_STYLE, titleSection } from '../layout/table';
import { BANNER_STYLE, championBanner } from './championBanner';
import { type Cut, DEFAULT_CUT, PLACINGS_STYLE, placingsTable, TITLE_SCALE, withinCut } from './placingsTable';

const STYLE = TABLE_STYLE + PLACINGS_STYLE + BANNER_STYLE;
const READ_ALOUD = 28;

const rankingsWithin = (contest: Contest, cut: Cut) =>
  rankingsOf(standingsOf(contest)).map((ranking) => ({ ...ranking, placings: withinCut(ranking.placings, cut) }));

/** Where nobody turned anything in, the report says so rather than having no page. */
const orNobody = (sections: Chapter[]): Chapter[] =>
  sections.some(({ rowHeights }) => rowHeights.length > 0) ? sections : [block(24, () => <h2>No team placed.</h2>)];

/** Champions first, then overall and each category. */
export function winnersReport(contest: Contest, setting: ReportSetting, cut: Cut = DEFAULT_CUT): Report {
  return layOut(contest, setting, {
    kind: 'Winners',
    showsResults: true,
    style: STYLE,
    sections: (area) =>
      orNobody([
        ...championPlacings(standingsOf(contest)).map((placing) =>
          championBanner(contest, placing, placing.place === 1 ? 32 : 24, area),
        ),
        ...rankingsWithin(contest, cut).map((ranking) => placingsTable(contest, ranking, { size: 13 }, area)),
      ]),
  });
}

/** For reading aloud: each category counts down on a page of its own, and overall ends on Reserve and Grand. */
export function announcerReport(contest: Contest, setting: ReportSetting, cut: Cut = DEFAULT_CUT): Report {
  const champions = championPlacings(standingsOf(contest)).reverse();
  const rankings = rankingsWithin(contest, cut);
  const countdownOf = (ranking: Ranking, area: Area): Chapter[] => {
    const last = ranking.categoryId === null ? champions : [];
    const placings = ranking.placings.filter((placing) => placing.place !== null && !last.includes(placing)).reverse();
    const opening =
      placings.length === 0 && last.length > 0
        ? titleSection(ranking.name, READ_ALOUD * TITLE_SCALE, area)
        : placingsTable(contest, { ...ranking, placings }, { size: READ_ALOUD, startsPage: true }, area);
    return [opening, ...last.map((placing) => championBanner(contest, placing, 36, area))];
  };
  const categories = rankings.filter(({ categoryId }) => categoryId !== null);
  const overall = rankings.filter(({ categoryId }) => categoryId === null);
  return layOut(contest, setting, {
    kind: 'Announcer’s copy',
    showsResults: true,
    style: STYLE,
    sections: (area) => orNobody([...categories, ...overall].flatMap((ranking) => countdownOf(ranking, area))),
  });
}
