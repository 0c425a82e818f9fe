/** @jsxImportSource preact */
import type { Contest } from '../../contest/types';
import { championPlacings, championTitle, rankingsOf } from '../../scoring/placingWording';
import { standingsOf } from '../../scoring/standings';
import { block, type Section } from '../layout/paginate';
import { layOut, type Report, type ReportSetting } from '../layout/report';
import { TABLE_STYLE } from '../layout/table';
import { BANNER_STYLE, championBanner } from './championBanner';
import { type Cut, DEFAULT_CUT, PLACINGS_STYLE, placingsTable, withinCut } from './placingsTable';

const STYLE = TABLE_STYLE + PLACINGS_STYLE + BANNER_STYLE;

const rankingsWithin = (contest: Contest, cut: Cut) =>
  rankingsOf(standingsOf(contest)).map((ranking) => ({ ...ranking, placings: withinCut(ranking.placings, cut) }));

/** Where nobody turned anything in, the report says so rather than having no page. */
const orNobody = (sections: Section[]): Section[] =>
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
  const countdowns = rankingsWithin(contest, cut).map((ranking) => ({
    ...ranking,
    placings: ranking.placings
      .filter((placing) => placing.place !== null && !(ranking.categoryId === null && championTitle(placing)))
      .reverse(),
  }));
  const categories = countdowns.filter(({ categoryId }) => categoryId !== null);
  const overall = countdowns.filter(({ categoryId }) => categoryId === null);
  return layOut(contest, setting, {
    kind: 'Announcer’s copy',
    showsResults: true,
    style: STYLE,
    sections: (area) =>
      orNobody([
        ...[...categories, ...overall].map((ranking) =>
          placingsTable(contest, ranking, { size: 28, startsPage: true }, area),
        ),
        ...championPlacings(standingsOf(contest))
          .reverse()
          .map((placing) => championBanner(contest, placing, 36, area)),
      ]),
  });
}
