import type { Page } from '@playwright/test';

import { button, expect, text } from './app';

/** From the home screen. */
export async function openPaywall(page: Page) {
  await button(page, 'Settings').click();
  await button(page, /^Subscription/).click();
}

/** Buys the test store's subscription, from the home screen and back to it. */
export async function subscribe(page: Page) {
  await openPaywall(page);
  await button(page, 'Purchase').click();
  await expect(text(page, /^Subscribed · renews/)).toBeVisible();
  await expect(text(page, 'Wheel direction')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('import-contest')).toBeVisible();
}
