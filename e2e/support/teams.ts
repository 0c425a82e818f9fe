import type { Page } from '@playwright/test';

import { button, chooseFile, dialog, expect } from './app';
import { field } from './setup';

/** Values by the label of their field, such as `{ 'Captain name': 'Pat Lee' }`. */
export type TeamFields = Record<string, string>;

/** A team's row on the Teams tab. */
export const teamRow = (page: Page, turnInNumber: number) => button(page, new RegExp(`^${turnInNumber}, `));

export async function fillTeam(page: Page, fields: TeamFields) {
  for (const [label, value] of Object.entries(fields)) await field(page, label).fill(value);
}

/** From the Teams tab or the directory, up to and including Save. At the free limit the Paywall opens. */
export async function submitTeam(page: Page, name: string, fields: TeamFields = {}) {
  await button(page, 'New team').click();
  await fillTeam(page, { 'Team name': name, ...fields });
  await button(page, 'Save').click();
}

/** From the Teams tab or the directory, and back to it. */
export async function addTeam(page: Page, name: string, fields: TeamFields = {}) {
  await submitTeam(page, name, fields);
  await expect(button(page, 'New team')).toBeVisible();
}

/** On the Teams tab. */
export async function addFromDirectory(page: Page, name: string) {
  await field(page, 'Find or add a team').fill(name);
  await page.getByRole('button', { name }).first().click();
  await expect(button(page, 'New team')).toBeVisible();
}

/** A sign-up list of "Team 1" to "Team N". */
export function teamList(count: number) {
  const phone = (index: number) => `816-${200 + Math.floor(index / 10_000)}-${String(index % 10_000).padStart(4, '0')}`;
  const rows = Array.from({ length: count }, (_, at) => `Team ${at + 1},Captain ${at + 1},${phone(at + 1)}`);
  return ['Team,Captain,Phone', ...rows].join('\n');
}

/** From the directory, or a Teams tab that is empty or has no directory team to offer, to the preview. */
export async function previewList(page: Page, list: string | Uint8Array) {
  await button(page, 'Import a list').click();
  await chooseFile(page, button(page, /^Choose a file/), list, 'teams.csv');
}

export const importButton = (page: Page) => button(page, /^Import [\d,]+ teams?$/);

/** The same, and then imports it: three touches, besides picking the file. */
export async function importList(page: Page, list: string | Uint8Array) {
  await previewList(page, list);
  await importButton(page).click();
  await expect(button(page, 'New team')).toBeVisible();
}

/** From the Teams tab or the directory. */
export async function menuAction(page: Page, menu: string, action: string) {
  await button(page, menu).click();
  await dialog(page).getByRole('button', { name: action }).click();
}

/** From the hub. */
export async function goToDirectory(page: Page) {
  await button(page, 'Back').click();
  await button(page, 'Team directory').click();
}
