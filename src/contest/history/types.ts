import type { CardValues, Category, ContestTeam, EntryRef, Judge, Ruling } from '../types';

/** What a change says of one entry. */
export type Fact = EntryRef & (CardFact | VerificationFact | DoubtFact | OtherFact);

export interface CardFact {
  readonly kind: 'card';
  /** Stays with the card through corrections and moves. */
  readonly cardId: string;
  readonly judgeId: string;
  /** Null for an average, which follows from the entry's other cards. */
  readonly values: CardValues | null;
  readonly enteredAt: string;
  readonly saved: boolean;
  readonly averaged: boolean;
  readonly surplus: boolean;
  readonly guest: boolean;
}

export interface VerificationFact {
  readonly kind: 'verification';
  /** The change that was compared with the paper. Whatever replaces that change is unverified. */
  readonly checked: string;
  readonly outcome: 'ok' | 'corrected';
}

/** A card reached the lead after the setup that it was keyed under had changed. */
export interface DoubtFact {
  readonly kind: 'doubt';
  /** The card's change. Whatever replaces it ends the doubt. */
  readonly checked: string;
  readonly cause: 'renumbered' | 'criteria' | 'seat';
  /** The number that the box had. */
  readonly turnInNumber: number;
}

type OtherFact =
  | { readonly kind: 'ruling'; readonly ruling: Ruling }
  | { readonly kind: 'count'; readonly count: number }
  | { readonly kind: 'arrival'; readonly arrivedAt: string }
  /** A warning was marked as checked. */
  | { readonly kind: 'tick'; readonly key: string }
  /** The mark that a deleted card or a lifted ruling leaves. A silent one only clears away a copy. */
  | { readonly kind: 'withdrawal'; readonly subject: string; readonly silent?: boolean };

/** What was taken out of the setup, so that History can still name it. */
export interface Removal {
  readonly kind: 'removal';
  readonly categories: readonly Pick<Category, 'id' | 'name'>[];
  readonly teams: readonly Pick<ContestTeam, 'id' | 'turnInNumber'>[];
  readonly judges: readonly Omit<Judge, 'name'>[];
}

/** What a change says of the contest as a whole. */
export type Remark = Removal | { readonly kind: 'note'; readonly note: Happening };

/** What a card's keyer saw of the setup. */
export interface KeyedUnder {
  readonly turnInNumber: number;
  /** A digest of the criteria. */
  readonly criteria: string;
}

export interface Stamp {
  /** No two changes that say different things have one id, on any device. */
  readonly id: string;
  /** For History to show. It decides nothing. */
  readonly at: string;
  /** The ids of the changes that its maker saw and meant to replace. */
  readonly replaces: readonly string[];
  /** Stands for data that came with no record of its making, and so is no line of History. */
  readonly inherited?: boolean;
  /** The phone that made it, where several score. */
  readonly by?: string;
  /** On a card, likewise. */
  readonly under?: KeyedUnder;
}

export type EntryChange = Stamp & Fact;

export type CardChange = Stamp & EntryRef & CardFact;

/** Never altered or removed once made. */
export type Change = EntryChange | (Stamp & Remark);

export interface NamedBox {
  readonly category: string;
  readonly turnInNumber: number;
}

export interface NamedCard extends NamedBox {
  readonly table: number;
  readonly seat: number;
  /** Empty for an average. */
  readonly values: CardValues;
  readonly averaged?: boolean;
}

export type Milestone = 'finalized' | 'reopened' | 'restored' | 'replaced';

/** One line of History. Those about cards and rulings are derived, unless version 1 wrote them. */
export type Happening =
  | {
      readonly kind: 'card';
      readonly cardId: string;
      readonly before: NamedCard | null;
      readonly after: NamedCard | null;
    }
  | { readonly kind: 'ruling'; readonly box: NamedBox; readonly ruling: Ruling | null; readonly lifted?: Ruling }
  | { readonly kind: 'renumbered' | 'reseated'; readonly numbers: readonly (readonly [from: number, to: number])[] }
  | {
      readonly kind: 'rulesChanged';
      readonly setAside?: number;
      readonly countedAgain?: number;
      /** By name, where only their own scorecards changed. */
      readonly categories?: readonly string[];
    }
  | { readonly kind: 'settled'; readonly box: NamedBox }
  | { readonly kind: Milestone };

export type HistoryEvent = Happening & Pick<Stamp, 'id' | 'at' | 'by'>;
