import { z } from 'zod';

import type { PlacedEntry } from '../contest/entries';
import { dateField } from '../contest/fields';
import { rareChangeSchema } from '../contest/history/schema';
import { categoryOf, judgeOf, teamOf } from '../contest/lookup';
import { currencyField } from '../contest/prizes/prizes';
import type { Contest } from '../contest/types';
import type { Directory } from '../directory/types';

// Each check throws for stored data that no screen could show. They ask for shapes and never for today's limits,
// because what fails one is set aside, and an older version may have stored what this one would refuse.

const text = z.string();
const named = z.object({ id: text, name: text });
const team = named.extend({ captainName: text, address: text, phone: text, email: text, notes: text });

const setupSchema = named.extend({
  date: dateField,
  createdAt: text,
  drawSeed: text,
  rules: named.extend({
    allowedValues: z.array(z.number()),
    criteria: z.array(z.object({ key: text, label: text, weight: z.number() })),
    judgesPerEntry: z.int(),
    tieBreakOrder: z.array(text),
  }),
  categories: z.array(named),
  teams: z.array(team.extend({ directoryId: text, turnInNumber: z.number() })),
  judges: z.array(named.extend({ table: z.number(), seat: z.number() })),
  divisions: z.array(named).optional(),
  trays: z.array(z.object({ categoryId: text, table: z.number(), teamIds: z.array(text) })).optional(),
  currency: currencyField.optional(),
  prizes: z
    .array(z.object({ categoryId: text.nullable(), divisionId: text.nullable(), cents: z.array(z.int()) }))
    .optional(),
  logo: text.optional(),
  crew: z
    .object({ phones: z.array(named.extend({ tables: z.array(z.number()), categoryIds: z.array(text) })) })
    .optional(),
});

// The rows of cards and verifications are too many to check one by one, and unpacking them finds what matters.
const scoresSchema = z.object({
  updatedAt: text,
  changes: z.object({
    words: z.array(text),
    rows: z
      .custom<unknown[]>(Array.isArray)
      .transform((rows) => rows.filter((row) => !Array.isArray(row)))
      .pipe(z.array(rareChangeSchema)),
  }),
});

const directorySchema = z.array(
  team.extend({ revision: z.number(), formerIds: z.array(text), distinctFrom: z.array(text).optional() }),
);

export const editionsSchema = z.tuple([z.int(), z.int()]).optional();

export const checkSetup = (setup: unknown): void => void setupSchema.parse(setup);

export const checkScores = (patch: unknown): void => void scoresSchema.parse(patch);

export function checkEntry(contest: Contest, placed: PlacedEntry): PlacedEntry {
  const { categoryId, teamId, entry } = placed;
  if (entry.cards.length > 0) {
    categoryOf(contest, categoryId);
    teamOf(contest, teamId);
  }
  for (const { judgeId } of entry.cards) judgeOf(contest, judgeId);
  return placed;
}

export function checkDirectoryTeams(teams: Directory): Directory {
  directorySchema.parse(teams);
  return teams;
}
