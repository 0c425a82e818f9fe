import type { Page } from '@playwright/test';

import { scoredContest, unscoredContest } from '../testing/contests';
import { seriousFindings } from './support/accessibility';
import { button, expect, importContest, openTab, test, text } from './support/app';

const choice = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** From the home screen, and back to it. */
async function inSettings(page: Page, change: () => Promise<void>) {
  await button(page, 'Settings').click();
  await change();
  await button(page, 'Back').click();
}

/** From the home screen to the wheel's 9, and back. */
async function measureNine(page: Page) {
  await text(page, 'Spring Smoke').click();
  await page.getByTestId('continue-scoring').click();
  await page.getByTestId('box-101').click();
  const nine = page.getByTestId('wheel-value-9').getByText('9');
  const { x, height } = await nine.boundingBox();
  await page.reload();
  return { side: x > page.viewportSize().width / 2 ? 'right' : 'left', height };
}

test('the theme changes at once, and is kept', async ({ page }) => {
  await button(page, 'Settings').click();
  await expect(heading(page, 'Settings')).toHaveCSS('color', 'rgb(226, 226, 233)');
  await choice(page, 'Light').click();
  await expect(heading(page, 'Settings')).toHaveCSS('color', 'rgb(17, 19, 24)');
  await page.reload();
  await expect(heading(page, 'Contests')).toHaveCSS('color', 'rgb(17, 19, 24)');
});

test('wheel direction and large digits reach the wheel', async ({ page }) => {
  await importContest(page, unscoredContest(2));
  await button(page, 'Back').click();
  const before = await measureNine(page);
  await inSettings(page, async () => {
    await choice(page, 'Counterclockwise').click();
    await page.getByRole('switch', { name: 'Large digits' }).click();
  });
  const after = await measureNine(page);
  expect([before.side, after.side]).toEqual(['right', 'left']);
  expect(after.height).toBeGreaterThan(before.height);
});

test('a new contest starts with the default rule set', async ({ page }) => {
  await inSettings(page, async () => {
    await button(page, /^Default rule set/).click();
    await choice(page, /^Pacific Northwest/).click();
    await expect(text(page, /current rulebook/)).toBeVisible();
  });
  await button(page, 'New contest').click();
  await expect(choice(page, /^Pacific Northwest/)).toBeChecked();
});

test("the info icon opens its screen's topic, and every other topic is a tap away", async ({ page }) => {
  await importContest(page, scoredContest(2));
  await openTab(page, 'results');
  await button(page, 'Help').click();
  await expect(heading(page, 'Totals and ties')).toBeVisible();
  await expect(text(page, /sums are over the counted cards/)).toBeVisible();
  await button(page, 'All topics').click();
  await button(page, 'Sharing and importing').click();
  await expect(heading(page, 'Send a contest')).toBeVisible();
});

test('Settings, the Paywall and Help have no serious accessibility finding', async ({ page }) => {
  for (const step of ['Settings', /^Subscription/, 'Help', 'All topics', 'Totals and ties']) {
    await button(page, step).click();
    expect(await seriousFindings(page)).toEqual([]);
  }
});
