import { fittingCards } from '../entries';
import { judgeOf, rulesOf, type Table, tablesOf } from '../lookup';
import type { Contest, Judge } from '../types';

/** What happens at one table when the rules take fewer judges. */
export interface TableChange {
  readonly table: number;
  readonly stopping: readonly Judge[];
  /** Everyone whose seat number changes. Those who stop go to the seats past the last that scores. */
  readonly moves: readonly { readonly judge: Judge; readonly to: number }[];
}

const scoringAt = ({ judges }: Table, { rules }: Contest) => judges.filter(({ seat }) => seat <= rules.judgesPerEntry);

/** The judges of each box in a category, among the seats that would still score it. */
function panelsIn(contest: Contest, categoryId: string, judgesPerEntry: number): Judge[][] {
  const seats = Math.max(contest.rules.judgesPerEntry, judgesPerEntry);
  const rules = rulesOf(contest, { categoryId });
  return [...(contest.entries.get(categoryId)?.values() ?? [])].map((entry) =>
    fittingCards(entry, rules)
      .map(({ judgeId }) => judgeOf(contest, judgeId))
      .filter(({ seat }) => seat <= seats),
  );
}

/**
 * How many seats must stop scoring, in one category or in the whole contest, and which there are to choose from.
 * A table that is short gives up its free seats.
 */
export function seatChoice(
  contest: Contest,
  judgesPerEntry: number,
  categoryId: string | null = null,
): { count: number; seats: number[] } {
  const panels =
    categoryId === null
      ? tablesOf(contest).map((table) => scoringAt(table, contest))
      : panelsIn(contest, categoryId, judgesPerEntry);
  const overfull = panels.filter(({ length }) => length > judgesPerEntry);
  return {
    count: Math.max(0, ...overfull.map(({ length }) => length - judgesPerEntry)),
    seats: [...new Set(overfull.flat().map(({ seat }) => seat))].sort((a, b) => a - b),
  };
}

/** The `picked` seats stop first, and then the highest. */
export function tableChanges(contest: Contest, judgesPerEntry: number, picked: readonly number[]): TableChange[] {
  const isPicked = ({ seat }: Judge) => Number(picked.includes(seat));
  return tablesOf(contest).flatMap((table) => {
    const scoring = scoringAt(table, contest);
    if (scoring.every(({ seat }) => seat <= judgesPerEntry)) return [];
    const leaving = [...scoring].sort((a, b) => isPicked(a) - isPicked(b)).slice(judgesPerEntry);
    const stopping = scoring.filter((judge) => leaving.includes(judge));
    const moves = [...scoring.filter((judge) => !leaving.includes(judge)), ...stopping]
      .map((judge, index) => ({ judge, to: index + 1 }))
      .filter(({ judge, to }) => judge.seat !== to);
    return [{ table: table.number, stopping, moves }];
  });
}

/** Reseats the judges for rules that take `judgesPerEntry`. Cards follow their judge. */
export function closeUpSeats(contest: Contest, judgesPerEntry: number, picked: readonly number[] = []): Contest {
  const moves = tableChanges(contest, judgesPerEntry, picked).flatMap((change) => change.moves);
  if (moves.length === 0) return contest;
  const seats = new Map(moves.map(({ judge, to }) => [judge, to]));
  return { ...contest, judges: contest.judges.map((judge) => ({ ...judge, seat: seats.get(judge) ?? judge.seat })) };
}
