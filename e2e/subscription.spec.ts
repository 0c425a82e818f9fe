import type { Page } from '@playwright/test';

import config from '../app.json';
import { DAY_MS } from '../src/entitlement/entitlement';
import { button, expect, test, text } from './support/app';
import { leavePaywall, openPaywall, setTestAccount, storeAnswers, subscribe } from './support/subscription';

const ad = (page: Page) => page.getByTestId('ad-slot').filter({ visible: true });

async function restartAt(page: Page, time: number) {
  await page.clock.setFixedTime(time);
  await page.reload();
  await expect(page.getByTestId('import-contest')).toBeVisible();
}

test('the Paywall states the offer, and says that its store is a test', async ({ page }) => {
  await openPaywall(page);
  for (const words of [
    '$29.99 a year',
    /renews automatically every year/,
    'More than 5 teams',
    'No ads',
    'Yearly subscription · Test store',
  ]) {
    await expect(text(page, words)).toBeVisible();
  }
  // The test store has no page of its own, and app.json says which of the publisher's pages there are.
  await expect(button(page, /^(Manage subscription|Privacy policy|Terms of use)$/)).toHaveCount(
    Object.values(config.expo.extra).filter(Boolean).length,
  );
});

test('a purchase removes the ads, and survives a restart', async ({ page }) => {
  await expect(ad(page)).toBeVisible();
  await subscribe(page);
  await expect(ad(page)).toBeHidden();
  await restartAt(page, Date.now());
  await expect(ad(page)).toBeHidden();
});

test('a cancelled, declined, pending or offline purchase stays on the Paywall with a message', async ({ page }) => {
  await openPaywall(page);
  for (const [behavior, message] of [
    ['Cancels', /was cancelled/],
    ['Declines', /failed\. The test store declined/],
    ['Leaves it pending', /payment is pending/],
    ['Is offline', /failed\. The test store is offline/],
  ] as const) {
    await storeAnswers(page, behavior);
    await button(page, 'Purchase').click();
    await expect(text(page, message)).toBeVisible();
  }
  await leavePaywall(page);
  await expect(ad(page)).toBeVisible();
});

test('Restore says when there is nothing to restore', async ({ page }) => {
  await openPaywall(page);
  await button(page, 'Restore').click();
  await expect(text(page, /No subscription was found/)).toBeVisible();
});

test('an unreachable store gives no price until it is tried again', async ({ page }) => {
  await openPaywall(page);
  await storeAnswers(page, 'Is offline');
  await page.reload();
  await openPaywall(page);
  await expect(text(page, /store can’t be reached/)).toBeVisible();
  await storeAnswers(page, 'Approves');
  await button(page, 'Try again').click();
  await expect(text(page, '$29.99 a year')).toBeVisible();
});

test('a slow store holds up neither the first screen nor what the cache knows', async ({ page }) => {
  await subscribe(page);
  await openPaywall(page);
  await storeAnswers(page, 'Approves slowly');
  // With the clock stopped, the store never answers.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + DAY_MS);
  await page.reload();
  await expect(page.getByTestId('import-contest')).toBeVisible();
  await expect(ad(page)).toBeHidden();
});

test('the seven days of grace apply only while the store cannot be reached', async ({ page }) => {
  const expiry = Date.now() + DAY_MS;
  await restartAt(page, expiry - DAY_MS);
  await openPaywall(page);
  await setTestAccount(page, 'Ends tomorrow');
  await expect(text(page, /^Subscribed · ends/)).toBeVisible();
  await storeAnswers(page, 'Is offline');

  await restartAt(page, expiry + 7 * DAY_MS + 1);
  await expect(ad(page)).toBeVisible();
  await restartAt(page, expiry + 7 * DAY_MS);
  await expect(ad(page)).toBeHidden();

  await openPaywall(page);
  await expect(text(page, /^Go online by/)).toBeVisible();
  await storeAnswers(page, 'Approves');
  await expect(button(page, 'Purchase')).toBeVisible();
});
