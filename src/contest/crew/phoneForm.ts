import { z } from 'zod';

import { uniqueNameField } from '../fields';
import type { Contest } from '../types';

export const phoneFormSchema = ({ crew }: Contest, phoneId: string | undefined) =>
  z.object({
    name: uniqueNameField(crew?.phones.filter(({ id }) => id !== phoneId) ?? [], 'Another phone has this name.'),
    tables: z.array(z.int()).overwrite((tables) => [...tables].sort((a, b) => a - b)),
    categoryIds: z.array(z.string()),
  });
