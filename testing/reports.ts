import { setRuling } from '../src/contest/rulings';
import type { Contest } from '../src/contest/types';
import { paperFor } from '../src/reports/paper';
import { boxRef, context, rulesWith, scoredContest } from './contests';

export const LETTER = { now: context.now, locale: 'en-US', paper: paperFor('US') };
export const A4 = { now: context.now, locale: 'en-GB', paper: paperFor('GB') };

export const criteriaNamed = (labels: string[]) =>
  labels.map((label, index) => ({ key: `c${index}`, label, weight: 0.5 + index * 0.2857 }));

const EIGHT = ['Appearance', 'Taste', 'Tenderness', 'Smoke', 'Bark', 'Sauce', 'Moisture', 'Overall impression'];

/** Scored under rules with so many criteria and judges. */
export const contestJudgedOn = (teams: number, criteria: number, judgesPerEntry = 6): Contest =>
  scoredContest(teams, {
    rules: rulesWith({
      criteria: criteriaNamed(EIGHT.slice(0, criteria)),
      judgesPerEntry,
      tieBreakOrder: ['c0', 'dropped', 'random'],
      showTieMethod: true,
    }),
  });

/** Renames the first teams, in turn-in order. */
export const withTeamNames = (contest: Contest, names: string[]): Contest => ({
  ...contest,
  teams: contest.teams.map((team, index) => ({ ...team, name: names[index] ?? team.name })),
});

export const withNoTurnIn = (contest: Contest, category: string, box: number): Contest =>
  setRuling(contest, boxRef(contest, category, box), { kind: 'noTurnIn' });

export const LONGEST_NAMES = [
  'W'.repeat(80),
  'Smokestack'.repeat(8),
  'The Greater Low Country Whole Hog Preservation and Appreciation Society of Macon',
  '🔥'.repeat(40),
  'Ш'.repeat(80),
];
