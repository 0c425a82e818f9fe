import { unscoredContest } from '../testing/contests';
import { button, dialog, expect, importContest, openTab, reopen, test, text } from './support/app';
import { pickInKit, printKitPart, slipsIn, switchDoubleBlind } from './support/kit';
import { openKit, printToPdf } from './support/reports';
import { field } from './support/setup';
import { fillTeam, teamRow } from './support/teams';

test('the kit goes from blanks to planned, double-blind slips, and names what a withdrawal changes', async ({
  page,
}) => {
  await importContest(page, unscoredContest(11));
  await openKit(page);
  await expect(text(page, /Print these blanks once for each table/)).toBeVisible();
  await button(page, 'Plan tables').click();
  await switchDoubleBlind(page, 'Kit menu');
  const slips = slipsIn(await printKitPart(page, 'Judges’ slips', 'Ribs'));
  expect(slips.map(({ category, table }) => `${category} ${table}`)).toEqual([
    ...Array(6).fill('Ribs 1'),
    ...Array(6).fill('Ribs 2'),
  ]);
  const boxes = new Set(slips.flatMap((slip) => slip.boxes));
  expect([boxes.size, Math.min(...boxes) > 500]).toEqual([11, true]);

  await page.getByRole('radio', { name: 'Box labels' }).click();
  await pickInKit(page, 'Category', 'All categories');
  await pickInKit(page, 'Paper', 'Avery 5163');
  const labels = await printToPdf(page);
  expect([labels.pages.length, labels.size]).toEqual([6, { width: 612, height: 792 }]);
  expect([...boxes].filter((box) => labels.text.includes(String(box)))).toEqual([]);

  await reopen(page);
  await openTab(page, 'teams');
  await button(page, 'Teams menu').click();
  await expect(dialog(page).getByRole('switch', { name: /^Double-blind numbers Locked/ })).toBeDisabled();
  await button(dialog(page), 'Close').click();
  await teamRow(page, 101).click();
  await fillTeam(page, { 'Team number': '999' });
  await button(page, 'Save').click();
  await expect(text(page, `Use a number below ${Math.min(...boxes)}, clear of the turn-in numbers.`)).toBeVisible();
  await fillTeam(page, { 'Team number': '101' });
  const hidden = Number(await field(page, 'Turn-in number').inputValue());
  expect(boxes).toContain(hidden);
  await button(page, 'Remove from contest').click();

  await openKit(page);
  const { table } = slips.find((slip) => slip.boxes.includes(hidden));
  await expect(text(page, `Print again: Ribs, table ${table}.`)).toBeVisible();
  const again = slipsIn(await printToPdf(page));
  expect(again).toEqual(
    slips
      .filter((slip) => slip.table === table)
      .map((slip) => ({ ...slip, boxes: slip.boxes.filter((box) => box !== hidden) })),
  );
  await expect(text(page, /Print again/)).toBeHidden();
});
