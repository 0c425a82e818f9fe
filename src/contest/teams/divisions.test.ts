import assert from 'node:assert/strict';
import { test } from 'node:test';

import { context } from '../../../testing/contests';
import { contestWith, record, team } from '../../../testing/teams';
import { divisionOf } from '../lookup';
import type { Contest } from '../types';
import {
  addDivision,
  assignDivision,
  divisionNamed,
  moveDivision,
  removeDivision,
  renameDivision,
  withDivisionsNamed,
} from './divisions';
import { addTeams, setSites } from './teamEdits';

const plain = contestWith(team('Ash'), team('Birch'), team('Cedar'));
const divided = withDivisionsNamed(plain, ['Pro', 'Backyard', 'Kids'], context);
const [pro, backyard, kids] = divided.divisions.map(({ id }) => id);
const names = ({ divisions }: Contest) => divisions.map(({ name }) => name);
const membership = (contest: Contest) => contest.teams.map((each) => divisionOf(contest, each)?.name);

test('the first division takes every team, and many move at once', () => {
  assert.deepEqual(membership(divided), ['Pro', 'Pro', 'Pro']);
  assert.deepEqual(membership(assignDivision(divided, ['t1', 't3'], kids)), ['Kids', 'Pro', 'Kids']);
  assert.equal(assignDivision(divided, ['t1'], pro), divided);
  assert.throws(() => assignDivision(divided, ['t1'], 'gone'), /Choose a division/);
});

test('a name is found whatever its case and spacing, and is never given twice', () => {
  const found = withDivisionsNamed(divided, ['back yard', ' ', 'PRO', 'Masters', 'masters'], context);
  assert.deepEqual(names(found), ['Pro', 'Backyard', 'Kids', 'Masters']);
  assert.equal(divisionNamed(found, 'Back Yard').id, backyard);
  assert.throws(() => addDivision(divided, ' pro ', context), /Another division has this name/);
  assert.throws(() => renameDivision(divided, kids, 'Pro'), /Another division has this name/);
  assert.throws(() => addDivision(divided, ' ', context), /Enter a name/);
  assert.deepEqual(names(moveDivision(renameDivision(divided, pro, 'PRO'), 0, 1)), ['Backyard', 'PRO', 'Kids']);
  const tooMany = Array.from({ length: 21 }, (_, index) => `Heat ${index}`);
  assert.throws(() => withDivisionsNamed(plain, tooMany, context), /at most 20 divisions/);
});

test('a removed division hands its teams on, and removing the last leaves no trace', () => {
  assert.deepEqual(membership(removeDivision(divided, pro, kids)), ['Kids', 'Kids', 'Kids']);
  assert.deepEqual(membership(removeDivision(divided, pro)), ['Backyard', 'Backyard', 'Backyard']);
  assert.deepEqual(
    [pro, backyard, kids].reduce((contest, id) => removeDivision(contest, id), divided),
    plain,
  );
});

test('a team is added only to a division that exists, with its site', () => {
  const late = record('late', 'Late');
  assert.throws(() => addTeams(divided, [late], context), /Late is in none of this contest's divisions/);
  assert.throws(() => addTeams(plain, [{ ...late, divisionId: pro }], context), /Late is in none/);
  const added = addTeams(divided, [{ ...late, divisionId: kids, site: ' B4 ' }], context);
  assert.deepEqual([membership(added).at(-1), added.teams.at(-1).site], ['Kids', 'B4']);
  const moved = setSites(added, new Map(Object.entries({ t1: '7', late: '' })));
  assert.deepEqual(
    moved.teams.map(({ site }) => site),
    ['7', undefined, undefined, undefined],
  );
});
