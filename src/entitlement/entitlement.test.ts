import assert from 'node:assert/strict';
import { test } from 'node:test';

import { endsByContestDay, nextAnniversary, NO_ENTITLEMENT, trustedOffline } from './entitlement';

const ending = (localTime: string) => ({ active: true, renews: false, expiresAt: new Date(localTime).toISOString() });

test('the cache is trusted until exactly seven days after the expiry', () => {
  const cached = { active: true, renews: true, expiresAt: '2027-05-01T10:00:00.000Z' };
  assert.equal(trustedOffline(cached, Date.parse('2027-05-01T10:00:00.001Z')), true);
  assert.equal(trustedOffline(cached, Date.parse('2027-05-08T10:00:00.000Z')), true);
  assert.equal(trustedOffline(cached, Date.parse('2027-05-08T10:00:00.001Z')), false);
  assert.equal(trustedOffline({ ...cached, active: false }, Date.parse('2027-04-01')), false);
  assert.equal(trustedOffline(NO_ENTITLEMENT, 0), false);
});

test("an expiry matters to a contest until that day's end, unless it renews", () => {
  assert.equal(endsByContestDay(ending('2027-05-15T23:00:00'), '2027-05-15'), true);
  assert.equal(endsByContestDay(ending('2027-05-16T01:00:00'), '2027-05-15'), false);
  assert.equal(endsByContestDay({ ...ending('2027-05-01T12:00:00'), renews: true }, '2027-05-15'), false);
});

test('a subscription in its third year expires on the third anniversary of its purchase', () => {
  const bought = Date.parse('2025-03-01T09:00:00Z');
  assert.equal(nextAnniversary(bought, Date.parse('2027-05-15')), '2028-03-01T09:00:00.000Z');
  assert.equal(nextAnniversary(bought, bought - 1), '2026-03-01T09:00:00.000Z');
});
