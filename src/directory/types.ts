import type { TeamDetails } from '../contest/types';

export interface EditStamp {
  /** The record's revision after the edit. */
  readonly revision: number;
  /** Absent for a blank that an import filled, and for an edit made before edits were dated. */
  readonly at?: string;
}

/** The last edit to each detail. To a contest that entered a duplicate, the `merge` is an edit to them all. */
export type EditStamps = Readonly<Partial<Record<keyof TeamDetails | 'merge', EditStamp>>>;

export interface DirectoryTeam extends TeamDetails {
  readonly id: string;
  /** Raised by each edit, so that a contest can tell that its copy is behind. */
  readonly revision: number;
  /** Read it through `stampsOf`. */
  readonly edits?: EditStamps;
  /** Deleted while a contest used it. */
  readonly hidden: boolean;
  /** The ids of duplicates that were merged into this team, which contests may still link to. */
  readonly formerIds: readonly string[];
  /** The ids of teams that look like this one, and that the user has said are not. */
  readonly distinctFrom?: readonly string[];
}

/** In no particular order. */
export type Directory = readonly DirectoryTeam[];
