import {
  boxLegs,
  boxWithTwoTables,
  misfitsOf,
  type Move,
  moveCards,
  type MovePlan,
  planMove,
} from '../../contest/cards/cardMoves';
import { type AtTable, sharesBoxes, type Tray } from '../../contest/cards/trays';
import { describeBox, isSameBox, tableOfEntry } from '../../contest/entries';
import { batchAfter, type MadeMove, placeAfterMove, trayAfter } from '../../contest/keying/following';
import { type Place, refitPlace } from '../../contest/keying/place';
import { categoryOf, judgeOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { countOf, listOf } from '../../text/wording';
import { settleRulings } from '../cards/rulings';
import { currentContest, editContest, withUndo } from '../contests/contests';
import { confirm } from '../prompts';
import { keepDraft, keepTrays, placeAid, readDraft, tappedTrays, traysAtTable } from './drafts';
import { useKeyingStore } from './state';

export const MOVED_PLURALS = { card: 'cards', box: 'boxes', slip: 'slips' };

/** A planned tray whose rows a move has changed was not as planned, so it is kept as if it had been tapped in. */
function traysAfter(made: MadeMove, before: Contest, at: AtTable): Tray[] {
  const tapped = tappedTrays(before, at);
  const changed = traysAtTable(before, at).flatMap((tray) => {
    const after = trayAfter(made, tray);
    return tapped.some((each) => sharesBoxes(each, tray)) || after.teamIds.join() === tray.teamIds.join() ? [] : after;
  });
  return [...changed, ...tapped.map((tray) => trayAfter(made, tray))];
}

/** All that score entry holds about the paper in hand, as it stands or as a move leaves it. Returns a way to set it. */
function keyingAfter(contest: Contest, { from, to }: Move, made?: MadeMove): () => void {
  const followed = <Held extends Place>(place: Held): Held => ({ ...place, ...(made && placeAfterMove(made, place)) });
  const tables = new Set([judgeOf(contest, from.judgeId).table, tableOfEntry(contest, to) ?? []].flat());
  const traysByTable = [...tables].map((table) => {
    const at = { categoryId: from.categoryId, table };
    return { at, trays: made ? traysAfter(made, contest, at) : tappedTrays(contest, at) };
  });
  const [draft, place] = [readDraft(contest), placeAid(contest).read()];
  const batch = draft && made ? batchAfter(made, draft) : draft;
  const resumed = place && followed(refitPlace(contest, place));
  const store = useKeyingStore.getState();
  const keying = store.keying && followed(store.keying);
  const covered = new Map([...store.covered].map(([owner, left]) => [owner, followed(left)]));
  return () => {
    for (const { at, trays } of traysByTable) keepTrays(contest, at, trays);
    keepDraft(contest, batch);
    placeAid(contest).keep(resumed);
    useKeyingStore.setState({ keying, covered });
  };
}

function agreesToMisfits(contest: Contest, plan: MovePlan): Promise<boolean> | true {
  const misfits = misfitsOf(contest, plan);
  if (misfits.length === 0) return true;
  const names = listOf([...new Set(misfits.map(({ to }) => categoryOf(contest, to.categoryId).name))]);
  return confirm({
    title: 'Another scorecard',
    message: `${countOf(misfits.length, 'card')} would not fit the scorecard of ${names}, and would not count until keyed again.`,
    confirmLabel: 'Move anyway',
  });
}

/** Moves saved cards, and with them whatever is still being keyed from the same paper. False where the user cancels. */
export async function makeMove(move: Move): Promise<boolean> {
  const contest = currentContest();
  const plan = planMove(contest, move);
  const moved = moveCards(contest, plan);
  const swaps = plan.returning.length > 0;
  const [follow, goBack] = [keyingAfter(contest, move, { ...move, contest: moved, swaps }), keyingAfter(contest, move)];

  if (!(await agreesToMisfits(contest, plan))) return false;
  const mixedBox = boxWithTwoTables(moved, plan);
  const message = mixedBox && `${describeBox(contest, mixedBox)} would have cards from two tables.`;
  if (message && !(await confirm({ title: 'Card from another table', message, confirmLabel: 'Move anyway' })))
    return false;
  const crossing = [...plan.going, ...plan.returning].filter(({ from, to }) => !isSameBox(from, to));
  const settle = await settleRulings(
    crossing.map(({ to }) => to),
    boxLegs(move, plan),
  );
  // A second touch on the button finds the move made.
  if (!settle || currentContest() !== contest) return false;

  const done = swaps ? `Swapped the ${MOVED_PLURALS[move.scope]}` : `Moved ${countOf(plan.going.length, 'card')}`;
  withUndo(done, () => editContest(() => settle(moved)), goBack);
  follow();
  return true;
}
