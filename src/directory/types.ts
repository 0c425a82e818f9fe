import type { TeamDetails } from '../contest/types';

export interface DirectoryTeam extends TeamDetails {
  readonly id: string;
  /** Raised by each edit, so that a contest can tell that its copy is behind. */
  readonly revision: number;
  /** Deleted while a contest used it. */
  readonly hidden: boolean;
  /** The ids of duplicates that were merged into this team, which contests may still link to. */
  readonly formerIds: readonly string[];
}

/** In no particular order. */
export type Directory = readonly DirectoryTeam[];
