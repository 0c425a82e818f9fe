import { z } from 'zod';

import { crewSchema } from '../crew/schema';
import { countField, dateField, idField, instantField, nameField } from '../fields';
import { type PackedChanges, rowSchema } from '../history/packed';
import { absenceSchema, happeningSchema, penaltySchema, valuesSchema } from '../history/schema';
import { LIMITS } from '../limits';
import { logoField } from '../logo';
import { currencyField, MOST_CENTS, MOST_PAID_PLACES } from '../prizes/prizes';
import { categoryFields, ruleSetSchema } from '../rules/rules';
import { oneRecord, records } from './firstFault';

export const SCHEMA_VERSION = 2;

const text = z.string().default('');
const filledText = z.string().refine((name) => name.trim() !== '', 'A name cannot be blank.');
const entryRef = { categoryId: idField, teamId: idField };
const amount = z
  .int('An amount must be a whole number of cents.')
  .min(0, 'An amount cannot be negative.')
  .max(MOST_CENTS, 'This amount is too large.');

export const changesSchema: z.ZodType<PackedChanges> = z.object({ words: records(idField), rows: records(rowSchema) });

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
      ruleSetSnapshot: ruleSetSchema,
      retiredNumbers: z.array(z.int().nonnegative()).optional(),
      kitPrinted: z.boolean().optional(),
      kitParts: z.record(z.string(), z.string()).optional(),
      doubleBlind: z.boolean().optional(),
      currency: currencyField.optional(),
      logo: logoField.optional(),
      crew: crewSchema.optional(),
      closedTables: z.array(z.int().nonnegative()).optional(),
    }),
  ),
  categories: records(
    z.object({
      id: idField,
      contestId: idField,
      name: filledText,
      order: z.int(),
      ...categoryFields,
    }),
  ),
  divisions: records(z.object({ id: idField, name: filledText })).default([]),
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
      teamNumber: z.int().nonnegative().optional(),
      divisionId: idField.optional(),
      site: z.string().optional(),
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
  rulings: records(
    z.discriminatedUnion('kind', [absenceSchema.extend(entryRef), penaltySchema.extend(entryRef)]),
  ).default([]),
  votes: records(z.object({ ...entryRef, count: countField })).default([]),
  trays: records(
    z.object({
      categoryId: idField,
      table: z.int().nonnegative(),
      teamIds: z.array(idField),
      printed: z.boolean().optional(),
      vacant: z.array(z.int().min(1).max(LIMITS.teams)).optional(),
    }),
  ).default([]),
  prizes: records(
    z.object({
      categoryId: idField.nullable().default(null),
      divisionId: idField.nullable().default(null),
      cents: z.array(amount).max(MOST_PAID_PLACES, `At most ${MOST_PAID_PLACES} places can be paid.`),
    }),
  ).default([]),
  arrivals: records(z.object({ ...entryRef, arrivedAt: instantField })).default([]),
  checkedWarnings: records(z.object({ ...entryRef, keys: z.array(z.string()) })).default([]),
  /** Version 1's log, which `changes` replaces. */
  history: records(z.intersection(z.object({ at: instantField }), happeningSchema)).default([]),
  changes: changesSchema.optional(),
  /** The ids of the changes that conflicts hold, and that the lists above therefore leave out. */
  disputed: records(idField).default([]),
});

export type ContestFile = z.output<typeof contestFileSchema>;
