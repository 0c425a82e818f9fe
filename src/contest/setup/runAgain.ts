import { prizesOf, withPrizes } from '../prizes/prizes';
import { withKeys, withKeysOf } from '../rules/criterionKeys';
import { drawBlindNumbers } from '../teams/doubleBlind';
import type { Contest, EditContext } from '../types';
import { entrantsOf, setEntrants } from './entrants';
import { newContest } from './newContest';

interface Rerun {
  readonly name: string;
  readonly date: string;
  readonly withTeams: boolean;
}

/** "Spring Smoke 2026" becomes "Spring Smoke 2027". */
export const nameForYear = ({ name, date }: Contest, newDate: string): string =>
  name.replace(new RegExp(`\\b${date.slice(0, 4)}\\b`), newDate.slice(0, 4));

/** A new contest with the same setup, and none of the old day's work: no card, count, tray, ruling, draw or paper. */
export function runAgain(past: Contest, { name, date, withTeams }: Rerun, context: EditContext): Contest {
  const withNewId = <Item>(item: Item) => ({ ...item, id: context.newId() });
  const rules = withKeys(past.rules);
  const copies = past.categories.map((old) => ({ old, category: withNewId(withKeysOf(rules, old)) }));
  const newIds = new Map<string | null, string>(copies.map(({ old, category }) => [old.id, category.id]));
  const prizes = prizesOf(past).map((list) => ({ ...list, categoryId: newIds.get(list.categoryId) ?? null }));
  const fresh: Contest = {
    ...withPrizes(newContest({ name, date, rules }, context), prizes),
    ...(past.currency && { currency: past.currency }),
    ...(past.logo && { logo: past.logo }),
    ...(past.divisions && { divisions: past.divisions }),
    categories: copies.map(({ category }) => category),
    judges: past.judges.map(withNewId),
    teams: withTeams ? past.teams : [],
  };
  // Staying out of a category that counts was that day's ruling, not a part of the setup.
  const entered = copies
    .filter(({ old }) => !old.countsForOverall)
    .reduce((contest, { old, category }) => setEntrants(contest, category.id, entrantsOf(past, old.id)), fresh);
  return past.doubleBlind ? drawBlindNumbers(entered, context) : entered;
}
