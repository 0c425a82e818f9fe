import { addToGroup } from '../../base/lists';
import { leadNeeded } from '../crew/authority';
import { leads } from '../crew/crew';
import { withChanges } from '../history/derive';
import { inForceOn, isOfEntry } from '../history/inForce';
import { namesIn } from '../history/names';
import { freshStamp, stamperFor } from '../history/record';
import { subjectOf, withdrawalOf } from '../history/subjects';
import { standingCards } from '../history/twins';
import type { CardChange, EntryChange, Fact } from '../history/types';
import type { Contest, EditContext, Verification } from '../types';
import { isOverVote, versionOf } from './find';
import { isPastTheSeats } from './keyedUnder';
import type { Kept, Resolution } from './resolutions';
import type { Conflict } from './types';

function restated(contest: Contest, { change, to }: Kept): Fact {
  const { id, at, replaces, inherited, by, under, ...fact } = change;
  if (fact.kind !== 'card') return fact;
  const card = { ...fact, ...to };
  return isPastTheSeats(contest, card) ? { ...card, surplus: true } : card;
}

/** Picking a version is reading it off the paper. Picking a box's cards says nothing of their values. */
function verifiedAs(contest: Contest, { kind }: Conflict, card: CardChange): Verification {
  if (kind === 'card') return card.averaged ? 'no' : 'corrected';
  if (kind !== 'tooMany') return 'no';
  return (
    standingCards(inForceOn(contest, card)).find(({ change }) => change.judgeId === card.judgeId)?.verified ?? 'no'
  );
}

/** What is kept is stated afresh, so that two phones that settle it differently have a conflict again. */
export function settle(
  contest: Contest,
  conflict: Conflict,
  { kept, ended }: Resolution,
  context: EditContext,
): Contest {
  if (conflict.kind === 'ruling' && !leads(contest)) throw leadNeeded(contest);
  const stamp = stamperFor(contest, context);
  const bySubject = new Map<string, EntryChange[]>();
  for (const change of new Set([...kept.map((each) => each.change), ...ended])) {
    if (change.kind !== 'doubt') addToGroup(bySubject, subjectOf(change), change);
  }
  const keptVersions = new Set(kept.map(({ change }) => versionOf(change)));
  const made = [...bySubject].flatMap(([subject, changes]): EntryChange[] => {
    const replaces = changes.map(({ id }) => id);
    const stays = kept.find(({ change }) => changes.includes(change));
    if (!stays) {
      const isCopy = changes.every((change) => keptVersions.has(versionOf(change)));
      return changes.slice(0, 1).map((first) => stamp(withdrawalOf(first, subject, isCopy), replaces));
    }
    const change = stamp(restated(contest, stays), replaces);
    const outcome = stays.change.kind === 'card' ? verifiedAs(contest, conflict, stays.change) : 'no';
    if (outcome === 'no') return [change];
    const { categoryId, teamId, id: checked } = change;
    return [change, stamp({ kind: 'verification', categoryId, teamId, checked, outcome }, [])];
  });
  const note = { kind: 'settled', box: namesIn(contest).box(conflict) } as const;
  // A card that was held for its setup may have another version on some other box.
  const touched = contest.changes.filter(isOfEntry).filter((change) => bySubject.has(subjectOf(change)));
  // The note names a box by its number. A vote's count has a line of its own, which names the team.
  const notes = isOverVote(contest, conflict) ? [] : [{ ...freshStamp(contest, context), kind: 'note', note } as const];
  return withChanges(contest, [...made, ...notes], [...touched, ...made]);
}
