import { z } from 'zod';

import { nameField } from '../contest/fields';
import type { TeamDetails } from '../contest/types';
import { formatPhone, storedPhone } from './phone';

export const isEmail = (text: string): boolean => /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/.test(text);

const text = z.string().trim();

/** `keptEmail` came from a list or a file. It passes however odd it is, so that it blocks no other edit. */
export const teamDetailsSchema = (keptEmail = '') =>
  z.object({
    name: nameField,
    captainName: text,
    address: text,
    phone: text,
    email: text.refine(
      (email) => email === '' || email === keptEmail.trim() || isEmail(email),
      'Enter an address such as pat@example.com.',
    ),
    notes: text,
  });

const block = (typed: string) =>
  typed
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/\u00a0/g, ' ')
    .trim();
const line = (typed: string) => block(typed).replace(/[\u0000-\u001f]+/g, ' ');

/** Details as they are stored, whether they were typed or read from a list. */
export const storedDetails = (typed: TeamDetails, region: string): TeamDetails => ({
  name: line(typed.name),
  captainName: line(typed.captainName),
  address: block(typed.address),
  phone: storedPhone(line(typed.phone), region),
  email: line(typed.email),
  notes: block(typed.notes),
});

/** What tells one team from another of its name: "Pat Lee · (816) 555-0101". */
export const contactLine = ({ captainName, phone }: TeamDetails, region: string): string =>
  [captainName, formatPhone(phone, region)].filter(Boolean).join(' · ');

/** Each address once, ready to paste into a message's Bcc line. */
export function mailingAddresses(teams: readonly TeamDetails[]): string[] {
  const addresses = teams.flatMap(({ email }) => email.split(/[\s,;]+/)).filter(isEmail);
  return [...new Map(addresses.map((address) => [address.toLowerCase(), address])).values()];
}
