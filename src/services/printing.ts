import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { fileName } from '../contest/fileName';
import { Refusal } from '../contest/refusal';
import type { Printing, PrintJob } from './printTypes';
import { shareFile } from './shareFile';

const PATIENCE_MS = { base: 30_000, perPage: 500 };

function renderInTime({ html, report }: PrintJob): Promise<File> {
  const { width, height } = report.paper;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Refusal('The PDF was not made', 'The phone took too long over it. Try again.')),
      PATIENCE_MS.base + PATIENCE_MS.perPage * report.pages.length,
    );
    printToFileAsync({ html, width, height })
      .then(({ uri }) => resolve(new File(uri)), reject)
      .finally(() => clearTimeout(timer));
  });
}

let lastRender: Promise<unknown> = Promise.resolve();

/** One at a time, because two renders at once can hang Android. */
function renderPdf(job: PrintJob): Promise<File> {
  const render = lastRender.then(() => renderInTime(job));
  lastRender = render.catch(() => undefined);
  return render;
}

async function takeBytes(pdf: File): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await pdf.bytes();
  pdf.delete();
  return bytes;
}

export const printing: Printing = {
  async prepare(job) {
    const pdf = await renderPdf(job);
    return {
      print: () => printAsync({ uri: pdf.uri }),
      share: async () =>
        shareFile({ name: fileName(job.report.title, '.pdf'), type: 'pdf', contents: await takeBytes(pdf) }),
    };
  },
  pdfBytes: async (job) => takeBytes(await renderPdf(job)),
};
