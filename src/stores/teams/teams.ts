import { changedFields } from '../../base/lists';
import { teamOf } from '../../contest/lookup';
import { detailsOf, rosterOf } from '../../contest/teams/teamDetails';
import { addTeams, type Entrant, renumberTeam, reviseTeam, teamNumbered } from '../../contest/teams/teamEdits';
import { isRetired, nextTurnInNumber } from '../../contest/teams/turnInNumbers';
import type { Contest, ContestTeam, Edit, TeamDetails } from '../../contest/types';
import { storedDetails } from '../../directory/details';
import { recordToEnter, withEdits } from '../../directory/edits';
import { recordFor, revised, withRecords } from '../../directory/records';
import { applyPlan, type ImportPlan } from '../../directory/teamList/plan';
import type { Directory, DirectoryTeam } from '../../directory/types';
import { editContext } from '../../services/editContext';
import { deviceRegion } from '../../services/locale';
import { currentContest, editContest, editContestWithUndo } from '../contests/contests';
import { inform } from '../prompts';
import { directoryTeams } from './directory';

export const enterTeams = (records: readonly Entrant[]): void =>
  editContest((contest, context) => addTeams(contest, records, context));

export interface NumberedTeam {
  readonly details: TeamDetails;
  readonly turnInNumber: number;
}

/** Stores an edit that gives `wanted` to the team that holds `held`, with Undo unless the numbers stay as they are. */
function editWithNumber(held: number, wanted: number, edit: Edit, directory?: Directory): void {
  const contest = currentContest();
  const [team, holder] = [held, wanted].map((number) => teamNumbered(contest, number));
  if (team === holder) return editContest(edit, directory);
  const message = holder ? `${holder.name} is now ${held}` : `Changed ${held} to ${wanted}`;
  editContestWithUndo(team && holder ? `Swapped ${held} and ${wanted}` : message, edit, directory);
}

/** Adds a team to the open contest and to the directory. `picked` is the record that filled the form, if one did. */
export function enterNewTeam({ details, turnInNumber }: NumberedTeam, picked?: DirectoryTeam): void {
  const directory = directoryTeams();
  const record = picked
    ? withEdits(
        recordFor(directory, picked.id) ?? picked,
        storedDetails(picked, deviceRegion),
        details,
        editContext().now,
      )
    : recordToEnter(details, directory, rosterOf(currentContest()), editContext());
  const enter: Edit = (contest, context) => {
    const entered = addTeams(contest, [record], context);
    // Without a wanted number, the new team comes last.
    return renumberTeam(entered, entered.teams.at(-1)?.id ?? record.id, turnInNumber);
  };
  editWithNumber(nextTurnInNumber(currentContest()), turnInNumber, enter, withRecords(directory, [record]));
}

/**
 * Changes a team of the open contest, and its record in the directory with it.
 * `opened` is the team as its form was opened on it. Only what differs from that is written.
 */
export function editTeam(opened: ContestTeam, { details, turnInNumber }: NumberedTeam): void {
  const team = teamOf(currentContest(), opened.id);
  const change = changedFields(storedDetails(opened, deviceRegion), detailsOf(details));
  const linked = recordFor(directoryTeams(), team.directoryId);
  const record = linked && revised(linked, change, editContext().now);
  // A copy that was behind the directory stays behind in its other details.
  const { revision } = record && linked.revision === team.revision ? record : team;
  const wanted = turnInNumber === opened.turnInNumber ? team.turnInNumber : turnInNumber;
  editWithNumber(
    team.turnInNumber,
    wanted,
    (contest) => renumberTeam(reviseTeam(contest, team.id, { ...change, revision }), team.id, wanted),
    record && withRecords(directoryTeams(), [record]),
  );
}

function warnOfRetiredNumbers(before: Contest, entrants: readonly Entrant[]): void {
  const numbers = new Map(currentContest().teams.map(({ directoryId, turnInNumber }) => [directoryId, turnInNumber]));
  const lines = entrants.flatMap(({ id, name, wantedNumber }) =>
    wantedNumber !== undefined && isRetired(before, wantedNumber)
      ? [`${name} is ${numbers.get(id)}, not ${wantedNumber}.`]
      : [],
  );
  if (lines.length === 0) return;
  const why = 'Boxes and paper cards may still carry a number that another team had. To use it anyway, edit the team.';
  void inform('The list has numbers that were used before', `${why}\n\n${lines.join('\n')}`);
}

export function importIntoContest(plan: ImportPlan): void {
  const before = currentContest();
  const { directory, entrants } = applyPlan(plan, directoryTeams(), editContext());
  editContest((contest, context) => addTeams(contest, entrants, context), directory);
  warnOfRetiredNumbers(before, entrants);
}
