import type { Page } from '@playwright/test';

import { times, unscoredContest, withCards } from '../testing/contests';
import { seriousFindings } from './support/accessibility';
import { button, dialog, expect, importContest, reopen, test, text } from './support/app';
import { actOnCard, expectCard } from './support/corrections';
import * as entry from './support/entry';
import { subscribe } from './support/subscription';

async function openBox(page: Page, contest = unscoredContest(2)) {
  await importContest(page, contest);
  await entry.openEntry(page);
  await entry.chooseBox(page, 101);
}

const answer = (page: Page, label: string) => button(dialog(page), label).click();

test('a part-filled card is not saved, survives a restart, and is discarded only on request', async ({ page }) => {
  await openBox(page);
  await entry.tapCards(page, '989 87');
  await entry.save(page);
  await expect(text(page, 'Saved 1 card of Chicken, box 101.')).toBeVisible();
  await reopen(page);
  await entry.openEntry(page);
  await entry.expectCursor(page, 'Chicken, box 101, table 1, seat 2, Tenderness');

  await entry.pick(page, 'Category', 'Ribs');
  await answer(page, 'Keep editing');
  await expect(entry.tile(page, 'Seat 2')).toHaveAccessibleName(/Appearance 8, Taste 7, Tenderness blank/);
  await button(page, 'Back').click();
  await expect(dialog(page)).toContainText('Discard unsaved score?');
  await answer(page, 'Discard');
  await page.getByTestId('continue-scoring').click();
  await expect(entry.box(page, 101)).toHaveAccessibleName('Box 101, 1 of 6 cards');
});

test('a double tap saves once, the same box again is a duplicate, and Undo asks first', async ({ page }) => {
  await openBox(page);
  await entry.tapCards(page, `${times(6, '989')} 9`);
  await expect(entry.cursor(page)).toHaveCount(0);
  await expect(text(page, 'One tap too many')).toBeVisible();
  const { x, y } = await entry.centreOf(page.getByTestId('save-scores'));
  await page.mouse.dblclick(x, y);
  await expect(entry.box(page, 101)).toHaveAccessibleName('Box 101, complete');

  await entry.chooseBox(page, 101);
  await expect(dialog(page)).toContainText('Duplicate card');
  await answer(page, 'Cancel');
  await button(page, 'Undo').click();
  await answer(page, 'Take it back');
  await expect(page.getByTestId('save-scores')).toHaveText('Save 6 cards');
});

test('the duplicate warning keeps other typing, and can open the saved card', async ({ page }) => {
  await openBox(page, withCards(unscoredContest(2), 'Chicken', 101, '999'));
  await entry.tapCards(page, '878');
  await entry.tile(page, 'Seat 1').tap();
  await answer(page, 'Cancel');
  await entry.tile(page, 'Seat 1').tap();
  await answer(page, 'Open existing card');
  await entry.tapCards(page, '777');
  await entry.save(page);
  await expect(entry.tile(page, 'Seat 1')).toHaveAccessibleName(/Appearance 7, Taste 7, Tenderness 7, saved/);
  await expect(entry.tile(page, 'Seat 2')).toHaveAccessibleName(/Appearance 8, Taste 7, Tenderness 8, saved/);
});

test('a failed write shows an error and keeps the cards unsaved', async ({ page }) => {
  await openBox(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await entry.tapCards(page, '989');
  await entry.save(page);
  await dialog(page).getByRole('button').last().click();
  await expect(page.getByTestId('save-scores')).toHaveText('Save 1 card');
});

test('by judge, Save opens the next slip and the tray is remembered', async ({ page }) => {
  await subscribe(page);
  await importContest(page, unscoredContest(8));
  await entry.openEntry(page);
  await entry.keyByJudge(page);
  await entry.chooseTray(page, 2, [107, 103]);
  await entry.tapCards(page, '989 878');
  await entry.save(page);
  await entry.expectCursor(page, 'Chicken, box 107, table 2, seat 2, Appearance');

  await reopen(page);
  await entry.openEntry(page);
  await entry.expectCursor(page, 'Chicken, box 107, table 2, seat 2, Appearance');

  await button(page, 'Back').click();
  await entry.openEntry(page);
  await entry.chooseTray(page, 2, []);
  await entry.expectCursor(page, 'Chicken, box 107, table 2, seat 2, Appearance');
});

test('a seat beyond the rules is stopped, and a card from another table asks first', async ({ page }) => {
  const contest = withCards(unscoredContest(2), 'Chicken', 101, '999');
  const extra = [
    { id: 'spare', name: '', table: 1, seat: 7 },
    { id: 'neighbour', name: '', table: 2, seat: 1 },
  ];
  await openBox(page, { ...contest, judges: [...contest.judges, ...extra] });
  await entry.pick(page, 'Judge', 'Table 1, seat 7');
  await expect(dialog(page)).toContainText('Seat 7 does not score');
  await answer(page, 'OK');
  await entry.pick(page, 'Judge', 'Table 2, seat 1');
  await answer(page, 'Use it anyway');
  await entry.expectCursor(page, 'Chicken, box 101, table 2, seat 1, Appearance');
  await entry.tapCards(page, '888');
  await entry.save(page);
  await expect(entry.box(page, 101)).toHaveAccessibleName('Box 101, 2 of 6 cards');
});

test('a card can be edited by way of the menu, and entry then carries on', async ({ page }) => {
  await openBox(page, withCards(unscoredContest(2), 'Chicken', 101, '999'));
  await button(page, 'Score entry menu').click();
  await button(page, /^Correct box 101/).click();
  await actOnCard(page, 1, 'Edit card');
  await entry.expectCursor(page, 'Chicken, box 101, table 1, seat 1, Appearance');
  await entry.tapCards(page, '878');
  await entry.save(page);
  await expect(entry.cursor(page)).toHaveCount(0);
  await expectCard(page, 1, '878');
  await button(page, 'Back').click();
  await entry.expectCursor(page, 'Chicken, box 101, table 1, seat 2, Appearance');
});

test('the chooser and the sheet have no serious accessibility fault', async ({ page }) => {
  await importContest(page, withCards(unscoredContest(2), 'Chicken', 101, '999'));
  await entry.openEntry(page);
  await expect(entry.box(page, 101)).toBeVisible();
  expect(await seriousFindings(page)).toEqual([]);
  await entry.chooseBox(page, 101);
  await entry.tapCards(page, '919 9');
  expect(await seriousFindings(page)).toEqual([]);
});

test('a contest without judges says so before any keying, and leads to them', async ({ page }) => {
  await importContest(page, { ...unscoredContest(2), judges: [] });
  await entry.openEntry(page);
  await expect(text(page, 'Add judges before scoring.')).toBeVisible();
  await button(page, 'Open Judges').click();
  await expect(button(page, 'Add tables')).toBeVisible();
});
