import type { ListRow } from '../types';
import type { Aspect, Choices, ImportPlan, PlannedRow, RowChoice } from './types';

export const NO_CHOICES: Choices = { rows: new Map(), dropped: new Set(), createsDivisions: true };

export const choiceFor = ({ rows }: Choices, { line }: ListRow): RowChoice => rows.get(line) ?? {};

export const isIncluded = (choices: Choices, row: ListRow): boolean =>
  row.usable && (choiceFor(choices, row).included ?? row.skipped === undefined);

function withRowChoices(choices: Choices, made: readonly (readonly [ListRow, RowChoice])[]): Choices {
  const rows = made.map(([row, choice]) => [row.line, { ...choiceFor(choices, row), ...choice }] as const);
  return { ...choices, rows: new Map([...choices.rows, ...rows]) };
}

export const withRowChoice = (choices: Choices, row: ListRow, choice: RowChoice): Choices =>
  withRowChoices(choices, [[row, choice]]);

export function withRefusal(choices: Choices, row: ListRow, aspect: Aspect, isRefused: boolean): Choices {
  const { refused = [], taken = [] } = choiceFor(choices, row);
  const put = (aspects: readonly Aspect[], isIn: boolean) => [
    ...aspects.filter((each) => each !== aspect),
    ...(isIn ? [aspect] : []),
  ];
  return withRowChoice(choices, row, { refused: put(refused, isRefused), taken: put(taken, !isRefused) });
}

/** Yes takes a row for the likeliest of its candidates. */
export const answerOf = ({ candidates: [likeliest] }: PlannedRow, isSame: boolean): RowChoice => ({
  match: isSame && likeliest ? likeliest.match : null,
});

export const withAllAnswered = (choices: Choices, { teams }: ImportPlan, isSame: boolean): Choices =>
  withRowChoices(
    choices,
    teams.filter(({ outcome }) => outcome === 'unsure').map((team) => [team.row, answerOf(team, isSame)]),
  );
