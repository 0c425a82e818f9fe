import { countOf } from '../../text/wording';
import { addTables, fillSeats, removeJudges } from '../judges/judgeEdits';
import { fitsOnePanel, isOnePanel, scoringJudges, tablesMissing, tablesNeeded } from '../judges/seating';
import { divisionOf, judgedCategories, rulesOf, tablesOf } from '../lookup';
import { hasPlan } from '../plan/trays';
import { scoringHasStarted } from '../progress';
import { scoreWithAtMost } from '../rules/ruleEdits';
import { seatsPerTable } from '../rules/seats';
import { hasDivisions } from '../teams/divisions';
import type { Contest, Edit } from '../types';
import { countAllOverall, mayCountOverall } from './categoryEdits';

export const SETUP_STEPS = ['Teams', 'Judges', 'Categories'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

export interface Fix {
  readonly label: string;
  /** What to say once it is made. */
  readonly outcome: string;
  readonly edit: Edit;
}

export interface SetupProblem {
  readonly step: SetupStep;
  readonly message: string;
  /** The likeliest first. Empty where only the user knows what is missing. */
  readonly fixes: readonly Fix[];
  /** Where it is put right, if not on its step's tab. */
  readonly screen?: 'Divisions';
}

type Check = (contest: Contest) => SetupProblem | false;

const noTeams: Check = ({ teams }) => teams.length === 0 && { step: 'Teams', message: 'Add the teams', fixes: [] };

export const noDivision: Check = (contest) => {
  const { length } = hasDivisions(contest) ? contest.teams.filter((team) => !divisionOf(contest, team)) : [];
  const message = `${countOf(length, 'team has', 'teams have')} no division`;
  return length > 0 && { step: 'Teams', message, fixes: [], screen: 'Divisions' };
};

/** False where every category takes votes. */
export const needsJudges = (contest: Contest): boolean =>
  contest.categories.length === 0 || judgedCategories(contest).length > 0;

const moreTables = (count: number): Fix => ({
  label: `Add ${countOf(count, 'table')}`,
  outcome: `${countOf(count, 'table')} added`,
  edit: (contest, context) => addTables(contest, count, context),
});

const ONE_PANEL: Fix = { ...moreTables(1), label: 'One panel', outcome: 'One panel tastes every box' };

const tooFewTables: Check = (contest) => {
  const missing = tablesMissing(contest);
  if (missing === 0 || isOnePanel(contest) || !needsJudges(contest)) return false;
  if (contest.judges.length === 0) {
    const panel = missing > 1 && fitsOnePanel(contest) ? [ONE_PANEL] : [];
    return { step: 'Judges', message: 'Seat the judges', fixes: [moreTables(missing), ...panel] };
  }
  // A plan has settled how these tables share the boxes, and a late team must not reopen that.
  if (hasPlan(contest)) return false;
  const message = `${countOf(contest.teams.length, 'team')} need ${countOf(tablesNeeded(contest), 'table')}`;
  return { step: 'Judges', message, fixes: [moreTables(missing)] };
};

const scoreWith = (judges: number): Fix => ({
  label: `Score with ${judges}?`,
  outcome: `The rules now take ${judges} judges per entry`,
  edit: (contest) => scoreWithAtMost(contest, judges),
});

const FILL_SEATS: Fix = { label: 'Fill the seats', outcome: 'Every seat is filled', edit: fillSeats };

/** The category that a table is short of judges for. One under the contest's rules comes first. */
function shortfallAt(contest: Contest, table: number) {
  const wanting = judgedCategories(contest).flatMap((category) => {
    const seated = scoringJudges(contest, table, category.id).length;
    const needed = rulesOf(contest, { categoryId: category.id }).judgesPerEntry;
    return seated < needed ? { table, category, seated, needed } : [];
  });
  return wanting.find(({ category }) => !category.scorecard) ?? wanting[0];
}

export const shortTable: Check = (contest) => {
  const tables = tablesOf(contest);
  const short = tables.flatMap(({ number }) => shortfallAt(contest, number) ?? []);
  const [shortest] = [...short].sort((a, b) => a.seated - b.seated);
  if (!shortest) return false;
  const { table, category, seated, needed } = shortest;
  // Once there are cards, only the Rules screen may change the count, since it asks first.
  const fewer = seated >= 2 && !scoringHasStarted(contest) ? [scoreWith(seated)] : [];
  return {
    step: 'Judges',
    message: category.scorecard
      ? `${category.name} takes ${countOf(needed, 'judge')}, and table ${table} has ${seated}`
      : `Table ${table} has ${seated} of ${needed} judges`,
    fixes: short.length === tables.length ? [...fewer, FILL_SEATS] : [FILL_SEATS, ...fewer],
  };
};

const seatsBeyondRules: Check = (contest) => {
  const seats = seatsPerTable(contest);
  const spare = contest.judges.filter(({ seat }) => seat > seats);
  const counted = countOf(spare.length, 'judge');
  return (
    spare.length > 0 && {
      step: 'Judges',
      message: `${counted} beyond seat ${seats} will not score`,
      fixes: [{ label: `Remove ${counted}`, outcome: `${counted} removed`, edit: (from) => removeJudges(from, spare) }],
    }
  );
};

const nothingOverall: Check = ({ categories }) => {
  if (categories.length === 0) return { step: 'Categories', message: 'Add a category', fixes: [] };
  return (
    categories.some(mayCountOverall) &&
    !categories.some(({ countsForOverall }) => countsForOverall) && {
      step: 'Categories',
      message: 'No category counts overall',
      fixes: [{ label: 'Count them all', outcome: 'Every category counts overall', edit: countAllOverall }],
    }
  );
};

/** What is not ready for scoring, in the order to deal with it. */
export const setupProblems = (contest: Contest): SetupProblem[] =>
  [noTeams, noDivision, shortTable, tooFewTables, seatsBeyondRules, nothingOverall]
    .map((check) => check(contest))
    .filter((problem) => problem !== false);
