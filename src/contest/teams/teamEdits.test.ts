import assert from 'node:assert/strict';
import { test } from 'node:test';

import { context, scoredContest, unscoredContest } from '../../../testing/contests';
import { contestWith, record, team } from '../../../testing/teams';
import { standingsOf } from '../../scoring/standings';
import { contestProgress } from '../progress';
import type { Contest } from '../types';
import { addTeams, cardCountOf, removeTeam, renumberTeam, shuffleNumbers } from './teamEdits';

const numbers = ({ teams }: Contest) => teams.map(({ turnInNumber }) => turnInNumber);
const places = (contest: Contest) =>
  standingsOf(contest).overall.map(({ teamId, place, total }) => [teamId, place, total]);

test('numbers start at 101, and a removal never leads to a second 103', () => {
  const three = addTeams(contestWith(), [record('a', 'A'), record('b', 'B'), record('c', 'C')], context);
  assert.deepEqual(numbers(three), [101, 102, 103]);
  assert.deepEqual(numbers(addTeams(removeTeam(three, 'b'), [record('d', 'D')], context)), [101, 103, 104]);
});

test('a wanted number is granted only where it is free', () => {
  const entrants = [undefined, 101, 150, 150, 7].map((wantedNumber, at) => ({
    ...record(`r${at}`, 'R'),
    wantedNumber,
  }));
  const { teams } = addTeams(contestWith(team('First')), entrants, context);
  assert.deepEqual(
    teams.map(({ id, turnInNumber }) => `${id} ${turnInNumber}`),
    ['r4 7', 't1 101', 'r2 150', 'r0 151', 'r1 152', 'r3 153'],
  );
});

test('a record whose id another team holds gets an id of its own', () => {
  const [held, added] = addTeams(contestWith(team('Imported')), [record('t1', 'Other')], context).teams;
  assert.notEqual(added.id, held.id);
  assert.equal(added.directoryId, 't1');
});

test('the 1,001st team is refused', () => {
  assert.throws(() => addTeams(unscoredContest(1000), [record('x', 'X')], context), /at most 1,000 teams/);
});

test('taking a held number swaps the two, and cards follow the team', () => {
  const contest = scoredContest(3);
  const [first, second, third] = contest.teams.map(({ id }) => id);
  const swapped = renumberTeam(contest, first, 103);
  assert.deepEqual(
    swapped.teams.map(({ id }) => id),
    [third, second, first],
  );
  assert.deepEqual(numbers(swapped), [101, 102, 103]);
  assert.deepEqual(places(swapped), places(contest));
});

test('a shuffle deals the same numbers in the order of the lots, and changes no place', () => {
  const contest = scoredContest(4);
  const lots = ['c', 'a', 'd', 'b'];
  const shuffled = shuffleNumbers(contest, { ...context, newId: () => lots.shift() });
  assert.deepEqual(
    shuffled.teams.map(({ id }) => id),
    [1, 3, 0, 2].map((at) => contest.teams[at].id),
  );
  assert.deepEqual(numbers(shuffled), numbers(contest));
  assert.deepEqual(places(shuffled), places(contest));
});

test('a removed team takes its 24 cards and no others', () => {
  const contest = scoredContest(3);
  const { id } = contest.teams[1];
  assert.equal(cardCountOf(contest, id), 24);
  assert.equal(contestProgress(removeTeam(contest, id)).stored, 48);
});
