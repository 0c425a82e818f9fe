import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fieldOf } from '../../../testing/plans';
import { A4, htmlOf, LETTER, textOf, withEveryName, withTeamNames } from '../../../testing/reports';
import { roster } from './roster';

test('the roster is alphabetical, with each team’s details and categories and a place to sign', () => {
  const named = withTeamNames(fieldOf(3, 1, { counting: 1, divisions: [1, 2], sides: [1] }), [
    'Pit 10',
    'élan',
    'Pit 9',
  ]);
  const details = { captainName: 'Pat Lee', phone: '+18165550100', site: 'B4' };
  const contest = { ...named, teams: named.teams.with(0, { ...named.teams[0], ...details }) };
  assert.match(
    textOf(roster(contest, LETTER, 'US')),
    /Team Captain Phone Site Division Categories Signature élan Division 2 Chicken Pit 9 Division 2 Chicken Pit 10 Pat Lee \(816\) 555-0100 B4 Division 1 Chicken, Side 1 Made/,
  );
});

test('columns that are empty for every team are left out, and no page shows a turn-in number', () => {
  const contest = fieldOf(60, 10);
  for (const setting of [LETTER, A4]) {
    const words = textOf(roster(contest, setting, 'US'));
    assert.match(words, /60 teams Team Categories Signature/);
    assert.ok(
      contest.teams.every(({ name, turnInNumber }) => words.includes(name) && !words.includes(`${turnInNumber}`)),
    );
  }
});

test('a long list of categories is summed up, and names stay text', () => {
  assert.match(
    textOf(roster(fieldOf(2, 1, { counting: 15, sides: [1] }), LETTER, 'US')),
    /Crew All Hickory Hogs All but Side 1/,
  );
  assert.doesNotMatch(htmlOf(roster(withEveryName(fieldOf(2, 1), '<img src=x>'), LETTER, 'US')), /<img/);
});
