import { Refusal } from '../../base/refusal';
import { withPlanKept } from '../../contest/plan/keepPlan';
import { keepPrizes } from '../../contest/prizes/keepPrizes';
import { withFreedNumbersRetired } from '../../contest/teams/turnInNumbers';
import type { Contest, Edit, EditContext } from '../../contest/types';
import type { DirectoryTeam } from '../../directory/types';
import { repository } from '../../services/deviceRepository';
import { editContext } from '../../services/editContext';
import { withPaperNoted } from '../keying/drafts';
import { notify } from '../prompts';
import { directoryTeams } from '../teams/directory';
import { accessTo, earnAllowance } from './access';
import { caughtUp, withLatestDetails } from './catchUp';
import { commitContest, useOpenContest } from './commit';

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
  const after = withLatestDetails(make(editContext()), directory);
  useOpenContest.setState({ contest: commitContest({ before: null, after, directory }) });
}

/** Puts an edit to the open contest through the gate, or throws with nothing changed. */
export function editContest(edit: Edit, directory?: readonly DirectoryTeam[]): void {
  const [before, context] = [currentContest(), editContext()];
  const edited = keepPrizes(before, withPlanKept(before, edit(before, context)));
  const after = { ...withFreedNumbersRetired(withPaperNoted(before), edited), updatedAt: context.now };
  earnAllowance(after, accessTo(before.id));
  commitContest({ before, after, directory });
}

/** Makes a change to the open contest, with an Undo snackbar that lasts until the next. */
export function withUndo(message: string, makeChange: () => void, afterUndo?: () => void): void {
  const [before, directoryBefore] = [currentContest(), directoryTeams()];
  makeChange();
  const directory = directoryTeams() === directoryBefore ? undefined : directoryBefore;
  const undo = () => {
    commitContest({
      before: currentContest(),
      after: { ...before, updatedAt: editContext().now },
      bringsBack: true,
      directory,
    });
    afterUndo?.();
  };
  notify({ message, action: { label: 'Undo', run: undo } });
}

export const editContestWithUndo = (message: string, edit: Edit, directory?: readonly DirectoryTeam[]): void =>
  withUndo(message, () => editContest(edit, directory));
