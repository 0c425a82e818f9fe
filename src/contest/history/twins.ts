import type { Verification } from '../types';
import type { CardChange, EntryChange } from './types';

/** One card, and the changes from other phones that say the same of its seat. */
export interface StandingCard {
  readonly change: CardChange;
  readonly twins: readonly CardChange[];
  readonly verified: Verification;
}

/** A copy of one keying has its card's id, and so confirms nothing. */
const keyedApart = (a: CardChange, b: CardChange) =>
  a.cardId !== b.cardId && !a.averaged && !b.averaged && (a.by === undefined || a.by !== b.by);

function verificationOf(keyings: readonly CardChange[], changes: readonly EntryChange[]): Verification {
  let verified: Verification = keyings.some((a) => keyings.some((b) => keyedApart(a, b))) ? 'ok' : 'no';
  for (const change of changes) {
    const applies = change.kind === 'verification' && keyings.some(({ id }) => id === change.checked);
    if (applies && verified !== 'corrected') verified = change.outcome;
  }
  return verified;
}

/** The cards among one entry's undisputed changes. The lowest id stands for its twins, on every phone. */
export function standingCards(changes: readonly EntryChange[]): StandingCard[] {
  const cards = changes.filter((change) => change.kind === 'card');
  const standing: StandingCard[] = [];
  for (const change of cards) {
    const keyings = cards.filter(({ judgeId }) => judgeId === change.judgeId);
    if (keyings.some(({ id }) => id < change.id)) continue;
    const twins = keyings.filter((other) => other !== change);
    standing.push({ change, twins, verified: verificationOf(keyings, changes) });
  }
  return standing;
}
