import { addToGroup, groupedBy } from '../../base/lists';
import { remember } from '../../base/remember';
import { matchKey } from '../../text/fold';
import type { TeamDetails } from '../types';

type Team = TeamDetails & { readonly id: string };

const groupByName = remember((teams: readonly TeamDetails[]) => groupedBy(teams, (team) => matchKey(team.name)));

/** Whether any of the teams but `self` goes by this name. */
export const hasNamesake = (teams: readonly TeamDetails[], name: string, self?: TeamDetails): boolean =>
  groupByName(teams)
    .get(matchKey(name))
    ?.some((team) => team !== self) ?? false;

// Counted in the order of their ids, which gives no turn-in number away and outlasts a shuffle or an export.
const countsAmong = remember((teams: readonly Team[]) => {
  const alike = new Map<string, string[]>();
  for (const { id, name, captainName } of teams) addToGroup(alike, `${matchKey(name)}\n${matchKey(captainName)}`, id);
  const twins = [...alike.values()].filter((ids) => ids.length > 1);
  return new Map(twins.flatMap((ids) => ids.sort().map((id, index) => [id, `no. ${index + 1}`] as const)));
});

const withMarks = (name: string, marks: readonly (string | undefined)[]): string =>
  marks.some(Boolean) ? `${name} (${marks.filter(Boolean).join(', ')})` : name;

/** For a row that shows the captain anyway: "Hogs (no. 2)" where another team has the same name and captain, or none. */
export const listedName = (teams: readonly Team[], team: Team): string =>
  withMarks(team.name, [countsAmong(teams).get(team.id)]);

/** A name that no other of the teams reads the same as: "Hogs", "Hogs (Pat Lee)" or "Hogs (no. 2)". Fit to publish. */
export const distinctName = (teams: readonly Team[], team: Team): string =>
  (groupByName(teams).get(matchKey(team.name))?.length ?? 0) > 1
    ? withMarks(team.name, [team.captainName, countsAmong(teams).get(team.id)])
    : team.name;
