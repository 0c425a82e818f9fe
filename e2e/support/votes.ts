import type { Page } from '@playwright/test';

import { button, openTab } from './app';
import { field } from './setup';

/** From anywhere in the hub. */
export async function openVotes(page: Page, category: string) {
  await openTab(page, 'scoring');
  await button(page, new RegExp(`^${category}, [\\d,]+ of `)).click();
}

/** Taps one team's field, and types down the list from there. */
export async function typeCounts(page: Page, firstTeam: string, counts: readonly (number | string)[]) {
  await field(page, firstTeam).click();
  for (const count of counts) {
    await page.keyboard.type(String(count));
    await page.keyboard.press('Enter');
  }
}
