import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { Refusal } from '../base/refusal';
import { fileName } from '../text/fileName';
import { fold } from '../text/fold';
import { cachedFile } from './cachedFile';
import { composeMail } from './mail';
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
    // Android would otherwise scale the text by the system's font size, and overflow our pages.
    printToFileAsync({ html, width, height, textZoom: 100 })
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

async function pdfBytes(job: PrintJob): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = await renderPdf(job);
  const bytes = await pdf.bytes();
  pdf.delete();
  return bytes;
}

/** A print job is named after its file. iOS shows that name as it is in the address, where a space is "%20". */
function jobTitle(title: string): string {
  if (Platform.OS !== 'ios') return title;
  return fold(title)
    .replace(/[^a-z\d]+/g, ' ')
    .trim()
    .replace(/ /g, '-');
}

export const printing: Printing = {
  async prepare(job) {
    const { title } = job.report;
    const contents = await pdfBytes(job);
    const file = { name: fileName(title, '.pdf'), type: 'pdf', contents } as const;
    return {
      print: async () => printAsync({ uri: cachedFile({ name: fileName(jobTitle(title), '.pdf'), contents }).uri }),
      share: () => shareFile(file),
      mail: (letter) => composeMail(letter, file),
    };
  },
  pdfBytes,
  // expo-print sets this, and has no option for it.
  startsDoubleSided: Platform.OS === 'ios',
};
