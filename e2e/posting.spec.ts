import { readFile, writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Contest } from '../src/contest/types';
import { contestOf, scoredContest, times } from '../testing/contests';
import { countyFair } from '../testing/countyFair';
import { button, dialog, expect, importContest, openTab, test, text } from './support/app';
import { capturePrint, changeLock, openReport, preview, printToPdf } from './support/reports';

async function chooseLogo(page: Page, label: string, buffer: Buffer) {
  // Through a file, since a large buffer is slow to hand over.
  const path = test.info().outputPath(`${buffer.length}.png`);
  await writeFile(path, buffer);
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(path);
}

/** Noise, which compresses least. */
async function noisyPicture(page: Page): Promise<Buffer> {
  const uri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
    const noise = new ImageData(800, 600);
    noise.data.forEach((_, index) => (noise.data[index] = Math.imul(index, index * 2654435761) >>> 24));
    canvas.getContext('2d').putImageData(noise, 0, 0);
    return canvas.toDataURL();
  });
  return Buffer.from(uri.split(',')[1], 'base64');
}

const closeSheet = (page: Page) => button(dialog(page), 'Close').click();

test('a logo is checked beside its field, shrunk, printed, and locked when final', async ({ page }) => {
  await importContest(page, scoredContest(3));
  await openReport(page, 'Winners PDF');
  await button(page, 'Logo').click();
  const picture = await noisyPicture(page);
  for (const [file, message] of [
    [Buffer.from('name,captain'), 'That file is not a picture'],
    [picture.subarray(0, 20), 'That picture could not be opened'],
    [Buffer.alloc(16 * 1024 * 1024), 'A logo can be at most 15 MB'],
  ] as const) {
    await chooseLogo(page, 'Add a logo', file);
    await expect(dialog(page).getByRole('alert')).toContainText(message);
  }
  await chooseLogo(page, 'Add a logo', picture);
  await expect(button(page, 'Remove logo')).toBeVisible();
  await expect(dialog(page).getByRole('alert')).toHaveCount(0);
  await closeSheet(page);
  const { bytes } = await printToPdf(page);
  expect(bytes.toString('latin1')).toMatch(/\/Subtype \/Image\s+\/Width (480|320|180)\s/);

  await button(page, 'Back').click();
  await changeLock(page, 'Finalize');
  await openReport(page, 'Winners PDF');
  await button(page, 'Logo').click();
  await expect(dialog(page)).toContainText('This contest is final');
  await expect(button(page, /logo/)).toHaveCount(0);
});

test('a depth and the prizes are remembered, and a division’s top places download as a picture', async ({ page }) => {
  const fair: Contest = { ...countyFair(), prizes: [{ categoryId: null, divisionId: 'pro', cents: [50_000] }] };
  await importContest(page, fair);
  await openReport(page, 'Winners PDF');
  await button(page, 'Top 10').click();
  await button(dialog(page), /^Steak/).click();
  await page.getByLabel('Another number').fill('1');
  await button(page, 'Use this number').click();
  await closeSheet(page);
  await expect(button(page, 'By category')).toBeVisible();
  await button(page, 'Logo and prizes').click();
  await page.getByRole('switch', { name: 'Print the prizes' }).click();
  await closeSheet(page);

  await button(page, 'Share as a picture').click();
  await page.getByRole('radio', { name: 'Overall · Backyard' }).click();
  await expect(dialog(page)).toContainText(/Overall · BackyardProvisional1Grand ChampionBirch80.4300/);
  const downloading = page.waitForEvent('download');
  await button(page, 'Share picture').click();
  const download = await downloading;
  const png = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe('County Fair - Overall · Backyard.png');
  expect([png.toString('latin1', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual(['PNG', 1080, 1350]);
  await closeSheet(page);

  // Results' own Print keeps to what was chosen.
  await button(page, 'Back').click();
  const pdf = await printToPdf(page);
  expect(pdf.text).toContain('Grand Champion · Pro Cedar 80.5600 $500');
  expect(pdf.text).toContain('Steak · Pro Place Team Total 1 Cedar 26.0600 Crowd');
});

test('only the chosen teams are printed, and a browser says that it cannot attach a PDF', async ({ page }) => {
  const fair = countyFair();
  await importContest(page, { ...fair, teams: fair.teams.map((team) => ({ ...team, email: 'jo@example.com' })) });
  await openReport(page, 'Team PDFs');
  await button(page, 'All teams').click();
  await page.getByRole('radio', { name: 'All teams in Backyard' }).click();
  await expect(preview(page).locator('h1')).toHaveText(['Birch', 'Dogwood']);
  await button(page, 'All teams in Backyard').click();
  await page.getByRole('radio', { name: 'Several teams…' }).click();
  await page.getByRole('checkbox', { name: 'Ash' }).click();
  await button(page, 'Show 3 reports').click();
  expect((await capturePrint(page)).match(/(?<=<h1[^>]*>)\w+/g)).toEqual(['Ash', 'Birch', 'Dogwood']);

  await button(page, 'E-mail a captain').click();
  await button(dialog(page), /^Elm/).click();
  await expect(text(page, "A browser can't attach it for you")).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'E-mail a captain').click();
  const html = await capturePrint(page, async () => {
    await button(dialog(page), /^Elm/).click();
    await button(page, 'Save as PDF').click();
  });
  expect(html).toContain('<title>County Fair - Elm</title>');
  await expect(text(page, 'This opens an e-mail to jo@example.com')).toBeVisible();
});

test('the judges’ report opens from Results, and shows the judge whose card was dropped', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: [`${times(5, '999')} 666`] }));
  await openTab(page, 'results');
  await button(page, 'More').click();
  await button(dialog(page), /^Judges’ report/).click();
  await expect(preview(page).getByText('For the organizer only')).toBeAttached();
  expect((await printToPdf(page)).text).toContain('Seat 6 1 24.00 −10.00 −12.00 1 of 1 · 100%');
});
