import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { z } from 'zod';

import { checkFileSize } from '../fileSize';
import { CONTEST_FILE_LIMIT, limitMessage, LIMITS } from '../limits';
import { messageOf, unreadableFile } from '../refusal';
import type { Contest } from '../types';
import { contestFromFile } from './fromFile';
import { checkReferences } from './references';
import { contestFileSchema, SCHEMA_VERSION } from './schema';

const atMost = (what: Parameters<typeof limitMessage>[0]) =>
  z.custom((list) => !Array.isArray(list) || list.length <= LIMITS[what], limitMessage(what)).optional();

const NOT_A_CONTEST = 'It is not a contest file from this app: it has no schemaVersion.';

/** The cheap checks, made before each record is validated. */
const envelopeSchema = z.object(
  {
    schemaVersion: z
      .number(NOT_A_CONTEST)
      .max(SCHEMA_VERSION, 'It is from a newer version of the app. Update the app to open it.'),
    contestTeams: atMost('teams'),
    categories: atMost('categories'),
    scoreCards: atMost('cards'),
  },
  NOT_A_CONTEST,
);

function parseJson(text: string): unknown {
  if (text.trim() === '') throw unreadableFile('It is empty.');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw unreadableFile(`It is damaged, or not a contest file: its JSON is not valid (${messageOf(error)}).`);
  }
}

function validate<Output>(schema: z.ZodType<Output>, json: unknown): Output {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const place = z.core.toDotPath(issue?.path ?? []);
  throw unreadableFile(`${issue?.message}${place && ` (${place})`}`);
}

/** Throws a refusal that names the cause. */
export function readContestFile(bytes: Uint8Array): Contest {
  checkFileSize(bytes.length, CONTEST_FILE_LIMIT);
  const json = parseJson(legacyHookDecode(bytes, 'utf-8'));
  validate(envelopeSchema, json);
  const file = validate(contestFileSchema, json);
  checkReferences(file);
  return contestFromFile(file);
}
