import { z } from 'zod';

import { USUAL_CHOICES, type WinnersChoices } from '../../reports/winners/choices';
import { repository } from '../../services/deviceRepository';

const cut = z.int().positive().nullable();

// Earlier builds stored only the cut, under this name.
const choicesSchema: z.ZodType<WinnersChoices> = z.object({
  cut,
  depths: z.array(z.object({ categoryId: z.string().nullable(), cut })).optional(),
  showsPrizes: z.boolean().optional(),
});
const slotOf = (contestId: string) => repository.contestSlot(contestId, 'winnersCut', choicesSchema);

/** They are no part of the contest, so Final does not lock them. */
export const winnersChoices = (contestId: string): WinnersChoices => slotOf(contestId).read() ?? USUAL_CHOICES;

export const setWinnersChoices = (contestId: string, choices: WinnersChoices): void => slotOf(contestId).write(choices);
