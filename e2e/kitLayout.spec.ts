import { expect, test } from '@playwright/test';

import { partsOf } from '../src/contest/kit/parts';
import { planTables } from '../src/contest/plan/planTables';
import type { Contest } from '../src/contest/types';
import { kitReport, takesStock } from '../src/reports/kit/kitReport';
import { rulesWith, unscoredContest } from '../testing/contests';
import { withWholeKit } from '../testing/kit';
import { fieldOf } from '../testing/plans';
import { A4, criteriaNamed, LETTER, LONGEST_NAMES, withEveryName } from '../testing/reports';
import { overflowing } from './support/layout';

const eightCriteria = criteriaNamed([...LONGEST_NAMES, 'Bark', 'Smoke', 'Overall impression']);
const crowded = unscoredContest(7, {
  rules: rulesWith({ criteria: eightCriteria, judgesPerEntry: 12, tieBreakOrder: [] }, LONGEST_NAMES.slice(0, 2)),
});
const withTeams = (contest: Contest, change: (index: number) => object) => ({
  ...contest,
  teams: contest.teams.map((team, index) => ({ ...team, ...change(index) })),
});

const CASES = {
  '40 teams on several trays a table': withWholeKit(fieldOf(40, 3, { counting: 2, divisions: [20, 20] })),
  'one panel and 30 boxes': withWholeKit(fieldOf(30, 1, { counting: 2 })),
  'no plan': crowded,
  'the longest names': withWholeKit(
    withTeams(withEveryName(crowded, LONGEST_NAMES[0]), (at) => ({ site: LONGEST_NAMES[at] })),
  ),
  'numbers of 3 to 15 digits': planTables(
    withTeams(fieldOf(13, 2, { counting: 1 }), (at) => ({ turnInNumber: Number('8'.repeat(at + 3)) })),
  ),
};

for (const [name, contest] of Object.entries(CASES)) {
  test(`the kit fits its pages with ${name}`, async ({ page }) => {
    for (const setting of [LETTER, A4]) {
      for (const part of partsOf(contest)) {
        for (const stock of takesStock(part) ? (['plain', 'adhesive'] as const) : [undefined]) {
          const report = kitReport(contest, setting, { part, stock });
          expect(await overflowing(page, report), `${part}, ${setting.paper.name}, ${stock}`).toEqual([]);
        }
      }
    }
  });
}

test('labels lie where Avery 5163 and L7163 have theirs', async ({ page }) => {
  // In millimetres: the first label's left, top, width and height, and the last one's right and bottom.
  const stocks = [
    { setting: LETTER, count: 10, edges: [3.97, 12.7, 101.6, 50.8, 211.93, 266.7] },
    { setting: A4, count: 14, edges: [4.65, 15.15, 99.1, 38.1, 205.35, 281.85] },
  ];
  for (const { setting, count, edges } of stocks) {
    await overflowing(page, kitReport(unscoredContest(4), setting, { part: 'labels', stock: 'adhesive' }));
    const labels = page.locator('.page').first().locator('.label');
    await expect(labels).toHaveCount(count);
    const [first, last] = [await labels.first().boundingBox(), await labels.last().boundingBox()];
    const measured = [first.x, first.y, first.width, first.height, last.x + last.width, last.y + last.height];
    expect(measured.map((pixels) => (pixels / 96) * 25.4)).toEqual(edges.map((edge) => expect.closeTo(edge, 1)));
  }
});
