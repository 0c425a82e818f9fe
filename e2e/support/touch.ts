import type { Locator, Page } from '@playwright/test';

import { expect, TIMED_PRESSURE } from './app';
import { centreOf } from './entry';

export interface Point {
  x: number;
  y: number;
}

const HELD_MS = 50;

/** A real finger whose touches carry the times that it is given, however slow the machine is. Given none, it pauses first. */
export async function fingerOn(page: Page) {
  const device = await page.context().newCDPSession(page);
  let clock = Date.now();
  return async function touch(point: Point, msAfterLast?: number) {
    clock += msAfterLast ?? 0;
    const touchPoints = [{ ...point, force: msAfterLast === undefined ? 1 : TIMED_PRESSURE }];
    await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp: clock / 1000 });
    const timestamp = (clock + HELD_MS) / 1000;
    await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  };
}

/** The middle of a control, once it is in sight, still and uncovered. */
export async function aimAt(control: Locator): Promise<Point> {
  await control.hover();
  return centreOf(control);
}

export const isUnder = (control: Locator, point: Point) =>
  control.evaluateAll((all, { x, y }) => all.some((each) => each.contains(document.elementFromPoint(x, y))), point);

interface DoubleTap {
  /** What the second touch must find under it, without which the test would prove nothing. */
  onto: Locator;
  apartMs?: number;
}

/** Two touches a few pixels apart, as a tired thumb makes them. */
export async function doubleTap(page: Page, point: Point, { onto, apartMs = 200 }: DoubleTap) {
  const touch = await fingerOn(page);
  const second = { x: point.x + 2, y: point.y + 1 };
  await touch(point);
  await expect.poll(() => isUnder(onto, second)).toBe(true);
  const clicked = await page.evaluateHandle(() => ({
    done: new Promise((resolve) => addEventListener('click', () => setTimeout(resolve), { capture: true, once: true })),
  }));
  await touch(second, apartMs);
  await clicked.evaluate(({ done }) => done);
}
