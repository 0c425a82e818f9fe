import { reopen } from '../contest/finalize';
import { editContest } from './contests';
import { confirm } from './prompts';

export async function askToReopen(): Promise<void> {
  const message = 'Scores can change again, and reports say “Provisional”. The reopening is logged in the history.';
  if (await confirm({ title: 'Reopen this contest?', message, confirmLabel: 'Reopen' })) editContest(reopen);
}
