import { remember } from '../../base/remember';
import { countOf, formatCount, listOf } from '../../text/wording';
import { phoneName } from '../crew/crew';
import { namesIn } from '../history/names';
import type { CardChange, EntryChange, NamedBox } from '../history/types';
import { describeRuling } from '../history/wording';
import { findById, rulesOf } from '../lookup';
import { distinctName } from '../teams/namesakes';
import type { Contest } from '../types';
import { conflictsOf } from './disputed';
import { cardsAmong, isOverVote } from './find';
import { numberKeyedAs, type Resolution } from './resolutions';
import type { Conflict } from './types';

/** Where a conflict is. It has a table and a seat where it is one card's. */
export interface ConflictPlace extends NamedBox {
  readonly table?: number;
  readonly seat?: number;
}

export function placeOf(contest: Contest, conflict: Conflict): ConflictPlace {
  const { box, card } = namesIn(contest);
  const cards = cardsAmong(conflict.changes);
  const { category, turnInNumber } = box(conflict);
  const place = {
    category,
    turnInNumber: conflict.kind === 'removed' ? numberKeyedAs(contest, conflict) : turnInNumber,
  };
  const isOneCard = conflict.kind === 'card' || cards.length === 1;
  const { table, seat } = (isOneCard && cards[0] && card(cards[0])) || {};
  return seat ? { ...place, table, seat } : place;
}

export const describePlace = ({ category, turnInNumber, table, seat }: ConflictPlace): string =>
  `${category}, box ${turnInNumber}${seat ? `, table ${table}, seat ${seat}` : ''}`;

/** A vote names its team, since a turn-in number beside the count would give the team away. */
export function conflictTitle(contest: Contest, conflict: Conflict): string {
  const team = isOverVote(contest, conflict) && findById(contest.teams, conflict.teamId);
  const place = placeOf(contest, conflict);
  return team ? `${place.category}, ${distinctName(contest.teams, team)}` : describePlace(place);
}

/** In the order of the paper: by category, box, table and seat. */
export const conflictsInOrder = remember((contest: Contest): Conflict[] => {
  const position = ({ categoryId }: Conflict) => contest.categories.findIndex(({ id }) => id === categoryId);
  return conflictsOf(contest)
    .map((conflict) => ({ conflict, order: position(conflict), table: 0, seat: 0, ...placeOf(contest, conflict) }))
    .sort((a, b) => a.order - b.order || a.turnInNumber - b.turnInNumber || a.table - b.table || a.seat - b.seat)
    .map(({ conflict }) => conflict);
});

/** Rulings and counts are the lead's to settle, and a helper is not shown them. */
export const conflictsShown = (contest: Contest): Conflict[] =>
  conflictsInOrder(contest).filter(({ kind }) => kind !== 'ruling' || !contest.isHelperCopy);

export function explainConflict(contest: Contest, conflict: Conflict): string {
  const cards = countOf(cardsAmong(conflict.changes).length, 'card was', 'cards were');
  switch (conflict.kind) {
    case 'card':
      return 'The phones disagree. Tap what the paper says.';
    case 'ruling':
      return 'Two copies of the contest disagree. Tap what stands.';
    case 'tooMany':
      return `${cards} keyed, and a box takes ${rulesOf(contest, conflict).judgesPerEntry}.`;
    case 'renumbered':
      return `${cards} keyed as box ${numberKeyedAs(contest, conflict)}, before this team’s number changed.`;
    case 'criteria':
      return `${cards} keyed before the criteria changed.`;
    case 'seat':
      return `${cards} keyed for a seat that has stopped scoring.`;
    case 'removed':
      return `${cards} keyed for a team, judge or category that the contest does not have. If it belongs, add it on the lead phone first.`;
  }
}

/** The phones that made some changes. Copies of a contest that had no helpers name none. */
export const phonesBehind = (contest: Contest, changes: readonly EntryChange[]): string | undefined =>
  contest.crew && listOf([...new Set(changes.map(({ by }) => phoneName(contest, by)))]);

/** A card's scores in the order of its criteria, then any that the rules no longer ask for. */
export function scoresOn(contest: Contest, card: CardChange): { label: string; value: number }[] {
  const { criteria } = rulesOf(contest, card);
  const values = card.values ?? {};
  return [...new Set([...criteria.map(({ key }) => key), ...Object.keys(values)])].flatMap((key) => {
    const value = values[key];
    return value === undefined ? [] : { label: criteria.find((each) => each.key === key)?.label ?? key, value };
  });
}

function describeVersion(contest: Contest, change: EntryChange): string {
  if (change.kind === 'ruling') return describeRuling(change.ruling, rulesOf(contest, change));
  if (change.kind !== 'card') return change.kind === 'count' ? formatCount(change.count) : '';
  if (change.averaged) return 'Lost card, averaged';
  const scores = scoresOn(contest, change).map(({ label, value }) => `${label} ${value}`);
  return scores.join(', ') + (change.saved && !change.surplus ? '' : ' (does not count)');
}

export function describeResolution(contest: Contest, conflict: Conflict, { kind, shown }: Resolution): string {
  const [first] = shown;
  const { table, seat } = (first?.kind === 'card' && namesIn(contest).card(first)) || {};
  switch (kind) {
    case 'version':
      return first ? describeVersion(contest, first) : '';
    case 'table':
      return `Keep only table ${table}’s cards`;
    case 'without':
      return `Delete seat ${seat}’s card`;
    case 'move':
      return `Put on today’s box ${numberKeyedAs(contest, conflict)}`;
    case 'keep':
      return conflict.kind === 'seat' ? 'Set aside' : `Keep on box ${namesIn(contest).box(conflict).turnInNumber}`;
    case 'none':
      return conflict.kind === 'ruling' ? 'None' : conflict.kind === 'card' ? 'Deleted' : 'Delete';
  }
}
