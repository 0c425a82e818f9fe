// Standings with divisions, a vote and every ruling. The figures are worked out beside `countyFair`.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { setRuling } from '../src/contest/cards/rulings';
import { readContestFile } from '../src/contest/file/read';
import { writeContestFile } from '../src/contest/file/write';
import { finishesIn } from '../src/directory/history';
import { championsAmong, standingsOf } from '../src/scoring/standings';
import { boxRef, rulesWith, scoredContest } from '../testing/contests';
import { countyFair, withCount } from '../testing/countyFair';
import { standingsAsData, standingsAsText } from './standingsOutput';

const fair = countyFair();

const rowsOf = (placings) =>
  placings.map(({ division, place, team, total, tieBrokenBy }) => [division, place, team, total, tieBrokenBy]);

test('tally lists every team, with divisions following one another', () => {
  const file = new TextEncoder().encode(writeContestFile(fair));
  const { gaps, payouts, categories, overall } = standingsAsData(readContestFile(file));
  assert.deepEqual([gaps, payouts], [[], []]);
  assert.deepEqual(rowsOf(overall), [
    ['Pro', 1, 'Cedar', '80.5600', null],
    ['Pro', 2, 'Ash', '78.6300', null],
    ['Pro', 3, 'Elm', '19.1100', null],
    ['Backyard', 1, 'Birch', '80.4300', null],
    ['Backyard', 2, 'Dogwood', '64.9000', null],
  ]);
  assert.deepEqual(Object.fromEntries(categories.map(({ name, placings }) => [name, rowsOf(placings)])), {
    Ribs: [
      ['Pro', 1, 'Ash', '54.5000', 'taste'],
      ['Pro', 2, 'Cedar', '54.5000', 'taste'],
      ['Pro', null, 'Elm', '0.0000', null],
      ['Backyard', 1, 'Birch', '59.5000', null],
      ['Backyard', 2, 'Dogwood', '43.0000', null],
    ],
    Steak: [
      ['Pro', 1, 'Cedar', '26.0600', null],
      ['Pro', 2, 'Ash', '24.1300', null],
      ['Pro', 3, 'Elm', '19.1100', null],
      ['Backyard', 1, 'Dogwood', '21.9000', null],
      ['Backyard', 2, 'Birch', '20.9300', null],
    ],
    Pie: [
      [null, 1, 'Dogwood', '91.0000', null],
      [null, 2, 'Ash', '85.0000', null],
      [null, 3, 'Birch', '70.0000', null],
      [null, null, 'Cedar', '0.0000', null],
      [null, null, 'Elm', '0.0000', null],
    ],
    Crowd: [
      ['Pro', 1, 'Ash', '1250', null],
      ['Pro', 1, 'Cedar', '1250', null],
      ['Pro', 3, 'Elm', '3', null],
      ['Backyard', 1, 'Dogwood', '7', null],
      ['Backyard', 2, 'Birch', '0', null],
    ],
  });
});

test('tally’s table names each division and ruling, and gives no reason', () => {
  const text = standingsAsText(fair);
  assert.match(text, /Ribs · Pro\n.* Ash +\(Tie broken by taste, 18\.5 to 18\)\n.*\n.* Elm +\(Disqualified\)/);
  assert.match(text, /Cedar +\(Not entered\)/);
  assert.match(text, /Crowd · Pro\n +1 +1,250 +#101 Ash +\(Shared place\)/);
  assert.doesNotMatch(text, /Foil|Garnish/);
});

test('a missing count withholds the results, until it is keyed or ruled on', () => {
  const short = withCount(fair, 104, undefined);
  const { gaps, categories, overall } = standingsAsData(short);
  assert.deepEqual([gaps, categories, overall], [[{ category: 'Crowd', turnInNumber: 104, cards: 0 }], [], []]);
  assert.match(standingsAsText(short), /Crowd, #104 Dogwood: No count$/);
  for (const contest of [short, fair]) {
    const ruled = setRuling(contest, boxRef(contest, 'Crowd', 104), { kind: 'disqualified' });
    assert.deepEqual(rowsOf(standingsAsData(ruled).categories[3].placings).slice(3), [
      ['Backyard', 1, 'Birch', '0', null],
      ['Backyard', null, 'Dogwood', '0', null],
    ]);
  }
});

test('a team in no division is ranked apart, and takes no title', () => {
  for (const divisionId of [undefined, 'removed']) {
    const teams = fair.teams.map((team) => (team.name === 'Cedar' ? { ...team, divisionId } : team));
    const contest = { ...fair, teams };
    assert.deepEqual(rowsOf(standingsAsData(contest).overall).at(-1), ['No division', 1, 'Cedar', '80.5600', null]);
    assert.deepEqual(
      championsAmong(standingsOf(contest).overall).map(({ teamId }) => teams.find(({ id }) => id === teamId).name),
      ['Ash', 'Elm', 'Birch', 'Dogwood'],
    );
  }
});

test('a division is ranked as a contest of its teams alone would be, draws included', () => {
  const divisions = ['a', 'b', 'c'].map((id) => ({ id, name: id }));
  const rules = rulesWith({ judgesPerEntry: 2, tieBreakOrder: ['random'] }, ['Ribs', 'Pork']);
  const listsOf = (contest) => {
    const { overall, categories } = standingsOf(contest);
    return [overall, ...categories.map(({ placings }) => placings)];
  };
  fc.assert(
    fc.property(fc.nat(), fc.array(fc.constantFrom('a', 'b', 'c'), { minLength: 1, maxLength: 24 }), (seed, ids) => {
      const scored = scoredContest(ids.length, { rules, seed });
      const teams = scored.teams.map((team, index) => ({ ...team, divisionId: ids[index] }));
      const alone = (list: number) =>
        divisions.flatMap(({ id }) =>
          (listsOf({ ...scored, teams: teams.filter(({ divisionId }) => divisionId === id) })[list] ?? []).map(
            (placing) => ({ ...placing, divisionId: id }),
          ),
        );
      assert.deepEqual(listsOf({ ...scored, divisions, teams }), [0, 1, 2].map(alone));
    }),
    { seed: 2, numRuns: 60 },
  );
});

test('the directory’s history gives places within the division, and leaves out what was not entered', () => {
  const historyOf = (index: number) =>
    finishesIn(fair, { id: fair.teams[index].directoryId, formerIds: [] }).map(({ name, place, note }) => [
      name,
      place,
      note,
    ]);
  assert.deepEqual(historyOf(1), [
    ['Overall · Backyard', 1, 'Grand Champion'],
    ['Ribs · Backyard', 1, null],
    ['Steak · Backyard', 2, null],
    ['Pie', 3, null],
    ['Crowd · Backyard', 2, null],
  ]);
  assert.deepEqual(historyOf(4), [
    ['Overall · Pro', 3, null],
    ['Ribs · Pro', null, 'Disqualified'],
    ['Steak · Pro', 3, null],
    ['Crowd · Pro', 3, null],
  ]);
});
