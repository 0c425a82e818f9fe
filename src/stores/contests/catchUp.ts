import { leads } from '../../contest/crew/crew';
import type { Contest } from '../../contest/types';
import { catchUp, takeNewerDetails } from '../../directory/newerDetails';
import type { Directory } from '../../directory/types';
import { editContext } from '../../services/editContext';
import { directoryTeams } from '../teams/directory';
import { commitContest } from './commit';

/** A contest that is about to be created, with its teams' latest details. */
export const withLatestDetails = (contest: Contest, directory: Directory = directoryTeams()): Contest =>
  takeNewerDetails(contest, directory);

/** Only the lead changes a contest's teams. Another copy catches up if it ever takes the lead. */
export const withEditsReceived = (contest: Contest, directory: Directory): Contest =>
  leads(contest) ? catchUp(contest, directory, editContext().now) : contest;

/** Takes in what was edited in the directory while the contest was closed. */
export function caughtUp(before: Contest): Contest {
  try {
    const after = withEditsReceived(before, directoryTeams());
    return after === before ? before : commitContest({ before, after });
  } catch {
    // Full storage must not lock anyone out of their scores. The next opening tries again.
    return before;
  }
}
