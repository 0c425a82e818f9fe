import { checkChange } from '../contest/access';
import { withHistory } from '../contest/history';
import { Refusal } from '../contest/refusal';
import { withFreedNumbersRetired } from '../contest/turnInNumbers';
import type { Contest, Edit, EditContext } from '../contest/types';
import type { DirectoryTeam } from '../directory/types';
import { repository } from '../services/deviceRepository';
import { editContext } from '../services/editContext';
import { accessTo, earnAllowance } from './access';
import { caughtUp, withLatestDetails } from './catchUp';
import { commit, useOpenContest } from './commit';
import { directoryTeams } from './directory';
import { notify } from './prompts';

export function openContest(id: string): Contest {
  const stored = repository.readContest(id);
  if (!stored) throw new Refusal("This contest can't be opened", 'It is no longer on this device.');
  const contest = caughtUp(stored);
  useOpenContest.setState({ contest });
  return contest;
}

export function currentContest(): Contest {
  const { contest } = useOpenContest.getState();
  if (!contest) throw new Error('No contest is open.');
  return contest;
}

/** Stores a new contest and opens it. `directory` is stored in the same step. */
export function createContest(make: (context: EditContext) => Contest, directory?: readonly DirectoryTeam[]): void {
  const contest = withLatestDetails(make(editContext()), directory);
  checkChange(null, contest, accessTo(contest.id));
  commit({ contest: { before: null, after: contest }, directory });
  useOpenContest.setState({ contest });
}

function store(before: Contest, edited: Contest, directory?: readonly DirectoryTeam[]): void {
  commit({ contest: { before, after: withHistory(before, edited, editContext().now) }, directory });
}

/** Checks, logs, stores and publishes an edit to the open contest, or throws with nothing changed. */
export function editContest(edit: Edit, directory?: readonly DirectoryTeam[]): void {
  const before = currentContest();
  const edited = withFreedNumbersRetired(before, edit(before, editContext()));
  const access = accessTo(before.id);
  checkChange(before, edited, access);
  earnAllowance(edited, access);
  store(before, edited, directory);
}

/** The same, with an Undo snackbar that lasts until the next change. */
export function editContestWithUndo(message: string, edit: Edit, directory?: readonly DirectoryTeam[]): void {
  const before = currentContest();
  const directoryBefore = directory && directoryTeams();
  editContest(edit, directory);
  const after = currentContest();
  // Undo skips the gate: a lapsed subscription must not keep a removed team's cards away.
  notify({ message, action: { label: 'Undo', run: () => store(after, before, directoryBefore) } });
}
