import assert from 'node:assert/strict';
import { test } from 'node:test';

import { seededRandom, unscoredContest } from '../../../../testing/contests';
import { choosing, imported, type Listed, rowsOf } from '../../../../testing/listRows';
import { record } from '../../../../testing/teams';
import { readContestFile } from '../../../contest/file/read';
import { writeContestFile } from '../../../contest/file/write';
import { DETAIL_FIELDS, detailsOf } from '../../../contest/teams/teamDetails';
import { recordFor } from '../../records';
import { NO_CHOICES } from './choices';
import { planImport } from './plan';
import type { RowChoice } from './types';
import { standingOf } from './values';

const SEEDS = Number(process.env.SEEDS ?? 500);
const blank = unscoredContest(1);
const EMPTY = { ...blank, teams: [], categories: [{ id: 'sauce', name: 'Sauce', countsForOverall: false }] };

/** Few names and contacts, so that rows and records collide in every way. */
function situation(seed: number) {
  const random = seededRandom(seed);
  const pick = <Item>(...items: Item[]) => items[Math.floor(random() * items.length)];
  const some = <Item>(make: (at: number) => Item) => Array.from({ length: pick(0, 1, 2, 4, 7) }, (_, at) => make(at));
  const details = () => ({
    name: pick('Hogs', 'HOGS', 'Pigs', 'The Hogs'),
    captainName: pick('', '', 'Ann Lee', 'Bo Diaz', 'Cy Fox'),
    phone: pick('', '', '+18165550101', '+18165550102', '+18165550103'),
    email: pick('', '', '', 'a@example.com', 'b@example.com'),
    address: pick('', '1 Elm St', '2 Oak St'),
    notes: pick('', '', 'Paid', 'Needs power\nLate', 'Late'),
  });
  const known = some((at) => ({ ...record(`r${at}`, '', details()), hidden: random() < 0.2 }));
  const entering = known.filter(() => random() < 0.5).map((each) => ({ ...detailsOf(each), id: each.id }));
  const { contest, directory } = imported(rowsOf(...entering), known, { contest: EMPTY });
  const rows = rowsOf(
    ...some((): Listed => ({
      ...details(),
      skipped: pick(undefined, undefined, undefined, undefined, 'Cancelled'),
      site: pick(undefined, 'A1', 'B2'),
      division: pick(undefined, 'Pro'),
      wantedNumber: pick(undefined, undefined, 101, 102, 7),
      enters: pick({}, { sauce: true }, { sauce: false }),
    })),
  );
  const choiceFor = ({ candidates }): RowChoice =>
    pick<RowChoice>(
      {},
      { included: pick(true, false) },
      { match: pick(null, ...candidates.map(({ match }) => match)) },
      { refused: [pick(...DETAIL_FIELDS), pick('site', 'number', 'hidden')] },
    );
  const made = planImport(rows, directory, { contest }).rows.map((planned) => [planned.row.line, choiceFor(planned)]);
  const dropped = new Set(contest.teams.filter(() => random() < 0.5).map(({ id }) => id));
  return { rows, directory, contest, choices: choosing(Object.fromEntries(made), { dropped, division: 'Pro' }) };
}

function forEachSeed(check: (given: ReturnType<typeof situation>) => void): void {
  for (let seed = 1; seed <= SEEDS; seed++) {
    try {
      check(situation(seed));
    } catch (cause) {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    }
  }
}

test('importing a list a second time changes nothing', () => {
  forEachSeed(({ rows, directory, contest }) => {
    const choices = { ...NO_CHOICES, division: 'Pro' };
    const first = imported(rows, directory, { contest, choices });
    const second = imported(rows, first.directory, { contest: first.contest, choices });
    assert.deepEqual(second.directory, first.directory);
    assert.deepEqual(second.contest, first.contest);
    assert.ok(second.plan.teams.every(({ outcome }) => outcome === 'unchanged'));
  });
});

test('what is stored is what the preview showed, and nothing else, whatever was chosen', () => {
  forEachSeed(({ rows, directory, contest, choices }) => {
    const { plan, ...after } = imported(rows, directory, { contest, choices });
    assert.deepEqual(
      plan.rows.map(({ row }) => row.line),
      rows.map(({ line }) => line),
    );
    const added = after.directory.slice(directory.length);
    for (const { record: known, entered, details, changes, outcome } of plan.teams) {
      const stored = known ? recordFor(after.directory, known.id) : added.shift();
      const copies = after.contest.teams.filter(({ directoryId }) => directoryId === stored.id);
      assert.deepEqual([stored, ...copies].map(detailsOf), [details, details]);
      const was = { ...(entered && standingOf(contest, entered)), ...known, hidden: known?.hidden ? 'Yes' : 'No' };
      const is = { ...standingOf(after.contest, copies[0]), ...stored, hidden: stored.hidden ? 'Yes' : 'No' };
      const shown = Object.fromEntries(
        changes.filter(({ refused }) => !refused).map((each) => [each.aspect, each.after]),
      );
      const aspects = entered
        ? [...DETAIL_FIELDS, 'hidden', 'site', 'number', 'division', 'enters sauce']
        : Object.keys(shown);
      for (const aspect of aspects) assert.equal(is[aspect], shown[aspect] ?? was[aspect], aspect);
      if (outcome === 'unchanged') assert.equal(stored, known);
    }
    assert.deepEqual(added, []);
    const unlisted = directory.filter((each) => !plan.teams.some((team) => team.record === each));
    assert.ok(unlisted.every((each) => after.directory.includes(each)));
    assert.equal(after.contest.teams.length, plan.teams.length + plan.absent.filter(({ dropped }) => !dropped).length);
    assert.equal(
      readContestFile(Buffer.from(writeContestFile(after.contest))).teams.length,
      after.contest.teams.length,
    );
  });
});

test('every detail of the directory and of the list is stored, or is shown as replaced', () => {
  forEachSeed(({ rows, directory }) => {
    const { plan, ...after } = imported(rows, directory);
    for (const { row, record: known, details, changes } of plan.teams) {
      const repeats = plan.rows.filter(
        ({ outcome, match }) => outcome === 'repeat' && match === (known?.id ?? row.line),
      );
      const replaced = [...changes, ...repeats.flatMap((each) => each.changes)].map(({ before }) => before);
      for (const source of [known ?? details, row.details, ...repeats.map((each) => each.details)]) {
        for (const field of ['captainName', 'phone', 'email', 'address']) {
          assert.ok(
            ['', details[field]].includes(source[field]) || (details[field] && replaced.includes(source[field])),
            field,
          );
        }
        assert.ok(source.notes.split('\n').every((line) => details.notes.includes(line)));
      }
    }
    assert.ok(directory.every(({ id }) => recordFor(after.directory, id)));
  });
});
