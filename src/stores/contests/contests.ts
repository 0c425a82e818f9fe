import { Refusal, UnsavedInTheWay } from '../../base/refusal';
import { checkChange } from '../../contest/access';
import { setupChanged } from '../../contest/differences';
import { withHistory } from '../../contest/history/history';
import { losesValues } from '../../contest/keying/values';
import { describeUnsaved } from '../../contest/keying/wording';
import { withFreedNumbersRetired } from '../../contest/teams/turnInNumbers';
import type { Contest, Edit, EditContext } from '../../contest/types';
import type { DirectoryTeam } from '../../directory/types';
import { repository } from '../../services/deviceRepository';
import { editContext } from '../../services/editContext';
import { readDraft } from '../keying/drafts';
import { notify } from '../prompts';
import { directoryTeams } from '../teams/directory';
import { accessTo, earnAllowance } from './access';
import { caughtUp, withLatestDetails } from './catchUp';
import { commit, useOpenContest } from './commit';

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

/** No change to the setup may take away the box, the seat or the criterion that a keyed value is waiting under. */
function checkUnsaved(before: Contest, after: Contest): void {
  const draft = setupChanged(before, after) && readDraft(before);
  if (draft && losesValues(after, draft)) throw new UnsavedInTheWay(describeUnsaved(before, draft));
}

/** Checks, logs, stores and publishes an edit to the open contest, or throws with nothing changed. */
export function editContest(edit: Edit, directory?: readonly DirectoryTeam[]): void {
  const before = currentContest();
  const edited = withFreedNumbersRetired(before, edit(before, editContext()));
  const access = accessTo(before.id);
  checkChange(before, edited, access);
  checkUnsaved(before, edited);
  earnAllowance(edited, access);
  store(before, edited, directory);
}

/** Makes a change to the open contest, with an Undo snackbar that lasts until the next. */
export function withUndo(message: string, makeChange: () => void, afterUndo?: () => void): void {
  const [before, directoryBefore] = [currentContest(), directoryTeams()];
  makeChange();
  const after = currentContest();
  const directory = directoryTeams() === directoryBefore ? undefined : directoryBefore;
  const undo = () => {
    // Undo skips the gate: a lapsed subscription must not keep a removed team's cards away.
    store(after, before, directory);
    afterUndo?.();
  };
  notify({ message, action: { label: 'Undo', run: undo } });
}

export const editContestWithUndo = (message: string, edit: Edit, directory?: readonly DirectoryTeam[]): void =>
  withUndo(message, () => editContest(edit, directory));
