// Stands in for expo-print. Its "PDF" holds the HTML that it was made from, so that tests can read it.
import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';

/** The contents of each file that reached the print dialog, oldest first. */
export const printedFiles: string[] = [];

export const printToFileAsync = jest.fn(async ({ html }: { html: string }) => {
  const pdf = new File(Paths.cache, `${randomUUID()}.pdf`);
  pdf.create();
  pdf.write(html);
  return { uri: pdf.uri, numberOfPages: 1 };
});

export const printAsync = jest.fn(async ({ uri }: { uri: string }) => {
  printedFiles.push(await new File(uri).text());
});
