import { byName } from '../text/alphabetical';
import { ordinal } from '../text/wording';
import type { Award, Payout } from './payouts';
import { championTitle } from './placingWording';

/** "Grand Champion", "Ribs, 2nd" or "Ribs, shared 2nd". */
export function awardName({ ranking, placing }: Award): string {
  const title = ranking.category ? null : championTitle(placing);
  return title ?? `${ranking.name}, ${placing.shared ? 'shared ' : ''}${ordinal(placing.place ?? 0)}`;
}

/** As a queue of captains is looked up. */
export const inSigningOrder = (payouts: readonly Payout[]): Payout[] =>
  [...payouts].sort((a, b) => byName(a.name, b.name) || byName(a.team.captainName, b.team.captainName));
