import { countOf } from '../../text/wording';
import { addTables, fillSeats, removeJudges } from '../judges/judgeEdits';
import { freeSeatsAt, tablesMissing, tablesNeeded } from '../judges/seating';
import { tablesOf } from '../lookup';
import { scoringHasStarted } from '../progress';
import { asModified, changeRulesAndSeats } from '../rules/ruleEdits';
import type { Contest, Edit } from '../types';
import { countAllOverall } from './categoryEdits';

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
}

type Check = (contest: Contest) => SetupProblem | false;

const noTeams: Check = ({ teams }) => teams.length === 0 && { step: 'Teams', message: 'Add the teams', fixes: [] };

const tooFewTables: Check = (contest) => {
  const missing = tablesMissing(contest);
  if (missing === 0) return false;
  const tables = countOf(missing, 'table');
  const shortfall = `${countOf(contest.teams.length, 'team')} need ${countOf(tablesNeeded(contest), 'table')}`;
  return {
    step: 'Judges',
    message: contest.judges.length === 0 ? 'Seat the judges' : shortfall,
    fixes: [
      { label: `Add ${tables}`, outcome: `${tables} added`, edit: (to, context) => addTables(to, missing, context) },
    ],
  };
};

const scoreWith = (judgesPerEntry: number): Fix => ({
  label: `Score with ${judgesPerEntry}?`,
  outcome: `The rules now take ${judgesPerEntry} judges per entry`,
  edit: (contest) => changeRulesAndSeats(contest, asModified(contest.rules, { ...contest.rules, judgesPerEntry })),
});

const FILL_SEATS: Fix = { label: 'Fill the seats', outcome: 'Every seat is filled', edit: fillSeats };

export const shortTable: Check = (contest) => {
  const { rules } = contest;
  const tables = tablesOf(contest);
  const short = tables.filter((table) => freeSeatsAt(table, rules).length > 0);
  const [shortest] = [...short].sort((a, b) => a.judges.length - b.judges.length);
  if (!shortest) return false;
  const seated = rules.judgesPerEntry - freeSeatsAt(shortest, rules).length;
  // Once there are cards, only the Rules screen may change the count, since it asks first.
  const fewer = seated >= 2 && !scoringHasStarted(contest) ? [scoreWith(seated)] : [];
  return {
    step: 'Judges',
    message: `Table ${shortest.number} has ${seated} of ${rules.judgesPerEntry} judges`,
    fixes: short.length === tables.length ? [...fewer, FILL_SEATS] : [FILL_SEATS, ...fewer],
  };
};

const seatsBeyondRules: Check = ({ judges, rules }) => {
  const spare = judges.filter(({ seat }) => seat > rules.judgesPerEntry);
  const counted = countOf(spare.length, 'judge');
  return (
    spare.length > 0 && {
      step: 'Judges',
      message: `${counted} beyond seat ${rules.judgesPerEntry} will not score`,
      fixes: [{ label: `Remove ${counted}`, outcome: `${counted} removed`, edit: (from) => removeJudges(from, spare) }],
    }
  );
};

const nothingOverall: Check = ({ categories }) => {
  if (categories.length === 0) return { step: 'Categories', message: 'Add a category', fixes: [] };
  return (
    !categories.some(({ countsForOverall }) => countsForOverall) && {
      step: 'Categories',
      message: 'No category counts overall',
      fixes: [{ label: 'Count them all', outcome: 'Every category counts overall', edit: countAllOverall }],
    }
  );
};

/** What is not ready for scoring, in the order to deal with it. */
export const setupProblems = (contest: Contest): SetupProblem[] =>
  [noTeams, shortTable, tooFewTables, seatsBeyondRules, nothingOverall]
    .map((check) => check(contest))
    .filter((problem) => problem !== false);
