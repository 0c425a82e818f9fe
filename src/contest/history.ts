import { changedEntries, type EntryChange } from './changes';
import { categoryOf, findById, judgeOf, teamOf } from './lookup';
import { scoringHasStarted } from './progress';
import { scoresAlike } from './rules';
import type { Contest, EntryRef, HistoryEvent, LoggedBox, LoggedCard } from './types';

const loggedBox = (contest: Contest, { categoryId, teamId }: EntryRef): LoggedBox => ({
  category: categoryOf(contest, categoryId).name,
  turnInNumber: teamOf(contest, teamId).turnInNumber,
});

function loggedCards(contest: Contest, changes: readonly EntryChange[], side: 'before' | 'after') {
  const logged = new Map<string, LoggedCard>();
  for (const change of changes) {
    for (const { id, judgeId, values } of change[side].cards) {
      const { table, seat } = judgeOf(contest, judgeId);
      logged.set(id, { ...loggedBox(contest, change), table, seat, values });
    }
  }
  return logged;
}

function cardEvents(before: Contest, after: Contest, changes: readonly EntryChange[], at: string): HistoryEvent[] {
  const was = loggedCards(before, changes, 'before');
  const is = loggedCards(after, changes, 'after');
  const wasDeleted = (cardId: string) =>
    before.history.some((event) => event.kind === 'card' && event.cardId === cardId);

  return [...new Set([...was.keys(), ...is.keys()])].flatMap((cardId) => {
    const event = { kind: 'card', at, cardId, before: was.get(cardId) ?? null, after: is.get(cardId) ?? null } as const;
    // A card's first Save is no change to it; its return after a deletion is.
    const isNews = event.before ? JSON.stringify(event.before) !== JSON.stringify(event.after) : wasDeleted(cardId);
    return isNews ? [event] : [];
  });
}

function rulingEvents(after: Contest, changes: readonly EntryChange[], at: string): HistoryEvent[] {
  return changes
    .filter((change) => change.before.rulings[0] !== change.after.rulings[0])
    .filter(({ categoryId, teamId }) => findById(after.categories, categoryId) && findById(after.teams, teamId))
    .map((change) => ({ kind: 'ruling', at, box: loggedBox(after, change), ruling: change.after.rulings[0] ?? null }));
}

/** Logs what an edit did by comparing its two sides, so that no edit can forget to. */
export function withHistory(before: Contest, after: Contest, at: string): Contest {
  const events: HistoryEvent[] = [];
  if (scoringHasStarted(before)) {
    const changes = changedEntries(before, after);
    events.push(...cardEvents(before, after, changes, at), ...rulingEvents(after, changes, at));
    if (!scoresAlike(before.rules, after.rules)) events.push({ kind: 'rulesChanged', at });
  }
  if (before.finalized !== after.finalized) events.push({ kind: after.finalized ? 'finalized' : 'reopened', at });
  return { ...after, updatedAt: at, history: events.length > 0 ? [...before.history, ...events] : before.history };
}
