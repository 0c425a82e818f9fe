import { remember } from '../../base/remember';
import { isSameCard } from '../entries';
import { findById, takesVotes } from '../lookup';
import { distinctName } from '../teams/namesakes';
import type { Contest, EntryRef, Ruling } from '../types';
import { namesIn } from './names';
import type { CardFact, Change, Happening, HistoryEvent, NamedBox, Stamp } from './types';

type PlacedCard = CardFact & EntryRef;

/** In a vote, where a turn-in number beside the count would give the team away. */
interface NamedTeam {
  readonly category: string;
  readonly team: string;
}

export type NamedEntry = NamedBox | NamedTeam;

/** A line that is only ever derived from the changes, and so is never stored. */
export type EntryHappening = { readonly box: NamedEntry } & (
  | { readonly kind: 'ruling'; readonly ruling: Ruling | null; readonly lifted?: Ruling }
  | { readonly kind: 'reason'; readonly ruling: Ruling }
  | { readonly kind: 'count'; readonly before?: number; readonly after?: number }
  | { readonly kind: 'arrival'; readonly arrivedAt: string; readonly undone: boolean }
);

export type HistoryLine = HistoryEvent | (EntryHappening & Pick<Stamp, 'id' | 'at' | 'by'>);

function namerFor(contest: Contest) {
  const { box, card } = namesIn(contest);
  const voted = (ref: EntryRef): NamedTeam => {
    const team = findById(contest.teams, ref.teamId);
    return { category: box(ref).category, team: team ? distinctName(contest.teams, team) : 'a removed team' };
  };
  const entry = (ref: EntryRef): NamedEntry =>
    takesVotes(findById(contest.categories, ref.categoryId) ?? {}) ? voted(ref) : box(ref);
  return { box, card, voted, entry };
}

type Namer = ReturnType<typeof namerFor>;

/** Being set aside is told with the rule change, and an average's values are no doing of anyone's. */
function readsAlike(a: PlacedCard, b: PlacedCard): boolean {
  const scoresOf = ({ averaged, values, saved }: PlacedCard) => JSON.stringify([averaged || values, saved]);
  return isSameCard(a, b) && scoresOf(a) === scoresOf(b);
}

const scopeOf = (ruling: Ruling) => JSON.stringify(ruling.kind === 'penalty' ? ruling.criteria : ruling.kind);

function withdrawalOf(was: Change | undefined, name: Namer): Happening | EntryHappening | false {
  if (was?.kind === 'ruling') return { kind: 'ruling', box: name.entry(was), ruling: null, lifted: was.ruling };
  if (was?.kind === 'count') return { kind: 'count', box: name.voted(was), before: was.count };
  if (was?.kind === 'arrival') return { kind: 'arrival', box: name.box(was), arrivedAt: was.arrivedAt, undone: true };
  return was?.kind === 'card' && { kind: 'card', cardId: was.cardId, before: name.card(was), after: null };
}

function happeningOf(change: Change, was: Change | undefined, name: Namer): Happening | EntryHappening | false {
  if (change.kind === 'note') return change.note;
  if (change.kind === 'withdrawal') return !change.silent && withdrawalOf(was, name);
  if (change.kind === 'ruling') {
    const { ruling } = change;
    const old = was?.kind === 'ruling' && was.ruling;
    const isReworded = old && scopeOf(old) === scopeOf(ruling) && old.reason !== ruling.reason;
    const box = name.entry(change);
    return isReworded ? { kind: 'reason', box, ruling } : { kind: 'ruling', box, ruling };
  }
  if (change.kind === 'count') {
    const before = was?.kind === 'count' ? was.count : undefined;
    return { kind: 'count', box: name.voted(change), before, after: change.count };
  }
  // A first check-in is no news either. A second is, since it gives the box another time.
  if (change.kind === 'arrival') {
    return was !== undefined && { kind: 'arrival', box: name.box(change), arrivedAt: change.arrivedAt, undone: false };
  }
  if (change.kind !== 'card') return false;
  const before = was?.kind === 'card' ? was : null;
  // A keyed card's first Save is no news. An average is, and so is a card's return after a deletion.
  const isNews = before ? !readsAlike(before, change) : change.averaged || was !== undefined;
  return (
    isNews && { kind: 'card', cardId: change.cardId, before: before && name.card(before), after: name.card(change) }
  );
}

/** The lines of History, oldest first. */
export const historyOf = remember((contest: Contest): readonly HistoryLine[] => {
  const name = namerFor(contest);
  return contest.changes.flatMap((change) => {
    const [replaced] = change.replaces;
    const was = replaced === undefined ? undefined : findById(contest.changes, replaced);
    const happening = !change.inherited && happeningOf(change, was, name);
    return happening ? { ...happening, id: change.id, at: change.at, ...(change.by && { by: change.by }) } : [];
  });
});
