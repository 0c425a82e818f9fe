import type { Locator, Page } from '@playwright/test';

import { FINGER_WIDTH } from '../src/components/doubleTap';
import { PACIFIC_NORTHWEST } from '../src/contest/rules/presets';
import { contestOf, times, unscoredContest } from '../testing/contests';
import { button, dialog, expect, importContest, openTab, test, text } from './support/app';
import { actOnBox, expectCard, moveTo, openBox } from './support/corrections';
import * as entry from './support/entry';
import { field } from './support/setup';
import { subscribe } from './support/subscription';
import { addTeam } from './support/teams';
import { aimAt, doubleTap, fingerOn, isUnder } from './support/touch';
import { openVerify } from './support/verify';

const FULL = times(6, '999');

const snackbarUndo = (page: Page) => button(page.getByRole('status'), 'Undo');

/** Of a button across the foot of the screen, the part where a snackbar's Undo comes up. */
const farEndOf = async (control: Locator) => ({ ...(await aimAt(control)), x: 340 });

test("a double tap answers one of Verify's questions, not also the next", async ({ page }) => {
  await importContest(page, contestOf({ Brisket: [times(6, '888')] }));
  await openVerify(page);
  await entry.tapCards(page, '978');
  const point = await aimAt(button(dialog(page), 'Just keyed 9'));
  await doubleTap(page, point, { onto: button(dialog(page), 'Just keyed 7'), apartMs: 150 });
  await expect(dialog(page)).toContainText('Taste · 2 of 2');
});

test('a double tap does not undo the swap that it made', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: [FULL, times(6, '777')] }));
  await openBox(page, 'Ribs', 101);
  await actOnBox(page, 'Move or swap box');
  await moveTo(page, { Box: 102 });
  await doubleTap(page, await farEndOf(button(page, 'Swap boxes')), { onto: snackbarUndo(page), apartMs: 250 });
  await expectCard(page, 1, '777');
  await expect(snackbarUndo(page)).toBeVisible();
});

test('a double tap does not undo the penalty that it gave', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: [FULL] }));
  await openBox(page, 'Ribs', 101);
  await actOnBox(page, 'Penalty');
  await dialog(page).getByRole('checkbox', { name: 'All criteria' }).click();
  await doubleTap(page, await farEndOf(button(dialog(page), 'Apply penalty')), { onto: snackbarUndo(page) });
  await expect(button(page, 'Undo ruling')).toBeVisible();
});

test('a double tap neither confirms a dialog unseen nor falls through it', async ({ page }) => {
  await subscribe(page);
  await importContest(page, contestOf({ Brisket: Array(12).fill('999') }));
  await openTab(page, 'results');
  const rule = (box: number) => button(page, `No turn-in: Brisket, box ${box}`);
  const confirm = button(dialog(page), 'No turn-in');
  await rule(101).click();
  const point = { x: (await entry.centreOf(rule(101))).x, y: (await aimAt(confirm)).y };
  await button(dialog(page), 'Cancel').click();
  await page.mouse.wheel(0, (await entry.centreOf(rule(106))).y - point.y);
  await expect.poll(async () => (await entry.centreOf(rule(106))).y).toBeCloseTo(point.y, -1);

  await doubleTap(page, point, { onto: confirm });
  await expect(dialog(page)).toContainText('box 106 already has 1 card');
  await button(dialog(page), 'Cancel').click();

  await rule(105).click();
  await aimAt(confirm);
  await doubleTap(page, point, { onto: button(page, /^No turn-in: /) });
  await expect(rule(105)).toHaveCount(0);
  await expect(dialog(page)).toBeHidden();
});

test('a double tap removes one table', async ({ page }) => {
  await subscribe(page);
  await importContest(page, unscoredContest(18));
  await openTab(page, 'judges');
  await doubleTap(page, await aimAt(button(page, 'Remove table 1')), { onto: button(page, 'Remove table 2') });
  await expect(page.getByRole('heading', { name: /^Table \d$/ })).toHaveText(['Table 2', 'Table 3']);
});

test('a double tap ticks one warning', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: [`${times(5, '999')} 959`, `${times(5, '888')} 828`] }));
  await openTab(page, 'scoring');
  await button(page, /^2 things to check/).click();
  const ticks = button(page, 'Mark as checked');
  await doubleTap(page, await aimAt(ticks.first()), { onto: ticks });
  await expect(ticks).toHaveCount(1);
});

test("a double tap on the directory's Save does not land on Delete", async ({ page }) => {
  await button(page, 'Team directory').click();
  await addTeam(page, 'Ember Street');
  await button(page, /^Ember Street/).click();
  await button(page, 'Edit').click();
  await field(page, 'Captain name').fill('Pat Lee');
  await doubleTap(page, { ...(await aimAt(button(page, 'Save'))), x: 100 }, { onto: button(page, 'Delete') });
  await expect(page.getByRole('heading', { name: 'Ember Street' })).toBeVisible();
  await expect(dialog(page)).toBeHidden();
});

test('a double tap does not close the sheet that it opened, or send a form twice', async ({ page }) => {
  await importContest(page, unscoredContest(2));
  await doubleTap(page, await aimAt(button(page, 'Contest menu')), { onto: page.locator('.bg-scrim') });
  await button(dialog(page), 'Close').click();

  await openTab(page, 'teams');
  await button(page, 'New team').click();
  await field(page, 'Team name').fill('Ember Street');
  const another = button(page, 'Save and add another');
  await doubleTap(page, await aimAt(another), { onto: another });
  await expect(text(page, 'Added Ember Street')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a stepper counts each quick touch, and a keyboard is never held back', async ({ page }) => {
  await subscribe(page);
  await importContest(page, unscoredContest(24));
  await openTab(page, 'judges');
  await button(page, 'Add tables').click();
  const more = button(dialog(page), /^More /).first();
  const count = dialog(page).locator('[aria-live]').first();
  const before = Number(await count.textContent());
  await doubleTap(page, await aimAt(more), { onto: more, apartMs: 150 });
  await expect(count).toHaveText(String(before + 2));
  await button(dialog(page), 'Close').click();

  for (const table of [1, 2]) await button(page, `Remove table ${table}`).press('Enter');
  await expect(page.getByRole('heading', { name: /^Table \d$/ })).toHaveText(['Table 3', 'Table 4']);
});

test('a double tap on a box keys no value', async ({ page }) => {
  await subscribe(page);
  const contest = unscoredContest(60);
  await importContest(page, { ...contest, judges: contest.judges.slice(0, 6) });
  await entry.openEntry(page);
  await entry.chooseBox(page, 101);
  const { x, y } = await aimAt(entry.numeral(page, 5));
  await entry.runMenuItem(page, 'Go to another box');
  await expect(dialog(page)).toBeHidden();
  // The numeral's middle may fall between two boxes.
  const isOnBox = await isUnder(button(page, /^Box 1\d\d, /), { x, y });
  const point = isOnBox ? { x, y } : { x: x + 10, y: y + 10 };
  await doubleTap(page, point, { onto: entry.numeral(page, 5) });
  await entry.expectCursor(page, /seat 1, Appearance$/);
});

test('keying at 150 ms a touch loses none, even where two controls all but meet', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await subscribe(page);
  await importContest(page, unscoredContest(7, { rules: PACIFIC_NORTHWEST }));
  await entry.openEntry(page);
  const touch = await fingerOn(page);
  const tap = async (control: Locator) => touch(await aimAt(control), 150);
  const key = async (digits: string) => {
    for (const digit of digits) await tap(entry.numeral(page, digit));
  };
  const save = page.getByTestId('save-scores');

  await tap(entry.box(page, 101));
  await tap(page.getByTestId('table-1'));
  await tap(entry.tile(page, 'Seat 2'));
  await key('9988');
  await tap(button(page, 'Undo'));
  await tap(button(page, 'Undo'));
  const [ten, bar] = [await entry.numeral(page, 10).boundingBox(), await save.boundingBox()];
  const [x, footOfTen, topOfSave] = [ten.x + ten.width / 2, ten.y + ten.height - 2, bar.y + 2];
  expect(topOfSave - footOfTen).toBeLessThan(FINGER_WIDTH);
  await touch({ x, y: footOfTen }, 150);
  await expect(save).toHaveText('Save 1 card');
  await touch({ x, y: topOfSave }, 150);
  await expect(entry.tile(page, 'Seat 2')).toHaveAccessibleName(/Appearance 9, Taste 9, Texture 10, saved/);

  await key('888'.repeat(5));
  await tap(save);
  await tap(entry.box(page, 102));
  await tap(page.getByTestId('table-2'));
  await entry.expectCursor(page, 'Chicken, box 102, table 2, seat 1, Appearance');
});
