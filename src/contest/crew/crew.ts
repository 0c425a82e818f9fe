import { findById } from '../lookup';
import type { Contest } from '../types';
import type { Crew, CrewPhone } from './types';

/** A contest that one phone scores alone is led by that phone. */
export const leads = ({ crew, phoneId }: Contest): boolean => !crew || crew.leadId === phoneId;

/** What this device signs its changes with. Two that took one invitation share a phone's id, and still key apart. */
export const signatureOf = ({ phoneId, copyTag }: Contest): string | undefined =>
  copyTag ? `${phoneId}~${copyTag}` : phoneId;

export const signerOf = (signature: string | undefined): string | undefined => signature?.replace(/~[^~]*$/, '');

/** What was done before there were other phones names none, and is the first lead's. */
const madeOn = ({ crew }: Contest, signature: string | undefined) => signature ?? crew?.phones[0]?.id;

/** By its id or its signature. */
export const phoneOf = (contest: Contest, phoneId: string | undefined): CrewPhone | undefined =>
  findById(contest.crew?.phones ?? [], signerOf(madeOn(contest, phoneId)) ?? '');

export const phoneName = (contest: Contest, phoneId: string | undefined): string =>
  phoneOf(contest, phoneId)?.name ?? 'Another phone';

export const leadName = (contest: Contest): string => phoneName(contest, contest.crew?.leadId);

export const otherPhones = ({ crew, phoneId }: Contest): CrewPhone[] =>
  crew?.phones.filter(({ id, removed }) => id !== phoneId && !removed) ?? [];

export const isOwnWork = (contest: Contest, by: string | undefined): boolean =>
  !contest.crew || madeOn(contest, by) === signatureOf(contest);

/** Whose setup stands. Two phones that each took the lead are told apart by id, so that all agree. */
export function isNewer(crew: Crew, other: Crew): boolean {
  if (crew.term !== other.term) return crew.term > other.term;
  return crew.leadId === other.leadId ? crew.revision > other.revision : crew.leadId > other.leadId;
}
