import { AppState } from 'react-native';
import { z } from 'zod';

import { type Entitlement, entitlementSchema, NO_ENTITLEMENT, trustedOffline } from '../../entitlement/entitlement';
import { billing } from '../../services/billing/deviceBilling';
import type { Offer, PurchaseOutcome } from '../../services/billing/types';
import { createStored, repository } from '../../services/deviceRepository';

export interface Subscription {
  /** The store's last word. */
  readonly entitlement: Entitlement;
  readonly subscribed: boolean;
}

const slot = repository.appSlot('entitlement', entitlementSchema.extend({ lastCheckedAt: z.iso.datetime() }));

const fromCache = (entitlement: Entitlement): Subscription => ({
  entitlement,
  subscribed: trustedOffline(entitlement, Date.now()),
});

export const useSubscription = createStored(() => fromCache(slot.read() ?? NO_ENTITLEMENT));

export const isSubscribed = (): boolean => useSubscription.getState().subscribed;

export const useSubscribed = (): boolean => useSubscription(({ subscribed }) => subscribed);

/** The store has answered, so no grace applies. It is published first: a full disk must not undo a payment. */
function accept(entitlement: Entitlement): void {
  const known = useSubscription.getState().entitlement;
  useSubscription.setState({ entitlement, subscribed: entitlement.active });
  if (entitlement.active || known.active) slot.write({ ...entitlement, lastCheckedAt: new Date().toISOString() });
}

async function checkWithStore(): Promise<void> {
  const known = useSubscription.getState().entitlement;
  const answer = await billing.currentEntitlement().catch(() => null);
  // A purchase that ended while the store was answering is the later word.
  if (useSubscription.getState().entitlement !== known && !answer?.active) return;
  if (answer) accept(answer);
  else useSubscription.setState(fromCache(known));
}

/** Checks now, on each return to the app, and whenever the store has news. Returns a way to stop. */
export function watchSubscription(onFailure: (error: unknown) => unknown): () => void {
  const check = () => void checkWithStore().catch(onFailure);
  const stopListening = billing.onChange(check);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && check());
  check();
  return () => {
    stopListening();
    appState.remove();
  };
}

export const fetchOffer = (): Promise<Offer> => billing.getOffer();

export async function purchaseSubscription(): Promise<PurchaseOutcome> {
  const outcome = await billing.purchase();
  if (outcome.kind === 'purchased') accept(outcome.entitlement);
  return outcome;
}

/** Whether there was a subscription to restore. */
export async function restoreSubscription(): Promise<boolean> {
  const entitlement = await billing.restore();
  accept(entitlement ?? NO_ENTITLEMENT);
  return entitlement !== null;
}
