import type { Page } from '@playwright/test';

import { contestOf, EQUAL_WEIGHTS, scoredContest, times } from '../testing/contests';
import { button, dialog, expect, importContest, openTab, reopen, test, text } from './support/app';
import {
  chooseBox,
  expectCursor,
  hub,
  markedValue,
  openEntry,
  scoreBox,
  tapCards,
  tile,
  turnWheel,
} from './support/entry';
import { gaps, readStandings, reportPdf } from './support/reports';
import { addTables, createContest, field, flipRule } from './support/setup';
import { exportContest, importFile } from './support/sharing';
import { addFromDirectory, addTeam, submitTeam, teamRow } from './support/teams';
import { chooseCorrect, openVerify, verifyInOrder } from './support/verify';

/** From an empty app to the box chooser of a one-team contest under the Kansas City rules. */
async function startScoring(page: Page) {
  await createContest(page);
  await addTeam(page, 'Smoke Ring Crew');
  await addTables(page);
  await openEntry(page);
}

test('1. New contest from an empty app', async ({ page }) => {
  await createContest(page, 'Spring Smoke');
  await button(page, 'Rules').click();
  await expect(button(page, /^Kansas City/)).toBeVisible();
  await expect(field(page, 'Weight 2')).toHaveValue('2.2972');
  await page.reload();
  await expect(button(page, /^Spring Smoke/)).toContainText('Setup');
});

test('2. Team limit', async ({ page }) => {
  await createContest(page);
  for (const name of ['Ash', 'Birch', 'Cherry', 'Elm', 'Fig']) await addTeam(page, name);
  await submitTeam(page, 'Oak');
  await expect(button(page, 'Purchase')).toBeVisible();
  await expect(text(page, /^Team not added/)).toBeVisible();
  await page.reload();
  await expect(button(page, /^Spring Smoke/)).toContainText('5 teams');
});

test('3. Duplicate warning', async ({ page }) => {
  await importContest(page, contestOf({ Brisket: ['999 999 878'] }));
  const before = await exportContest(page);
  await openEntry(page);
  await chooseBox(page, 101);
  await tile(page, 'Seat 3').click();
  await expect(dialog(page)).toContainText('Duplicate card');
  await expect(dialog(page)).toContainText(/Brisket, box 101, table 1, seat 3/);
  await button(dialog(page), 'Cancel').click();
  await expectCursor(page, /seat 4, Appearance$/);
  await reopen(page);
  expect((await exportContest(page)).bytes).toEqual(before.bytes);
});

test('4. Wheel limits', async ({ page }) => {
  await startScoring(page);
  await chooseBox(page, 101);
  for (const criterion of ['Appearance', 'Taste', 'Tenderness']) {
    await expectCursor(page, new RegExp(`seat 1, ${criterion}$`));
    const passed = new Set<string>();
    await turnWheel(page, 1, 340, async () => {
      await page.evaluate(() => new Promise(requestAnimationFrame));
      passed.add(await markedValue(page));
    });
    passed.delete('Blank');
    expect([...passed]).toEqual(['1', '2', '5', '6', '7', '8', '9']);
    await hub(page).tap();
  }
});

test('5. Drop-lowest total', async ({ page }) => {
  await startScoring(page);
  for (const category of ['Chicken', 'Ribs', 'Pork', 'Brisket']) {
    await expect(button(page, `Category: ${category}`)).toBeVisible();
    await scoreBox(page, 101, '999 999 555 999 999 999');
  }
  await expect(page.getByTestId('save-scores')).toBeHidden();
  await reopen(page);
  expect(await readStandings(page, 'Brisket')).toMatchObject([{ team: 'Smoke Ring Crew', total: '180.0000' }]);
});

// Under the Kansas City weights, equal totals have equal sums over the counted cards, so taste can only decide with
// other weights or with the dropped card included. Team B comes first in each, so that turn-in order cannot pass.
const TIES = {
  'with equal weights': contestOf(
    { Brisket: [times(6, '988'), times(6, '898'), times(6, '777')] },
    { criteria: EQUAL_WEIGHTS },
  ),
  'with the dropped card in the sums': contestOf(
    { Brisket: [`${times(5, '999')} 989`, `${times(5, '999')} 797`, times(6, '777')] },
    { tieSumsIncludeDropped: true },
  ),
};

for (const [variant, contest] of Object.entries(TIES)) {
  const [teamB, teamA, teamC] = contest.teams.map(({ name }) => name);

  test(`6. Automatic tie-break, ${variant}`, async ({ page }) => {
    await importContest(page, contest);
    const [first, second] = await readStandings(page, 'Brisket');
    expect(first).toMatchObject({ place: '1', team: teamA, note: 'Tie: taste' });
    expect(second).toMatchObject({ place: '2', team: teamB, total: first.total });
  });

  test(`7. Show tie method, ${variant}`, async ({ page }) => {
    await importContest(page, contest);
    await flipRule(page, 'Show tie method in report');
    expect((await reportPdf(page)).text).toContain('Tie broken by taste');
    await flipRule(page, 'Show tie method in report');
    const { text: unmarked } = await reportPdf(page);
    expect(unmarked).toContain(`Grand Champion ${teamA}`);
    expect(unmarked).not.toContain('Tie broken');
  });

  test(`8. Tie-break off, ${variant}`, async ({ page }) => {
    await importContest(page, contest);
    await flipRule(page, 'Tie-break');
    await button(dialog(page), 'Change rules').click();
    const places = (await readStandings(page, 'Brisket')).map(({ team, place }) => [team, place]);
    expect(Object.fromEntries(places)).toEqual({ [teamA]: '1', [teamB]: '1', [teamC]: '3' });
  });
}

test('9. Verification mismatch', async ({ page }) => {
  await importContest(page, contestOf({ Brisket: [`989 ${times(4, '999')} 555`] }));
  expect(await readStandings(page)).toMatchObject([{ total: '177.7028' }]);
  await openVerify(page);
  await verifyInOrder(page, 'Pile order');
  await expectCursor(page, /seat 1, Appearance$/);
  await tapCards(page, '979');
  await expect(dialog(page)).toContainText('Mismatch');
  await expect(button(dialog(page), 'Saved 8')).toBeVisible();
  await chooseCorrect(page, 7);
  await button(page, 'Back').click();
  expect(await readStandings(page)).toMatchObject([{ total: '175.4056' }]);
  const { scoreCards } = JSON.parse((await exportContest(page)).bytes.toString());
  expect(scoreCards.filter(({ verified }) => verified === 'corrected')).toMatchObject([{ values: { taste: 7 } }]);
});

test('10. Missing scores block results', async ({ page }) => {
  await importContest(page, contestOf({ Brisket: [times(6, '999'), times(5, '888')] }));
  await openTab(page, 'results');
  await expect(gaps(page)).toHaveText([/Brisket, box 102.*5 of 6 cards/]);
  for (const action of ['Winners PDF', 'Team PDFs', 'Print', 'Share'])
    await expect(button(page, action)).toBeDisabled();
});

test('11. Export and import round trip', async ({ page }) => {
  async function everyStanding() {
    const standings = [];
    for (const name of ['Overall', 'Chicken', 'Ribs', 'Pork', 'Brisket'])
      standings.push(await readStandings(page, name));
    return standings;
  }
  await importContest(page, scoredContest(5));
  const before = await everyStanding();
  expect(before.flat()).toHaveLength(25);
  const { bytes } = await exportContest(page);

  await button(page, 'Back').click();
  await button(page, 'More for Spring Smoke').click();
  await button(page, /^Delete/).click();
  await button(dialog(page), 'Delete').click();
  await page.reload();
  await expect(text(page, 'No contests yet. Tap + to create one.')).toBeVisible();

  await importFile(page, bytes);
  expect(await everyStanding()).toEqual(before);
});

test('12. Team directory reuse', async ({ page }) => {
  const captain = { 'Captain name': 'Pat Lee', Address: '12 Hickory Lane', 'E-mail': 'pat@example.com' };
  await createContest(page, 'Contest A');
  await addTeam(page, 'Smoke Ring Crew', { ...captain, Phone: '816 555 0142' });
  await button(page, 'Back').click();

  await createContest(page, 'Contest B');
  await addFromDirectory(page, 'Smoke Ring Crew');
  await teamRow(page, 101).click();
  for (const [label, value] of Object.entries(captain)) await expect(field(page, label)).toHaveValue(value);
  await expect(field(page, 'Phone')).toHaveValue(/816\D*555\D*0142/);
});
