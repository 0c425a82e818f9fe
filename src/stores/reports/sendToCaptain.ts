import { teamOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { isEmail } from '../../directory/details';
import { teamReport } from '../../reports/team/teamReport';
import { nameInResults } from '../../scoring/placingWording';
import { copyText, writeEmail } from '../../services/contact';
import { printing } from '../../services/printing';
import type { Letter, Printable } from '../../services/printTypes';
import { confirm, notify } from '../prompts';
import { prepare, reportSetting, shareReport } from './reports';

/** Empty where the team has none, or where an import left something else in its place. */
export function captainsAddress(contest: Contest, teamId: string): string {
  const address = teamOf(contest, teamId).email.trim();
  return isEmail(address) ? address : '';
}

function letterTo(contest: Contest, teamId: string, subject: string): Letter {
  const { captainName } = teamOf(contest, teamId);
  const status = contest.finalized ? '' : ' The results are provisional.';
  return {
    address: captainsAddress(contest, teamId),
    subject,
    body: `${`Hello ${captainName}`.trim()},\n\nHere is the report for ${nameInResults(contest, teamId)} from ${contest.name}.${status}\n`,
  };
}

/** A page can neither make a PDF by itself nor attach one, so the user is taken through both. */
async function sendFromBrowser(printable: Printable, letter: Letter): Promise<void> {
  const saves = await confirm({
    title: 'Save the PDF first',
    message: `A browser can't attach it for you. ${printing.shareAdvice}`,
    confirmLabel: 'Save as PDF',
  });
  if (!saves) return;
  await printable.share();
  const writes = await confirm({
    title: 'Now attach it to an e-mail',
    message: `This opens an e-mail to ${letter.address}. Attach the PDF that you saved.`,
    confirmLabel: 'Write the e-mail',
    dismissLabel: 'Not now',
  });
  if (writes) await writeEmail(letter.address, letter);
}

async function shareInstead(printable: Printable, { address }: Letter): Promise<void> {
  const isCopied = await copyText(address).then(
    () => true,
    () => false,
  );
  notify({ message: `No mail app is set up. Send it to ${address}${isCopied ? ', which is copied' : ''}.` });
  await printable.share();
}

/** Opens an e-mail to the team's address with its PDF. The user sends it, so nothing claims that it was sent. */
export async function sendToCaptain(contest: Contest, teamId: string): Promise<void> {
  const report = teamReport(contest, reportSetting(), teamId);
  const letter = letterTo(contest, teamId, report.title);
  if (!letter.address) return shareReport(report);
  const printable = await prepare(report);
  if (!printable) return;
  if (!printable.mail) return sendFromBrowser(printable, letter);
  if (!(await printable.mail(letter))) await shareInstead(printable, letter);
}
