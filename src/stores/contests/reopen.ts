import { reopen } from '../../contest/progress';
import { describeNewerDetails } from '../../directory/detailsWording';
import { declineNewerDetails, takeNewerDetails } from '../../directory/newerDetails';
import { deviceRegion } from '../../services/locale';
import { ask, confirm } from '../prompts';
import { directoryTeams } from '../teams/directory';
import { currentContest, editContest } from './contests';

/** What to do about the teams that were edited while the contest was final. Undefined where the user backs out. */
async function askAboutNewerDetails() {
  const teams = describeNewerDetails(currentContest(), directoryTeams(), deviceRegion);
  if (teams.length === 0) return takeNewerDetails;
  return ask({
    title: 'Update the teams?',
    message: ['The directory has newer details than this contest. No score changes.', ...teams].join('\n\n'),
    choices: [
      { label: 'Update', answer: takeNewerDetails },
      { label: 'Keep as they are', answer: declineNewerDetails },
    ],
  });
}

export async function askToReopen(): Promise<void> {
  const message = 'Scores can change again, and reports say “Provisional”. The reopening is logged in the history.';
  if (!(await confirm({ title: 'Reopen this contest?', message, confirmLabel: 'Reopen' }))) return;
  const settleDetails = await askAboutNewerDetails();
  if (settleDetails) editContest((contest) => settleDetails(reopen(contest), directoryTeams()));
}
