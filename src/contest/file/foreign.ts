/** How the files that people pick by mistake begin, with each byte read as one character. */
const OPENINGS: readonly (readonly [RegExp, string])[] = [
  [/^%PDF/, 'a PDF'],
  [/^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|mif1|avif))/, 'a picture'],
  // Excel, Numbers and LibreOffice all save a workbook as a zip.
  [/^PK\x03\x04/, 'a zip archive or a workbook, such as an Excel file'],
  [/^\xd0\xcf\x11\xe0/, 'a workbook or a document in an older Office format'],
  [/^\{\\rtf/, 'a formatted text document'],
];

/** "a PDF". Undefined where the file could be text. */
export function foreignKindOf(bytes: Uint8Array): string | undefined {
  const opening = String.fromCharCode(...bytes.subarray(0, 12));
  return OPENINGS.find(([pattern]) => pattern.test(opening))?.[1];
}

export const isPlainText = (text: string): boolean => !/[\u0000-\u0008]/.test(text);
