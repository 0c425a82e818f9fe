import type { Page } from '@playwright/test';

import { button, dialog, expect, openTab, reopen, text } from '../support/app';
import { actOnBox, actOnCard, closeBox, expectCard, goBack, moveTo, openBox } from '../support/corrections';
import { chooseTray, expectCursor, keyByJudge, openEntry, pick, save, tapCards } from '../support/entry';
import { gaps } from '../support/reports';
import { field, seat } from '../support/setup';
import {
  CONTEST,
  DESSERT,
  DESSERT_BOXES,
  LOST_SLIP,
  MEATS,
  MISKEYED,
  NO_SHOW,
  PAPER,
  type PaperBox,
  PENALTY,
  SEATS,
} from './paper';

/** The box's number, Enter, its table and its scores, as on a laptop. */
const keysFor = ({ box, table, cards }: PaperBox) => `${box}\n${table}${cards.join('')}`;

async function typeBoxes(page: Page, boxes: PaperBox[]) {
  for (const box of boxes) await page.keyboard.type(`${keysFor(box)}\n`);
}

async function openCategory(page: Page, category: string) {
  await openEntry(page);
  await pick(page, 'Category', category);
  await expect(dialog(page)).toBeHidden();
}

export async function keyChickenWithPenalty(page: Page) {
  await openEntry(page);
  await expect(text(page, 'Chicken: which box is next?')).toBeVisible();
  await typeBoxes(page, PAPER.Chicken);
  await goBack(page);

  await openBox(page, PENALTY.category, PENALTY.box);
  await actOnBox(page, 'Penalty');
  await dialog(page).getByRole('checkbox', { name: 'Appearance' }).click();
  await button(dialog(page), 'Apply penalty').click();
  await expect(text(page, 'Penalty on appearance').first()).toBeVisible();
  await closeBox(page);
}

export async function seatSubstitute(page: Page) {
  await openTab(page, 'judges');
  await seat(page, 1, 4).click();
  await field(page, 'Judge name').fill('Sam Standby');
  await button(page, 'Save').click();
  await expect(seat(page, 1, 4)).toContainText('Sam Standby');
}

export async function keyRibsThroughRestart(page: Page) {
  const [interrupted, ...rest] = PAPER.Ribs;
  const keys = keysFor(interrupted);
  await openCategory(page, 'Ribs');
  await page.keyboard.type(keys.slice(0, -8));
  const awaited = `Ribs, box ${interrupted.box}, table ${interrupted.table}, seat 4, Taste`;
  await expectCursor(page, awaited);

  await reopen(page, CONTEST);
  await openEntry(page);
  await expectCursor(page, awaited);
  await page.keyboard.type(`${keys.slice(-8)}\n`);
  await typeBoxes(page, rest);
  await goBack(page);
}

const shortBoxes = PAPER[LOST_SLIP.category].filter(({ table }) => table === LOST_SLIP.table);

export async function keyPorkWithoutSlip(page: Page) {
  await openCategory(page, 'Pork');
  for (const box of PAPER.Pork) {
    await typeBoxes(page, [box]);
    if (!shortBoxes.includes(box)) continue;
    await button(page, 'Score entry menu').click();
    await button(dialog(page), /^Go to another box/).click();
    await expect(dialog(page)).toBeHidden();
  }
  await goBack(page);
}

export async function keyBrisketWithTypo(page: Page) {
  await openCategory(page, MISKEYED.category);
  await typeBoxes(
    page,
    PAPER.Brisket.map((box) =>
      box.box === MISKEYED.box ? { ...box, cards: box.cards.with(MISKEYED.seat - 1, MISKEYED.keyed) } : box,
    ),
  );
  await goBack(page);
}

async function tapSlip(page: Page, seatNumber: number) {
  await tapCards(page, PAPER[DESSERT].map(({ cards }) => cards[seatNumber - 1]).join(' '));
  await save(page);
}

export async function keyDessertUnderWrongSeat(page: Page) {
  await openCategory(page, DESSERT);
  await keyByJudge(page);
  await chooseTray(page, 1, DESSERT_BOXES);
  await expectCursor(page, 'Dessert, box 101, table 1, seat 1, Appearance');
  await tapSlip(page, 2);
  await goBack(page);

  await openBox(page, DESSERT, 101);
  await actOnCard(page, 1, 'Move or swap slip');
  await moveTo(page, { Seat: 2 });
  await button(page, 'Move slip').click();
  await expectCard(page, 2, PAPER[DESSERT][0].cards[1]);
  await closeBox(page);

  await openCategory(page, DESSERT);
  await chooseTray(page, 1, []);
  for (const next of SEATS.filter((each) => each !== 2)) {
    await expectCursor(page, `Dessert, box 101, table 1, seat ${next}, Appearance`);
    await tapSlip(page, next);
  }
  await goBack(page);
}

export async function ruleOutNoShow(page: Page) {
  await openTab(page, 'results');
  await expect(text(page, `${MEATS.length + shortBoxes.length} entries are missing scores`)).toBeVisible();
  await expect(button(page, 'Winners PDF')).toBeDisabled();
  for (const meat of MEATS) await button(page, `No turn-in: ${meat}, box ${NO_SHOW}`).click();
  await expect(gaps(page)).toHaveText(shortBoxes.map(() => /Pork.*5 of 6 cards/));
}

export async function averageLostSlip(page: Page) {
  await openBox(page, LOST_SLIP.category, shortBoxes[0].box);
  await actOnCard(page, LOST_SLIP.seat, 'Lost slip');
  await closeBox(page);
  await expect(text(page, 'Scoring · 100% complete')).toBeVisible();
}
