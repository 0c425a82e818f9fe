import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { arbitraryContest } from '../../testing/arbitraryContest';
import { seededRandom } from '../../testing/contests';
import { shufflerFrom } from '../../testing/random';
import { entryOf, storedEntries, withEntries } from '../contest/entries';
import { drawFor } from './draw';
import { sumEntry } from './entryScore';
import { standingsOf } from './standings';

const holds = (check) => fc.assert(fc.property(arbitraryContest, fc.nat(), check), { seed: 2027, numRuns: 400 });

const rankingsOf = (contest) => {
  const { gaps, categories, overall } = standingsOf(contest);
  assert.deepEqual(gaps, []);
  return [
    ...categories.map(({ category, placings }) => ({ categoryId: category.id, placings })),
    { categoryId: null, placings: overall },
  ];
};

const sum = (figures) => figures.reduce((a, b) => a + b, 0n);
const firstDifference = (a, b) => a.findIndex((figure, index) => figure !== b[index]);
const isAbove = (a, b) => a[firstDifference(a, b)] > b[firstDifference(a, b)];

/** The rules worked out the slow way, in big integers: an entry's total, then its figure for each tie step. */
function figuresByHand({ cards, rulings: [ruling] }, rules) {
  const keys = rules.criteria.map(({ key }) => key);
  const value = (card, key) => BigInt(ruling?.criteria.includes(key) ? rules.allowedValues[0] : card.values[key]);
  const total = (card) =>
    sum(rules.criteria.map(({ key, weight }) => value(card, key) * BigInt(weight.toFixed(6).replace('.', ''))));
  const dropKey = (card) => [
    total(card),
    ...[...rules.tieBreakOrder.filter((step) => keys.includes(step)), ...keys].map((key) => value(card, key)),
  ];
  const counted = [...cards].sort(
    (a, b) => Number(isAbove(dropKey(a), dropKey(b))) - Number(isAbove(dropKey(b), dropKey(a))),
  );
  const dropped = counted.splice(0, rules.dropLowest ? 1 : 0);
  const summed = rules.tieSumsIncludeDropped ? cards : counted;
  const figure = (step) => {
    if (step === 'dropped') return sum(dropped.map(total));
    return keys.includes(step) ? sum(summed.map((card) => value(card, step))) : 0n;
  };
  return { total: sum(counted.map(total)), figure };
}

const rulesByHand = ({ rules, categories }, categoryId) => ({
  ...rules,
  ...categories.find(({ id }) => id === categoryId)?.scorecard,
});

function placingsByHand(contest, categoryId) {
  const rules = rulesByHand(contest, categoryId);
  const steps = rules.tieBreakOn ? rules.tieBreakOrder : [];
  const categories = contest.categories.filter(({ id, countsForOverall }) =>
    categoryId ? id === categoryId : countsForOverall,
  );
  const teams = contest.teams.flatMap(({ id: teamId }) => {
    const parts = categories
      .map(({ id }) => [entryOf(contest, { categoryId: id, teamId }), rulesByHand(contest, id)])
      .filter(([{ rulings }]) => rulings[0]?.kind !== 'noTurnIn')
      .map(([entry, own]) => figuresByHand(entry, own));
    const figure = (step) =>
      step === 'random' ? drawFor(contest.drawSeed, categoryId)(teamId) : sum(parts.map((part) => part.figure(step)));
    return parts.length > 0 ? [{ teamId, key: [sum(parts.map(({ total }) => total)), ...steps.map(figure)] }] : [];
  });
  const placed = teams
    .map((team) => ({ ...team, place: 1 + teams.filter((other) => isAbove(other.key, team.key)).length }))
    .sort((a, b) => a.place - b.place);
  return placed.map(({ teamId, key, place }) => {
    const level = placed.filter((other) => other.key[0] === key[0]);
    const rival = level.find((other) => other.place > place) ?? level.findLast((other) => other.place < place);
    const shared = level.filter((other) => other.place === place).length > 1;
    return [teamId, Number(key[0]), place, shared, rival && steps[firstDifference(key, rival.key) - 1]];
  });
}

const outcome = ({ teamId, total, place, shared, tie }) => [teamId, total, place, shared, tie?.step];

test('totals, places and tie reasons agree with the rules worked by hand', () =>
  holds((contest) => {
    for (const { categoryId, placings } of rankingsOf(contest)) {
      const expected = placingsByHand(contest, categoryId);
      assert.deepEqual(placings.slice(0, expected.length).map(outcome), expected);
      assert.deepEqual(
        placings.slice(expected.length).map(({ place }) => place),
        Array(contest.teams.length - expected.length).fill(null),
      );
    }
  }));

test('the order of seats, cards and teams changes nothing', () =>
  holds((contest, seed) => {
    const shuffled = shufflerFrom(seededRandom(seed));
    const reseated = storedEntries(contest).map(({ entry, ...ref }) => {
      const judges = shuffled(entry.cards.map(({ judgeId }) => judgeId));
      return {
        ...ref,
        entry: { ...entry, cards: shuffled(entry.cards.map((card, seat) => ({ ...card, judgeId: judges[seat] }))) },
      };
    });
    const outcomes = (each) => rankingsOf(each).map(({ placings }) => placings.map(outcome).sort());
    assert.deepEqual(
      outcomes({ ...withEntries(contest, reseated), teams: shuffled(contest.teams) }),
      outcomes(contest),
    );
  }));

test('raising a score never lowers a total', () =>
  holds((contest, pick) => {
    for (const { categoryId, entry } of storedEntries(contest)) {
      const rules = rulesByHand(contest, categoryId);
      if (!sumEntry(entry, rules)) continue;
      const { key } = rules.criteria[pick % rules.criteria.length];
      const card = entry.cards[pick % entry.cards.length];
      const higher = rules.allowedValues.find((value) => value > card.values[key]) ?? card.values[key];
      const cards = entry.cards.map((each) =>
        each === card ? { ...card, values: { ...card.values, [key]: higher } } : each,
      );
      assert.ok(sumEntry({ ...entry, cards }, rules).total >= sumEntry(entry, rules).total);
    }
  }));
