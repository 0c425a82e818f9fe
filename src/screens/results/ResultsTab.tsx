import { Page } from '../../components/Page';

export function ResultsTab() {
  return <Page />;
}
