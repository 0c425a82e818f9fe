import { useContestOnArrival } from '../hooks/useContest';
import { HelperHub } from '../screens/phones/HelperHub';
import { HubTabs } from './HubTabs';

export function Hub() {
  return useContestOnArrival().isHelperCopy ? <HelperHub /> : <HubTabs />;
}
