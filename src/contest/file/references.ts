import { unreadableFile } from '../../base/refusal';
import { describeSeat } from '../judges/seating';
import type { ContestFile } from './schema';

function distinct<Value>(values: readonly Value[], repeated: (value: Value) => string): Set<Value> {
  const seen = new Set<Value>();
  for (const value of values) {
    if (seen.has(value)) throw unreadableFile(repeated(value));
    seen.add(value);
  }
  return seen;
}

const idsOf = (records: readonly { id: string }[], kind: string) =>
  distinct(
    records.map(({ id }) => id),
    (id) => `Two ${kind} have the same id, ${id}.`,
  );

function checkKnown(known: ReadonlySet<string>, id: string, holder: string, kind: string): void {
  if (!known.has(id)) throw unreadableFile(`${holder} refers to a ${kind} that is not in the contest (${id}).`);
}

/** Refuses a file with a repeated or dangling id, a repeated turn-in number, or two judges in one seat. */
export function checkReferences(file: ContestFile): void {
  const categories = idsOf(file.categories, 'categories');
  const judges = idsOf(file.judges, 'judges');
  const listedTeams = idsOf(file.teams, 'teams');
  idsOf(file.scoreCards, 'score cards');
  distinct(
    (file.changes?.rows ?? []).map((row) => (Array.isArray(row) ? row[0] : row.id)),
    (id) => `Two changes have the same id, ${id}.`,
  );
  const criteria = new Set(file.contest.ruleSetSnapshot.criteria.map(({ key }) => key));
  const teams = distinct(
    file.contestTeams.map(({ teamId }) => teamId),
    (id) => `The team with the id ${id} is entered twice.`,
  );
  distinct(
    file.contestTeams.map(({ turnInNumber }) => turnInNumber),
    (number) => `Two teams have the turn-in number ${number}.`,
  );
  distinct(file.judges.map(describeSeat), (seat) => `${seat} has two judges.`);

  for (const records of [file.categories, file.contestTeams, file.judges, file.scoreCards]) {
    const stray = records.find(({ contestId }) => contestId !== file.contest.id);
    if (stray) throw unreadableFile(`A record belongs to another contest (${stray.contestId}).`);
  }
  for (const teamId of teams) checkKnown(listedTeams, teamId, 'A turn-in number', 'team');
  for (const [holder, records] of [
    ['A score card', file.scoreCards],
    ['A ruling', file.rulings],
    ['A checked warning', file.checkedWarnings],
  ] as const) {
    for (const { categoryId, teamId } of records) {
      checkKnown(categories, categoryId, holder, 'category');
      checkKnown(teams, teamId, holder, 'team');
    }
  }
  for (const { judgeId } of file.scoreCards) checkKnown(judges, judgeId, 'A score card', 'judge');
  for (const ruling of file.rulings) {
    if (ruling.kind === 'penalty')
      for (const key of ruling.criteria) checkKnown(criteria, key, 'A penalty', 'criterion');
  }
}
