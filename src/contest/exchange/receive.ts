import { Refusal } from '../../base/refusal';
import { withDoubts, withUnseenDoubted } from '../conflicts/doubts';
import { underSetup } from '../crew/blindSetup';
import { isNewer, leads } from '../crew/crew';
import { newPhoneId, withPhoneListed } from '../crew/crewEdits';
import { replayed } from '../history/derive';
import type { Change } from '../history/types';
import type { Contest, EditContext } from '../types';
import type { Message } from './message';
import { checkSameContest, finalRefusal, newTo } from './union';

const isInvitation = ({ from, crew, setup }: Message) => from === crew.leadId && setup !== undefined;

/** A helper's copy of a contest that is not on this device yet. */
export function join(message: Message, context: EditContext): Contest {
  const { setup, to, contestName } = message;
  if (!setup || !isInvitation(message)) {
    throw new Refusal(
      `${contestName} is not on this device`,
      'This holds only some of its scores. To help, ask the lead phone for an invitation. To lead, import the contest’s file first.',
    );
  }
  const copyTag = newPhoneId(context).slice(-6);
  return replayed({ ...setup, phoneId: to, copyTag, isHelperCopy: true, changes: newTo(setup, message.changes) });
}

/** A copy from before there were helpers joins them, with a setup that is older than any of theirs. */
function inCrew(own: Contest, message: Message, context: EditContext): Contest {
  if (own.crew) return own;
  const phoneId = isInvitation(message) ? message.to : newPhoneId(context);
  return { ...own, phoneId, crew: { ...message.crew, revision: 0, held: [] } };
}

/** Whether taking a message in would put another phone's setup in place of this device's. */
export const bringsSetup = ({ crew, phoneId }: Contest, message: Message): boolean =>
  message.setup !== undefined && (!crew || (isNewer(message.crew, crew) && message.crew.leadId !== phoneId));

/** A lead that was restored from an older copy counts on from where its helpers are, or they would ignore it. */
function aheadOf(contest: Contest, { crew: theirs }: Message): Contest {
  const { crew } = contest;
  const isBehind = crew?.leadId === theirs.leadId && isNewer(theirs, crew);
  return isBehind ? { ...contest, crew: { ...crew, term: theirs.term, revision: theirs.revision + 1 } } : contest;
}

function joinedBy(own: Contest, arrived: readonly Change[]): Contest {
  const merged = replayed({ ...own, changes: own.changes.concat(arrived) });
  return leads(merged) ? withDoubts(merged, arrived) : merged;
}

/** The contest with another phone's changes, and none of its setup. */
export function withArrivals(own: Contest, changes: readonly Change[]): Contest {
  const arrived = newTo(own, changes);
  if (arrived.length === 0) return own;
  if (own.finalized && !own.isHelperCopy) throw finalRefusal(own);
  return joinedBy(own, arrived);
}

/** The contest with all that a message brings, or the same object where it brings nothing. */
export function receive(own: Contest, message: Message, context: EditContext): Contest {
  checkSameContest(own, { id: message.contestId, name: message.contestName });
  if (message.from === own.phoneId)
    throw new Refusal('This phone made it', 'It is for the other phone to scan or open.');
  const member = inCrew(own, message, context);
  const told = message.setup && bringsSetup(own, message) ? underSetup(member, message.setup) : member;
  const arrived = newTo(own, message.changes);
  if (own.finalized && leads(own) && !told.finalized) throw finalRefusal(own);
  // A helper's copy only follows the lead's, and must be able to learn that it was reopened.
  if (own.finalized && told.finalized && !own.isHelperCopy) {
    if (arrived.length > 0) throw finalRefusal(own);
    return own.crew ? own : member;
  }
  const listed = leads(told) ? withPhoneListed(aheadOf(told, message), message.from, context) : told;
  if (told === member && arrived.length === 0) return listed;
  const merged = joinedBy(listed, arrived);
  // A copy with names shows results, so it cannot wait for a lead to look. It can tell only once its setup is the latest.
  const canTell = !leads(merged) && !merged.isHelperCopy && merged.crew && !isNewer(message.crew, merged.crew);
  return canTell ? withUnseenDoubted(merged) : merged;
}
