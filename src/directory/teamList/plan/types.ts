import type { ContestTeam, TeamDetails } from '../../../contest/types';
import type { DirectoryTeam } from '../../types';
import type { ListRow } from '../types';

/** Which team a row is: an earlier row's by its line, a known one by its id, or with null a team of its own. */
export type Match = number | string | null;

/** Something that a list can set. The number is the one that the team knows. */
export type Aspect = keyof TeamDetails | 'hidden' | 'division' | 'site' | 'number' | `enters ${string}`;

/** What is blank is absent. */
export type Values = Readonly<Partial<Record<Aspect, string>>>;

/** What the user has said about one row, in place of what the rules say. */
export interface RowChoice {
  readonly included?: boolean;
  readonly match?: Match;
  readonly refused?: readonly Aspect[];
  /** Taken although a row that was sent later says otherwise. */
  readonly taken?: readonly Aspect[];
  readonly division?: string;
}

export interface Choices {
  /** By line. */
  readonly rows: ReadonlyMap<number, RowChoice>;
  /** The ids of the contest's teams that go, as long as they are not on the list. */
  readonly dropped: ReadonlySet<string>;
  readonly createsDivisions: boolean;
  /** The name of the division for the teams that would have none. */
  readonly division?: string;
}

export interface PlannedChange {
  readonly aspect: Aspect;
  readonly before: string;
  readonly after: string;
  readonly refused: boolean;
}

/** A team that a row could be. */
export interface Candidate {
  readonly match: NonNullable<Match>;
  readonly details: TeamDetails;
  readonly reason: string;
}

/** An `unsure` row is stored as a new team. A `repeat` is stored through the earlier row that it repeats. */
export type Outcome = 'unsure' | 'skipped' | 'repeat' | 'updated' | 'new' | 'unchanged';

export interface PlannedRow {
  readonly row: ListRow;
  readonly outcome: Outcome;
  /** A team's as they will be stored, and otherwise the row's own. */
  readonly details: TeamDetails;
  readonly changes: readonly PlannedChange[];
  readonly match: Match;
  /** With the team that it is taken for, if any. */
  readonly candidates: readonly Candidate[];
  /** Why it is skipped, or which row it repeats. */
  readonly reason?: string;
  readonly warnings: readonly string[];
  /** Where the team is in the contest already. */
  readonly entered?: ContestTeam;
}

export interface PlannedTeam extends PlannedRow {
  readonly record?: DirectoryTeam;
  /** For a new record, from a list that this app exported. */
  readonly id?: string;
}

/** A team of the contest that is not on the list. */
export interface AbsentTeam {
  readonly team: ContestTeam;
  readonly dropped: boolean;
  /** A row of its name that is left out. */
  readonly skippedRow?: PlannedRow;
}

export interface DivisionPlan {
  /** Those that the contest will have. */
  readonly names: readonly string[];
  /** Those that the list names and the contest lacks. */
  readonly unknown: readonly string[];
  /** False where they are more than a contest can have. */
  readonly canCreate: boolean;
  /** How many teams neither the list nor the contest puts in one. */
  readonly teamsWithout: number;
  /** Where those teams go. The plan cannot be applied until it is chosen. */
  readonly chosen?: string;
}

/** All that an import will store. The preview shows it, and `applyPlan` reads nothing else. */
export interface ImportPlan {
  /** Every row, in the list's order. */
  readonly rows: readonly PlannedRow[];
  /** Those of the rows that stand for a team. */
  readonly teams: readonly PlannedTeam[];
  readonly absent: readonly AbsentTeam[];
  readonly divisions: DivisionPlan;
}
