import { remember } from '../base/remember';
import type { Category, Contest, ContestTeam, Division, Judge, RuleSet, Scorecard } from './types';

const indexById = remember(
  (records: readonly { id: string }[]) => new Map(records.map((record) => [record.id, record])),
);

export const findById = <Item extends { id: string }>(records: readonly Item[], id: string) =>
  indexById(records).get(id) as Item | undefined;

function getById<Item extends { id: string }>(records: readonly Item[], id: string, kind: string): Item {
  const record = findById(records, id);
  if (!record) throw new Error(`This contest has no ${kind} with the id ${id}.`);
  return record;
}

export const teamOf = (contest: Contest, id: string): ContestTeam => getById(contest.teams, id, 'team');
export const judgeOf = (contest: Contest, id: string): Judge => getById(contest.judges, id, 'judge');
export const categoryOf = (contest: Contest, id: string): Category => getById(contest.categories, id, 'category');

export const divisionOf = ({ divisions = [] }: Contest, { divisionId = '' }: ContestTeam): Division | undefined =>
  findById(divisions, divisionId);

export const takesVotes = ({ kind }: Pick<Category, 'kind'>): boolean => kind === 'votes';

const withoutVotes = remember((categories: readonly Category[]) => categories.filter((each) => !takesVotes(each)));

/** The categories that have boxes and cards. */
export const judgedCategories = ({ categories }: Contest): readonly Category[] => withoutVotes(categories);

const underScorecard = remember((rules: RuleSet) => remember((scorecard: Scorecard) => ({ ...rules, ...scorecard })));

/**
 * The rules that a category is judged by, or the contest's own for overall, where `categoryId` is null.
 * They are the same object until they change, so caches may hang on them.
 */
export function rulesOf({ rules, categories }: Contest, { categoryId }: { categoryId: string | null }): RuleSet {
  const scorecard = categoryId !== null && findById(categories, categoryId)?.scorecard;
  return scorecard ? underScorecard(rules)(scorecard) : rules;
}

export interface Table {
  readonly number: number;
  /** In seat order. */
  readonly judges: readonly Judge[];
}

const groupByTable = remember((judges: readonly Judge[]): readonly Table[] => {
  const seated = new Map<number, Judge[]>();
  for (const judge of [...judges].sort((a, b) => a.table - b.table || a.seat - b.seat)) {
    seated.set(judge.table, [...(seated.get(judge.table) ?? []), judge]);
  }
  return [...seated].map(([number, atTable]) => ({ number, judges: atTable }));
});

export const tablesOf = (contest: Contest): readonly Table[] => groupByTable(contest.judges);

export const inTurnInOrder = (teams: readonly ContestTeam[]): ContestTeam[] =>
  [...teams].sort((a, b) => a.turnInNumber - b.turnInNumber);
