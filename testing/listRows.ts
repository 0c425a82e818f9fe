import { detailsOf } from '../src/contest/teams/teamDetails';
import type { Contest, TeamDetails } from '../src/contest/types';
import { applyPlan } from '../src/directory/teamList/plan/apply';
import { NO_CHOICES } from '../src/directory/teamList/plan/choices';
import { planImport } from '../src/directory/teamList/plan/plan';
import type { Choices, RowChoice } from '../src/directory/teamList/plan/types';
import type { ListRow } from '../src/directory/teamList/types';
import type { Directory } from '../src/directory/types';
import { context } from './contests';
import { team } from './teams';

export type Listed = Partial<TeamDetails & ListRow>;

/** A list as it is read, from line 2 on. */
export const rowsOf = (...listed: Listed[]): ListRow[] =>
  listed.map((each, at) => {
    const { name, captainName, address, phone, email, notes, ...rest } = each;
    return { line: at + 2, text: name, details: detailsOf(team(name, each)), flags: [], usable: true, ...rest };
  });

/** Choices for rows, by line. */
export const choosing = (rows: Record<number, RowChoice>, rest: Partial<Choices> = {}): Choices => ({
  ...NO_CHOICES,
  rows: new Map(Object.entries(rows).map(([line, choice]) => [Number(line), choice])),
  ...rest,
});

/** Plans and applies. */
export function imported(
  rows: ListRow[],
  before: Directory = [],
  { contest, choices }: { contest?: Contest; choices?: Choices } = {},
) {
  const plan = planImport(rows, before, { contest, choices });
  const { directory, edit } = applyPlan(plan, before, context);
  return { plan, directory, contest: contest && edit(contest), outcomes: plan.rows.map(({ outcome }) => outcome) };
}
