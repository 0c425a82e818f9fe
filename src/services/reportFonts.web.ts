import type { ReportFont } from '../reports/document';
import { readReportFonts } from './reportFontFiles';

// Fetched at launch, because the server may be out of reach by the awards. The system's font is better than no report.
const fonts = readReportFonts(async (uri) => (await fetch(uri)).arrayBuffer()).catch(() => []);

export const reportFonts = (): Promise<readonly ReportFont[]> => fonts;
