import type { ContestSummary } from '../db/repository';
import { repository } from '../services/deviceRepository';
import { commit } from './commit';
import { refreshContestList } from './contestList';
import { notify } from './prompts';

export function deleteContest({ id, name }: ContestSummary): void {
  const contest = repository.readContest(id);
  const replaced = repository.readReplaced(id);
  repository.deleteContest(id);
  refreshContestList();
  const undo = () => commit({ contest: contest && { before: null, after: contest }, replaced });
  notify({ message: `${name} deleted`, action: { label: 'Undo', run: undo } });
}
