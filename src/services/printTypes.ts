import type { Report } from '../reports/layout/report';

/** A report whose pages have all been drawn. */
export interface PrintJob {
  readonly report: Report;
  readonly html: string;
}

export interface Letter {
  readonly address: string;
  readonly subject: string;
  readonly body: string;
}

/** A report that has been rendered, so that its dialog opens at once. */
export interface Printable {
  /** Rejects where nothing was printed. Resolving does not prove that anything was. */
  print(): Promise<void>;
  share(): Promise<void>;
  /** Opens an e-mail with the PDF attached, or gives false. Absent in a browser, which can attach nothing. */
  readonly mail?: (letter: Letter) => Promise<boolean>;
}

export interface Printing {
  prepare(job: PrintJob): Promise<Printable>;
  /** Absent in a browser, which makes a PDF only through its print dialog. */
  readonly pdfBytes?: (job: PrintJob) => Promise<Uint8Array>;
  /** Whether the print dialog opens with double-sided turned on. */
  readonly startsDoubleSided?: boolean;
  /** What the user has to do to share, where there is no share sheet. */
  readonly shareAdvice?: string;
}
