import assert from 'node:assert/strict';

import { BLANK_ENTRY, withEntries } from '../src/contest/entries';
import type { Absence, Contest } from '../src/contest/types';
import { unscoredContest } from './contests';

const FIELD = unscoredContest(1000);

/** An unscored contest. `divisions` gives their sizes, and `sides` how many teams enter each side category. */
export function fieldOf(teams: number, tables: number, { counting = 4, divisions = [], sides = [], seed = 0 } = {}) {
  const named = (name: string, countsForOverall: boolean) => ({ id: name, name, countsForOverall });
  const divisionIds = divisions.flatMap((size, index) => Array(size).fill(`Division ${index + 1}`));
  const contest: Contest = {
    ...FIELD,
    drawSeed: `seed ${seed}`,
    teams: FIELD.teams.slice(0, teams).map((team, index) => ({
      ...team,
      ...(divisions.length > 0 && { divisionId: divisionIds[index] }),
    })),
    ...(divisions.length > 0 && { divisions: [...new Set(divisionIds)].map((id) => ({ id, name: id })) }),
    judges: FIELD.judges.filter(({ table }) => table <= tables),
    categories: [
      ...Array.from({ length: counting }, (_, index) =>
        named(['Chicken', 'Ribs', 'Pork', 'Brisket'][index] ?? `Meat ${index}`, true),
      ),
      ...sides.map((_, index) => named(`Side ${index + 1}`, false)),
    ],
  };
  return sides.reduce(
    (current, entered, index) => ruled(current, `Side ${index + 1}`, idsOf(contest).slice(entered), 'notEntered'),
    contest,
  ) as Contest;
}

export const idsOf = ({ teams }: Contest) => teams.map(({ id }) => id);

export const ruled = (contest: Contest, categoryId: string, teamIds: string[], kind: Absence['kind']) =>
  withEntries(
    contest,
    teamIds.map((teamId) => ({ categoryId, teamId, entry: { ...BLANK_ENTRY, rulings: [{ kind }] } })),
  );

export const traysIn = (contest: Contest, categoryId: string) =>
  (contest.trays ?? []).filter((tray) => tray.categoryId === categoryId);

function mostOften(keys: string[]): number {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return [...counts.values()].reduce((most, count) => Math.max(most, count), 0);
}

const countingTrays = (contest: Contest) =>
  contest.categories.filter((each) => each.countsForOverall).flatMap(({ id }) => traysIn(contest, id));

export const mostVisits = (contest: Contest) =>
  mostOften(countingTrays(contest).flatMap(({ table, teamIds }) => teamIds.map((id) => `${id} ${table}`)));

export const mostMeetings = (contest: Contest) =>
  mostOften(
    countingTrays(contest).flatMap(({ teamIds }) =>
      teamIds.flatMap((a) => teamIds.filter((b) => a < b).map((b) => a + b)),
    ),
  );

export function assertEveryBoxOnOneTray(contest: Contest) {
  for (const { id, kind } of contest.categories) {
    const entered = idsOf(contest).filter(
      (teamId) => !kind && contest.entries.get(id)?.get(teamId)?.rulings[0]?.kind !== 'notEntered',
    );
    const placed = traysIn(contest, id).flatMap(({ teamIds }) => teamIds);
    assert.deepEqual(placed.sort(), entered.sort(), `the boxes of ${id}`);
  }
  assert.ok(contest.trays.every(({ categoryId }) => contest.categories.some(({ id }) => id === categoryId)));
}

/** The rules of a fresh plan where every table is full, checked without any of the planner's code. */
export function assertFair(contest: Contest) {
  const tables = new Set(contest.judges.map(({ table }) => table)).size;
  const counting = contest.categories.filter((each) => each.countsForOverall).length;
  const where = `${contest.teams.length} teams, ${tables} tables`;
  assertEveryBoxOnOneTray(contest);
  for (const { id, countsForOverall } of contest.categories) {
    const trays = traysIn(contest, id);
    const sizes = trays.map(({ teamIds }) => teamIds.length);
    const boxes = sizes.reduce((sum, size) => sum + size, 0);
    const used = Math.min(tables, countsForOverall ? boxes : Math.ceil(boxes / 6));
    assert.ok(Math.max(...sizes) - Math.min(...sizes) <= 1, `even trays in ${id}, ${where}`);
    assert.equal(new Set(trays.map(({ table }) => table)).size, used, `tables used in ${id}, ${where}`);
    if (boxes <= 8 * used) assert.equal(trays.length, used, `one tray a table in ${id}, ${where}`);
    else if (tables > 1 || trays.length > 1) assert.ok(Math.max(...sizes) <= 8, `eight a tray in ${id}, ${where}`);
  }
  assert.ok(mostVisits(contest) <= Math.ceil(counting / tables), `no needless visit, ${where}`);
  if (tables >= 6 && contest.teams.length <= 8 * tables && counting <= 4) {
    assert.ok(mostMeetings(contest) <= 2, `no pair together three times, ${where}`);
  }
}
