import { z } from 'zod';

import type { Access } from '../../contest/access';
import { statusOf } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { repository } from '../../services/deviceRepository';
import { isSubscribed } from '../device/subscription';

/** How many teams the contest had when it was last scored under a subscription. */
const allowanceOf = (contestId: string) => repository.lastingSlot(contestId, 'allowedTeams', z.int());

export const accessTo = (contestId: string): Access => ({
  subscribed: isSubscribed(),
  allowedTeams: allowanceOf(contestId).read() ?? 0,
});

/** Scoring on this device under a subscription earns the right to finish the contest with the teams that it has. */
export function earnAllowance(contest: Contest, { subscribed, allowedTeams }: Access): void {
  const teams = contest.teams.length;
  if (subscribed && teams > allowedTeams && statusOf(contest) !== 'setup') allowanceOf(contest.id).write(teams);
}
