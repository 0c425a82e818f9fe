import { z } from 'zod';

import { LIMITS } from './limits';

export const idField = z.string().min(1, 'An id cannot be blank.');

export const optionalNameField = z
  .string()
  .trim()
  .refine((name) => [...name].length <= LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`);

export const nameField = optionalNameField.min(1, 'Enter a name.');

export const wholeNumber = (min: number, max: number, subject: string) => {
  const message = `${subject} must be a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
};

export const countField = wholeNumber(0, LIMITS.count, 'A count');

/** Reads plain digits, with a decimal point or comma. Anything else is NaN, which every number schema refuses. */
export const numberFrom = (typed: string): number =>
  /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(typed.trim()) ? Number(typed.replace(',', '.')) : NaN;

export const typedNumber = z.string().transform(numberFrom);

export const dateField = z.iso.date('Enter a real date, as YYYY-MM-DD.');

export const instantField = z.iso.datetime({ offset: true, local: true, error: 'This is not a real date and time.' });

export const hasRepeats = (items: readonly unknown[]): boolean => new Set(items).size < items.length;

export const sameName = (a: string, b: string): boolean => a.trim().toLowerCase() === b.trim().toLowerCase();

/** A name that none of the others has. */
export const uniqueNameField = (others: readonly { name: string }[], message: string) =>
  nameField.refine((name) => !others.some((other) => sameName(other.name, name)), message);
