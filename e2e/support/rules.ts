import type { Page } from '@playwright/test';

import { button, expect, openTab } from './app';
import { field, toggle } from './setup';

/** From anywhere in the hub, adds one of the usual side categories and stays on the Categories tab. */
export async function addSuggested(page: Page, name: string, { across = false } = {}) {
  const tab = page.getByTestId('tab-categories');
  if ((await tab.getAttribute('aria-selected')) !== 'true') await openTab(page, 'categories');
  await button(page, 'Add category').click();
  await button(page, name).click();
  if (across) await toggle(page, 'Rank across divisions').click();
  await button(page, 'Save').click();
  await expect(button(page, `Move ${name} up`)).toBeVisible();
}

/** From anywhere in the hub, makes these the contest's categories by way of Rules. */
export async function setCooked(page: Page, names: string[]) {
  await button(page, 'Rules').click();
  await expect(field(page, 'Category 1')).toBeVisible();
  const had = await page.getByRole('textbox', { name: /^Category \d+$/ }).count();
  for (let count = had; count > names.length; count--) await button(page, `Remove category ${count}`).click();
  for (const [index, name] of names.entries()) {
    if (index >= had) await button(page, 'Add category').click();
    await field(page, `Category ${index + 1}`).fill(name);
  }
  await button(page, 'Save').click();
}
