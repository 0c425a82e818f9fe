import { contestProgress } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { ifRoom } from '../../db/problems';
import type { ContestSummary } from '../../db/repository';
import { repository } from '../../services/deviceRepository';
import { editContext } from '../../services/editContext';
import { countOf, listOf } from '../../text/wording';
import { unsavedIn } from '../keying/drafts';
import { unsentWork } from '../phones/contacts';
import { confirm, notify } from '../prompts';
import { useOpenContest } from './commit';
import { refreshContestList } from './contestList';
import { DAYS_KEPT, restoreDeleted } from './recentlyDeleted';
import { noteOutsiders } from './returningTeams';

function publishDeletion(id: string): void {
  if (useOpenContest.getState().contest?.id === id) useOpenContest.setState({ contest: null });
  refreshContestList();
}

/** Deletes a contest for good, without a question. */
export function eraseContest({ id }: Pick<ContestSummary, 'id'>): void {
  repository.eraseContest(id);
  publishDeletion(id);
}

const confirmDelete = ({ name }: ContestSummary, message: string) =>
  confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', tone: 'danger' });

async function askToErase(summary: ContestSummary, why: string): Promise<void> {
  if (await confirmDelete(summary, `${why}, so this cannot be undone.`)) eraseContest(summary);
}

/** "It is Final and has 120 cards", or nothing where no work is at stake. */
function describeWork(contest: Contest): string {
  const [saved, unsaved] = [contestProgress(contest).stored, unsavedIn(contest).length];
  const cards = [saved > 0 && countOf(saved, 'card'), unsaved > 0 && countOf(unsaved, 'unsaved card')];
  const counts = listOf(cards.filter((count) => count !== false));
  const facts = [contest.finalized && 'is Final', counts !== '' && `has ${counts}`].filter((fact) => fact !== false);
  const unsent = unsentWork(contest);
  const warning =
    unsent && `The lead phone has not been sent ${unsent}. Exchange first, or they are left out of the results.`;
  return [warning, facts.length > 0 && `It ${listOf(facts)}.`].filter(Boolean).join(' ');
}

function moveToRecentlyDeleted(contest: Contest): void {
  const { id, name } = contest;
  noteOutsiders(contest);
  const key = repository.deleteContest(id, editContext().now);
  publishDeletion(id);
  notify({ message: `${name} deleted`, action: { label: 'Undo', run: () => restoreDeleted(key) } });
}

export async function deleteContest(summary: ContestSummary): Promise<void> {
  const contest = repository.readIntact(summary.id);
  if (!contest) return askToErase(summary, 'It cannot be read');
  const work = describeWork(contest);
  if (work && !(await confirmDelete(summary, `${work} Recently deleted keeps it for ${DAYS_KEPT} days.`))) return;
  if (!ifRoom(() => moveToRecentlyDeleted(contest))) await askToErase(summary, 'There is no room to keep it');
}
