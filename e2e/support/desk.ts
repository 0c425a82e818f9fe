import type { Page } from '@playwright/test';

import { button, dialog, expect } from './app';

export const readout = (page: Page) => page.getByTestId('desk-readout');

export const deskNumber = (page: Page, number: number) => page.getByTestId(`desk-${number}`);

/** From anywhere in the hub. */
export async function openDesk(page: Page, category?: string) {
  await button(page, 'Contest menu').click();
  await button(dialog(page), 'Turn-in desk').click();
  await expect(readout(page)).toBeVisible();
  if (!category || (await page.getByRole('heading', { name: `${category} turn-in` }).isVisible())) return;
  await button(page, 'Change category').click();
  await dialog(page).getByRole('radio', { name: category }).click();
  await expect(dialog(page)).toBeHidden();
}

/** Taps the number that a box arrives with, and reads where it goes. A figure that is not shown is undefined. */
export async function checkIn(page: Page, number: number) {
  if (!(await deskNumber(page, number).isVisible())) await page.keyboard.type(String(number));
  await deskNumber(page, number).click();
  await expect(readout(page)).toContainText(new RegExp(`(Team|Box) ${number}\\b`));
  const figure = async (label: string) => (await page.getByTestId(`desk ${label}`).allTextContents()).map(Number)[0];
  return {
    turnInNumber: await figure('Turn-in no.'),
    table: await figure('Table'),
    tray: await figure('Tray'),
    place: await figure('Place'),
  };
}

export const showAtDesk = (page: Page, view: 'All' | 'Still out' | 'Decide' | 'Trays') =>
  page.getByRole('radio', { name: new RegExp(`^${view}`) }).click();

/** Returns to the hub. `missing` boxes are ruled No turn-in together. */
export async function closeDesk(page: Page, missing = 0) {
  await button(page, 'Close the desk').click();
  if (missing > 0) await button(dialog(page), new RegExp(`^No turn-in for ${missing} box`)).click();
  await expect(page.getByTestId('tab-results')).toBeVisible();
}
