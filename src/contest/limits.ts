import { Refusal, unreadableFile } from '../base/refusal';
import { countOf, formatCount } from '../text/wording';
import { rulesOf } from './lookup';
import { contestProgress } from './progress';
import type { Contest } from './types';

export const LIMITS = {
  teams: 1000,
  categories: 20,
  criteria: 8,
  judgesPerEntry: 12,
  tables: 999,
  cards: 100_000,
  value: 100,
  /** A team's number in a vote category. */
  count: 999_999_999,
  /** Keeps the largest possible overall total, in millionths, a safe integer. */
  weight: 10_000,
  /** In points. Keeps the float error in the largest overall total far below a tenth of a millionth. */
  fractionalBox: 1_000_000,
  nameLength: 80,
  directoryTeams: 20_000,
  freeTeams: 5,
} as const;

export interface FileLimit {
  readonly kind: string;
  readonly megabytes: number;
}

export const CONTEST_FILE_LIMIT: FileLimit = { kind: 'A contest file', megabytes: 100 };
export const TEAM_LIST_LIMIT: FileLimit = { kind: 'A team list', megabytes: 5 };

type Counted = 'teams' | 'categories' | 'cards';

export const limitMessage = (what: Counted): string =>
  `A contest can have at most ${formatCount(LIMITS[what])} ${what}.`;

export function checkLimit(what: Counted, count: number): void {
  if (count > LIMITS[what]) throw new Refusal(`Too many ${what}`, limitMessage(what));
}

/**
 * Refuses a setup that could never be scored to the end. Given the contest as it was `before` a change, it lets one
 * that is already past the limit be changed in any way that needs no more cards.
 */
export function checkCardsNeeded(contest: Contest, before?: Contest | null): void {
  const needed = contestProgress(contest).expected;
  if (needed <= LIMITS.cards || (before && needed <= contestProgress(before).expected)) return;
  const teams = countOf(contest.teams.length, 'team');
  const categories = countOf(contest.categories.length, 'category', 'categories');
  const panels = new Set(contest.categories.map(({ id }) => rulesOf(contest, { categoryId: id }).judgesPerEntry));
  const judges = (panels.size > 1 ? 'up to ' : '') + countOf(Math.max(...panels), 'judge');
  throw new Refusal(
    'Too many cards',
    `${teams} in ${categories}, with ${judges} per entry, would need ${countOf(needed, 'card')}. ${limitMessage('cards')}`,
  );
}

/** Call before reading a file, so that a huge one is refused at once. */
export function checkFileSize(bytes: number, { kind, megabytes }: FileLimit): void {
  if (bytes > megabytes * 1024 * 1024) throw unreadableFile(`${kind} can be at most ${megabytes} MB.`);
}
