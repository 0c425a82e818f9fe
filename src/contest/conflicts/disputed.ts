import { addToGroup } from '../../base/lists';
import { remember } from '../../base/remember';
import { inForceOn } from '../history/inForce';
import type { EntryChange } from '../history/types';
import type { CardRef, Contest, EntryRef } from '../types';
import { cardsAmong, findConflicts } from './find';
import type { Conflict } from './types';

const NO_CONFLICTS: readonly Conflict[] = [];

export const conflictsOf = ({ conflicts = NO_CONFLICTS }: Contest): readonly Conflict[] => conflicts;

const keyOf = ({ categoryId, teamId }: EntryRef) => `${categoryId}\n${teamId}`;

const distinctBoxes = (refs: readonly EntryRef[]) => new Map(refs.map((ref) => [keyOf(ref), ref]));

const indexOf = remember((conflicts: readonly Conflict[]) => {
  const byBox = new Map<string, Conflict[]>();
  for (const conflict of conflicts)
    for (const key of distinctBoxes(conflict.changes).keys()) addToGroup(byBox, key, conflict);
  const changes = conflicts.flatMap((conflict) => conflict.changes);
  const judges = new Map<string, Map<string, Set<string>>>();
  for (const { categoryId, teamId, judgeId } of cardsAmong(changes)) {
    const byTeam = judges.get(categoryId) ?? new Map<string, Set<string>>();
    judges.set(categoryId, byTeam.set(teamId, (byTeam.get(teamId) ?? new Set<string>()).add(judgeId)));
  }
  return {
    byBox,
    boxes: [...distinctBoxes(changes).values()],
    judges,
    changeIds: new Set(changes.map(({ id }) => id)),
    cardIds: new Set(cardsAmong(changes).map(({ cardId }) => cardId)),
  };
});

export const disputedBoxes = (contest: Contest): readonly EntryRef[] => indexOf(conflictsOf(contest)).boxes;

type Judges = ReadonlySet<string>;

const [NO_JUDGES, NO_BOXES]: [Judges, ReadonlyMap<string, Judges>] = [new Set(), new Map()];

/** By team, the judges whose cards in a category are held by a conflict. */
export const disputedIn = (contest: Contest, categoryId: string): ReadonlyMap<string, Judges> =>
  indexOf(conflictsOf(contest)).judges.get(categoryId) ?? NO_BOXES;

export const conflictsOn = ({ conflicts }: Contest, box: EntryRef): readonly Conflict[] =>
  (conflicts && indexOf(conflicts).byBox.get(keyOf(box))) ?? NO_CONFLICTS;

export const disputedJudges = (contest: Contest, { categoryId, teamId }: EntryRef): Judges =>
  disputedIn(contest, categoryId).get(teamId) ?? NO_JUDGES;

export const isInConflict = (contest: Contest, ref: CardRef): boolean =>
  contest.conflicts !== undefined && disputedJudges(contest, ref).has(ref.judgeId);

export const isCardDisputed = ({ conflicts }: Contest, cardId: string): boolean =>
  conflicts !== undefined && indexOf(conflicts).cardIds.has(cardId);

/** An entry's changes in force, less those that a conflict holds and their verifications. */
export function undisputedOn(contest: Contest, box: EntryRef): readonly EntryChange[] {
  const changes = inForceOn(contest, box);
  if (conflictsOn(contest, box).length === 0) return changes;
  const { changeIds } = indexOf(conflictsOf(contest));
  return changes.filter((change) => !changeIds.has('checked' in change ? change.checked : change.id));
}

/** The conflicts once some boxes have changed, and every box that this bears on. No other box is looked at. */
export function conflictsAfter(contest: Contest, touched: readonly EntryRef[]) {
  const boxes = distinctBoxes(touched);
  const outdated = new Set<Conflict>();
  for (const box of boxes.values()) {
    for (const conflict of conflictsOn(contest, box)) {
      outdated.add(conflict);
      for (const change of conflict.changes) if (!boxes.has(keyOf(change))) boxes.set(keyOf(change), change);
    }
  }
  const refs = [...boxes.values()];
  const [before, found] = [conflictsOf(contest), findConflicts(contest, refs)];
  const isSame = outdated.size + found.length === 0;
  return { refs, conflicts: isSame ? before : [...before.filter((each) => !outdated.has(each)), ...found] };
}
