import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestWith, team } from '../../../testing/teams';
import type { Contest } from '../types';
import { distinctName, listedName } from './namesakes';
import { renumberTeam } from './teamEdits';

const names = ({ teams }: Contest, nameOf = distinctName) => teams.map((each) => nameOf(teams, each));

test('namesakes are told apart by their captains, and otherwise by a count', () => {
  const pat = { captainName: 'Pat Lee' };
  const contest = contestWith(team('Ember', pat), team('Joe’s', pat), team("joe's"), team('Joe’s'));
  assert.deepEqual(names(contest), ['Ember', 'Joe’s (Pat Lee)', "joe's (no. 1)", 'Joe’s (no. 2)']);
  assert.deepEqual(names(contest, listedName), ['Ember', 'Joe’s', "joe's (no. 1)", 'Joe’s (no. 2)']);
  assert.deepEqual(names(contestWith(team('Hogs', pat), team('Hogs', pat))), [
    'Hogs (Pat Lee, no. 1)',
    'Hogs (Pat Lee, no. 2)',
  ]);
});

test('the count stays with the team when the numbers change', () => {
  const swapped = renumberTeam(contestWith(team('Hogs'), team('Hogs')), 't1', 102);
  assert.deepEqual(names(swapped), ['Hogs (no. 2)', 'Hogs (no. 1)']);
});
