/// <reference lib="dom.iterable" />
import { fileName } from '../text/fileName';
import type { Printing } from './printTypes';

// Kept until the next report replaces it, because some browsers return from `print` while their dialog is open.
let frame: HTMLIFrameElement | undefined;

/** expo-print would print the app's own page, so the report is loaded into a frame that runs no script. */
async function loadFrame(html: string): Promise<Window> {
  frame?.remove();
  const next = (frame = document.createElement('iframe'));
  next.sandbox.value = 'allow-same-origin allow-modals';
  next.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  next.srcdoc = html;
  await new Promise((resolve) => {
    next.addEventListener('load', resolve);
    document.body.append(next);
  });
  const view = next.contentWindow;
  if (!view) throw new Error('The browser did not open the report.');
  await Promise.all(Array.from(view.document.fonts, (font) => font.load()));
  return view;
}

export const printing: Printing = {
  async prepare({ html, report }) {
    const view = await loadFrame(html);
    const print = async () => {
      // The dialog freezes the app, so what the app has to say is painted first.
      await new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)));
      // Browsers name the saved PDF after the outer page.
      const { title } = document;
      document.title = fileName(report.title, '');
      view.print();
      document.title = title;
    };
    return { print, share: print };
  },
  shareAdvice: 'Choose “Save as PDF” in the print dialog, then send the file.',
};
