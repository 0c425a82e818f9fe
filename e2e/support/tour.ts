import type { Page } from '@playwright/test';

import { BLANK_ENTRY, updateEntry } from '../../src/contest/entries';
import { boxRef, scoredContest } from '../../testing/contests';
import { button, dialog, expect, importContest, openTab, text } from './app';
import { actOnBox, closeBox, goBack, openBox } from './corrections';
import { chooseBox, cursor, expectCursor, numeral, openEntry, save, tapCards, turnWheel } from './entry';
import { openKit, openReport, readStandings } from './reports';
import { createContest, seat } from './setup';
import { openPaywall, subscribe } from './subscription';
import { importButton, previewList, teamRow } from './teams';
import { openVerify } from './verify';

export type Visit = (screen: string) => Promise<void>;

export const WINDOWS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  laptop: { width: 1280, height: 800 },
};

const TEAM_LIST = 'Team,Captain,Phone\nJalapeño Joe’s,José Peña,816-555-0100\nSmoke Ring Crew,Pat Lee,816-555-0101';

const named = (page: Page, start: string) => button(page, new RegExp(`^${start}`)).first();

/** Opens a screen, shows it to `visit`, and goes back. */
export const glances =
  (page: Page, visit: Visit) => async (screen: string, open: string | (() => Promise<unknown>)) => {
    await (typeof open === 'string' ? named(page, open).click() : open());
    await visit(screen);
    await goBack(page);
  };

async function tourSetup(page: Page, visit: Visit) {
  const glance = glances(page, visit);
  await glance('new-contest', 'New contest');
  await createContest(page, 'Backyard Cook-Off');
  await visit('teams-empty');
  await previewList(page, TEAM_LIST);
  await expect(importButton(page)).toBeVisible();
  await visit('import-teams');
  await importButton(page).click();
  await visit('teams');
  await glance('new-team', 'New team');
  await glance('edit-team', () => teamRow(page, 101).click());
  await openTab(page, 'judges');
  await button(page, 'Add tables').click();
  await visit('add-tables');
  await button(dialog(page), 'Add 1 table').click();
  await visit('judges');
  await glance('judge', () => seat(page, 1, 1).click());
  await glance('paste-judges', 'Paste names');
  await openTab(page, 'categories');
  await visit('categories');
  await glance('category', 'Chicken');
  await glance('rules', 'Rules');
  await openTab(page, 'scoring');
  await visit('checklist');
  await glance('contest-kit', () => openKit(page));
  await goBack(page);
}

async function tourScoring(page: Page, visit: Visit) {
  const glance = glances(page, visit);
  const scored = scoredContest(12, { seed: 4 });
  await importContest(
    page,
    updateEntry(scored, boxRef(scored, 'Brisket', 112), () => BLANK_ENTRY),
  );
  await openTab(page, 'results');
  await visit('gaps');
  await openTab(page, 'scoring');
  await visit('scoring');
  await openEntry(page);
  await visit('box-chooser');
  await chooseBox(page, 112, 1);
  await tapCards(page, '989 999 888 959 9');
  await expectCursor(page, /seat 5, Taste/);
  await turnWheel(page, 6, 90);
  await visit('entry');
  await numeral(page, 8).tap();
  await tapCards(page, '9 998');
  await save(page);
  await expect(cursor(page)).toBeHidden();
  await goBack(page);

  await glance('things-to-check', '\\d+ things? to check');
  await glance('box-map', 'Ribs, ');
  await openBox(page, 'Brisket', 112);
  await visit('box');
  await glance('move', () => actOnBox(page, 'Move or swap box'));
  await closeBox(page);
  await glance('history', 'History');
  await glance('verify', () => openVerify(page));
}

async function tourResults(page: Page, visit: Visit) {
  const glance = glances(page, visit);
  await readStandings(page, 'Chicken');
  await visit('results');
  await glance('why-this-place', () => page.getByTestId('placing').first().click());
  await glance('winners', () => openReport(page, 'Winners PDF'));
  await glance('team-reports', () => openReport(page, 'Team PDFs'));
  await goBack(page);
}

async function tourDirectory(page: Page, visit: Visit) {
  const glance = glances(page, visit);
  await button(page, 'Team directory').click();
  await visit('directory');
  await glance('directory-team', 'Ember Crew');
  await button(page, 'Directory menu').click();
  await visit('menu');
  await glance('duplicates', 'Find duplicates');
  await goBack(page);
}

/** Goes through the screens of an empty app, and calls `visit` on each. */
export async function tour(page: Page, visit: Visit, { largeDigits = false } = {}) {
  const glance = glances(page, visit);
  await expect(text(page, 'No contests yet')).toBeVisible();
  await visit('home-empty');
  await glance('help', 'Help');
  await glance('paywall', () => openPaywall(page));
  if (largeDigits) await page.getByRole('switch', { name: 'Large digits' }).click();
  await visit('settings');
  await goBack(page);
  await tourSetup(page, visit);
  await subscribe(page);
  await tourScoring(page, visit);
  await tourResults(page, visit);
  await visit('home');
  await tourDirectory(page, visit);
  await button(page, 'More for Spring Smoke').click();
  await glance('run-again', 'Run again');
}
