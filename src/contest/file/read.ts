import { z } from 'zod';

import { unreadableFile } from '../../base/refusal';
import { limitMessage, LIMITS } from '../limits';
import type { Contest } from '../types';
import { validate } from './firstFault';
import { contestFromFile } from './fromFile';
import { isBackup, isExchange, readJson } from './json';
import { checkReferences } from './references';
import { contestFileSchema, SCHEMA_VERSION } from './schema';
import { upgraded } from './versions';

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
      .number({ error: ({ input }) => (input === undefined ? NOT_A_CONTEST : 'Its schemaVersion must be a number.') })
      .max(SCHEMA_VERSION, 'It is from a newer version of the app. Update the app to open it.'),
    contestTeams: atMost('teams'),
    categories: atMost('categories'),
    scoreCards: atMost('cards'),
    teams: fewerThanCards('teams'),
    judges: fewerThanCards('judges'),
    rulings: fewerThanCards('rulings'),
    checkedWarnings: fewerThanCards('checked warnings'),
    divisions: listOfAtMost(LIMITS.teams, 'It lists more divisions than a contest can have teams.'),
    votes: fewerThanCards('votes'),
    trays: fewerThanCards('trays'),
    arrivals: fewerThanCards('arrivals'),
    prizes: fewerThanCards('prizes'),
  },
  NOT_A_CONTEST,
);

/** The contest in a contest file's parsed JSON. Throws a refusal that names the cause. */
export function contestFromJson(json: unknown): Contest {
  if (isBackup(json)) {
    throw unreadableFile(
      'It is a backup of everything, not one contest. Import it in the app, then use Share contest.',
    );
  }
  if (isExchange(json)) {
    throw unreadableFile(
      'It is an exchange between phones, not a whole contest. Import it in the app, then use Share contest.',
    );
  }
  validate(envelopeSchema, json, ({ message }) => message);
  const file = validate(contestFileSchema, json);
  checkReferences(file);
  return contestFromFile(upgraded(file), file.schemaVersion);
}

export const readContestFile = (bytes: Uint8Array): Contest => contestFromJson(readJson(bytes));
