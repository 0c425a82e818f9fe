import { z } from 'zod';

import { dateField, idField, instantField, nameField } from '../fields';
import { type PackedChanges, rowSchema } from '../history/packed';
import { happeningSchema, noTurnInSchema, penaltySchema, valuesSchema } from '../history/schema';
import { ruleSetSchema } from '../rules/rules';
import { oneRecord, records } from './firstFault';
import { notYet } from './versions';

export const SCHEMA_VERSION = 2;

const text = z.string().default('');
const filledText = z.string().refine((name) => name.trim() !== '', 'A name cannot be blank.');
const entryRef = { categoryId: idField, teamId: idField };
const ruled = { ...entryRef, reason: notYet('a reason for a ruling') };

const rulesSchema = z
  .looseObject({ criteria: z.array(z.looseObject({ allowedValues: notYet('a scale of its own') })) })
  .transform((rules): unknown => rules)
  .pipe(ruleSetSchema);

const changesSchema: z.ZodType<PackedChanges> = z.object({ words: records(idField), rows: records(rowSchema) });

export const contestFileSchema = z.object({
  schemaVersion: z.literal([1, SCHEMA_VERSION]),
  contest: oneRecord(
    z.object({
      id: idField,
      name: nameField,
      date: dateField,
      status: z.enum(['setup', 'scoring', 'verified', 'final']),
      createdAt: instantField,
      updatedAt: instantField,
      drawSeed: z.string(),
      ruleSetSnapshot: rulesSchema,
      retiredNumbers: z.array(z.int().nonnegative()).optional(),
      kitPrinted: z.boolean().optional(),
    }),
  ),
  categories: records(
    z.object({
      id: idField,
      contestId: idField,
      name: filledText,
      order: z.int(),
      countsForOverall: z.boolean(),
      scorecard: notYet('a scorecard of its own'),
      kind: notYet('votes', (kind) => kind !== 'votes'),
    }),
  ),
  teams: records(
    z.object({
      id: idField,
      name: filledText,
      captainName: text,
      address: text,
      phone: text,
      email: text,
      notes: text,
    }),
  ),
  contestTeams: records(
    z.object({
      contestId: idField,
      teamId: idField,
      turnInNumber: z.int().nonnegative(),
      teamNumber: notYet('double-blind numbers'),
    }),
  ),
  judges: records(
    z.object({ id: idField, contestId: idField, name: text, table: z.int().nonnegative(), seat: z.int().positive() }),
  ),
  scoreCards: records(
    z.object({
      id: idField,
      contestId: idField,
      ...entryRef,
      judgeId: idField,
      values: valuesSchema,
      saved: z.boolean(),
      verified: z.enum(['no', 'ok', 'corrected']),
      enteredAt: instantField,
      averaged: z.boolean().optional(),
      surplus: z.boolean().optional(),
      guest: z.boolean().optional(),
    }),
  ),
  rulings: records(z.discriminatedUnion('kind', [noTurnInSchema.extend(ruled), penaltySchema.extend(ruled)])).default(
    [],
  ),
  checkedWarnings: records(z.object({ ...entryRef, keys: z.array(z.string()) })).default([]),
  /** Version 1's log, which `changes` replaces. */
  history: records(z.intersection(z.object({ at: instantField }), happeningSchema)).default([]),
  changes: changesSchema.optional(),
});

export type ContestFile = z.output<typeof contestFileSchema>;
