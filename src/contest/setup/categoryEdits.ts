import { shifted } from '../../base/lists';
import { Refusal } from '../../base/refusal';
import { countOf, listOf } from '../../text/wording';
import { withoutRuling } from '../cards/rulings';
import { textOf } from '../differences';
import { BLANK_ENTRY, entryOf, withEntries } from '../entries';
import { categoryOf, findById, takesVotes } from '../lookup';
import { scoringHasStarted } from '../progress';
import { changeScorecard } from '../rules/ruleEdits';
import type { Category, Contest, TurnInWindow } from '../types';
import { entrantsOf, setEntrants } from './entrants';

export const CATEGORY_LOCK_NOTICE = 'Categories lock when the first card is saved.';

function withoutTrays(contest: Contest, categoryId: string): Contest {
  const trays = contest.trays?.filter((tray) => tray.categoryId !== categoryId);
  return trays?.length === contest.trays?.length ? contest : { ...contest, trays };
}

/** Votes have no trays, arrivals or penalties, and boxes have no counts. Who takes part holds for both. */
function withOnlyAbsences(contest: Contest, categoryId: string): Contest {
  const emptied = [...(contest.entries.get(categoryId)?.keys() ?? [])].map((teamId) => {
    const { rulings } = withoutRuling(entryOf(contest, { categoryId, teamId }), 'penalty');
    return { categoryId, teamId, entry: { ...BLANK_ENTRY, rulings } };
  });
  return withoutTrays(withEntries(contest, emptied), categoryId);
}

/** Brings what the contest holds for `old` into line with what the category has become. */
function refitted(contest: Contest, old: Category, next: Category | undefined): Contest {
  if (!next) {
    const entries = new Map([...contest.entries].filter(([id]) => id !== old.id));
    return withoutTrays({ ...contest, entries }, old.id);
  }
  const cleared = takesVotes(old) === takesVotes(next) ? contest : withOnlyAbsences(contest, old.id);
  const rescored = old.scorecard === next.scorecard ? cleared : changeScorecard(cleared, old.id, next.scorecard);
  // A team that stayed out would lose a whole category's points overall.
  const everyone = contest.teams.map(({ id }) => id);
  return next.countsForOverall && !old.countsForOverall ? setEntrants(rescored, old.id, everyone) : rescored;
}

/** The one way that the list changes. A category that is already there is known by its id. */
export function setCategories(contest: Contest, categories: readonly Category[]): Contest {
  if (scoringHasStarted(contest)) throw new Refusal('Categories are locked', CATEGORY_LOCK_NOTICE);
  const fitted = contest.categories.reduce((next, old) => refitted(next, old, findById(categories, old.id)), contest);
  return { ...fitted, categories };
}

/** Adds a category at the end, or changes the one with its id. */
export function putCategory(contest: Contest, category: Category): Contest {
  const old = findById(contest.categories, category.id);
  if (!old) return setCategories(contest, [...contest.categories, category]);
  return setCategories(
    contest,
    contest.categories.map((each) => (each === old ? category : each)),
  );
}

export const moveCategory = (contest: Contest, index: number, by: -1 | 1): Contest =>
  setCategories(contest, shifted(contest.categories, index, by));

export const removeCategory = (contest: Contest, categoryId: string): Contest =>
  setCategories(
    contest,
    contest.categories.filter(({ id }) => id !== categoryId),
  );

export const mayCountOverall = (category: Pick<Category, 'kind' | 'acrossDivisions'>): boolean =>
  !takesVotes(category) && !category.acrossDivisions;

export const countAllOverall = (contest: Contest): Contest =>
  setCategories(
    contest,
    contest.categories.map((category) => ({ ...category, countsForOverall: mayCountOverall(category) })),
  );

/** Never locked: a day that runs late moves its times, and no result hangs on them. */
export function setTurnIn(contest: Contest, categoryId: string, turnIn: TurnInWindow | undefined): Contest {
  if (textOf(categoryOf(contest, categoryId).turnIn) === textOf(turnIn)) return contest;
  const timed = ({ turnIn: _old, ...category }: Category) => ({ ...category, ...(turnIn && { turnIn }) });
  return { ...contest, categories: contest.categories.map((each) => (each.id === categoryId ? timed(each) : each)) };
}

/** "12 counts", for the work that goes when a category is removed or changes its kind. */
export function describeHeld({ entries, trays = [] }: Contest, categoryId: string): string {
  const boxes = [...(entries.get(categoryId)?.values() ?? [])];
  const held = [
    [boxes.filter(({ count }) => count !== undefined).length, 'count'],
    [trays.filter((tray) => tray.categoryId === categoryId).length, 'tray'],
    [boxes.filter(({ arrivedAt }) => arrivedAt !== undefined).length, 'arrival'],
  ] as const;
  return listOf(held.filter(([count]) => count > 0).map(([count, noun]) => countOf(count, noun)));
}

/** What another list of categories would cost, for a form that shows only their names. */
export const describeLosses = (before: Contest, after: Contest): string =>
  before.categories
    .flatMap((old) => {
      const next = findById(after.categories, old.id);
      const held = describeHeld(before, old.id);
      if (!next) return held ? `${old.name} is removed, with its ${held}.` : [];
      if (held && takesVotes(old) !== takesVotes(next)) return `${old.name} loses its ${held}.`;
      const joining = entrantsOf(after, old.id).length - entrantsOf(before, old.id).length;
      return joining > 0 ? `${next.name} will count overall, so it enters ${countOf(joining, 'more team')}.` : [];
    })
    .join(' ');
