// `npm run screenshots` redraws the README's pictures, and puts every screen in test-results/screens to look over.
import type { Page } from '@playwright/test';

import { test } from './support/app';
import { optionsTour } from './support/optionsTour';
import { capturePrint } from './support/reports';
import { tour, WINDOWS } from './support/tour';

const IN_README = ['entry', 'results'];
const SETTLE_MS = 400;

async function shootTeamReport(page: Page) {
  const html = await capturePrint(page);
  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: 816, height: 1056 });
  await paper.emulateMedia({ media: 'print', colorScheme: 'light' });
  await paper.setContent(html);
  await paper.evaluate(() => document.fonts.ready);
  await paper.locator('.page').nth(1).screenshot({ path: 'docs/images/team-report.png' });
  await paper.close();
}

const LOOKS = Object.entries(WINDOWS).flatMap(([size, viewport]) =>
  (['dark', 'light', 'large'] as const).map((look) => ({ size, viewport, look })),
);

for (const { size, viewport, look } of LOOKS) {
  const isForReadme = size === 'phone' && look === 'dark';
  test.describe(() => {
    test.use({ viewport, colorScheme: look === 'light' ? 'light' : 'dark', deviceScaleFactor: isForReadme ? 1.5 : 1 });

    const shooter = (page: Page) => async (screen: string) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `test-results/screens/${size}-${look}/${screen}.png` });
      if (isForReadme && IN_README.includes(screen)) await page.screenshot({ path: `docs/images/${screen}.png` });
      if (isForReadme && screen === 'team-reports') await shootTeamReport(page);
    };
    test(`${size}-${look}`, ({ page }) => tour(page, shooter(page), { largeDigits: look === 'large' }));
    if (look !== 'large') test(`${size}-${look}, optional screens`, ({ page }) => optionsTour(page, shooter(page)));
  });
}
