import { Note } from '../../components/Note';
import type { Contest, ContestTeam } from '../../contest/types';
import { hasNamesake } from '../../directory/search';

interface NamesakeNoteProps {
  readonly contest: Contest;
  readonly name: string;
  readonly self?: ContestTeam;
}

export function NamesakeNote({ contest, name, self }: NamesakeNoteProps) {
  if (!hasNamesake(contest.teams, name, self)) return null;
  return <Note tone="warning">Another team in this contest has this name. The captain will tell them apart.</Note>;
}
