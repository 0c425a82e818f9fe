import { formatClock, onItsOwnClock } from '../../text/clock';
import { countOf, formatCount, listOf } from '../../text/wording';
import type { Absence, CardValues, Contest, RuleSet, Ruling } from '../types';
import type { EntryHappening, NamedEntry } from './events';
import type { Happening, NamedCard } from './types';

export interface Account {
  readonly title: string;
  readonly lines: readonly string[];
}

type Labels = Pick<RuleSet, 'criteria'>;

// An earlier card may hold a criterion that the rules have since lost.
const labelOf = (key: string, { criteria }: Labels) =>
  (criteria.find((criterion) => criterion.key === key)?.label ?? key).toLowerCase();

export const ABSENCE_LABELS: Record<Absence['kind'], string> = {
  noTurnIn: 'No turn-in',
  disqualified: 'Disqualified',
  notEntered: 'Not entered',
};

export function describeRuling(ruling: Ruling, rules: Labels): string {
  if (ruling.kind !== 'penalty') return ABSENCE_LABELS[ruling.kind];
  return `Penalty on ${listOf(ruling.criteria.map((key) => labelOf(key, rules)))}`;
}

/** "taste 8 to 7" for each score that differs. */
const describeChanges = (before: CardValues, after: CardValues, rules: Labels): string =>
  Object.keys({ ...after, ...before })
    .filter((key) => before[key] !== after[key])
    .map((key) => `${labelOf(key, rules)} ${before[key] ?? 'blank'} to ${after[key] ?? 'blank'}`)
    .join(', ');

const boxOf = (entry: NamedEntry) => `${entry.category}, ${'team' in entry ? entry.team : `box ${entry.turnInNumber}`}`;
const placeOf = (card: NamedCard) => `${boxOf(card)}, table ${card.table}, seat ${card.seat}`;

function describeCardEvent(before: NamedCard | null, after: NamedCard | null, rules: Labels): Account {
  const scoresOf = ({ values, averaged }: NamedCard) => {
    const scores = Object.entries(values).map(([key, value]) => `${labelOf(key, rules)} ${value}`);
    return `Scores: ${averaged && scores.length === 0 ? 'the average of the other cards' : scores.join(', ')}`;
  };
  if (!before || !after) {
    const lines = [before, after].flatMap((card) => (card ? [placeOf(card), scoresOf(card)] : []));
    const arrival = after?.averaged ? 'Lost card averaged' : 'Card restored';
    return { title: before ? 'Card deleted' : arrival, lines };
  }
  const changes = !before.averaged && !after.averaged && describeChanges(before.values, after.values, rules);
  const scores = changes ? `Scores: ${changes}` : scoresOf(after);
  const keyed = before.averaged ? 'Card keyed in place of its average' : 'Card changed';
  return placeOf(before) === placeOf(after)
    ? { title: after.averaged ? 'Average updated' : keyed, lines: [placeOf(after), scores] }
    : { title: 'Card moved', lines: [`From ${placeOf(before)}`, `To ${placeOf(after)}`, scores] };
}

const MILESTONES = {
  finalized: 'Contest finalized',
  reopened: 'Contest reopened',
  restored: 'Contest restored',
  replaced: 'Contest replaced from a file',
};

const NUMBERS = {
  renumbered: { title: 'Boxes renumbered', subject: 'Box' },
  reseated: { title: 'Seats renumbered', subject: 'Seat' },
};

const reasonLine = (ruling: Ruling | null) => (ruling?.reason ? [`Reason: ${ruling.reason}`] : []);

function describeCount(before?: number, after?: number): Account {
  const title = before === undefined ? 'Count keyed' : after === undefined ? 'Count cleared' : 'Count changed';
  const figures = [before, after].filter((count) => count !== undefined).map(formatCount);
  return { title, lines: [`Count: ${figures.join(' to ')}`] };
}

/** Two scorecards may call one key by different names, so the event's own category is asked first. */
function labelsFor(event: Happening | EntryHappening, contest: Contest): Labels {
  const named = 'box' in event ? event.box : event.kind === 'card' ? (event.after ?? event.before) : null;
  const own = contest.categories.find(({ name }) => name === named?.category)?.scorecard;
  const scorecards = [own, contest.rules, ...contest.categories.map(({ scorecard }) => scorecard)];
  return { criteria: scorecards.flatMap((scorecard) => scorecard?.criteria ?? []) };
}

export function describeEvent(event: Happening | EntryHappening, contest: Contest, locale = 'en-US'): Account {
  const rules = labelsFor(event, contest);
  switch (event.kind) {
    case 'card':
      return describeCardEvent(event.before, event.after, rules);
    case 'ruling': {
      const lifted = event.lifted ? [describeRuling(event.lifted, rules)] : [];
      const title = event.ruling ? describeRuling(event.ruling, rules) : 'Ruling undone';
      return { title, lines: [boxOf(event.box), ...lifted, ...reasonLine(event.ruling)] };
    }
    case 'reason': {
      const { box, ruling } = event;
      const title = ruling.reason ? 'Reason given' : 'Reason removed';
      return { title, lines: [boxOf(box), describeRuling(ruling, rules), ...reasonLine(ruling)] };
    }
    case 'count': {
      const { title, lines } = describeCount(event.before, event.after);
      return { title, lines: [boxOf(event.box), ...lines] };
    }
    case 'arrival': {
      const lines = [boxOf(event.box), `Arrived at ${formatClock(onItsOwnClock(event.arrivedAt), locale, 'seconds')}`];
      return { title: event.undone ? 'Check-in undone' : 'Checked in again', lines };
    }
    case 'settled':
      return { title: 'Conflict settled', lines: [boxOf(event.box)] };
    case 'renumbered':
    case 'reseated': {
      const { title, subject } = NUMBERS[event.kind];
      return { title, lines: [`${subject} ${event.numbers.map(([from, to]) => `${from} to ${to}`).join(', ')}`] };
    }
    case 'rulesChanged': {
      const line = (cards = 0, fate: string) => (cards > 0 ? [`${countOf(cards, 'card')} ${fate}`] : []);
      return {
        title: event.categories ? `Rules changed for ${listOf(event.categories)}` : 'Rules changed',
        lines: [...line(event.setAside, 'set aside'), ...line(event.countedAgain, 'counted again')],
      };
    }
    default:
      return { title: MILESTONES[event.kind], lines: [] };
  }
}
