// One step off the plain path, through the screens. src/stores/keying/keying.test.tsx has the variations.
import type { Page } from '@playwright/test';

import { NO_TURN_IN, setRuling } from '../src/contest/cards/rulings';
import { finalize } from '../src/contest/progress';
import { boxRef, contestOf, times, unscoredContest, withCards } from '../testing/contests';
import { button, dialog, expect, importContest, openTab, reopen, test, text } from './support/app';
import { actOnBox, actOnCard, expectCard, goBack, moveTo, openBox } from './support/corrections';
import * as entry from './support/entry';
import { readStandings } from './support/reports';
import { subscribe } from './support/subscription';

const FULL = times(6, '999');

const answer = (page: Page, label: string) => button(dialog(page), label).click();

async function saveSlips(page: Page, ...slips: string[]) {
  for (const slip of slips) {
    await entry.tapCards(page, slip);
    await entry.save(page);
  }
}

test('a changed tray takes its saved cards along', async ({ page }) => {
  await importContest(page, unscoredContest(4));
  await entry.openEntry(page);
  await entry.keyByJudge(page);
  await entry.chooseTray(page, 1, [101, 102, 103, 104]);
  await saveSlips(page, '555 666 777 888', '556 667 778 889');
  await entry.runMenuItem(page, 'Change the tray');
  await button(page, 'Clear').click();
  for (const box of [103, 101, 104, 102]) await entry.chooseBox(page, box);
  await page.getByTestId('start-tray').click();
  await expect(dialog(page)).toContainText("Box 101's cards to box 103");
  await answer(page, 'Move 8 cards');
  await entry.expectCursor(page, 'Chicken, box 103, table 1, seat 3, Appearance');
  await entry.runMenuItem(page, 'Correct box 103');
  await expectCard(page, 2, '556');
});

test('an edit, which has an Undo, and a restart both come back to the slip in Ribs', async ({ page }) => {
  await importContest(page, unscoredContest(2));
  await entry.openEntry(page);
  await entry.pick(page, 'Category', 'Ribs');
  await entry.keyByJudge(page);
  await entry.chooseTray(page, 1, [102, 101]);
  await saveSlips(page, '999 888');
  await entry.runMenuItem(page, 'Correct box 102');
  await actOnCard(page, 1, 'Edit card');
  await saveSlips(page, '777');
  await expectCard(page, 1, '777');
  await button(page, 'Undo').click();
  await expectCard(page, 1, '999');
  await goBack(page);
  await entry.expectCursor(page, 'Ribs, box 102, table 1, seat 2, Appearance');
  await reopen(page);
  await expect(text(page, 'Ribs · table 1, seat 2')).toBeVisible();
  await entry.openEntry(page);
  await entry.expectCursor(page, 'Ribs, box 102, table 1, seat 2, Appearance');
});

test('a lost slip fills one tray of two, and its boxes can be chosen', async ({ page }) => {
  await subscribe(page);
  await importContest(page, contestOf({ Ribs: Array(12).fill(times(5, '999')) }));
  await openBox(page, 'Ribs', 108);
  await actOnCard(page, 6, 'Lost slip');
  await goBack(page);
  await expect(entry.box(page, 107)).toHaveAccessibleName('Box 107, complete, averaged');
  await expect(entry.box(page, 106)).toHaveAccessibleName('Box 106, 5 of 6 cards');

  await entry.chooseBox(page, 108);
  await actOnCard(page, 1, 'Move or swap slip');
  await button(page, 'Boxes on the slip 107, 108, 109, 110, 111 and 112').click();
  await dialog(page).getByRole('checkbox', { name: 'Box 106' }).click();
  await answer(page, 'Done');
  await moveTo(page, { Seat: 6 });
  await button(page, 'Swap slips').click();
  await goBack(page);
  await entry.chooseBox(page, 106);
  await expectCard(page, 1, '', 'missing');
});

test('unsaved seats go with their box, and keep their values when tapped', async ({ page }) => {
  await importContest(page, withCards(unscoredContest(5), 'Chicken', 104, times(3, '999')));
  await entry.openEntry(page);
  await entry.chooseBox(page, 104);
  await entry.tapCards(page, '888 787');
  await entry.runMenuItem(page, 'Correct box 104');
  await actOnBox(page, 'Move or swap box');
  await moveTo(page, { Box: 105 });
  await button(page, 'Move box').click();
  await expect(text(page, 'Moved 3 cards')).toBeVisible();
  await goBack(page);
  await entry.expectCursor(page, 'Chicken, box 105, table 1, seat 6, Appearance');
  await entry.tile(page, 'Seat 5').tap();
  await entry.expectCursor(page, 'Chicken, box 105, table 1, seat 5, Appearance');
  await entry.tapCards(page, '6');
  await expect(entry.tile(page, 'Seat 5')).toHaveAccessibleName(/Appearance 6, Taste 8, Tenderness 7/);
});

test('cards keyed on a no-show lift the ruling on request, and its penalty stays', async ({ page }) => {
  const keyed = contestOf({ Ribs: [times(6, '888'), ''] });
  const box = boxRef(keyed, 'Ribs', 102);
  await importContest(
    page,
    setRuling(setRuling(keyed, box, { kind: 'penalty', criteria: ['appearance'] }), box, NO_TURN_IN),
  );
  await entry.openEntry(page);
  await entry.scoreBox(page, 102, FULL);
  await answer(page, 'Lift the ruling');
  await expect(entry.box(page, 102)).toHaveAccessibleName('Box 102, complete, penalty');
  await goBack(page);
  expect((await readStandings(page)).map(({ total }) => total)).toEqual(['160.0000', '157.6000']);
});

test('a five-of-six gap offers Lost card', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: [times(5, '999')] }));
  await openTab(page, 'results');
  await button(page, 'Lost card: Ribs, box 101').click();
  expect((await readStandings(page))[0].total).toBe('180.0000');
});

test('an edit that a restart left unsaved shows on Results and is named by Finalize', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: [FULL] }));
  await openBox(page, 'Ribs', 101);
  await actOnCard(page, 1, 'Edit card');
  await entry.tapCards(page, '777');
  await reopen(page);
  await openTab(page, 'results');
  await button(page, 'Finalize').click();
  await expect(dialog(page)).toContainText('1 card of Ribs, box 101 is not saved.');
  await answer(page, 'Cancel');
  await button(page, /^Unsaved scores do not count/).click();
  await expect(page.getByTestId('save-scores')).toHaveText('Save 1 card');
});

test('a table that is short of a judge leads to Judges', async ({ page }) => {
  const contest = unscoredContest(1);
  await importContest(page, { ...contest, judges: contest.judges.slice(0, 5) });
  await entry.openEntry(page);
  await entry.scoreBox(page, 101, times(5, '999'));
  await entry.chooseBox(page, 101);
  await expect(text(page, 'Tap a card to edit it')).toBeVisible();
  await button(page, /^Table 1 has no judge in seat 6/).click();
  await expect(button(page, 'Table 1, seat 6, Free seat')).toBeVisible();
});

test('a box of a Final contest says so, and offers no change', async ({ page }) => {
  await importContest(page, finalize(contestOf({ Ribs: [FULL] })));
  await openBox(page, 'Ribs', 101);
  await expect(text(page, /^This contest is final/)).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(2);
});

test('a long category name leaves its count in sight', async ({ page }) => {
  await importContest(page, contestOf({ ['W'.repeat(80)]: ['999'] }));
  await openTab(page, 'scoring');
  await expect(text(page, /^1 of 6$/)).toBeInViewport({ ratio: 1 });
  expect((await text(page, /^1 of 6$/).boundingBox()).height).toBeLessThan(30);
});
