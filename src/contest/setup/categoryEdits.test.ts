import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, scoredContest, unscoredContest } from '../../../testing/contests';
import { setRuling } from '../cards/rulings';
import { entryOf } from '../entries';
import { gapsOf, statusOf } from '../progress';
import type { Contest } from '../types';
import { moveCategory, putCategory, removeCategory } from './categoryEdits';
import { categoryDraft, categoryFormSchema } from './categoryForm';
import { entrantsOf, setEntrants } from './entrants';

const DESSERT = { id: 'dessert', name: 'Dessert', countsForOverall: false };

const names = ({ categories }: Contest) => categories.map(({ name }) => name).join();

test('categories are added, renamed and reordered', () => {
  const added = putCategory(unscoredContest(2), DESSERT);
  const renamed = putCategory(added, { ...DESSERT, name: 'Pie' });
  assert.equal(names(moveCategory(moveCategory(renamed, 4, -1), 0, 1)), 'Ribs,Chicken,Pork,Pie,Brisket');
});

test('a name may not repeat another category, but may keep its own', () => {
  const contest = unscoredContest(1);
  const values = { ...categoryDraft(contest, 'new'), name: ' ribs ' };
  assert.equal(categoryFormSchema(contest, 'new').safeParse(values).success, false);
  assert.equal(categoryFormSchema(contest, contest.categories[1].id).safeParse(values).success, true);
});

test('only the ticked teams owe cards in a side category, and its rulings go when it does', () => {
  const base = putCategory(unscoredContest(3), DESSERT);
  const entrants = [base.teams[1].id];
  const contest = setEntrants(base, DESSERT.id, entrants);
  assert.deepEqual(entrantsOf(contest, DESSERT.id), entrants);
  assert.deepEqual(
    gapsOf(contest)
      .filter((gap) => gap.categoryId === DESSERT.id)
      .map((gap) => gap.teamId),
    entrants,
  );
  assert.equal(statusOf(contest), 'setup');
  assert.equal(removeCategory(contest, DESSERT.id).entries.size, 0);
});

test('ticking teams leaves the penalty of a team that stays in', () => {
  const base = scoredContest(2);
  const ref = boxRef(base, 'Ribs', 101);
  const penalised = setRuling(base, ref, { kind: 'penalty', criteria: ['taste'] });
  assert.equal(entryOf(setEntrants(penalised, ref.categoryId, [ref.teamId]), ref), entryOf(penalised, ref));
});

test('the first card locks the categories', () => {
  const contest = scoredContest(1);
  assert.throws(() => putCategory(contest, DESSERT), /Categories are locked/);
  assert.throws(() => moveCategory(contest, 0, 1), /Categories are locked/);
  assert.throws(() => removeCategory(contest, contest.categories[0].id), /Categories are locked/);
});
