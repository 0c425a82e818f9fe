import { addToGroup } from '../../base/lists';
import { addExactly } from '../../contest/points';
import { distinctName } from '../../contest/teams/namesakes';
import type { Contest, ContestTeam, TeamDetails } from '../../contest/types';
import type { Placing } from '../../scoring/ranking';
import { type Ranking, rankingsOf, ranksVotes, standingsOf } from '../../scoring/standings';
import { matchKey } from '../../text/fold';
import { recordFor } from '../records';
import type { Directory } from '../types';
import type { Season } from './choices';

/** What one contest gave one team. */
export interface SeasonPart {
  readonly contest: Contest;
  readonly placing: Placing;
  /** Points for the place, or the contest's own total. */
  readonly amount: number;
  /** It is among the team's best. */
  readonly counts: boolean;
}

export interface SeasonLine {
  readonly teamId: string;
  readonly name: string;
  /** Null for a team that placed in no contest. */
  readonly place: number | null;
  readonly shared: boolean;
  readonly total: number;
  /** Oldest first. */
  readonly parts: readonly SeasonPart[];
}

/** Overall or a category, in one division or over whole fields. It is named as in the latest contest that has it. */
export interface SeasonRanking extends Pick<Ranking, 'category' | 'division' | 'name'> {
  readonly key: string;
  readonly lines: readonly SeasonLine[];
}

export interface SeasonStandings {
  readonly season: Season;
  /** Oldest first. */
  readonly contests: readonly Contest[];
  readonly rankings: readonly SeasonRanking[];
}

type Team = TeamDetails & { readonly id: string };

const byName = new Intl.Collator('en').compare;

const amountFor = ({ basis, points, pointsBeyond }: Season, { place, total }: Placing): number =>
  place === null ? 0 : basis === 'scores' ? total : (points[place - 1] ?? pointsBeyond);

// A count is never added to a score, even under one name.
const categoryKey = (ranking: Ranking) => (ranking.category ? `${ranksVotes(ranking)} ${matchKey(ranking.name)}` : '');
const divisionKey = ({ division }: Ranking) => (division ? matchKey(division.name) : '');

function lineOf(season: Season, teamId: string, name: string, results: readonly Omit<SeasonPart, 'counts'>[]) {
  const bestFirst = [...results].sort((a, b) => b.amount - a.amount);
  const counted = bestFirst.slice(0, season.best ?? undefined);
  const parts = results.map((result) => ({ ...result, counts: counted.includes(result) }));
  const isPlaced = results.some(({ placing }) => placing.place !== null);
  return { teamId, name, parts, isPlaced, total: addExactly(counted.map(({ amount }) => amount)) };
}

/** Level teams share a place, and the next is skipped. */
function placed(unplaced: ReturnType<typeof lineOf>[]): SeasonLine[] {
  const lines = unplaced.sort((a, b) => +b.isPlaced - +a.isPlaced || b.total - a.total || byName(a.name, b.name));
  const levels = new Map<number, number[]>();
  lines.forEach(({ isPlaced, total }, at) => isPlaced && addToGroup(levels, total, at + 1));
  return lines.map(({ isPlaced, ...line }) => {
    const places = isPlaced ? (levels.get(line.total) ?? []) : [];
    return { ...line, place: places[0] ?? null, shared: places.length > 1 };
  });
}

/** Teams are known by their record in the directory, through any merge, and categories and divisions by name. */
export function seasonStandings(season: Season, picked: readonly Contest[], directory: Directory): SeasonStandings {
  const contests = picked
    .filter(({ finalized, isHelperCopy }) => finalized && !isHelperCopy)
    .sort((a, b) => a.date.localeCompare(b.date) || a.createdAt.localeCompare(b.createdAt));
  const teams = new Map<string, Team>();
  const lists = new Map<string, { ranking: Ranking; results: Map<string, Omit<SeasonPart, 'counts'>[]> }>();

  function enrol(copy: ContestTeam): string {
    const team = recordFor(directory, copy.directoryId) ?? { ...copy, id: copy.directoryId || copy.id };
    teams.set(team.id, team);
    return team.id;
  }

  for (const contest of contests) {
    const seasonIds = new Map(contest.teams.map((copy) => [copy.id, enrol(copy)]));
    for (const ranking of rankingsOf(standingsOf(contest))) {
      const key = `${divisionKey(ranking)}\n${categoryKey(ranking)}`;
      const results = lists.get(key)?.results ?? new Map<string, Omit<SeasonPart, 'counts'>[]>();
      lists.set(key, { ranking, results });
      for (const placing of ranking.placings) {
        const id = seasonIds.get(placing.teamId) ?? placing.teamId;
        // Two teams of one contest that were merged since count once, with the better place.
        if (results.get(id)?.at(-1)?.contest === contest) continue;
        addToGroup(results, id, { contest, placing, amount: amountFor(season, placing) });
      }
    }
  }

  const everyone = [...teams.values()];
  const names = new Map(everyone.map((team) => [team.id, distinctName(everyone, team)]));
  const rankings = [...lists].map(([key, { ranking, results }]) => {
    const { category, division, name } = ranking;
    const lines = placed([...results].map(([id, parts]) => lineOf(season, id, names.get(id) ?? '', parts)));
    return { key, category, division, name, lines };
  });
  const divisions = [...new Set([...lists.values()].map(({ ranking }) => divisionKey(ranking)))];
  const orderOf = ({ key, category }: SeasonRanking) =>
    2 * divisions.indexOf(key.split('\n')[0] ?? '') + (category ? 1 : 0);
  return { season, contests, rankings: rankings.sort((a, b) => orderOf(a) - orderOf(b)) };
}
