import { differingCriteria } from '../../contest/cards/verification';
import { phoneName } from '../../contest/crew/crew';
import { isKeyedElsewhere } from '../../contest/crew/secondKeying';
import { cardAt, describeCard } from '../../contest/entries';
import type { Batch, BatchCard } from '../../contest/keying/batch';
import { filledCards } from '../../contest/keying/saving';
import { rulesOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { feel } from '../device/settings';
import { ask } from '../prompts';

/** Each score of a second keying that differs from the first. */
export const mismatchesIn = (contest: Contest, batch: Batch) =>
  filledCards(contest, batch).flatMap((card) => {
    const first = isKeyedElsewhere(contest, card) && cardAt(contest, card);
    if (!first) return [];
    return differingCriteria(first.values, card.values, rulesOf(contest, card)).map((criterion) => ({
      card,
      first,
      criterion,
    }));
  });

/** Asks about each in turn, and gives the batch as the paper has it. Undefined where the user goes back to it. */
export async function withMismatchesSettled(contest: Contest, batch: Batch): Promise<Batch | undefined> {
  const settled = new Map<BatchCard, BatchCard>();
  for (const { card, first, criterion } of mismatchesIn(contest, batch)) {
    const [theirs = 0, ours = 0] = [first.values[criterion.key], card.values[criterion.key]];
    feel('warning');
    const value = await ask({
      title: 'Mismatch. Which is correct?',
      message: `${describeCard(contest, card)}: ${criterion.label}`,
      choices: [
        { label: `${phoneName(contest, first.keyedBy)} keyed ${theirs}`, answer: theirs, tone: 'tonal' },
        { label: `Just keyed ${ours}`, answer: ours, tone: 'tonal' },
      ],
    });
    if (value === undefined) return undefined;
    settled.set(card, { ...card, values: { ...(settled.get(card) ?? card).values, [criterion.key]: value } });
  }
  return { ...batch, cards: batch.cards.map((card) => settled.get(card) ?? card) };
}
