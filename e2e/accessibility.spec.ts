import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/app';
import { tour, WINDOWS } from './support/tour';

for (const [size, colorScheme, largeDigits] of [
  ['small', 'light', true],
  ['laptop', 'dark', false],
] as const) {
  test.describe(`${size} window, ${colorScheme}`, () => {
    test.use({ viewport: WINDOWS[size], colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('no screen has a serious accessibility finding', async ({ page }) => {
      test.setTimeout(600_000);
      const findings: string[] = [];
      const check = async (screen: string) => {
        // A report's preview runs no script, so axe cannot enter it.
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        findings.push(...serious.map(({ id, nodes }) => `${screen}: ${id} at ${nodes[0].html.slice(0, 200)}`));
      };
      await tour(page, check, { largeDigits });
      expect(findings).toEqual([]);
    });
  });
}
