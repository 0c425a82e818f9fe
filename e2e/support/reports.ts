import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { button, dialog, expect, openTab } from './app';

// PDF.js expects the global that Node 22 added.
globalThis.Iterator ??= { prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())) };

export interface Standing {
  /** "–" for a team without a place. */
  place: string;
  team: string;
  total: string;
  /** The tie badge or "No turn-in", else empty. */
  note: string;
}

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

/** Opens Results on "Overall" or a category, and reads the rows that are drawn (about a screenful), from the top. */
export async function readStandings(page: Page, ranking = 'Overall'): Promise<Standing[]> {
  await openTab(page, 'results');
  const choice = page.getByRole('radiogroup', { name: 'Standings' }).getByRole('radio', { name: ranking, exact: true });
  await choice.click();
  await expect(choice).toBeChecked();
  await expect(shown(page, 'placing').first()).toBeVisible();
  return shown(page, 'placing').evaluateAll((rows) =>
    rows.map((row) => {
      const part = (name: string) => row.querySelector(`[data-testid=placing-${name}]`)?.textContent ?? '';
      return { place: part('place'), team: part('team'), total: part('total'), note: part('note') };
    }),
  );
}

/** Opens Results on one division. */
export async function showDivision(page: Page, name: string) {
  await openTab(page, 'results');
  const choice = page.getByRole('radiogroup', { name: 'Division' }).getByRole('radio', { name, exact: true });
  await choice.click();
  await expect(choice).toBeChecked();
}

/** The standings that are showing. Overall's first rows carry the titles. */
export const champions = (page: Page) => shown(page, 'standings');

/** Each reads like "Brisket, box 101" and "5 of 6 cards". */
export const gaps = (page: Page) => shown(page, 'gap');

/** The HTML that the app hands to the browser's print dialog when `action` is done. */
export async function capturePrint(page: Page, action = () => button(page, 'Print').click()): Promise<string> {
  const printed = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      const standIn = ({ target }: Event) => {
        if (!(target instanceof HTMLIFrameElement) || !target.contentDocument) return;
        target.contentWindow.print = () => resolve(target.srcdoc);
        document.removeEventListener('load', standIn, true);
      };
      document.addEventListener('load', standIn, true);
    }),
  }));
  await action();
  return printed.evaluate(({ html }) => html);
}

export interface Pdf {
  bytes: Buffer;
  /** Each page's text, with runs of white space made single spaces. */
  pages: string[];
  text: string;
  /** Of the first page, in points. */
  size: { width: number; height: number };
}

/** Prints HTML to a real PDF with Chromium, on the paper that it asks for, and reads it back. */
export async function pdfOf(page: Page, html: string): Promise<Pdf> {
  const printer = await page.context().newPage();
  await printer.setContent(html);
  await printer.evaluate(() => document.fonts.ready);
  const bytes = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const pages = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  return { bytes, pages, text: pages.join(' '), size: { width: Math.round(width), height: Math.round(height) } };
}

/** Presses Print on the screen in front, and reads the PDF. */
export const printToPdf = async (page: Page): Promise<Pdf> => pdfOf(page, await capturePrint(page));

export const preview = (page: Page) => page.frameLocator('iframe[title="Report preview"]');

export async function openReport(page: Page, name: 'Winners PDF' | 'Team PDFs') {
  await openTab(page, 'results');
  await button(page, name).click();
  await expect(
    preview(page)
      .getByText(/^Page 1 of/)
      .first(),
  ).toBeAttached();
}

/** From the hub, through the preview and Print, and back to Results. */
export async function reportPdf(page: Page, name: 'Winners PDF' | 'Team PDFs' = 'Winners PDF'): Promise<Pdf> {
  await openReport(page, name);
  const pdf = await printToPdf(page);
  await button(page, 'Back').click();
  return pdf;
}

/** Presses Finalize or Reopen on Results, and confirms. */
export async function changeLock(page: Page, action: 'Finalize' | 'Reopen') {
  await openTab(page, 'results');
  await button(page, action).click();
  await button(dialog(page), action).click();
  await expect(button(page, action)).toBeHidden();
}

/** From the standings that are showing to "Why this place?". */
export async function openPlacing(page: Page, team: string) {
  await shown(page, 'placing').filter({ hasText: team }).click();
  await expect(page.getByRole('heading', { name: 'Why this place?' })).toBeVisible();
}

export async function openKit(page: Page) {
  await button(page, 'Contest menu').click();
  await button(dialog(page), /^Contest kit/).click();
  await expect(preview(page).getByText(/^Page 1 of/)).toBeAttached();
}
