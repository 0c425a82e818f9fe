import { addToGroup } from '../base/lists';
import { detailsOf } from '../contest/teams/teamDetails';
import type { TeamDetails } from '../contest/types';
import { matchKey } from '../text/fold';

function keysOf({ name, phone, captainName }: TeamDetails) {
  const anyCaptain = `${matchKey(name)}\n${matchKey(phone)}`;
  return { anyCaptain, noCaptain: `${anyCaptain}\n`, sameCaptain: `${anyCaptain}\n${matchKey(captainName)}` };
}

/**
 * Finds a contest file's teams by name and phone, in constant time. Phones must be in their stored form.
 * Two blank phones say nothing, so the captains must then not differ.
 */
export function createMatcher<Team extends TeamDetails>(teams: readonly Team[]) {
  const filed = new Map<string, Team[]>();
  for (const team of teams) {
    const { anyCaptain, sameCaptain } = keysOf(team);
    addToGroup(filed, anyCaptain, team);
    addToGroup(filed, sameCaptain, team);
  }

  /** The best match among those that `accept` takes: one with the same captain comes first. */
  function find(details: TeamDetails, accept: (team: Team) => boolean): Team | undefined {
    const { anyCaptain, noCaptain, sameCaptain } = keysOf(details);
    const looser = details.phone || !details.captainName ? anyCaptain : noCaptain;
    return filed.get(sameCaptain)?.find(accept) ?? filed.get(looser)?.find(accept);
  }

  return { find };
}

/** Fills blanks and overwrites nothing. Returns `team` itself where there is nothing to fill. */
export function fillBlanks<Team extends TeamDetails>(team: Team, from: TeamDetails): Team {
  const found = Object.entries(detailsOf(from)).filter(
    ([field, value]) => value !== '' && team[field as keyof TeamDetails] === '',
  );
  return found.length > 0 ? { ...team, ...Object.fromEntries(found) } : team;
}
