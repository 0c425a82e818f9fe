import { listOf } from '../../text/wording';
import { isStruck, type Tray } from '../cards/trays';
import { absenceOf, entryOf, tableOfEntry } from '../entries';
import { ABSENCE_LABELS } from '../history/wording';
import { differenceFromSlips } from '../kit/printedSlips';
import { teamOf } from '../lookup';
import { hasCards, numbersOn, placeOf } from '../plan/trays';
import type { Contest } from '../types';

// A planned tray is keyed without being tapped in, so nobody has held it against the paper.

const isTappedIn = ({ settled }: Tray) => settled !== undefined;

const boxesAre = (numbers: readonly number[]) =>
  numbers.length === 1 ? `Box ${listOf(numbers)} is` : `Boxes ${listOf(numbers)} are`;

function strays(contest: Contest, { categoryId, table, teamIds: [first = ''] }: Tray) {
  const planned = placeOf(contest, { categoryId, teamId: first })?.tray;
  return (planned?.table === table ? planned.teamIds : []).flatMap((teamId) => {
    const judgedAt = tableOfEntry(contest, { categoryId, teamId }) ?? table;
    return judgedAt === table ? [] : { number: teamOf(contest, teamId).turnInNumber, judgedAt };
  });
}

function paperCaution(contest: Contest, tray: Tray, explained: readonly number[]): string[] {
  const difference = differenceFromSlips(contest, tray);
  if (!difference) return [];
  const { kind, printed, added, gone } = difference;
  if (kind === 'longer') return [`${boxesAre(added)} not on the printed slips.`];
  if (kind !== 'shorter') return [`The printed slips list ${listOf(printed)}.`];
  const unexplained = gone.filter((number) => !explained.includes(number));
  return unexplained.length > 0 ? [`${boxesAre(unexplained)} on the printed slips, but not on this tray.`] : [];
}

/** A box that came and was then ruled out may have scores on the paper, in a row that takes none. */
const rowsToSkip = (contest: Contest, { categoryId, teamIds }: Tray): string[] =>
  teamIds.flatMap((teamId) => {
    const entry = entryOf(contest, { categoryId, teamId });
    const kind = isStruck(contest, { categoryId, teamId }) && absenceOf(entry)?.kind;
    if (!kind || (kind !== 'disqualified' && entry.arrivedAt === undefined)) return [];
    return `Box ${teamOf(contest, teamId).turnInNumber} is ruled ${ABSENCE_LABELS[kind]}. Skip its row.`;
  });

/** Each way in which the slips in hand may have other rows than the tray. */
export function trayCautions(contest: Contest, tray: Tray): string[] {
  if (isTappedIn(tray)) return [];
  const elsewhere = strays(contest, tray);
  return [
    ...elsewhere.map(({ number, judgedAt }) => `Box ${number} went to table ${judgedAt}.`),
    ...paperCaution(
      contest,
      tray,
      elsewhere.map(({ number }) => number),
    ),
    ...rowsToSkip(contest, tray),
  ];
}

/** What to ask first, where keying the printed slips row by row could put scores on other boxes unnoticed. */
export function slipsQuestion(contest: Contest, tray: Tray): { title: string; message: string } | undefined {
  const difference = isTappedIn(tray) && hasCards(contest, tray) ? undefined : differenceFromSlips(contest, tray);
  if (difference?.kind !== 'other' && difference?.kind !== 'renumbered') return undefined;
  const lists = `Printed\n${difference.printed.join(', ')}\n\nNow\n${numbersOn(contest, tray).join(', ')}`;
  return difference.kind === 'other'
    ? { title: 'The printed slips list other boxes', message: `${lists}\n\nGo by what the judges were served.` }
    : {
        title: 'Boxes were renumbered after printing',
        message: `${lists}\n\nEach row is still planned for the same team. Change the tray only if other teams’ boxes came.`,
      };
}
