import type { Entitlement } from '../../entitlement/entitlement';

export interface Offer {
  /** In the buyer's currency, as the store words it. */
  readonly price: string;
  readonly period: 'year';
}

export type PurchaseOutcome =
  | { readonly kind: 'purchased'; readonly entitlement: Entitlement }
  | { readonly kind: 'cancelled' | 'pending' }
  | { readonly kind: 'failed'; readonly reason: string };

/** A store. Every call but `purchase` rejects when the store cannot be reached. */
export interface Billing {
  getOffer(): Promise<Offer>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement | null>;
  currentEntitlement(): Promise<Entitlement>;
  /** Opens the store's own page for cancelling or paying. The test store has none. */
  readonly manage?: () => Promise<void>;
  /** Reports changes that no call asked for, such as a renewal or an approved payment. Returns a way to stop. */
  onChange(listener: () => void): () => void;
}
