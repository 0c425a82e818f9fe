import assert from 'node:assert/strict';
import { test } from 'node:test';

import { context, scoredContest, unscoredContest } from '../../../../testing/contests';
import { choosing, imported, type Listed, rowsOf } from '../../../../testing/listRows';
import { entryOf, isEntered } from '../../../contest/entries';
import { readContestFile } from '../../../contest/file/read';
import { writeContestFile } from '../../../contest/file/write';
import { divisionOf } from '../../../contest/lookup';
import { setDoubleBlind } from '../../../contest/teams/doubleBlind';
import { knownNumber } from '../../../contest/teams/numberRanges';
import type { Contest } from '../../../contest/types';
import { linkToDirectory } from '../../link';
import { revised } from '../../records';
import { planImport } from './plan';

const SAUCE = { id: 'sauce', name: 'Sauce', countsForOverall: false };
const blank = unscoredContest(1);
const EMPTY = { ...blank, teams: [], categories: [...blank.categories, SAUCE] };

const lastYear = (...listed: Listed[]) => imported(rowsOf(...listed), [], { contest: EMPTY });
const numbers = ({ teams }: Contest) => Object.fromEntries(teams.map((team) => [team.name, knownNumber(team)]));
const divisions = (contest: Contest) => contest.teams.map((team) => divisionOf(contest, team)?.name);
const inSauce = (contest: Contest) =>
  contest.teams.map(({ id }) => isEntered(entryOf(contest, { categoryId: SAUCE.id, teamId: id })));

test('a row for a team in the contest updates it there and in the directory', () => {
  const { contest, directory } = lastYear({ name: 'Hogs', captainName: 'Ann Lee', site: 'A1' });
  const after = imported(
    rowsOf({ name: 'Hogs', captainName: 'Ann Lee', phone: '+18165550102', site: 'B2' }),
    directory,
    { contest },
  );
  assert.deepEqual(after.contest.teams, [{ ...contest.teams[0], phone: '+18165550102', site: 'B2', revision: 1 }]);
  assert.equal(after.directory[0].phone, '+18165550102');
});

test('a contest’s copy that is behind takes what the list says, and no more', () => {
  const { contest, directory } = lastYear({ name: 'Hogs', address: 'Old', notes: 'Old' });
  const edited = [revised(directory[0], { address: 'New', notes: 'New' }, context.now)];
  const after = imported(rowsOf({ name: 'Hogs', address: 'New' }), edited, { contest });
  assert.deepEqual([after.outcomes, after.contest.teams], [['updated'], [{ ...contest.teams[0], address: 'New' }]]);
  assert.equal(after.directory, edited);
});

test('a team that the directory never had is updated in the contest alone', () => {
  const contest = unscoredContest(2);
  const after = imported(rowsOf({ name: contest.teams[0].name, address: '1 Elm St' }), [], { contest });
  assert.deepEqual([after.directory, after.contest.teams.length, after.contest.teams[0].address], [[], 2, '1 Elm St']);
});

test('teams that are not on the list stay, unless they are dropped, and a dropped team keeps its record', () => {
  const { contest, directory } = lastYear({ name: 'Hogs' }, { name: 'Pigs' }, { name: 'Boars' });
  const rows = rowsOf({ name: 'Hogs' }, { name: 'Pigs', skipped: 'Cancelled' });
  const kept = imported(rows, directory, { contest });
  assert.equal(kept.contest, contest);
  assert.deepEqual(
    kept.plan.absent.map(({ team, skippedRow }) => [team.name, skippedRow?.reason]),
    [
      ['Pigs', 'Cancelled'],
      ['Boars', undefined],
    ],
  );
  const dropped = new Set(contest.teams.map(({ id }) => id));
  const after = imported(rows, directory, { contest, choices: choosing({}, { dropped }) });
  assert.deepEqual([numbers(after.contest), after.directory], [{ Hogs: 101 }, directory]);
});

test('a dropped team’s number is not given out again once it is on paper', () => {
  const { contest, directory } = linkToDirectory(scoredContest(2), [], 'US');
  const choices = choosing({}, { dropped: new Set([contest.teams[1].id]) });
  const after = imported(rowsOf({ name: 'Late' }, { name: 'Later', wantedNumber: 102 }), directory, {
    contest,
    choices,
  });
  assert.deepEqual(Object.values(numbers(after.contest)), [101, 103, 104]);
});

test('teams may trade numbers, but not take one from a team that stays, nor move once they are on paper', () => {
  const { contest, directory } = lastYear({ name: 'A' }, { name: 'B' }, { name: 'C' });
  const wanting = (wishes: Record<string, number>, into = contest) =>
    imported(rowsOf(...Object.entries(wishes).map(([name, wantedNumber]) => ({ name, wantedNumber }))), directory, {
      contest: into,
    });
  assert.deepEqual(numbers(wanting({ A: 102, B: 7, D: 101 }).contest), { A: 102, B: 7, C: 103, D: 101 });

  const blocked = wanting({ A: 102, B: 103, D: 101 });
  assert.deepEqual(numbers(blocked.contest), { A: 101, B: 102, C: 103, D: 104 });
  assert.deepEqual(blocked.plan.teams[1].warnings, ['It does not get the number 103, since C has it.']);
  assert.deepEqual(numbers(wanting({ A: 7 }, { ...contest, kitPrinted: true }).contest), numbers(contest));

  const blind = setDoubleBlind(contest, true, context);
  const hidden = blind.teams[0].turnInNumber;
  assert.deepEqual(numbers(wanting({ A: 7, B: hidden }, blind).contest), { A: 7, B: 102, C: 103 });
});

test('a list creates divisions, and a team without one waits for a choice', () => {
  const { contest, directory } = lastYear({ name: 'Old' });
  const rows = rowsOf(
    { name: 'A', division: 'Pro' },
    { name: 'B', division: 'Backyard' },
    { name: 'C', division: 'PRO' },
    { name: 'D' },
    { name: 'E' },
  );
  assert.equal(planImport(rows, directory, { contest }).divisions.teamsWithout, 3);
  assert.throws(() => imported(rows, directory, { contest }), /Choose a division/);

  const after = imported(rows, directory, {
    contest,
    choices: choosing({ 6: { division: 'Pro' } }, { division: 'Backyard' }),
  });
  assert.deepEqual(divisions(after.contest), ['Backyard', 'Pro', 'Backyard', 'Pro', 'Backyard', 'Pro']);
  assert.deepEqual(divisions(readContestFile(Buffer.from(writeContestFile(after.contest)))), divisions(after.contest));

  const moved = imported(rowsOf({ name: 'A', division: 'Backyard' }, { name: 'B' }), after.directory, after);
  assert.deepEqual(divisions(moved.contest).slice(1, 3), ['Backyard', 'Backyard']);
  const without = imported(rows, directory, { contest, choices: choosing({}, { createsDivisions: false }) });
  assert.equal(without.contest.divisions, undefined);
});

test('more divisions than a contest can have are left out', () => {
  const { plan, contest } = lastYear(
    ...Array.from({ length: 21 }, (_, at) => ({ name: `T${at}`, division: `D${at}` })),
  );
  assert.deepEqual([plan.divisions.canCreate, contest.divisions, contest.teams.length], [false, undefined, 21]);
});

test('a list ticks side categories both ways, but never takes out a box that has cards', () => {
  const first = lastYear(
    { name: 'A', enters: { sauce: false } },
    { name: 'B', enters: { sauce: true } },
    { name: 'C' },
  );
  assert.deepEqual(inSauce(first.contest), [false, true, true]);
  const rows = rowsOf({ name: 'A', enters: { sauce: true } }, { name: 'B', enters: { sauce: false } });
  assert.deepEqual(inSauce(imported(rows, first.directory, first).contest), [true, false, true]);

  const scored = linkToDirectory(scoredContest(1), [], 'US');
  const [{ name }, { id }] = [scored.contest.teams[0], scored.contest.categories[0]];
  const after = imported(rowsOf({ name, enters: { [id]: false } }), scored.directory, scored);
  assert.equal(after.contest, scored.contest);
  assert.deepEqual(after.plan.teams[0].warnings, ['It stays in Chicken, which has begun for it.']);
});

test('a form sent again can untick a side category, and a teammate’s ticket cannot', () => {
  const withSecond = (captainName: string) => {
    const hogs = { name: 'Hogs', email: 'ann@example.com' };
    return lastYear(
      { ...hogs, captainName: 'Ann Lee', enters: { sauce: true } },
      { ...hogs, captainName, enters: { sauce: false } },
    );
  };
  assert.deepEqual(
    ['Ann Lee', 'Jo Pike'].map((name) => inSauce(withSecond(name).contest)),
    [[false], [true]],
  );
});
