import { useState } from 'react';

import { Button } from '../../components/Button';
import { teamOf } from '../../contest/lookup';
import { cardCountOf, removeTeam } from '../../contest/teamEdits';
import type { ContestTeam } from '../../contest/types';
import { countOf } from '../../contest/wording';
import { useAttempt } from '../../hooks/useAttempt';
import type { RouteProps } from '../../navigation/routes';
import { currentContest, editContestWithUndo } from '../../stores/contests';
import { confirm } from '../../stores/prompts';
import { editTeam, type NumberedTeam } from '../../stores/teams';
import { TeamForm } from '../directory/TeamForm';
import { formValuesOf } from '../directory/teamFormValues';
import { confirmNumber } from './confirmNumber';
import { NamesakeNote } from './NamesakeNote';

async function confirmRemoval(team: ContestTeam): Promise<boolean> {
  const cards = cardCountOf(currentContest(), team.id);
  if (cards === 0) return true;
  const message = `Its ${countOf(cards, 'card')} will be removed with it, and places may change.`;
  return confirm({ title: `Remove ${team.name}?`, message, confirmLabel: 'Remove', tone: 'danger' });
}

export function EditTeamScreen({ route: { params } }: RouteProps<'EditTeam'>) {
  const attempt = useAttempt();
  // As it stood on opening, since the team may be gone before the screen is.
  const [contest] = useState(currentContest);
  const team = teamOf(contest, params.teamId);

  async function save(edited: NumberedTeam) {
    if (!(await confirmNumber(edited.turnInNumber, team.turnInNumber))) return false;
    editTeam(team, edited);
    return true;
  }

  async function remove(leave: () => void) {
    if (!(await confirmRemoval(team))) return;
    editContestWithUndo(`Removed ${team.name}`, (current) => removeTeam(current, team.id));
    leave();
  }

  return (
    <TeamForm
      title="Edit team"
      subtitle={contest.name}
      help="teams"
      initial={formValuesOf(team, team.turnInNumber)}
      onSave={save}
      underName={({ name }) => <NamesakeNote contest={contest} name={name} self={team} />}
      atEnd={({ leave }) => (
        <Button tone="danger" label="Remove from contest" onPress={() => attempt(() => remove(leave))} />
      )}
    />
  );
}
