import type { Category, Division, TeamDetails } from '../../contest/types';

/** What a sheet can set beyond a team's details. */
export interface ListTarget {
  /** It goes into no contest, so numbers, divisions and sites are left out. */
  readonly directoryOnly?: boolean;
  readonly divisions: readonly Division[];
  /** The categories that do not count overall. */
  readonly sideCategories: readonly Pick<Category, 'id' | 'name'>[];
}

/** One row of a list, read by itself. Whether it repeats another row or a known team is for `planImport` to say. */
export interface ListRow {
  /** As a spreadsheet counts it: from 1, with blank rows. */
  readonly line: number;
  /** Enough of the row to know it by. */
  readonly text: string;
  /** As they would be stored. */
  readonly details: TeamDetails;
  /** The directory id, in a list that this app exported. */
  readonly id?: string;
  /** Higher for a row that was sent later, where the list has a timestamp. */
  readonly sent?: number;
  readonly wantedNumber?: number;
  /** The exact name of the target's division where the row means one, and otherwise as written. */
  readonly division?: string;
  readonly site?: string;
  /** Whether the team enters a side category, by its id. One that the sheet says nothing about is absent. */
  readonly enters?: Readonly<Record<string, boolean>>;
  /** Sentences about what to check, such as a phone that a spreadsheet ruined. */
  readonly flags: readonly string[];
  /** Why the row is left out unless the user ticks it back in. */
  readonly skipped?: string;
  /** False where it has no name that could be stored, so that it cannot be ticked back in. */
  readonly usable: boolean;
}

export interface ReadList {
  /** Every row that is not blank or the headings, in order. */
  readonly rows: readonly ListRow[];
  /** The headings of the columns that hold something and are not read. */
  readonly leftOut: readonly string[];
  /** Sentences about what the sheet left unclear, and how it was taken. */
  readonly doubts: readonly string[];
}
