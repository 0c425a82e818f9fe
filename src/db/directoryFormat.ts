import type { DirectoryTeam } from '../directory/types';
import type { Format } from './replay';
import { checkDirectoryTeams } from './shapes';

type Teams = readonly DirectoryTeam[];

/** The new list, with each stretch of untouched teams given as its place in the old one. */
type Patch = (DirectoryTeam | [start: number, end: number])[];

function diff(before: Teams, after: Teams): Patch {
  const places = new Map(before.map((team, place) => [team, place]));
  const patch: Patch = [];
  for (const team of after) {
    const place = places.get(team);
    const last = patch.at(-1);
    if (place === undefined) patch.push(team);
    else if (Array.isArray(last) && last[1] === place) last[1] += 1;
    else patch.push([place, place + 1]);
  }
  return patch;
}

const applyPatch = (teams: Teams, patch: Patch): Teams =>
  patch.flatMap((part) => (Array.isArray(part) ? teams.slice(...part) : checkDirectoryTeams([part])));

export const directoryFormat: Format<Teams, Teams, Patch> = {
  pack: (teams) => teams,
  diff,
  unpack: (teams, patches) => patches.reduce(applyPatch, checkDirectoryTeams(teams)),
};
