import { z } from 'zod';

import { LIMITS } from './limits';

export const idField = z.string().min(1, 'An id cannot be blank.');

export const nameField = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine((name) => [...name].length <= LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`);

export const dateField = z.iso.date('Enter a real date, as YYYY-MM-DD.');

export const instantField = z.iso.datetime({ offset: true, local: true, error: 'This is not a real date and time.' });

export const hasRepeats = (items: readonly unknown[]): boolean => new Set(items).size < items.length;
