import type { Points } from '../contest/points';
import { DRAW_STEP, DROPPED_STEP } from '../contest/rules';
import type { RuleSet } from '../contest/types';
import type { Score } from './entryScore';

export interface Contender<S extends Score = Score> {
  readonly teamId: string;
  /** Null for a team that takes no place. */
  readonly score: S | null;
}

/** One tie step's figures for a team and its rival. The higher figure wins. */
export interface TieComparison {
  /** A criterion key, `dropped` or `random`. */
  readonly step: string;
  readonly own: number;
  readonly rival: number;
}

export interface TieBreak extends TieComparison {
  readonly rivalId: string;
}

export interface Placing<S extends Score = Score> extends Contender<S> {
  readonly total: Points;
  readonly place: number | null;
  /** Another team has the same place. */
  readonly shared: boolean;
  /** What parted the team from the next place down on its total or, for the last of them, the next up. */
  readonly tie: TieBreak | null;
  /** The team's lot, where a tie went as far as the draw. */
  readonly draw: number | null;
}

interface Ranked<S extends Score> {
  readonly teamId: string;
  readonly score: S;
  place: number;
  draw: number | null;
}

interface TieStep {
  readonly step: string;
  readonly figureOf: (team: Ranked<Score>) => number;
}

export type LotDrawer = (teamId: string) => number;

function tieSteps(rules: RuleSet, lotOf: LotDrawer): TieStep[] {
  const sums = rules.tieSumsIncludeDropped ? 'allSums' : 'countedSums';
  return (rules.tieBreakOn ? rules.tieBreakOrder : []).map((step): TieStep => {
    if (step === DROPPED_STEP) return { step, figureOf: ({ score }) => score.droppedTotal };
    if (step === DRAW_STEP) return { step, figureOf: (team) => (team.draw ??= lotOf(team.teamId)) };
    const index = rules.criteria.findIndex(({ key }) => key === step);
    return { step, figureOf: ({ score }) => score[sums][index] ?? 0 };
  });
}

/** The first step that parts two teams on one total. */
function breakTie(steps: readonly TieStep[], team: Ranked<Score>, other: Ranked<Score>): TieBreak | null {
  for (const { step, figureOf } of steps) {
    const own = figureOf(team);
    const rival = figureOf(other);
    if (own !== rival) return { step, own, rival, rivalId: other.teamId };
  }
  return null;
}

/** Teams that nothing separates, and teams without a place, keep the order they were given in. */
export function rank<S extends Score>(
  contenders: readonly Contender<S>[],
  rules: RuleSet,
  lotOf: LotDrawer,
): Placing<S>[] {
  const steps = tieSteps(rules, lotOf);
  const behind = (a: Ranked<S>, b: Ranked<S>) => {
    if (a.score.total !== b.score.total) return b.score.total - a.score.total;
    const tie = breakTie(steps, a, b);
    return tie ? tie.rival - tie.own : 0;
  };

  const ranked: Ranked<S>[] = [];
  const unplaced: Placing<S>[] = [];
  for (const { teamId, score } of contenders) {
    if (score) ranked.push({ teamId, score, place: 0, draw: null });
    else unplaced.push({ teamId, score, total: 0, place: null, shared: false, tie: null, draw: null });
  }
  ranked.sort(behind);

  const places: Ranked<S>[][] = [];
  ranked.forEach((team, index) => {
    const above = ranked[index - 1];
    const isLevel = above !== undefined && behind(above, team) === 0;
    team.place = isLevel ? above.place : index + 1;
    if (isLevel) places.at(-1)?.push(team);
    else places.push([team]);
  });

  const placings: Placing<S>[] = [];
  places.forEach((sharing, index) => {
    for (const team of sharing) {
      const { teamId, score, place, draw } = team;
      const rival = [places[index + 1]?.[0], places[index - 1]?.[0]].find((next) => next?.score.total === score.total);
      const tie = rival ? breakTie(steps, team, rival) : null;
      placings.push({ teamId, score, total: score.total, place, shared: sharing.length > 1, tie, draw });
    }
  });
  return [...placings, ...unplaced];
}

/** Each step that was tried between two teams on one total, ending with the one that decided. */
export function tieTrail(team: Placing, other: Placing, rules: RuleSet): TieComparison[] {
  if (!team.score || !other.score) return [];
  const a = { ...team, score: team.score, place: 0 };
  const b = { ...other, score: other.score, place: 0 };
  // A tie that reached the draw has both lots on its placings, and the trail of any other ends before it.
  const trail = tieSteps(rules, () => 0).map(({ step, figureOf }) => ({ step, own: figureOf(a), rival: figureOf(b) }));
  const deciding = trail.findIndex(({ own, rival }) => own !== rival);
  return deciding < 0 ? trail : trail.slice(0, deciding + 1);
}
