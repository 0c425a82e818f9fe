import { z } from 'zod';

import type { Access } from '../contest/access';
import { scoringHasStarted } from '../contest/progress';
import type { Contest } from '../contest/types';
import { repository } from '../services/deviceRepository';
import { isSubscribed } from './subscription';

const allowanceOf = (contestId: string) => repository.contestSlot(contestId, 'begunSubscribed', z.literal(true));

export const accessTo = (contestId: string): Access => ({
  subscribed: isSubscribed(),
  begunSubscribed: allowanceOf(contestId).read() ?? false,
});

/** Scoring on this device under a subscription earns the right to finish the contest. */
export function earnAllowance(before: Contest, after: Contest, { subscribed, begunSubscribed }: Access): void {
  const scored = before.entries !== after.entries && scoringHasStarted(after);
  if (scored && subscribed && !begunSubscribed) allowanceOf(after.id).write(true);
}
