import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';

import {
  appStore,
  deliver,
  purchaseRecord,
  resetAppStore,
  unpaidRenewal,
  YEAR_MS,
} from '../../../testing/phone/iapModule';
import { DAY_MS } from '../../entitlement/entitlement';
import { reportFailure } from './failures';
import { fetchOffer, isSubscribed, purchaseSubscription, restoreSubscription, watchSubscription } from './subscription';

jest.mock('../../services/billing/deviceBilling', () => jest.requireActual('../../../testing/phone/releaseBilling'));

const BOUGHT_AT = Date.parse('2029-05-15T12:00:00Z');
const EXPIRY = BOUGHT_AT + YEAR_MS;

let stopWatching = () => undefined;

const settle = () => jest.advanceTimersByTimeAsync(0);

async function launchAt(time: number) {
  stopWatching();
  jest.setSystemTime(time);
  stopWatching = watchSubscription(reportFailure);
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetAppStore();
  await launchAt(BOUGHT_AT);
});

afterEach(() => void jest.useRealTimers());

test("a release build shows the real store's price", async () => {
  expect(await fetchOffer()).toEqual({ price: '€24.99', period: 'year' });
});

test('a purchase subscribes, and is finished so that it is not refunded', async () => {
  expect(await purchaseSubscription()).toEqual({
    kind: 'purchased',
    entitlement: { active: true, renews: true, expiresAt: new Date(EXPIRY).toISOString() },
  });
  await settle();
  expect(isSubscribed()).toBe(true);
  expect(appStore.finished).toContain(appStore.owned[0].id);
  expect(appStore.requests).toMatchObject([
    Platform.OS === 'ios'
      ? { request: { apple: { sku: 'yearly' } } }
      : { skus: ['yearly'], subscriptionOffers: [{ sku: 'yearly', offerToken: 'base-plan' }] },
  ]);
});

test.each([
  ['user-cancelled', { kind: 'cancelled' }],
  ['pending', { kind: 'pending' }],
  ['service-error', { kind: 'failed', reason: 'The store said service-error.' }],
  ['already-owned', { kind: 'failed', reason: 'You already subscribe. Tap Restore.' }],
])('the answer %s grants nothing', async (answer, outcome) => {
  appStore.answer = answer;
  expect(await purchaseSubscription()).toEqual(outcome);
  await launchAt(BOUGHT_AT);
  expect(isSubscribed()).toBe(false);
  expect(appStore.finished).toEqual([]);
});

test('offline, there is no offer and a purchase fails', async () => {
  appStore.online = false;
  await expect(fetchOffer()).rejects.toThrow('network-error');
  expect(await purchaseSubscription()).toMatchObject({ kind: 'failed' });
});

test('a pending payment that is approved later subscribes by itself', async () => {
  appStore.answer = 'pending';
  await purchaseSubscription();
  deliver(purchaseRecord());
  await settle();
  expect(isSubscribed()).toBe(true);
});

test('a purchase that was paid while the app was closed is finished at launch', async () => {
  appStore.owned = [purchaseRecord()];
  await launchAt(BOUGHT_AT);
  expect(isSubscribed()).toBe(true);
  expect(appStore.finished).toEqual([appStore.owned[0].id]);
});

test('a suspended subscription and another product grant nothing', async () => {
  appStore.owned = [purchaseRecord({ isSuspendedAndroid: true }), purchaseRecord({ productId: 'other' })];
  await launchAt(BOUGHT_AT);
  expect(isSubscribed()).toBe(false);
});

test('Restore finds a subscription only where the account has one', async () => {
  expect(await restoreSubscription()).toBe(false);
  appStore.owned = [purchaseRecord()];
  expect(await restoreSubscription()).toBe(true);
  expect(isSubscribed()).toBe(true);
});

test('offline, an expired subscription is trusted for seven days and not a moment more', async () => {
  await purchaseSubscription();
  await settle();
  Object.assign(appStore, { online: false, owned: [] });
  await launchAt(EXPIRY + 7 * DAY_MS);
  expect(isSubscribed()).toBe(true);
  await launchAt(EXPIRY + 7 * DAY_MS + 1);
  expect(isSubscribed()).toBe(false);
});

test('once the store has said that it lapsed, there is no grace, even offline', async () => {
  await purchaseSubscription();
  await settle();
  appStore.owned = [];
  await launchAt(EXPIRY + 1);
  expect(isSubscribed()).toBe(false);
  appStore.online = false;
  await launchAt(EXPIRY + 2);
  expect(isSubscribed()).toBe(false);
});

test("the store's grace for a failed payment is no lapse, online or off, until the store ends it", async () => {
  appStore.owned = [unpaidRenewal(BOUGHT_AT, 16)];
  await launchAt(EXPIRY + DAY_MS);
  expect(isSubscribed()).toBe(true);
  appStore.online = false;
  await launchAt(EXPIRY + 15 * DAY_MS);
  expect(isSubscribed()).toBe(true);

  appStore.online = true;
  // Google marks the end of its grace, where Apple lets the date pass.
  if (Platform.OS === 'android') appStore.owned[0].isSuspendedAndroid = true;
  await launchAt(EXPIRY + 16 * DAY_MS);
  expect(isSubscribed()).toBe(false);
});
