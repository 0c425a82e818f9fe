// The figures are worked out beside `countyFair`.
import { liftRuling } from '../src/contest/cards/rulings';
import { inheritEntries } from '../src/contest/history/record';
import { boxRef } from '../testing/contests';
import { countyFair, withCount } from '../testing/countyFair';
import { button, expect, importContest, openTab, test, text } from './support/app';
import { champions, gaps, openPlacing, readStandings, reportPdf, showDivision } from './support/reports';

test('each division has its own places and champions, on screen and on paper', async ({ page }) => {
  const rows = async (ranking?: string) =>
    (await readStandings(page, ranking)).map((row) => Object.values(row).join(' ').trim());
  await importContest(page, countyFair());
  expect(await rows()).toEqual(['1 Cedar 80.5600', '2 Ash 78.6300', '3 Elm 19.1100']);
  await expect(champions(page)).toContainText(/Grand Champion · Pro.*Cedar.*Reserve Champion · Pro.*Ash/);
  expect(await rows('Crowd')).toEqual(['1 Ash 1,250 Shared place', '1 Cedar 1,250 Shared place', '3 Elm 3']);
  expect(await rows('Pie')).toEqual(['1 Dogwood 91.0000', '2 Ash 85.0000', '3 Birch 70.0000']);
  expect((await rows('Ribs')).at(-1)).toBe('– Elm 0.0000 Disqualified');
  await openPlacing(page, 'Elm');
  await expect(text(page, 'Disqualified: Foil in the box')).toBeVisible();
  await button(page, 'Back').click();

  await showDivision(page, 'Backyard');
  await readStandings(page);
  await expect(champions(page)).toContainText(/Grand Champion · Backyard.*Birch/);
  expect(await rows('Steak')).toEqual(['1 Dogwood 21.9000', '2 Birch 20.9300']);
  await openPlacing(page, 'Birch');
  await expect(text(page, 'Steak · Backyard · 2nd of 2')).toBeVisible();
  await expect(text(page, '16.3 × 1.1 = 17.9300')).toBeVisible();
  await button(page, 'Back').click();

  const { pages } = await reportPdf(page);
  expect(pages[0]).toMatch(/Grand Champion · Pro Cedar 80\.5600/);
  expect(pages[1]).toMatch(/Grand Champion · Backyard Birch 80\.4300/);
});

test('the gap list clears a team that never entered, and leads to missing counts', async ({ page }) => {
  const fair = withCount(withCount(countyFair(), 101, undefined), 104, undefined);
  await importContest(
    page,
    inheritEntries({ ...liftRuling(fair, boxRef(fair, 'Pie', 103), 'notEntered'), changes: [] }),
  );
  await openTab(page, 'results');
  await expect(button(page, 'Winners PDF')).toBeDisabled();
  await button(page, 'Not entered: Pie, box 103').click();
  await expect(gaps(page)).toHaveText([/^CrowdNo count for Ash and Dogwood/]);
  await gaps(page).click();
  await expect(page.getByRole('heading', { name: 'Crowd' })).toBeVisible();
});
