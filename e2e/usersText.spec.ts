import type { Locator, Page } from '@playwright/test';

import { documentOf } from '../src/reports/document';
import { teamReport } from '../src/reports/team/teamReport';
import { contestOf, EQUAL_WEIGHTS, scoredContest, times } from '../testing/contests';
import { LETTER, withEveryName, withPenalty, withTeamNames } from '../testing/reports';
import { button, expect, importContest, openTab, test, text } from './support/app';
import { champions, openReport } from './support/reports';
import { WINDOWS } from './support/tour';

test.use({ viewport: WINDOWS.small });

/** Texts that run off the side of the window, other than in a row that scrolls or a line that is cut short. */
const offScreen = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter((line) => line.checkVisibility() && !line.closest('[role=radiogroup], [aria-hidden=true]'))
      .filter((line) => line.getBoundingClientRect().right > innerWidth || line.getBoundingClientRect().left < 0)
      .map((line) => line.textContent),
  );

/** The texts in which a digit or Latin letter is drawn to the left of the one before it, on the same line. */
const turnedRound = (scope: Locator) =>
  scope.evaluate((root) => {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const found: string[] = [];
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const boxes = [...node.textContent.matchAll(/[\da-z]/g)].map(({ index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + 1);
        return range.getBoundingClientRect();
      });
      if (boxes.some((box, at) => at > 0 && box.top === boxes[at - 1].top && box.left < boxes[at - 1].left)) {
        found.push(node.textContent);
      }
    }
    return found;
  });

for (const length of [22, 78]) {
  test(`a one-word name of ${length} letters pushes nothing off a small screen`, async ({ page }) => {
    const level = contestOf({ Ribs: [times(6, '999'), times(6, '999')], Pork: [times(6, '888'), times(6, '888')] });
    await importContest(page, withEveryName(level, 'W'.repeat(length)));
    await openTab(page, 'results');
    await expect(champions(page).getByText('340.0000').first()).toBeInViewport({ ratio: 1 });
    expect(await offScreen(page)).toEqual([]);
    await page.getByTestId('placing').first().click();
    await expect(text(page, 'Level on points').last()).toBeAttached();
    expect(await offScreen(page)).toEqual([]);
    await button(page, 'This team’s PDF').click();
    await expect(button(page, 'Print')).toBeVisible();
    expect(await offScreen(page)).toEqual([]);
  });
}

for (const [kind, name] of [
  ['a direction override', 'Ash\u202e'],
  ['a right-to-left word', 'טעם'],
]) {
  test(`${kind} in every name turns no figure round, on screen or on paper`, async ({ page }) => {
    const tied = contestOf({ Ribs: [times(6, '898'), times(6, '988'), times(6, '777')] }, { criteria: EQUAL_WEIGHTS });
    const contest = withEveryName(withPenalty(tied, 'Ribs', 103, ['taste']), name);
    await importContest(page, contest);
    await openTab(page, 'results');
    await expect(text(page, /^Tie: /).first()).toBeAttached();
    expect(await turnedRound(page.locator('body'))).toEqual([]);
    await page.getByTestId('placing').first().click();
    await expect(text(page, /box 101/)).toBeAttached();
    await expect(text(page, /45 to 40/)).toBeAttached();
    expect(await turnedRound(page.locator('body'))).toEqual([]);

    const paper = await page.context().newPage();
    await paper.setContent(documentOf(teamReport(contest, LETTER), []));
    expect(await turnedRound(paper.locator('main'))).toEqual([]);
  });
}

test('two teams of one name and no captain are told apart in Results and in the choice of report', async ({ page }) => {
  const twins = withTeamNames(scoredContest(2), ['Ash', 'Ash']);
  await importContest(page, { ...twins, teams: twins.teams.map((team) => ({ ...team, captainName: '' })) });
  await openTab(page, 'results');
  expect((await page.getByTestId('placing-team').allTextContents()).sort()).toEqual(['Ash (no. 1)', 'Ash (no. 2)']);
  await openReport(page, 'Team PDFs');
  await button(page, 'All teams').click();
  await expect(page.getByRole('radio', { name: /^Ash/ })).toHaveText([/Ash \(no\. 1\)/, /Ash \(no\. 2\)/]);
});
