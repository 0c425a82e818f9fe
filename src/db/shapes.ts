import { z } from 'zod';

import type { PlacedEntry } from '../contest/entries';
import { dateField } from '../contest/fields';
import { categoryOf, judgeOf, teamOf } from '../contest/lookup';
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
});

const scoresSchema = z.object({ updatedAt: text, history: z.array(z.object({ kind: text, at: text })) });

const marksSchema = z.object({
  rulings: z.array(z.object({ kind: text, criteria: z.array(text).optional() })),
  checked: z.array(text),
});

const directorySchema = z.array(team.extend({ revision: z.number(), formerIds: z.array(text) }));

export const editionsSchema = z.tuple([z.int(), z.int()]).optional();

export const checkSetup = (setup: unknown): void => void setupSchema.parse(setup);

export const checkScores = (patch: unknown): void => void scoresSchema.parse(patch);

export function checkEntry(contest: Contest, placed: PlacedEntry): PlacedEntry {
  const { categoryId, teamId, entry } = placed;
  marksSchema.parse(entry);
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
