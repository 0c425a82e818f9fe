import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { rulesWith, scoredContest } from '../../../testing/contests';
import { withNoTurnIn } from '../../../testing/reports';
import { updateEntry } from '../../contest/entries';
import type { Contest } from '../../contest/types';
import { standingsOf } from '../standings';
import { bestChange } from './bestChange';
import { resultOf } from './team';

function placesOf(contest: Contest, categoryId: string, teamId: string) {
  const { categories, overall } = standingsOf(contest);
  return [categories.find(({ category }) => category.id === categoryId).placings, overall].map(
    (placings) => placings.find((placing) => placing.teamId === teamId).place ?? 0,
  );
}

/** The slow way: change the cards, and rank the whole contest again. */
function placesGained(contest: Contest, categoryId: string, teamId: string, key: string) {
  const stepUp = (value: number) => contest.rules.allowedValues.find((allowed) => allowed > value) ?? value;
  const changed = updateEntry(contest, { categoryId, teamId }, (entry) => ({
    ...entry,
    cards: entry.cards.map((card) => ({ ...card, values: { ...card.values, [key]: stepUp(card.values[key]) } })),
  }));
  const after = placesOf(changed, categoryId, teamId);
  return placesOf(contest, categoryId, teamId).map((place, index) => place - after[index]);
}

test('the one change gains what it says, and no other gains more, even among many ties', () => {
  const defaultCategories = ['Ribs', 'Pork', 'Sauce'].map((name) => ({ name, countsForOverall: name !== 'Sauce' }));
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1, max: 9 }), fc.boolean(), (seed, teams, tieBreakOn) => {
      const rules = rulesWith({ judgesPerEntry: 2, tieBreakOn, defaultCategories });
      const contest = withNoTurnIn(scoredContest(teams, { rules, seed }), 'Pork', 101);
      for (const { id } of contest.teams) {
        const totals = contest.categories.flatMap((category) =>
          rules.criteria.map(({ key }) => placesGained(contest, category.id, id, key).reduce((a, b) => a + b)),
        );
        const change = bestChange(contest, resultOf(contest, id));
        const claimed = [change?.inCategory, change?.overall].map((climb) => (climb ? climb.from - climb.to : 0));
        assert.equal(claimed[0] + claimed[1], Math.max(...totals));
        if (change) assert.deepEqual(claimed, placesGained(contest, change.category.id, id, change.criterion.key));
      }
    }),
    { seed: 5, numRuns: 40 },
  );
});
