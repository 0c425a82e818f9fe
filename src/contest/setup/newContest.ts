import { z } from 'zod';

import { dateField, nameField } from '../fields';
import { withKeysOf } from '../rules/criterionKeys';
import type { Contest, EditContext, RuleSet } from '../types';

export const nameAndDateSchema = z.object({ name: nameField, date: dateField });

interface ContestBasics {
  readonly name: string;
  readonly date: string;
  readonly rules: RuleSet;
}

export function newContest({ name, date, rules }: ContestBasics, { now, newId }: EditContext): Contest {
  return {
    id: newId(),
    name,
    date,
    createdAt: now,
    updatedAt: now,
    drawSeed: newId(),
    finalized: false,
    rules,
    categories: rules.defaultCategories.map((category) => ({ ...withKeysOf(rules, category), id: newId() })),
    teams: [],
    judges: [],
    entries: new Map(),
    changes: [],
  };
}
