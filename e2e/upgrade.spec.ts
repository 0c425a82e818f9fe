import type { Page } from '@playwright/test';

import { PRESETS } from '../src/contest/rules/presets';
import { expectedOf, fileOf, recordsOf, type Release, RELEASES } from '../testing/fixtures/releases';
import { button, dialog, expect, openTab, reopen, test, text } from './support/app';
import { closeBox, expectCard, goBack, openBox } from './support/corrections';
import { expectCursor, openEntry, save, tapCards, tile } from './support/entry';
import { readStandings } from './support/reports';
import { contestRow, toggle } from './support/setup';
import { importFile } from './support/sharing';
import { recentlyDeleted } from './support/storage';
import { openVerify } from './support/verify';

// Tall enough for every row of History to be drawn.
test.use({ viewport: { width: 390, height: 1600 } });

const DAY_AFTER = '2027-01-07T12:00:00Z';

const radio = (page: Page, name: string) => page.getByRole('radio', { name: new RegExp(`^${name}`) });

/** Starts the app on what an earlier build left in the browser. */
async function upgradeFrom(page: Page, release: Release) {
  // Recently deleted keeps a contest for only so long.
  await page.clock.setSystemTime(DAY_AFTER);
  // A file of the same origin, so that no app is running while the records are put in.
  await page.goto('/manifest.json');
  await page.evaluate((records) => {
    localStorage.clear();
    Object.assign(localStorage, records);
  }, recordsOf(release));
  await page.goto('/');
}

/** The first start converts what is stored, and the second reads what the first wrote. */
async function onBothStarts(page: Page, check: () => Promise<void>) {
  await check();
  await page.reload();
  await check();
}

async function expectStandings(page: Page, release: Release) {
  const { categories, overall } = expectedOf(release).tally;
  for (const { name, placings } of [...categories, { name: 'Overall', placings: overall }]) {
    const rows = placings.map(({ place, team, total, tieBrokenBy }) => ({
      place: String(place ?? '–'),
      team,
      total,
      note: tieBrokenBy ? expect.stringMatching(/draw/i) : place ? '' : 'No turn-in',
    }));
    expect(await readStandings(page, name)).toEqual(rows);
  }
}

async function expectHistory(page: Page, release: Release) {
  await openTab(page, 'scoring');
  await button(page, 'History').click();
  const rows = () =>
    text(page, /\w{3} \d+, \d+:\d\d/).evaluateAll((details) =>
      details
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map(({ parentElement }) => parentElement.innerText.split('\n')),
    );
  await expect.poll(rows).toEqual(expectedOf(release).history);
  await goBack(page);
}

async function expectBoxes(page: Page, release: Release) {
  const isExtended = release === 'extended-v1';
  const inBox = async (category: string, number: number, check: () => Promise<void>) => {
    await openBox(page, category, number);
    await check();
    await closeBox(page);
  };
  await inBox('Ribs', isExtended ? 113 : 103, () => expectCard(page, 6, '988', 'averaged'));
  await inBox('Ribs', 104, () => expect(text(page, 'Penalty on appearance')).toBeVisible());
  await inBox('Ribs', 105, async () => {
    await expect(button(page, 'Undo ruling')).toHaveCount(isExtended ? 2 : 1);
    await expect(text(page, 'Penalty on taste')).toHaveCount(isExtended ? 1 : 0);
  });
  await inBox('Ribs', 106, async () => {
    await expectCard(page, 1, '989', 'verified');
    await expectCard(page, 2, '998', 'corrected');
    await expectCard(page, 6, '959');
  });
  await inBox('Pork', 101, () => expectCard(page, 6, '898'));
  await inBox('Pork', 102, () => expectCard(page, 6, '877'));
  await inBox('Pork', 104, () => expectCard(page, 2, '788'));
  await inBox('Pork', 105, () => expect(button(page, /^Table 2, seat 6, \w+ 9, \w+ 8, \w+ 8/)).toBeVisible());
  // The taste of 5 on Ribs box 106 was ticked. Version 1 did not look for a second visit to a table.
  await button(page, /things? to check/).click();
  await expect(text(page, /also judged this team/).first()).toBeVisible();
  await expect(text(page, /gave taste 5/)).toBeHidden();
  await goBack(page);
}

for (const release of RELEASES) {
  test.describe(`after an upgrade from ${release}`, () => {
    test('the standings, draw, cards, rulings and History are as they were', async ({ page }) => {
      await upgradeFrom(page, release);
      await onBothStarts(page, async () => {
        await contestRow(page).click();
        await expectStandings(page, release);
        await expectHistory(page, release);
        await expectBoxes(page, release);
      });
    });

    test('its exported file opens the same', async ({ page }) => {
      await importFile(page, fileOf(release, 'contest.bbq.json'));
      await expectStandings(page, release);
      await reopen(page);
      await expectStandings(page, release);
    });

    test('an unsaved edit and the place in Verify are kept, and six teams can still be scored', async ({ page }) => {
      await upgradeFrom(page, release);
      await onBothStarts(page, async () => {
        await contestRow(page).click();
        await expect(text(page, '1 card not saved yet')).toBeVisible();
        await openVerify(page);
        await expect(text(page, '3 of 29 verified')).toBeVisible();
        await expectCursor(page, 'Ribs, box 106, table 1, seat 4, Tenderness');
        await goBack(page);
        await openEntry(page);
        await expect(tile(page, 'Seat 1')).toHaveAccessibleName(/Appearance 8, Taste 7, Tenderness was 8/);
      });
      await tapCards(page, '8');
      await save(page);
      await reopen(page);
      await openVerify(page);
      await tapCards(page, '9');
      await expect(text(page, '4 of 29 verified')).toBeVisible();

      await reopen(page);
      await openBox(page, 'Pork', 106);
      await expectCard(page, 1, '878');
      await closeBox(page);
      await button(page, 'History').click();
      await expect(text(page, 'Scores: appearance 9 to 8, taste 8 to 7')).toBeVisible();
    });

    test('a half-keyed slip goes on, and the next judge has the same tray', async ({ page }) => {
      await upgradeFrom(page, release);
      await onBothStarts(page, async () => {
        await contestRow(page, 'Fall Classic').click();
        await openEntry(page);
        await expectCursor(page, 'Pork, box 101, table 1, seat 2, Taste');
      });
      await tapCards(page, '88');
      await save(page);
      await expectCursor(page, 'Pork, box 103, table 1, seat 3, Appearance');

      await reopen(page, 'Fall Classic');
      await openBox(page, 'Pork', 101);
      await expectCard(page, 1, '878');
      await expectCard(page, 2, '788');
    });

    test('the replaced copy can be restored, and swapped back', async ({ page }) => {
      await upgradeFrom(page, release);
      for (const ribs of ['3 of 36', '30 of 30']) {
        await reopen(page);
        await button(page, 'Contest menu').click();
        await button(page, 'Restore replaced copy').click();
        await button(dialog(page), 'Restore').click();
        await openTab(page, 'scoring');
        await expect(button(page, `Ribs, ${ribs}`)).toBeVisible();
      }
      await expectStandings(page, release);
    });

    test('the contests, directory, rule sets and settings are all there, once each', async ({ page }) => {
      await upgradeFrom(page, release);
      await onBothStarts(page, async () => {
        await expect(button(page, /^More for /)).toHaveCount(2);
        await button(page, 'Team directory').click();
        await expect(text(page, release === 'extended-v1' ? /^10 teams$/ : /^8 teams$/)).toBeVisible();
        await expect(text(page, 'Captain Ember')).toBeVisible();
        await expect(text(page, 'Hickory Hogs')).toBeHidden();
        await button(page, /^Filter by contest/).click();
        await radio(page, 'Hidden teams').click();
        await expect(text(page, 'Hickory Hogs')).toBeVisible();
        await goBack(page);

        await button(page, 'Settings').click();
        for (const choice of ['Counterclockwise', 'Light']) await expect(radio(page, choice)).toBeChecked();
        await expect(toggle(page, 'Large digits')).toBeChecked();
        await expect(toggle(page, 'Haptics')).not.toBeChecked();
        await expect(button(page, /^Subscription Free: /)).toBeVisible();
        await goBack(page);

        await button(page, 'New contest').click();
        await expect(page.getByRole('radio')).toHaveCount(PRESETS.length + 2);
        await expect(radio(page, 'Backyard .* of 4 judges')).toBeChecked();
        await expect(radio(page, 'Patio .* of 5 judges')).toBeVisible();
      });
    });
  });
}

test('a contest that the earlier build deleted can be restored', async ({ page }) => {
  await upgradeFrom(page, 'extended-v1');
  await onBothStarts(page, async () => {
    await recentlyDeleted(page).click();
    await expect(text(page, 'Winter Warmer')).toBeVisible();
  });
  await button(page, 'Restore').click();
  await reopen(page, 'Winter Warmer');
  await openBox(page, 'Ribs', 101);
  await expectCard(page, 2, '789');
});

test('a backup by the earlier build restores into an empty app', async ({ page }) => {
  await importFile(page, fileOf('extended-v1', 'backup.json'));
  await expect(text(page, /with 2 contests, 11 teams and 2 rule sets/)).toBeVisible();
  await button(page, 'Restore').click();
  await expect(text(page, 'Backup restored')).toBeVisible();
  await reopen(page);
  await expectStandings(page, 'extended-v1');
});
