import { Page } from '../../components/Page';

export function CategoriesTab() {
  return <Page />;
}
