import type { Page } from '@playwright/test';

import { button, dialog, expect, openTab, text } from './app';
import { box } from './entry';

export const goBack = (page: Page) => button(page, 'Back').click();

/** From the hub, through the map of boxes. Two steps back return to the hub. */
export async function openBox(page: Page, category: string, number: number) {
  await openTab(page, 'scoring');
  await button(page, new RegExp(`^${category}, [\\d,]+ of `)).click();
  await box(page, number).click();
  await expect(page.getByRole('heading', { name: `${category}, box ${number}` })).toBeVisible();
}

export async function closeBox(page: Page) {
  await goBack(page);
  await expect(text(page, 'Tap a box to see or correct its cards')).toBeVisible();
  await goBack(page);
}

export const seatTile = (page: Page, seat: number) => button(page, new RegExp(`^Seat ${seat}(,| ·) `));

/** Checks a card such as "989", and what its tile calls it: "averaged", "verified" or "not counting". */
export function expectCard(page: Page, seat: number, digits: string, state?: string) {
  const scores = [...digits].map((digit) => `\\w+ ${digit}`).join(', ');
  return expect(seatTile(page, seat)).toHaveAccessibleName(
    new RegExp(`^Seat ${seat}${state ? ` · ${state}` : ''}, ${scores}`),
  );
}

/** Runs an item of a card's menu, such as "Delete card" or "Lost card". */
export async function actOnCard(page: Page, seat: number, action: string) {
  await seatTile(page, seat).click();
  await button(dialog(page), new RegExp(`^${action}`)).click();
}

export const actOnBox = (
  page: Page,
  action: 'No turn-in' | 'Penalty' | 'Disqualified' | 'Not entered' | 'Move or swap box',
) => button(page, new RegExp(`^${action} `)).click();

/** On the move screen. */
export async function moveTo(page: Page, place: { Category?: string; Box?: number; Table?: number; Seat?: number }) {
  for (const [part, value] of Object.entries(place)) {
    await button(page, new RegExp(`^${part}: `)).click();
    const name = part === 'Category' ? String(value) : `${part} ${value}`;
    await (part === 'Box' ? box(page, Number(value)) : dialog(page).getByRole('radio', { name })).click();
    await expect(dialog(page)).toBeHidden();
  }
}
