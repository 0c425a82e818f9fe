import { finalize } from '../contest/finalize';
import { contestProgress } from '../contest/progress';
import { countOf } from '../contest/wording';
import { currentContest, editContest } from './contests';
import { confirm } from './prompts';

export async function askToFinalize(): Promise<void> {
  const { keyed, verified } = contestProgress(currentContest());
  const unverified =
    keyed > verified ? `${countOf(keyed - verified, 'card has', 'cards have')} not been verified. ` : '';
  const message = `${unverified}Finalizing locks the scores, teams and rules, and takes “Provisional” off the reports.`;
  if (await confirm({ title: 'Finalize results?', message, confirmLabel: 'Finalize' })) editContest(finalize);
}
