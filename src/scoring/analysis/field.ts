import { addToGroup } from '../../base/lists';
import { remember } from '../../base/remember';
import { tableOfEntry } from '../../contest/entries';
import { addExactly, exact, type Points } from '../../contest/points';
import type { Contest, RuleSet } from '../../contest/types';
import { sumFor } from '../entryScore';
import type { Placing } from '../ranking';
import type { Ranking } from '../standings';

/** A team's place, and its distance from the places that matter to it. */
export interface Position {
  readonly ranking: Ranking;
  readonly placing: Placing;
  /** How many teams have a place. */
  readonly fieldSize: number;
  /** First place and the next place up or, for the winner, the next down. `points` is the team's lead. */
  readonly gaps: readonly { readonly place: number; readonly points: Points }[];
}

const placedIn = remember((placings: readonly Placing[]) => placings.filter(({ place }) => place !== null));

const indexOf = remember((placings: readonly Placing[]) => ({
  byTeam: new Map(placings.map((placing) => [placing.teamId, placing])),
  runnerUp: placedIn(placings).find(({ place }) => place !== 1),
}));

/** Undefined where the team is in another division, or did not enter. */
export function positionIn(ranking: Ranking, teamId: string): Position | undefined {
  const { placings } = ranking;
  const { byTeam, runnerUp } = indexOf(placings);
  const placing = byTeam.get(teamId);
  if (!placing) return undefined;
  const { place, total } = placing;
  const [first, above] = [placings[0], placings[(place ?? 0) - 2]];
  const rivals = place === null ? [] : place === 1 ? [runnerUp] : above?.place === 1 ? [first] : [first, above];
  return {
    ranking,
    placing,
    fieldSize: placedIn(placings).length,
    gaps: rivals.flatMap((rival) => (rival?.place ? [{ place: rival.place, points: exact(total - rival.total) }] : [])),
  };
}

const meanOf = (placings: readonly Placing[], figureOf: (placing: Placing) => number): number =>
  addExactly(placings.map(figureOf)) / placings.length;

const meanTotal = (placings: readonly Placing[]) => meanOf(placings, ({ total }) => total);

/** Each criterion's counted sum, averaged over the placed teams and over the top quarter of the places. */
export function benchmarksOf(placings: readonly Placing[], { criteria }: RuleSet) {
  const placed = placedIn(placings);
  const topQuarter = placed.filter(({ place }) => place !== null && place <= Math.ceil(placed.length / 4));
  if (placed.length === 0) return [];
  return criteria.map((criterion) => {
    const sumOf = ({ score }: Placing) => sumFor(score, criterion.key).counted;
    return { criterion, field: meanOf(placed, sumOf), topQuarter: meanOf(topQuarter, sumOf) };
  });
}

export interface TablePosition {
  readonly number: number;
  readonly place: number;
  readonly size: number;
  /** The table's average total less the field's, as the judges wrote them. Null where it judged the whole field. */
  readonly lean: Points | null;
}

function byTable(contest: Contest, categoryId: string, placings: readonly Placing[]) {
  const tables = new Map<number, Placing[]>();
  for (const placing of placedIn(placings)) {
    const number = tableOfEntry(contest, { categoryId, teamId: placing.teamId });
    if (number !== undefined) addToGroup(tables, number, placing);
  }
  return tables;
}

/** Each placed team's rank among the entries that its table judged. Only its own division's are looked at. */
export function tablePositions(
  contest: Contest,
  categoryId: string,
  placings: readonly Placing[],
  asWritten: readonly Placing[],
) {
  const field = placedIn(asWritten);
  const fieldMean = meanTotal(field);
  const writtenByTable = byTable(contest, categoryId, asWritten);
  const positions = new Map<string, TablePosition>();
  byTable(contest, categoryId, placings).forEach((judged, number) => {
    const written = writtenByTable.get(number);
    if (!written) return;
    const lean = written.length === field.length ? null : Math.round(meanTotal(written) - fieldMean);
    let place = 1;
    judged.forEach((placing, index) => {
      if (placing.place !== judged[index - 1]?.place) place = index + 1;
      positions.set(placing.teamId, { number, place, size: judged.length, lean });
    });
  });
  return positions;
}
