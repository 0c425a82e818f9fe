import { Refusal, SubscriptionNeeded } from '../base/refusal';
import { checkAuthority } from './crew/authority';
import { changedBeyond, rulesChanged, setupChanged } from './differences';
import { checkCardsNeeded, checkLimit, LIMITS } from './limits';
import { contestProgress } from './progress';
import { checkExactTotals } from './rules/exactTotals';
import type { Contest } from './types';

export interface Access {
  readonly subscribed: boolean;
  /** Where scoring began on this device under a subscription, the contest can always be finished with this many teams. */
  readonly allowedTeams: number;
}

export const canScore = (contest: Contest, { subscribed, allowedTeams }: Access): boolean =>
  subscribed || contest.isHelperCopy === true || contest.teams.length <= Math.max(allowedTeams, LIMITS.freeTeams);

export const finalLock = () => new Refusal('This contest is final', 'Reopen it from Results to change it.');

/** Everything is locked, whatever is added to a contest later. The one exception is `showTieMethod`. */
function checkFinalLock(before: Contest, after: Contest): void {
  if (!before.finalized || !after.finalized) return;
  if (changedBeyond('rules', before, after) || rulesChanged(before, after)) throw finalLock();
}

export interface Proposal {
  /** Null where the whole contest is new to the device, or takes the place of a copy after a question of its own. */
  readonly before: Contest | null;
  readonly after: Contest;
  /** It only brings back what once was: an import, a restore or an Undo. */
  readonly bringsBack?: boolean;
  /** Its changes are on its record already: a merge, which minds the Final lock itself, or what follows from one. */
  readonly recorded?: boolean;
}

/** What the gate holds every change to, however it was made. */
export function checkChange({ before, after, bringsBack, recorded }: Proposal, access: Access): void {
  if (before && !recorded) {
    checkFinalLock(before, after);
    checkAuthority(before, after);
  }
  checkLimit('teams', after.teams.length);
  checkLimit('categories', after.categories.length);
  checkLimit('cards', contestProgress(after).stored);
  // Work that exists is never kept from its owner, by a lapsed subscription or by a limit that came later.
  if (bringsBack) return;
  if (recorded) {
    if (!canScore(after, access)) throw scoringLocked();
    return;
  }

  checkCardsNeeded(after, before);
  if (!before || setupChanged(before, after)) checkExactTotals(after);
  const addsTeams = after.teams.length > (before?.teams.length ?? 0);
  if (addsTeams && after.teams.length > LIMITS.freeTeams && !access.subscribed) {
    throw new SubscriptionNeeded(
      'Team not added',
      `Without a subscription, a contest can have ${LIMITS.freeTeams} teams.`,
    );
  }
  const scores = before !== null && before.entries !== after.entries && !setupChanged(before, after);
  if (scores && !canScore(after, access)) throw scoringLocked();
}

export const scoringLocked = () =>
  new SubscriptionNeeded('Scoring is read-only', `Scoring more than ${LIMITS.freeTeams} teams needs a subscription.`);

/** A helper needs no subscription, so the lead's must cover the contest. */
export function checkMayInvite({ teams }: Contest, { subscribed }: Access): void {
  if (subscribed || teams.length <= LIMITS.freeTeams) return;
  throw new SubscriptionNeeded(
    'Helper not invited',
    `Inviting a helper for more than ${LIMITS.freeTeams} teams needs a subscription.`,
  );
}
