import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { messageOf, Refusal } from '../src/base/refusal';
import { isComplete } from '../src/contest/progress';
import type { Contest } from '../src/contest/types';
import { documentOf, type ReportFont } from '../src/reports/document';
import { paperFor } from '../src/reports/paper';
import { payoutSheet } from '../src/reports/payouts/payoutSheet';
import { teamReport } from '../src/reports/team/teamReport';
import { winnersReport } from '../src/reports/winners/winnersReport';
import { payoutsOf } from '../src/scoring/payouts';

const FONT_FILES = [
  { weight: 400, file: '@expo-google-fonts/onest/400Regular/Onest_400Regular.ttf' },
  { weight: 600, file: '@expo-google-fonts/onest/600SemiBold/Onest_600SemiBold.ttf' },
];

export const installedFonts = (): ReportFont[] =>
  FONT_FILES.map(({ weight, file }) => ({ weight, bytes: readFileSync(require.resolve(file)) }));

/** Writes the HTML that the app prints, in this computer's locale. With a score missing, it writes nothing. */
export function writeReports(contest: Contest, folder: string): void {
  if (!isComplete(contest)) return;
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  const paper = paperFor(new Intl.Locale(locale).maximize().region ?? 'US');
  const setting = { now: new Date().toISOString(), locale, paper };
  const fonts = installedFonts();
  const winners = documentOf(winnersReport(contest, setting), fonts);
  const teams = documentOf(teamReport(contest, setting), fonts);
  const payouts = payoutsOf(contest);
  const sheet = payouts?.purse && documentOf(payoutSheet(contest, payouts, setting), fonts);
  try {
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, 'winners.html'), winners);
    writeFileSync(join(folder, 'teams.html'), teams);
    if (sheet) writeFileSync(join(folder, 'payouts.html'), sheet);
  } catch (error) {
    throw new Refusal("The reports can't be written", messageOf(error));
  }
}
