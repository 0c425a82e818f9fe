import { LIMITS } from '../../contest/limits';
import { DAY_MS, GRACE_DAYS } from '../../entitlement/entitlement';
import { deviceLocale } from '../../services/locale';
import type { Subscription } from '../../stores/device/subscription';
import { calendarDateOf, formatCalendarDate } from '../../text/calendarDate';

const dayOf = (instant: number) => formatCalendarDate(calendarDateOf(new Date(instant)), deviceLocale);

export function describeSubscription({ subscribed, entitlement }: Subscription): string {
  const { expiresAt, renews, paymentDue } = entitlement;
  if (!subscribed || expiresAt === null) return `Free: up to ${LIMITS.freeTeams} teams a contest, with ads`;
  const expiry = Date.parse(expiresAt);
  if (expiry < Date.now()) return `Go online by ${dayOf(expiry + GRACE_DAYS * DAY_MS)} to confirm your renewal`;
  if (paymentDue) return `The renewal was not paid. Update your payment in the store by ${dayOf(expiry)}`;
  return `Subscribed · ${renews ? 'renews' : 'ends'} on ${dayOf(expiry)}`;
}
