import { z } from 'zod';

import { optionalNameField, typedNumber, wholeNumber } from '../fields';
import { LIMITS } from '../limits';
import type { RuleSet } from '../types';

/** A judge whose seat has stopped scoring may stay in it. */
export const judgeFormSchema = ({ judgesPerEntry }: Pick<RuleSet, 'judgesPerEntry'>, ownSeat = 0) =>
  z.object({
    name: optionalNameField,
    table: typedNumber.pipe(wholeNumber(1, LIMITS.tables, 'The table')),
    seat: typedNumber.pipe(wholeNumber(1, Math.max(judgesPerEntry, ownSeat), 'The seat')),
  });

// A spreadsheet's first and last name columns arrive with a tab between them.
const linesOf = (text: string) => text.split(/\r\n?|\n/).map((line) => line.replace(/\s+/g, ' ').trim());

export const nameListSchema = z.object({
  names: z
    .string()
    .transform(linesOf)
    .superRefine((lines, context) => {
      const tooLong = lines.findIndex((line) => !optionalNameField.safeParse(line).success);
      if (tooLong >= 0)
        context.addIssue(`Line ${tooLong + 1} is over ${LIMITS.nameLength} characters. Put each name on its own line.`);
    })
    .transform((lines) => lines.filter(Boolean))
    .refine((names) => names.length > 0, 'Paste or type at least one name.'),
});
