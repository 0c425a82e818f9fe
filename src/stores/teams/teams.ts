import { changedFields } from '../../base/lists';
import { findById, teamOf } from '../../contest/lookup';
import { assignDivision, hasDivisions } from '../../contest/teams/divisions';
import { knownKind, NUMBER_KINDS, type NumberKind } from '../../contest/teams/numberRanges';
import { detailsOf, rosterOf } from '../../contest/teams/teamDetails';
import { addTeams, renumberTeam, reviseTeam, setSites, teamNumbered } from '../../contest/teams/teamEdits';
import { nextKnownNumber } from '../../contest/teams/turnInNumbers';
import type { Contest, ContestTeam, Division, Edit, TeamDetails } from '../../contest/types';
import { storedDetails } from '../../directory/details';
import { recordToEnter, withEdits } from '../../directory/edits';
import { recordFor, revised, withRecords } from '../../directory/records';
import type { Directory, DirectoryTeam } from '../../directory/types';
import { editContext } from '../../services/editContext';
import { deviceRegion } from '../../services/locale';
import { countOf } from '../../text/wording';
import { currentContest, editContest, editContestWithUndo } from '../contests/contests';
import { directoryTeams } from './directory';
import { askForDivision, confirmDivisionEdit } from './divisions';
import { confirmNumber } from './turnInNumbers';

/** Adds records of the directory, asking for their division where there are any. Undefined where the user turns back. */
export async function askToEnter(records: readonly DirectoryTeam[]): Promise<{ division?: Division } | undefined> {
  const subject = records.length === 1 ? records[0]?.name : countOf(records.length, 'team');
  const needsOne = hasDivisions(currentContest());
  const division = needsOne ? await askForDivision(`Add ${subject} to`) : undefined;
  if (needsOne && !division) return undefined;
  const entrants = records.map((record) => ({ ...record, divisionId: division?.id }));
  editContest((contest, context) => addTeams(contest, entrants, context));
  return { division };
}

/** What a team has only within a contest. */
export type Participation = Partial<Pick<ContestTeam, NumberKind | 'divisionId' | 'site'>>;

export interface TeamInContest extends Participation {
  readonly details: TeamDetails;
}

interface Renumbering {
  readonly kind: NumberKind;
  readonly held: number;
  readonly wanted: number;
}

function describeRenumbering({ kind, held, wanted }: Renumbering): string | undefined {
  const [team, holder] = [held, wanted].map((number) => teamNumbered(currentContest(), number, kind));
  if (team === holder) return undefined;
  if (team && holder) return `Swapped ${held} and ${wanted}`;
  return holder ? `${holder.name} is now ${held}` : `Changed ${held} to ${wanted}`;
}

/** Stores an edit, with Undo unless the numbers stay as they are. */
function editWithNumbers(renumberings: readonly Renumbering[], edit: Edit, directory?: Directory): void {
  const message = renumberings.flatMap((each) => describeRenumbering(each) ?? []).join('. ');
  if (message) editContestWithUndo(message, edit, directory);
  else editContest(edit, directory);
}

function numberOfNewTeam(team: Participation): Renumbering {
  const [kind, held] = [knownKind(currentContest()), nextKnownNumber(currentContest())];
  return { kind, held, wanted: team[kind] ?? held };
}

export function confirmNewTeam(team: Participation): Promise<boolean> {
  const { kind, held, wanted } = numberOfNewTeam(team);
  return confirmNumber(wanted, held, kind);
}

/** Adds a team to the open contest and to the directory. `picked` is the record that filled the form, if one did. */
export function enterNewTeam(team: TeamInContest, picked?: DirectoryTeam): void {
  const { details, divisionId, site } = team;
  const directory = directoryTeams();
  const record = picked
    ? withEdits(
        recordFor(directory, picked.id) ?? picked,
        storedDetails(picked, deviceRegion),
        details,
        editContext().now,
      )
    : recordToEnter(details, directory, rosterOf(currentContest()), editContext());
  const number = numberOfNewTeam(team);
  const enter: Edit = (contest, context) => {
    const entered = addTeams(contest, [{ ...record, divisionId, site, wantedNumber: number.wanted }], context);
    const added = entered.teams.find(({ id }) => !findById(contest.teams, id));
    // A number that is taken or retired is given only here, where the user has been asked.
    return renumberTeam(entered, added?.id ?? record.id, number.wanted, number.kind);
  };
  editWithNumbers([number], enter, withRecords(directory, [record]));
}

const renumberingsOf = (opened: ContestTeam, edited: Participation): Renumbering[] =>
  NUMBER_KINDS.flatMap((kind) => {
    const [held, wanted] = [teamOf(currentContest(), opened.id)[kind], edited[kind]];
    return held === undefined || wanted === undefined || wanted === opened[kind] ? [] : [{ kind, held, wanted }];
  });

const withDivision = (contest: Contest, opened: ContestTeam, { divisionId }: Participation) =>
  divisionId === undefined || divisionId === opened.divisionId
    ? contest
    : assignDivision(contest, [opened.id], divisionId);

/** Asks about whatever in the edit would change places or disagree with paper. */
export async function confirmTeamEdit(opened: ContestTeam, edited: Participation): Promise<boolean> {
  for (const { kind, held, wanted } of renumberingsOf(opened, edited)) {
    if (!(await confirmNumber(wanted, held, kind))) return false;
  }
  return confirmDivisionEdit((contest) => withDivision(contest, opened, edited));
}

/**
 * Changes a team of the open contest, and its record in the directory with it.
 * `opened` is the team as its form was opened on it. Only what differs from that is written.
 */
export function editTeam(opened: ContestTeam, edited: TeamInContest): void {
  const team = teamOf(currentContest(), opened.id);
  const change = changedFields(storedDetails(opened, deviceRegion), detailsOf(edited.details));
  const linked = recordFor(directoryTeams(), team.directoryId);
  const record = linked && revised(linked, change, editContext().now);
  // A copy that was behind the directory stays behind in its other details.
  const { revision } = record && linked.revision === team.revision ? record : team;
  const { site = opened.site ?? '' } = edited;
  const sites = new Map(site === (opened.site ?? '') ? [] : [[team.id, site]]);
  const renumberings = renumberingsOf(opened, edited);
  const edit: Edit = (contest) =>
    renumberings.reduce(
      (current, { kind, wanted }) => renumberTeam(current, team.id, wanted, kind),
      setSites(withDivision(reviseTeam(contest, team.id, { ...change, revision }), opened, edited), sites),
    );
  editWithNumbers(renumberings, edit, record && withRecords(directoryTeams(), [record]));
}
