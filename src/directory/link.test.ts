import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rulesWith, scoredContest } from '../../testing/contests';
import { contestWith, record, team } from '../../testing/teams';
import type { TeamDetails } from '../contest/types';
import { standingsOf } from '../scoring/standings';
import { mergeRecords, withEdits } from './edits';
import { finishesIn } from './history';
import { linkToDirectory } from './link';
import { catchUp } from './newerDetails';
import { withRecords } from './records';
import type { Directory } from './types';

// Before the contests' day in every time zone.
const now = '2027-05-10T12:00:00.000Z';

const linksOf = (directory: Directory, ...teams: TeamDetails[]) =>
  linkToDirectory(contestWith(...teams), directory, 'US').contest.teams.map(({ directoryId }) => directoryId);

test('a team matches on name and phone, whatever the case, accents, spacing, quotes and phone format', () => {
  const directory = [record('joe', 'Jalapeño Joe’s', { phone: '+18165550100' })];
  assert.deepEqual(linksOf(directory, team(" JALAPENO  joe's", { phone: '(816) 555-0100' })), ['joe']);
  assert.deepEqual(linksOf(directory, team('Jalapeño Joe’s', { phone: '(816) 555-0199' })), ['t1']);
  assert.deepEqual(linksOf(directory, team('Jalapeño Joe’s')), ['t1']);
});

test('two blank phones match only where the captains do not differ', () => {
  const directory = [record('pat', 'Hogs', { captainName: 'Pat Lee' })];
  assert.deepEqual(linksOf(directory, team('Hogs', { captainName: 'pat lee' })), ['pat']);
  assert.deepEqual(linksOf(directory, team('Hogs')), ['pat']);
  assert.deepEqual(linksOf(directory, team('Hogs', { captainName: 'Sam Hill' })), ['t1']);
});

test('two teams of one contest never merge, and an id claims its record first', () => {
  assert.deepEqual(linksOf([], team('Hogs'), team('Hogs')), ['t1', 't2']);
  assert.deepEqual(linksOf([record('t2', 'Hogs')], team('Hogs'), team('Renamed')), ['t1', 't2']);
  const mergedHere = [{ ...record('t2', 'Hogs'), formerIds: ['t1'] }];
  assert.deepEqual(linksOf(mergedHere, team('Hogs'), team('Hogs')), ['t1+', 't2']);
});

test('linking fills the directory’s blanks, overwrites nothing and leaves the contest’s details', () => {
  const imported = team('Old name', { captainName: 'Sam', email: 'sam@example.com' });
  const { contest, directory } = linkToDirectory(
    contestWith(imported),
    [record('t1', 'Hogs', { captainName: 'Pat' })],
    'US',
  );
  assert.deepEqual(directory, [
    {
      ...record('t1', 'Hogs', { captainName: 'Pat', email: 'sam@example.com' }),
      revision: 1,
      edits: { email: { revision: 1 } },
    },
  ]);
  assert.equal(catchUp(contest, directory, now), contest);
  assert.equal(contest.teams[0].name, 'Old name');
});

test('a directory edit reaches a contest unless it is final', () => {
  const { contest, directory } = linkToDirectory(contestWith(team('Hogs')), [], 'US');
  const edited = withRecords(directory, [withEdits(directory[0], directory[0], team('Wild Hogs'), now)]);
  assert.equal(catchUp(contest, edited, now).teams[0].name, 'Wild Hogs');
  assert.equal(catchUp({ ...contest, finalized: true }, edited, now).teams[0].name, 'Hogs');
  assert.equal(catchUp(contest, [], now), contest);
});

test('a merge keeps the history and changes no result', () => {
  const { contest, directory } = linkToDirectory(scoredContest(3), [record('kept', 'Kept')], 'US');
  const [kept, duplicate] = directory;
  const merged = mergeRecords(directory, kept, duplicate, now);
  const caughtUp = catchUp(contest, merged, now);
  assert.equal(merged.length, 3);
  assert.equal(caughtUp.teams[0].name, 'Kept');
  assert.deepEqual(standingsOf(caughtUp), standingsOf(contest));
  assert.deepEqual(finishesIn(caughtUp, merged[0]), finishesIn(contest, duplicate));
  assert.deepEqual(
    finishesIn(caughtUp, merged[0]).map(({ name }) => name),
    ['Overall', 'Chicken', 'Ribs', 'Pork', 'Brisket'],
  );
});

test('with nothing counting overall, the history has the categories alone', () => {
  const rules = rulesWith({ defaultCategories: [{ name: 'Dessert', countsForOverall: false }] });
  const { contest, directory } = linkToDirectory(scoredContest(1, { rules }), [], 'US');
  assert.deepEqual(
    finishesIn(contest, directory[0]).map(({ name, place }) => [name, place]),
    [['Dessert', 1]],
  );
});

test('the directory refuses its 20,001st team', () => {
  const full = Array.from({ length: 20_000 }, (_, at) => record(`r${at}`, `Team ${at}`));
  assert.throws(() => linksOf(full, team('One more')), /at most 20,000 teams/);
});
