import type { Page } from '@playwright/test';

import { cardAt } from '../../src/contest/entries';
import type { Contest } from '../../src/contest/types';
import { cardRef } from '../../testing/contests';
import { button, dialog, expect, openTab } from './app';
import { cursor } from './entry';

/** From the hub. */
export async function openVerify(page: Page) {
  await openTab(page, 'scoring');
  await button(page, 'Verify cards').click();
  await expect(cursor(page)).toBeVisible();
}

async function pick(page: Page, chip: RegExp, option: string) {
  await button(page, chip).click();
  await dialog(page).getByRole('radio', { name: option }).click();
  await expect(dialog(page)).toBeHidden();
}

export const verifyInOrder = (page: Page, order: 'Random' | 'Pile order' | 'Prize places first') =>
  pick(page, /^Order: /, order);
export const verifyCategory = (page: Page, category: string) => pick(page, /^Category: /, category);

/** The card that Verify is asking for. */
export async function awaitedCard(page: Page) {
  const label = await cursor(page).getAttribute('aria-label');
  const [, category, box, table, seat] = /^(.*), box (\d+), table (\d+), seat (\d+), /.exec(label);
  return { category, box: Number(box), table: Number(table), seat: Number(seat) };
}

/** The digits of the awaited card, as `contest` has them. */
export async function paperFor(page: Page, contest: Contest) {
  const { category, box, table, seat } = await awaitedCard(page);
  const { values } = cardAt(contest, cardRef(contest, category, box, seat, table));
  return contest.rules.criteria.map(({ key }) => values[key]).join('');
}

/** Keys the next cards just as `contest` has them. */
export async function verifyCards(page: Page, contest: Contest, count: number) {
  for (let done = 0; done < count; done++) await page.keyboard.type(await paperFor(page, contest));
}

/** Answers the mismatch dialog with the value that the paper shows. */
export const chooseCorrect = (page: Page, value: number) => button(dialog(page), new RegExp(` ${value}$`)).click();
