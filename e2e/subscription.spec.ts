import { button, expect, test, text } from './support/app';
import { subscribe } from './support/subscription';

test('a subscription survives a restart', async ({ page }) => {
  await subscribe(page);
  await page.reload();
  await button(page, 'Settings').click();
  await expect(text(page, /^Subscribed · renews/)).toBeVisible();
});
