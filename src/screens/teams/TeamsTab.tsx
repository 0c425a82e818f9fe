import { Page } from '../../components/Page';

export function TeamsTab() {
  return <Page />;
}
