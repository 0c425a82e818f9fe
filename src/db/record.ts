import type { z } from 'zod';

import type { Problem } from './problems';
import type { KeyValueStore } from './storage';

const STORED_VERSION = 2;

/** How a kind of record gets from a version to the next. It needs no step where its shape stayed the same. */
export type Steps<Step> = Readonly<Partial<Record<number, Step>>>;

/** The steps from `version` to today's, in order, each with the version that it starts from. */
export const stepsFrom = <Step>(version: number, steps: Steps<Step>) =>
  Object.entries(steps).flatMap(([from, step]) =>
    step && Number(from) >= version ? { from: Number(from), step } : [],
  );

const HEADER = /^\{"version":(\d+),(?:"sum":(\d+),"data":)?/;

/** FNV-1a, which changes whenever any one character does. */
function checksum(text: string): number {
  let sum = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) sum = Math.imul(sum ^ text.charCodeAt(index), 0x01000193);
  return sum >>> 0;
}

export function seal(data: unknown): string {
  const json = JSON.stringify(data);
  return `{"version":${STORED_VERSION},"sum":${checksum(json)},"data":${json}}`;
}

export const isNewer = (text = ''): boolean => Number(HEADER.exec(text)?.[1]) > STORED_VERSION;

export interface WholeRecord<Data = unknown> {
  readonly state: 'whole';
  readonly text: string;
  readonly version: number;
  readonly data: Data;
}

export type StoredRecord<Data = unknown> = WholeRecord<Data> | { readonly state: Problem | 'absent' };

/** A record is whole where its checksum holds and, given a schema, its data has that shape once it is upgraded. */
export function unseal<Data>(
  text: string | undefined,
  schema?: z.ZodType<Data>,
  steps: Steps<(data: unknown) => unknown> = {},
): StoredRecord<Data> {
  if (text === undefined) return { state: 'absent' };
  if (isNewer(text)) return { state: 'newer' };
  const [header = '', written, sum] = HEADER.exec(text) ?? [];
  const json = text.slice(header.length, -1);
  if (checksum(json) !== Number(sum)) return { state: 'damaged' };
  try {
    const version = Number(written);
    const data = stepsFrom(version, steps).reduce<unknown>((older, { step }) => step(older), JSON.parse(json));
    return { state: 'whole', text, version, data: schema ? schema.parse(data) : (data as Data) };
  } catch {
    return { state: 'damaged' };
  }
}

export function wholeData<Data>(text: string | undefined, schema: z.ZodType<Data>): Data | undefined {
  const record = unseal(text, schema);
  return record.state === 'whole' ? record.data : undefined;
}

/** Keeps unreadable text under a key of its own, so that nothing set aside earlier is overwritten. */
export function setAside(aside: KeyValueStore, key: string, text: string | undefined): void {
  if (text !== undefined) aside.set(`${key}.${checksum(text)}`, text);
}
