import { z } from 'zod';

import { documentOf } from '../../reports/document';
import type { Report, ReportSetting } from '../../reports/layout/report';
import { paperFor } from '../../reports/paper';
import { type Cut, DEFAULT_CUT } from '../../reports/winners/placingsTable';
import { repository } from '../../services/deviceRepository';
import { deviceLocale, deviceRegion } from '../../services/locale';
import { printing } from '../../services/printing';
import type { Printable } from '../../services/printTypes';
import { reportFonts } from '../../services/reportFonts';
import { runJob } from '../job';
import { confirm, notify } from '../prompts';

export const reportSetting = (): ReportSetting => ({
  now: new Date().toISOString(),
  locale: deviceLocale,
  paper: paperFor(deviceRegion),
});

const cutSlot = (contestId: string) =>
  repository.contestSlot(contestId, 'winnersCut', z.object({ cut: z.int().positive().nullable() }));

/** How many places this contest's Winners report prints. */
export const winnersCut = (contestId: string): Cut => (cutSlot(contestId).read() ?? { cut: DEFAULT_CUT }).cut;

export const setWinnersCut = (contestId: string, cut: Cut): void => cutSlot(contestId).write({ cut });

/** The same document as is printed, holding only the pages from `from` up to `to`. */
export async function previewOf(report: Report, from: number, to: number): Promise<string> {
  const pages = report.pages.slice(from, to).map((draw) => draw());
  return documentOf(report, await reportFonts(), pages);
}

const prepare = (report: Report) =>
  runJob('Making the PDF', async (eachOf) => {
    const fonts = await reportFonts();
    const pages = await eachOf(report.pages, (draw) => draw());
    return printing.prepare({ report, html: documentOf(report, fonts, pages) });
  });

function share(printable: Printable): Promise<void> {
  if (printing.shareAdvice) notify({ message: printing.shareAdvice });
  return printable.share();
}

export async function shareReport(report: Report): Promise<void> {
  const printable = await prepare(report);
  if (printable) await share(printable);
}

/** False where the user turns back. */
async function adviseOneSided({ oneSided, pages }: Report): Promise<boolean> {
  if (!printing.startsDoubleSided || !oneSided || pages.length === 1) return true;
  return confirm({
    title: 'Turn off Double-sided',
    message: 'The print options open with it on. These pages are cut up or handed out, so each needs its own sheet.',
    confirmLabel: 'Continue',
  });
}

export async function printReport(report: Report): Promise<void> {
  const printable = await prepare(report);
  if (!printable || !(await adviseOneSided(report))) return;
  try {
    await printable.print();
  } catch {
    // iOS rejects in the same way for a cancel and for no printer.
    const sharesInstead = await confirm({
      title: 'Nothing was printed. No printer found?',
      message: 'You can share the PDF instead, and print it from another device.',
      confirmLabel: 'Share',
      dismissLabel: 'Not now',
    });
    if (sharesInstead) await share(printable);
  }
}
