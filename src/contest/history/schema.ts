import { z } from 'zod';

import { idField, instantField } from '../fields';
import type { Happening } from './types';

export const valuesSchema = z.record(z.string(), z.number());

const reason = z.string().optional();

export const absenceSchema = z.object({ kind: z.enum(['noTurnIn', 'disqualified', 'notEntered']), reason });
export const penaltySchema = z.object({
  kind: z.literal('penalty'),
  criteria: z.array(z.string()).min(1),
  partial: z.boolean().optional(),
  reason,
});

const ruling = z.union([absenceSchema, penaltySchema]);
const namedBox = z.object({ category: z.string(), turnInNumber: z.int() });
const namedCard = namedBox
  .extend({ table: z.int(), seat: z.int(), values: valuesSchema, averaged: z.boolean().optional() })
  .nullable();

export const happeningSchema: z.ZodType<Happening> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('card'), cardId: z.string(), before: namedCard, after: namedCard }),
  z.object({ kind: z.literal('ruling'), box: namedBox, ruling: ruling.nullable(), lifted: ruling.optional() }),
  z.object({ kind: z.enum(['renumbered', 'reseated']), numbers: z.array(z.tuple([z.int(), z.int()])) }),
  z.object({
    kind: z.literal('rulesChanged'),
    setAside: z.int().optional(),
    countedAgain: z.int().optional(),
    categories: z.array(z.string()).readonly().optional(),
  }),
  z.object({ kind: z.literal('settled'), box: namedBox }),
  z.object({ kind: z.enum(['finalized', 'reopened', 'restored', 'replaced']) }),
]);

const stamp = z.object({
  id: idField,
  at: instantField,
  replaces: z.array(idField),
  inherited: z.boolean().optional(),
  by: idField.optional(),
});
const ofEntry = stamp.extend({ categoryId: idField, teamId: idField });

/** Every change but cards and verifications, which come by the thousand and have rows of their own. */
export const rareChangeSchema = z.discriminatedUnion('kind', [
  ofEntry.extend({ kind: z.literal('ruling'), ruling }),
  ofEntry.extend({ kind: z.literal('count'), count: z.int() }),
  ofEntry.extend({ kind: z.literal('arrival'), arrivedAt: instantField }),
  ofEntry.extend({ kind: z.literal('tick'), key: z.string() }),
  ofEntry.extend({ kind: z.literal('withdrawal'), subject: z.string(), silent: z.boolean().optional() }),
  ofEntry.extend({
    kind: z.literal('doubt'),
    checked: idField,
    cause: z.enum(['renumbered', 'criteria', 'seat']),
    turnInNumber: z.int(),
  }),
  stamp.extend({ kind: z.literal('note'), note: happeningSchema }),
  stamp.extend({
    kind: z.literal('removal'),
    categories: z.array(z.object({ id: idField, name: z.string() })),
    teams: z.array(z.object({ id: idField, turnInNumber: z.int() })),
    judges: z.array(z.object({ id: idField, table: z.int(), seat: z.int() })),
  }),
]);
