import { countyFair } from '../testing/countyFair';
import { workbookOf } from '../testing/workbook';
import { button, dialog, expect, importContest, test, text } from './support/app';
import { createContest } from './support/setup';
import { importButton, previewList, teamRow } from './support/teams';

test('a workbook asks which sheet, and its teams come in without the row that was cancelled', async ({ page }) => {
  await createContest(page);
  const entries = [
    ['What is your team called?', 'Head cook', 'Cell', 'Status', 'Shirt size'],
    ['1. Smokin’ Hot', 'Mia Tran', 9135550111, 'Paid', 'M'],
    ['2. Ash Heap', 'Ed Roy', 9135550113, 'Cancelled', 'XL'],
  ];
  await previewList(page, workbookOf({ Budget: [['Tents', 400]], Entries: entries }));
  await dialog(page)
    .getByRole('radio', { name: /Entries/ })
    .click();
  await expect(text(page, /Shirt size/)).toBeVisible();
  await expect(importButton(page)).toHaveText('Import 1 team');
  await importButton(page).click();
  await expect(teamRow(page, 101)).toContainText(/Smokin’ Hot.*Mia Tran.*555-0111/);
});

test('a list going into a contest offers its side categories as columns', async ({ page }) => {
  await importContest(page, countyFair());
  await page.getByTestId('tab-teams').click();
  await button(page, 'Teams menu').click();
  await dialog(page).getByRole('button', { name: 'Import a list' }).click();
  await page.getByLabel('Or paste rows').fill('Team\tEntry type\tPie?\nOak Hollow\tBackyard team\tx');
  await button(page, 'Preview').click();
  await page.getByRole('radio', { name: 'Columns' }).click();
  await expect(button(page, /^Entry type/)).toContainText('Division');
  await expect(button(page, /^Pie\?/)).toContainText('Enters Pie');
});
