import { button, chooseFile, dialog, expect, test, text } from './support/app';

const PDF = '%PDF-1.4\n1 0 obj';

test('a PDF or a team list picked as a contest is named for what it is', async ({ page }) => {
  for (const [contents, cause] of [
    [PDF, 'It is a PDF, not a contest file.'],
    ['Team,Captain\nEmber Crew,Pat Lee', 'For a team list, use Import a list'],
  ]) {
    await chooseFile(page, page.getByTestId('import-contest'), contents);
    await expect(dialog(page)).toContainText(new RegExp(`^This file can't be read.*${cause}`));
    await button(dialog(page), 'OK').click();
  }
});

test('a PDF picked as a team list, and a list of 20,001 teams, are refused with their cause', async ({ page }) => {
  await button(page, 'Team directory').click();
  await button(page, /^Import a list/).click();
  await chooseFile(page, button(page, /^Choose a file/), PDF);
  await expect(dialog(page)).toContainText('It is a PDF, not a CSV or text file.');
  await button(dialog(page), 'OK').click();

  const names = Array.from({ length: 20_001 }, (_, at) => `Smokers ${at}`);
  await chooseFile(page, button(page, /^Choose a file/), ['Team', ...names].join('\n'));
  await expect(text(page, 'A list can have at most 20,000 teams.')).toBeVisible();
  await expect(button(page, /^Import \d/)).toHaveCount(0);
});
