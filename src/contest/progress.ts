import { Refusal } from '../base/refusal';
import { remember } from '../base/remember';
import { countOf } from '../text/wording';
import { disputedIn, disputedJudges } from './conflicts/disputed';
import { entryOf, fittingCards, isAbsent, keyedCards, missingCards, needsCards } from './entries';
import { categoryOf, findById, rulesOf, takesVotes } from './lookup';
import type { Contest, ContestStatus, Entry, EntryRef, RuleSet } from './types';

export interface Progress {
  /** Every card that is kept, whether it counts or not. */
  readonly stored: number;
  /** Cards in hand and cards needed, on the entries that need cards. */
  readonly counted: number;
  readonly expected: number;
  /** Cards keyed from paper, and how many of them have been verified. */
  readonly keyed: number;
  readonly verified: number;
  /** The teams' numbers that vote categories have, and that they need. */
  readonly votesIn: number;
  readonly votesDue: number;
}

export interface Gap extends EntryRef {
  readonly cards: number;
}

const NO_PROGRESS: Progress = { stored: 0, counted: 0, expected: 0, keyed: 0, verified: 0, votesIn: 0, votesDue: 0 };

function addUp(parts: Iterable<Progress>): Progress {
  const sum = { ...NO_PROGRESS };
  for (const part of parts) {
    sum.stored += part.stored;
    sum.counted += part.counted;
    sum.expected += part.expected;
    sum.keyed += part.keyed;
    sum.verified += part.verified;
    sum.votesIn += part.votesIn;
    sum.votesDue += part.votesDue;
  }
  return sum;
}

// Cached by entry and by category, so that a Save recounts only what it touched.
const countersFor = remember((rules: RuleSet) => {
  const ofEntry = remember((entry: Entry): Progress => {
    const expected = needsCards(entry, rules) ? rules.judgesPerEntry : 0;
    const keyed = keyedCards(entry, rules);
    return {
      ...NO_PROGRESS,
      stored: entry.cards.length,
      counted: expected - missingCards(entry, rules),
      expected,
      keyed: keyed.length,
      verified: keyed.filter((card) => card.verified !== 'no').length,
    };
  });
  const ofEntries = remember((byTeam: ReadonlyMap<string, Entry>) => addUp(Array.from(byTeam.values(), ofEntry)));
  return { ofEntry, ofEntries };
});

const NO_ENTRIES: ReadonlyMap<string, Entry> = new Map();

export const entryProgress = (entry: Entry, rules: RuleSet): Progress => countersFor(rules).ofEntry(entry);

export const lacksCount = (entry: Entry): boolean => entry.count === undefined && !isAbsent(entry);

const countVotes = remember((byTeam: ReadonlyMap<string, Entry>) => {
  const present = [...byTeam.values()].filter((entry) => !isAbsent(entry));
  return { absent: byTeam.size - present.length, keyed: present.filter((entry) => !lacksCount(entry)).length };
});

/** The cards that conflicts hold. They have been keyed, so they are no gap, but they block results all the same. */
function heldByConflicts(contest: Contest, categoryId: string): Progress {
  const [rules, held] = [rulesOf(contest, { categoryId }), { ...NO_PROGRESS }];
  const { ofEntry } = countersFor(rules);
  for (const [teamId, { size }] of disputedIn(contest, categoryId)) {
    const { expected, counted } = ofEntry(entryOf(contest, { categoryId, teamId }));
    held.stored += size;
    if (findById(contest.teams, teamId)) held.counted += Math.min(size, expected - counted);
  }
  return held;
}

export function categoryProgress(contest: Contest, categoryId: string): Progress {
  const { teams, entries } = contest;
  const rules = rulesOf(contest, { categoryId });
  const byTeam = entries.get(categoryId) ?? NO_ENTRIES;
  if (takesVotes(categoryOf(contest, categoryId))) {
    const { absent, keyed } = countVotes(byTeam);
    return { ...NO_PROGRESS, votesIn: keyed, votesDue: teams.length - absent };
  }
  const begun = addUp([countersFor(rules).ofEntries(byTeam), heldByConflicts(contest, categoryId)]);
  return { ...begun, expected: begun.expected + (teams.length - byTeam.size) * rules.judgesPerEntry };
}

export const contestProgress = (contest: Contest): Progress =>
  addUp(contest.categories.map(({ id }) => categoryProgress(contest, id)));

export const hasGap = ({ counted, expected, votesIn, votesDue }: Progress): boolean =>
  counted < expected || votesIn < votesDue;

/** By a card. Votes lock nothing. */
export const scoringHasStarted = (contest: Contest): boolean => contestProgress(contest).stored > 0;

/** There is something to rank, and no score is missing or in dispute. */
export const isComplete = (contest: Contest): boolean =>
  contest.teams.length > 0 && contest.categories.length > 0 && !hasGap(contestProgress(contest)) && !contest.conflicts;

/** Rounded down, so that it reads 100 only with no gap or conflict. */
export function percentComplete(contest: Contest): number {
  const { counted, expected, votesIn, votesDue } = contestProgress(contest);
  if (expected + votesDue === 0) return isComplete(contest) ? 100 : 0;
  return Math.min(Math.floor(((counted + votesIn) * 100) / (expected + votesDue)), contest.conflicts ? 99 : 100);
}

export function gapsOf(contest: Contest): Gap[] {
  return contest.categories.flatMap((category) => {
    const categoryId = category.id;
    const rules = rulesOf(contest, { categoryId });
    return contest.teams.flatMap(({ id: teamId }) => {
      const entry = entryOf(contest, { categoryId, teamId });
      const disputed = contest.conflicts ? disputedJudges(contest, { categoryId, teamId }).size : 0;
      const isGap = takesVotes(category) ? lacksCount(entry) : missingCards(entry, rules) > disputed;
      return isGap ? [{ categoryId, teamId, cards: fittingCards(entry, rules).length }] : [];
    });
  });
}

/** "4 of 6 cards". */
export const describeGap = (contest: Contest, gap: Gap): string =>
  takesVotes(categoryOf(contest, gap.categoryId))
    ? 'No count'
    : `${gap.cards} of ${countOf(rulesOf(contest, gap).judgesPerEntry, 'card')}`;

export function statusOf(contest: Contest): ContestStatus {
  if (contest.finalized) return 'final';
  if (contest.conflicts) return 'scoring';
  const progress = contestProgress(contest);
  // Votes may be counted days ahead, so they end the setup only where there are no cards to wait for.
  if (progress.stored === 0 && (progress.expected > 0 || progress.votesIn === 0)) return 'setup';
  return !hasGap(progress) && progress.verified === progress.keyed ? 'verified' : 'scoring';
}

export const STATUS_LABELS: Record<ContestStatus, string> = {
  setup: 'Setup',
  scoring: 'Scoring',
  verified: 'Verified',
  final: 'Final',
};

export function finalize(contest: Contest): Contest {
  const cause = contest.conflicts ? 'Conflicts are still to be settled.' : 'Scores are still missing.';
  if (!isComplete(contest)) throw new Refusal("This contest can't be finalized", cause);
  return { ...contest, finalized: true };
}

export const reopen = (contest: Contest): Contest => ({ ...contest, finalized: false });
