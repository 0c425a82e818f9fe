import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { findChromium } from '../../scripts/chromium.mjs';
import { FRAMES_A_SECOND } from '../../src/contest/exchange/frames';
import { button, chooseFile, download, expect, paceLikeAPerson } from './app';

const [WIDTH, HEIGHT] = [640, 480];

const video = join(mkdtempSync(join(tmpdir(), 'camera-')), 'codes.y4m');

/** Chromium's camera plays the video, which it reads afresh each time that the camera starts. */
export const WITH_CAMERA = {
  launchOptions: {
    executablePath: findChromium(),
    args: ['--disable-quic', '--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`],
  },
};

/** Another empty app, with storage of its own. */
export async function anotherPhone(browser: Browser) {
  const context = await browser.newContext();
  await paceLikeAPerson(context);
  const page = await context.newPage();
  await page.goto('/');
  return page;
}

/** Films one loop of the codes on a page as a camera might: grey, tilted and a little out of focus. */
async function film(page: Page) {
  const frames = await page.getByTestId('qr-loop').evaluate(
    async (loop, [width, height]) => {
      const drawings = new Set<string>();
      // A pause in new codes means that the loop has come round.
      for (
        let lastNew = performance.now();
        performance.now() - lastNew < 1500;
        await new Promise(requestAnimationFrame)
      ) {
        const drawing = new XMLSerializer().serializeToString(loop.querySelector('svg'));
        if (!drawings.has(drawing)) lastNew = performance.now();
        drawings.add(drawing);
      }
      const lens = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
      const shots = [];
      for (const drawing of drawings) {
        const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(drawing)}` });
        await image.decode();
        lens.reset();
        lens.fillRect(0, 0, width, height);
        lens.filter = 'blur(0.6px) contrast(0.7)';
        lens.translate(width / 2, height / 2);
        lens.rotate(0.08);
        lens.drawImage(image, -210, -210, 420, 420);
        const greys = lens.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 0);
        shots.push(new TextDecoder('ascii').decode(greys.map((grey) => grey >> 1)));
      }
      return shots;
    },
    [WIDTH, HEIGHT],
  );
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const pictures = frames.flatMap((shot) => [
    Buffer.from('FRAME\n'),
    Buffer.from(shot, 'ascii').map((half) => half * 2),
    noColour,
  ]);
  writeFileSync(
    video,
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_A_SECOND}:1 Ip A1:1 C420jpeg\n`),
      ...pictures,
    ]),
  );
}

/** One leg by QR codes. `start` brings up the receiver's camera. */
export async function passByCamera(from: Page, to: Page, start: () => Promise<unknown>) {
  await film(from);
  await to.context().grantPermissions(['camera']);
  await start();
}

export const sendAsFile = async (page: Page) =>
  (await download(page, () => button(page, 'Send as a file').click())).bytes;

/** One leg by file, from a phone that shows its code to one that is ready to scan. */
export const passByFile = async (from: Page, to: Page) =>
  chooseFile(to, button(to, 'Open a file'), await sendAsFile(from));

/** From the hub to the invitation. */
export async function addHelper(page: Page, work: string[] = []) {
  await button(page, 'Contest menu').click();
  await button(page, /^Helpers/).click();
  await button(page, 'Add a helper').click();
  for (const name of work) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Invite').click();
  await expect(page.getByTestId('qr-loop')).toBeVisible();
}

/** From the home screen. */
export async function openJoin(page: Page) {
  await button(page, 'Settings').click();
  await button(page, /^Join as a helper/).click();
}

export const openExchange = (page: Page) => button(page, /^Exchange/).click();
