import type { Locator, Page } from '@playwright/test';

import { touchesFor } from '../../src/components/wheel/ring';
import { valuesFor } from '../../src/contest/rules/scale';
import type { Scorecard } from '../../src/contest/types';
import { button, dialog, expect, openTab } from './app';

export const cursor = (page: Page) => page.getByTestId('entry-cursor');
export const hub = (page: Page) => page.getByTestId('wheel-confirm');
export const numeral = (page: Page, value: number | string) => page.getByTestId(`wheel-value-${value}`);
export const box = (page: Page, number: number) => page.getByTestId(`box-${number}`).filter({ visible: true });

/** A card's tile, by its title: "Seat 3", or "Box 101" on a slip. */
export const tile = (page: Page, title: string) =>
  button(page, new RegExp(`^${title}, .*(blank|\\d|saved|edited|warning)$`));

export const expectCursor = (page: Page, label: string | RegExp) =>
  expect(cursor(page)).toHaveAttribute('aria-label', label);

/** From the hub. */
export async function openEntry(page: Page) {
  await openTab(page, 'scoring');
  await page.getByTestId('continue-scoring').click();
}

/** Give a table only where the app asks for one: the contest has several, and the box has no card. */
export async function chooseBox(page: Page, number: number, table?: number) {
  await box(page, number).tap();
  if (table) await page.getByTestId(`table-${table}`).tap();
}

/** Taps boxes into the tray that is showing, or out of it, and opens its first slip. */
export async function tapTray(page: Page, boxes: number[] = []) {
  for (const number of boxes) await box(page, number).tap();
  await page.getByTestId('start-tray').tap();
}

/** By judge with no plan, from the table chooser to the first slip. The only table is never asked for. */
export async function chooseTray(page: Page, table: number, boxes: number[]) {
  const chip = page.getByTestId(`table-${table}`);
  await expect(chip.or(page.getByRole('textbox', { name: 'Find a box number' }))).toBeVisible();
  if (await chip.isVisible()) await chip.tap();
  await tapTray(page, boxes);
}

/** By judge with one table, to the first slip of every box. */
export const chooseAllBoxes = (page: Page) => button(page, 'All boxes').tap();

/** By judge with a plan, to the first slip of a table's next tray, or of the one that is named. */
export const choosePlannedTray = (page: Page, table: number, tray?: number) =>
  (tray ? button(page, new RegExp(`^Table ${table}, tray ${tray},`)) : page.getByTestId(`table-${table}`)).tap();

/** From a slip: taps boxes out of its tray, or onto its end. */
export async function changeTray(page: Page, boxes: number[]) {
  await runMenuItem(page, 'Change the tray');
  await tapTray(page, boxes);
}

export const keyByJudge = (page: Page) => page.getByRole('radio', { name: 'By judge' }).tap();

/** Opens one of the pickers above the tiles and chooses an option. */
export async function pick(page: Page, picker: 'Category' | 'Judge' | 'Box', option: string) {
  await button(page, new RegExp(`^${picker}: `)).click();
  await dialog(page).getByRole('radio', { name: option }).click();
}

const digitsOf = (cards: string) => [...cards.replaceAll(' ', '')];

/** Keys cards such as "999 989" by tapping numerals. */
export async function tapCards(page: Page, cards: string) {
  for (const value of digitsOf(cards)) await numeral(page, value).tap();
}

/** Keys cards on any scale by tapping numerals, such as `[[7.5, 10, 9]]`, each in the order of the criteria. */
export async function tapScores(page: Page, rules: Scorecard, cards: readonly (readonly number[])[]) {
  const touches = cards.flatMap((card) =>
    card.flatMap((value, position) => touchesFor(valuesFor(rules, rules.criteria[position].key), value)),
  );
  for (const touch of touches) await numeral(page, touch).tap();
}

/** The same on a keyboard, which is much quicker in a test and needs no rules. */
export const typeScores = (page: Page, cards: readonly (readonly number[])[]) =>
  page.keyboard.type(cards.flatMap((card) => card.map((value) => value.toFixed(1))).join(''));

export async function centreOf(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A numeral's angle, clockwise from the top. */
async function angleOf(page: Page, value: number | string) {
  const [centre, { x, y }] = [await centreOf(page.getByTestId('wheel')), await centreOf(numeral(page, value))];
  return (Math.atan2(x - centre.x, centre.y - y) * 180) / Math.PI;
}

/** Drags a real finger round the wheel from a numeral, clockwise for positive degrees. `onMove` runs at each point. */
export async function turnWheel(page: Page, from: number | string, degrees: number, onMove?: () => Promise<unknown>) {
  const start = await angleOf(page, from);
  const { x, y, width } = await page.getByTestId('wheel').boundingBox();
  const device = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', angle: number) => {
    const radians = (angle * Math.PI) / 180;
    const point = {
      x: x + width * (0.5 + 0.365 * Math.sin(radians)),
      y: y + width * (0.5 - 0.365 * Math.cos(radians)),
    };
    return device.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  };
  const moves = Math.ceil(Math.abs(degrees) / 20);
  await touch('touchStart', start);
  for (let move = 1; move <= moves; move++) {
    await touch('touchMove', start + (degrees * move) / moves);
    await onMove?.();
  }
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await device.detach();
}

/** The value under the wheel's marker, or "Blank". */
export const markedValue = (page: Page) => page.getByRole('slider').getAttribute('aria-valuetext');

export const expectMarked = (page: Page, value: number | string) =>
  expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', String(value));

/** Keys cards under the Kansas City rules by turning to each value and tapping the hub. */
export async function dragCards(page: Page, cards: string) {
  for (const value of digitsOf(cards)) {
    const from = value === '6' ? 7 : 6;
    await turnWheel(page, from, (await angleOf(page, value)) - (await angleOf(page, from)));
    await expectMarked(page, value);
    await hub(page).tap();
  }
}

export const save = (page: Page) => page.getByTestId('save-scores').tap();

/** From the box chooser: one whole box, saved. */
export async function scoreBox(page: Page, number: number, cards: string, table?: number) {
  await chooseBox(page, number, table);
  await tapCards(page, cards);
  await save(page);
}

export async function runMenuItem(page: Page, title: string) {
  await button(page, 'Score entry menu').click();
  await button(dialog(page), new RegExp(`^${title}`)).click();
}
