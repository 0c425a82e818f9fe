import assert from 'node:assert/strict';
import { test } from 'node:test';

import { context, testContext, unscoredContest } from '../../../testing/contests';
import { countyFair } from '../../../testing/countyFair';
import { throughFile } from '../../../testing/crew';
import { paying, rankingNamed } from '../../../testing/prizes';
import { blindSetup, underSetup } from '../crew/blindSetup';
import { removeCategory } from '../setup/categoryEdits';
import { runAgain } from '../setup/runAgain';
import { addDivision, removeDivision, withDivisionsNamed } from '../teams/divisions';
import type { Contest } from '../types';
import { keepPrizes } from './keepPrizes';
import { copyTargets, fellowCategories, movePrizes, setCurrency, setPrizes } from './prizeEdits';
import { prizesOf, purseOf, strayPrizes } from './prizes';
import { describePrizeChange, prizeTitle } from './wording';

const listsOf = (contest: Contest) =>
  Object.fromEntries(prizesOf(contest).map((list) => [prizeTitle(contest, list), list.cents]));

const plain = paying(unscoredContest(4), { Overall: [500, 200], Ribs: [100] });
const fair = paying(countyFair(), { 'Overall · Pro': [500], 'Overall · Backyard': [300], Pie: [50, 20] });

test('places after the last that pays are left off, and so is an empty list', () => {
  assert.deepEqual(listsOf(paying(plain, { Overall: [5, 0, 1, 0], Ribs: [0] })), { Overall: [5, 0, 1] });
  assert.ok(!('prizes' in paying(plain, { Overall: [], Ribs: [] })));
});

test('a list is copied to the other meats and divisions, and never to overall or a side category', () => {
  const divided = withDivisionsNamed(unscoredContest(4), ['Pro', 'Backyard'], context);
  const titles = (contest, title, toCategories, toDivisions) =>
    copyTargets(contest, rankingNamed(contest, title), { toCategories, toDivisions }).map((each) =>
      prizeTitle(contest, each),
    );
  assert.deepEqual(titles(divided, 'Ribs · Pro', true, false), [
    'Ribs · Pro',
    'Chicken · Pro',
    'Pork · Pro',
    'Brisket · Pro',
  ]);
  assert.deepEqual(titles(divided, 'Overall · Pro', true, true), ['Overall · Pro', 'Overall · Backyard']);
  assert.equal(titles(divided, 'Ribs · Pro', true, true).length, 8);
  assert.deepEqual(titles(fair, 'Pie', true, true), ['Pie']);
});

test('only the categories that a copy would reach are offered', () => {
  const divided = withDivisionsNamed(unscoredContest(4), ['Pro', 'Backyard'], context);
  const categories = divided.categories.map((each) => ({ ...each, acrossDivisions: each.name === 'Pork' }));
  const mixed = { ...divided, categories };
  const offered = (title: string) => fellowCategories(mixed, rankingNamed(mixed, title)).map(({ name }) => name);
  assert.deepEqual([offered('Ribs · Pro'), offered('Pork')], [['Chicken', 'Brisket'], []]);
});

test('a removed category or division takes its prizes, and says so', () => {
  const withoutRibs = removeCategory(plain, rankingNamed(plain, 'Ribs').categoryId);
  assert.deepEqual(listsOf(keepPrizes(plain, withoutRibs)), { Overall: [500, 200] });
  assert.equal(describePrizeChange(plain, withoutRibs, 'en-US'), 'The purse is $1 smaller.');
  const onlyBackyardPays = paying(fair, { 'Overall · Pro': [] });
  const withoutBackyard = removeDivision(onlyBackyardPays, fair.divisions[1].id);
  assert.deepEqual(listsOf(keepPrizes(onlyBackyardPays, withoutBackyard)), { Pie: [50, 20] });
  assert.equal(keepPrizes(fair, fair), fair);
});

test('the first division takes the field’s prizes, a second gets none, and the last gives them back', () => {
  const added = addDivision(plain, 'Pro', context);
  const one = keepPrizes(plain, added);
  assert.equal(describePrizeChange(plain, added, 'en-US'), 'The prizes now belong to Pro.');
  const two = keepPrizes(one, addDivision(one, 'Backyard', context));
  assert.deepEqual(listsOf(two), { 'Overall · Pro': [500, 200], 'Ribs · Pro': [100] });
  assert.deepEqual(keepPrizes(one, removeDivision(one, one.divisions[0].id)).prizes, plain.prizes);
});

test('money for a ranking that is not made waits in the purse, also through a file, until it is moved', () => {
  const switched = { ...fair, categories: fair.categories.map((each) => ({ ...each, acrossDivisions: false })) };
  assert.match(describePrizeChange(fair, switched, 'en-US'), /^\$0.70 in prizes pays nobody/);
  const read = paying(throughFile(keepPrizes(fair, switched)), { 'Pie · Pro': [1] });
  assert.deepEqual(
    strayPrizes(read).map(({ cents }) => cents),
    [[50, 20]],
  );
  const moved = movePrizes(read, rankingNamed(read, 'Pie'), rankingNamed(read, 'Pie · Pro'));
  assert.deepEqual([listsOf(moved)['Pie · Pro'], strayPrizes(moved), purseOf(moved)], [[51, 20], [], 871]);
  assert.equal(strayPrizes(keepPrizes(plain, withDivisionsNamed(plain, ['A', 'B'], context))).length, 2);
});

test('another currency keeps each figure, or is refused', () => {
  assert.deepEqual(listsOf(setCurrency(plain, 'JPY')), { Overall: [5, 2], Ribs: [1] });
  assert.deepEqual(listsOf(setCurrency(plain, 'KWD')), { Overall: [5000, 2000], Ribs: [1000] });
  assert.throws(() => setCurrency(fair, 'JPY'), { reason: /more decimals/ });
  assert.throws(() => setPrizes(plain, [rankingNamed(plain, 'Ribs')], [1e12]), { reason: /too large/ });
});

test('a file and Run again keep the prizes, the currency and the logo, and a helper is told none', () => {
  const whole = { ...fair, currency: 'EUR', logo: 'data:image/png;base64,iVBORw0KGgoA' };
  const again = runAgain(whole, { name: 'Next year', date: '2028-05-15', withTeams: false }, testContext(7));
  for (const copy of [throughFile(whole), throughFile(again)]) {
    assert.deepEqual([listsOf(copy), copy.currency, copy.logo], [listsOf(fair), 'EUR', whole.logo]);
  }
  assert.doesNotMatch(JSON.stringify(blindSetup(whole)), /prizes|EUR|base64/);
});

test('a setup from another phone leaves no prize for what it removed', () => {
  const theirs = blindSetup(removeCategory(plain, rankingNamed(plain, 'Ribs').categoryId));
  assert.deepEqual(listsOf(throughFile(underSetup(plain, theirs))), { Overall: [500, 200] });
});
