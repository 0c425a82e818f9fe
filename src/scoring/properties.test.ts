import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { arbitraryContest } from '../../testing/arbitraryContest';
import { seededRandom } from '../../testing/contests';
import { shufflerFrom } from '../../testing/random';
import { entryOf, storedEntries, withEntries } from '../contest/entries';
import { readContestFile } from '../contest/file/read';
import { writeContestFile } from '../contest/file/write';
import { formatPoints } from '../contest/points';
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

const digitsOf = (number, decimals) => BigInt(number.toFixed(decimals).replace('.', ''));
const scaleOf = (rules, key) => rules.criteria.find((each) => each.key === key).allowedValues ?? rules.allowedValues;

/** The rules worked out the slow way, in whole ten-millionths: an entry's total, then its figure for each tie step. */
function figuresByHand({ cards, rulings }, rules) {
  const keys = rules.criteria.map(({ key }) => key);
  const penalised = rulings.flatMap(({ criteria = [] }) => criteria);
  const value = (card, key) => digitsOf(penalised.includes(key) ? scaleOf(rules, key)[0] : card.values[key], 1);
  const total = (card) => sum(rules.criteria.map(({ key, weight }) => value(card, key) * digitsOf(weight, 6)));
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

/** The teams that are ranked against one another, in the order that their lists come. */
function fieldsByHand({ categories, divisions, teams }, categoryId) {
  if (!divisions || categories.find(({ id }) => id === categoryId)?.acrossDivisions) return [[null, teams]];
  return divisions.map(({ id }) => [id, teams.filter(({ divisionId }) => divisionId === id)]);
}

function placingsByHand(contest, categoryId, field) {
  const rules = rulesByHand(contest, categoryId);
  const categories = contest.categories.filter(({ id, countsForOverall }) =>
    categoryId ? id === categoryId : countsForOverall,
  );
  const isVote = categories[0]?.kind === 'votes';
  const steps = rules.tieBreakOn && !isVote ? rules.tieBreakOrder : [];
  const teams = field.flatMap(({ id: teamId }) => {
    const parts = categories
      .map(({ id }) => [entryOf(contest, { categoryId: id, teamId }), rulesByHand(contest, id)])
      .filter(([{ rulings }]) => rulings.every(({ kind }) => kind === 'penalty'))
      .map(([entry, own]) => (isVote ? { total: BigInt(entry.count) * 10n } : figuresByHand(entry, own)));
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
    return [teamId, Number(key[0]) / 10, place, shared, rival && steps[firstDifference(key, rival.key) - 1]];
  });
}

const outcome = ({ teamId, total, place, shared, tie }) => [teamId, total, place, shared, tie?.step];

test('totals, places and tie reasons agree with the rules worked by hand, in every division', () => {
  const seen = new Set();
  holds((contest) => {
    for (const { categoryId, placings } of rankingsOf(contest)) {
      const rest = [...placings];
      for (const [divisionId, field] of fieldsByHand(contest, categoryId)) {
        const ranked = rest.splice(0, field.length);
        const expected = placingsByHand(contest, categoryId, field);
        assert.deepEqual(ranked.slice(0, expected.length).map(outcome), expected);
        assert.deepEqual(
          ranked.map((placing) => [placing.divisionId, placing.place === null]),
          field.map((_, index) => [divisionId, index >= expected.length]),
        );
      }
      assert.deepEqual(rest, []);
      for (const { total, tie, absence, divisionId } of placings) {
        for (const met of [absence, tie && divisionId && 'tie in a division', tie && total % 1 && 'tie on a fraction'])
          seen.add(met);
      }
    }
  });
  for (const met of ['noTurnIn', 'disqualified', 'notEntered', 'tie in a division', 'tie on a fraction']) {
    assert.ok(seen.has(met), met);
  }
});

test('a total is shown as its exact value rounded half up', () => {
  const tenMillionths = fc
    .bigInt({ min: 0n, max: 2n * 10n ** 11n })
    .chain((step) => fc.constantFrom(499n, 500n, 501n).map((near) => step * 1000n + near));
  fc.assert(
    fc.property(tenMillionths, (exact) => {
      assert.equal(BigInt(formatPoints(Number(exact) / 10).replace('.', '')), (exact + 500n) / 1000n);
    }),
    { seed: 2027 },
  );
});

test('every such contest comes back from its own file with the same setup and standings', () =>
  holds((contest) => {
    const read = readContestFile(Buffer.from(writeContestFile(contest)));
    assert.deepEqual([read.rules, read.categories], [contest.rules, contest.categories]);
    assert.deepEqual(standingsOf(read), standingsOf(contest));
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
      const higher = scaleOf(rules, key).find((value) => value > card.values[key]) ?? card.values[key];
      const cards = entry.cards.map((each) =>
        each === card ? { ...card, values: { ...card.values, [key]: higher } } : each,
      );
      assert.ok(sumEntry({ ...entry, cards }, rules).total >= sumEntry(entry, rules).total);
    }
  }));
