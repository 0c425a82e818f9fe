import { leadNeeded } from '../../contest/crew/authority';
import { leads } from '../../contest/crew/crew';
import { limitMessage, LIMITS } from '../../contest/limits';
import { droppedCount } from '../../directory/teamList/plan/wording';
import { useSubscribed } from '../../stores/device/subscription';
import type { Preview } from './usePreview';

/** Why the contest cannot take the list as things stand, if it cannot. */
export function useObstacle({ plan, contest }: Preview): string | undefined {
  const subscribed = useSubscribed();
  if (!contest) return undefined;
  if (contest.finalized) return 'This contest is final. Reopen it from Results to change its teams.';
  if (!leads(contest)) return leadNeeded(contest).reason;
  const growth = plan.teams.filter(({ entered }) => !entered).length - droppedCount(plan);
  const size = contest.teams.length + growth;
  if (size > LIMITS.teams) return limitMessage('teams');
  const needsSubscription = !subscribed && growth > 0 && size > LIMITS.freeTeams;
  return needsSubscription ? `More than ${LIMITS.freeTeams} teams in a contest need a subscription.` : undefined;
}
