import { z } from 'zod';

import { idField, nameField } from '../fields';
import type { Crew } from './types';

export const holdingSchema = z.tuple([z.string(), z.int().nonnegative(), z.int()]).readonly();

export const crewSchema: z.ZodType<Crew> = z.object({
  phones: z.array(
    z.object({
      id: idField,
      name: nameField,
      tables: z.array(z.int()),
      categoryIds: z.array(idField),
      removed: z.boolean().optional(),
    }),
  ),
  leadId: idField,
  term: z.int(),
  revision: z.int(),
  held: z.array(holdingSchema).optional(),
});
