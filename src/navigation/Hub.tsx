import { HelperHub } from '../screens/phones/HelperHub';
import { useOpenContest } from '../stores/contests/commit';
import { HubTabs } from './HubTabs';

export function Hub() {
  // A helper's copy gains its names when a file is merged into it.
  const isHelperCopy = useOpenContest(({ contest }) => contest?.isHelperCopy);
  return isHelperCopy ? <HelperHub /> : <HubTabs />;
}
