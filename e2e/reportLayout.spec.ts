import { expect, test } from '@playwright/test';

import { setRuling } from '../src/contest/cards/rulings';
import { LIMITS } from '../src/contest/limits';
import { setPrizes } from '../src/contest/prizes/prizeEdits';
import { MOST_CENTS, payableRankings } from '../src/contest/prizes/prizes';
import type { Contest } from '../src/contest/types';
import { announcerReport } from '../src/reports/announcer/announcerReport';
import { judgesReport } from '../src/reports/judges/judgesReport';
import { payoutSheet } from '../src/reports/payouts/payoutSheet';
import { teamReport } from '../src/reports/team/teamReport';
import { winnersReport } from '../src/reports/winners/winnersReport';
import { payoutsOf } from '../src/scoring/payouts';
import { boxRef, rulesWith, scoredContest } from '../testing/contests';
import { countyFair, withCount } from '../testing/countyFair';
import {
  A4,
  calledTo,
  contestJudgedOn,
  criteriaNamed,
  LETTER,
  LOGO,
  LONGEST_NAMES,
  withNoOverall,
  withPenalty,
  withSides,
  withTeamNames,
} from '../testing/reports';
import { overflowing } from './support/layout';

// Pages are broken from estimates of text, so each is laid out here with the real font and then measured.

const longNames = (contest: Contest): Contest => ({
  ...withTeamNames(contest, LONGEST_NAMES),
  name: LONGEST_NAMES[0],
  logo: LOGO,
  judges: contest.judges.map((judge, index) => ({ ...judge, name: LONGEST_NAMES[index] ?? '' })),
  prizes: [null, contest.categories[0].id].map((categoryId) => ({
    categoryId,
    divisionId: null,
    cents: [MOST_CENTS, 1],
  })),
});
const longRules = rulesWith({ criteria: criteriaNamed(LONGEST_NAMES), tieBreakOrder: ['c0'] }, LONGEST_NAMES);
const twentyCategories = Array.from({ length: 20 }, (_, index) => `${index + 1} ${'Wings '.repeat(12)}`.trim());

const penalised = (contest: Contest) =>
  contest.categories.reduce((each, { name }) => withPenalty(each, name, 101, ['appearance', 'taste']), contest);

function longestFair(): Contest {
  const fair = withCount(longNames(countyFair()), 101, LIMITS.count);
  const divisions = fair.divisions.map((division, index) => ({ ...division, name: LONGEST_NAMES[index] }));
  const reason = LONGEST_NAMES.join(' ');
  return setRuling({ ...fair, divisions }, boxRef(fair, 'Steak', 102), { kind: 'disqualified', reason });
}

const CASES = [
  { name: '1 team on 1 criterion', contest: contestJudgedOn(1, 1), pagesEach: 1 },
  { name: '30 teams', contest: contestJudgedOn(30, 3), pagesEach: 1 },
  { name: '8 criteria, 12 judges and the longest names', contest: longNames(contestJudgedOn(7, 8, 12)), pagesEach: 1 },
  { name: 'the longest categories and criteria', contest: longNames(scoredContest(5, { rules: longRules })) },
  { name: 'divisions, a vote and mixed scales', contest: countyFair(), pagesEach: 1 },
  { name: 'the longest divisions, reasons and counts', contest: longestFair() },
  { name: 'a penalty in every category', contest: penalised(scoredContest(12)), pagesEach: 1 },
  { name: 'nothing counting overall', contest: withNoOverall(longNames(scoredContest(5))), pagesEach: 1 },
  { name: 'six categories', contest: withSides(12, ['Dessert', 'Sausage']), pagesEach: 1 },
  { name: '20 categories', contest: scoredContest(2, { rules: rulesWith({}, twentyCategories) }) },
];

for (const { name, contest, pagesEach } of CASES) {
  test(`every report fits its pages with ${name}`, async ({ page }) => {
    const paying = setPrizes(contest, payableRankings(contest), [MOST_CENTS, 1]);
    for (const setting of [LETTER, A4]) {
      const teams = teamReport(contest, setting);
      if (pagesEach) expect(teams.pages).toHaveLength(contest.teams.length * pagesEach);
      const reports = [
        teams,
        winnersReport(contest, setting, { cut: null, showsPrizes: true }),
        announcerReport(contest, setting, calledTo(contest, contest.teams.length)),
        judgesReport(contest, setting),
        payoutSheet(paying, payoutsOf(paying), setting),
      ];
      for (const report of reports) expect(await overflowing(page, report), report.title).toEqual([]);
    }
  });
}
