import { statusOf } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import type { HubRoutes } from '../../navigation/routes';

/** The tab that has the work left to do. */
export function landingTab(contest: Contest): keyof HubRoutes {
  const status = statusOf(contest);
  if (status !== 'setup') return status === 'scoring' ? 'Scoring' : 'Results';
  if (contest.teams.length === 0) return 'Teams';
  return contest.judges.length === 0 ? 'Judges' : 'Scoring';
}
