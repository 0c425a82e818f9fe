import type { CardValues, HistoryEvent, LoggedBox, LoggedCard, RuleSet, Ruling } from './types';
import { listOf } from './wording';

export interface Account {
  readonly title: string;
  readonly lines: readonly string[];
}

// A logged card may hold a criterion that the rules have since lost.
const labelOf = (key: string, { criteria }: RuleSet) =>
  (criteria.find((criterion) => criterion.key === key)?.label ?? key).toLowerCase();

export function describeRuling(ruling: Ruling, rules: RuleSet): string {
  if (ruling.kind === 'noTurnIn') return 'No turn-in';
  return `Penalty on ${listOf(ruling.criteria.map((key) => labelOf(key, rules)))}`;
}

/** "taste 8 to 7" for each score that differs. */
const describeChanges = (before: CardValues, after: CardValues, rules: RuleSet): string =>
  Object.keys({ ...after, ...before })
    .filter((key) => before[key] !== after[key])
    .map((key) => `${labelOf(key, rules)} ${before[key] ?? 'blank'} to ${after[key] ?? 'blank'}`)
    .join(', ');

const boxOf = ({ category, turnInNumber }: LoggedBox) => `${category}, box ${turnInNumber}`;
const placeOf = (card: LoggedCard) => `${boxOf(card)}, table ${card.table}, seat ${card.seat}`;

function describeCardEvent(before: LoggedCard | null, after: LoggedCard | null, rules: RuleSet): Account {
  const scoresOf = ({ values }: LoggedCard) =>
    `Scores: ${Object.entries(values)
      .map(([key, value]) => `${labelOf(key, rules)} ${value}`)
      .join(', ')}`;
  if (!before || !after) {
    const lines = [before, after].flatMap((card) => (card ? [placeOf(card), scoresOf(card)] : []));
    return { title: before ? 'Card deleted' : 'Card restored', lines };
  }
  const changes = describeChanges(before.values, after.values, rules);
  const scores = changes ? `Scores: ${changes}` : scoresOf(after);
  return placeOf(before) === placeOf(after)
    ? { title: 'Card changed', lines: [placeOf(after), scores] }
    : { title: 'Card moved', lines: [`From ${placeOf(before)}`, `To ${placeOf(after)}`, scores] };
}

const TITLES = { finalized: 'Contest finalized', reopened: 'Contest reopened', rulesChanged: 'Rules changed' };

export function describeEvent(event: HistoryEvent, rules: RuleSet): Account {
  if (event.kind === 'card') return describeCardEvent(event.before, event.after, rules);
  if (event.kind !== 'ruling') return { title: TITLES[event.kind], lines: [] };
  return { title: event.ruling ? describeRuling(event.ruling, rules) : 'Ruling undone', lines: [boxOf(event.box)] };
}
