import { z } from 'zod';

import { instantField } from '../fields';
import type { HistoryEvent } from '../types';

export const valuesSchema = z.record(z.string(), z.number());

export const noTurnInSchema = z.object({ kind: z.literal('noTurnIn') });
export const penaltySchema = z.object({ kind: z.literal('penalty'), criteria: z.array(z.string()).min(1) });

const loggedBox = z.object({ category: z.string(), turnInNumber: z.int() });
const loggedCard = loggedBox
  .extend({ table: z.int(), seat: z.int(), values: valuesSchema, averaged: z.boolean().optional() })
  .nullable();
const ruling = z.union([noTurnInSchema, penaltySchema]);
const event = z.object({ at: instantField });

export const historyEventSchema = z.discriminatedUnion('kind', [
  event.extend({ kind: z.literal('card'), cardId: z.string(), before: loggedCard, after: loggedCard }),
  event.extend({ kind: z.literal('ruling'), box: loggedBox, ruling: ruling.nullable(), lifted: ruling.optional() }),
  event.extend({ kind: z.enum(['renumbered', 'reseated']), numbers: z.array(z.tuple([z.int(), z.int()])) }),
  event.extend({ kind: z.literal('rulesChanged'), setAside: z.int().optional(), countedAgain: z.int().optional() }),
  event.extend({ kind: z.enum(['finalized', 'reopened', 'restored', 'replaced']) }),
]) satisfies z.ZodType<HistoryEvent>;
