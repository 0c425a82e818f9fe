import { seriousFindings } from './support/accessibility';
import { expect, test } from './support/app';
import { optionsTour } from './support/optionsTour';
import { tour, WINDOWS } from './support/tour';

for (const [screens, size, colorScheme, visitEach] of [
  ['screen', 'small', 'light', (page, visit) => tour(page, visit, { largeDigits: true })],
  ['screen', 'laptop', 'dark', tour],
  ['optional screen', 'small', 'light', optionsTour],
] as const) {
  test.describe(`${size} window, ${colorScheme}`, () => {
    test.use({ viewport: WINDOWS[size], colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test(`no ${screens} has a serious accessibility finding`, async ({ page }) => {
      test.setTimeout(600_000);
      const findings: string[] = [];
      await visitEach(page, async (screen: string) => {
        findings.push(...(await seriousFindings(page)).map((finding) => `${screen}: ${finding}`));
      });
      expect(findings).toEqual([]);
    });
  });
}
