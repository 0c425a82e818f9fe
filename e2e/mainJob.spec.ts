import type { Page } from '@playwright/test';

import { times } from '../testing/contests';
import { button, expect, reopen, test, text } from './support/app';
import { chooseBox, dragCards, openEntry, save, scoreBox, tapCards } from './support/entry';
import { readStandings, reportPdf } from './support/reports';
import { addTables, createContest, removeCategories } from './support/setup';
import { addTeam } from './support/teams';

/** One card by turning the wheel, and the rest by tapping its numerals. */
async function keyOnWheel(page: Page, box: number, cards: string) {
  await chooseBox(page, box);
  await dragCards(page, cards.slice(0, 3));
  await tapCards(page, cards.slice(3));
  await save(page);
}

test('a contest goes from an empty app, through the wheel and a restart, to the winners PDF', async ({ page }) => {
  await createContest(page, 'Spring Smoke');
  for (const team of ['Ember Street', 'Hog Heaven', 'Smoke Ring Crew']) await addTeam(page, team);
  await addTables(page);
  await expect(text(page, '6 judges at 1 table')).toBeVisible();
  await removeCategories(page, ['Chicken', 'Ribs', 'Pork']);

  await openEntry(page);
  // The counted sums of 101 (41, 40, 43) and 102 (44, 44, 42) are those of two published totals.
  await keyOnWheel(page, 101, '879 989 888 765 899 888');
  await keyOnWheel(page, 102, '988 999 898 998 777 999');
  await keyOnWheel(page, 103, '798 999 555 999 989 888');
  await expect(text(page, 'Every card is entered')).toBeVisible();

  await reopen(page);
  expect(await readStandings(page, 'Brisket')).toEqual([
    { place: '1', team: 'Hog Heaven', total: '173.7144', note: '' },
    { place: '2', team: 'Smoke Ring Crew', total: '171.4400', note: '' },
    { place: '3', team: 'Ember Street', total: '163.9884', note: '' },
  ]);

  const pdf = await reportPdf(page);
  expect(pdf.bytes.toString('latin1')).toMatch(/^%PDF-/);
  expect(pdf.text).toContain('Grand Champion Hog Heaven');
  expect(pdf.text).toContain('Reserve Champion Smoke Ring Crew');
  expect(pdf.text).toMatch(/Brisket .*1 Hog Heaven 173.7144 2 Smoke Ring Crew 171.4400 3 Ember Street 163.9884/);
});

test('the sample contest leads a newcomer from the empty home screen to a PDF', async ({ page }) => {
  await button(page, 'Try a sample contest').click();
  await page.getByTestId('continue-scoring').click();
  await scoreBox(page, 105, times(6, '555'));
  await button(page, 'See results').click();

  const { text: winners } = await reportPdf(page);
  expect(winners).toMatch(/^Sample contest .* Grand Champion /);
  expect(winners).toMatch(/Brisket .* 5 Blue Smoke Cooks 100.0000/);
});
