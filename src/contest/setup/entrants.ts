import { NOT_ENTERED, withoutRuling, withRuling } from '../cards/rulings';
import { BLANK_ENTRY, entryOf, isEntered, withEntries } from '../entries';
import { findById } from '../lookup';
import type { Contest, Entry } from '../types';

/** The ids of the teams that enter a category: all but those ruled Not entered. */
export const entrantsOf = (contest: Contest, categoryId: string): string[] =>
  contest.teams.map(({ id }) => id).filter((teamId) => isEntered(entryOf(contest, { categoryId, teamId })));

/** Rules every other team Not entered. Cards and penalties are left alone. */
export function setEntrants(contest: Contest, categoryId: string, teamIds: readonly string[]): Contest {
  const entrants = new Set(teamIds);
  const changes = contest.teams.flatMap(({ id: teamId }) => {
    const entry = entryOf(contest, { categoryId, teamId });
    const enters = entrants.has(teamId);
    if (enters === isEntered(entry)) return [];
    return [
      { categoryId, teamId, entry: enters ? withoutRuling(entry, 'notEntered') : withRuling(entry, NOT_ENTERED) },
    ];
  });
  return withEntries(contest, changes);
}

/** Why a tick may not change, since a stray tap must not take a score or a ruling out of the results. */
export function settledBy(entry: Entry): string | undefined {
  if (!isEntered(entry)) return undefined;
  if (entry.cards.length > 0 || entry.count !== undefined) return 'already scored';
  return entry.rulings.length > 0 ? 'has a ruling' : undefined;
}

/** A side category that most teams stay out of is one that a team signs up for. */
export const takesLatecomers = (countsForOverall: boolean, entrants: number, teams: number): boolean =>
  countsForOverall || entrants * 2 >= teams;

/** Rules the teams that `after` adds Not entered in each side category that most teams stay out of. */
export function withLatecomersEntered(before: Contest, after: Contest): Contest {
  const latecomers = after.teams.filter(({ id }) => !findById(before.teams, id));
  const stayingOut = before.categories
    .filter(
      ({ id, countsForOverall }) =>
        !takesLatecomers(countsForOverall, entrantsOf(before, id).length, before.teams.length),
    )
    .flatMap(({ id: categoryId }) =>
      latecomers.map(({ id: teamId }) => ({ categoryId, teamId, entry: withRuling(BLANK_ENTRY, NOT_ENTERED) })),
    );
  return withEntries(after, stayingOut);
}
