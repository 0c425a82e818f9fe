import { z } from 'zod';

import { formatMoney, type MoneyStyle } from '../../text/money';
import { amountAsTyped, readAmount } from '../../text/typedMoney';
import { MOST_CENTS, MOST_PAID_PLACES } from './prizes';

const FIRST_ROWS = 3;

export const amountField = (style: MoneyStyle) =>
  z
    .string()
    .transform((typed, context) => {
      const { cents, error } = readAmount(typed, style);
      if (error !== undefined) context.addIssue(error);
      return cents ?? z.NEVER;
    })
    .refine((cents) => cents <= MOST_CENTS, `A prize can be at most ${formatMoney(MOST_CENTS, style)}.`);

export const prizeFormSchema = (style: MoneyStyle) =>
  z.object({
    places: z.array(z.object({ amount: amountField(style) })),
    toCategories: z.boolean(),
    toDivisions: z.boolean(),
  });

export type PrizeFormValues = z.input<ReturnType<typeof prizeFormSchema>>;

/** With a blank row after the last place that pays. */
export const prizeFormOf = (cents: readonly number[], style: MoneyStyle): PrizeFormValues => ({
  places: Array.from({ length: Math.min(MOST_PAID_PLACES, Math.max(FIRST_ROWS, cents.length + 1)) }, (_, index) => ({
    amount: cents[index] ? amountAsTyped(cents[index], style) : '',
  })),
  toCategories: false,
  toDivisions: false,
});
