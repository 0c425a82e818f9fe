import type { Page } from '@playwright/test';

import { scoredContest } from '../testing/contests';
import { button, chooseFile, dialog, download, expect, importContest, test, text } from './support/app';
import { goBack } from './support/corrections';
import { tour } from './support/tour';

/** For each screen, words that it shows and that its Help topic must use too. */
const WORDS: Record<string, string[]> = {
  'home-empty': ['New contest', 'Import'],
  home: ['New contest', 'Import'],
  paywall: ['Subscription', 'Restore'],
  settings: ['Wheel direction', 'Large digits', 'Default rule set', 'Back up everything'],
  'new-contest': ['New contest'],
  'run-again': ['Run again'],
  'teams-empty': ['Import a list'],
  teams: ['New team'],
  'import-teams': ['Preview', 'Columns', 'updated', 'unchanged', 'skipped'],
  'new-team': ['New team'],
  'edit-team': ['Turn-in number', 'Remove from contest'],
  judges: ['Add tables', 'Paste names'],
  judge: ['Seat', 'Table'],
  'paste-judges': ['Paste names'],
  categories: ['Counts overall'],
  category: ['Counts overall'],
  rules: ['Save as rule set', 'Ties'],
  checklist: ['Scoring', 'Category'],
  'contest-kit': ['Contest kit', 'Box labels', 'Private key'],
  gaps: ['No turn-in', 'More'],
  scoring: ['Continue scoring', 'map of boxes', 'History'],
  'box-chooser': ['By box', 'By judge'],
  entry: ['Save'],
  'things-to-check': ['Things to check'],
  'box-map': ['Boxes'],
  box: ['Move or swap', 'No turn-in', 'Penalty'],
  move: ['Move or swap'],
  history: ['History'],
  verify: ['Verify cards', 'Skip'],
  results: ['Winners PDF', 'Team PDFs', 'Awards mode', 'More', 'Finalize'],
  'why-this-place': ['Why this place?'],
  winners: ['Winners PDF', 'Announcer', 'Print'],
  'team-reports': ['Team PDFs', 'Share'],
  directory: ['Team directory', 'New team'],
  'directory-team': ['Contest history'],
  duplicates: ['Possible duplicates'],
};

async function expectHelpToCover(page: Page, screen: string, words: readonly string[]) {
  const expectEach = async (where: string) => {
    for (const each of words)
      await expect.soft(text(page, each).first(), `${where}: ${each}`).toBeVisible({ timeout: 3000 });
  };
  await expectEach(screen);
  await button(page, 'Help').click();
  await expect(button(page, 'All topics')).toBeVisible();
  await expectEach(`Help for ${screen}`);
  await goBack(page);
}

test('every screen’s info icon opens a topic that speaks of that screen', async ({ page }) => {
  test.slow();
  const seen: string[] = [];
  await tour(page, async (screen) => {
    if (screen === 'help' || (await dialog(page).isVisible())) return;
    seen.push(screen);
    // A screen that is new to the tour must at least be named by its topic.
    const words = WORDS[screen] ?? [await page.getByRole('heading').first().innerText()];
    await expectHelpToCover(page, screen, words);
  });
  expect(seen).toEqual(expect.arrayContaining(Object.keys(WORDS)));
});

test('so do Import a list, Rules from Settings, Restore a backup and Recently deleted', async ({ page }) => {
  await button(page, 'Team directory').click();
  await button(page, /^Import a list/).click();
  await expectHelpToCover(page, 'Import a list', ['Import a list', 'Choose a file', 'paste rows']);
  await page.reload();

  await button(page, 'Settings').click();
  await button(page, /^Edit Kansas City/).click();
  await expectHelpToCover(page, 'Rules from Settings', ['preset', 'Save as rule set']);
  await button(page, 'Help').click();
  await expect(text(page, /Contests that already use it keep their own copy/)).toBeVisible();
  await page.reload();

  await importContest(page, scoredContest(1));
  await goBack(page);
  await button(page, 'Settings').click();
  const backup = await download(page, () => button(page, /^Back up everything/).click());
  await goBack(page);
  await button(page, 'More for Spring Smoke').click();
  await button(dialog(page), /^Delete/).click();
  await button(dialog(page), 'Delete').click();
  await button(page, /^Recently deleted/).click();
  await expectHelpToCover(page, 'Recently deleted', ['Recently deleted', 'Restore', 'Delete for good']);
  await goBack(page);
  await chooseFile(page, page.getByTestId('import-contest'), backup.bytes);
  await expectHelpToCover(page, 'Restore a backup', ['Restore a backup']);
});
