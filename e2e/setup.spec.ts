import { expect, test } from './support/app';
import { addTables, createContest, seat } from './support/setup';

test('Add tables fills every seat', async ({ page }) => {
  await createContest(page, 'Spring Smoke', { date: '2027-05-15', ruleSet: 'Pacific Northwest' });
  await addTables(page, 2);
  await expect(seat(page, 2, 6)).toBeVisible();
});
