import { z } from 'zod';

import { digestOf } from '../../base/hash';
import { unreadableFile } from '../../base/refusal';
import { blindSetup } from '../crew/blindSetup';
import { isNewer } from '../crew/crew';
import { crewSchema, holdingSchema } from '../crew/schema';
import type { Crew } from '../crew/types';
import { idField } from '../fields';
import { oneRecord, records, validate } from '../file/firstFault';
import { changesFromFile } from '../file/fromFile';
import { contestFromJson } from '../file/read';
import { changesSchema } from '../file/schema';
import { contestAsJson } from '../file/write';
import { packChanges } from '../history/packed';
import type { Change } from '../history/types';
import type { Contest } from '../types';
import { changesMissingFrom, type Holdings, holdingsOf } from './holdings';

const EXCHANGE_VERSION = 1;

/** What a phone says that it holds. Nothing counts as sent until this shows it. */
export interface Receipt {
  /** Stands for the version of its setup too. */
  readonly crew: Crew;
  readonly holdings: Holdings;
}

/** One leg of an exchange. An invitation is the lead's first to a helper. */
export interface Message extends Receipt {
  readonly contestId: string;
  readonly contestName: string;
  readonly from: string;
  readonly to: string;
  /** With no names, and only where the other phone's is older. */
  readonly setup?: Contest;
  readonly changes: readonly Change[];
}

/** A ruling's reason is free text, and may name the team. */
function withoutReason(change: Change): Change {
  if (change.kind !== 'ruling' || !change.ruling.reason) return change;
  const { reason, ...ruling } = change.ruling;
  return { ...change, ruling };
}

export const isBehindOnSetup = ({ crew }: Contest, receipt?: Receipt): boolean =>
  !receipt || (crew !== undefined && isNewer(crew, receipt.crew));

/** All that the other phone is not known to hold, given the last receipt from it. */
export function messageFor(contest: Contest, to: string, receipt?: Receipt): Message {
  const { id: contestId, name: contestName, crew, phoneId: from } = contest;
  if (!crew || !from) throw new Error('This contest has no other phones.');
  return {
    ...{ contestId, contestName, from, to, crew },
    holdings: holdingsOf(contest),
    setup: isBehindOnSetup(contest, receipt) ? blindSetup(contest) : undefined,
    changes: changesMissingFrom(receipt?.holdings ?? [], contest).map(withoutReason),
  };
}

/** JSON, the same in a file and in QR codes. */
export function writeMessage({ setup, changes, ...heading }: Message): string {
  const told = setup && { file: contestAsJson({ ...setup, crew: undefined }), finalized: setup.finalized };
  const data = JSON.stringify({ ...heading, setup: told, changes: packChanges(changes) });
  return `{"exchangeVersion":${EXCHANGE_VERSION},"sum":"${digestOf(data)}","data":${data}}`;
}

export const receiptSchema = z.object({
  crew: oneRecord(crewSchema),
  holdings: records(holdingSchema).readonly(),
});

const DAMAGED = 'It was damaged on the way. Ask for it to be sent again.';

const envelopeSchema = z
  .object({
    exchangeVersion: z
      .int(DAMAGED)
      .max(EXCHANGE_VERSION, 'It is from a newer version of the app. Update the app on this phone.'),
    sum: z.string(DAMAGED),
    data: z.unknown(),
  })
  .refine(({ sum, data }) => sum === digestOf(JSON.stringify(data ?? null)), DAMAGED);

const messageSchema = receiptSchema.extend({
  contestId: idField,
  contestName: z.string(),
  from: idField,
  to: idField,
  setup: z.object({ file: z.unknown(), finalized: z.boolean() }).optional(),
  changes: changesSchema,
});

/** Throws a refusal that names the cause. */
export function messageFromJson(json: unknown): Message {
  const { data } = validate(envelopeSchema, json, ({ message }) => message);
  const { setup: told, changes, ...heading } = validate(messageSchema, data);
  const setup = told && blindSetup({ ...contestFromJson(told.file), finalized: told.finalized, crew: heading.crew });
  if (setup && setup.id !== heading.contestId) throw unreadableFile(DAMAGED);
  return { ...heading, setup, changes: changesFromFile(changes) };
}
