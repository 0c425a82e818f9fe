import type { Page } from '@playwright/test';

import { button, dialog, expect } from './app';

export const purse = (page: Page) => page.getByTestId('purse').filter({ visible: true });

export const placeField = (page: Page, place: string) => page.getByRole('textbox', { name: `${place} place` });

/** From the hub. */
export async function openPrizes(page: Page) {
  await button(page, 'Contest menu').click();
  await button(dialog(page), /^Prizes/).click();
  await expect(purse(page)).toBeVisible();
}

/** From Prizes, by a title such as "Ribs · Pro". */
export const openPrizeList = (page: Page, title: string) => button(page, new RegExp(`^${title}: `)).click();

/** Types a list from first place down, turns on the named switches, and saves. */
export async function typePrizes(page: Page, title: string, amounts: string[], ...copies: string[]) {
  await openPrizeList(page, title);
  await placeField(page, '1st').click();
  await page.keyboard.type(amounts.join('\n'));
  for (const name of copies) await page.getByRole('switch', { name }).click();
  await button(page, 'Save').click();
  await expect(purse(page)).toBeVisible();
}
