import { test as base, type Page } from '@playwright/test';

import { rulesWith, unscoredContest } from '../testing/contests';
import { button, expect, importContest, paceLikeAPerson, reopen } from './support/app';
import { chooseBox, expectCursor, openEntry, save, scoreBox, tapCards } from './support/entry';
import { capturePrint, pdfOf, printToPdf, readStandings } from './support/reports';
import { startHost } from './support/staticHost';

const test = base.extend<{ path: string; host: Awaited<ReturnType<typeof startHost>> }>({
  serviceWorkers: 'allow',
  path: ['/', { option: true }],
  host: async ({ page, path }, run, info) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await paceLikeAPerson(page.context());
    const host = await startHost(info.outputPath('host'), path);
    await run(host);
    await host.stop();
    expect(errors).toEqual([]);
  },
});

const oneBox = unscoredContest(1, { rules: rulesWith({}, ['Brisket']) });

const home = (page: Page) => page.getByTestId('import-contest');

const release = (page: Page) => page.evaluate(() => window['release']);

async function visitOnce(page: Page, url: string) {
  await page.goto(url);
  await expect(home(page)).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Makes the check that a browser makes by itself now and then, and gives the state that the new worker ends in. */
const checkForUpdate = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing;
    while (!['activated', 'redundant'].includes(worker.state)) {
      await new Promise((changed) => worker.addEventListener('statechange', changed));
    }
    return worker.state;
  });

const loadedFonts = (page: Page) =>
  page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family));

for (const path of ['/', '/club pages/bbq/']) {
  test.describe(`hosted at ${path}`, () => {
    test.use({ path });

    test('after one visit, it keys, reloads and prints with the server gone', async ({ page, host }) => {
      await visitOnce(page, host.url);
      await host.stop();
      await expect(fetch(host.url)).rejects.toThrow();
      await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
      const failed: string[] = [];
      page.on('requestfailed', (request) => failed.push(request.url()));

      await page.goto(`${host.url}?from=newsletter`);
      await importContest(page, oneBox);
      await openEntry(page);
      await chooseBox(page, 101);
      await tapCards(page, '999 999 999 9');
      await reopen(page);
      await openEntry(page);
      await expectCursor(page, 'Brisket, box 101, table 1, seat 4, Taste');
      await tapCards(page, '99 999 555');
      await save(page);

      await reopen(page);
      expect(await readStandings(page)).toMatchObject([{ place: '1', total: '180.0000' }]);
      const html = await capturePrint(page);
      expect(html.match(/@font-face/g)).toHaveLength(2);
      expect((await pdfOf(page, html)).text).toContain('180.0000');
      expect(await loadedFonts(page)).toEqual(
        expect.arrayContaining([
          'Onest_400Regular',
          'Onest_500Medium',
          'Onest_600SemiBold',
          'Onest_700Bold',
          'material',
        ]),
      );
      expect(failed).toEqual([]);
    });

    test('it can be installed, and starts at its own address', async ({ page, host }) => {
      await visitOnce(page, host.url);
      await host.stop();
      const browser = await page.context().newCDPSession(page);
      const { errors, manifest } = await browser.send('Page.getAppManifest');
      expect(errors).toEqual([]);
      expect(manifest).toMatchObject({ startUrl: page.url(), scope: page.url() });
      const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
      // A test's browser is a private window, where nothing can be installed.
      expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
      const widthOf = async (src: string) => (await createImageBitmap(await (await fetch(src)).blob())).width;
      for (const { url, sizes } of manifest.icons) expect(await page.evaluate(widthOf, url)).toBe(parseInt(sizes));
    });
  });
}

test('an update leaves keying alone, and a reload takes it, even offline', async ({ page, host }) => {
  await visitOnce(page, host.url);
  await page.reload();
  await importContest(page, oneBox);
  await openEntry(page);
  await chooseBox(page, 101);
  await tapCards(page, '999 9');

  host.publish('second');
  expect(await checkForUpdate(page)).toBe('activated');
  await host.stop();
  await expectCursor(page, 'Brisket, box 101, table 1, seat 2, Taste');
  await tapCards(page, '99 999 999 999 555');
  await save(page);
  await button(page, 'See results').click();
  expect((await capturePrint(page)).match(/@font-face/g)).toHaveLength(2);
  expect(await release(page)).toBeUndefined();

  await reopen(page);
  expect(await release(page)).toBe('second');
  expect(await readStandings(page)).toMatchObject([{ total: '180.0000' }]);
});

test('a start takes a new version by itself while nothing has been touched', async ({ page, host }) => {
  await visitOnce(page, host.url);
  host.publish('second');
  await page.reload();
  await page.waitForFunction(() => window['release'] === 'second');
  await expect(home(page)).toBeVisible();
});

for (const [part, late] of [
  ['page', /^index\.html$/],
  ['script', /^_expo/],
] as const) {
  test(`an update whose ${part} has not arrived leaves the last version working`, async ({ page, host }) => {
    await visitOnce(page, host.url);
    await importContest(page, oneBox);
    host.publish('second', late);
    expect(await checkForUpdate(page)).toBe('redundant');
    await reopen(page);
    expect(await release(page)).toBeUndefined();

    host.publish('second');
    await expect(async () => {
      await reopen(page);
      expect(await release(page)).toBe('second');
    }).toPass();
  });
}

test('on plain HTTP away from localhost, it scores from its server', async ({ playwright, launchOptions, host }) => {
  const args = [...launchOptions.args, '--no-proxy-server', '--host-resolver-rules=MAP scores.test 127.0.0.1'];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  const page = await (await browser.newContext()).newPage();
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  await paceLikeAPerson(page.context());
  await page.goto(host.url.replace('127.0.0.1', 'scores.test'));
  expect(await page.evaluate(() => 'serviceWorker' in navigator)).toBe(false);

  await importContest(page, oneBox);
  await openEntry(page);
  await scoreBox(page, 101, '999 999 999 999 999 555');
  await reopen(page);
  expect(await readStandings(page)).toMatchObject([{ total: '180.0000' }]);
  expect((await printToPdf(page)).text).toContain('180.0000');
  await browser.close();
  expect(errors).toEqual([]);
});
