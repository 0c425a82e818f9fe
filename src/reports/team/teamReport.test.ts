import assert from 'node:assert/strict';
import { test } from 'node:test';

import { A4, LETTER, textOf, withPenalty, withSides } from '../../../testing/reports';
import { teamReport, teamsByName } from './teamReport';

test('54 teams take 54 pages with one side category or two, on either paper', () => {
  for (const sides of [['Dessert'], ['Dessert', 'Sausage']]) {
    const contest = withPenalty(withSides(54, sides), 'Ribs', 101, ['taste']);
    for (const setting of [LETTER, A4]) assert.equal(teamReport(contest, setting).pages.length, 54);
  }
});

test('a seventh category is not left alone on the second page', () => {
  const contest = withSides(6, ['Dessert', 'Sausage', 'Turkey']);
  for (const setting of [LETTER, A4]) {
    const { pages } = teamReport(contest, setting, contest.teams[0].id);
    const [first, second, ...others] = pages.map((draw) => draw().match(/class="cards"/g).length);
    assert.ok(first + second === 7 && second > 1 && others.length === 0, `${first} and ${second}`);
    assert.match(textOf({ pages }), /Page 1 of 2 .* Page 2 of 2/);
  }
});

test('one team’s pages are drawn without working out another’s', () => {
  const contest = withSides(6, []);
  const [{ id, name }] = teamsByName(contest);
  const report = teamReport(contest, LETTER, [id, 'a team that cannot be worked out']);
  assert.match(textOf({ pages: report.handouts[0]() }), new RegExp(`${name} .* Page 1 of 1`));
  assert.throws(() => report.pages, /no team/);
});
