import { Refusal } from '../../base/refusal';
import { leads } from '../../contest/crew/crew';
import { withFreedNumbersRetired } from '../../contest/teams/turnInNumbers';
import type { Contest, TeamDetails } from '../../contest/types';
import { type Pair, withPairDismissed } from '../../directory/duplicates';
import { mergeRecords } from '../../directory/edits';
import { type Overlap, overlapIn, withoutDouble } from '../../directory/overlaps';
import type { Directory } from '../../directory/types';
import { sharedContests, type Usage } from '../../directory/usage';
import { repository } from '../../services/deviceRepository';
import { editContext } from '../../services/editContext';
import { commitContest } from '../contests/commit';
import { unsavedIn } from '../keying/drafts';
import { notify } from '../prompts';
import { directoryTeams } from './directory';
import { storeDirectory, storeDirectoryWithUndo } from './directoryEdits';

/** Only the contests that hold both teams are read. One that another phone leads keeps both, unless it shows them to be two. */
export const overlapsOf = (pair: Pair, usage: Usage): Overlap[] =>
  sharedContests(usage, ...pair).flatMap((id) => {
    const contest = repository.readIntact(id);
    const overlap = contest && overlapIn(contest, pair);
    return overlap && (leads(overlap.contest) || overlap.bothScored) ? overlap : [];
  });

/** Why a contest keeps the two from being merged, if it does. */
export function obstacleIn({ contest, bothScored }: Overlap): string | undefined {
  if (bothScored) return `Both were scored in ${contest.name}, so they are two teams.`;
  if (contest.finalized) return `Both are in ${contest.name}, which is final. Reopen it first.`;
  if (unsavedIn(contest).length > 0) return `Both are in ${contest.name}, which has unsaved cards. Save them first.`;
  return undefined;
}

/** `merged` is stored in the same write. Returns the way back. */
function takeOutDouble(overlap: Overlap, merged?: Directory): () => void {
  const { contest } = overlap;
  const unmerged = merged && directoryTeams();
  const store = (after: Contest, directory?: Directory, bringsBack?: boolean) => {
    const before = repository.readContest(contest.id) ?? contest;
    commitContest({ before, after: { ...after, updatedAt: editContext().now }, directory, bringsBack });
  };
  store(withFreedNumbersRetired(contest, withoutDouble(overlap)), merged);
  return () => store(contest, unmerged, true);
}

/**
 * The first of the pair is kept, with `details`. A contest that holds both is left with one. The directory changes with
 * the last of those, so after a kill the two are either merged everywhere or still there to be merged.
 */
export function mergeTeams(pair: Pair, details: TeamDetails, usage: Usage): void {
  const overlaps = overlapsOf(pair, usage);
  const obstacle = overlaps.map(obstacleIn).find(Boolean);
  if (obstacle) throw new Refusal("These teams can't be merged", obstacle);
  const merged = mergeRecords(directoryTeams(), ...pair, editContext().now, details);
  const waysBack: (() => void)[] = [];
  const undo = () => waysBack.forEach((goBack) => goBack());
  try {
    for (const overlap of overlaps)
      waysBack.unshift(takeOutDouble(overlap, overlap === overlaps.at(-1) ? merged : undefined));
    waysBack.unshift(storeDirectory(merged));
  } catch (error) {
    undo();
    throw error;
  }
  notify({ message: `Merged into ${details.name}`, action: { label: 'Undo', run: undo } });
}

export const dismissPair = (pair: Pair): void =>
  storeDirectoryWithUndo('This pair will not be suggested again', withPairDismissed(directoryTeams(), pair));
