import { unreadableFile } from '../../base/refusal';
import { describeSeat } from '../judges/seating';
import { findById, takesVotes } from '../lookup';
import { rankingKey } from '../prizes/prizes';
import type { EntryRef } from '../types';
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

const boxesOnTrays = ({ trays }: ContestFile): EntryRef[] =>
  trays.flatMap(({ categoryId, teamIds }) => teamIds.map((teamId) => ({ categoryId, teamId })));

const teamName = (file: ContestFile, teamId: string) => findById(file.teams, teamId)?.name ?? teamId;

function checkDivisions(file: ContestFile): void {
  const divisions = idsOf(file.divisions, 'divisions');
  for (const { teamId, divisionId } of file.contestTeams) {
    if (divisionId !== undefined) checkKnown(divisions, divisionId, teamName(file, teamId), 'division');
    else if (divisions.size > 0) throw unreadableFile(`${teamName(file, teamId)} is in no division.`);
  }
  const mixed = file.categories.find((each) => each.countsForOverall && (each.acrossDivisions || takesVotes(each)));
  if (!mixed) return;
  const cause = takesVotes(mixed) ? 'takes votes' : 'is ranked across divisions';
  throw unreadableFile(`${mixed.name} ${cause}, so it cannot count overall.`);
}

function checkPrizes({ prizes, categories, divisions }: ContestFile): void {
  const nameIn = (records: readonly { id: string; name: string }[], id: string | null, kind: string) => {
    if (id === null) return undefined;
    checkKnown(new Set(records.map((record) => record.id)), id, 'A prize list', kind);
    return findById(records, id)?.name;
  };
  const seen = new Set<string>();
  for (const list of prizes) {
    const category = nameIn(categories, list.categoryId, 'category') ?? 'Overall';
    const division = nameIn(divisions, list.divisionId, 'division');
    if (seen.has(rankingKey(list))) {
      throw unreadableFile(`${category} has two prize lists${division ? ` for ${division}` : ''}.`);
    }
    seen.add(rankingKey(list));
  }
}

function checkTeamNumbers(file: ContestFile): void {
  const { contestTeams } = file;
  const numbers = contestTeams.flatMap(({ teamNumber }) => teamNumber ?? []);
  if (numbers.length === 0 && !file.contest.doubleBlind) return;
  const without = contestTeams.find(({ teamNumber }) => teamNumber === undefined);
  if (without)
    throw unreadableFile(`Numbers are double-blind, but ${teamName(file, without.teamId)} has no team number.`);
  const known = distinct(numbers, (number) => `Two teams have the team number ${number}.`);
  const shared = contestTeams.find(({ turnInNumber }) => known.has(turnInNumber));
  if (shared) throw unreadableFile(`${shared.turnInNumber} is both a team number and a turn-in number.`);
}

/** Votes go only to vote categories, cards and trays only to the others, and no box has two counts or two trays. */
function checkBoxes(file: ContestFile): void {
  const voted = new Set(file.categories.filter(takesVotes).map(({ id }) => id));
  const categoryName = ({ categoryId }: EntryRef) => findById(file.categories, categoryId)?.name ?? categoryId;
  const onTrays = boxesOnTrays(file);
  const strayVote = file.votes.find(({ categoryId }) => !voted.has(categoryId));
  if (strayVote) throw unreadableFile(`${categoryName(strayVote)} has votes, but is a judged category.`);
  const strayBox = [...file.scoreCards, ...onTrays].find(({ categoryId }) => voted.has(categoryId));
  if (strayBox) throw unreadableFile(`${categoryName(strayBox)} takes votes, so it cannot have cards or trays.`);
  for (const [boxes, fault] of [
    [file.votes, 'has two counts'],
    [onTrays, 'is on trays twice'],
  ] as const) {
    const seen = new Set<string>();
    for (const box of boxes) {
      const key = JSON.stringify([box.categoryId, box.teamId]);
      if (seen.has(key)) throw unreadableFile(`In ${categoryName(box)}, ${teamName(file, box.teamId)} ${fault}.`);
      seen.add(key);
    }
  }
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
    ['A vote', file.votes],
    ['An arrival', file.arrivals],
    ['A tray', boxesOnTrays(file)],
  ] as const) {
    for (const { categoryId, teamId } of records) {
      checkKnown(categories, categoryId, holder, 'category');
      checkKnown(teams, teamId, holder, 'team');
    }
  }
  for (const { judgeId } of file.scoreCards) checkKnown(judges, judgeId, 'A score card', 'judge');
  for (const ruling of file.rulings) {
    if (ruling.kind !== 'penalty') continue;
    const { criteria } = findById(file.categories, ruling.categoryId)?.scorecard ?? file.contest.ruleSetSnapshot;
    const keys = new Set(criteria.map(({ key }) => key));
    for (const key of ruling.criteria) checkKnown(keys, key, 'A penalty', 'criterion');
  }
  for (const { categoryId } of file.trays) checkKnown(categories, categoryId, 'A tray', 'category');
  checkDivisions(file);
  checkPrizes(file);
  checkTeamNumbers(file);
  checkBoxes(file);
}
