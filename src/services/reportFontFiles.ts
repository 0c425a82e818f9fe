import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Asset } from 'expo-asset';

import type { ReportFont } from '../reports/document';

const FILES = [
  { weight: 400, file: Onest_400Regular },
  { weight: 600, file: Onest_600SemiBold },
];

/** Reads the bundled fonts that reports embed. */
export const readReportFonts = (read: (uri: string) => Promise<ArrayBuffer>): Promise<ReportFont[]> =>
  Promise.all(
    FILES.map(async ({ weight, file }) => {
      const { localUri, uri } = await Asset.fromModule(file).downloadAsync();
      return { weight, bytes: new Uint8Array(await read(localUri ?? uri)) };
    }),
  );
