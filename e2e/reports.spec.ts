import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import type { TestInfo } from '@playwright/test';

import { writeContestFile } from '../src/contest/file/write';
import type { Contest } from '../src/contest/types';
import { contestOf, scoredContest, times, unscoredContest } from '../testing/contests';
import { withTeamNames } from '../testing/reports';
import { button, dialog, expect, importContest, openTab, test, text } from './support/app';
import { capturePrint, openReport, pdfOf, preview, printToPdf, reportPdf } from './support/reports';

test('teams level at the last printed place are both printed', async ({ page }) => {
  const boxes = ['999', '888', '888', '777'].map((card) => times(6, card));
  const contest = withTeamNames(contestOf({ Ribs: boxes }, { tieBreakOn: false }), ['Ash', 'Birch', 'Cedar', 'Elm']);
  await importContest(page, contest);
  await openReport(page, 'Winners PDF');
  await button(page, 'Top 10').click();
  await page.getByLabel('Another number').fill('0');
  await button(page, 'Use this number').click();
  await expect(dialog(page)).toContainText('Enter a whole number from 1 to 1,000.');
  await page.getByLabel('Another number').fill('2');
  await button(page, 'Use this number').click();
  await expect(preview(page).getByText('Elm')).toHaveCount(0);

  // Results' own Print keeps to the number chosen.
  await button(page, 'Back').click();
  const pdf = await printToPdf(page);
  expect(pdf.text).toContain('1 Ash 180.0000 2 Birch Shared place 160.0000 2 Cedar Shared place 160.0000');
  expect(pdf.text).not.toContain('Elm');
});

test('names print as typed, a long one wraps beside its total, and the date is the contest’s', async ({ page }) => {
  const names = ['Müller & Sons <BBQ> 🔥', 'Smokestack'.repeat(8)];
  await importContest(page, withTeamNames(contestOf({ Ribs: [times(6, '999'), times(6, '888')] }), names));
  for (const report of ['Winners PDF', 'Team PDFs'] as const) {
    await openReport(page, report);
    const html = await capturePrint(page);
    await button(page, 'Back').click();
    // An emoji comes from the system's fonts, which a test machine may lack, so it is looked for in what is printed.
    expect(html).toContain('Müller &amp; Sons &lt;BBQ> 🔥');
    const pdf = await pdfOf(page, html);
    expect(pdf.text).toContain('Müller & Sons <BBQ>');
    expect(pdf.text.replaceAll(' ', '')).toMatch(new RegExp(`${names[1]}(2ndof2overall)?160.0000`));
    expect(pdf.text).toContain('Spring Smoke May 15, 2027');
  }
});

for (const { locale, size } of [
  { locale: 'en-US', size: { width: 612, height: 792 } },
  { locale: 'en-GB', size: { width: 595, height: 842 } },
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('60 teams break into pages with their heads, whole rows, and a page for each team', async ({ page }) => {
      const contest = scoredContest(60);
      await importContest(page, contest);
      await openReport(page, 'Winners PDF');
      await button(page, 'Top 10').click();
      await button(page, 'Everyone').click();
      const winners = await printToPdf(page);
      expect(winners.size).toEqual(size);
      winners.pages.forEach((words, index) => {
        expect(words).toMatch(
          /^Spring Smoke .*2027 Winners Provisional .*Place Team Total (Chicken Ribs Pork Brisket )?\d/,
        );
        expect(words).toMatch(new RegExp(`\\.\\d{4} Made .* Page ${index + 1} of ${winners.pages.length}$`));
      });
      expect(winners.text.match(/ \d\d? [A-Z][a-z][A-Za-z ]+ \d+\.\d{4}/g)).toHaveLength(5 * 60);

      await button(page, 'Back').click();
      const { pages } = await reportPdf(page, 'Team PDFs');
      const names = contest.teams.map(({ name }) => name).sort();
      expect(pages.map((words) => words.match(/Provisional (.+?) \d+\w\w of 60 overall/)?.[1])).toEqual(names);
    });
  });
}

test('the preview zooms, turns to later pages, and narrows to one team', async ({ page }) => {
  await importContest(page, scoredContest(12));
  await openReport(page, 'Team PDFs');
  const body = preview(page).locator('body');
  const shareInSight = () => body.evaluate(() => innerWidth / document.querySelector('.page').clientWidth);
  await expect.poll(shareInSight).toBeCloseTo(1.04, 1);
  await button(page, 'Zoom in').click();
  await expect.poll(shareInSight).toBeCloseTo(1.04 / 1.5, 1);

  await button(page, 'Later pages').click();
  await expect(preview(page).locator('.page')).toHaveCount(2);
  await expect(text(page, '12 pages · Letter')).toBeVisible();
  await button(page, 'All teams').click();
  await page.getByRole('radio', { name: 'Ember Crew' }).click();
  await expect(preview(page).locator('h1')).toHaveText(['Ember Crew']);
  expect(await capturePrint(page)).toContain('<title>Spring Smoke - Ember Crew</title>');
});

test('with the server out of reach, Share still offers the report with its font', async ({ page }) => {
  await importContest(page, scoredContest(2));
  await openTab(page, 'results');
  await page.context().setOffline(true);
  const html = await capturePrint(page, () => button(page, 'Share').click());
  await expect(text(page, /Save as PDF/)).toBeVisible();
  expect(html.match(/@font-face/g)).toHaveLength(2);
  expect((await pdfOf(page, html)).bytes.toString('latin1')).toContain('Onest-SemiBold');
});

function tallyReports(contest: Contest, info: TestInfo): string {
  const [file, folder] = [info.outputPath('contest.bbq.json'), info.outputPath('reports')];
  writeFileSync(file, writeContestFile(contest));
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/cli.ts', 'tally', file, '--reports', folder], {
    env: { ...process.env, LC_ALL: 'en_US.UTF-8' },
  });
  return folder;
}

test('tally --reports writes the HTML that the app prints, and nothing while there is a gap', async ({
  page,
}, info) => {
  expect(existsSync(tallyReports(unscoredContest(2), info))).toBe(false);

  const contest = scoredContest(5);
  const folder = tallyReports(contest, info);
  const timeless = (html: string) => html.replace(/Made [^<]+/g, '');
  await importContest(page, contest);
  for (const [report, file] of [
    ['Winners PDF', 'winners.html'],
    ['Team PDFs', 'teams.html'],
  ] as const) {
    await openReport(page, report);
    expect(timeless(await capturePrint(page))).toBe(timeless(readFileSync(`${folder}/${file}`, 'utf8')));
    await button(page, 'Back').click();
  }
});
