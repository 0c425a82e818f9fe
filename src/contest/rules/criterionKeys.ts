import { fold } from '../../text/fold';
import { type PlacedEntry, storedEntries } from '../entries';
import { sameName } from '../fields';
import { categoryOf, rulesOf } from '../lookup';
import type { Contest, Criterion, Scorecard } from '../types';
import { RESERVED_KEYS } from './rules';

/** A criterion that saved scores are filed under. */
export interface ScoredCriterion extends Omit<Criterion, 'weight'> {
  /** Gone from the rules, though cards still hold its scores. */
  readonly removed?: boolean;
}

/** For each new criterion in order, the key of the old one whose scores it takes, if any. No key is taken twice. */
export type CriterionMatches = readonly (string | undefined)[];

const SPACING_AND_PUNCTUATION = /[\s!-/:-@[-`{-~]+/;

const keyFor = (label: string): string =>
  fold(label).split(SPACING_AND_PUNCTUATION).filter(Boolean).join('-') || 'criterion';

// The two presets' words for one thing.
const meaningOf = (label: string) => keyFor(label).replace(/^texture$/, 'tenderness');

// A card keeps no labels, so a removed criterion is known only by its key.
const labelFor = (key: string) => key.replace(/-/g, ' ').replace(/^./, (first) => first.toUpperCase());

/** The boxes that a category's scorecard bears on or, with null, those that follow the contest's rules. */
export const boxesUnder = (contest: Contest, categoryId: string | null): PlacedEntry[] =>
  storedEntries(contest).filter((box) =>
    categoryId === null ? !categoryOf(contest, box.categoryId).scorecard : box.categoryId === categoryId,
  );

export function scoredCriteria(contest: Contest, categoryId: string | null = null): ScoredCriterion[] {
  const { criteria } = rulesOf(contest, { categoryId });
  const onCards = new Set<string>();
  for (const { entry } of boxesUnder(contest, categoryId)) {
    for (const { values } of entry.cards) for (const key of Object.keys(values)) onCards.add(key);
  }
  for (const { key } of criteria) onCards.delete(key);
  return [...criteria, ...[...onCards].map((key) => ({ key, label: labelFor(key), removed: true }))];
}

type Likeness = (old: ScoredCriterion, next: Criterion) => boolean;

/** The strongest first. Position is no likeness at all. */
const LIKENESSES: readonly Likeness[] = [
  (old, next) => sameName(old.label, next.label),
  (old, next) => old.key === next.key,
  (old, next) => meaningOf(old.label) === meaningOf(next.label),
];

export function likelyMatches(scored: readonly ScoredCriterion[], criteria: readonly Criterion[]): CriterionMatches {
  const matches = criteria.map((): string | undefined => undefined);
  for (const isLike of LIKENESSES) {
    criteria.forEach((next, index) => {
      matches[index] ??= scored.find((old) => !matches.includes(old.key) && isLike(old, next))?.key;
    });
  }
  return matches;
}

/** The criterion that had these scores takes this one's in exchange. */
export const withMatch = (matches: CriterionMatches, index: number, key: string | undefined): CriterionMatches =>
  matches.map((held, at) => (at === index ? key : key !== undefined && held === key ? matches[index] : held));

export const sameCriteria = (a: Scorecard, b: Scorecard): boolean =>
  a.criteria.length === b.criteria.length &&
  a.criteria.every(({ label }, index) => sameName(label, b.criteria[index]?.label ?? ''));

/**
 * Gives each criterion its match's key, so that no card, penalty or unsaved value needs rewriting.
 * The others are keyed by their labels, clear of the `scored` keys, whose scores they must not pick up.
 */
export function withKeys<Rules extends Scorecard>(
  rules: Rules,
  matches: CriterionMatches = [],
  scored: readonly ScoredCriterion[] = [],
): Rules {
  // Every object has a `constructor`, so a card would seem to hold a score for it.
  const taken = new Set([...RESERVED_KEYS, 'constructor', ...matches, ...scored.map(({ key }) => key)]);
  const freeKey = (label: string) => {
    let key = keyFor(label);
    for (let count = 2; taken.has(key); count += 1) key = `${keyFor(label)}-${count}`;
    taken.add(key);
    return key;
  };
  const keys = new Map(rules.criteria.map(({ key, label }, index) => [key, matches[index] ?? freeKey(label)]));
  const rekeyed = (key: string) => keys.get(key) ?? key;
  return {
    ...rules,
    criteria: rules.criteria.map((criterion) => ({ ...criterion, key: rekeyed(criterion.key) })),
    tieBreakOrder: rules.tieBreakOrder.map(rekeyed),
  };
}

const keyOfNamesake = ({ criteria }: Scorecard, label: string) =>
  criteria.find((criterion) => sameName(criterion.label, label))?.key;

/** A criterion that takes no saved scores joins its namesake in the contest's rules, for overall ties to add them up. */
export const withNamesakes = (
  matches: CriterionMatches,
  { criteria }: Scorecard,
  scored: readonly ScoredCriterion[],
  shared: Scorecard,
): CriterionMatches =>
  criteria.map(({ label }, index) => {
    const key = keyOfNamesake(shared, label);
    return matches[index] ?? (scored.some((old) => old.key === key) ? undefined : key);
  });

/** For rules that no score hangs on yet. A key stays only with its label, since results print it as `tieBrokenBy`. */
export const withFittingKeys = <Rules extends Scorecard>(rules: Rules, before: Scorecard): Rules =>
  withKeys(
    rules,
    rules.criteria.map(({ label }) => keyOfNamesake(before, label)),
  );

/** Overall ties add a criterion up by its key, so a scorecard that starts afresh shares the keys of the rules' names. */
export const withKeysOf = <Held extends { scorecard?: Scorecard }>(rules: Scorecard, category: Held): Held =>
  category.scorecard ? { ...category, scorecard: withFittingKeys(category.scorecard, rules) } : category;
