import { contestOf, times } from '../testing/contests';
import { withTeamNames } from '../testing/reports';
import { seriousFindings } from './support/accessibility';
import { button, dialog, expect, importContest, reopen, test, text } from './support/app';
import { callEveryAward, openAwards, readCall, stage } from './support/awards';
import { changeLock } from './support/reports';

const boxes = (...cards: string[]) => cards.map((card) => times(6, card));
const contest = withTeamNames(contestOf({ Ribs: boxes('999', '888', '777'), Pork: boxes('777', '999', '666') }), [
  'Ash',
  'Birch',
  'Cedar',
]);

test('a Final contest’s ceremony follows the chosen order and depth, a place a touch, through a restart', async ({
  page,
}) => {
  await importContest(page, contest);
  await changeLock(page, 'Finalize');
  await openAwards(page);
  await button(page, 'Order and depth').click();
  await button(page, 'Move Pork up').click();
  await button(page, /^Ribs/).click();
  await dialog(page).getByRole('radio', { name: 'Winner only' }).click();
  await button(page, 'Back').click();

  await button(page, 'Next').click();
  await stage(page).dblclick({ delay: 80 });
  expect(await readCall(page)).toBe('Pork | 3rd place | Cedar | 120.0000');
  await button(page, 'Next').dblclick({ delay: 80 });
  expect(await readCall(page)).toBe('Pork | 2nd place | Ash | 140.0000');
  expect(await seriousFindings(page)).toEqual([]);

  await reopen(page);
  await openAwards(page);
  expect(await readCall(page)).toBe('Pork | 2nd place | Ash | 140.0000');
  await button(page, 'Previous').click();
  expect(await callEveryAward(page)).toEqual([
    'Pork | 2nd place | Ash | 140.0000',
    'Pork | 1st place | Birch | 180.0000 | Perfect score',
    'Ribs | 1st place | Ash | 180.0000 | Perfect score',
    'Overall | 3rd place | Cedar | 260.0000',
    'Overall | Reserve Champion | Ash | 320.0000',
    'Overall | Grand Champion | Birch | 340.0000',
  ]);
  await button(page, 'Finish').click();
  await openAwards(page);
  await expect(stage(page)).toContainText('Spring Smoke');
});

test('facing the crowd, it follows a presenter’s remote and names no team ahead of its turn', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  await importContest(page, contest);
  await openAwards(page);
  await button(page, 'Face the crowd').click();
  const named = async () => new Set(await text(page, /Ash|Birch|Cedar/).allTextContents());
  const press = async (key: string, ...teams: string[]) => {
    await page.keyboard.press(key);
    await expect.poll(named).toEqual(new Set(teams));
  };
  await press('Space');
  await press('PageDown', 'Cedar');
  await press('ArrowRight', 'Birch', 'Cedar');
  await press('PageUp', 'Cedar');
  await press('Escape', 'Cedar');
  await press('F5', 'Cedar');
  await page.keyboard.down('Enter');
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  expect(await named()).toEqual(new Set(['Birch', 'Cedar']));
  expect(await seriousFindings(page)).toEqual([]);

  await reopen(page);
  await openAwards(page);
  expect(await named()).toEqual(new Set(['Birch', 'Cedar']));
  await button(page, 'Face the announcer').click();
  await expect(dialog(page)).toContainText('who is called next');
  await button(dialog(page), 'Cancel').click();
  expect(await named()).toEqual(new Set(['Birch', 'Cedar']));
  await button(page, 'Leave awards mode').click();
  await expect(dialog(page)).toContainText('every winner');
  await press('PageDown', 'Birch', 'Cedar');
  await button(dialog(page), 'Leave').click();
  await expect(button(page, 'Winners PDF')).toBeVisible();
});
