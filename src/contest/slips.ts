import { remember } from './remember';
import type { Contest, Entry } from './types';

const teamsByJudge = remember((byTeam: ReadonlyMap<string, Entry>) => {
  const slips = new Map<string, string[]>();
  byTeam.forEach(({ cards }, teamId) => {
    for (const { judgeId } of cards) {
      const slip = slips.get(judgeId);
      if (slip) slip.push(teamId);
      else slips.set(judgeId, [teamId]);
    }
  });
  return slips;
});

/** The teams whose boxes have a card from this judge in this category, on however many slips. */
export function slipTeams(contest: Contest, categoryId: string, judgeId: string): readonly string[] {
  const byTeam = contest.entries.get(categoryId);
  return (byTeam && teamsByJudge(byTeam).get(judgeId)) ?? [];
}
