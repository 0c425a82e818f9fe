import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import config from '../../../app.json';
import { messageOf } from '../../base/refusal';
import { type Entitlement, nextAnniversary, NO_ENTITLEMENT } from '../../entitlement/entitlement';
import type { Billing, PurchaseOutcome } from './types';

/** The same id in App Store Connect and in the Play Console. */
const PRODUCT_ID = 'yearly';

async function connect(): Promise<void> {
  if (!(await Iap.initConnection())) throw new Error('The store is not available on this device.');
}

async function fetchProduct(): Promise<Iap.ProductSubscription> {
  const [product] = (await Iap.fetchProducts({ skus: [PRODUCT_ID], type: 'subs' })) ?? [];
  if (product?.type !== 'subs') throw new Error('The store did not send the subscription.');
  return product;
}

/** A pending or suspended purchase grants nothing. */
const isPaid = (purchase: Iap.Purchase): boolean =>
  purchase.productId === PRODUCT_ID &&
  purchase.purchaseState === 'purchased' &&
  !('isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid);

function entitlementOf(purchase: Iap.Purchase): Entitlement {
  const apple = 'expirationDateIOS' in purchase ? purchase : undefined;
  const paidUntil = apple?.expirationDateIOS ?? 0;
  const expiry = Math.max(paidUntil, apple?.renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
  return {
    active: true,
    // Google gives only the date of the first purchase.
    expiresAt: expiry ? new Date(expiry).toISOString() : nextAnniversary(purchase.transactionDate, Date.now()),
    renews: apple?.renewalInfoIOS?.willAutoRenew ?? purchase.isAutoRenewing,
    ...(expiry > paidUntil && { paymentDue: true }),
  };
}

/** Google refunds a purchase that is not finished within three days. */
async function finish(purchase: Iap.Purchase): Promise<void> {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  // What was paid for is granted either way, and the next check finishes it again.
  await Iap.finishTransaction({ purchase }).catch(() => undefined);
}

async function paidPurchase(): Promise<Iap.Purchase | undefined> {
  const listed = (await Iap.getAvailablePurchases()).find(isPaid);
  if (listed || Platform.OS !== 'ios') return listed;
  // On iOS the list leaves out whatever is past its date, even in Apple's billing grace period.
  const inGrace = await Iap.currentEntitlementIOS(PRODUCT_ID);
  return inGrace && isPaid(inGrace) ? inGrace : undefined;
}

async function currentEntitlement(): Promise<Entitlement> {
  await connect();
  const paid = await paidPurchase();
  if (paid) {
    await finish(paid);
    return entitlementOf(paid);
  }
  // Offline, the stores list purchases from their caches, where an unseen renewal looks like a lapse.
  // Asking for the product needs the network, so it tells the two apart.
  await fetchProduct();
  return NO_ENTITLEMENT;
}

function outcomeOfError(error: unknown): PurchaseOutcome {
  const { code, message } = error as Partial<Iap.PurchaseError>;
  if (code === Iap.ErrorCode.UserCancelled) return { kind: 'cancelled' };
  if (code === Iap.ErrorCode.DeferredPayment || code === Iap.ErrorCode.Pending) return { kind: 'pending' };
  if (code === Iap.ErrorCode.AlreadyOwned) return { kind: 'failed', reason: 'You already subscribe. Tap Restore.' };
  return { kind: 'failed', reason: message ?? messageOf(error) };
}

/** The outcome arrives through the listeners, except for a purchase that iOS has announced before. */
function requestPurchase(product: Iap.ProductSubscription): Promise<Iap.Purchase> {
  const offerToken = product.subscriptionOffers?.[0]?.offerTokenAndroid;
  const google = { skus: [PRODUCT_ID], subscriptionOffers: offerToken ? [{ sku: PRODUCT_ID, offerToken }] : [] };
  let listeners: { remove(): void }[] = [];
  return new Promise<Iap.Purchase>((resolve, reject) => {
    listeners = [Iap.purchaseUpdatedListener(resolve), Iap.purchaseErrorListener(reject)];
    Iap.requestPurchase({ type: 'subs', request: { apple: { sku: PRODUCT_ID }, google } }).then((result) => {
      const [purchase] = [result].flat();
      if (purchase) resolve(purchase);
    }, reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

/** The App Store or Google Play. */
export const phoneStore: Billing = {
  currentEntitlement,
  async getOffer() {
    await connect();
    return { price: (await fetchProduct()).displayPrice, period: 'year' };
  },
  async purchase() {
    try {
      await connect();
      const purchase = await requestPurchase(await fetchProduct());
      return isPaid(purchase) ? { kind: 'purchased', entitlement: entitlementOf(purchase) } : { kind: 'pending' };
    } catch (error) {
      return outcomeOfError(error);
    }
  },
  async restore() {
    await connect();
    await Iap.restorePurchases();
    const entitlement = await currentEntitlement();
    return entitlement.active ? entitlement : null;
  },
  manage: () =>
    Iap.deepLinkToSubscriptions({ skuAndroid: PRODUCT_ID, packageNameAndroid: config.expo.android.package }),
  onChange(listener) {
    const updates = Iap.purchaseUpdatedListener((purchase) => {
      if (isPaid(purchase)) void finish(purchase).then(listener);
    });
    return () => updates.remove();
  },
};
