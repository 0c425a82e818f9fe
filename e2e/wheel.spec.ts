import type { Page } from '@playwright/test';

import type { RuleSet } from '../src/contest/types';
import { rulesWith, unscoredContest } from '../testing/contests';
import { button, expect, importContest, test } from './support/app';
import * as entry from './support/entry';

async function openWheel(page: Page, rules: Partial<RuleSet> = {}) {
  await importContest(page, unscoredContest(2, { rules: rulesWith(rules) }));
  await entry.openEntry(page);
  await entry.chooseBox(page, 101);
}

test('the wheel turns both ways, stops at its ends, and a drag never confirms', async ({ page }) => {
  await openWheel(page);
  await entry.hub(page).tap();
  await entry.turnWheel(page, 6, 300);
  await entry.expectMarked(page, 9);
  await entry.turnWheel(page, 6, -300);
  await entry.expectMarked(page, 1);

  const nine = await entry.centreOf(entry.numeral(page, 9));
  await page.mouse.move(nine.x, nine.y);
  await page.mouse.down();
  await page.mouse.move(nine.x + 20, nine.y - 60, { steps: 4 });
  await page.mouse.move(nine.x, nine.y, { steps: 4 });
  await page.mouse.up();
  await entry.expectMarked(page, 9);
  await entry.expectCursor(page, 'Chicken, box 101, table 1, seat 1, Appearance');
});

test('set to counterclockwise, the values rise the other way to the same stops', async ({ page }) => {
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Counterclockwise' }).click();
  await button(page, 'Back').click();
  await openWheel(page);
  await entry.turnWheel(page, 6, -300);
  await entry.expectMarked(page, 9);
  await entry.turnWheel(page, 6, 300);
  await entry.expectMarked(page, 1);
});

test('a tap straight after a turn confirms, and the next value starts blank', async ({ page }) => {
  await openWheel(page);
  await entry.dragCards(page, '958');
  await expect(entry.tile(page, 'Seat 1')).toHaveAccessibleName(/Appearance 9, Taste 5, Tenderness 8/);
  await entry.expectMarked(page, 'Blank');
});

test('a fast 9, 9, 9 counts three times, and a bounce does not count', async ({ page }) => {
  await openWheel(page);
  const point = await entry.centreOf(entry.numeral(page, 9));
  const device = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const ms of [0, 10, 90, 170]) {
    const timestamp = (start + ms) / 1000;
    await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
    await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: timestamp + 0.004 });
  }
  await entry.numeral(page, 8).click();
  await expect(entry.tile(page, 'Seat 2')).toHaveAccessibleName(/Appearance 8, Taste blank/);
});

test('a keyboard chooses, keys and saves, on a scale of 0 to 100', async ({ page }) => {
  await openWheel(page, { scaleMin: 0, scaleMax: 100, allowedValues: [...Array(101).keys()] });
  await entry.numeral(page, 80).click();
  await entry.numeral(page, 85).click();
  for (const key of ['7', '7', 'Backspace', '1', '0', '0', '5', 'ArrowUp', 'Enter', 'Enter']) {
    await page.keyboard.press(key);
  }
  await expect(entry.tile(page, 'Seat 1')).toHaveAccessibleName(/Appearance 85, Taste 100, Tenderness 6, saved/);
});

const TENTHS = Array.from({ length: 31 }, (_, index) => (70 + index) / 10);

test('tenths take two touches, half a value is no score, and a turn or a keyboard reaches them too', async ({
  page,
}) => {
  const [look, ...others] = rulesWith({}).criteria;
  const criteria = [{ ...look, allowedValues: [7, 8, 9, 10] }, ...others];
  await openWheel(page, { scaleMin: 7, scaleMax: 10, allowedValues: TENTHS, criteria });
  await entry.tapCards(page, '8 9');
  await entry.hub(page).tap();
  await page.keyboard.press('Enter');
  await button(page, 'Undo').click();
  await expect(entry.tile(page, 'Seat 1')).toHaveAccessibleName(/Appearance 8, Taste blank/);
  for (const value of [9, 9.9, 10, 7]) await entry.numeral(page, value).tap();
  await expect(entry.tile(page, 'Seat 1')).toHaveAccessibleName(/Appearance 8, Taste 9.9, Tenderness 10/);

  const passed = new Set();
  await entry.turnWheel(page, 9, -165, async () => passed.add(await entry.markedValue(page)));
  await entry.expectMarked(page, 8.6);
  expect([...passed]).toEqual(expect.arrayContaining(['8.9', '8.8', '8.7']));
  await entry.hub(page).tap();
  await page.keyboard.type('7,5' + '9.5' + '10.0' + '6.9' + '8.0');
  await expect(entry.tile(page, 'Seat 2')).toHaveAccessibleName(/Appearance 7, Taste 8.6, Tenderness 7.5/);
  await expect(entry.tile(page, 'Seat 3')).toHaveAccessibleName(/Appearance 9, Taste 10, Tenderness 8/);
});

test('on a small phone everything is in sight, and the wheel never moves', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openWheel(page);
  const before = await page.getByTestId('wheel').boundingBox();
  await entry.tapCards(page, '999 199 999 9');
  expect(await page.getByTestId('wheel').boundingBox()).toEqual(before);
  for (const part of [entry.tile(page, 'Seat 1'), entry.tile(page, 'Seat 6'), page.getByTestId('save-scores')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});
