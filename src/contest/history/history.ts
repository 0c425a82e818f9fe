import { remember } from '../../base/remember';
import { changedEntries, type EntryDifference, rulesChanged } from '../differences';
import { isSameCard } from '../entries';
import { categoryOf, findById, judgeOf, teamOf } from '../lookup';
import { scoringHasStarted } from '../progress';
import { numbersAreOnPaper } from '../teams/turnInNumbers';
import type { Card, CardRef, Contest, EntryRef, HistoryEvent, LoggedBox, LoggedCard, Milestone } from '../types';

type PlacedCard = Card & CardRef;

interface Comparison {
  readonly before: Contest;
  readonly after: Contest;
  readonly at: string;
  readonly entries: readonly EntryDifference[];
  /** The cards of those entries, each as it was and as it is. */
  readonly cards: readonly { readonly id: string; readonly was?: PlacedCard; readonly is?: PlacedCard }[];
}

function compare(before: Contest, after: Contest, at: string): Comparison {
  const entries = changedEntries(before, after);
  const cardsOf = (side: 'before' | 'after') =>
    new Map(
      entries.flatMap(({ categoryId, teamId, [side]: entry }) =>
        entry.cards.map((card) => [card.id, { ...card, categoryId, teamId }] as const),
      ),
    );
  const [was, is] = [cardsOf('before'), cardsOf('after')];
  const cards = [...new Set([...was.keys(), ...is.keys()])].map((id) => ({ id, was: was.get(id), is: is.get(id) }));
  return { before, after, at, entries, cards };
}

const loggedBox = (contest: Contest, { categoryId, teamId }: EntryRef): LoggedBox => ({
  category: categoryOf(contest, categoryId).name,
  turnInNumber: teamOf(contest, teamId).turnInNumber,
});

function loggedCard(contest: Contest, card: PlacedCard | undefined): LoggedCard | null {
  if (!card) return null;
  const { table, seat } = judgeOf(contest, card.judgeId);
  return { ...loggedBox(contest, card), table, seat, values: card.values, ...(card.averaged && { averaged: true }) };
}

const loggedCardIds = remember(
  (history: readonly HistoryEvent[]) =>
    new Set(history.flatMap((event) => (event.kind === 'card' ? event.cardId : []))),
);

const sameText = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

const readsAlike = (a: PlacedCard, b: PlacedCard) =>
  isSameCard(a, b) && sameText([a.values, a.averaged, a.saved], [b.values, b.averaged, b.saved]);

function cardEvents({ before, after, at, cards }: Comparison): HistoryEvent[] {
  return cards.flatMap(({ id, was, is }) => {
    // A keyed card's first Save is no change to it. An average is, and so is a card's return after a deletion.
    const isNews = was ? !is || !readsAlike(was, is) : is?.averaged || loggedCardIds(before.history).has(id);
    return isNews
      ? { kind: 'card', at, cardId: id, before: loggedCard(before, was), after: loggedCard(after, is) }
      : [];
  });
}

function rulingEvents({ before, after, at, entries }: Comparison): HistoryEvent[] {
  return entries.flatMap((change) => {
    const [was, is] = [change.before.rulings, change.after.rulings];
    const lifted = was.filter(({ kind }) => !is.some((ruling) => ruling.kind === kind));
    const made = is.filter((ruling) => !was.some((old) => sameText(old, ruling)));
    return [
      ...lifted.map((old) => ({ box: loggedBox(before, change), ruling: null, lifted: old })),
      ...made.map((ruling) => ({ box: loggedBox(after, change), ruling })),
    ].map((event) => ({ kind: 'ruling', at, ...event }));
  });
}

/** Each distinct change of a number, among the records that are on both sides. */
function changedNumbers<Item extends { id: string }>(
  was: readonly Item[],
  is: readonly Item[],
  of: (item: Item) => number,
) {
  if (was === is) return [];
  const pairs = was.map((item) => [of(item), of(findById(is, item.id) ?? item)] as const);
  return [...new Map(pairs.filter(([from, to]) => from !== to).map((pair) => [pair.join(), pair])).values()];
}

/** Not logged before there is paper to disagree with, when the log would only give a shuffle away. */
function numberEvents({ before, after, at }: Comparison): HistoryEvent[] {
  const events = [
    { kind: 'renumbered', at, numbers: changedNumbers(before.teams, after.teams, (team) => team.turnInNumber) },
    { kind: 'reseated', at, numbers: changedNumbers(before.judges, after.judges, (judge) => judge.seat) },
  ] as const;
  return events.filter(({ numbers }) => numbers.length > 0 && numbersAreOnPaper(before));
}

/** One line stands for all the cards that a rule change sets aside, since there may be thousands. */
function ruleEvents({ before, after, at, cards }: Comparison): HistoryEvent[] {
  const turned = cards.filter(({ was, is }) => was && is && was.surplus !== is.surplus);
  if (!rulesChanged(before, after) || !scoringHasStarted(before)) return [];
  const setAside = turned.filter(({ is }) => is?.surplus).length;
  return [{ kind: 'rulesChanged', at, setAside, countedAgain: turned.length - setAside }];
}

const lockEvents = ({ before, after, at }: Comparison): HistoryEvent[] =>
  before.finalized === after.finalized ? [] : [{ kind: after.finalized ? 'finalized' : 'reopened', at }];

/** Logs what an edit did by comparing its two sides, so that no edit can forget to. */
export function withHistory(before: Contest, after: Contest, at: string): Contest {
  const comparison = compare(before, after, at);
  const events = [ruleEvents, numberEvents, cardEvents, rulingEvents, lockEvents].flatMap((find) => find(comparison));
  return { ...after, updatedAt: at, history: events.length > 0 ? [...before.history, ...events] : before.history };
}

/** Logs what no comparison can show, because the whole contest came back or took another's place. */
export const withEvent = (contest: Contest, kind: Milestone, at: string): Contest => ({
  ...contest,
  history: [...contest.history, { kind, at }],
});
