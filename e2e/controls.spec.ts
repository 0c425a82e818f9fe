import { contestOf, times, unscoredContest } from '../testing/contests';
import { withTeamNames } from '../testing/reports';
import { button, dialog, expect, importContest, openTab, test, text } from './support/app';
import { field } from './support/setup';
import { menuAction } from './support/teams';

test('a field that is typed over keeps the digits that arrive with the focus', async ({ page }) => {
  await importContest(page, unscoredContest(1));
  await openTab(page, 'teams');
  await button(page, /^101, /).click();
  const number = field(page, 'Turn-in number');
  await number.evaluate(async (input: HTMLInputElement) => {
    input.focus();
    document.execCommand('insertText', false, '2');
    await new Promise((resolve) => setTimeout(resolve, 20));
    document.execCommand('insertText', false, '05');
  });
  await expect(number).toHaveValue('205');
});

test('a list may lose its rows while they are being measured', async ({ page }) => {
  await importContest(page, withTeamNames(unscoredContest(5), ['Ash', 'Aspen', 'Alder', 'Apple', 'Avocado']));
  await openTab(page, 'teams');
  await menuAction(page, 'Teams menu', 'Divisions');
  await button(page, 'Use Pro and Backyard').click();
  await field(page, 'Find teams').fill('none');
  await expect(text(page, 'No team matches this search.')).toBeVisible();
  await field(page, 'Find teams').evaluate(async (input: HTMLInputElement) => {
    input.select();
    document.execCommand('insertText', false, 'a');
    // New rows are seen in the next frame, and measured from a timer. This observer runs between the two.
    await new Promise<void>((resolve) => {
      const observer = new ResizeObserver(() => {
        observer.disconnect();
        document.execCommand('insertText', false, 'vo');
        setTimeout(resolve, 50);
      });
      observer.observe(input);
    });
  });
  await expect(page.getByRole('radiogroup', { name: /^Division of/ })).toHaveCount(1);
});

test('a question that does not fit shows that there is more to read', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: [times(6, '999')] }));
  await button(page, 'Rules').click();
  await field(page, 'Judges per entry').fill('5');
  await field(page, 'Criterion 1').fill('Look');
  await button(page, 'Save').click();
  await page.getByRole('checkbox', { name: /^Seat 1/ }).click();
  await button(page, 'Continue').click();
  const cue = dialog(page).getByTestId('more-below');
  await expect(text(page, 'Change the rules?')).toBeVisible();
  await expect(cue).toBeHidden();
  await page.setViewportSize({ width: 320, height: 480 });
  await expect(cue).toBeVisible();
  await text(page, /every result is worked out again/).hover();
  await page.mouse.wheel(0, 2000);
  await expect(cue).toBeHidden();
});
