import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** What axe-core rates serious or critical on the page as it is now. */
export async function seriousFindings(page: Page): Promise<string[]> {
  // A report's preview runs no script, so axe cannot enter it.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} at ${nodes[0].html.slice(0, 200)}`);
}
