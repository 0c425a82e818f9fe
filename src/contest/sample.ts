import { BLANK_ENTRY, withEntries } from './entries';
import { generateContest } from './generate';
import { LIMITS } from './limits';
import type { Contest, EditContext } from './types';

/** As many teams as free use allows, with only the last box left to score. */
export function sampleContest(date: string, random: () => number, context: EditContext): Contest {
  const contest = generateContest({ name: 'Sample contest', date, teams: LIMITS.freeTeams, random }, context);
  const lastBox = contest.categories
    .flatMap(({ id: categoryId }) =>
      contest.teams.map(({ id: teamId }) => ({ categoryId, teamId, entry: BLANK_ENTRY })),
    )
    .slice(-1);
  return withEntries(contest, lastBox);
}
