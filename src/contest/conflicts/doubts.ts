import { digestOf } from '../../base/hash';
import { signatureOf } from '../crew/crew';
import { changesMissingFrom } from '../exchange/holdings';
import { withChanges } from '../history/derive';
import { inForceOn } from '../history/inForce';
import type { CardChange, Change, DoubtFact, EntryChange, KeyedUnder } from '../history/types';
import type { Contest } from '../types';
import { isPastTheSeats, keyedUnder } from './keyedUnder';

function causeOfDoubt(contest: Contest, card: CardChange, then: KeyedUnder): DoubtFact['cause'] | undefined {
  const now = keyedUnder(contest, card);
  if (!now) return undefined;
  if (now.turnInNumber !== then.turnInNumber) return 'renumbered';
  if (now.criteria !== then.criteria && !card.averaged) return 'criteria';
  return isPastTheSeats(contest, card) && !card.surplus ? 'seat' : undefined;
}

/**
 * Makes a conflict of each arriving card that was keyed under another setup. Cards that were here when the setup
 * changed follow their team, so this is decided once, on arrival. `from` is the copy that the cards came in.
 */
export function withDoubts(contest: Contest, arrived: readonly Change[], from?: Contest): Contest {
  const by = signatureOf(contest);
  const doubts = arrived.flatMap((card): EntryChange[] => {
    if (card.kind !== 'card') return [];
    const then = card.under ?? (from && keyedUnder(from, card));
    const cause = then && causeOfDoubt(contest, card, then);
    const standing = cause ? inForceOn(contest, card) : [];
    const isDoubted = standing.some((change) => change.kind === 'doubt' && change.checked === card.id);
    if (!cause || !standing.includes(card) || isDoubted) return [];
    const { id: checked, at, categoryId, teamId } = card;
    const stamp = {
      id: digestOf(['doubt', checked, cause, by].join()),
      at,
      replaces: [],
      ...(by && { by }),
    };
    return [{ ...stamp, kind: 'doubt', categoryId, teamId, checked, cause, turnInNumber: then.turnInNumber }];
  });
  return withChanges(contest, doubts, doubts);
}

/** The same for a copy that did not lead: its cards that the lead lacked when it last changed the setup. */
export const withUnseenDoubted = (contest: Contest): Contest =>
  contest.finalized ? contest : withDoubts(contest, changesMissingFrom(contest.crew?.held ?? [], contest));
