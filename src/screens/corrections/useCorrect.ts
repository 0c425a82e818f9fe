import type { Edit } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { editContestWithUndo } from '../../stores/contests/contests';

/** Makes a correction that the snackbar can undo, and says whether it went through. */
export function useCorrect(): (message: string, edit: Edit) => boolean {
  const attempt = useAttempt();
  return (message, edit) => attempt(() => editContestWithUndo(message, edit));
}
