import type { Conflict } from './conflicts/types';
import type { Crew } from './crew/types';
import type { Change } from './history/types';

export type Preset = 'kc' | 'pnw' | 'custom';
export type ContestStatus = 'setup' | 'scoring' | 'verified' | 'final';
export type Verification = 'no' | 'ok' | 'corrected';

export interface Criterion {
  readonly key: string;
  readonly label: string;
  readonly weight: number;
  /** In place of the rules'. Read them through `valuesFor`. */
  readonly allowedValues?: readonly number[];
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
  /** It takes one number a team and no cards, and never counts overall. */
  readonly kind?: 'votes';
  /** The whole field is ranked together. Only for a category that does not count overall. */
  readonly acrossDivisions?: boolean;
  readonly turnIn?: TurnInWindow;
}

export interface TurnInWindow {
  /** On the wall clock, `HH:MM`. */
  readonly time: string;
  readonly minutesBefore: number;
  readonly minutesAfter: number;
}

export interface Division {
  readonly id: string;
  readonly name: string;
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
  /** The only number that the team knows, where numbers are double-blind. */
  readonly teamNumber?: number;
  readonly divisionId?: string;
  /** Where it cooks, as the organizer writes it. */
  readonly site?: string;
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
  /** The phone that keyed it, where several score. */
  readonly keyedBy?: string;
}

export interface Penalty {
  readonly kind: 'penalty';
  readonly criteria: readonly string[];
  /** It covers every criterion only because the ones that it spared have been removed. */
  readonly partial?: boolean;
  readonly reason?: string;
}

/** A ruling that leaves a box with no score and no place. */
export interface Absence {
  readonly kind: 'noTurnIn' | 'disqualified' | 'notEntered';
  readonly reason?: string;
}

export type Ruling = Absence | Penalty;

/** One team's turn-in in one category: a box. */
export interface Entry {
  readonly cards: readonly Card[];
  /** At most one absence and one penalty. The absence overrides the penalty, and comes first. */
  readonly rulings: readonly Ruling[];
  /** Keys of the warnings on this entry that a person has marked as checked. */
  readonly checked: readonly string[];
  /** The team's number in a vote category. */
  readonly count?: number;
  /** When the desk checked the box in. */
  readonly arrivedAt?: string;
}

export interface EntryRef {
  readonly categoryId: string;
  readonly teamId: string;
}

export interface CardRef extends EntryRef {
  readonly judgeId: string;
}

/** Boxes that the table plan sends to one table together, in order. */
export interface PlannedTray {
  readonly categoryId: string;
  readonly table: number;
  readonly teamIds: readonly string[];
  /** Paper carries this order. */
  readonly printed?: boolean;
  /** Places, from 1, whose box has left since the order was fixed. The others keep the rows that paper gives them. */
  readonly vacant?: readonly number[];
}

/** Names one list of places. A null category is overall, and a null division the whole field. */
export interface RankingRef {
  readonly categoryId: string | null;
  readonly divisionId: string | null;
}

export interface PrizeList extends RankingRef {
  /** By place, from first, in the currency's smallest unit. */
  readonly cents: readonly number[];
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
  /** What each printed part of the kit said, as a digest by part, to tell which are out of date. */
  readonly kitParts?: Readonly<Record<string, string>>;
  /** Every team has a `teamNumber`. */
  readonly doubleBlind?: boolean;
  /** In the order that they are listed. Where there are any, every team is in one. */
  readonly divisions?: readonly Division[];
  readonly judges: readonly Judge[];
  /** Tables that keep their judges and cards, but are sent no more boxes. */
  readonly closedTables?: readonly number[];
  /** The table plan. A table's trays are in the order that they are served. */
  readonly trays?: readonly PlannedTray[];
  /** An ISO 4217 code. Read it through `currencyOf`. */
  readonly currency?: string;
  /** At most one list a ranking, and none that pays nothing. */
  readonly prizes?: readonly PrizeList[];
  /** A PNG or JPEG, as a data URI that `logoField` has passed. */
  readonly logo?: string;
  /** The phones that score it, where there are several. */
  readonly crew?: Crew;
  /** Which of them this device is. It is in no file. */
  readonly phoneId?: string;
  /** Tells this device's work from that of another that took the same invitation. It is in no file. */
  readonly copyTag?: string;
  /** It came by invitation, and so has no names. */
  readonly isHelperCopy?: boolean;
  /** By category id, then team id. An entry with nothing on it may be absent. They follow from `changes`. */
  readonly entries: ReadonlyMap<string, ReadonlyMap<string, Entry>>;
  /** What merging left for a person to settle. They follow from `changes` too, and no entry holds what they dispute. */
  readonly conflicts?: readonly Conflict[];
  /** The record of what was done, oldest first. An edit leaves it to the gate to add to. */
  readonly changes: readonly Change[];
}

/** The clock and the id source, handed in so that edits stay pure. */
export interface EditContext {
  readonly now: string;
  readonly newId: () => string;
}

export type Edit = (contest: Contest, context: EditContext) => Contest;
