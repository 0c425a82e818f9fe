import { groupedBy } from '../../base/lists';
import { isSameCard } from '../entries';
import { namesIn } from '../history/names';
import { subjectOf } from '../history/subjects';
import type { CardChange, EntryChange } from '../history/types';
import { judgeAt } from '../judges/seating';
import { findById, rulesOf } from '../lookup';
import { teamNumbered } from '../teams/teamEdits';
import type { CardRef, Contest } from '../types';
import { areRivals, cardsAmong, hasPlace, versionOf } from './find';
import type { Conflict } from './types';

export interface Kept {
  readonly change: EntryChange;
  /** Where a card goes, if not where it is. */
  readonly to?: CardRef;
}

/** One way to settle a conflict. */
export interface Resolution {
  /**
   * `version`: one card, ruling or count, as `shown` has it. `table`: one table's cards. `without`: all but one card.
   * `keep`: the cards, where they are. `move`: the cards, at the box that now has their number. `none`: nothing.
   */
  readonly kind: 'version' | 'table' | 'without' | 'keep' | 'move' | 'none';
  /** The changes that the choice is about. */
  readonly shown: readonly EntryChange[];
  readonly kept: readonly Kept[];
  /** Everything that it puts an end to, whether or not that is then stated afresh. */
  readonly ended: readonly EntryChange[];
}

const groupsOf = <Item>(items: readonly Item[], keyOf: (item: Item) => unknown) => [
  ...groupedBy(items, keyOf).values(),
];

const asIs = (changes: readonly EntryChange[]): Kept[] => changes.map((change) => ({ change }));

/** Keeps nothing, so that the cards can be keyed again from the paper. */
export const discarding = ({ changes }: Conflict): Resolution => ({
  kind: 'none',
  shown: [],
  kept: [],
  ended: changes,
});

function versions(contest: Contest, conflict: Conflict): Resolution[] {
  const { changes } = conflict;
  const keys = rulesOf(contest, conflict).criteria.map(({ key }) => key);
  const canStand = (change: EntryChange) =>
    change.kind !== 'withdrawal' &&
    (change.kind !== 'ruling' ||
      change.ruling.kind !== 'penalty' ||
      change.ruling.criteria.every((key) => keys.includes(key)));
  // A card that disputes only some other version is left for the next question.
  const rivalsOf = (shown: readonly EntryChange[]) =>
    conflict.kind === 'card' ? changes.filter((change) => shown.some((each) => areRivals(each, change))) : changes;
  const standing = groupsOf(changes.filter(canStand), versionOf).map((shown): Resolution => ({
    kind: 'version',
    shown,
    kept: asIs(shown.slice(0, 1)),
    ended: rivalsOf(shown),
  }));
  const gone = changes.filter((change) => !canStand(change));
  const deletions = gone.filter(({ kind }) => kind === 'withdrawal');
  return gone.length > 0
    ? [...standing, { kind: 'none', shown: deletions, kept: [], ended: rivalsOf(gone) }]
    : standing;
}

const onePerSeat = (cards: readonly CardChange[]) =>
  groupsOf(cards, ({ judgeId }) => judgeId).flatMap((twins) => twins.slice(0, 1));

function fewerCards(contest: Contest, { changes }: Conflict): Resolution[] {
  const { card: named } = namesIn(contest);
  const cards = cardsAmong(changes).sort((a, b) => named(a).table - named(b).table || named(a).seat - named(b).seat);
  const tables = groupsOf(cards, (card) => named(card).table);
  if (tables.length > 1) {
    return tables.map((shown) => ({ kind: 'table', shown, kept: asIs(onePerSeat(shown)), ended: changes }));
  }
  return groupsOf(cards, ({ judgeId }) => judgeId).map((shown) => ({
    kind: 'without',
    shown,
    kept: asIs(onePerSeat(cards.filter((card) => !shown.includes(card)))),
    ended: changes,
  }));
}

/** The number that the cards' keyer saw. */
export const numberKeyedAs = (contest: Contest, conflict: Conflict): number =>
  conflict.changes.find((change) => change.kind === 'doubt')?.turnInNumber ??
  cardsAmong(conflict.changes)[0]?.under?.turnInNumber ??
  namesIn(contest).box(conflict).turnInNumber;

/** The place that the paper names, in today's setup: the box with its number, and the judge in its seat. */
function placeByPaper(contest: Contest, card: CardChange, turnInNumber: number): CardRef {
  const named = namesIn(contest).card(card);
  const sameName = contest.categories.find(({ name }) => name === named.category);
  return {
    categoryId: (findById(contest.categories, card.categoryId) ?? sameName)?.id ?? '',
    teamId: teamNumbered(contest, turnInNumber)?.id ?? '',
    judgeId: (findById(contest.judges, card.judgeId) ?? judgeAt(contest, named))?.id ?? '',
  };
}

function underThisSetup(contest: Contest, conflict: Conflict): Resolution[] {
  const shown = cardsAmong(conflict.changes);
  const number = numberKeyedAs(contest, conflict);
  const cards = groupsOf(shown, subjectOf).flatMap((each) => each.slice(0, 1));
  const moved = cards.map((change) => ({ change, to: placeByPaper(contest, change, number) }));
  const canMove =
    moved.every(({ to }) => hasPlace(contest, to)) && moved.some(({ change, to }) => !isSameCard(change, to));
  const ended = conflict.changes;
  return [
    ...(canMove ? [{ kind: 'move', shown, kept: moved, ended } as const] : []),
    ...(conflict.kind === 'removed' ? [] : [{ kind: 'keep', shown, kept: asIs(cards), ended } as const]),
    discarding(conflict),
  ];
}

export function resolutionsOf(contest: Contest, conflict: Conflict): Resolution[] {
  if (conflict.kind === 'card' || conflict.kind === 'ruling') return versions(contest, conflict);
  return conflict.kind === 'tooMany' ? fewerCards(contest, conflict) : underThisSetup(contest, conflict);
}
