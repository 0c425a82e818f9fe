import { Note } from '../../components/Note';
import type { Contest } from '../../contest/types';
import { describeReach } from '../../directory/detailsWording';
import { editReaches } from '../../directory/newerDetails';
import type { DirectoryTeam } from '../../directory/types';
import { editContext } from '../../services/editContext';
import { useContestsOf } from '../../stores/teams/teamUsage';

interface ReachNoteProps {
  readonly record: DirectoryTeam;
  /** The contest that the edit is made in, which it reaches whatever its date. */
  readonly madeIn?: Contest;
}

/** Says which contests an edit to a team reaches. */
export function ReachNote({ record, madeIn }: ReachNoteProps) {
  const { now } = editContext();
  const reached = madeIn ? ['this contest'] : [];
  const kept: string[] = [];
  for (const { id, name, date, status } of useContestsOf(record)) {
    if (id !== madeIn?.id) (editReaches({ date, finalized: status === 'final' }, now) ? reached : kept).push(name);
  }
  return <Note>{describeReach(reached, kept)}</Note>;
}
