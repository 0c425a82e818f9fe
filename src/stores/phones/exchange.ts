import { checkMayInvite } from '../../contest/access';
import { leads, phoneName } from '../../contest/crew/crew';
import { needsAnswer } from '../../contest/exchange/legs';
import { type Message, messageFor, writeMessage } from '../../contest/exchange/message';
import { describeMerge } from '../../contest/exchange/news';
import { bringsSetup, join, receive } from '../../contest/exchange/receive';
import { checkSameContest } from '../../contest/exchange/union';
import type { Contest } from '../../contest/types';
import type { Received } from '../../routes/routes';
import { repository } from '../../services/deviceRepository';
import { editContext } from '../../services/editContext';
import { shareFile } from '../../services/shareFile';
import { fileName } from '../../text/fileName';
import { accessTo } from '../contests/access';
import { openContest } from '../contests/contests';
import { confirm } from '../prompts';
import { contactWith, keepContact } from './contacts';
import { storeMerge } from './merge';

export const isUninvited = (contest: Contest, phoneId: string): boolean =>
  leads(contest) && !contactWith(contest, phoneId);

/** One leg of an exchange: all that the other phone has not said that it holds. */
export function outgoing(contest: Contest, to: string): string {
  if (isUninvited(contest, to)) checkMayInvite(contest, accessTo(contest.id));
  return writeMessage(messageFor(contest, to, contactWith(contest, to)));
}

export function shareMessage(contest: Contest, to: string, contents: string): Promise<void> {
  const route = `${phoneName(contest, contest.phoneId)} to ${phoneName(contest, to)}`;
  return shareFile({ name: fileName(`${contest.name}, ${route}`, '.bbq-exchange.json'), type: 'contest', contents });
}

const agreesToFollow = (own: Contest, { crew }: Message) =>
  confirm({
    title: 'Another phone leads this contest',
    message: `${phoneName({ ...own, crew }, crew.leadId)} leads ${own.name}. Its setup will replace this phone’s. Cards and names are kept, and you can take the lead afterwards.`,
    confirmLabel: 'Merge',
  });

function summaryOf(own: Contest | null, merged: Contest, { from, changes }: Message): string {
  if (!own) return `This phone is now ${phoneName(merged, merged.phoneId)}`;
  const hasJoined = changes.length === 0 && isUninvited(merged, from);
  return hasJoined ? `${phoneName(merged, from)} has joined` : describeMerge(own, merged);
}

/**
 * Merges a message, or joins the contest that it invites to, and opens that contest. Undefined where the user cancels.
 * `expected` is the contest that it must be for, where one is on screen.
 */
export async function takeMessage(message: Message, expected?: Contest): Promise<Received | undefined> {
  const { contestId, contestName, from, crew, holdings } = message;
  if (expected) checkSameContest(expected, { id: contestId, name: contestName });
  const stored = () => repository.readContest(contestId) ?? null;
  const asked = stored();
  if (asked && leads(asked) && bringsSetup(asked, message)) {
    // Any refusal comes before the question.
    receive(asked, message, editContext());
    if (!(await agreesToFollow(asked, message))) return undefined;
  }
  const own = stored();
  const merged = storeMerge(own, own ? receive(own, message, editContext()) : join(message, editContext()));
  const summary = summaryOf(own, merged, message);
  keepContact(merged, { phoneId: from, heardAt: editContext().now, crew, holdings });
  openContest(contestId);
  return { phoneId: from, summary, needsAnswer: !own || needsAnswer(merged, message) };
}
