import { z } from 'zod';

import { localNoonOf } from '../text/calendarDate';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const GRACE_DAYS = 7;

export const entitlementSchema = z.object({
  active: z.boolean(),
  /** Null where there has never been a subscription. */
  expiresAt: z.iso.datetime().nullable(),
  renews: z.boolean(),
  /** The renewal's payment failed, and the store keeps the subscription going until `expiresAt`. */
  paymentDue: z.boolean().optional(),
});

export type Entitlement = z.output<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { active: false, expiresAt: null, renews: false };

/** Whether the store's last word still stands while the store cannot be reached. */
export const trustedOffline = ({ active, expiresAt }: Entitlement, now: number): boolean =>
  active && expiresAt !== null && now <= Date.parse(expiresAt) + GRACE_DAYS * DAY_MS;

/** Whether a subscription that will not renew is over by the end of a contest's day. */
export function endsByContestDay({ active, expiresAt, renews }: Entitlement, date: string): boolean {
  return active && !renews && expiresAt !== null && Date.parse(expiresAt) <= localNoonOf(date).getTime() + DAY_MS / 2;
}

/** The first anniversary of a purchase that is still to come. */
export function nextAnniversary(purchasedAt: number, now: number): string {
  const anniversary = new Date(purchasedAt);
  do anniversary.setUTCFullYear(anniversary.getUTCFullYear() + 1);
  while (anniversary.getTime() <= now);
  return anniversary.toISOString();
}
