import { calendarDateOf, formatCalendarDate } from '../../contest/calendarDate';
import { DAY_MS, GRACE_DAYS } from '../../contest/entitlement';
import { LIMITS } from '../../contest/limits';
import { deviceLocale } from '../../services/locale';
import type { Subscription } from '../../stores/subscription';

const dayOf = (instant: number) => formatCalendarDate(calendarDateOf(new Date(instant)), deviceLocale);

export function describeSubscription({ subscribed, entitlement: { expiresAt, renews } }: Subscription): string {
  if (!subscribed || expiresAt === null) return `Free: up to ${LIMITS.freeTeams} teams a contest, with ads`;
  const expiry = Date.parse(expiresAt);
  if (expiry < Date.now()) return `Go online by ${dayOf(expiry + GRACE_DAYS * DAY_MS)} to confirm your renewal`;
  return `Subscribed · ${renews ? 'renews' : 'ends'} on ${dayOf(expiry)}`;
}
