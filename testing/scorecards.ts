import { saveCards } from '../src/contest/cards/cardEdits';
import { rulesOf } from '../src/contest/lookup';
import type { Contest, Scorecard } from '../src/contest/types';
import { cardRef, context, rulesWith, times, unscoredContest, valuesOf } from './contests';
import { withTeamNames } from './reports';

/** It shares only taste with Kansas City's, at another position, and allows the 3 and 4 that those rules do not. */
export const DESSERT: Scorecard = {
  scaleMin: 1,
  scaleMax: 5,
  allowedValues: [1, 2, 3, 4, 5],
  criteria: [
    { key: 'taste', label: 'Taste', weight: 3 },
    { key: 'creativity', label: 'Creativity', weight: 1.5 },
  ],
  judgesPerEntry: 3,
  dropLowest: false,
  tieBreakOrder: ['creativity', 'random'],
};

/** Ash, Birch and Cedar at one table of six, with Ribs under Kansas City rules and Dessert under its own. */
export function unscoredCookOff(): Contest {
  const contest = unscoredContest(3, { rules: rulesWith({ showTieMethod: true }, ['Ribs', 'Dessert']) });
  const [ribs, dessert] = contest.categories;
  const categories = [ribs, { ...dessert, scorecard: DESSERT }];
  return withTeamNames({ ...contest, categories }, ['Ash', 'Birch', 'Cedar']);
}

/** Saves cards in the category's own criteria from seat 1 on. A "-" passes over a seat. */
export function keyed(contest: Contest, category: string, box: number, cards: string): Contest {
  const papers = cards.split(' ').flatMap((card, index) => {
    const ref = cardRef(contest, category, box, index + 1);
    return card === '-' ? [] : { ...ref, values: valuesOf(rulesOf(contest, ref), card) };
  });
  return saveCards(contest, papers, context);
}

/**
 *          Ribs   Dessert: taste × 3 + creativity × 1.5   Overall   Taste overall
 * Ash      160    13 × 3 + 12 × 1.5 = 57                  217       40 + 13
 * Birch    160    12 × 3 + 14 × 1.5 = 57                  217       40 + 12
 * Cedar    180    10 × 3 +  8 × 1.5 = 42                  222       45 + 10
 */
export function scoredCookOff(): Contest {
  const boxes: [string, number, string][] = [
    ['Ribs', 101, times(6, '888')],
    ['Ribs', 102, times(6, '888')],
    ['Ribs', 103, times(6, '999')],
    ['Dessert', 101, '54 44 44'],
    ['Dessert', 102, '- - - 55 45 34'],
    ['Dessert', 103, '33 - 32 - 43'],
  ];
  return boxes.reduce((contest, box) => keyed(contest, ...box), unscoredCookOff());
}
