import { z } from 'zod';

import { ifRoom } from '../../db/problems';
import { repository } from '../../services/deviceRepository';

const progressSchema = z.object({ marks: z.array(z.string()), facesCrowd: z.boolean() });

export type AwardsProgress = z.infer<typeof progressSchema>;

const slotOf = (contestId: string) => repository.contestSlot(contestId, 'awardsProgress', progressSchema);

export const awardsProgress = (contestId: string): AwardsProgress =>
  slotOf(contestId).read() ?? { marks: [], facesCrowd: false };

/** A full device loses only the place to resume at, which is no reason to stop a ceremony. */
export const keepAwardsProgress = (contestId: string, progress: AwardsProgress): void =>
  void ifRoom(() => slotOf(contestId).write(progress));
