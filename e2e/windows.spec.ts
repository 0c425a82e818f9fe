import type { Locator, Page } from '@playwright/test';

import { KANSAS_CITY, PACIFIC_NORTHWEST } from '../src/contest/rules/presets';
import type { RuleSet } from '../src/contest/types';
import { contestOf, rulesWith, times, unscoredContest } from '../testing/contests';
import { button, dialog, expect, importContest, test } from './support/app';
import * as entry from './support/entry';
import { subscribe } from './support/subscription';
import { openVerify } from './support/verify';

const SMALL = { width: 360, height: 640 };
const SIDEWAYS = { width: 863, height: 363 };
const SMALL_SIDEWAYS = { width: 640, height: 340 };

const TRAY = [101, 102, 103, 104, 105, 106, 107, 108];

async function expectInSight(...parts: Locator[]) {
  for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.99 });
}

/** The words inside `scope` that do not fit their place. */
const cutWords = (scope: Locator) =>
  scope
    .locator('[dir="auto"]')
    .evaluateAll((all) =>
      all
        .filter((words) => words.scrollWidth > words.clientWidth || words.scrollHeight > 1.3 * words.clientHeight)
        .map(({ textContent }) => textContent),
    );

async function openWithLargeDigits(page: Page, rules: RuleSet) {
  await subscribe(page);
  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Large digits' }).click();
  await button(page, 'Back').click();
  await importContest(page, unscoredContest(12, { rules }));
  await entry.openEntry(page);
}

async function keyAndReadBack(page: Page, titles: string[], top: number) {
  const wheel = page.getByTestId('wheel');
  const before = await wheel.boundingBox();
  await page.keyboard.type(String(top).repeat(3 * titles.length));
  const tiles = titles.map((title) => entry.tile(page, title));
  await expectInSight(...tiles, wheel, page.getByTestId('save-scores'));
  for (const part of [...tiles, button(page, /^Category: /)]) expect(await cutWords(part)).toEqual([]);
  expect(await wheel.boundingBox()).toEqual(before);
  await entry.save(page);
}

for (const viewport of [SMALL, SIDEWAYS, SMALL_SIDEWAYS]) {
  test.describe(`at ${viewport.width} by ${viewport.height}`, () => {
    test.use({ viewport });

    for (const rules of [KANSAS_CITY, PACIFIC_NORTHWEST]) {
      test(`a box and a full tray can be read back in large digits, under ${rules.name} rules`, async ({ page }) => {
        await openWithLargeDigits(page, rules);
        await entry.chooseBox(page, 112, 2);
        expect(await cutWords(entry.hub(page))).toEqual([]);
        await keyAndReadBack(
          page,
          [1, 2, 3, 4, 5, 6].map((seat) => `Seat ${seat}`),
          rules.scaleMax,
        );
        await entry.keyByJudge(page);
        await entry.chooseTray(page, 1, TRAY);
        await keyAndReadBack(
          page,
          TRAY.map((box) => `Box ${box}`),
          rules.scaleMax,
        );
      });
    }

    test('Verify shows the card with the wheel, and asks about a mismatch clear of it', async ({ page }) => {
      await importContest(page, contestOf({ Brisket: [times(6, '888')] }));
      await expectInSight(...(await page.getByRole('tab').all()));
      await openVerify(page);
      await entry.tapCards(page, '888');
      await expectInSight(entry.cursor(page), page.getByRole('group'), page.getByTestId('wheel'), button(page, 'Skip'));
      await entry.tapCards(page, '887');
      const choices = dialog(page).getByRole('button');
      await expect(choices).toHaveCount(3);
      const wheel = await page.getByTestId('wheel').boundingBox();
      for (const choice of await choices.all()) {
        await expectInSight(choice);
        const { x, y, width, height } = await choice.boundingBox();
        expect(x + width <= wheel.x || y + height <= wheel.y).toBe(true);
      }
    });
  });
}

test("a criterion's long name is whole in the smallest hub", async ({ page }) => {
  await page.setViewportSize(SMALL_SIDEWAYS);
  const labels = ['Overall impression', 'PRESENTATION', 'Tenderness and texture of meat'];
  const criteria = KANSAS_CITY.criteria.map((criterion, index) => ({ ...criterion, label: labels[index] }));
  await openWithLargeDigits(page, rulesWith({ criteria }));
  await entry.chooseBox(page, 101, 1);
  for (const label of labels) {
    await expect(entry.hub(page)).toContainText(label);
    expect(await cutWords(entry.hub(page))).toEqual([]);
    await entry.tapCards(page, '9');
  }
});
