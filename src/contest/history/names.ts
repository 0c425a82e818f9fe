import { remember } from '../../base/remember';
import { findById } from '../lookup';
import type { Contest, EntryRef } from '../types';
import type { CardFact, NamedBox, NamedCard, Removal } from './types';

/** Names things as they are now called, or as they were when they were removed. */
export const namesIn = remember((contest: Contest) => {
  const removals = contest.changes.filter((change) => change.kind === 'removal');
  const categories = [...removals.flatMap((each) => each.categories), ...contest.categories];
  const teams = [...removals.flatMap((each) => each.teams), ...contest.teams];
  const judges = [...removals.flatMap((each) => each.judges), ...contest.judges];
  const box = ({ categoryId, teamId }: EntryRef): NamedBox => ({
    category: findById(categories, categoryId)?.name ?? 'Removed category',
    turnInNumber: findById(teams, teamId)?.turnInNumber ?? 0,
  });
  const card = (fact: CardFact & EntryRef): NamedCard => {
    const { table = 0, seat = 0 } = findById(judges, fact.judgeId) ?? {};
    return { ...box(fact), table, seat, values: fact.values ?? {}, averaged: fact.averaged };
  };
  return { box, card };
});

const missingFrom = <Item extends { id: string }>(is: readonly Item[], was: readonly Item[]) =>
  was === is ? [] : was.filter(({ id }) => !findById(is, id));

/** What one setup has and the next lacks, if anything. */
export function removalBetween(before: Contest, after: Contest): Removal | undefined {
  const categories = missingFrom(after.categories, before.categories).map(({ id, name }) => ({ id, name }));
  const teams = missingFrom(after.teams, before.teams).map(({ id, turnInNumber }) => ({ id, turnInNumber }));
  const judges = missingFrom(after.judges, before.judges).map(({ id, table, seat }) => ({ id, table, seat }));
  return categories.length + teams.length + judges.length > 0
    ? { kind: 'removal', categories, teams, judges }
    : undefined;
}
