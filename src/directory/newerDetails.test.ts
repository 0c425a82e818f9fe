import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestWith, record, team } from '../../testing/teams';
import type { Contest } from '../contest/types';
import { describeNewerDetails, describeReach } from './detailsWording';
import { mergeRecords } from './edits';
import { linkToDirectory } from './link';
import { catchUp, declineNewerDetails, takeNewerDetails } from './newerDetails';
import { revised } from './records';

const noonOn = (day: number) => new Date(2027, 4, day, 12).toISOString();
const [BEFORE, ON_THE_DAY, AFTER] = [14, 15, 16].map(noonOn);
const PHONE = { phone: '+18165550100' };

const contest = { ...contestWith(team('Hogs')), updatedAt: noonOn(1) };
const hogs = record('t1', 'Hogs');
const shown = ({ teams: [{ name, phone }] }: Contest) => [name, phone];

test('the day of the edit decides whether it reaches a contest, not the day that the contest is next opened', () => {
  const renamedOn = (at: string) => shown(catchUp(contest, [revised(hogs, { name: 'Wild Hogs' }, at)], AFTER))[0];
  assert.deepEqual([BEFORE, ON_THE_DAY, AFTER].map(renamedOn), ['Wild Hogs', 'Wild Hogs', 'Hogs']);
  const both = [revised(revised(hogs, PHONE, BEFORE), { name: 'Wild Hogs' }, AFTER)];
  const caughtUp = catchUp(contest, both, AFTER);
  assert.deepEqual(shown(caughtUp), ['Hogs', PHONE.phone]);
  assert.deepEqual(shown(takeNewerDetails(caughtUp, both)), ['Wild Hogs', PHONE.phone]);
});

test('a name that a file corrected outlasts later edits to other details, and a merge', () => {
  const file = { ...contestWith(team('Hawgs')), updatedAt: noonOn(10) };
  const dated = revised(hogs, { name: 'Hogs' }, noonOn(5));
  const undated = { ...hogs, revision: 3 };
  for (const known of [hogs, dated, undated]) {
    const { contest: replaced } = linkToDirectory(file, [known], 'US');
    assert.deepEqual(shown(catchUp(replaced, [revised(known, PHONE, BEFORE)], BEFORE)), ['Hawgs', PHONE.phone]);
    const duplicate = { ...record('d', 'The Hogs', PHONE), revision: 7 };
    const merged = mergeRecords([known, duplicate], known, duplicate, BEFORE);
    assert.deepEqual(shown(catchUp(replaced, merged, BEFORE)), ['Hawgs', PHONE.phone]);
    assert.equal(shown(catchUp(replaced, [revised(known, { name: 'Boars' }, BEFORE)], BEFORE))[0], 'Boars');
  }
});

test('a file from before a correction does not bring the old name back', () => {
  const { contest: replaced, directory } = linkToDirectory(
    contest,
    [revised(hogs, { name: 'Wild Hogs' }, BEFORE)],
    'US',
  );
  assert.equal(shown(catchUp(replaced, directory, BEFORE))[0], 'Wild Hogs');
});

test('an older directory takes nothing back', () => {
  const first = revised(hogs, { name: 'Boars' }, noonOn(2));
  const caughtUp = {
    ...catchUp(contest, [revised(first, { name: 'Wild Hogs' }, noonOn(3))], BEFORE),
    updatedAt: noonOn(4),
  };
  for (const older of [hogs, first]) assert.equal(catchUp(caughtUp, [older], BEFORE), caughtUp);
});

test('an undated edit, as earlier versions stored them, reaches a coming contest and leaves a past one alone', () => {
  const directory = [{ ...hogs, name: 'Wild Hogs', revision: 1 }];
  assert.equal(shown(catchUp(contest, directory, BEFORE))[0], 'Wild Hogs');
  assert.equal(catchUp(contest, directory, AFTER), contest);
});

test('declined details stay away when later edits arrive, and are still on offer', () => {
  const renamed = revised(hogs, { name: 'Wild Hogs' }, BEFORE);
  const declined = declineNewerDetails(contest, [renamed]);
  assert.equal(catchUp(declined, [renamed], BEFORE), declined);
  const directory = [revised(renamed, PHONE, BEFORE)];
  const caughtUp = { ...catchUp(declined, directory, BEFORE), updatedAt: AFTER };
  assert.deepEqual(shown(caughtUp), ['Hogs', PHONE.phone]);
  assert.deepEqual(describeNewerDetails(caughtUp, directory, 'US'), ['Hogs\nName: “Hogs” to “Wild Hogs”']);
});

test('the form names the contests that an edit reaches, and those that it does not', () => {
  assert.equal(describeReach([], []), 'Changes are saved in the directory.');
  assert.equal(
    describeReach(['this contest', 'Fall Fire'], ['2026', '2025', '2024', '2023']),
    'Changes are saved in the directory, and in this contest and Fall Fire. Past and final contests stay as they are: 2026, 2025 and 2 more contests.',
  );
});
