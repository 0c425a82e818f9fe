import { addDivision, assignDivision } from '../src/contest/teams/divisions';
import { contestOf, context, times } from '../testing/contests';
import { paying } from '../testing/prizes';
import { withTeamNames } from '../testing/reports';
import { seriousFindings } from './support/accessibility';
import { button, download, expect, importContest, reopen, test, text } from './support/app';
import { callEveryAward, openAwards } from './support/awards';
import { openEntry, scoreBox } from './support/entry';
import { openPrizeList, openPrizes, placeField, purse, typePrizes } from './support/prizes';
import { changeLock, printToPdf } from './support/reports';
import { subscribe } from './support/subscription';
import { awaitedCard, openVerify, verifyCards, verifyInOrder } from './support/verify';

/** Each box has six cards of one digit, and so scores twenty times that digit. A dash has no cards. */
const boxes = (digits: string) => [...digits].map((digit) => (digit === '-' ? '' : times(6, digit.repeat(3))));

/** Ash, Birch, Cedar and Dogwood are Pro. Only Dogwood's ribs are still to be keyed. */
function twoDivisions() {
  const scored = contestOf({ Pork: boxes('798597'), Ribs: boxes('987-89') }, { tieBreakOn: false });
  const named = withTeamNames(scored, ['Ash', 'Birch', 'Cedar', 'Dogwood', 'Elm', 'Fir']);
  const divided = ['Pro', 'Backyard'].reduce((contest, name) => addDivision(contest, name, context), named);
  return assignDivision(divided, [named.teams[4].id, named.teams[5].id], divided.divisions[1].id);
}

// Each meat pays 300, 200 and 75.25 in each division. Overall pays 1,000 and 500 in Pro, and 250 in Backyard.
const OWED = [
  ['Ash', 500 + 75.25 + 300],
  ['Birch', 1000 + 300 + 200],
  ['Cedar', 200 + 37.62],
  ['Dogwood', 37.62],
  ['Elm', 250 + 300 + 200],
  ['Fir', 200 + 300],
] as const;

test('from the last Save, through the awards, to a payout sheet that adds up', async ({ page }) => {
  await subscribe(page);
  await importContest(page, twoDivisions());
  await openPrizes(page);
  await typePrizes(page, 'Ribs · Pro', ['$300', '200.00', '75.25'], 'Copy to Pork', 'Copy to Backyard');
  await typePrizes(page, 'Overall · Pro', ['1,000', '500']);
  await typePrizes(page, 'Overall · Backyard', ['250']);
  await expect(purse(page)).toContainText('$4,051');
  await expect(button(page, 'Payout sheet')).toBeHidden();
  await button(page, 'Back').click();

  await openEntry(page);
  await scoreBox(page, 104, times(6, '777'));
  await button(page, 'See results').click();

  await openAwards(page);
  const calls = await callEveryAward(page);
  expect(calls).toContainEqual(
    expect.stringMatching(/^Ribs · Pro .*3rd.*Cedar \| Dogwood \| 140.0000 \| \$37.62 each/),
  );
  expect(calls).toContainEqual(expect.stringMatching(/Pro .*Grand Champion \| Birch \| 340.0000 \| \$1,000/));
  const called = (team: string) =>
    calls
      .filter((call) => call.includes(`| ${team} |`))
      .reduce((sum, call) => sum + Number(/\$([\d,.]+)/.exec(call)?.[1].replace(',', '') ?? 0), 0);
  for (const [team, dollars] of OWED) expect(called(team)).toBeCloseTo(dollars, 3);

  await button(page, 'Payout sheet').click();
  await expect(text(page, '$3,900.49 to 6 teams')).toBeVisible();
  const pdf = await printToPdf(page);
  expect(pdf.text).toMatch(/Cedar Pro Pork, 2nd \$200.00 Ribs, shared 3rd \$37.62 \$237.62/);
  expect(pdf.text).toMatch(/Paid out to 6 teams \$3,900.49 .*\$75.25 .*\$0.01 .*\$75.25 Purse \$4,051.00/);
  const csv = await download(page, () => button(page, 'Export CSV').click());
  const rows = csv.bytes.toString().trim().split('\r\n').slice(1);
  expect(rows.map((row) => [row.split(',')[0], row.split(',').at(-2)])).toEqual(
    OWED.map(([team, dollars]) => [team, dollars.toFixed(2)]),
  );
});

test('prize places are verified first, and Final locks the prizes', async ({ page }) => {
  const contest = paying(contestOf({ Ribs: boxes('5896') }), { Ribs: [10_000] });
  await importContest(page, contest);
  await openVerify(page);
  await verifyInOrder(page, 'Prize places first');
  expect(await awaitedCard(page)).toMatchObject({ box: 103, seat: 1 });
  await verifyCards(page, contest, 6);
  await expect(text(page, '1 of 4 prize boxes verified')).toBeVisible();
  expect(await awaitedCard(page)).toMatchObject({ box: 102, seat: 1 });
  await button(page, 'Back').click();

  await changeLock(page, 'Finalize');
  await openPrizes(page);
  await expect(text(page, /^This contest is final/)).toBeVisible();
  await expect(button(page, /^(Ribs|Currency): /)).toHaveCount(0);
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('amounts are in euros, read as they are written there, with errors beside them', async ({ page }) => {
    await importContest(page, contestOf({ Ribs: boxes('98') }));
    await openPrizes(page);
    await openPrizeList(page, 'Ribs');
    await placeField(page, '1st').fill('-5');
    await placeField(page, '2nd').fill('10.50');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText([/cannot be negative/, /such as 1.000 or 62,50/]);
    expect(await seriousFindings(page)).toEqual([]);
    await placeField(page, '1st').fill('1.000 €');
    await placeField(page, '2nd').fill('10,5');
    await expect(text(page, /^Purse 1.010,50\s€/)).toBeVisible();
    await button(page, 'Save').dblclick();
    await expect(purse(page)).toBeVisible();

    await reopen(page);
    await openPrizes(page);
    await expect(purse(page)).toContainText(/1.010,50\s€/);
    expect(await seriousFindings(page)).toEqual([]);
  });
});
