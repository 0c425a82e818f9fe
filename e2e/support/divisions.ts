import type { Page } from '@playwright/test';

import { button, dialog, expect } from './app';
import { field } from './setup';
import { menuAction } from './teams';

export const divisionOption = (page: Page, team: string, division: string) =>
  page
    .getByRole('radiogroup', { name: `Division of ${team}`, exact: true })
    .getByRole('radio', { name: division, exact: true });

/** On the Divisions screen. */
export async function addDivision(page: Page, name: string) {
  await button(page, 'Add division').click();
  await field(page, 'Division name').fill(name);
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toBeHidden();
}

/** On the Divisions screen: one touch. The search only brings a row into sight, as scrolling would. */
export async function moveTeam(page: Page, team: string, division: string) {
  const option = divisionOption(page, team, division);
  if ((await option.count()) === 0) await field(page, 'Find teams').fill(team);
  await option.click();
  await expect(option).toBeChecked();
}

/**
 * From the Teams tab, and back to it. Teams that are not named stay in the first division.
 * Pro and Backyard take four touches, and one for each team that moves.
 */
export async function makeDivisions(page: Page, teamsByDivision: Record<string, string[]>) {
  const names = Object.keys(teamsByDivision);
  await menuAction(page, 'Teams menu', 'Divisions');
  if (names.join() === 'Pro,Backyard') await button(page, 'Use Pro and Backyard').click();
  else for (const name of names) await addDivision(page, name);
  await expect(field(page, 'Find teams')).toBeVisible();
  for (const name of names.slice(1)) for (const team of teamsByDivision[name]) await moveTeam(page, team, name);
  await button(page, 'Back').click();
}
