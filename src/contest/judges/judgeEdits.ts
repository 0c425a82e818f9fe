import { Refusal } from '../../base/refusal';
import { countOf } from '../../text/wording';
import { storedEntries } from '../entries';
import { LIMITS } from '../limits';
import { judgeOf, tablesOf } from '../lookup';
import { seatsPerTable } from '../rules/seats';
import type { Contest, EditContext, Judge } from '../types';
import { describeSeat, freeSeats, fullPanel, judgeAt, nextTableNumber, type Seat, seatNumbers } from './seating';

export function cardsWrittenBy(contest: Contest, judges: readonly Judge[]): number {
  const ids = new Set(judges.map(({ id }) => id));
  return storedEntries(contest)
    .flatMap(({ entry }) => entry.cards)
    .filter(({ judgeId }) => ids.has(judgeId)).length;
}

function checkSeat(contest: Contest, { table, seat }: Seat): void {
  const seats = seatsPerTable(contest);
  if (table > LIMITS.tables) throw new Refusal('Too many tables', `Tables are numbered up to ${LIMITS.tables}.`);
  if (seat > seats) {
    throw new Refusal(`Seat ${seat} does not score`, `The rules take ${countOf(seats, 'judge')} per entry.`);
  }
}

/** The only way that judges join a contest. */
export function seatJudges(contest: Contest, judges: readonly Omit<Judge, 'id'>[], { newId }: EditContext): Contest {
  for (const judge of judges) {
    checkSeat(contest, judge);
    if (judgeAt(contest, judge)) throw new Refusal('Seat taken', `${describeSeat(judge)} already has a judge.`);
  }
  return { ...contest, judges: [...contest.judges, ...judges.map((judge) => ({ ...judge, id: newId() }))] };
}

const unnamed = (seats: readonly Seat[]) => seats.map((seat) => ({ ...seat, name: '' }));

export function addTables(contest: Contest, count: number, context: EditContext): Contest {
  const first = nextTableNumber(contest);
  const seats = Array.from({ length: count }, (_, index) =>
    seatNumbers(fullPanel(contest)).map((seat) => ({ table: first + index, seat })),
  );
  return seatJudges(contest, unnamed(seats.flat()), context);
}

export const fillSeats = (contest: Contest, context: EditContext): Contest =>
  seatJudges(contest, unnamed(freeSeats(contest)), context);

function withNames(contest: Contest, names: ReadonlyMap<string, string>): Contest {
  const judges = contest.judges.map((judge) => ({ ...judge, name: names.get(judge.id) ?? judge.name }));
  return { ...contest, judges };
}

/** Also how a substitute takes a seat: its cards are not touched. */
export const nameJudge = (contest: Contest, judgeId: string, name: string): Contest =>
  withNames(contest, new Map([[judgeId, name]]));

/**
 * Moves a judge, swapping with whoever has the other seat. Cards stay with the seat that they were
 * written at, as the paper says, so a seat that holds cards is never given up.
 */
export function moveJudge(contest: Contest, judgeId: string, to: Seat, context: EditContext): Contest {
  const judge = judgeOf(contest, judgeId);
  const other = judgeAt(contest, to);
  if (other) return nameJudge(nameJudge(contest, other.id, judge.name), judge.id, other.name);
  const vacated =
    cardsWrittenBy(contest, [judge]) > 0 ? nameJudge(contest, judgeId, '') : removeJudges(contest, [judge]);
  return seatJudges(vacated, [{ name: judge.name, table: to.table, seat: to.seat }], context);
}

export function removeJudges(contest: Contest, judges: readonly Judge[]): Contest {
  const cards = cardsWrittenBy(contest, judges);
  if (cards > 0) {
    throw new Refusal(
      `${countOf(cards, 'card')} would be lost`,
      'A seat stays for as long as it has cards. To bring in a substitute, change the name on the seat.',
    );
  }
  const ids = new Set(judges.map(({ id }) => id));
  return { ...contest, judges: contest.judges.filter(({ id }) => !ids.has(id)) };
}

/** Gives names, in order, to the unnamed and free seats, and adds tables for the rest. */
export function seatNames(contest: Contest, names: readonly string[], context: EditContext): Contest {
  const judgesPerEntry = seatsPerTable(contest);
  const nameless = tablesOf(contest)
    .flatMap(({ judges }) => judges)
    .filter(({ name, seat }) => name === '' && seat <= judgesPerEntry);
  const vacancies: (Seat & { id?: string })[] = [...nameless, ...freeSeats(contest)];
  vacancies.sort((a, b) => a.table - b.table || a.seat - b.seat);

  const firstNewTable = nextTableNumber(contest);
  const renamed = new Map<string, string>();
  const added: Omit<Judge, 'id'>[] = [];
  names.forEach((name, index) => {
    const beyond = index - vacancies.length;
    const { id, table, seat } = vacancies[index] ?? {
      table: firstNewTable + Math.floor(beyond / judgesPerEntry),
      seat: (beyond % judgesPerEntry) + 1,
    };
    if (id) renamed.set(id, name);
    else added.push({ name, table, seat });
  });
  return seatJudges(withNames(contest, renamed), added, context);
}
