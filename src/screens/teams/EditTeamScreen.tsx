import { Button } from '../../components/Button';
import { teamOf } from '../../contest/lookup';
import { cardCountOf, removeTeam } from '../../contest/teams/teamEdits';
import type { ContestTeam } from '../../contest/types';
import { recordFor } from '../../directory/records';
import { useAttempt } from '../../hooks/useAttempt';
import { useContestOnArrival } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { currentContest, editContestWithUndo } from '../../stores/contests/contests';
import { confirm } from '../../stores/prompts';
import { useDirectory } from '../../stores/teams/directory';
import { confirmTeamEdit, editTeam, type TeamInContest } from '../../stores/teams/teams';
import { countOf } from '../../text/wording';
import { ReachNote } from '../directory/ReachNote';
import { TeamForm } from '../directory/TeamForm';
import { formValuesOf } from '../directory/teamFormValues';
import { FinalTeam } from './FinalTeam';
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
  const contest = useContestOnArrival();
  const team = teamOf(contest, params.teamId);
  const record = recordFor(useDirectory(), team.directoryId);
  if (contest.finalized) return <FinalTeam contest={contest} team={team} />;

  async function save(edited: TeamInContest) {
    if (!(await confirmTeamEdit(team, edited))) return false;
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
      contest={contest}
      initial={formValuesOf(team)}
      onSave={save}
      underName={({ name }) => (
        <>
          <NamesakeNote contest={contest} name={name} self={team} />
          {record && <ReachNote record={record} madeIn={contest} />}
        </>
      )}
      atEnd={({ leave }) => (
        <Button tone="danger" label="Remove from contest" onPress={() => attempt(() => remove(leave))} />
      )}
    />
  );
}
