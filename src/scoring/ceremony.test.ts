import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestOf, scoredContest, times } from '../../testing/contests';
import { countyFair } from '../../testing/countyFair';
import { withNoTurnIn, withTeamNames } from '../../testing/reports';
import { withPrizes } from '../contest/prizes/prizes';
import type { Conflict } from '../contest/conflicts/types';
import type { Contest } from '../contest/types';
import { callHeading, prizeCalled } from './callWording';
import { calledDepth, NO_CHOICES, roundsOf, withDepth } from './ceremony';
import { marksUpTo, resume, stepsOf } from './ceremonySteps';
import { nameInResults, rankingTitle } from './placingWording';
import { finishedRankings, rankingsOf, standingsOf } from './standings';

const boxes = (cards: string) => cards.split(' ').map((card) => times(6, card));
const named = (scores: Record<string, string[]>, rules = {}) =>
  withTeamNames(contestOf(scores, rules), ['Ash', 'Birch', 'Cedar', 'Elm']);
const idOf = (contest: Contest, name: string) => contest.categories.find((each) => each.name === name).id;

const script = (contest: Contest, choices = NO_CHOICES) =>
  roundsOf(contest, choices).map(({ ranking, calls }) => {
    const said = calls.map((call) =>
      [
        callHeading(call),
        ...call.placings.map(({ teamId }) => nameInResults(contest, teamId)),
        prizeCalled(call, String),
        call.isPerfect && '★',
      ]
        .filter(Boolean)
        .join(' '),
    );
    return `${rankingTitle(ranking)}: ${said.join(', ')}`;
  });

test('each division counts down, no unplaced team or unpaid count of 0 is called, and overall ends on Reserve and Grand', () => {
  assert.deepEqual(script(countyFair()), [
    'Ribs · Pro: 2nd place Cedar, 1st place Ash',
    'Ribs · Backyard: 2nd place Dogwood, 1st place Birch',
    'Steak · Pro: 3rd place Elm, 2nd place Ash, 1st place Cedar',
    'Steak · Backyard: 2nd place Birch, 1st place Dogwood',
    'Pie: 3rd place Birch, 2nd place Ash, 1st place Dogwood',
    'Crowd · Pro: 3rd place Elm, Tied for 1st place Ash Cedar',
    'Crowd · Backyard: 1st place Dogwood',
    'Overall · Pro: 3rd place Elm, Reserve Champion Ash, Grand Champion Cedar',
    'Overall · Backyard: Reserve Champion Dogwood, Grand Champion Birch',
  ]);
});

test('teams in no division are called first, so that a Grand Champion is last', () => {
  const fair = countyFair();
  const teams = fair.teams.map((team, index) => (index === 4 ? { ...team, divisionId: undefined } : team));
  const overall = script({ ...fair, teams }).slice(-3);
  assert.equal(overall[0], 'Overall · No division: 1st place Elm');
  assert.match(overall[2], /Grand Champion Birch$/);
});

test('the chosen order and depths hold, whatever categories have come or gone since', () => {
  const contest = named({ Ribs: boxes('888 777 666'), Pork: boxes('888 777 666'), Lamb: boxes('888 777 666') });
  const depths = [
    { categoryId: idOf(contest, 'Ribs'), places: 1 },
    { categoryId: idOf(contest, 'Pork'), places: 0 },
    { categoryId: null, places: 0 },
  ];
  assert.deepEqual(script(contest, { order: ['gone', idOf(contest, 'Lamb')], depths }), [
    'Lamb: 3rd place Cedar, 2nd place Birch, 1st place Ash',
    'Ribs: 1st place Ash',
    'Overall: Reserve Champion Birch, Grand Champion Ash',
  ]);
});

test('until a depth is chosen, every paid place is called', () => {
  const field = scoredContest(20);
  const categoryId = idOf(field, 'Ribs');
  const contest = withPrizes(field, [{ categoryId, divisionId: null, cents: Array(15).fill(500) }]);
  assert.deepEqual(
    roundsOf(contest, NO_CHOICES).map(({ calls }) => calls.length),
    [10, 15, 10, 10, 10],
  );
  assert.equal(calledDepth(contest, withDepth(NO_CHOICES, categoryId, 3), categoryId), 3);
});

test('teams that share the last called place are called together, each with its share', () => {
  const level = named({ Ribs: boxes('888 777 777 666') }, { tieBreakOn: false });
  const categoryId = idOf(level, 'Ribs');
  const contest = withPrizes(level, [{ categoryId, divisionId: null, cents: [9000, 2501] }]);
  assert.equal(
    script(contest, withDepth(NO_CHOICES, categoryId, 2))[0],
    'Ribs: Tied for 2nd place Birch Cedar 1250 each, 1st place Ash 9000',
  );
});

test('a perfect score is called out, even where a tie-break left it outside the called places', () => {
  const contest = named({ Ribs: ['999', '888', '777'].map((dropped) => `${times(5, '999')} ${dropped}`) });
  assert.deepEqual(script(contest, withDepth(NO_CHOICES, idOf(contest, 'Ribs'), 1)), [
    'Ribs: Perfect scores Birch Cedar ★, 1st place Ash ★',
    'Overall: 3rd place Cedar ★, Reserve Champion Birch ★, Grand Champion Ash ★',
  ]);
});

test('a shared title is called once, and nothing is called while a card is missing', () => {
  assert.equal(
    script(named({ Ribs: boxes('888 888') }, { tieBreakOn: false }))[1],
    'Overall: Co-Grand Champions Ash Birch',
  );
  assert.deepEqual(script(named({ Ribs: [times(6, '999'), times(5, '999')] })), []);
});

test('a ceremony resumes where it stood, or before the first call that has changed', () => {
  const withRibs = (cards: string) => named({ Ribs: boxes(cards), Pork: boxes('888 777 666') });
  const stepsIn = (contest: Contest, choices = NO_CHOICES) => stepsOf(roundsOf(contest, choices));
  const contest = withRibs('888 777 666');
  const steps = stepsIn(contest);
  steps.forEach((_, position) =>
    assert.deepEqual(resume(steps, marksUpTo(steps, position)), { position, hasMoved: false }),
  );

  // The welcome, Ribs and its three places, Pork and its third place.
  const marks = marksUpTo(steps, 6);
  assert.deepEqual(resume(stepsIn(withRibs('999 777 666')), marks), { position: 6, hasMoved: false });
  assert.deepEqual(resume(stepsIn(withNoTurnIn(contest, 'Pork', 101)), marks), { position: 5, hasMoved: true });
  assert.deepEqual(resume(stepsIn(withRibs('777 888 666')), marks), { position: 2, hasMoved: true });
  const withoutRibs = withDepth(NO_CHOICES, idOf(contest, 'Ribs'), 0);
  assert.deepEqual(resume(stepsIn(contest, withoutRibs), marks), { position: 2, hasMoved: true });
});

test('a finished category ranks as it will in the results, and one with a gap or a conflict does not', () => {
  const fair = countyFair();
  const [ribs, steak, pie, crowd] = fair.categories.map(({ id }) => id);
  const final = (categoryId: string) => rankingsOf(standingsOf(fair)).filter((each) => each.categoryId === categoryId);
  const open = { ...fair, entries: new Map([...fair.entries].filter(([id]) => id !== steak && id !== crowd)) };
  for (const id of [ribs, pie]) assert.deepEqual(finishedRankings(open, id), final(id));
  for (const id of [steak, crowd, 'gone']) assert.deepEqual(finishedRankings(open, id), []);

  const box = { categoryId: ribs, teamId: fair.teams[0].id };
  const conflict = { ...box, kind: 'ruling', changes: [{ ...box, id: 'a', kind: 'ruled' }] } as unknown as Conflict;
  const disputed = { ...fair, conflicts: [conflict] };
  assert.deepEqual(finishedRankings(disputed, ribs), []);
  assert.deepEqual(finishedRankings(disputed, pie), final(pie));
});
