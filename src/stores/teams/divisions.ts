import { scoringHasStarted } from '../../contest/progress';
import { assignDivision, divisionsOf, removeDivision, teamsIn } from '../../contest/teams/divisions';
import type { Contest, Division, Edit } from '../../contest/types';
import { effectOfChange } from '../../scoring/ruleChange';
import { editContext } from '../../services/editContext';
import { countOf } from '../../text/wording';
import { currentContest } from '../contests/contests';
import { ask, confirm } from '../prompts';
import { editNotingPrizes } from '../rules/setupEdit';

const movesTeams = (before: Contest, after: Contest) => before.teams !== after.teams;

/** Whether an edit to the divisions may go ahead. Once there are scores, one that moves teams asks first. */
export async function confirmDivisionEdit(edit: Edit): Promise<boolean> {
  const before = currentContest();
  const after = edit(before, editContext());
  if (!scoringHasStarted(before) || !movesTeams(before, after)) return true;
  const { placesMoved } = effectOfChange(before, after);
  const effect =
    placesMoved > 0 ? `${countOf(placesMoved, 'place')} would change.` : 'Places may change as the scores come in.';
  return confirm({
    title: 'Change divisions during scoring?',
    message: `Each division has its own places and champions. ${effect} No score changes.`,
    confirmLabel: 'Change',
  });
}

/** `undoable` is the snackbar's message, for an edit that is not taken back as easily as it was made. */
export async function editDivisions(edit: Edit, undoable?: string): Promise<boolean> {
  if (!(await confirmDivisionEdit(edit))) return false;
  editNotingPrizes(edit, undoable);
  return true;
}

export const askForDivision = (
  title: string,
  divisions = divisionsOf(currentContest()),
): Promise<Division | undefined> =>
  ask({ title, choices: divisions.map((each) => ({ label: each.name, answer: each, tone: 'tonal' as const })) });

export async function askToMoveTeams(teamIds: readonly string[]): Promise<void> {
  const teams = countOf(teamIds.length, 'team');
  const division = await askForDivision(`Move ${teams} to`);
  if (!division) return;
  await editDivisions((contest) => assignDivision(contest, teamIds, division.id), `Moved ${teams} to ${division.name}`);
}

export async function askToRemoveDivision({ id, name }: Division): Promise<void> {
  const others = divisionsOf(currentContest()).filter((each) => each.id !== id);
  const orphans = teamsIn(currentContest(), id).length;
  const teams = countOf(orphans, 'team');
  const needsChoice = orphans > 0 && others.length > 1;
  const heir = needsChoice ? await askForDivision(`Move ${name}’s ${teams} to`, others) : others[0];
  if (needsChoice && !heir) return;
  const moved = heir && orphans > 0 ? ` and moved ${teams} to ${heir.name}` : '';
  await editDivisions((contest) => removeDivision(contest, id, heir?.id), `Removed ${name}${moved}`);
}
