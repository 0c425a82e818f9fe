import { Refusal } from '../../base/refusal';
import { withMilestone } from '../../contest/history/record';
import type { Contest } from '../../contest/types';
import { ifRoom } from '../../db/problems';
import type { DeletedContest } from '../../db/repository';
import { DAY_MS } from '../../entitlement/entitlement';
import { repository } from '../../services/deviceRepository';
import { editContext } from '../../services/editContext';
import { countOf } from '../../text/wording';
import { mergeHelperCopy } from '../phones/merge';
import { confirm, dismissNotice, notify } from '../prompts';
import { commitRestored, useOpenContest } from './commit';
import { refreshContestList, useContestList } from './contestList';
import { askWhichCopy, copyOf, describeCopy } from './copies';
import { returnTeams } from './returningTeams';

export const DAYS_KEPT = 30;

export const daysLeft = ({ deletedAt }: DeletedContest): number =>
  Math.min(DAYS_KEPT, Math.ceil(DAYS_KEPT - (Date.now() - Date.parse(deletedAt)) / DAY_MS));

function restoreAs(key: string, contest: Contest): void {
  // The usual way to make room, emptying Recently deleted, would erase this very contest.
  if (!ifRoom(() => commitRestored(key, withMilestone(contest, 'restored', editContext())))) {
    const advice = 'Choose Replace, which needs no room, or delete another contest for good.';
    throw new Refusal('No room to restore it', `${contest.name} is still under Recently deleted. ${advice}`);
  }
  returnTeams(contest);
  if (useOpenContest.getState().contest?.id === contest.id) useOpenContest.setState({ contest: null });
  notify({ message: `${contest.name} restored` });
}

export async function restoreDeleted(key: string): Promise<void> {
  const contest = repository.readDeleted(key);
  const existing = repository.readIntact(contest.id);
  if (!existing) return restoreAs(key, contest);
  if (contest.isHelperCopy) {
    const summary = mergeHelperCopy(existing, contest);
    erase(useContestList.getState().deleted.filter((each) => each.key === key));
    return notify({ message: `Merged into ${existing.name}. ${summary}.` });
  }
  const answer = await askWhichCopy(existing, `Deleted copy: ${describeCopy(contest)}.`, [
    'Replace moves this device’s copy to Recently deleted.',
  ]);
  if (answer) restoreAs(key, answer === 'keepBoth' ? copyOf(contest) : contest);
}

function erase(contests: readonly DeletedContest[]): void {
  if (contests.length === 0) return;
  // An Undo on offer may be of one of these.
  dismissNotice();
  try {
    for (const { key } of contests) repository.eraseDeleted(key);
  } finally {
    refreshContestList();
  }
  repository.fillReserve();
}

/** Says whether they were deleted. */
export async function askToDeleteForGood(contests: readonly DeletedContest[]): Promise<boolean> {
  const [first] = contests;
  const what = first && contests.length === 1 ? first.name : countOf(contests.length, 'contest');
  const agreed = await confirm({
    title: `Delete ${what} for good?`,
    message: 'This cannot be undone.',
    confirmLabel: 'Delete for good',
    tone: 'danger',
  });
  if (agreed) erase(contests);
  return agreed;
}

export const eraseExpired = (): void => erase(useContestList.getState().deleted.filter((each) => daysLeft(each) <= 0));
