// Stands in for expo-print, after PrintModule.kt and ExpoPrintWithPrinter.swift.
// Its "PDF" holds the HTML that it was made from, so that tests can read it.
import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import type { FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

/** The phone's font size setting, in percent. */
const SYSTEM_TEXT_ZOOM = 130;

/** The contents of each file that reached the print dialog, oldest first. */
export const printedFiles: string[] = [];

/** What the system called each print job. */
export const printJobNames: string[] = [];

export const printToFileAsync = jest.fn(async ({ html, textZoom }: FilePrintOptions) => {
  const zoom = Platform.OS === 'android' ? (textZoom ?? SYSTEM_TEXT_ZOOM) : 100;
  const pdf = new File(Paths.cache, `${randomUUID()}.pdf`);
  pdf.create();
  pdf.write(`Text at ${zoom}%\n${html}`);
  return { uri: pdf.uri, numberOfPages: 1 };
});

export const printAsync = jest.fn(async ({ uri }: { uri: string }) => {
  printedFiles.push(await new File(uri).text());
  const name = uri.split('/').at(-1);
  printJobNames.push(Platform.OS === 'android' ? decodeURIComponent(name) : name);
});
