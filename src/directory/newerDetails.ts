import { DETAIL_FIELDS } from '../contest/teams/teamDetails';
import type { Contest, ContestTeam, TeamDetails } from '../contest/types';
import { calendarDateOf } from '../text/calendarDate';
import { recordFor, stampsOf } from './records';
import type { Directory, EditStamp } from './types';

/** A detail that was edited in the directory after a contest took its copy of the team. */
interface NewerDetail extends EditStamp {
  readonly field: keyof TeamDetails;
  readonly value: string;
}

/** Detail by detail, so that a new phone number never brings an older name with it. */
export function newerDetails(contest: Contest, team: ContestTeam, directory: Directory): NewerDetail[] {
  const record = recordFor(directory, team.directoryId);
  if (!record) return [];
  const stamps = stampsOf(record);
  const merge = record.id === team.directoryId ? undefined : stamps.merge;
  // A copy from a file has no revision of its own, but the file cannot know of an edit that was made after it.
  const isNewer = ({ revision, at }: EditStamp) =>
    revision > team.revision || (at !== undefined && Date.parse(at) > Date.parse(contest.updatedAt));
  return DETAIL_FIELDS.flatMap((field) => {
    const own = stamps[field];
    const stamp = merge && merge.revision > (own?.revision ?? 0) ? merge : own;
    return stamp && record[field] !== team[field] && isNewer(stamp) ? [{ ...stamp, field, value: record[field] }] : [];
  });
}

type Answer = (team: ContestTeam, details: readonly NewerDetail[]) => ContestTeam;

/** Returns `contest` itself where no team changes. */
function answerNewerDetails(contest: Contest, directory: Directory, answer: Answer): Contest {
  const teams = contest.teams.map((team) => answer(team, newerDetails(contest, team, directory)));
  return teams.every((team, index) => team === contest.teams[index]) ? contest : { ...contest, teams };
}

const latestOf = (details: readonly NewerDetail[]) => Math.max(...details.map(({ revision }) => revision));

function take(team: ContestTeam, details: readonly NewerDetail[]): ContestTeam {
  if (details.length === 0) return team;
  const taken = Object.fromEntries(details.map(({ field, value }) => [field, value]));
  // Past a declined edit, the revision would hide it from the next reopening and from Run again.
  const revision = (team.declinedRevision ?? 0) > team.revision ? team.revision : latestOf(details);
  return { ...team, ...taken, revision };
}

export const takeNewerDetails = (contest: Contest, directory: Directory): Contest =>
  answerNewerDetails(contest, directory, take);

export const declineNewerDetails = (contest: Contest, directory: Directory): Contest =>
  answerNewerDetails(contest, directory, (team, details) =>
    details.length > 0 ? { ...team, declinedRevision: latestOf(details) } : team,
  );

/** An edit reaches the contests that are neither Final nor dated before the day that it is made. */
export const editReaches = ({ date, finalized }: Pick<Contest, 'date' | 'finalized'>, at: string): boolean =>
  !finalized && date >= calendarDateOf(new Date(at));

/** Takes the edits that reach the contest, however long it has been closed. An undated one counts as made `now`. */
export const catchUp = (contest: Contest, directory: Directory, now: string): Contest =>
  answerNewerDetails(contest, directory, (team, details) =>
    take(
      team,
      details.filter(({ revision, at = now }) => revision > (team.declinedRevision ?? 0) && editReaches(contest, at)),
    ),
  );
