import type { Page } from '@playwright/test';

import { writeContestFile } from '../src/contest/file/write';
import { rulesWith, times, unscoredContest, withCards } from '../testing/contests';
import { button, dialog, expect, importContest, openTab, test, text } from './support/app';
import { chooseBox, save } from './support/entry';
import {
  addHelper,
  anotherPhone,
  openExchange,
  openJoin,
  passByCamera,
  passByFile,
  sendAsFile,
  WITH_CAMERA,
} from './support/phones';
import { importFile } from './support/sharing';

test.use(WITH_CAMERA);

const contest = unscoredContest(3, { rules: rulesWith({}, ['Chicken']) });

async function keyBoxes(page: Page, boxes: Record<number, string>) {
  await page.getByTestId('continue-scoring').click();
  for (const [number, cards] of Object.entries(boxes)) {
    await chooseBox(page, Number(number));
    await page.keyboard.type(cards.replaceAll(' ', ''));
    await save(page);
  }
}

const back = (page: Page) => button(page, 'Back').click();

test('two phones key a contest, exchange by camera and by file, and settle a misread card', async ({
  page: lead,
  browser,
}) => {
  const helper = await anotherPhone(browser);
  await importContest(lead, contest);
  await addHelper(lead);
  await openJoin(helper);
  await passByCamera(lead, helper, () => button(helper, 'Start the camera').click());
  await expect(text(helper, 'This phone is now Helper 1.')).toBeVisible();
  await button(lead, 'Next: scan the answer').click();
  await passByFile(helper, lead);
  await expect(text(lead, 'Helper 1 has all of this phone’s work.')).toBeVisible();
  for (const page of [lead, helper]) await button(page, 'Done').click();
  await expect(text(lead, /Last heard from/)).toBeVisible();
  await back(lead);
  await expect(helper.getByTestId('tab-results')).toBeHidden();
  expect(await helper.evaluate(() => JSON.stringify(localStorage))).not.toContain(contest.teams[0].name);

  // Both key boxes 101 and 102, and the lead misreads one taste score. Only the helper keys 103.
  await openTab(lead, 'scoring');
  await keyBoxes(lead, { 101: times(6, '999'), 102: `878 ${times(5, '888')}` });
  await keyBoxes(helper, { 101: times(6, '999'), 102: `898 ${times(5, '888')}`, 103: times(6, '777') });
  for (const page of [lead, helper]) await back(page);
  await expect(button(helper, /^Exchange/)).toContainText('Not yet sent: 18 cards');

  for (const page of [lead, helper]) await openExchange(page);
  await passByCamera(helper, lead, () => button(lead, 'Start the camera').click());
  await expect(text(lead, '6 new cards, 11 verified, 1 to settle.')).toBeVisible();
  await passByCamera(lead, helper, () => button(helper, 'Next: scan the answer').click());
  await expect(text(helper, 'First phone has all of this phone’s work.')).toBeVisible();
  for (const page of [lead, helper]) await button(page, 'Done').click();
  await expect(button(helper, /^Exchange/)).toContainText('Everything is sent');

  await openTab(lead, 'results');
  await expect(button(lead, 'Winners PDF')).toBeDisabled();
  await button(lead, /^1 conflict to settle/).click();
  await expect(lead.getByTestId('conflict')).toContainText('Chicken, box 102, table 1, seat 1');
  await button(lead, 'Appearance 8, Taste 7, Tenderness 8, First phone').click();
  await button(lead, 'Undo').click();
  await button(lead, 'Appearance 8, Taste 9, Tenderness 8, Helper 1').click();
  await button(lead, 'Done').click();

  // Keying the helper's box again is blind, and verifies it.
  await openTab(lead, 'scoring');
  await lead.getByTestId('continue-scoring').click();
  await chooseBox(lead, 103);
  await expect(button(lead, 'Seat 2, Keyed, keyed on another phone')).not.toContainText('7');
  await lead.keyboard.type('7'.repeat(18));
  await save(lead);
  await back(lead);
  await expect(text(lead, 'Verified · 100% complete')).toBeVisible();
  await openTab(lead, 'results');
  // Five cards of 9s, 8s and 7s at 4 points each. Box 102 keeps its 898, which is worth one taste more.
  for (const total of ['180.0000', '162.2972', '140.0000']) await expect(text(lead, total).first()).toBeVisible();
});

test('a helper with no camera is offered the file, and is warned before deleting unsent work', async ({
  page: lead,
  browser,
}) => {
  const helper = await anotherPhone(browser);
  await importContest(lead, contest);
  await addHelper(lead);
  await openJoin(helper);
  await helper.context().grantPermissions([]);
  await button(helper, 'Start the camera').click();
  await expect(text(helper, /have the other phone send a file/)).toBeVisible();
  await helper.reload();

  const invitation = await sendAsFile(lead);
  await importFile(helper, invitation.subarray(0, 900));
  await expect(dialog(helper)).toContainText('damaged or cut short');
  await button(helper, 'OK').click();
  await importFile(helper, invitation);
  await button(helper, 'Done').click();
  await keyBoxes(helper, { 101: times(6, '999') });
  await helper.reload();
  await expect(text(helper, /^Helping · /)).toBeVisible();
  await button(helper, 'More for Spring Smoke').click();
  await expect(button(helper, /^Delete/)).toBeVisible();
  await expect(button(helper, /^(Run again|Name and date)/)).toHaveCount(0);
  await button(helper, /^Delete/).click();
  await expect(dialog(helper)).toContainText('The lead phone has not been sent 6 cards');
});

test('a file of a contest that is on the device is offered Merge first', async ({ page }) => {
  await importContest(page, withCards(contest, 'Chicken', 101, times(6, '999')));
  await back(page);
  await importFile(page, writeContestFile(withCards(contest, 'Chicken', 102, '888 888')));
  await expect(dialog(page).getByRole('button')).toHaveText(['Merge', 'Keep both', 'Replace', 'Cancel']);
  await button(page, 'Merge').click();
  await expect(dialog(page)).toContainText('2 new cards.');
  await button(page, 'OK').click();
  await expect(text(page, 'Scoring · 44% complete')).toBeVisible();
});
