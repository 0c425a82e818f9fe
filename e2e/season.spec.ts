import { contestOf, times } from '../testing/contests';
import { withTeamNames } from '../testing/reports';
import { button, dialog, expect, importContest, test, text } from './support/app';
import { printToPdf } from './support/reports';
import { field } from './support/setup';
import { menuAction } from './support/teams';

function final(name: string, date: string, cards: string[]) {
  const contest = withTeamNames(contestOf({ Ribs: cards.map((card) => times(6, card)) }), ['Ash', 'Birch', 'Cedar']);
  return { ...contest, id: name, drawSeed: name, name, date, finalized: true };
}

test('a season ranks its Final contests on an edited table, outlasts a restart and prints', async ({ page }) => {
  for (const contest of [
    final('Spring', '2027-04-01', ['999', '888', '777']),
    final('Fall', '2027-10-01', ['888', '999', '777']),
  ]) {
    await importContest(page, contest);
    await button(page, 'Back').click();
  }
  const openSeason = async () => {
    await button(page, 'Team directory').click();
    await menuAction(page, 'Directory menu', 'Season standings');
  };
  await openSeason();
  await button(page, 'All of 2027').click();
  await field(page, 'Season name').fill('State Cup');
  await page.getByRole('radio', { name: 'Points', exact: true }).click();
  await field(page, '1st place').fill('lots');
  await expect(text(page, 'Use 0 to 9999.')).toBeVisible();
  await field(page, '1st place').fill('100');

  await page.reload();
  await openSeason();
  const lines = page.getByTestId('season-line');
  await expect(lines).toHaveText([/^1Ash.*120$/, /^1Birch.*120$/, /^3Cedar.*32$/]);
  await lines.first().click();
  await expect(dialog(page)).toContainText(/Spring · 1st100.*Fall · 2nd20/);
  await button(dialog(page), 'Close').click();
  await button(page, 'Season PDF').click();
  const pdf = await printToPdf(page);
  expect(pdf.pages.join(' ').replace(/\s+/g, ' ')).toMatch(/State Cup.*Overall.*1 Ash 100 1st 20 2nd 120.*Ribs/);
});
