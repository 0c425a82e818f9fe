import { readFile } from 'node:fs/promises';

import { test as base, type BrowserContext, expect, type Locator, type Page } from '@playwright/test';

import { DOUBLE_TAP_MS } from '../../src/components/doubleTap';
import { writeContestFile } from '../../src/contest/file/write';
import type { Contest } from '../../src/contest/types';

export { expect };

/** Marks a touch that keeps its own time. */
export const TIMED_PRESSURE = 0.25;

/**
 * A test clicks faster than a person, which the app would take for a double tap. The app goes by the events' own times,
 * so the pause is put into those, and neither a test nor a benchmark waits. No pause comes before a chooser, before
 * the wheel unless it follows one, in a `dblclick`, or before a touch that keeps its own time.
 */
function pauseBeforeClicks({ pause, timed }: { pause: number; timed: number }) {
  const chooser = '[data-testid^="box-"], [data-testid^="table-"]';
  let wasChoosing = false;
  let paused = 0;
  let isTimed = false;
  addEventListener('pointerdown', ({ pressure }) => (isTimed = pressure === timed), true);
  const restamp = (click: PointerEvent) => {
    const isDoubleClick = click.pointerType === 'mouse' && click.detail > 1;
    const isOn = (controls: string) => (click.target as Element).closest(controls) !== null;
    const isKeying = isOn(chooser) || (isOn('[data-testid^="wheel"]') && !wasChoosing);
    wasChoosing = isOn(chooser);
    if (!isTimed && !isDoubleClick && !isKeying) paused += pause;
    Object.defineProperty(click, 'timeStamp', { value: click.timeStamp + paused });
  };
  addEventListener('click', restamp, true);
}

export const paceLikeAPerson = (context: BrowserContext) =>
  context.addInitScript(pauseBeforeClicks, { pause: 2 * DOUBLE_TAP_MS, timed: TIMED_PRESSURE });

/** Starts on the home screen of an empty app, and fails on any uncaught error. */
export const test = base.extend({
  context: async ({ context }, run) => {
    await paceLikeAPerson(context);
    await run(context);
  },
  page: async ({ page }, run) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.goto('/');
    await run(page);
    expect(errors).toEqual([]);
  },
});

// Screens beneath the one in front stay in the document, so text is looked for only where it shows.
export const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const dialog = (page: Page) => page.getByRole('dialog');

export const openTab = (page: Page, tab: string) => page.getByTestId(`tab-${tab}`).click();

export async function chooseFile(page: Page, control: Locator, contents: string | Uint8Array, name = 'file.json') {
  const chooser = page.waitForEvent('filechooser');
  await control.click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
}

export async function download(page: Page, action: () => Promise<unknown>) {
  const started = page.waitForEvent('download');
  await action();
  const file = await started;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** From the home screen to the contest's hub. */
export async function importContest(page: Page, contest: Contest) {
  await chooseFile(page, page.getByTestId('import-contest'), writeContestFile(contest));
  await expect(page.getByTestId('tab-results')).toBeVisible();
}

/** Restarts the app and opens a contest from the list. */
export async function reopen(page: Page, name = 'Spring Smoke') {
  await page.reload();
  await text(page, name).first().click();
  await expect(page.getByTestId('tab-results')).toBeVisible();
}
