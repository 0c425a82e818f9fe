import type { Page } from '@playwright/test';

import { button, chooseFile, download } from './app';

/** From the hub. */
export async function exportContest(page: Page) {
  await button(page, 'Contest menu').click();
  return download(page, () => button(page, /^Share contest/).click());
}

/** From the home screen, without waiting for what follows. */
export const importFile = (page: Page, contents: string | Uint8Array) =>
  chooseFile(page, page.getByTestId('import-contest'), contents);
