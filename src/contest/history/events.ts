import { remember } from '../../base/remember';
import { isSameCard } from '../entries';
import { findById } from '../lookup';
import type { Contest, EntryRef } from '../types';
import type { CardFact, Change, Happening, HistoryEvent, NamedBox, NamedCard } from './types';

type PlacedCard = CardFact & EntryRef;

/** Names things as they are now called, or as they were when they were removed. */
function namerFor(contest: Contest) {
  const removals = contest.changes.filter((change) => change.kind === 'removal');
  const categories = [...removals.flatMap((each) => each.categories), ...contest.categories];
  const teams = [...removals.flatMap((each) => each.teams), ...contest.teams];
  const judges = [...removals.flatMap((each) => each.judges), ...contest.judges];
  const box = ({ categoryId, teamId }: EntryRef): NamedBox => ({
    category: findById(categories, categoryId)?.name ?? 'Removed category',
    turnInNumber: findById(teams, teamId)?.turnInNumber ?? 0,
  });
  const card = (fact: PlacedCard): NamedCard => {
    const { table = 0, seat = 0 } = findById(judges, fact.judgeId) ?? {};
    return { ...box(fact), table, seat, values: fact.values ?? {}, averaged: fact.averaged };
  };
  return { box, card };
}

/** Being set aside is told with the rule change, and an average's values are no doing of anyone's. */
function readsAlike(a: PlacedCard, b: PlacedCard): boolean {
  const scoresOf = ({ averaged, values, saved }: PlacedCard) => JSON.stringify([averaged || values, saved]);
  return isSameCard(a, b) && scoresOf(a) === scoresOf(b);
}

function happeningOf(change: Change, was: Change | undefined, name: ReturnType<typeof namerFor>): Happening | false {
  if (change.kind === 'note') return change.note;
  if (change.kind === 'ruling') return { kind: 'ruling', box: name.box(change), ruling: change.ruling };
  if (change.kind === 'withdrawal') {
    if (was?.kind === 'ruling') return { kind: 'ruling', box: name.box(was), ruling: null, lifted: was.ruling };
    return was?.kind === 'card' && { kind: 'card', cardId: was.cardId, before: name.card(was), after: null };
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
export const historyOf = remember((contest: Contest): readonly HistoryEvent[] => {
  const name = namerFor(contest);
  return contest.changes.flatMap((change) => {
    const [replaced] = change.replaces;
    const was = replaced === undefined ? undefined : findById(contest.changes, replaced);
    const happening = !change.inherited && happeningOf(change, was, name);
    return happening ? { ...happening, id: change.id, at: change.at } : [];
  });
});
