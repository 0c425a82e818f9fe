import { seriousFindings } from './support/accessibility';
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
        findings.push(...(await seriousFindings(page)).map((finding) => `${screen}: ${finding}`));
      };
      await tour(page, check, { largeDigits });
      expect(findings).toEqual([]);
    });
  });
}
