import { Page } from '../../components/Page';

export function JudgesTab() {
  return <Page />;
}
