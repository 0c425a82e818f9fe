import { checkMayInvite } from '../../contest/access';
import { cardsOutstanding } from '../../contest/crew/assignments';
import { leadName, otherPhones } from '../../contest/crew/crew';
import { newPhoneId, putPhone, takeLead } from '../../contest/crew/crewEdits';
import type { CrewPhone } from '../../contest/crew/types';
import type { Contest } from '../../contest/types';
import { editContext } from '../../services/editContext';
import { deviceLocale } from '../../services/locale';
import { calendarDateOf, formatInstant } from '../../text/calendarDate';
import { formatClock } from '../../text/clock';
import { countOf } from '../../text/wording';
import { accessTo } from '../contests/access';
import { commitContest } from '../contests/commit';
import { currentContest, editContest } from '../contests/contests';
import { confirm, notify } from '../prompts';
import { contactWith } from './contacts';

export const checkCanAddHelper = (contest: Contest): void => checkMayInvite(contest, accessTo(contest.id));

export const savePhone = (phone: CrewPhone): void =>
  editContest((contest, context) => putPhone(contest, phone, context));

/** Returns its id. */
export function addHelper(helper: Omit<CrewPhone, 'id'>): string {
  checkCanAddHelper(currentContest());
  const id = newPhoneId(editContext());
  savePhone({ ...helper, id });
  return id;
}

export async function removeHelper(phone: CrewPhone): Promise<boolean> {
  const message = 'The cards that it has sent stay. It is listed again if it sends more.';
  const agreed = await confirm({ title: `Remove ${phone.name}?`, message, confirmLabel: 'Remove', tone: 'danger' });
  if (agreed) savePhone({ ...phone, removed: true });
  return agreed;
}

export function lastHeard(contest: Contest, phoneId: string): string {
  const contact = contactWith(contest, phoneId);
  if (!contact) return 'Not heard from yet';
  const heard = new Date(contact.heardAt);
  const isToday = calendarDateOf(heard) === calendarDateOf(new Date(editContext().now));
  return `Last heard from ${isToday ? `at ${formatClock(heard, deviceLocale)}` : `on ${formatInstant(contact.heardAt, deviceLocale)}`}`;
}

/** A line for each helper that may still hold assigned work. */
export const helpersOutstanding = (contest: Contest): string[] =>
  otherPhones(contest).flatMap((phone) => {
    const cards = cardsOutstanding(contest, phone);
    return cards > 0
      ? `${phone.name} has not sent ${countOf(cards, 'card')} of its work. ${lastHeard(contest, phone.id)}.`
      : [];
  });

export async function askToTakeLead(): Promise<void> {
  const message =
    `Do this only if ${leadName(currentContest())} is lost or has stopped. Exchange with each helper first, since they may ` +
    'hold a later setup. From then on this phone’s setup stands.';
  if (!(await confirm({ title: 'Take the lead?', message, confirmLabel: 'Take the lead' }))) return;
  const before = currentContest();
  commitContest({ before, after: takeLead(before, editContext()), recorded: true, bringsBack: true });
  notify({ message: 'This phone now leads' });
}
