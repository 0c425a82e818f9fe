import { entryOf, isEntered } from '../../../contest/entries';
import { divisionOf } from '../../../contest/lookup';
import { knownNumber } from '../../../contest/teams/numberRanges';
import { BLANK_TEAM, DETAIL_FIELDS } from '../../../contest/teams/teamDetails';
import type { Contest, ContestTeam, TeamDetails } from '../../../contest/types';
import { matchKey } from '../../../text/fold';
import { joinNotes } from '../../notes';
import type { ListRow } from '../types';
import type { Aspect, PlannedChange, Values } from './types';

// A row and a stored team are both put as plain values, so that one comparison serves every aspect.

export const YES = 'Yes';
export const NO = 'No';

const entersAspect = (categoryId: string): Aspect => `enters ${categoryId}`;

export const categoryIdIn = (aspect: Aspect): string | undefined => /^enters ([^]+)/.exec(aspect)?.[1];

export const isDetail = (aspect: Aspect): aspect is keyof TeamDetails => aspect in BLANK_TEAM;

export function valuesOfRow({ details, division, site, wantedNumber, enters = {} }: ListRow): Values {
  const values: Partial<Record<Aspect, string>> = { ...detailsIn(details) };
  if (division) values.division = division;
  if (site) values.site = site;
  if (wantedNumber !== undefined) values.number = String(wantedNumber);
  for (const [id, isIn] of Object.entries(enters)) values[entersAspect(id)] = isIn ? YES : NO;
  return values;
}

/** What a team has in a contest, beyond its details. */
export function standingOf(contest: Contest, team: ContestTeam): Values {
  const enters = contest.categories.map(({ id }) => {
    const entry = entryOf(contest, { categoryId: id, teamId: team.id });
    return [entersAspect(id), isEntered(entry) ? YES : NO] as const;
  });
  const division = divisionOf(contest, team)?.name;
  return { division, site: team.site, number: String(knownNumber(team)), ...Object.fromEntries(enters) };
}

/** A list's value replaces the older one, except that notes are joined and a name keeps its first spelling. */
function replacing(aspect: Aspect, before: string, listed: string): string {
  if (aspect === 'notes') return before === listed ? before : joinNotes([before, listed]);
  return aspect === 'name' && before !== listed && matchKey(before) === matchKey(listed) ? before : listed;
}

export function changesTo(held: Values, listed: Values, refused: readonly Aspect[] = []): PlannedChange[] {
  return (Object.keys(listed) as Aspect[]).flatMap((aspect) => {
    const [before = '', value] = [held[aspect], listed[aspect]];
    const after = value ? replacing(aspect, before, value) : before;
    return after === before ? [] : [{ aspect, before, after, refused: refused.includes(aspect) }];
  });
}

export const acceptedOf = (changes: readonly PlannedChange[]): Values =>
  Object.fromEntries(changes.filter(({ refused }) => !refused).map(({ aspect, after }) => [aspect, after]));

export function detailsIn(values: Partial<TeamDetails>): Partial<TeamDetails> {
  const details: Partial<Record<keyof TeamDetails, string>> = {};
  for (const field of DETAIL_FIELDS) if (values[field]) details[field] = values[field];
  return details;
}
