import { create } from 'zustand';

import type { DirectoryTeam } from '../../directory/types';
import { onTurn, repository } from '../../services/deviceRepository';

const useLoadedDirectory = create<{ teams: readonly DirectoryTeam[] | null }>(() => ({ teams: null }));

let firstRead: readonly DirectoryTeam[] | undefined;

onTurn(() => {
  firstRead = undefined;
  useLoadedDirectory.setState({ teams: null });
});

/** Read on first use, so that a large directory never slows the launch. */
export const directoryTeams = (): readonly DirectoryTeam[] =>
  useLoadedDirectory.getState().teams ?? (firstRead ??= repository.readDirectory());

export const useDirectory = (): readonly DirectoryTeam[] => useLoadedDirectory(directoryTeams);

/** Only for teams that are already stored. */
export const publishDirectory = (teams: readonly DirectoryTeam[]): void => useLoadedDirectory.setState({ teams });
