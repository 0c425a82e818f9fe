import { contestOf, EQUAL_WEIGHTS, times } from '../testing/contests';
import { importContest, test, expect } from './support/app';
import { readStandings, reportPdf } from './support/reports';

test('a tie badge names the method and the deciding numbers', async ({ page }) => {
  const contest = contestOf({ Brisket: [times(6, '988'), times(6, '898')] }, { criteria: EQUAL_WEIGHTS });
  await importContest(page, contest);
  expect(await readStandings(page, 'Brisket')).toEqual([
    { place: '1', team: contest.teams[1].name, total: '125.0000', note: 'Tie broken by taste · 45 to 40' },
    { place: '2', team: contest.teams[0].name, total: '125.0000', note: 'Tie broken by taste · 40 to 45' },
  ]);
  const { text } = await reportPdf(page);
  expect(text).toContain(`Grand Champion ${contest.teams[1].name} 125.0000`);
  expect(text).not.toContain('Tie broken');
});
