import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { z } from 'zod';

import { checkFileSize } from '../fileSize';
import { CONTEST_FILE_LIMIT, limitMessage, LIMITS } from '../limits';
import { messageOf, unreadableFile } from '../refusal';
import type { Contest } from '../types';
import { contestFromFile } from './fromFile';
import { describeIssue, plainWords } from './issues';
import { checkReferences } from './references';
import { contestFileSchema, SCHEMA_VERSION } from './schema';

const listOfAtMost = (most: number, message: string) =>
  z.custom((list) => !Array.isArray(list) || list.length <= most, message).optional();

const atMost = (what: Parameters<typeof limitMessage>[0]) => listOfAtMost(LIMITS[what], limitMessage(what));

/** No real contest has more of these than it can have cards. */
const fewerThanCards = (what: string) => listOfAtMost(LIMITS.cards, `It lists more ${what} than a contest can have.`);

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
    teams: fewerThanCards('teams'),
    judges: fewerThanCards('judges'),
    rulings: fewerThanCards('rulings'),
    checkedWarnings: fewerThanCards('checked warnings'),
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

function validate<Output>(schema: z.ZodType<Output>, json: unknown, describe: typeof describeIssue): Output {
  const result = schema.safeParse(json, { error: plainWords });
  if (result.success) return result.data;
  throw unreadableFile(result.error.issues.slice(0, 1).map(describe).join());
}

/** Throws a refusal that names the cause. */
export function readContestFile(bytes: Uint8Array): Contest {
  checkFileSize(bytes.length, CONTEST_FILE_LIMIT);
  const json = parseJson(legacyHookDecode(bytes, 'utf-8'));
  validate(envelopeSchema, json, ({ message }) => message);
  const file = validate(contestFileSchema, json, describeIssue);
  checkReferences(file);
  return contestFromFile(file);
}
