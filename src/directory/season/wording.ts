import { formatTotal, unplacedReason } from '../../scoring/placingWording';
import { countOf, formatCount, listOf, ordinal } from '../../text/wording';
import type { Season } from './choices';
import type { SeasonPart, SeasonRanking, SeasonStandings } from './standings';

export const seasonName = ({ name }: Season): string => name || 'Season';

export const formatAmount = ({ basis }: Season, { category }: SeasonRanking, amount: number): string =>
  basis === 'places' ? formatCount(amount) : formatTotal(category, amount);

/** "2nd", or why there is no place. */
export const finishOf = ({ placing }: SeasonPart): string =>
  placing.place === null ? unplacedReason(placing) : ordinal(placing.place);

/** "Points by place, best 3 of 5 contests". */
export function describeMethod({ season: { basis, best }, contests: { length } }: SeasonStandings): string {
  const counted = best !== null && best < length ? `best ${best} of ` : '';
  return `${basis === 'places' ? 'Points by place' : 'Total score'}, ${counted}${countOf(length, 'contest')}`;
}

export const describePoints = ({ points, pointsBeyond }: Season): string =>
  `Points from 1st place on: ${points.join(', ')}. Every later place: ${pointsBeyond}.`;

/** What would make the standings other than the organizer expects. */
export function cautionsOn({ contests }: SeasonStandings): string[] {
  const copies = contests.filter((each) =>
    contests.some((other) => other !== each && other.drawSeed === each.drawSeed),
  );
  const undivided = contests.filter(({ divisions }) => !divisions?.length);
  const namesOf = (some: typeof contests) => listOf(some.map(({ name }) => name));
  return [
    copies.length > 0 && `${namesOf(copies)} are copies of one another, and each is counted.`,
    undivided.length > 0 &&
      undivided.length < contests.length &&
      `${namesOf(undivided)} had no divisions. Those results are ranked apart from each division’s.`,
  ].filter((caution) => caution !== false);
}
