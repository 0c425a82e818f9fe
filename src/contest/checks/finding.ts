import type { EntryRef } from '../types';

const LEVELS = {
  duplicate: 'stop',
  inConflict: 'stop',
  seatBeyondRules: 'stop',
  entryFull: 'stop',
  otherTable: 'ask',
  surplusTap: 'warn',
  twinSheet: 'warn',
  twoTables: 'warn',
  noTurnIn: 'warn',
  notCounting: 'warn',
  skippedSeat: 'warn',
  skippedBox: 'warn',
  penaltyLevel: 'warn',
  outlier: 'warn',
  secondVisit: 'warn',
} as const;

type FindingKind = keyof typeof LEVELS;

/** A box, and one card of it where the finding is about that card. */
interface Spot extends EntryRef {
  readonly judgeId?: string;
}

export interface Finding extends Spot {
  /** `stop` refuses the action, `ask` needs a yes first, and `warn` costs no touch. */
  readonly level: (typeof LEVELS)[FindingKind];
  readonly kind: FindingKind;
  /** Unique within its box. It holds the scores in question, so that a changed score is warned about afresh. */
  readonly key: string;
  /** The heading of the dialog, for `stop` and `ask`. */
  readonly title?: string;
  readonly message: string;
}

export function finding(kind: FindingKind, place: Spot, message: string, evidence = ''): Finding {
  const { categoryId, teamId, judgeId } = place;
  return { level: LEVELS[kind], kind, categoryId, teamId, judgeId, key: [kind, judgeId, evidence].join(':'), message };
}

const KINDS = Object.keys(LEVELS);

export const gravestFirst = (a: Finding, b: Finding): number => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind);
