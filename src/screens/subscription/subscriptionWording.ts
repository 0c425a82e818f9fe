import { calendarDateOf, formatCalendarDate } from '../../contest/calendarDate';
import { DAY_MS, endsByContestDay, GRACE_DAYS } from '../../contest/entitlement';
import { LIMITS } from '../../contest/limits';
import type { Contest } from '../../contest/types';
import { deviceLocale } from '../../services/locale';
import type { Subscription } from '../../stores/subscription';

const dayOf = (instant: number) => formatCalendarDate(calendarDateOf(new Date(instant)), deviceLocale);

export function describeSubscription({ subscribed, entitlement: { expiresAt, renews } }: Subscription): string {
  if (!subscribed || expiresAt === null) return `Free: up to ${LIMITS.freeTeams} teams a contest, with ads`;
  const expiry = Date.parse(expiresAt);
  if (expiry < Date.now()) return `Go online by ${dayOf(expiry + GRACE_DAYS * DAY_MS)} to confirm your renewal`;
  return `Subscribed · ${renews ? 'renews' : 'ends'} on ${dayOf(expiry)}`;
}

/** For the setup checklist, because buying needs a signal and contest sites often have none. */
export function expiryWarning({ subscribed, entitlement }: Subscription, contest: Contest): string | null {
  if (!subscribed || entitlement.expiresAt === null || !endsByContestDay(entitlement, contest.date)) return null;
  return `Your subscription ends on ${dayOf(Date.parse(entitlement.expiresAt))}. Renew it while you have a signal.`;
}
