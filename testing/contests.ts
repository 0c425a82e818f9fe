import { saveCards } from '../src/contest/cards/cardEdits';
import { cardAt } from '../src/contest/entries';
import { inheritEntries, recordEdit } from '../src/contest/history/record';
import { KANSAS_CITY } from '../src/contest/rules/presets';
import { generateContest } from '../src/contest/setup/generate';
import type { Contest, RuleSet } from '../src/contest/types';

/** Mulberry32: the same numbers for the same seed. */
export function seededRandom(seed: number) {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** A fixed clock, and ids as long as real ones. */
export function testContext(seed = 1) {
  let count = 0;
  const pad = (value: number, length: number) => value.toString(16).padStart(length, '0');
  return { now: '2027-05-15T17:00:00.000Z', newId: () => `${pad(seed, 8)}-0000-4000-8000-${pad(++count, 12)}` };
}

export const context = testContext(0);

export function rulesWith(change: Partial<RuleSet>, categories?: string[]): RuleSet {
  const defaultCategories = categories?.map((name) => ({ name, countsForOverall: true }));
  return { ...KANSAS_CITY, ...(defaultCategories && { defaultCategories }), ...change };
}

export const EQUAL_WEIGHTS = KANSAS_CITY.criteria.map((criterion) => ({ ...criterion, weight: 1 }));

/** Fully scored, with a table for every six teams. Box numbers start at 101. */
export const scoredContest = (teams: number, { rules = KANSAS_CITY, seed = 1, name = 'Spring Smoke' } = {}): Contest =>
  inheritEntries(
    generateContest({ name, date: '2027-05-15', teams, rules, random: seededRandom(seed) }, testContext(seed)),
  );

export const unscoredContest = (...args: Parameters<typeof scoredContest>): Contest => ({
  ...scoredContest(...args),
  entries: new Map(),
  changes: [],
});

export const boxRef = (contest: Contest, category: string, box: number) => ({
  categoryId: contest.categories.find(({ name }) => name === category).id,
  teamId: contest.teams.find(({ turnInNumber }) => turnInNumber === box).id,
});

export const cardRef = (contest: Contest, category: string, box: number, seat: number, table = 1) => ({
  ...boxRef(contest, category, box),
  judgeId: contest.judges.find((judge) => judge.table === table && judge.seat === seat).id,
});

/** "989" is appearance 9, taste 8, tenderness 9. */
export const valuesOf = (rules: RuleSet, card: string) =>
  Object.fromEntries(rules.criteria.map(({ key }, index) => [key, Number(card[index])]));

/** Saves cards such as "999 989 877" from seat 1 on. */
export function withCards(contest: Contest, category: string, box: number, cards: string, table = 1): Contest {
  const keyed = cards
    .split(' ')
    .filter(Boolean)
    .map((card, index) => ({
      ...cardRef(contest, category, box, index + 1, table),
      values: valuesOf(contest.rules, card),
    }));
  return recordEdit(contest, saveCards(contest, keyed, context), context);
}

/** A contest from each category's boxes, such as `{ Brisket: ['999 999 999 999 999 555'] }` for team 101. */
export function contestOf(scores: Record<string, string[]>, rules: Partial<RuleSet> = {}): Contest {
  const teams = Math.max(...Object.values(scores).map((boxes) => boxes.length));
  let contest = unscoredContest(teams, { rules: rulesWith(rules, Object.keys(scores)) });
  for (const [category, boxes] of Object.entries(scores)) {
    for (const [index, cards] of boxes.entries()) contest = withCards(contest, category, 101 + index, cards);
  }
  return contest;
}

export const times = (count: number, card: string) => Array(count).fill(card).join(' ');

/** A box's cards in the form that `withCards` takes, with "-" for a seat of the table that has none. */
export function cardsOn(contest: Contest, category: string, box: number, table = 1): string {
  const digits = (seat: number) => {
    const card = cardAt(contest, cardRef(contest, category, box, seat, table));
    return card ? contest.rules.criteria.map(({ key }) => card.values[key]).join('') : '-';
  };
  return Array.from({ length: contest.rules.judgesPerEntry }, (_, index) => digits(index + 1)).join(' ');
}
