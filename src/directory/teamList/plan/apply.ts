import { changedFields } from '../../../base/lists';
import { Refusal } from '../../../base/refusal';
import { liftRuling, NOT_ENTERED, setRuling } from '../../../contest/cards/rulings';
import { entryOf, isEntered } from '../../../contest/entries';
import { inTurnInOrder } from '../../../contest/lookup';
import { CHOOSE_DIVISION, divisionNamed, withDivisionsNamed } from '../../../contest/teams/divisions';
import { knownKind } from '../../../contest/teams/numberRanges';
import { detailsOf } from '../../../contest/teams/teamDetails';
import { addTeams, type Entrant, removeTeam } from '../../../contest/teams/teamEdits';
import { withFreedNumbersRetired } from '../../../contest/teams/turnInNumbers';
import type { Contest, ContestTeam, EditContext } from '../../../contest/types';
import { countOf } from '../../../text/wording';
import { markedDistinct } from '../../duplicates';
import { newRecord, recordFor, revised, withRecords } from '../../records';
import type { Directory, DirectoryTeam } from '../../types';
import { awaitsDivision } from './divisions';
import type { ImportPlan, PlannedTeam, Values } from './types';
import { acceptedOf, categoryIdIn, detailsIn, NO } from './values';

interface StoredTeam extends PlannedTeam {
  readonly stored: DirectoryTeam;
  readonly values: Values;
}

function storedTeam(team: PlannedTeam, { newId, now }: EditContext): StoredTeam {
  const { record, details, id } = team;
  const values = acceptedOf(team.changes);
  if (!record) return { ...team, values, stored: newRecord(id ?? newId(), details) };
  const stored = revised(record, changedFields(detailsOf(record), details), now);
  return { ...team, values, stored: values.hidden === NO ? { ...stored, hidden: false } : stored };
}

function placeIn(contest: Contest, { division, site }: Values) {
  const divisionId = division && divisionNamed(contest, division)?.id;
  return { ...(divisionId && { divisionId }), ...(site && { site }) };
}

function withUpdates(contest: Contest, teams: readonly StoredTeam[], others: ReadonlyMap<string, Values>): Contest {
  const listed = new Map(teams.map((team) => [team.entered?.id, team]));
  const updated = contest.teams.map((team): ContestTeam => {
    const { values = others.get(team.id) ?? {}, record, stored } = listed.get(team.id) ?? {};
    const change = changedFields(team, {
      ...team,
      ...detailsIn(values),
      ...placeIn(contest, values),
      ...(values.number && { [knownKind(contest)]: Number(values.number) }),
      // A copy that was behind the directory stays behind in its other details.
      ...(record?.revision === team.revision && stored && { revision: stored.revision }),
    });
    return Object.keys(change).length > 0 ? { ...team, ...change } : team;
  });
  return updated.every((team, at) => team === contest.teams[at])
    ? contest
    : { ...contest, teams: inTurnInOrder(updated) };
}

function withCategoriesEntered(contest: Contest, teams: readonly StoredTeam[]): Contest {
  const ids = new Map(contest.teams.map(({ id, directoryId }) => [directoryId, id]));
  let next = contest;
  for (const { entered, stored, changes } of teams) {
    for (const { aspect, after, refused } of changes) {
      const [categoryId, teamId] = [categoryIdIn(aspect), entered?.id ?? ids.get(stored.id)];
      if (refused || !categoryId || !teamId) continue;
      const box = { categoryId, teamId };
      if (after === NO) next = setRuling(next, box, NOT_ENTERED);
      else if (!isEntered(entryOf(next, box))) next = liftRuling(next, box, 'notEntered');
    }
  }
  return next;
}

function intoContest(before: Contest, plan: ImportPlan, teams: readonly StoredTeam[], context: EditContext): Contest {
  const { absent, divisions } = plan;
  if (awaitsDivision(divisions)) {
    throw new Refusal(`${countOf(divisions.teamsWithout, 'team')} would be in no division`, CHOOSE_DIVISION);
  }
  const remaining = absent.reduce((next, { team, dropped }) => (dropped ? removeTeam(next, team.id) : next), before);
  const divided = withDivisionsNamed(withFreedNumbersRetired(before, remaining), divisions.names, context);
  const unplaced = absent.filter(({ team }) => !team.divisionId);
  const updated = withUpdates(
    divided,
    teams,
    new Map(unplaced.map(({ team }) => [team.id, { division: divisions.chosen }])),
  );
  const entrants = teams
    .filter(({ entered }) => !entered)
    .map(({ stored, values }): Entrant => {
      const wantedNumber = values.number ? Number(values.number) : undefined;
      return { ...stored, ...placeIn(divided, values), wantedNumber };
    });
  return withCategoriesEntered(entrants.length > 0 ? addTeams(updated, entrants, context) : updated, teams);
}

/** A new team that has candidates was said to be none of them, so Find duplicates does not ask about the first again. */
function withAnswersKept(teams: readonly StoredTeam[]): StoredTeam[] {
  const ids = new Map<string | number, string>(teams.map(({ row, stored }) => [row.line, stored.id]));
  return teams.map((team) => {
    const other = team.outcome === 'new' ? team.candidates[0]?.match : undefined;
    return other ? { ...team, stored: markedDistinct(team.stored, ids.get(other) ?? String(other)) } : team;
  });
}

/** The directory with the plan stored in it, and the edit that stores it in the contest that it was made for. */
export function applyPlan(plan: ImportPlan, directory: Directory, context: EditContext) {
  const teams = withAnswersKept(plan.teams.map((team) => storedTeam(team, context)));
  const records = teams.filter(({ record }) => !record || recordFor(directory, record.id)).map(({ stored }) => stored);
  return {
    directory: withRecords(directory, records),
    edit: (contest: Contest) => intoContest(contest, plan, teams, context),
  };
}
