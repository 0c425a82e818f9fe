import type { Holdings } from '../exchange/holdings';

/** What a phone is asked to key. An empty list stands for all, and two empty lists for no particular work. */
export interface Assignment {
  readonly tables: readonly number[];
  readonly categoryIds: readonly string[];
}

export interface CrewPhone extends Assignment {
  readonly id: string;
  readonly name: string;
  /** It is no longer listed, but History still names it. */
  readonly removed?: boolean;
}

/** The phones that score one contest. Only the lead changes it, as part of the setup. */
export interface Crew {
  /** The first is the one that led before there were others. */
  readonly phones: readonly CrewPhone[];
  readonly leadId: string;
  /** Rises each time that a phone takes the lead. */
  readonly term: number;
  /** Rises with each change to what helpers are told of the setup. */
  readonly revision: number;
  /** What the lead held at that change. Those cards followed it, so no later lead need doubt them. */
  readonly held?: Holdings;
}
