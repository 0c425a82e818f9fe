import { digestOf } from '../../base/hash';
import { addToGroup } from '../../base/lists';
import { textOf } from '../differences';
import { changedRefs, inForceOn } from '../history/inForce';
import { namesIn } from '../history/names';
import { subjectOf, withdrawalOf } from '../history/subjects';
import type { Change, EntryChange, NamedBox, NamedCard } from '../history/types';
import { findById } from '../lookup';
import type { Contest } from '../types';

// Version 1 kept no changes, only how things stood and a log. The log can still show which of two copies is later.

const rulingsOn = ({ category, turnInNumber }: NamedBox) => `rulings ${JSON.stringify([category, turnInNumber])}`;

/** The ids of the log's lines, by the card or the box's rulings that they are about. */
function logOf({ changes }: Contest): Map<string, string[]> {
  const log = new Map<string, string[]>();
  for (const change of changes) {
    if (change.kind !== 'note') continue;
    if (change.note.kind === 'card') addToGroup(log, `card ${change.note.cardId}`, change.id);
    if (change.note.kind === 'ruling') addToGroup(log, rulingsOn(change.note.box), change.id);
  }
  return log;
}

function cardLine({ changes }: Contest, id: string) {
  const line = findById(changes, id);
  return line?.kind === 'note' && line.note.kind === 'card' ? line.note : undefined;
}

/** A log shows nothing about values that it never saw. */
const startsFrom = (change: EntryChange, before: NamedCard | null | undefined) =>
  change.kind !== 'card' || !before || change.averaged || textOf(before.values) === textOf(change.values);

const inForce = (contest: Contest) => changedRefs(contest).flatMap((ref) => inForceOn(contest, ref));

/**
 * What `later` did to the cards and rulings that only `earlier` still has. Where its log goes on from the other's, they
 * are withdrawn. Where the logs part, its deletions are put on record, and so come up as conflicts.
 */
export function withdrawalsBy(later: Contest, earlier: Contest): Change[] {
  const [ownLog, otherLog] = [logOf(later), logOf(earlier)];
  if (ownLog.size === 0) return [];
  const held = new Set(inForce(later).map(subjectOf));
  const { box } = namesIn(earlier);
  return inForce(earlier).flatMap((change): EntryChange[] => {
    if (!change.inherited || findById(later.changes, change.id)) return [];
    if (change.kind !== 'card' && change.kind !== 'ruling') return [];
    const subject = subjectOf(change);
    const topic = change.kind === 'card' ? subject : rulingsOn(box(change));
    const [ours, theirs] = [ownLog.get(topic) ?? [], otherLog.get(topic) ?? []];
    if (ours.every((id) => theirs.includes(id))) return [];
    const unseen = ours.filter((id) => !theirs.includes(id)).map((id) => cardLine(later, id));
    // A card that the file lacks, though its log never deleted it, was left out by hand.
    if (!held.has(subject) && unseen.at(-1)?.after) return [];
    const goesOn = theirs.every((id) => ours.includes(id)) && startsFrom(change, unseen[0]?.before);
    if (!goesOn && held.has(subject)) return [];
    const stamp = { id: digestOf(['withdrawal', change.id, goesOn].join()), at: change.at, inherited: true };
    return [
      goesOn
        ? { ...stamp, replaces: [change.id], ...withdrawalOf(change, `older ${change.id}`) }
        : { ...stamp, replaces: [], ...withdrawalOf(change, subject) },
    ];
  });
}
