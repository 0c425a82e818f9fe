import type { RouteProps } from '../../navigation/routes';
import { ContestRules } from './ContestRules';
import { StoredRules } from './StoredRules';

export function RulesScreen({ route: { params } }: RouteProps<'Rules'>) {
  return params ? <StoredRules ruleSetId={params.ruleSetId} /> : <ContestRules />;
}
