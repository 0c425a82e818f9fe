import { File } from 'expo-file-system';

import type { ReportFont } from '../reports/document';
import { readReportFonts } from './reportFontFiles';

let fonts: readonly ReportFont[] | undefined;

export const reportFonts = async (): Promise<readonly ReportFont[]> =>
  (fonts ??= await readReportFonts((uri) => new File(uri).arrayBuffer()));
