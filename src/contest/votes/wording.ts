import { describeBox } from '../entries';
import { categoryOf, takesVotes, teamOf } from '../lookup';
import { distinctName } from '../teams/namesakes';
import type { Contest, EntryRef } from '../types';

/** A box goes by its number and a vote by its team's name, never both: together they would unblind the judging. */
export function describeEntry(contest: Contest, ref: EntryRef): string {
  const category = categoryOf(contest, ref.categoryId);
  if (!takesVotes(category)) return describeBox(contest, ref);
  return `${category.name}, ${distinctName(contest.teams, teamOf(contest, ref.teamId))}`;
}
