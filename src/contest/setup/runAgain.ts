import { withKeys } from '../rules/criterionKeys';
import type { Contest, EditContext } from '../types';
import { newContest } from './newContest';

interface Rerun {
  readonly name: string;
  readonly date: string;
  readonly withTeams: boolean;
}

/** "Spring Smoke 2026" becomes "Spring Smoke 2027". */
export const nameForYear = ({ name, date }: Contest, newDate: string): string =>
  name.replace(new RegExp(`\\b${date.slice(0, 4)}\\b`), newDate.slice(0, 4));

/** A new contest with the same rules, categories and judges, and no card, ruling, draw or retired number of the old one. */
export function runAgain(past: Contest, { name, date, withTeams }: Rerun, context: EditContext): Contest {
  const withNewId = <Item>(item: Item) => ({ ...item, id: context.newId() });
  return {
    ...newContest({ name, date, rules: withKeys(past.rules) }, context),
    categories: past.categories.map(withNewId),
    judges: past.judges.map(withNewId),
    teams: withTeams ? past.teams : [],
  };
}
