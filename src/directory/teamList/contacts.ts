import type { TeamDetails } from '../../contest/types';
import { looksLikeEmail, looksLikePhone } from './contents';
import { repairedEmail } from './repairs';

const NAME_AND_PHONE = /^([^\d@+]*[^\d@+\s(,–-])[\s,–-]+(\+?\(?\d[\d\s().-]{8,16}\d)$/;

/** Under "Contact" or "Phone or e-mail", each person gives what they like. */
export function withContactsSorted(details: TeamDetails): TeamDetails {
  const { captainName, phone, email } = details;
  if (!email && phone.includes('@') && looksLikeEmail(phone))
    return { ...details, phone: '', email: repairedEmail(phone) };
  if (phone) return details;
  if (email && !email.includes('@') && looksLikePhone(email)) return { ...details, phone: email, email: '' };
  const [, name, number] = NAME_AND_PHONE.exec(captainName.slice(0, 100)) ?? [];
  return name && number ? { ...details, captainName: name, phone: number } : details;
}
