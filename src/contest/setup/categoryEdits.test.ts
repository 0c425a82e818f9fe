import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, context, scoredContest, unscoredContest } from '../../../testing/contests';
import { setRuling } from '../cards/rulings';
import { BLANK_ENTRY, entryOf, updateEntry } from '../entries';
import { readContestFile } from '../file/read';
import { writeContestFile } from '../file/write';
import { gapsOf, statusOf } from '../progress';
import { BLANK_TEAM } from '../teams/teamDetails';
import { addTeams } from '../teams/teamEdits';
import type { Contest } from '../types';
import { countAllOverall, describeHeld, moveCategory, putCategory, removeCategory } from './categoryEdits';
import { categoryDraft, categoryFormSchema, saveCategory } from './categoryForm';
import { entrantsOf, setEntrants, settledBy } from './entrants';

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

const filledIn = (contest: Contest, id: string, change: object) =>
  saveCategory(contest, categoryFormSchema(contest, id).parse({ ...categoryDraft(contest, id), ...change }));

test('a category that is removed or changes its kind loses what it held, and keeps who stays out', () => {
  const blank = putCategory(unscoredContest(2), DESSERT);
  const [box, out] = [101, 102].map((number) => boxRef(blank, 'Dessert', number));
  const arrived = updateEntry(setEntrants(blank, 'dessert', [box.teamId]), box, (entry) => ({
    ...entry,
    arrivedAt: context.now,
  }));
  const trays = [{ categoryId: 'dessert', table: 1, teamIds: [box.teamId] }];
  const busy = { ...setRuling(arrived, box, { kind: 'penalty', criteria: ['taste'] }), trays };
  assert.equal(describeHeld(busy, 'dessert'), '1 tray and 1 arrival');
  assert.deepEqual(removeCategory(busy, 'dessert').trays, []);

  const voted = filledIn(busy, 'dessert', { takesVotes: true, countsForOverall: true, isTimed: true });
  assert.deepEqual(voted.categories.at(-1), { ...DESSERT, kind: 'votes' });
  assert.deepEqual([voted.trays, entryOf(voted, box), entryOf(voted, out)], [[], BLANK_ENTRY, entryOf(busy, out)]);
  const counted = updateEntry(voted, box, (entry) => ({ ...entry, count: 12 }));
  const judged = filledIn(counted, 'dessert', { takesVotes: false });
  assert.equal(entryOf(judged, box).count, undefined);
  for (const contest of [counted, judged]) readContestFile(Buffer.from(writeContestFile(contest)));
});

test('a category that comes to count overall takes every team, and votes never do', () => {
  const sides = [DESSERT, { id: 'crowd', name: 'Crowd', countsForOverall: false, kind: 'votes' } as const];
  const contest = countAllOverall(setEntrants(sides.reduce(putCategory, unscoredContest(3)), 'dessert', []));
  assert.equal(entrantsOf(contest, 'dessert').length, 3);
  assert.deepEqual(
    contest.categories.slice(-2).map(({ countsForOverall }) => countsForOverall),
    [true, false],
  );
});

test('a later team enters a side category where most teams do', () => {
  const base = putCategory(unscoredContest(3), DESSERT);
  const enters = (entrants: number) => {
    const contest = setEntrants(
      base,
      'dessert',
      base.teams.slice(0, entrants).map(({ id }) => id),
    );
    const added = addTeams(contest, [{ ...BLANK_TEAM, name: 'Late', id: 'late', revision: 0 }], context);
    return entrantsOf(added, 'dessert').includes('late');
  };
  assert.deepEqual([1, 2, 3].map(enters), [false, true, true]);
});

test('a turn-in time can move after the first card, and must be a real one', () => {
  const contest = scoredContest(1);
  const [{ id }] = contest.categories;
  const timed = (time: string, minutesAfter: string) => ({
    isTimed: true,
    turnIn: { time, minutesBefore: '5', minutesAfter },
  });
  assert.deepEqual(filledIn(contest, id, { ...timed('13:30', '10'), name: 'Other' }).categories[0], {
    ...contest.categories[0],
    turnIn: { time: '13:30', minutesBefore: 5, minutesAfter: 10 },
  });
  assert.throws(() => filledIn(contest, id, timed('', '10')), /Enter a real time/);
  assert.throws(() => filledIn(contest, id, timed('13:30', '-1')), /whole number from 0/);
});

test('a scored box cannot be unticked, but one that was ruled Not entered can be ticked back in', () => {
  const contest = scoredContest(1);
  const box = boxRef(contest, 'Ribs', 101);
  assert.equal(settledBy(entryOf(contest, box)), 'already scored');
  assert.equal(settledBy(entryOf(setRuling(contest, box, { kind: 'notEntered' }), box)), undefined);
});
