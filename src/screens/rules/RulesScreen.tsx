import { useContestOnArrival } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { ContestRules } from './ContestRules';
import { FinalRules } from './FinalRules';
import { StoredRules } from './StoredRules';

function OpenContestRules() {
  const contest = useContestOnArrival();
  return contest.finalized ? <FinalRules contest={contest} /> : <ContestRules contest={contest} />;
}

export function RulesScreen({ route: { params } }: RouteProps<'Rules'>) {
  return params ? <StoredRules ruleSetId={params.ruleSetId} /> : <OpenContestRules />;
}
