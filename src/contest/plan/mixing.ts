import { groupedBy, itemAt } from '../../base/lists';
import { BREAKS_A_RULE, COST, costOn, type Entrant, join, leave, type Load, type Prices } from './ledger';

/** One category's trays. */
interface Round {
  readonly loads: readonly Load[];
  readonly loadOf: Map<Entrant, Load>;
  readonly divisions: ReadonlyMap<string | undefined, readonly Entrant[]>;
}

interface Stage {
  readonly acrossDivisions: boolean;
  /** How much worse a step may make things, to get a box that breaks a rule out of a corner. */
  readonly slack: number;
}

// Divisions are opened up only for what could not be mended inside them, and the last stage tidies after the third.
const STAGES: readonly Stage[] = [
  { acrossDivisions: false, slack: 0 },
  { acrossDivisions: true, slack: 0 },
  { acrossDivisions: true, slack: COST.tableAgain / 2 },
  { acrossDivisions: true, slack: 0 },
];
/** Exchanges tried in one stage, which bounds the time where the rules cannot all be met. */
const EFFORT = { toMend: 40_000, toImprove: 4_000, perBox: 20 };

function roundOf(loads: readonly Load[]): Round {
  const loadOf = new Map(loads.flatMap((load) => load.entrants.map((entrant) => [entrant, load] as const)));
  const divisions = groupedBy(loadOf.keys(), (entrant) => entrant.divisionId);
  return { loads, loadOf, divisions };
}

/** Exchanges boxes between the trays of these categories while that lowers their cost. Trays stay as even as they were. */
export function mix(categories: readonly (readonly Load[])[], prices: Prices, seed: number): void {
  const rounds = categories.map(roundOf);
  const boxes = rounds.flatMap((round) => [...round.loadOf.keys()].map((entrant) => ({ round, entrant })));
  let state = (seed % 0x7ffffffe) + 1;

  /** A Lehmer generator, so that one contest always gets one plan. */
  function anyOf<Item>(items: readonly Item[]): Item | undefined {
    state = (state * 48271) % 0x7fffffff;
    return items[state % items.length];
  }

  function costIn({ loadOf }: Round, entrant: Entrant): number {
    const load = loadOf.get(entrant);
    return load ? costOn(load, entrant, prices) : 0;
  }

  /** Gives the change in cost, as `swap` does. */
  function shift(round: Round, entrant: Entrant, from: Load, to: Load): number {
    const saved = costOn(from, entrant, prices);
    leave(from, entrant);
    join(to, entrant);
    round.loadOf.set(entrant, to);
    return costOn(to, entrant, prices) - saved;
  }

  function swap(round: Round, a: Entrant, b: Entrant): number {
    const [ofA, ofB] = [round.loadOf.get(a), round.loadOf.get(b)];
    return ofA && ofB && ofA !== ofB ? shift(round, a, ofA, ofB) + shift(round, b, ofB, ofA) : 0;
  }

  /** Where a swap sends a team to a table that it meets in another category, the two swap there as well, and so on. */
  function trySwap(first: Round, a: Entrant, b: Entrant, slack: number): void {
    const swapped: Round[] = [];
    const clashes = (round: Round, entrant: Entrant) =>
      swapped.some(({ loadOf }) => loadOf.get(entrant)?.table === round.loadOf.get(entrant)?.table);
    let change = 0;
    let next: Round | undefined = first;
    while (next) {
      change += swap(next, a, b);
      if (change <= slack) return;
      swapped.push(next);
      next = rounds.find((round) => !swapped.includes(round) && (clashes(round, a) || clashes(round, b)));
    }
    for (const round of swapped) swap(round, a, b);
  }

  function tryShift(round: Round, entrant: Entrant, to: Load, slack: number): void {
    const from = round.loadOf.get(entrant);
    if (!from || from.entrants.length <= to.entrants.length) return;
    if (shift(round, entrant, from, to) > slack) shift(round, entrant, to, from);
  }

  function tryOnce(round: Round, entrant: Entrant, stage: Stage, mends: boolean): void {
    const load = stage.acrossDivisions ? anyOf(round.loads) : undefined;
    if (load && mends) tryShift(round, entrant, load, stage.slack);
    const partner = anyOf(load?.entrants ?? round.divisions.get(entrant.divisionId) ?? []);
    if (partner && round.loadOf.get(partner) !== round.loadOf.get(entrant)) {
      trySwap(round, entrant, partner, stage.slack);
    }
  }

  /** Works on the boxes that cost `least` or more, until there are none or the effort is spent. */
  function work(stage: Stage, least: number, effort: number): void {
    const costsTooMuch = ({ round, entrant }: (typeof boxes)[number]) => costIn(round, entrant) >= least;
    let spent = 0;
    for (let due = boxes.filter(costsTooMuch); due.length > 0 && spent < effort; due = boxes.filter(costsTooMuch)) {
      for (let turn = 0; turn < EFFORT.perBox * due.length && spent < effort; turn += 1) {
        const box = itemAt(due, turn % due.length);
        if (!costsTooMuch(box)) continue;
        tryOnce(box.round, box.entrant, stage, least === BREAKS_A_RULE);
        spent += 1;
      }
    }
  }

  if (rounds.every(({ loads }) => loads.length < 2)) return;
  for (const stage of STAGES) {
    work(stage, BREAKS_A_RULE, stage.acrossDivisions ? EFFORT.toMend : EFFORT.toImprove + 3 * boxes.length);
    if (stage.slack === 0) work(stage, 1, EFFORT.toImprove + boxes.length);
  }
}
