import type { ContestSummary } from '../../db/repository';
import { createStored, repository } from '../../services/deviceRepository';

const newestFirst = (a: ContestSummary, b: ContestSummary) =>
  b.date.localeCompare(a.date) || b.createdAt.localeCompare(a.createdAt);

function readList() {
  const { contests, deleted } = repository.listAll();
  return {
    contests: contests.sort(newestFirst),
    deleted: deleted.sort((a, b) => b.deletedAt.localeCompare(a.deletedAt)),
  };
}

export const useContestList = createStored(readList);

export const refreshContestList = (): void => useContestList.setState(readList());
