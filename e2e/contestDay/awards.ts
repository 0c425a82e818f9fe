import type { Page } from '@playwright/test';

import { deleteContest } from '../support/storage';
import { button, dialog, download, expect, openTab, text } from '../support/app';
import { goBack } from '../support/corrections';
import { champions, changeLock, openReport, printToPdf, readStandings, reportPdf } from '../support/reports';
import { contestRow } from '../support/setup';
import { exportContest, importFile } from '../support/sharing';
import { chooseCorrect, openVerify, verifyCategory, verifyInOrder } from '../support/verify';
import { CONTEST, EXPECTED, GRAND, MISKEYED, NO_SHOW, PAPER, RESERVE, SEATS, teamOf, TEAMS } from './paper';

async function expectChampions(page: Page, grand: number, reserve: number) {
  await openTab(page, 'results');
  await expect(champions(page)).toContainText(
    new RegExp(`Grand Champion\\s*${teamOf(grand)}.*Reserve Champion\\s*${teamOf(reserve)}`),
  );
}

/** Brisket, from the top of the pile down to the card that was keyed wrongly. */
export async function findTypoInVerify(page: Page) {
  await expectChampions(page, RESERVE, GRAND);
  await openVerify(page);
  await verifyInOrder(page, 'Pile order');
  await verifyCategory(page, MISKEYED.category);
  const boxes = PAPER[MISKEYED.category];
  const earlier = boxes.filter(({ box }) => box < MISKEYED.box).flatMap(({ cards }) => cards);
  const checked = [...earlier, ...boxes.find(({ box }) => box === MISKEYED.box).cards.slice(0, MISKEYED.seat)];
  await page.keyboard.type(checked.join(''));
  await expect(button(dialog(page), 'Saved 9')).toBeVisible();
  await chooseCorrect(page, 8);
  await expect(text(page, `${checked.length} of ${boxes.length * SEATS.length} verified`)).toBeVisible();
  await goBack(page);
}

export async function readResults(page: Page) {
  await expectChampions(page, GRAND, RESERVE);
  const [grand, reserve] = await readStandings(page);
  expect(grand).toMatchObject({ total: reserve.total, note: 'Tie: dropped score' });
  for (const [ranking, expected] of Object.entries(EXPECTED)) {
    expect((await readStandings(page, ranking)).slice(0, 5)).toMatchObject(expected.slice(0, 5));
  }
}

export async function finalize(page: Page) {
  expect((await reportPdf(page)).text).toContain('Provisional');
  await changeLock(page, 'Finalize');
  await expect(text(page, 'Final · 100% complete')).toBeVisible();
}

/** Every place of every ranking. */
export async function printWinners(page: Page) {
  await openReport(page, 'Winners PDF');
  await button(page, 'Top 10').click();
  await button(page, 'Everyone').click();
  const { text: winners } = await printToPdf(page);
  expect(winners).not.toContain('Provisional');
  expect(winners).toContain(`Grand Champion ${teamOf(GRAND)}`);
  expect(winners.match(/(?<= )\d\d? [A-Z][a-z]+ [A-Z][a-z]+ \d+\.\d{4}/g)).toEqual(
    Object.values(EXPECTED).flatMap((rows) => rows.map(({ place, team, total }) => `${place} ${team} ${total}`)),
  );

  await page.getByRole('radio', { name: 'Announcer' }).click();
  expect((await printToPdf(page)).text).toMatch(
    new RegExp(`Reserve Champion.*${teamOf(RESERVE)}.*Grand Champion.*${teamOf(GRAND)}`),
  );
  await goBack(page);
}

export async function printTeamReports(page: Page) {
  const { text: reports, pages } = await reportPdf(page, 'Team PDFs');
  for (const { team, place, total } of EXPECTED.Overall) {
    expect(reports).toMatch(new RegExp(`${team} ${place}\\w\\w of ${TEAMS.length - 1} overall ${total}`));
  }
  expect(reports).toContain(teamOf(NO_SHOW));
  expect(pages).toHaveLength(TEAMS.length);
}

async function exportCsv(page: Page, name: string) {
  await button(page, 'More').click();
  await button(dialog(page), /^Export CSV/).click();
  const { bytes } = await download(page, () => button(dialog(page), new RegExp(`^${name}`)).click());
  return bytes.toString();
}

export async function exportAndImport(page: Page) {
  const spreadsheets = async () => [await exportCsv(page, 'Standings'), await exportCsv(page, 'All cards')];
  const before = await spreadsheets();
  expect(before[1]).toContain('Sam Standby');
  const { bytes } = await exportContest(page);
  await goBack(page);
  await deleteContest(page, CONTEST);
  await expect(contestRow(page, CONTEST)).toBeHidden();
  await page.reload();

  await importFile(page, bytes);
  await expect(text(page, 'Final · 100% complete')).toBeVisible();
  await readResults(page);
  expect(await spreadsheets()).toEqual(before);
}
