import assert from 'node:assert/strict';
import { test } from 'node:test';

import { context, unscoredContest, withCards } from '../../../testing/contests';
import { withWholeKit } from '../../../testing/kit';
import { fieldOf, ruled } from '../../../testing/plans';
import { record } from '../../../testing/teams';
import { readContestFile } from '../file/read';
import { writeContestFile } from '../file/write';
import { teamOf } from '../lookup';
import { withPlanKept } from '../plan/keepPlan';
import { planTables } from '../plan/planTables';
import { placeOf, traysOf } from '../plan/trays';
import { addTeams, reviseTeam } from '../teams/teamEdits';
import type { Contest } from '../types';
import { itemsOf, KIT_PARTS, type KitPart, partsOf } from './parts';
import { describeReprints, outOfDate, reprintsOf, withPrinted } from './reprints';

const print = (contest: Contest, part: KitPart) => withPrinted(contest, part, itemsOf(contest, part));
const planned = withWholeKit(fieldOf(24, 4));
const printed = KIT_PARTS.reduce(print, planned);
const details = (contest: Contest) => Object.fromEntries(reprintsOf(contest).map(({ part, detail }) => [part, detail]));
const [noShow, itsNeighbour] = traysOf(printed, 'Ribs')[1].teamIds;

test('a contest with no plan and one number a team has only slips, labels and a key', () => {
  assert.deepEqual(partsOf(unscoredContest(5)), ['slips', 'labels', 'key']);
  assert.deepEqual(partsOf(planned), KIT_PARTS);
});

test('nothing is out of date until it is printed and then changed, even after an export', () => {
  assert.equal(describeReprints(planned), undefined);
  assert.equal(describeReprints(printed), undefined);
  assert.equal(describeReprints(readContestFile(new TextEncoder().encode(writeContestFile(printed)))), undefined);
  assert.equal(print(printed, 'slips'), printed);
  assert.deepEqual(details(reviseTeam(printed, noShow, { phone: '+18165550100', revision: 1 })), {});
});

test('paper that shows places fixes their trays, and no others', () => {
  const ribs = itemsOf(planned, 'captains').filter(({ category }) => category.name === 'Ribs');
  const fixed = ({ trays }: Contest) => [
    ...new Set(trays.filter((tray) => tray.printed).map((tray) => tray.categoryId)),
  ];
  assert.deepEqual(fixed(withPrinted(planned, 'captains', ribs)), ['Ribs']);
  for (const part of ['slips', 'desk', 'covers'] as const) assert.equal(fixed(print(planned, part)).length, 4);
  assert.deepEqual(fixed(print(planned, 'labels')), []);
});

test('a no-show names its table’s pages, until they are printed or judged', () => {
  const changed = ruled(printed, 'Ribs', [noShow], 'noTurnIn');
  assert.deepEqual(details(changed), { slips: 'Ribs, table 2', captains: 'Ribs, table 2', desk: 'Ribs' });
  const again = withPrinted(changed, 'slips', outOfDate(changed, 'slips'));
  assert.equal(describeReprints(again), 'Print again: Table captains and Desk list.');
  assert.equal(details({ ...again, entries: printed.entries }).slips, 'Ribs, table 2');
  assert.deepEqual(details(withCards(changed, 'Ribs', teamOf(changed, itsNeighbour).turnInNumber, '999', 2)), {});
  assert.deepEqual(details({ ...changed, finalized: true }), {});
});

test('a late team needs its own labels and one tray’s slips in each category', () => {
  const late = withPlanKept(printed, addTeams(printed, [record('late', 'Late')], context));
  const everyCategory = 'Chicken, Ribs, Pork and Brisket';
  assert.deepEqual(
    outOfDate(late, 'slips').flatMap(({ trays }) => trays),
    late.categories.map(({ id }) => placeOf(late, { categoryId: id, teamId: 'late' }).tray),
  );
  assert.equal(details(late).labels, `${everyCategory}, number 125`);
  assert.equal(details(late).covers, `${everyCategory}, number ${teamOf(late, 'late').turnInNumber}`);
  assert.equal(details(late).key, '');
});

test('blanks are out of date once there is a plan, and a new category is missed only by a whole part', () => {
  assert.match(details(planTables(print(fieldOf(24, 4), 'slips'))).slips, /Brisket, tables 1, 2, 3 and 4$/);
  const withPie = (contest: Contest) => ({
    ...contest,
    categories: [...contest.categories, { id: 'pie', name: 'Pie', countsForOverall: false }],
  });
  assert.equal(details(withPie(printed)).labels, 'Pie, 24 numbers');
  assert.deepEqual(details(withPie(withPrinted(planned, 'labels', itemsOf(planned, 'labels').slice(0, 24)))), {});
});

test('the whole kit of 600 teams is remembered in under 50,000 characters', () => {
  const { kitParts } = KIT_PARTS.reduce(print, withWholeKit(fieldOf(600, 100)));
  assert.ok(JSON.stringify(kitParts).length < 50_000);
});
