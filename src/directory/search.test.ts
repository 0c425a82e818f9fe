import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestWith, team } from '../../testing/teams';
import { inNameOrder, searchRoster, searchTeams } from './search';

const TEAMS = [
  team('Bark & Bite', { captainName: 'Joe Peña', address: '12 Oak St, Lenexa' }),
  team('Jalapeño Joe’s', { phone: '+18165550100', email: 'pit.boss@example.com' }),
  team('Joe Smoke', { phone: '+447700900123', notes: 'Lenexa' }),
];
const found = (query: string) => searchTeams(TEAMS, query).map(({ name }) => name);

test('search ignores case, accents and curly quotes', () => {
  assert.deepEqual(found("jalapeno joe's"), ['Jalapeño Joe’s']);
  assert.deepEqual(found('JOES'), ['Jalapeño Joe’s']);
});

test('search covers captain, address, e-mail and phone, however the phone is written', () => {
  assert.deepEqual(found('pena lenexa'), ['Bark & Bite']);
  assert.deepEqual(found('(816) 555-01'), ['Jalapeño Joe’s']);
  assert.deepEqual(found('Pit.Boss@example'), ['Jalapeño Joe’s']);
  assert.deepEqual(found('07700 900123'), ['Joe Smoke']);
});

test('a name that starts with the query comes first, and a captain last', () => {
  assert.deepEqual(found('joe'), ['Joe Smoke', 'Jalapeño Joe’s', 'Bark & Bite']);
});

test('the exact turn-in number comes first', () => {
  const teams = contestWith(...TEAMS).teams.map((each, at) => ({ ...each, turnInNumber: [104, 14, 4][at] }));
  assert.equal(searchRoster(teams, '4').length, 3);
  assert.equal(searchRoster(teams, '4')[0].turnInNumber, 4);
  assert.deepEqual(
    searchRoster([teams[1], { ...teams[0], teamNumber: 77 }], '77').map(({ name }) => name),
    ['Bark & Bite'],
  );
});

test('names sort without regard to accents, and numbers by value', () => {
  const sorted = inNameOrder(['Zed', 'team 10', 'Émber', 'Team 2'].map((name) => team(name)));
  assert.deepEqual(
    sorted.map(({ name }) => name),
    ['Émber', 'Team 2', 'team 10', 'Zed'],
  );
});
