import { zipSync } from 'fflate';

import type { Contest } from '../../contest/types';
import { cardsCsv, payoutsCsv, standingsCsv } from '../../reports/csv';
import { documentOf } from '../../reports/document';
import { titleOf } from '../../reports/layout/report';
import { teamReport, teamsByName } from '../../reports/team/teamReport';
import { printing } from '../../services/printing';
import { reportFonts } from '../../services/reportFonts';
import { shareFile } from '../../services/shareFile';
import { fileName } from '../../text/fileName';
import { runJob } from '../job';
import { reportSetting } from './reports';

const shareCsv = (contest: Contest, subject: string, contents: string) =>
  shareFile({ name: fileName(titleOf(contest, subject), '.csv'), type: 'csv', contents });

export const shareStandings = (contest: Contest): Promise<void> =>
  shareCsv(contest, 'Standings', standingsCsv(contest));

export const sharePayouts = (contest: Contest): Promise<void> => shareCsv(contest, 'Payouts', payoutsCsv(contest));

export const shareCards = (contest: Contest): Promise<void> => shareCsv(contest, 'Cards', cardsCsv(contest));

/** Names files so that none replaces another, even where case is ignored. */
function uniqueNamer(): (title: string) => string {
  const taken = new Set<string>();
  return (title) => {
    let name = fileName(title, '.pdf');
    for (let copy = 2; taken.has(name.toLowerCase()); copy++) name = fileName(title, ` (${copy}).pdf`);
    taken.add(name.toLowerCase());
    return name;
  };
}

const { pdfBytes } = printing;

/** Shares a zip with a PDF for each team. Undefined in a browser. */
export const shareTeamZip =
  pdfBytes &&
  (async (contest: Contest): Promise<void> => {
    const setting = reportSetting();
    const nameFor = uniqueNamer();
    const files = await runJob('Making a PDF for each team', async (eachOf) => {
      const fonts = await reportFonts();
      return eachOf(teamsByName(contest), async ({ id, name }) => {
        const report = teamReport(contest, setting, id);
        return [nameFor(name), await pdfBytes({ report, html: documentOf(report, fonts) })] as const;
      });
    });
    if (!files) return;
    // PDFs are compressed already.
    const contents = zipSync(Object.fromEntries(files), { level: 0 });
    await shareFile({ name: fileName(titleOf(contest, 'Team reports'), '.zip'), type: 'zip', contents });
  });
