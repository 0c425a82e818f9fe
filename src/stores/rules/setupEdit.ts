import type { Edit } from '../../contest/types';
import { editContest, editContestWithUndo } from '../contests/contests';
import { prizeNote } from '../prizes/prizes';

/** Edits the categories or divisions. There is an Undo where `undoable` gives its message, or prize money is touched. */
export function editNotingPrizes(edit: Edit, undoable?: string): void {
  const message = [undoable, prizeNote(edit)].filter(Boolean).join('. ');
  if (message) editContestWithUndo(message, edit);
  else editContest(edit);
}
