// Stands in for expo-iap's native module, beneath the library's own JavaScript.
// It follows ExpoIapModule.swift and ExpoIapModule.kt: an outcome is emitted, and also settles the request.
import { EventEmitter } from 'node:events';

import { Linking, Platform } from 'react-native';

import { DAY_MS } from '../../src/entitlement/entitlement';

export const YEAR_MS = 365 * DAY_MS;

const events = new EventEmitter();
let lastId = 0;

const fresh = () => ({
  online: true,
  /** A purchase's state, or an error code. */
  answer: 'purchased',
  owned: [],
  finished: [],
  requests: [],
});

export const appStore = fresh();

export const resetAppStore = () => void Object.assign(appStore, fresh());

export function purchaseRecord(change = {}) {
  const id = `transaction-${++lastId}`;
  const now = Date.now();
  const common = { id, transactionId: id, purchaseToken: id, productId: 'yearly', quantity: 1, transactionDate: now };
  const own =
    Platform.OS === 'ios'
      ? { store: 'apple', expirationDateIOS: now + YEAR_MS, renewalInfoIOS: { willAutoRenew: true } }
      : { store: 'google', isAcknowledgedAndroid: false, isSuspendedAndroid: false };
  return { ...common, ...own, purchaseState: 'purchased', isAutoRenewing: true, ...change };
}

/** A year on, with the payment failing. Apple keeps the old date and adds its grace. Google shows no difference. */
export function unpaidRenewal(boughtAt: number, graceDays: number) {
  const expirationDateIOS = boughtAt + YEAR_MS;
  const gracePeriodExpirationDate = expirationDateIOS + graceDays * DAY_MS;
  const renewalInfoIOS = { willAutoRenew: true, isInBillingRetry: true, gracePeriodExpirationDate };
  return purchaseRecord({
    transactionDate: boughtAt,
    ...(Platform.OS === 'ios' && { expirationDateIOS, renewalInfoIOS }),
  });
}

export function deliver(purchase) {
  appStore.owned = [purchase];
  events.emit('purchase-updated', purchase);
}

const errorOf = (code: string) => ({ code, message: `The store said ${code}.` });

const failure = (code: string) => new Error(`OPENIAP_ERROR_JSON:${JSON.stringify(errorOf(code))}`);

async function finish(id: string) {
  appStore.finished.push(id);
  return true;
}

const isPast = (date?: number) => date <= Date.now();

const native = {
  addListener(event: string, listener: () => void) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  },
  initConnection: async () => true,
  syncIOS: async () => true,
  // Both stores answer this one from a cache, so it succeeds offline.
  getAvailableItems: async () => appStore.owned.filter(({ expirationDateIOS }) => !isPast(expirationDateIOS)),
  async currentEntitlementIOS(sku: string) {
    if (!appStore.online) throw failure('sku-not-found');
    const lastDay = (each) => Math.max(each.expirationDateIOS, each.renewalInfoIOS.gracePeriodExpirationDate ?? 0);
    return appStore.owned.find((each) => each.productId === sku && !isPast(lastDay(each))) ?? null;
  },
  deepLinkToSubscriptionsAndroid: ({ skuAndroid, packageNameAndroid }) =>
    Linking.openURL(
      `https://play.google.com/store/account/subscriptions?sku=${skuAndroid}&package=${packageNameAndroid}`,
    ),
  async fetchProducts() {
    if (!appStore.online) throw failure('network-error');
    const subscriptionOffers = Platform.OS === 'android' ? [{ offerTokenAndroid: 'base-plan' }] : [];
    return [{ id: 'yearly', type: 'subs', platform: Platform.OS, displayPrice: '€24.99', subscriptionOffers }];
  },
  async requestPurchase(request: object) {
    appStore.requests.push(request);
    // Google reports a pending purchase, where Apple reports an error.
    const answer = appStore.answer === 'pending' && Platform.OS === 'ios' ? 'deferred-payment' : appStore.answer;
    if (answer !== 'purchased' && answer !== 'pending') {
      events.emit('purchase-error', errorOf(answer));
      throw failure(answer);
    }
    const purchase = purchaseRecord({ purchaseState: answer });
    deliver(purchase);
    return Platform.OS === 'ios' ? purchase : [purchase];
  },
  finishTransaction: ({ id }) => finish(id),
  acknowledgePurchaseAndroid: finish,
};

export const getNativeModule = () => native;
export default native;
