import { useMemo } from 'react';
import { z } from 'zod';

import { type CeremonyChoices, NO_CHOICES } from '../../scoring/ceremony';
import { createStored, repository } from '../../services/deviceRepository';

const choicesSchema = z.object({
  order: z.array(z.string()),
  depths: z.array(z.object({ categoryId: z.string().nullable(), places: z.int().nonnegative() })),
});

// A choice of report and no part of the contest, so Final does not lock it.
const slotOf = (contestId: string) => repository.contestSlot<CeremonyChoices>(contestId, 'ceremony', choicesSchema);

const useLastWrite = createStored(() => ({}));

export const ceremonyChoices = (contestId: string): CeremonyChoices => slotOf(contestId).read() ?? NO_CHOICES;

export function useCeremonyChoices(contestId: string): CeremonyChoices {
  const lastWrite = useLastWrite();
  return useMemo(() => lastWrite && ceremonyChoices(contestId), [contestId, lastWrite]);
}

export function changeCeremony(contestId: string, change: (choices: CeremonyChoices) => CeremonyChoices): void {
  slotOf(contestId).write(change(ceremonyChoices(contestId)));
  useLastWrite.setState({}, true);
}
