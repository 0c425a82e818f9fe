/** @jsxImportSource preact */
import type { Contest, Division } from '../../contest/types';
import { championsIn, type Ranking, rankingsOf, standingsOf } from '../../scoring/standings';
import { block, type Chapter } from '../layout/paginate';
import { type Area, layOut, type Report, type ReportSetting } from '../layout/report';
import { TABLE_STYLE } from '../layout/table';
import { BANNER_STYLE, championBanner } from './championBanner';
import { cutFor, printedPrizes, USUAL_CHOICES } from './choices';
import { type Cut, PLACINGS_STYLE, placingsTable, withinCut } from './placingsTable';

const STYLE = TABLE_STYLE + PLACINGS_STYLE + BANNER_STYLE;

const cutTo = (ranking: Ranking, cut: Cut): Ranking => ({ ...ranking, placings: withinCut(ranking.placings, cut) });

const hasRows = ({ rowHeights }: Chapter) => rowHeights.length > 0;

const onNewPage = (sections: Chapter[]): Chapter[] =>
  sections.filter(hasRows).map((section, index) => ({ ...section, startsPage: index === 0 }));

/** Where nobody turned anything in, the report says so rather than having no page. */
const orNobody = (sections: Chapter[]): Chapter[] =>
  sections.some(hasRows) ? sections : [block(24, () => <h2>No team placed.</h2>)];

/** Champions first, then overall and each category. Each division starts a page, and what they share comes last. */
export function winnersReport(contest: Contest, setting: ReportSetting, choices = USUAL_CHOICES): Report {
  const standings = standingsOf(contest);
  const sectionsOf = (ranking: Ranking, area: Area): Chapter[] => {
    const prizes = choices.showsPrizes ? printedPrizes(contest, ranking, setting.locale) : new Map<string, string>();
    const printed = cutTo(ranking, cutFor(choices, ranking.categoryId));
    return [
      ...championsIn(ranking).map((placing) =>
        championBanner(contest, ranking, placing, placing.place === 1 ? 32 : 24, area, prizes.get(placing.teamId)),
      ),
      placingsTable(contest, printed, prizes, area),
    ];
  };
  const sectionsIn = (division: Division | null, area: Area) =>
    rankingsOf(standings)
      .filter((ranking) => ranking.division === division)
      .flatMap((ranking) => sectionsOf(ranking, area));
  return layOut(contest, setting, {
    kind: 'Winners',
    masthead: { logo: contest.logo },
    showsResults: true,
    style: STYLE,
    sections: (area) =>
      orNobody([
        ...standings.divisions.flatMap((division) => onNewPage(sectionsIn(division, area))),
        ...sectionsIn(null, area),
      ]),
  });
}
