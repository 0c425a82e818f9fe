import { remember } from '../base/remember';
import type { Points } from '../contest/points';
import { DRAW_STEP, DROPPED_STEP } from '../contest/rules/rules';
import type { Absence, RuleSet } from '../contest/types';
import type { LotDrawer } from './draw';
import { type Score, sumFor } from './entryScore';

export interface Contender {
  readonly teamId: string;
  /** Null for a team that takes no place. */
  readonly score: Score | null;
  /** The ruling that left it without a score in this category. */
  readonly absence?: Absence['kind'];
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

export interface Placing extends Contender {
  /** The division that it is ranked in, or null for the whole field. */
  readonly divisionId: string | null;
  /** In a vote category, the count. Write it with `formatTotal`. */
  readonly total: Points;
  readonly place: number | null;
  /** Another team has the same place. */
  readonly shared: boolean;
  /** What parted the team from the next place down on its total or, for the last of them, the next up. */
  readonly tie: TieBreak | null;
  /** The team's lot, where a tie went as far as the draw. */
  readonly draw: number | null;
}

type OpenPlacing = { -readonly [Key in keyof Placing]: Placing[Key] };

interface TieStep {
  readonly step: string;
  readonly figureOf: (team: Placing) => number;
}

const tieStepsOf = remember((rules: RuleSet) => {
  const cards = rules.tieSumsIncludeDropped ? 'all' : 'counted';
  return (rules.tieBreakOn ? rules.tieBreakOrder : []).map((step): TieStep => {
    if (step === DRAW_STEP) return { step, figureOf: ({ draw }) => draw ?? 0 };
    if (step === DROPPED_STEP) return { step, figureOf: ({ score }) => score?.droppedTotal ?? 0 };
    return { step, figureOf: ({ score }) => sumFor(score, step)[cards] };
  });
});

/** Splits teams into groups of equal figure, highest first. Within a group they keep their order. */
function groupsBy(teams: OpenPlacing[], figureOf: (team: Placing) => number): OpenPlacing[][] {
  const groups: OpenPlacing[][] = [];
  let last = NaN;
  for (const team of teams.sort((a, b) => figureOf(b) - figureOf(a))) {
    const figure = figureOf(team);
    if (figure === last) groups[groups.length - 1]?.push(team);
    else groups.push([team]);
    last = figure;
  }
  return groups;
}

function noteTie(teams: readonly OpenPlacing[], rivals: readonly Placing[], { step, figureOf }: TieStep): void {
  const rival = rivals[0] as Placing;
  for (const team of teams) team.tie = { step, own: figureOf(team), rival: figureOf(rival), rivalId: rival.teamId };
}

/** Teams that nothing separates, and teams without a place, keep the order they were given in. */
export function rank(
  contenders: readonly Contender[],
  rules: RuleSet,
  lotOf: LotDrawer,
  divisionId: string | null = null,
): Placing[] {
  const steps = tieStepsOf(rules);
  const teams = contenders.map(({ teamId, score, absence }): OpenPlacing => ({
    teamId,
    score,
    absence,
    divisionId,
    total: score?.total ?? 0,
    place: null,
    shared: false,
    tie: null,
    draw: null,
  }));
  const placed: OpenPlacing[] = [];
  let lastPlace: readonly OpenPlacing[] = [];

  /** Places teams that are level so far. `partedBy` is the step that put them below the last place given. */
  function settle(level: OpenPlacing[], depth: number, partedBy: TieStep | undefined): void {
    const next = level.length > 1 ? steps[depth] : undefined;
    if (next) {
      if (next.step === DRAW_STEP) for (const team of level) team.draw = lotOf(team.teamId);
      const figure = next.figureOf(level[0] as Placing);
      if (level.every((team) => next.figureOf(team) === figure)) return settle(level, depth + 1, partedBy);
      return groupsBy(level, next.figureOf).forEach((group, index) =>
        settle(group, depth + 1, index === 0 ? partedBy : next),
      );
    }
    const place = placed.length + 1;
    for (const team of level) {
      team.place = place;
      team.shared = level.length > 1;
      placed.push(team);
    }
    if (partedBy) {
      noteTie(lastPlace, level, partedBy);
      noteTie(level, lastPlace, partedBy);
    }
    lastPlace = level;
  }

  const scored = teams.filter(({ score }) => score);
  for (const level of groupsBy(scored, ({ total }) => total)) settle(level, 0, undefined);
  return placed.concat(teams.filter(({ score }) => !score));
}

/** Each step that was tried between two teams on one total, ending with the one that decided. */
export function tieTrail(team: Placing, other: Placing, rules: RuleSet): TieComparison[] {
  const trail = tieStepsOf(rules).map(({ step, figureOf }) => ({ step, own: figureOf(team), rival: figureOf(other) }));
  const deciding = trail.findIndex(({ own, rival }) => own !== rival);
  return deciding < 0 ? trail : trail.slice(0, deciding + 1);
}
