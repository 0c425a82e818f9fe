import type { Contest } from '../../contest/types';
import { championTitle, formatTotal, nameInResults } from '../../scoring/placingWording';
import { isHonoured } from '../../scoring/prizeShares';
import type { Ranking } from '../../scoring/standings';
import { countOf, ordinal } from '../../text/wording';
import { withinCut } from './placingsTable';

export interface TopPlace {
  readonly teamId: string;
  readonly place: number;
  readonly name: string;
  /** "Grand Champion", "Shared place", or empty. */
  readonly title: string;
  readonly total: string;
}

/** More would make a picture too tall to post. */
const MOST_ROWS = 20;

/** The rows of the picture. A tie is shown whole or, where it is too wide for that, only counted in `rest`. */
export function topPlaces(contest: Contest, ranking: Ranking, depth: number): { rows: TopPlace[]; rest: string } {
  const placings = withinCut(ranking.placings, depth).filter((placing) => isHonoured(contest, ranking, placing));
  const tooWide = placings[MOST_ROWS]?.place;
  const shown = placings.filter(({ place }) => place !== tooWide);
  return {
    rows: shown.map((placing) => ({
      teamId: placing.teamId,
      place: placing.place ?? 0,
      name: nameInResults(contest, placing.teamId),
      title: (!ranking.category && championTitle(placing)) || (placing.shared ? 'Shared place' : ''),
      total: formatTotal(ranking.category, placing.total),
    })),
    rest: tooWide ? `${countOf(placings.length - shown.length, 'team')} share ${ordinal(tooWide)} place` : '',
  };
}
