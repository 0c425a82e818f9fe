import { z } from 'zod';

import { shifted } from '../../base/lists';
import { Refusal } from '../../base/refusal';
import { NOT_ENTERED, withoutRuling, withRuling } from '../cards/rulings';
import { entryOf, isEntered, withEntries } from '../entries';
import { uniqueNameField } from '../fields';
import { findById } from '../lookup';
import { scoringHasStarted } from '../progress';
import type { Category, Contest } from '../types';

export const CATEGORY_LOCK_NOTICE = 'Categories lock when the first card is saved.';

export const categoryFormSchema = ({ categories }: Contest, categoryId: string) =>
  z.object({
    name: uniqueNameField(
      categories.filter(({ id }) => id !== categoryId),
      'Another category has this name.',
    ),
    countsForOverall: z.boolean(),
    entrants: z.array(z.string()),
  });

function withCategories(contest: Contest, categories: readonly Category[]): Contest {
  if (scoringHasStarted(contest)) throw new Refusal('Categories are locked', CATEGORY_LOCK_NOTICE);
  return { ...contest, categories };
}

/** Adds a category at the end, or changes the one with its id. */
export function putCategory(contest: Contest, category: Category): Contest {
  const old = findById(contest.categories, category.id);
  if (!old) return withCategories(contest, [...contest.categories, category]);
  return withCategories(
    contest,
    contest.categories.map((each) => (each === old ? category : each)),
  );
}

export const moveCategory = (contest: Contest, index: number, by: -1 | 1): Contest =>
  withCategories(contest, shifted(contest.categories, index, by));

export function removeCategory(contest: Contest, categoryId: string): Contest {
  const kept = withCategories(
    contest,
    contest.categories.filter(({ id }) => id !== categoryId),
  );
  return { ...kept, entries: new Map([...contest.entries].filter(([id]) => id !== categoryId)) };
}

export const countAllOverall = (contest: Contest): Contest =>
  withCategories(
    contest,
    contest.categories.map((category) => ({ ...category, countsForOverall: true })),
  );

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
