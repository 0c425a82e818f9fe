import type { Page } from '@playwright/test';

import { button, expect, openTab, text } from '../support/app';
import { goBack } from '../support/corrections';
import { openKit, printToPdf } from '../support/reports';
import { createContest, field, nextStep, pasteJudges, toggle } from '../support/setup';
import { subscribe } from '../support/subscription';
import { importList, teamRow } from '../support/teams';
import { CONTEST, DESSERT, DESSERT_BOXES, JUDGES, SIGN_UP_SHEET, teamOf, TEAMS } from './paper';

export async function enterTeams(page: Page) {
  await subscribe(page);
  await createContest(page, CONTEST);
  await importList(page, SIGN_UP_SHEET);
  await expect(teamRow(page, 101)).toContainText(TEAMS[0]);
}

export async function seatJudges(page: Page) {
  await pasteJudges(page, JUDGES);
  await expect(text(page, '48 judges at 8 tables')).toBeVisible();
}

export async function addDessert(page: Page) {
  await openTab(page, 'categories');
  await button(page, 'Add category').click();
  await field(page, 'Category name').fill(DESSERT);
  await toggle(page, 'Counts overall').click();
  await button(page, 'None').click();
  for (const box of DESSERT_BOXES) await page.getByRole('checkbox', { name: `Box ${box}` }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Dessert Side category · 6 of 48 teams')).toBeVisible();
  await expect(nextStep(page)).toContainText('Start scoring');
}

export async function printKit(page: Page) {
  await openKit(page);
  expect((await printToPdf(page)).text).toContain('Brisket · Table ____, seat 6');
  await page.getByRole('radio', { name: 'Box labels' }).click();
  expect((await printToPdf(page)).text.match(/\d{3} ?Dessert/g)).toHaveLength(DESSERT_BOXES.length);
  await page.getByRole('radio', { name: 'Private key' }).click();
  expect((await printToPdf(page)).text).toContain(`148 ${teamOf(148)}`);
  await goBack(page);
}
