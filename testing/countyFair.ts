import { saveCards } from '../src/contest/cards/cardEdits';
import { setRuling } from '../src/contest/cards/rulings';
import { updateEntry } from '../src/contest/entries';
import { inheritEntries } from '../src/contest/history/record';
import { rulesOf } from '../src/contest/lookup';
import type { Contest, Ruling, Scorecard } from '../src/contest/types';
import { boxRef, cardRef, context, rulesWith, unscoredContest } from './contests';
import { withTeamNames } from './reports';

const scale = (scaleMin: number, scaleMax: number, perPoint: number) => ({
  scaleMin,
  scaleMax,
  allowedValues: Array.from(
    { length: (scaleMax - scaleMin) * perPoint + 1 },
    (_, step) => (scaleMin * perPoint + step) / perPoint,
  ),
});

const HALF_POINTS: Scorecard = {
  ...scale(5, 10, 2),
  criteria: [
    { key: 'look', label: 'Look', weight: 1 },
    { key: 'taste', label: 'Taste', weight: 2 },
  ],
  judgesPerEntry: 2,
  dropLowest: false,
  tieBreakOrder: ['taste', 'random'],
};

const STEAK: Scorecard = {
  ...HALF_POINTS,
  ...scale(7, 10, 10),
  criteria: [
    { key: 'doneness', label: 'Doneness', weight: 1.1 },
    { key: 'look', label: 'Look', weight: 0.5, allowedValues: [1, 2, 3, 4, 5] },
  ],
  tieBreakOrder: ['doneness'],
};

const PIE: Scorecard = {
  ...scale(0, 100, 1),
  criteria: [{ key: 'crust', label: 'Crust', weight: 1 }],
  judgesPerEntry: 1,
  dropLowest: false,
  tieBreakOrder: [],
};

/** By team, from box 101. A slash parts a card's values, and a space the cards. */
const CARDS = {
  Ribs: ['9/9.5 8.5/9', '10/10 9.5/10', '9.5/9 9/9', '7/7.5 7/7', '10/10 10/10'],
  Steak: ['9.1/4 9.2/4', '8.1/3 8.2/3', '9.9/5 9.7/4', '9.5/5 9.5/5', '7.5/2 7.6/3'],
  Pie: ['85', '70', '', '91', ''],
};

const COUNTS = [1250, 0, 1250, 7, 3];

const RULINGS: [string, number, Ruling][] = [
  ['Ribs', 105, { kind: 'disqualified', reason: 'Foil in the box' }],
  ['Steak', 104, { kind: 'penalty', criteria: ['look'], reason: 'Garnish on the plate' }],
  ['Pie', 103, { kind: 'notEntered' }],
  ['Pie', 105, { kind: 'notEntered' }],
];

function unscoredFair(): Contest {
  const rules = rulesWith({ ...HALF_POINTS, preset: 'custom' }, ['Ribs', 'Steak', 'Pie', 'Crowd']);
  const contest = withTeamNames(unscoredContest(5, { rules, name: 'County Fair' }), [
    'Ash',
    'Birch',
    'Cedar',
    'Dogwood',
    'Elm',
  ]);
  const [ribs, steak, pie, crowd] = contest.categories;
  const divisions = ['Pro', 'Backyard'].map((name) => ({ id: name.toLowerCase(), name }));
  return {
    ...contest,
    divisions,
    teams: contest.teams.map((team, index) => ({ ...team, divisionId: divisions[index % 2].id })),
    categories: [
      ribs,
      { ...steak, scorecard: STEAK },
      { ...pie, scorecard: PIE, countsForOverall: false, acrossDivisions: true },
      { ...crowd, kind: 'votes', countsForOverall: false },
    ],
  };
}

/**
 *                    Ribs: look + 2 × taste     Steak: 1.1 × doneness + look ÷ 2     Overall   Pie   Crowd
 * Pro       Ash      17.5 + 2 × 18.5 = 54.5     1.1 × 18.3 + 4   = 24.13             78.63     85    1,250
 *           Cedar    18.5 + 2 × 18   = 54.5     1.1 × 19.6 + 4.5 = 26.06             80.56           1,250
 *           Elm      disqualified, from 60      1.1 × 15.1 + 2.5 = 19.11             19.11               3
 * Backyard  Birch    19.5 + 2 × 20   = 59.5     1.1 × 16.3 + 3   = 20.93             80.43     70        0
 *           Dogwood  14   + 2 × 14.5 = 43       1.1 × 19   + 1   = 21.90, from 25.9  64.90     91        7
 *
 * Pie and Crowd do not count overall, and Pie is ranked across divisions.
 */
export function countyFair(): Contest {
  const start = unscoredFair();
  const papers = Object.entries(CARDS).flatMap(([category, boxes]) =>
    boxes.flatMap((cards, team) =>
      cards
        .split(' ')
        .filter(Boolean)
        .map((card, seat) => {
          const ref = cardRef(start, category, 101 + team, seat + 1);
          const values = card
            .split('/')
            .map((value, index) => [rulesOf(start, ref).criteria[index].key, Number(value)]);
          return { ...ref, values: Object.fromEntries(values) };
        }),
    ),
  );
  const counted = COUNTS.reduce(
    (contest, count, team) => withCount(contest, 101 + team, count),
    saveCards(start, papers, context),
  );
  return inheritEntries(
    RULINGS.reduce(
      (contest, [category, box, ruling]) => setRuling(contest, boxRef(contest, category, box), ruling),
      counted,
    ),
  );
}

export const withCount = (contest: Contest, box: number, count: number | undefined): Contest =>
  updateEntry(contest, boxRef(contest, 'Crowd', box), (entry) => ({ ...entry, count }));
