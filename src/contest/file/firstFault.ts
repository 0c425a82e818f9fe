import { z } from 'zod';

import { unreadableFile } from '../../base/refusal';
import { LIMITS } from '../limits';
import { describeIssue, plainWords } from './issues';

// A schema gathers every fault before it answers, and millions of them fill the memory. So a file's lists are read
// a record at a time, and no one record may be large enough to do the same.

function holdsAtMost(most: number, record: unknown): boolean {
  const unopened = [record];
  let count = 0;
  while (unopened.length > 0) {
    const part = unopened.pop();
    if (typeof part !== 'object' || part === null) continue;
    const values: unknown[] = Array.isArray(part) ? part : Object.values(part);
    count += values.length;
    if (count > most) return false;
    for (const value of values) unopened.push(value);
  }
  return true;
}

/** One record of a file. Its size is checked first, however deep its own lists lie. */
export const oneRecord = <Output>(schema: z.ZodType<Output>) =>
  z
    .unknown()
    .refine((record) => holdsAtMost(LIMITS.cards, record), 'It holds far more values than the app ever writes.')
    .pipe(schema);

/** A list that is read no further than its first faulty record. */
export function records<Output>(schema: z.ZodType<Output>) {
  const record = oneRecord(schema);
  return z
    .custom<unknown[]>(Array.isArray, {
      error: ({ input }) => plainWords({ code: 'invalid_type', expected: 'array', input }),
    })
    .transform((list, context) => {
      const read: Output[] = [];
      for (const item of list) {
        const result = record.safeParse(item, { error: plainWords });
        if (!result.success) {
          const [{ path, message }] = result.error.issues as [z.core.$ZodIssue];
          context.addIssue({ code: 'custom', path: [read.length, ...path], message });
          break;
        }
        read.push(result.data);
      }
      return read;
    });
}

/** The parsed value, or a refusal that names its first fault. */
export function validate<Output>(schema: z.ZodType<Output>, json: unknown, describe = describeIssue): Output {
  const result = schema.safeParse(json, { error: plainWords });
  if (result.success) return result.data;
  throw unreadableFile(result.error.issues.slice(0, 1).map(describe).join());
}
