import { unscoredContest } from '../testing/contests';
import { button, dialog, expect, importContest, openTab, reopen, test, text } from './support/app';
import { openBox } from './support/corrections';
import { checkIn, closeDesk, deskNumber, openDesk, readout, showAtDesk } from './support/desk';

const base = unscoredContest(5);
const [chicken, ...others] = base.categories;
const idsOf = (...places: number[]) => places.map((index) => base.teams[index].id);

/** Teams 5 to 1 have the turn-in numbers 101 to 105. */
const contest = {
  ...base,
  doubleBlind: true,
  teams: base.teams.map((team, index) => ({ ...team, teamNumber: 5 - index })),
  categories: [{ ...chicken, turnIn: { time: '12:00', minutesBefore: 5, minutesAfter: 5 } }, ...others],
  trays: [idsOf(4, 0), idsOf(1, 2, 3)].map((teamIds) => ({ categoryId: chicken.id, table: 1, teamIds })),
};

test('the desk sends each box to its place, and leaves late and missing ones to a person', async ({ page }) => {
  const setClock = (clock: string) => page.clock.setFixedTime(new Date(`2027-05-15T${clock}-05:00`));
  await setClock('11:58:00');
  await importContest(page, contest);
  await openTab(page, 'scoring');
  await button(page, /^Turn-in desk/).click();
  expect(await checkIn(page, 5)).toEqual({ turnInNumber: 101, table: 1, tray: 1, place: 2 });
  await checkIn(page, 2);
  await page.keyboard.type('1\n');
  await expect(readout(page)).toContainText('The tray is ready');
  await expect(text(page, new RegExp(contest.teams.map(({ name }) => name).join('|')))).toHaveCount(0);

  await setClock('12:05:40');
  await reopen(page);
  await openDesk(page);
  await checkIn(page, 2);
  await expect(readout(page)).toContainText(/Team 2 was already in · 11:58:00/);
  await button(page, 'Undo check-in').click();
  await checkIn(page, 4);
  await expect(readout(page)).toContainText('40 s late');
  await showAtDesk(page, 'Trays');
  await expect(page.getByTestId('desk-tray')).toHaveText([/Ready, with 2 boxes/, /Waiting for 2, 3 and 4/]);
  await button(readout(page), 'No turn-in').click();

  await button(page, 'Close the desk').click();
  await expect(dialog(page)).toContainText('Still out: 2 and 3.');
  await button(dialog(page), 'Cancel').click();
  await closeDesk(page, 2);
  await openDesk(page, 'Chicken');
  await checkIn(page, 3);
  await button(page, 'Lift and check in').click();
  await button(page, 'Accept').click();
  await expect(deskNumber(page, 3)).toHaveAccessibleName('3, in');
  await expect(deskNumber(page, 2)).toHaveAccessibleName('2, ruled out');
  await closeDesk(page);
  await openBox(page, 'Chicken', 102);
  await expect(text(page, 'Turned in 40 s late')).toBeVisible();
});

test('the checklist plans several tables in one touch, and asks nothing of a small contest', async ({ page }) => {
  await importContest(page, base);
  await openTab(page, 'scoring');
  await expect(button(page, 'Contest kit')).toBeVisible();
  await expect(text(page, /Table plan|Turn-in desk/)).toHaveCount(0);
  await button(page, 'Back').click();

  await importContest(page, unscoredContest(24, { name: 'Larger', seed: 2 }));
  await openTab(page, 'scoring');
  await button(page, 'Plan the tables').click();
  await expect(button(page, 'Table plan 16 trays')).toBeVisible();
  await expect(button(page, /^Turn-in desk/)).toBeVisible();
});
