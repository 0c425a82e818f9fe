import type { Change } from './history/types';

export type Preset = 'kc' | 'pnw' | 'custom';
export type ContestStatus = 'setup' | 'scoring' | 'verified' | 'final';
export type Verification = 'no' | 'ok' | 'corrected';

export interface Criterion {
  readonly key: string;
  readonly label: string;
  readonly weight: number;
}

export interface RuleSet {
  readonly id: string;
  readonly name: string;
  readonly preset: Preset;
  readonly scaleMin: number;
  readonly scaleMax: number;
  /** Ascending, without repeats. */
  readonly allowedValues: readonly number[];
  readonly criteria: readonly Criterion[];
  readonly judgesPerEntry: number;
  readonly dropLowest: boolean;
  readonly tieBreakOn: boolean;
  /** Criterion keys, `dropped` and `random`. */
  readonly tieBreakOrder: readonly string[];
  readonly tieSumsIncludeDropped: boolean;
  readonly showTieMethod: boolean;
  /** What a new contest under these rules starts with. */
  readonly defaultCategories: readonly Omit<Category, 'id'>[];
}

/** The rules that a category may have of its own. */
export type Scorecard = Pick<
  RuleSet,
  'scaleMin' | 'scaleMax' | 'allowedValues' | 'criteria' | 'judgesPerEntry' | 'dropLowest' | 'tieBreakOrder'
>;

export interface Category {
  readonly id: string;
  readonly name: string;
  readonly countsForOverall: boolean;
  /** In place of the contest's. Read it through `rulesOf`. */
  readonly scorecard?: Scorecard;
}

export interface TeamDetails {
  readonly name: string;
  readonly captainName: string;
  readonly address: string;
  readonly phone: string;
  readonly email: string;
  readonly notes: string;
}

/** A contest's own copy of a team, so that nothing done in the directory can change a result. */
export interface ContestTeam extends TeamDetails {
  /** Never changes: cards and the tie draw hang on it. */
  readonly id: string;
  readonly directoryId: string;
  /** The revision of the directory's record that this copy has caught up with. */
  readonly revision: number;
  /** The directory's edits up to this revision were turned down on reopening, so they do not arrive by themselves. */
  readonly declinedRevision?: number;
  readonly turnInNumber: number;
}

export interface Judge {
  readonly id: string;
  readonly name: string;
  readonly table: number;
  readonly seat: number;
}

/** Scores by criterion key. */
export type CardValues = Readonly<Record<string, number>>;

/** One judge's scores for one entry. */
export interface Card {
  readonly id: string;
  readonly judgeId: string;
  readonly values: CardValues;
  readonly saved: boolean;
  readonly verified: Verification;
  readonly enteredAt: string;
  /** Filled in for a lost card from the entry's other cards. */
  readonly averaged: boolean;
  /** Set aside because the rules now take fewer judges; it counts again if they take more. */
  readonly surplus: boolean;
  /** It joined an entry that was already tied to another table. */
  readonly guest: boolean;
}

export interface Penalty {
  readonly kind: 'penalty';
  readonly criteria: readonly string[];
  /** It covers every criterion only because the ones that it spared have been removed. */
  readonly partial?: boolean;
}

export type Ruling = { readonly kind: 'noTurnIn' } | Penalty;

/** One team's turn-in in one category: a box. */
export interface Entry {
  readonly cards: readonly Card[];
  /** At most one of a kind. A no turn-in overrides a penalty, and comes first. */
  readonly rulings: readonly Ruling[];
  /** Keys of the warnings on this entry that a person has marked as checked. */
  readonly checked: readonly string[];
}

export interface EntryRef {
  readonly categoryId: string;
  readonly teamId: string;
}

export interface CardRef extends EntryRef {
  readonly judgeId: string;
}

/** Immutable. An edit shares every part that it leaves alone, and storage and caches rely on that. */
export interface Contest {
  readonly id: string;
  readonly name: string;
  /** A calendar date, `YYYY-MM-DD`. */
  readonly date: string;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly drawSeed: string;
  readonly finalized: boolean;
  readonly rules: RuleSet;
  /** In running order. */
  readonly categories: readonly Category[];
  /** In turn-in number order. */
  readonly teams: readonly ContestTeam[];
  /** Numbers that no team holds but that paper may carry, and so are never given out by default. */
  readonly retiredNumbers?: readonly number[];
  /** The kit was printed or shared, which put the numbers on paper before any card did. */
  readonly kitPrinted?: boolean;
  readonly judges: readonly Judge[];
  /** By category id, then team id. An entry with nothing on it may be absent. They follow from `changes`. */
  readonly entries: ReadonlyMap<string, ReadonlyMap<string, Entry>>;
  /** The record of what was done, oldest first. An edit leaves it to the gate to add to. */
  readonly changes: readonly Change[];
}

/** The clock and the id source, handed in so that edits stay pure. */
export interface EditContext {
  readonly now: string;
  readonly newId: () => string;
}

export type Edit = (contest: Contest, context: EditContext) => Contest;
