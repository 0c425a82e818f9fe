import { contestOf, scoredContest, times } from '../testing/contests';
import { button, dialog, expect, importContest, openTab, reopen, test, text } from './support/app';
import { closeBox, expectCard, goBack, openBox } from './support/corrections';
import { centreOf, cursor, expectCursor, numeral, tapCards } from './support/entry';
import { readStandings } from './support/reports';
import {
  awaitedCard,
  chooseCorrect,
  openVerify,
  paperFor,
  verifyCards,
  verifyCategory,
  verifyInOrder,
} from './support/verify';

test('verifying is blind, needs no extra touch on a match, and leads to Results', async ({ page }) => {
  const contest = contestOf({ Brisket: [times(6, '987')] });
  await importContest(page, contest);
  await openVerify(page);
  await expect(page.getByRole('group')).toHaveAccessibleName(
    'From the paper, Appearance blank, Taste blank, Tenderness blank',
  );
  await expect(text(page, contest.teams[0].name)).toHaveCount(0);

  await tapCards(page, times(6, '987'));
  await expect(text(page, '6 of 6 verified')).toBeVisible();
  await expect(cursor(page)).toHaveCount(0);
  await button(page, 'See results').click();
  await expect(page.getByTestId('tab-results')).toHaveAttribute('aria-selected', 'true');
  await expect(text(page, 'Verified · 100% complete')).toBeVisible();
});

test('a mismatch is settled score by score, and the results follow', async ({ page }) => {
  await importContest(page, contestOf({ Brisket: [times(6, '888')] }, { dropLowest: false }));
  await openVerify(page);
  const { seat } = await awaitedCard(page);
  await tapCards(page, '978');
  await expect(dialog(page)).toContainText('Appearance · 1 of 2');
  await chooseCorrect(page, 8);
  await expect(dialog(page)).toContainText('Taste · 2 of 2');
  await chooseCorrect(page, 7);
  await expect(text(page, `Brisket, box 101, seat ${seat} corrected from 8 8 8 to 8 7 8.`)).toBeVisible();

  await goBack(page);
  await openBox(page, 'Brisket', 101);
  await expectCard(page, seat, '878', 'corrected');
  await closeBox(page);
  expect((await readStandings(page))[0].total).toBe('189.7028');
});

test('a tap meant for the next card neither answers nor dismisses a mismatch', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await importContest(page, contestOf({ Brisket: [times(6, '888')] }));
  await openVerify(page);
  await tapCards(page, '887');
  await expect(button(dialog(page), 'Saved 8')).toBeVisible();
  for (const value of [5, 6, 7, 9]) {
    const { x, y } = await centreOf(numeral(page, value));
    await page.touchscreen.tap(x, y);
  }

  await button(dialog(page), 'Key the card again').click();
  await expectCursor(page, /Appearance$/);
  await expect(text(page, '0 of 6 verified')).toBeVisible();
});

test('Undo takes back a value, and then a correction', async ({ page }) => {
  await importContest(page, contestOf({ Brisket: [times(6, '888')] }));
  await openVerify(page);
  const card = await awaitedCard(page);
  await tapCards(page, '887');
  await chooseCorrect(page, 7);
  await tapCards(page, '9');
  await button(page, 'Undo').click();
  await expectCursor(page, /Appearance$/);
  await button(page, 'Undo').click();
  await expect(text(page, '0 of 6 verified')).toBeVisible();
  expect(await awaitedCard(page)).toEqual(card);
  await tapCards(page, '888');
  await expect(text(page, '1 of 6 verified')).toBeVisible();
});

test('a restart 40 cards into verifying comes back to the same card and value', async ({ page }) => {
  const contest = scoredContest(2);
  await importContest(page, contest);
  await openVerify(page);
  await verifyCards(page, contest, 40);
  const card = await awaitedCard(page);
  const paper = await paperFor(page, contest);
  await tapCards(page, paper.slice(0, 2));
  await expectCursor(page, /Tenderness$/);

  await reopen(page);
  await openVerify(page);
  await expect(text(page, '40 of 48 verified')).toBeVisible();
  expect(await awaitedCard(page)).toEqual(card);
  await tapCards(page, paper.slice(2));
  await expect(text(page, '41 of 48 verified')).toBeVisible();
});

test('pile order and one category show only unchecked cards, and a skipped one comes last', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: ['999'], Pork: [times(3, '999')] }));
  await openVerify(page);
  await verifyInOrder(page, 'Pile order');
  await verifyCategory(page, 'Pork');
  await expectCursor(page, 'Pork, box 101, table 1, seat 1, Appearance');
  await tapCards(page, '999');

  await reopen(page);
  await openVerify(page);
  await expect(text(page, '1 of 3 verified')).toBeVisible();
  await button(page, 'Skip').click();
  for (const seat of [3, 2]) {
    await expectCursor(page, `Pork, box 101, table 1, seat ${seat}, Appearance`);
    await tapCards(page, '999');
  }
  await button(page, 'Verify the rest').click();
  await expectCursor(page, 'Ribs, box 101, table 1, seat 1, Appearance');
});

test('a final contest says so before any card is keyed', async ({ page }) => {
  await importContest(page, { ...contestOf({ Brisket: [times(6, '888')] }), finalized: true });
  await openTab(page, 'scoring');
  await button(page, 'Verify cards').click();
  await expect(text(page, 'This contest is final')).toBeVisible();
  await expect(page.getByTestId('wheel')).toHaveCount(0);
});
