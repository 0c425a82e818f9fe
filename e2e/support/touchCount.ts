import type { Page } from '@playwright/test';

/** Counted in the page, so that no touch goes unseen. */
export async function countTouches(page: Page, job: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const count = { touches: 0 };
    addEventListener('pointerdown', () => count.touches++, true);
    return count;
  });
  await job();
  return counter.evaluate(({ touches }) => touches);
}
