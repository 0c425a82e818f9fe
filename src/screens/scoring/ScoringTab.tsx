import { Page } from '../../components/Page';

export function ScoringTab() {
  return <Page />;
}
