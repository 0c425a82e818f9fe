import { create } from 'zustand';

import { UnsavedInTheWay } from '../../base/refusal';
import { checkChange, type Proposal } from '../../contest/access';
import { withRevision } from '../../contest/crew/authority';
import { withOwnPhoneId } from '../../contest/crew/crewEdits';
import { setupChanged } from '../../contest/differences';
import { inheritEntries, recordEdit } from '../../contest/history/record';
import { isDisturbed } from '../../contest/exchange/unsaved';
import { losesValues } from '../../contest/keying/values';
import { describeUnsaved } from '../../contest/keying/wording';
import { statusOf } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import type { Directory } from '../../directory/types';
import { repository } from '../../services/deviceRepository';
import { editContext } from '../../services/editContext';
import { readDraft } from '../keying/drafts';
import { dismissNotice } from '../prompts';
import { publishDirectory } from '../teams/directory';
import { accessTo } from './access';
import { refreshContestList } from './contestList';

// The one gate. ESLint lets no other store write a contest.

/** The contest that the hub and the screens above it show. */
export const useOpenContest = create<{ contest: Contest | null }>(() => ({ contest: null }));

/** No change to the setup may take away the box, the seat or the criterion that a keyed value is waiting under. */
function checkUnsaved(before: Contest, after: Contest, isMerge = false): void {
  const draft = (isMerge || setupChanged(before, after)) && readDraft(before);
  if (draft && (losesValues(after, draft) || (isMerge && isDisturbed(draft, before, after))))
    throw new UnsavedInTheWay(describeUnsaved(before, draft));
}

/** The contest as it may be stored: checked, and with what was done to it on record. */
function admit(proposal: Proposal): Contest {
  const { before, after, bringsBack, recorded } = proposal;
  checkChange(proposal, accessTo(after.id));
  if (!before) return withOwnPhoneId(bringsBack ? after : inheritEntries(after), editContext());
  checkUnsaved(before, after, recorded);
  return withRevision(before, recorded ? after : recordEdit(before, after, editContext()));
}

export function commitDirectory(directory: Directory): void {
  repository.commit({ directory });
  // An Undo on offer would also take back this later change.
  dismissNotice();
  publishDirectory(directory);
}

interface Commit extends Proposal {
  /** Stored in the same step. */
  readonly directory?: Directory;
  /** `after` is the replaced copy, which changes places with the contest. */
  readonly swapsBack?: boolean;
}

/** Stores a change, and only then publishes it: the screen never shows what is not stored. */
export function commitContest({ directory, swapsBack, ...proposal }: Commit): Contest {
  const { before } = proposal;
  const after = admit(proposal);
  repository.commit({ contest: { before, after, swapsBack }, directory });
  dismissNotice();
  if (directory) publishDirectory(directory);
  if (useOpenContest.getState().contest?.id === after.id) useOpenContest.setState({ contest: after });
  if (!before || setupChanged(before, after) || statusOf(before) !== statusOf(after)) refreshContestList();
  return after;
}

/** Brings a contest back from Recently deleted. */
export function commitRestored(key: string, contest: Contest): void {
  try {
    repository.restoreDeleted(key, admit({ before: null, after: contest, bringsBack: true }), editContext().now);
  } finally {
    refreshContestList();
  }
}
