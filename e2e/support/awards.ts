import type { Page } from '@playwright/test';

import { button, expect, openTab } from './app';

export const stage = (page: Page) => page.getByTestId('stage').filter({ visible: true });

/** From the hub, to wherever the ceremony stands. */
export async function openAwards(page: Page) {
  await openTab(page, 'results');
  await button(page, 'Awards mode').click();
  await expect(stage(page).getByRole('heading')).toBeVisible();
}

/** "Ribs · Pro | Tied for 2nd place | Ash | Birch | 172.0000 | $62.50 each | Perfect score". Empty on a title. */
export async function readCall(page: Page): Promise<string> {
  return (await stage(page).locator('[data-testid^="call-"]').allTextContents()).join(' | ');
}

/** Presses Next until it gives way to Finish, and returns each call. */
export async function callEveryAward(page: Page): Promise<string[]> {
  const calls: string[] = [];
  while (await button(page, 'Next').isVisible()) {
    await button(page, 'Next').click();
    calls.push(await readCall(page));
  }
  return calls.filter((call) => call !== '');
}
