import { remember } from '../base/remember';
import { knownNumber } from '../contest/teams/numberRanges';
import type { ContestTeam, TeamDetails } from '../contest/types';
import { fold } from '../text/fold';

// Without punctuation, "joes" finds "Joe’s" and "(816) 555-0100" finds its E.164 form.
const searchable = (text: string) => fold(text).replace(/['"().,+-]/g, '');

const indexOf = remember(({ name, captainName, phone, email, address }: TeamDetails) => ({
  name: searchable(name),
  everything: searchable([name, captainName, phone, email, address].join('\n')),
}));

/** Those whose name starts with the query, then those whose name holds it, then the rest, each in the given order. */
export function searchTeams<Team extends TeamDetails>(teams: readonly Team[], query: string): readonly Team[] {
  const phrase = searchable(query).trim();
  if (phrase === '') return teams;
  // E.164 drops the 0 that starts a national number.
  const words = phrase.split(/\s+/).map((word) => word.replace(/^0(?=[1-9]\d{2})/, ''));
  const starting: Team[] = [];
  const naming: Team[] = [];
  const others: Team[] = [];
  for (const team of teams) {
    const { name, everything } = indexOf(team);
    if (!words.every((word) => everything.includes(word))) continue;
    const position = name.indexOf(phrase);
    (position === 0 ? starting : position > 0 ? naming : others).push(team);
  }
  return starting.concat(naming, others);
}

/** The same, after the team with that very turn-in or team number and those whose number holds it. */
export function searchRoster(teams: readonly ContestTeam[], query: string): readonly ContestTeam[] {
  const digits = query.trim();
  const numbersOf = (team: ContestTeam) => [team.turnInNumber, knownNumber(team)].map(String);
  const exact = teams.filter((team) => numbersOf(team).includes(digits));
  const partial = teams.filter((team) => numbersOf(team).some((number) => number.includes(digits)));
  return [...new Set([...exact, ...partial, ...searchTeams(teams, query)])];
}

export function inNameOrder<Team extends TeamDetails>(teams: readonly Team[]): Team[] {
  return teams
    .map((team) => ({ team, key: indexOf(team).name.replace(/\d+/g, (digits) => digits.padStart(9, '0')) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ team }) => team);
}
