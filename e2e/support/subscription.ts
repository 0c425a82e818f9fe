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

/** On the Paywall, sets how the test store answers. */
export async function storeAnswers(page: Page, behavior: string) {
  await button(page, /^How the store answers/).click();
  await page.getByRole('radio', { name: behavior, exact: true }).click();
}

/** On the Paywall, sets what the test account owns. */
export async function setTestAccount(page: Page, state: string) {
  await button(page, 'Change the test account').click();
  await button(page, state).click();
}

/** From the Paywall that Settings opened, back to the home screen. */
export async function leavePaywall(page: Page) {
  await button(page, 'Back').click();
  await expect(text(page, 'Wheel direction')).toBeVisible();
  await button(page, 'Back').click();
}
