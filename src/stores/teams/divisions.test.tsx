import { expect, test } from '@jest/globals';

import { context, unscoredContest } from '../../../testing/contests';
import { countyFair } from '../../../testing/countyFair';
import { answerWith, pressUndo } from '../../../testing/questions';
import { record } from '../../../testing/teams';
import { divisionOf, teamOf } from '../../contest/lookup';
import { withDivisionsNamed } from '../../contest/teams/divisions';
import type { Contest } from '../../contest/types';
import { createContest, currentContest } from '../contests/contests';
import { askToMoveTeams, askToRemoveDivision } from './divisions';
import { askToEnter, confirmTeamEdit, editTeam } from './teams';

const open = (contest: Contest) => createContest(() => ({ ...contest, id: context.newId() }));
const threeDivisions = () => withDivisionsNamed(unscoredContest(2), ['Pro', 'Backyard', 'Kids'], context);
const membership = () => currentContest().teams.map((team) => divisionOf(currentContest(), team).name);

test('a team from the directory is added only once its division is chosen', async () => {
  open(threeDivisions());
  await Promise.all([askToEnter([record('late', 'Late')]), answerWith('Cancel')]);
  expect(membership()).toEqual(['Pro', 'Pro']);
  await Promise.all([askToEnter([record('late', 'Late')]), answerWith('Kids')]);
  expect(membership()).toEqual(['Pro', 'Pro', 'Kids']);
});

test('removing a division asks where its teams go, and can be undone', async () => {
  open(threeDivisions());
  const { divisions } = currentContest();
  await Promise.all([askToRemoveDivision(divisions[0]), answerWith('Kids')]);
  expect(membership()).toEqual(['Kids', 'Kids']);
  pressUndo();
  expect([membership(), currentContest().divisions]).toEqual([['Pro', 'Pro'], divisions]);
});

test('once there are scores, a move says that places change, from the list or from the form', async () => {
  open(countyFair());
  const [ash] = currentContest().teams;
  const move = askToMoveTeams([ash.id]);
  await answerWith('Backyard');
  expect(await answerWith('Cancel')).toMatch(/\d+ places would change/);
  await move;
  expect(membership()[0]).toBe('Pro');

  const edited = { details: ash, divisionId: 'backyard', site: 'B4' };
  expect(await Promise.all([confirmTeamEdit(ash, edited), answerWith('Change')])).toEqual([
    true,
    expect.stringContaining('would change'),
  ]);
  editTeam(ash, edited);
  expect(teamOf(currentContest(), ash.id)).toMatchObject({ divisionId: 'backyard', site: 'B4' });
});
