import { z } from 'zod';

import { dateField, idField, instantField, nameField } from '../fields';
import { historyEventSchema, noTurnInSchema, penaltySchema, valuesSchema } from '../history/schema';
import { ruleSetSchema } from '../rules/rules';
import { oneRecord, records } from './firstFault';

export const SCHEMA_VERSION = 1;

const text = z.string().default('');
const filledText = z.string().refine((name) => name.trim() !== '', 'A name cannot be blank.');
const entryRef = { categoryId: idField, teamId: idField };

export const contestFileSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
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
    }),
  ),
  categories: records(
    z.object({ id: idField, contestId: idField, name: filledText, order: z.int(), countsForOverall: z.boolean() }),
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
  contestTeams: records(z.object({ contestId: idField, teamId: idField, turnInNumber: z.int().nonnegative() })),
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
    }),
  ),
  rulings: records(
    z.discriminatedUnion('kind', [noTurnInSchema.extend(entryRef), penaltySchema.extend(entryRef)]),
  ).default([]),
  checkedWarnings: records(z.object({ ...entryRef, keys: z.array(z.string()) })).default([]),
  history: records(historyEventSchema).default([]),
});

export type ContestFile = z.output<typeof contestFileSchema>;
