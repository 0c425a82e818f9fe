import { documentOf } from '../../reports/document';
import { piecesOf, type Report, type ReportSetting } from '../../reports/layout/report';
import { paperFor } from '../../reports/paper';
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

const drawn = (piece: () => Report['pages']) => piece().map((draw) => draw());

/** The same document as is printed, holding only the pages or handouts from `from` up to `to`. */
export async function previewOf(report: Report, from: number, to: number): Promise<string> {
  const pages = piecesOf(report).slice(from, to).flatMap(drawn);
  return documentOf(report, await reportFonts(), pages);
}

export const prepare = (report: Report): Promise<Printable | undefined> =>
  runJob('Making the PDF', async (eachOf) => {
    const fonts = await reportFonts();
    const pages = (await eachOf(piecesOf(report), drawn)).flat();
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
