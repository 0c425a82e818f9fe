import { addToGroup } from '../../base/lists';
import { textOf } from '../differences';
import { isSameBox, valuesFit } from '../entries';
import { inForceOn, inIdOrder } from '../history/inForce';
import { subjectOf } from '../history/subjects';
import type { CardChange, EntryChange, Fact } from '../history/types';
import { findById, rulesOf, takesVotes } from '../lookup';
import type { CardRef, Contest, EntryRef } from '../types';
import type { Conflict } from './types';

type Changes = readonly EntryChange[];

export const cardsAmong = (changes: Changes): CardChange[] => changes.filter((change) => change.kind === 'card');

function conflictOver(kind: Conflict['kind'], disputed: Changes): Conflict[] {
  const changes = [...disputed].sort(inIdOrder);
  const [first] = [...cardsAmong(changes), ...changes];
  return first ? [{ kind, categoryId: first.categoryId, teamId: first.teamId, changes }] : [];
}

/** Equal for changes that a person would not have to choose between. */
export function versionOf(fact: Fact): string {
  if (fact.kind === 'card') {
    const { categoryId, teamId, judgeId, values, saved, averaged, surplus } = fact;
    return textOf([categoryId, teamId, judgeId, averaged || values, saved, surplus]);
  }
  if (fact.kind !== 'ruling') return fact.kind === 'count' ? String(fact.count) : fact.kind;
  return fact.ruling.kind === 'penalty' ? textOf([...fact.ruling.criteria].sort()) : fact.ruling.kind;
}

const differ = (changes: Changes) => changes.length > 1 && new Set(changes.map(versionOf)).size > 1;

export function hasPlace({ categories, teams, judges }: Contest, { categoryId, teamId, judgeId }: CardRef): boolean {
  const category = findById(categories, categoryId);
  return Boolean(category && !takesVotes(category) && findById(teams, teamId) && findById(judges, judgeId));
}

export const isOverVote = ({ categories }: Contest, { kind, categoryId }: Conflict): boolean =>
  kind === 'ruling' && takesVotes(findById(categories, categoryId) ?? {});

/** One box's cards that were keyed under another setup, together where the cause is the same. */
function setupConflicts(contest: Contest, changes: Changes): Conflict[] {
  const doubts = changes.filter((change) => change.kind === 'doubt');
  if (doubts.length === 0 && changes.every((change) => change.kind !== 'card' || hasPlace(contest, change))) return [];
  const byCause = new Map<string, EntryChange[]>();
  const causes = new Map<string, Conflict['kind']>();
  for (const card of cardsAmong(changes)) {
    const [doubt, ...others] = doubts.filter(({ checked }) => checked === card.id).sort(inIdOrder);
    const cause = hasPlace(contest, card) ? doubt?.cause : 'removed';
    if (!cause) continue;
    const key = `${cause} ${doubt?.turnInNumber ?? card.under?.turnInNumber}`;
    causes.set(key, cause);
    for (const change of doubt ? [card, doubt, ...others] : [card]) addToGroup(byCause, key, change);
  }
  return [...causes].flatMap(([key, cause]) => conflictOver(cause, byCause.get(key) ?? []));
}

/** Two changes are rivals where they are about one card, or put cards in one seat of one box. */
export const areRivals = (a: EntryChange, b: EntryChange): boolean =>
  subjectOf(a) === subjectOf(b) ||
  (a.kind === 'card' && b.kind === 'card' && a.judgeId === b.judgeId && isSameBox(a, b));

/** Whether any card has a second version or shares its seat. Opening a contest asks this of every card. */
function hasRivals(boxes: readonly Changes[]): boolean {
  const [cardIds, judgeIds, withdrawn] = [new Set<string>(), new Set<string>(), new Set<string>()];
  for (const changes of boxes) {
    judgeIds.clear();
    for (const change of changes) {
      if (change.kind === 'withdrawal') withdrawn.add(change.subject);
      if (change.kind !== 'card') continue;
      if (cardIds.has(change.cardId) || judgeIds.has(change.judgeId)) return true;
      cardIds.add(change.cardId);
      judgeIds.add(change.judgeId);
    }
  }
  return withdrawn.size > 0 && cardsAmong(boxes.flat()).some((card) => withdrawn.has(subjectOf(card)));
}

/** A card that was moved on one phone can dispute two boxes, so this looks across all of them. */
function cardConflicts(boxes: readonly Changes[]): Conflict[] {
  if (!hasRivals(boxes)) return [];
  const bySubject = new Map<string, EntryChange[]>();
  const bySeat = new Map<EntryChange, Changes>();
  for (const changes of boxes) {
    const cards = cardsAmong(changes);
    for (const change of changes) {
      if (change.kind === 'card' || change.kind === 'withdrawal') addToGroup(bySubject, subjectOf(change), change);
    }
    for (const card of cards) {
      const seated = cards.filter(({ judgeId }) => judgeId === card.judgeId);
      if (seated.length > 1) bySeat.set(card, seated);
    }
  }
  const seen = new Set<EntryChange>();
  const suspects = [
    ...bySeat.keys(),
    ...[...bySubject.values()].filter(({ length }) => length > 1).flatMap(cardsAmong),
  ];
  return suspects.flatMap((suspect) => {
    if (seen.has(suspect)) return [];
    const group = new Set([suspect]);
    for (const change of group) {
      seen.add(change);
      for (const rival of [...(bySubject.get(subjectOf(change)) ?? []), ...(bySeat.get(change) ?? [])])
        group.add(rival);
    }
    return differ([...group]) ? conflictOver('card', [...group]) : [];
  });
}

function tooMany(contest: Contest, changes: Changes): Conflict[] {
  const cards = cardsAmong(changes);
  const rules = cards[0] && rulesOf(contest, cards[0]);
  if (!rules || cards.length <= rules.judgesPerEntry) return [];
  const counting = cards.filter(
    ({ saved, surplus, values }) => saved && !surplus && (!values || valuesFit(values, rules)),
  );
  const judges = new Set(counting.map(({ judgeId }) => judgeId));
  return judges.size > rules.judgesPerEntry ? conflictOver('tooMany', counting) : [];
}

const topicOf = (change: EntryChange) =>
  change.kind === 'ruling' ? (change.ruling.kind === 'penalty' ? 'penalty' : 'absence') : change.kind;

/** Only the lead rules, but two copies of a contest can each have had one. */
function rulingConflicts(contest: Contest, changes: Changes): Conflict[] {
  const [box] = changes;
  const stated = changes.filter(({ kind }) => kind === 'ruling' || kind === 'count');
  if (!box || stated.length === 0) return [];
  if (!findById(contest.teams, box.teamId) || !findById(contest.categories, box.categoryId)) return [];
  const keys = rulesOf(contest, box).criteria.map(({ key }) => key);
  const isStray = (change: EntryChange) =>
    change.kind === 'ruling' &&
    change.ruling.kind === 'penalty' &&
    change.ruling.criteria.some((key) => !keys.includes(key));
  return [...new Set(stated.map(topicOf))].flatMap((topic) => {
    const versions = stated.filter((change) => topicOf(change) === topic);
    const lifted = changes.filter(
      (change) => change.kind === 'withdrawal' && versions.some((each) => areRivals(each, change)),
    );
    const all = [...versions, ...lifted];
    return differ(all) || versions.some(isStray) ? conflictOver('ruling', all) : [];
  });
}

/** The conflicts on these boxes, which must include every box that one of them reaches. */
export function findConflicts(contest: Contest, refs: readonly EntryRef[]): Conflict[] {
  const found: Conflict[][] = [];
  let boxes = refs.map((ref) => inForceOn(contest, ref));
  /** What one kind of conflict disputes plays no part in the next. */
  const setAside = (conflicts: Conflict[]) => {
    found.push(conflicts);
    const disputed = new Set(conflicts.flatMap(({ changes }) => changes));
    if (disputed.size > 0) boxes = boxes.map((changes) => changes.filter((change) => !disputed.has(change)));
  };
  setAside(boxes.flatMap((changes) => setupConflicts(contest, changes)));
  setAside(cardConflicts(boxes));
  setAside(boxes.flatMap((changes) => [...tooMany(contest, changes), ...rulingConflicts(contest, changes)]));
  return found.flat();
}
