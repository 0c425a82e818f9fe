import { setRuling } from '../src/contest/cards/rulings';
import { boxRef, rulesWith, unscoredContest } from '../testing/contests';
import { seriousFindings } from './support/accessibility';
import { button, dialog, expect, importContest, test, text } from './support/app';
import * as entry from './support/entry';
import { subscribe } from './support/subscription';

test.beforeEach(({ page }) => subscribe(page));

test('a planned tray opens in one touch, runs down the screen, and passes over a no-show', async ({ page }) => {
  const blank = unscoredContest(8);
  const tray = (table: number, ...boxes: number[]) => ({
    categoryId: blank.categories[0].id,
    table,
    teamIds: boxes.map((box) => boxRef(blank, 'Chicken', box).teamId),
  });
  const planned = { ...blank, trays: [tray(1, 105, 106), tray(2, 107, 108), tray(2, 103, 101, 104, 102)] };
  await importContest(page, setRuling(planned, boxRef(blank, 'Chicken', 101), { kind: 'disqualified' }));
  await entry.openEntry(page);
  await entry.keyByJudge(page);
  expect(await seriousFindings(page)).toEqual([]);
  await entry.choosePlannedTray(page, 2, 2);
  await entry.tapCards(page, '989');
  await entry.expectCursor(page, 'Chicken, box 104, table 2, seat 1, Appearance');
  const first = await entry.tile(page, 'Box 103').boundingBox();
  const struck = await button(page, 'Box 101, Disqualified').boundingBox();
  expect([struck.x, struck.y > first.y, struck.height]).toEqual([first.x, true, first.height]);
});

test('one panel keys all 14 boxes on a small phone, keeps the tray, and goes on to the votes', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const defaultCategories = [
    { name: 'Ribs', countsForOverall: true },
    { name: 'Crowd', countsForOverall: false, kind: 'votes' },
    { name: 'Pie', countsForOverall: false },
  ] as const;
  const criteria = [{ key: 'taste', label: 'Taste', weight: 1 }];
  const rules = rulesWith({
    defaultCategories,
    criteria,
    tieBreakOrder: ['random'],
    judgesPerEntry: 1,
    dropLowest: false,
  });
  const blank = unscoredContest(14, { rules });
  const contest = { ...blank, judges: blank.judges.slice(0, 1) };
  await importContest(page, setRuling(contest, boxRef(contest, 'Pie', 103), { kind: 'notEntered' }));
  await entry.openEntry(page);
  await entry.keyByJudge(page);
  await entry.chooseAllBoxes(page);
  for (let box = 101; box <= 114; box++) {
    await expect(entry.tile(page, `Box ${box}`)).toBeInViewport({ ratio: 0.95 });
    await page.keyboard.type('8');
  }
  await entry.save(page);

  await expect(text(page, 'Saved 14 cards of Ribs, table 1, seat 1.')).toBeVisible();
  await expect(entry.box(page, 103)).toHaveCount(0);
  await button(page, 'Show 1 not entered').click();
  await entry.box(page, 103).click();
  await button(dialog(page), 'Cancel').click();
  await button(page, 'Key slips for 13 boxes').click();
  await page.keyboard.type('9'.repeat(13));
  await entry.save(page);
  await expect(button(page, 'Key Crowd')).toBeVisible();
});
