import { z } from 'zod';

import { Refusal, unreadableFile } from '../../base/refusal';
import { hasRepeats, idField, instantField } from '../../contest/fields';
import { oneRecord, records, validate } from '../../contest/file/firstFault';
import { contestFromJson } from '../../contest/file/read';
import { contestAsJson } from '../../contest/file/write';
import { LIMITS } from '../../contest/limits';
import { ruleSetSchema } from '../../contest/rules/rules';
import type { Contest, RuleSet } from '../../contest/types';
import type { Directory } from '../../directory/types';
import { formatCount } from '../../text/wording';
import { type Settings, settingsSchema } from '../settings';

const BACKUP_VERSION = 1;

/** All that moves to a new phone. The subscription, and whatever else belongs to one device, is not in it. */
export interface Backup {
  readonly createdAt: string;
  readonly contests: readonly Contest[];
  readonly directory: Directory;
  readonly ruleSets: readonly RuleSet[];
  readonly settings: Settings;
}

const text = z.string();
const revision = z.int().nonnegative();

const recordSchema = z.object({
  id: idField,
  name: text.min(1, 'A name cannot be blank.'),
  captainName: text,
  address: text,
  phone: text,
  email: text,
  notes: text,
  revision,
  edits: z.record(text, z.object({ revision, at: instantField.optional() })).optional(),
  hidden: z.boolean(),
  formerIds: z.array(idField),
  distinctFrom: z.array(idField).optional(),
});

/** What a contest file leaves out, since it goes to devices that have another directory. */
const linkSchema = z.object({ id: idField, directoryId: idField, revision, declinedRevision: revision.optional() });

const versionSchema = z.object({
  backupVersion: z
    .int('Its backupVersion is not one that the app writes.')
    .min(BACKUP_VERSION, 'Its backupVersion is not one that the app writes.')
    .max(BACKUP_VERSION, 'It is a backup from a newer version of the app. Update the app to open it.'),
});

const backupSchema = z.object({
  createdAt: instantField,
  contests: z.array(z.unknown()),
  directory: records(recordSchema),
  ruleSets: records(ruleSetSchema),
  settings: oneRecord(settingsSchema),
});

const linksSchema = z.object({ directoryLinks: records(linkSchema) });

/** A contest file, with its teams' links beside it. */
export const contestInBackup = (contest: Contest) => ({
  ...contestAsJson(contest),
  directoryLinks: contest.teams.map(({ id, directoryId, revision, declinedRevision }) => ({
    id,
    directoryId,
    revision,
    declinedRevision,
  })),
});

export function contestFromBackup(json: unknown): Contest {
  const contest = contestFromJson(json);
  const links = new Map(validate(linksSchema, json).directoryLinks.map((link) => [link.id, link]));
  return { ...contest, teams: contest.teams.map((team) => ({ ...team, ...links.get(team.id) })) };
}

function readContest(json: unknown, position: number): Contest {
  try {
    return contestFromBackup(json);
  } catch (error) {
    throw error instanceof Refusal ? unreadableFile(`Contest ${formatCount(position + 1)}: ${error.reason}`) : error;
  }
}

function checkIds(ids: readonly string[], kind: string): void {
  if (hasRepeats(ids)) throw unreadableFile(`Two ${kind} have the same id.`);
}

const idsOf = (items: readonly { id: string }[]) => items.map(({ id }) => id);

/** Checks all of it before any is used. Throws a refusal that names the cause. */
export function backupFromJson(json: unknown): Backup {
  validate(versionSchema, json, ({ message }) => message);
  const file = validate(backupSchema, json);
  if (file.directory.length > LIMITS.directoryTeams) {
    throw unreadableFile(`The directory can hold at most ${formatCount(LIMITS.directoryTeams)} teams.`);
  }
  const contests = file.contests.map(readContest);
  checkIds(idsOf(contests), 'contests');
  checkIds(idsOf(file.directory), 'directory teams');
  checkIds(idsOf(file.ruleSets), 'rule sets');
  return { ...file, contests };
}

export const writeBackup = ({ contests, ...rest }: Backup): string =>
  JSON.stringify({ backupVersion: BACKUP_VERSION, ...rest, contests: contests.map(contestInBackup) });
