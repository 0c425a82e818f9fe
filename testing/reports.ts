import { setRuling } from '../src/contest/cards/rulings';
import type { Contest } from '../src/contest/types';
import type { Report } from '../src/reports/layout/report';
import { paperFor } from '../src/reports/paper';
import { boxRef, context, rulesWith, scoredContest } from './contests';

export const LETTER = { now: context.now, locale: 'en-US', paper: paperFor('US') };
export const A4 = { now: context.now, locale: 'en-GB', paper: paperFor('GB') };

export const htmlOf = ({ pages }: Pick<Report, 'pages'>) => pages.map((draw) => draw()).join('');

/** A report's words, with a space wherever a tag was. */
export const textOf = (report: Pick<Report, 'pages'>) => htmlOf(report).replace(/(<[^>]*>\s*)+/g, ' ');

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

/** On every criterion, unless some are named. */
export const withPenalty = (contest: Contest, category: string, box: number, criteria?: string[]): Contest =>
  setRuling(contest, boxRef(contest, category, box), {
    kind: 'penalty',
    criteria: criteria ?? contest.rules.criteria.map(({ key }) => key),
  });

/** Every category is a side category. */
export const withNoOverall = (contest: Contest): Contest => ({
  ...contest,
  categories: contest.categories.map((category) => ({ ...category, countsForOverall: false })),
});

/** Puts the text in the name of the contest and of each category, criterion, team and judge. */
export function withEveryName(contest: Contest, name: string): Contest {
  const named = <Item>(items: readonly Item[]) =>
    items.map((item, index) => ({ ...item, name: name + 'x'.repeat(index) }));
  const criteria = contest.rules.criteria.map((criterion) => ({ ...criterion, label: name }));
  const [categories, teams, judges] = [named(contest.categories), named(contest.teams), named(contest.judges)];
  return { ...contest, name, categories, teams, judges, rules: { ...contest.rules, criteria } };
}

export const LONGEST_NAMES = [
  'W'.repeat(80),
  'Smokestack'.repeat(8),
  'The Greater Low Country Whole Hog Preservation and Appreciation Society of Macon',
  '🔥'.repeat(40),
  'Ш'.repeat(80),
];

/** The ceremony's choices that call so many places in every list. */
export const calledTo = ({ categories }: Contest, places: number) => ({
  order: [],
  depths: [null, ...categories.map(({ id }) => id)].map((categoryId) => ({ categoryId, places })),
});

/** The four meats, and side categories that do not count overall. */
export function withSides(teams: number, sides: string[]): Contest {
  const { defaultCategories } = rulesWith({});
  const all = [...defaultCategories, ...sides.map((name) => ({ name, countsForOverall: false }))];
  return scoredContest(teams, { rules: rulesWith({ defaultCategories: all, showTieMethod: true }) });
}

/** A PNG of one pixel. */
export const LOGO =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
