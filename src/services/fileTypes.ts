export const FILE_TYPES = {
  contest: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
} as const;

export interface OutgoingFile {
  /** From `fileName`, so that it is safe on every file system. */
  readonly name: string;
  readonly type: keyof typeof FILE_TYPES;
  readonly contents: string | Uint8Array<ArrayBuffer>;
}
