import { z } from 'zod';

import { leads } from '../../contest/crew/crew';
import { receiptSchema } from '../../contest/exchange/message';
import { describeUnsent } from '../../contest/exchange/legs';
import type { Contest } from '../../contest/types';
import { contestAid } from '../keying/drafts';

const contactsSchema = z.array(receiptSchema.extend({ phoneId: z.string(), heardAt: z.string() }));

/** The last that this device heard from another phone. Losing it only means that more is sent. */
export type Contact = z.output<typeof contactsSchema>[number];

const contactsAid = (contest: Contest) => contestAid(contest, 'contacts', contactsSchema);

/** The latest last. */
const contactsOf = (contest: Contest): Contact[] => contactsAid(contest).read() ?? [];

const without = (contest: Contest, phoneId: string) => contactsOf(contest).filter((each) => each.phoneId !== phoneId);

export const contactWith = (contest: Contest, phoneId: string): Contact | undefined =>
  contactsOf(contest).find((each) => each.phoneId === phoneId);

export const keepContact = (contest: Contest, contact: Contact): boolean =>
  contactsAid(contest).keep([...without(contest, contact.phoneId), contact]);

export const forgetContact = (contest: Contest, phoneId: string): boolean =>
  contactsAid(contest).keep(without(contest, phoneId));

/** The phone that a helper hands its work to: the lead, or one that is being made ready to take its place. */
export const usualPartner = (contest: Contest): string =>
  contactsOf(contest).at(-1)?.phoneId ?? contest.crew?.leadId ?? '';

/** A helper that has merged the contest's file has names, and still owes the lead its cards. */
const helps = (contest: Contest) => contest.isHelperCopy === true || (contest.copyTag !== undefined && !leads(contest));

/** What a helper holds that no other phone is known to. */
export const unsentWork = (contest: Contest): string | undefined =>
  helps(contest) ? describeUnsent(contest, contactWith(contest, usualPartner(contest))) : undefined;
