import type { Page } from '@playwright/test';

import { button, dialog, expect, openTab } from './app';

export const plannedTray = (page: Page, name: string) =>
  page.getByTestId('plan-tray').filter({ has: page.getByRole('heading', { name, exact: true }) });

/** From anywhere in the hub to the new plan. */
export async function planTheTables(page: Page) {
  await openTab(page, 'judges');
  await button(page, /^Plan the tables ./).click();
  await expect(page.getByRole('heading', { name: 'Table plan' })).toBeVisible();
}

export async function planAction(page: Page, action: string) {
  await button(page, 'Plan menu').click();
  await button(dialog(page), new RegExp(`^${action}`)).click();
}
