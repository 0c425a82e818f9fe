import { withDivisionsNamed } from '../../contest/teams/divisions';
import { applyPlan } from '../../directory/teamList/plan/apply';
import type { ImportPlan } from '../../directory/teamList/plan/types';
import { describeImport } from '../../directory/teamList/plan/wording';
import { editContext } from '../../services/editContext';
import { currentContest, editContestWithUndo } from '../contests/contests';
import { withPaperNoted } from '../keying/drafts';
import { prizeNote } from '../prizes/prizes';
import { notify } from '../prompts';
import { directoryTeams } from './directory';
import { storeDirectoryWithUndo } from './directoryEdits';

const notifyOfNoChange = () => notify({ message: 'Nothing changed. All of this list was here already.' });

/** The open contest, to make a plan for. */
export const contestToImportInto = () => withPaperNoted(currentContest());

/** What the divisions that a list brings would do to the open contest's prizes, if anything. */
export function prizeWarningFor({ divisions }: ImportPlan): string | undefined {
  const note = prizeNote((contest, context) => withDivisionsNamed(contest, divisions.names, context));
  return note && `Importing this list changes the prizes. ${note}`;
}

export function importIntoDirectory(plan: ImportPlan): void {
  const { directory } = applyPlan(plan, directoryTeams(), editContext());
  if (directory === directoryTeams()) return notifyOfNoChange();
  storeDirectoryWithUndo(describeImport(plan, 'directory'), directory);
}

export function importIntoContest(plan: ImportPlan): void {
  const { directory, edit } = applyPlan(plan, directoryTeams(), editContext());
  const before = contestToImportInto();
  const after = edit(before);
  if (after === before && directory === directoryTeams()) return notifyOfNoChange();
  editContestWithUndo(describeImport(plan, 'contest'), () => after, directory);
}
