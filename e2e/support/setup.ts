import type { Page } from '@playwright/test';

import { button, dialog, expect, openTab } from './app';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const seat = (page: Page, table: number, number: number) =>
  button(page, new RegExp(`^Table ${table}, seat ${number},`));

/** From the home screen to the new contest's Teams tab. */
export async function createContest(page: Page, name = 'Spring Smoke', { ruleSet = '', date = '' } = {}) {
  await button(page, 'New contest').click();
  await field(page, 'Contest name').fill(name);
  if (date) await field(page, 'Date').fill(date);
  if (ruleSet) await page.getByRole('radio', { name: ruleSet }).click();
  await button(page, 'Create contest').click();
  await expect(page.getByTestId('tab-teams')).toBeVisible();
}

/** From anywhere in the hub, adds full tables of unnamed judges and stays on the Judges tab. */
export async function addTables(page: Page, count = 1) {
  await openTab(page, 'judges');
  await button(page, 'Add tables').click();
  const add = button(dialog(page), /^Add \d+ tables?$/);
  const offered = Number((await add.textContent()).match(/\d+/)[0]);
  const step = button(dialog(page), offered < count ? 'More tables' : 'Fewer tables');
  for (let left = Math.abs(count - offered); left > 0; left--) await step.click();
  await add.click();
  await expect(dialog(page)).toBeHidden();
}

export const toggle = (page: Page, name: string) => page.getByRole('switch', { name: new RegExp(`^${name}`) });

export const nextStep = (page: Page) => page.getByTestId('next-step').filter({ visible: true });

/** On the home screen. Its text holds the date, the team count and the status. */
export const contestRow = (page: Page, name = 'Spring Smoke') => button(page, new RegExp(`^${name} .* teams? `));

export async function contestAction(page: Page, name: string, action: 'Name and date' | 'Run again' | 'Delete') {
  await button(page, `More for ${name}`).click();
  await button(dialog(page), new RegExp(`^${action}`)).click();
}

/** In the rules editor, goes one level down. */
export const openTies = (page: Page) => button(page, /^Ties /).click();

/** From the hub, flips one switch of the rules and presses Save. Once scoring has started, a question may follow. */
export async function flipRule(page: Page, name: string) {
  await button(page, 'Rules').click();
  await expect(button(page, 'Save as rule set')).toBeVisible();
  if (!(await toggle(page, name).isVisible())) await openTies(page);
  await toggle(page, name).click();
  await button(page, 'Save').click();
}

/** From anywhere in the hub, and stays on the Categories tab. */
export async function removeCategories(page: Page, names: string[]) {
  await openTab(page, 'categories');
  for (const name of names) {
    await button(page, new RegExp(`^${name} Counts`)).click();
    await button(page, 'Remove category').click();
  }
}

/** From anywhere in the hub, and stays on the Judges tab. */
export async function pasteJudges(page: Page, names: string[]) {
  await openTab(page, 'judges');
  await button(page, 'Paste names').click();
  await field(page, 'Judge names, one to a line').fill(names.join('\n'));
  await button(page, 'Seat these judges').click();
}
