import type { Locator, Page } from '@playwright/test';

import { scoredContest, unscoredContest } from '../testing/contests';
import { button, expect, importContest, openTab, test } from './support/app';
import { goBack } from './support/corrections';
import { openEntry } from './support/entry';
import { subscribe } from './support/subscription';
import { importList, teamList } from './support/teams';

const TEAMS = 300;

/** Waits until a list has had the frames and the timers that it needs to draw more rows. */
const settle = (page: Page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 30; frame++) await new Promise(requestAnimationFrame);
  });

const help = (page: Page) => button(page, 'Help').click();

/** Covers the list that holds `row`, and comes back. It must gain no rows and, once scrolled, keep its place. */
async function expectStillWhenCovered(page: Page, row: Locator, cover = help, uncover = goBack) {
  const list = await row.first().evaluateHandle((start) => {
    let element: Element = start;
    while (!/auto|scroll/.test(getComputedStyle(element).overflowY)) element = element.parentElement;
    return element;
  });
  const countDrawn = () => settle(page).then(() => list.evaluate((element) => element.querySelectorAll('*').length));
  // A list draws its first rows in batches.
  let drawn = 0;
  for (let before = -1; drawn !== before; drawn = await countDrawn()) before = drawn;

  await cover(page);
  await expect(row.filter({ visible: true })).toHaveCount(0);
  expect(await countDrawn()).toBe(drawn);
  await uncover(page);
  expect(await countDrawn()).toBe(drawn);

  await list.evaluate((element) => (element.scrollTop = 400));
  await settle(page);
  await cover(page);
  await settle(page);
  await uncover(page);
  await settle(page);
  expect(await list.evaluate((element) => element.scrollTop)).toBe(400);
}

test('a covered directory gains no rows and keeps its place', async ({ page }) => {
  await button(page, 'Team directory').click();
  await importList(page, teamList(1000));
  await expectStillWhenCovered(page, button(page, /^Team \d/));
});

test("nor do the hub's lists, under a screen or another tab", async ({ page }) => {
  await subscribe(page);
  await importContest(page, unscoredContest(TEAMS));
  await openTab(page, 'teams');
  await expectStillWhenCovered(page, button(page, /^\d{3}, /));
  await openTab(page, 'judges');
  await expectStillWhenCovered(page, button(page, /^Remove table /));
  await openTab(page, 'results');
  await expectStillWhenCovered(page, page.getByTestId('gap'), openEntry, async () => {
    await goBack(page);
    await openTab(page, 'results');
  });
});

test('nor do the standings and the grid of boxes', async ({ page }) => {
  await subscribe(page);
  await importContest(page, scoredContest(TEAMS));
  await openTab(page, 'results');
  await expectStillWhenCovered(page, page.getByTestId('placing'));
  await openEntry(page);
  await expectStillWhenCovered(page, page.getByTestId(/^box-\d+$/));
});

test('the Tab key never reaches what is covered', async ({ page }) => {
  await importContest(page, unscoredContest(2));
  await openTab(page, 'judges');
  await openTab(page, 'categories');
  for (let press = 0; press < 30; press++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
});
