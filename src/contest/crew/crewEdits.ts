import { digestOf } from '../../base/hash';
import { Refusal } from '../../base/refusal';
import { withUnseenDoubted } from '../conflicts/doubts';
import { sameName } from '../fields';
import { findById } from '../lookup';
import type { Contest, EditContext } from '../types';
import type { Crew, CrewPhone } from './types';

export const newPhoneId = ({ newId }: Pick<EditContext, 'newId'>): string => digestOf(newId());

const unassigned = (id: string, name: string): CrewPhone => ({ id, name, tables: [], categoryIds: [] });

/** "Helper 1", or the next that is free. */
export function nextPhoneName({ crew }: Contest, kind = 'Helper'): string {
  let count = 1;
  while (crew?.phones.some(({ name }) => sameName(name, `${kind} ${count}`))) count += 1;
  return `${kind} ${count}`;
}

function withCrew(contest: Contest, context: EditContext): Contest & { readonly crew: Crew } {
  if (contest.crew) return { ...contest, crew: contest.crew };
  const phoneId = newPhoneId(context);
  const crew = { phones: [unassigned(phoneId, 'First phone')], leadId: phoneId, term: 1, revision: 1 };
  return { ...contest, phoneId, crew };
}

/** Adds a phone, or changes the one with its id. The first makes this device the lead. */
export function putPhone(alone: Contest, phone: CrewPhone, context: EditContext): Contest {
  const { crew, ...contest } = withCrew(alone, context);
  const old = findById(crew.phones, phone.id);
  const phones = old ? crew.phones.map((each) => (each === old ? phone : each)) : [...crew.phones, phone];
  return { ...contest, crew: { ...crew, phones } };
}

/** Lists a phone that was never invited, or that was removed. */
export function withPhoneListed(contest: Contest, phoneId: string, context: EditContext): Contest {
  const known = findById(contest.crew?.phones ?? [], phoneId);
  if (known && !known.removed) return contest;
  return putPhone(contest, unassigned(phoneId, known?.name ?? nextPhoneName(contest, 'Phone')), context);
}

/** A copy that comes from a file is a phone of its own, and does not lead. */
export const withOwnPhoneId = (contest: Contest, context: EditContext): Contest =>
  contest.crew && !contest.phoneId ? { ...contest, phoneId: newPhoneId(context) } : contest;

/** Some of its cards may never have reached a lead, so those are held against the setup now. */
export function takeLead(contest: Contest, context: EditContext): Contest {
  const { phoneId = newPhoneId(context), isHelperCopy } = contest;
  if (isHelperCopy) {
    throw new Refusal("This phone can't lead yet", 'It has no team names. Import the contest’s file and choose Merge.');
  }
  const listed = withCrew(withPhoneListed({ ...contest, phoneId }, phoneId, context), context);
  const led = { ...listed, crew: { ...listed.crew, leadId: phoneId, term: listed.crew.term + 1, revision: 1 } };
  return withUnseenDoubted(led);
}

/** For a copy that becomes a contest of its own. */
export function withoutCrew(contest: Contest): Contest {
  const { crew, phoneId, copyTag, ...alone } = contest;
  return contest.isHelperCopy ? contest : alone;
}
