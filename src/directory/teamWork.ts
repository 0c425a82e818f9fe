import { entryOf } from '../contest/entries';
import { cardCountOf } from '../contest/teams/teamEdits';
import type { Contest } from '../contest/types';
import { countOf, listOf } from '../text/wording';

/** The scores that would go with a team, such as "24 cards and 1 vote count". Blank where it has none. */
export function workOf(contest: Contest, teamId: string): string {
  const cards = cardCountOf(contest, teamId);
  const counts = contest.categories.filter(({ id }) => entryOf(contest, { categoryId: id, teamId }).count).length;
  return listOf(
    [cards > 0 ? countOf(cards, 'card') : '', counts > 0 ? countOf(counts, 'vote count') : ''].filter(Boolean),
  );
}
