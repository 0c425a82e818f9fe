import { Note } from '../../components/Note';
import { hasNamesake } from '../../contest/teams/namesakes';
import type { Contest, ContestTeam } from '../../contest/types';

interface NamesakeNoteProps {
  readonly contest: Contest;
  readonly name: string;
  readonly self?: ContestTeam;
}

export function NamesakeNote({ contest, name, self }: NamesakeNoteProps) {
  if (!hasNamesake(contest.teams, name, self)) return null;
  return (
    <Note tone="warning">
      Another team in this contest has this name. Results tell them apart by captain, or else by a count.
    </Note>
  );
}
