import type { Page } from '@playwright/test';

import { button, dialog } from './app';

export const recentlyDeleted = (page: Page) => button(page, /^Recently deleted/);

/** From the home screen, for a contest that has cards and so asks first. */
export async function deleteContest(page: Page, name = 'Spring Smoke') {
  await button(page, `More for ${name}`).click();
  await button(dialog(page), /^Delete /).click();
  await button(dialog(page), 'Delete').click();
}

export const storedRecords = (page: Page) => page.evaluate(() => ({ ...localStorage }));

export const storedSize = async (page: Page) =>
  Object.entries(await storedRecords(page))
    .flat()
    .join('').length;

/** Takes every character of the browser's storage, but for `room`. */
export async function fillStorage(page: Page, room = 0) {
  await page.waitForFunction(() => localStorage.getItem('reserve\\room'));
  await page.evaluate((spare) => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler = localStorage.getItem('filler');
      } catch {
        // Too much: try half.
      }
    }
    localStorage.setItem('filler', filler.slice(spare));
  }, room);
}
