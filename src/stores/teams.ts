import { addTeams, type Entrant, renumberTeam, reviseTeam } from '../contest/teamEdits';
import type { Contest, ContestTeam, TeamDetails } from '../contest/types';
import { storedDetails } from '../directory/details';
import { recordToEnter, withChanges } from '../directory/edits';
import { recordFor, withRecords } from '../directory/records';
import { applyPlan, type ImportPlan } from '../directory/teamList/plan';
import type { DirectoryTeam } from '../directory/types';
import { editContext } from '../services/editContext';
import { deviceRegion } from '../services/locale';
import { currentContest, editContest } from './contests';
import { directoryTeams } from './directory';

export const rosterOf = ({ teams }: Pick<Contest, 'teams'>): string[] => teams.map(({ directoryId }) => directoryId);

export const enterTeams = (records: readonly Entrant[]): void =>
  editContest((contest, context) => addTeams(contest, records, context));

export interface NumberedTeam {
  readonly details: TeamDetails;
  readonly turnInNumber: number;
}

/** Adds a team to the open contest and to the directory. `picked` is the record that filled the form, if one did. */
export function enterNewTeam({ details, turnInNumber }: NumberedTeam, picked?: DirectoryTeam): void {
  const directory = directoryTeams();
  const record = picked
    ? withChanges(picked, picked, details)
    : recordToEnter(details, directory, rosterOf(currentContest()), editContext());
  editContest(
    (contest, context) => {
      const entered = addTeams(contest, [record], context);
      // Without a wanted number, the new team comes last.
      return renumberTeam(entered, entered.teams.at(-1)?.id ?? record.id, turnInNumber);
    },
    withRecords(directory, [record]),
  );
}

/** Changes a team of the open contest, and its record in the directory with it. */
export function editTeam(team: ContestTeam, { details, turnInNumber }: NumberedTeam): void {
  const linked = recordFor(directoryTeams(), team.directoryId);
  const record = linked && withChanges(linked, storedDetails(team, deviceRegion), details);
  const { revision } = record ?? team;
  editContest(
    (contest) => renumberTeam(reviseTeam(contest, team.id, details, revision), team.id, turnInNumber),
    record && withRecords(directoryTeams(), [record]),
  );
}

export function importIntoContest(plan: ImportPlan): void {
  const { directory, entrants } = applyPlan(plan, directoryTeams(), editContext());
  editContest((contest, context) => addTeams(contest, entrants, context), directory);
}
