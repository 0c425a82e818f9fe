import { countOf, listOf } from '../../text/wording';
import { isNewer, leads, signerOf } from '../crew/crew';
import type { Contest } from '../types';
import { changesMissingFrom, holdsMoreThan } from './holdings';
import { isBehindOnSetup, type Message, type Receipt } from './message';

/** "12 cards and 3 other changes", of what this phone made and the other has not said that it holds. */
export function describeUnsent(contest: Contest, receipt: Receipt | undefined): string | undefined {
  const unsent = changesMissingFrom(receipt?.holdings ?? [], contest).filter(
    ({ by }) => signerOf(by) === contest.phoneId,
  );
  const cards = new Set(unsent.flatMap((change) => (change.kind === 'card' ? change.cardId : []))).size;
  const others = unsent.filter(({ kind }) => kind !== 'card').length;
  const parts = [
    cards > 0 && countOf(cards, 'card'),
    others > 0 && countOf(others, cards > 0 ? 'other change' : 'change'),
    leads(contest) && isBehindOnSetup(contest, receipt) && 'the latest setup',
  ];
  return listOf(parts.filter((part) => part !== false)) || undefined;
}

/** Whether the phone that a message came from should now be shown an answer. */
export const needsAnswer = (merged: Contest, message: Message): boolean =>
  // A helper waits to hear that its work arrived. The lead learns the same when the helper next goes first.
  (message.from !== message.crew.leadId && message.changes.length > 0) ||
  isBehindOnSetup(merged, message) ||
  // It left out a later setup, in the belief that this phone had it.
  (merged.crew !== undefined && !merged.finalized && isNewer(message.crew, merged.crew)) ||
  holdsMoreThan(message.holdings, merged) ||
  changesMissingFrom(message.holdings, merged).length > 0;
