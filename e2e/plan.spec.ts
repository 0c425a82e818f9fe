import { planTables } from '../src/contest/plan/planTables';
import { markPrinted } from '../src/contest/plan/trays';
import { scoredContest, unscoredContest } from '../testing/contests';
import { button, dialog, expect, importContest, openTab, reopen, test, text } from './support/app';
import { planAction, plannedTray, planTheTables } from './support/plan';

test('one touch plans the tables, a moved box is flagged as a repeat and kept, and planning again mends it', async ({
  page,
}) => {
  await importContest(page, unscoredContest(24));
  await planTheTables(page);
  const first = button(plannedTray(page, 'Table 1'), /^Box \d+, 1st/);
  const [number] = (await first.getAttribute('aria-label')).match(/\d+/);
  await first.click();
  await button(dialog(page), `Move box ${number} down`).click();
  await expect(dialog(page)).toContainText('2nd on the tray');
  await button(dialog(page), 'Move to another tray').click();
  await dialog(page)
    .getByRole('radio', { name: /^Table 2 6 boxes · Meets table 2 in/ })
    .click();
  await expect(button(plannedTray(page, 'Table 2'), new RegExp(`^Box ${number}, 7th, Meets table 2`))).toBeVisible();

  await reopen(page);
  await openTab(page, 'judges');
  await button(page, 'Table plan 1 team meets a table again').click();
  await page.getByRole('radio', { name: 'By team' }).click();
  await page.getByRole('checkbox', { name: 'Repeats' }).click();
  await expect(page.getByTestId('plan-team').filter({ visible: true })).toHaveText([new RegExp(`Box ${number}`)]);
  await planAction(page, 'Plan again');
  await expect(text(page, '1 team meets a table again.')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(text(page, '1 team meets a table again.')).toBeVisible();
});

test('a table closes, and a plan that is on paper is changed or removed only after a question', async ({ page }) => {
  const planned = planTables(unscoredContest(18));
  await importContest(page, markPrinted(planned, planned.trays));
  await openTab(page, 'judges');
  await button(page, /^Table plan /).click();
  await planAction(page, 'Close a table');
  await button(dialog(page), 'Close table 1').click();
  await dialog(page)
    .getByRole('radio', { name: /^Before Ribs/ })
    .click();
  await expect(plannedTray(page, 'Table 1')).toContainText('Tasted before the table closed');
  await page.getByRole('radio', { name: 'Ribs', exact: true }).click();
  await expect(plannedTray(page, 'Table 1')).toBeHidden();
  await expect(page.getByRole('heading', { name: /^Table \d, tray 2$/ })).toBeAttached();

  await planAction(page, 'Plan again');
  await expect(dialog(page)).toContainText('for Ribs, Pork and Brisket would have to be printed again');
  await button(dialog(page), 'Cancel').click();
  await planAction(page, 'Remove the plan');
  await button(dialog(page), 'Remove').click();
  await expect(text(page, 'No table plan')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByTestId('plan-tray').first()).toContainText('Printed');
});

test('a final contest shows its plan and offers no change', async ({ page }) => {
  await importContest(page, { ...scoredContest(5), trays: planTables(unscoredContest(5)).trays, finalized: true });
  await openTab(page, 'judges');
  await button(page, /^Table plan /).click();
  await expect(text(page, 'This contest is final. Reopen it from Results to change it.')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Box \d+/ })).toHaveCount(5);
  await expect(button(page, /^(Plan menu|Box \d+)/)).toHaveCount(0);
});
