import { changeRules } from '../src/contest/rules/ruleEdits';
import { contestOf, times, unscoredContest, withCards } from '../testing/contests';
import { button, dialog, expect, importContest, openTab, reopen, test, text } from './support/app';
import { actOnBox, actOnCard, closeBox, expectCard, goBack, moveTo, openBox, seatTile } from './support/corrections';
import { save, tapCards } from './support/entry';
import { readStandings } from './support/reports';
import { field } from './support/setup';
import { subscribe } from './support/subscription';

const FULL = times(6, '999');

test('a thing to check opens its card, and an edit clears it and is logged', async ({ page }) => {
  const contest = contestOf({ Ribs: [`${times(5, '999')} 959`] });
  await importContest(page, contest);
  await openTab(page, 'scoring');
  await button(page, /^1 thing to check/).click();
  await button(page, /Seat 6 gave taste 5; the others gave about 9/).click();
  await expect(seatTile(page, 6)).toHaveAccessibleName(/has a warning$/);
  await expect(text(page, contest.teams[0].name)).toHaveCount(0);

  await actOnCard(page, 6, 'Edit card');
  await tapCards(page, '989');
  await save(page);
  await expect(text(page, 'Tap a card to edit')).toBeVisible();
  await expectCard(page, 6, '989');
  await goBack(page);
  await expect(text(page, 'Nothing to check')).toBeVisible();
  await goBack(page);
  await button(page, 'History').click();
  await expect(text(page, /Ribs, box 101, table 1, seat 6\s+Scores: taste 5 to 8\s+\w{3} \d+, \d+:\d\d/)).toBeVisible();
});

test('a warning that is marked as checked stays away after a restart', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: [`199 ${times(4, '999')} 959`] }));
  await openTab(page, 'scoring');
  await button(page, /^2 things to check/).click();
  await button(page, 'Mark as checked').first().click();
  await reopen(page);
  await expect(button(page, /^1 thing to check Ribs, box 101: Seat 6/)).toBeVisible();
});

test('a deleted card comes back with Undo', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: ['987 999'] }));
  await openBox(page, 'Ribs', 101);
  await actOnCard(page, 1, 'Delete card');
  await expectCard(page, 1, '', 'missing');
  await button(page, 'Undo').click();
  await expectCard(page, 1, '987');
});

test('boxes keyed under each other swap without retyping, and the results follow', async ({ page }) => {
  const contest = contestOf({ Ribs: [FULL, times(6, '777')] });
  await importContest(page, contest);
  await openBox(page, 'Ribs', 101);
  await actOnBox(page, 'Move or swap box');
  await expect(button(page, 'Move box')).toBeDisabled();
  await moveTo(page, { Box: 102 });
  await button(page, 'Swap boxes').click();
  await expectCard(page, 1, '777');
  await closeBox(page);
  expect((await readStandings(page))[0]).toMatchObject({ team: contest.teams[1].name, total: '180.0000' });
});

test('a slip moves to another seat and category', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: ['987', '789'], Pork: [] }));
  await openBox(page, 'Ribs', 101);
  await actOnCard(page, 1, 'Move or swap slip');
  await moveTo(page, { Category: 'Pork', Seat: 4 });
  await button(page, 'Move slip').click();
  await expect(text(page, 'Moved 2 cards')).toBeVisible();
  await closeBox(page);
  await openBox(page, 'Pork', 102);
  await expectCard(page, 4, '789');
});

test('a card moved to another table asks first, and is refused by a full box', async ({ page }) => {
  await subscribe(page);
  const boxes = [
    [101, '987', 1],
    [102, '999', 2],
    [103, FULL, 2],
  ] as const;
  await importContest(
    page,
    boxes.reduce((contest, [box, cards, table]) => withCards(contest, 'Ribs', box, cards, table), unscoredContest(7)),
  );
  await openBox(page, 'Ribs', 101);
  await actOnCard(page, 1, 'Move or swap card');
  await moveTo(page, { Box: 103 });
  await expect(page.getByRole('alert')).toContainText('One card too many');
  await expect(button(page, 'Move card')).toBeDisabled();
  await moveTo(page, { Box: 102 });
  await button(page, 'Move card').click();
  await expect(dialog(page)).toContainText('Ribs, box 102 would have cards from two tables.');
  await button(dialog(page), 'Move anyway').click();
  await expect(text(page, 'Moved 1 card')).toBeVisible();
});

test('a lost card, a penalty and a no turn-in each close their gap', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: ['877 988 999 999 988', '', ''] }));
  await openBox(page, 'Ribs', 101);
  await actOnCard(page, 6, 'Lost card');
  await expectCard(page, 6, '988', 'averaged');
  await closeBox(page);

  await openBox(page, 'Ribs', 102);
  await actOnBox(page, 'Penalty');
  await dialog(page).getByRole('checkbox', { name: 'All criteria' }).click();
  await button(dialog(page), 'Apply penalty').click();
  await closeBox(page);

  await openBox(page, 'Ribs', 103);
  await actOnBox(page, 'No turn-in');
  await closeBox(page);
  const standings = await readStandings(page, 'Ribs');
  expect(standings.map(({ place, total }) => `${place} ${total}`)).toEqual(['1 169.6800', '2 20.0000', '– 0.0000']);

  await openBox(page, 'Ribs', 103);
  await button(page, 'Undo ruling').click();
  await expect(button(page, 'Key 6 missing cards')).toBeVisible();
});

test('a card that does not fit the rules is shown as not counting', async ({ page }) => {
  const contest = contestOf({ Ribs: [`${times(5, '999')} 979`] });
  await importContest(page, changeRules(contest, { ...contest.rules, allowedValues: [8, 9] }));
  await openBox(page, 'Ribs', 101);
  await expectCard(page, 6, '979', 'not counting');
  await expect(text(page, 'Table 1 · 5 of 6 cards')).toBeVisible();
});

test('a disqualification has a reason that can be changed, and cards that meet it ask by its name', async ({
  page,
}) => {
  await importContest(page, contestOf({ Ribs: ['', '987'] }));
  await openBox(page, 'Ribs', 101);
  await actOnBox(page, 'Disqualified');
  await field(page, 'Reason').fill('Foil in the box');
  await button(dialog(page), 'Disqualify').click();
  await button(page, 'Edit reason').click();
  await field(page, 'Reason').fill('A toothpick');
  await button(dialog(page), 'Save reason').click();
  await closeBox(page);

  await openBox(page, 'Ribs', 102);
  await actOnCard(page, 1, 'Move or swap card');
  await moveTo(page, { Box: 101 });
  await button(page, 'Move card').click();
  await expect(dialog(page)).toContainText('Ribs, box 101 is ruled Disqualified (A toothpick).');
  await button(dialog(page), 'Lift the ruling').click();
  await expect(text(page, 'Moved 1 card')).toBeVisible();
  await closeBox(page);
  await button(page, 'History').click();
  await expect(text(page, /Reason: Foil in the box/)).toBeVisible();
  await expect(text(page, 'Ruling undone')).toBeVisible();
});
