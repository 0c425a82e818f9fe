import { useMemo } from 'react';

import type { ContestSummary } from '../../db/repository';
import { type Finish, finishesIn } from '../../directory/history';
import type { DirectoryTeam } from '../../directory/types';
import { type Usage, usageOf } from '../../directory/usage';
import { repository } from '../../services/deviceRepository';
import { useContestList } from '../contests/contestList';
import { useDirectory } from './directory';

/** Which contests use each team of the directory, newest first. No contest is read for it. */
export function useUsage(): Usage {
  const directory = useDirectory();
  const { contests } = useContestList();
  return useMemo(
    () => usageOf(directory, new Map(contests.map(({ id }) => [id, repository.rosterOf(id)]))),
    [directory, contests],
  );
}

export function useContestsOf(record: DirectoryTeam): ContestSummary[] {
  const contestIds = useUsage().get(record) ?? [];
  return useContestList().contests.filter(({ id }) => contestIds.includes(id));
}

export function readFinishes({ id }: ContestSummary, team: DirectoryTeam): Finish[] {
  const contest = repository.readIntact(id);
  return contest ? finishesIn(contest, team) : [];
}
