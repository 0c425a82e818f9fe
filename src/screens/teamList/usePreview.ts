import { useMemo, useState } from 'react';

import { Refusal } from '../../base/refusal';
import type { Contest } from '../../contest/types';
import { NO_CHOICES } from '../../directory/teamList/plan/choices';
import { planImport } from '../../directory/teamList/plan/plan';
import type { Choices, ImportPlan, Outcome, PlannedRow } from '../../directory/teamList/plan/types';
import type { ListTable } from '../../directory/teamList/table';
import { readList } from '../../directory/teamList/teams';
import type { ReadList } from '../../directory/teamList/types';
import { deviceRegion } from '../../services/locale';
import { directoryTeams } from '../../stores/teams/directory';

export interface Preview {
  readonly list: ReadList;
  readonly plan: ImportPlan;
  /** The plan's rows, with those that need a look first. A choice never moves a row from under the finger. */
  readonly rows: readonly PlannedRow[];
  readonly contest?: Contest;
  readonly choices: Choices;
  readonly choose: (choices: Choices) => void;
}

const NO_TEAM_COLUMN = 'This list has no team column. Tap the column that holds the team names, and choose Team name.';

const URGENCY: Record<Outcome, number> = { unsure: 0, skipped: 1, repeat: 1, updated: 3, new: 4, unchanged: 5 };
const WARNED = 2;

const urgencyOf = ({ outcome, warnings }: PlannedRow) =>
  Math.min(URGENCY[outcome], warnings.length > 0 ? WARNED : Infinity);

function firstReading(table: ListTable, contest?: Contest) {
  if (!table.mapping.includes('name')) return NO_TEAM_COLUMN;
  try {
    const list = readList(table, deviceRegion);
    const plan = planImport(list.rows, directoryTeams(), { contest });
    return { list, plan, urgencies: plan.rows.map(urgencyOf) };
  } catch (error) {
    // The columns that are chosen decide how many teams there are, so the limit can be met at any time.
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}

/** The plan for a list as the user has changed it, or why there can be none. */
export function usePreview(table: ListTable, contest: Contest | undefined, onChosen: () => void): Preview | string {
  const [choices, setChoices] = useState(NO_CHOICES);
  const first = useMemo(() => firstReading(table, contest), [table, contest]);
  const planned = useMemo(() => {
    if (typeof first === 'string') return first;
    const { list, urgencies } = first;
    const plan = choices === NO_CHOICES ? first.plan : planImport(list.rows, directoryTeams(), { contest, choices });
    const rows = plan.rows
      .map((row, at) => ({ row, urgency: urgencies[at] ?? 0 }))
      .sort((a, b) => a.urgency - b.urgency)
      .map(({ row }) => row);
    return { list, plan, rows, contest, choices };
  }, [first, contest, choices]);

  function choose(next: Choices) {
    setChoices(next);
    onChosen();
  }

  return typeof planned === 'string' ? planned : { ...planned, choose };
}
