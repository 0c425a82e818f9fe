import { create } from 'zustand';

import type { ContestSummary } from '../db/repository';
import { repository } from '../services/deviceRepository';

const newestFirst = (a: ContestSummary, b: ContestSummary) =>
  b.date.localeCompare(a.date) || b.createdAt.localeCompare(a.createdAt);

const readList = () => ({ contests: repository.listContests().sort(newestFirst) });

export const useContestList = create(readList);

export const refreshContestList = (): void => useContestList.setState(readList());
