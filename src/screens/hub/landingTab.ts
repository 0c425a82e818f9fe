import { statusOf } from '../../contest/progress';
import { setupProblems } from '../../contest/setup/readiness';
import type { Contest } from '../../contest/types';
import type { HubRoutes } from '../../routes/routes';

/** The tab that has the work left to do. */
export function landingTab(contest: Contest): keyof HubRoutes {
  const status = statusOf(contest);
  if (status === 'setup') return setupProblems(contest)[0]?.step ?? 'Scoring';
  return status === 'scoring' ? 'Scoring' : 'Results';
}
