import type { Contest } from '../../contest/types';
import { catchUp, takeNewerDetails } from '../../directory/newerDetails';
import type { Directory } from '../../directory/types';
import { editContext } from '../../services/editContext';
import { directoryTeams } from '../teams/directory';
import { commitContest } from './commit';

/** A contest that is about to be created, with its teams' latest details. */
export const withLatestDetails = (contest: Contest, directory: Directory = directoryTeams()): Contest =>
  takeNewerDetails(contest, directory);

/** Takes in what was edited in the directory while the contest was closed. */
export function caughtUp(before: Contest): Contest {
  try {
    const after = catchUp(before, directoryTeams(), editContext().now);
    return after === before ? before : commitContest({ before, after });
  } catch {
    // Full storage must not lock anyone out of their scores. The next opening tries again.
    return before;
  }
}
