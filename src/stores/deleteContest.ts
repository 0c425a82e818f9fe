import type { ContestSummary } from '../db/repository';
import { repository } from '../services/deviceRepository';
import { commit, useOpenContest } from './commit';
import { refreshContestList } from './contestList';
import { confirm, notify } from './prompts';

function remove(id: string): void {
  repository.deleteContest(id);
  if (useOpenContest.getState().contest?.id === id) useOpenContest.setState({ contest: null });
  refreshContestList();
}

export async function deleteContest({ id, name }: ContestSummary): Promise<void> {
  const contest = repository.readIntact(id);
  if (!contest) {
    const message = 'It cannot be read, so this cannot be undone.';
    if (await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', tone: 'danger' })) remove(id);
    return;
  }
  const replaced = repository.readReplaced(id);
  const restoreSlots = repository.holdSlots(id);
  remove(id);
  const undo = () => {
    restoreSlots();
    commit({ contest: { before: null, after: contest }, replaced });
  };
  notify({ message: `${name} deleted`, action: { label: 'Undo', run: undo } });
}
