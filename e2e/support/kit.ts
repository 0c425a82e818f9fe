import type { Page } from '@playwright/test';

import { button, dialog, expect } from './app';
import { type Pdf, printToPdf } from './reports';

export type KitPartName =
  'Judges’ slips' | 'Table captains' | 'Desk list' | 'Box labels' | 'Cover labels' | 'Private key';

/** From the Teams tab or the kit. */
export async function switchDoubleBlind(page: Page, menu: 'Teams menu' | 'Kit menu' = 'Teams menu') {
  await button(page, menu).click();
  await dialog(page)
    .getByRole('switch', { name: /^Double-blind numbers/ })
    .click();
  await expect(dialog(page)).toBeHidden();
}

export async function pickInKit(page: Page, picker: 'Category' | 'Paper' | 'Pages', option: string) {
  await button(page, new RegExp(`^${picker}: `)).click();
  await dialog(page).getByRole('radio', { name: option }).click();
  await expect(button(page, `${picker}: ${option}`)).toBeVisible();
}

export async function openKitPart(page: Page, part: KitPartName) {
  await page.getByRole('radio', { name: part }).click();
  await expect(page.getByRole('radio', { name: part })).toBeChecked();
}

/** In the kit. Where a printed part is out of date, this prints only its changes, as the screen first offers. */
export async function printKitPart(page: Page, part: KitPartName, category?: string): Promise<Pdf> {
  await openKitPart(page, part);
  if (category) await pickInKit(page, 'Category', category);
  return printToPdf(page);
}

export interface PaperSlip {
  category: string;
  table: number;
  tray: number;
  seat: number;
  /** In tray order, without those that are struck through. */
  boxes: number[];
}

/** Reads printed slips, as a judge would. */
export function slipsIn({ text }: Pdf): PaperSlip[] {
  const titles = [...text.matchAll(/(\S+) · Table (\d+)(?:, tray (\d+))?, seat (\d+)/g)];
  return titles.map(({ 1: category, 2: table, 3: tray = '1', 4: seat, index }, at) => {
    const [body] = text.slice(index, titles[at + 1]?.index).split(' Made ');
    const rows = body.slice(body.indexOf(' Box ')).replace(/\S+ No box/g, '');
    return { category, table: +table, tray: +tray, seat: +seat, boxes: (rows.match(/\d+/g) ?? []).map(Number) };
  });
}

/** Reads the printed key of a double-blind contest: each team's two numbers, by name. */
export function numbersInKey({ text }: Pdf, names: string[]) {
  const byName = text.slice(text.indexOf('By name'));
  return new Map(
    names.map((name) => {
      const [turnInNumber, teamNumber] = byName.split(` ${name} `)[1].split(' ').map(Number);
      return [name, { turnInNumber, teamNumber }];
    }),
  );
}
