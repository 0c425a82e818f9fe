import { z } from 'zod';

import type { Contest } from '../../contest/types';
import { ifRoom } from '../../db/problems';
import { teamsWithoutRecord, withHiddenRecords } from '../../directory/returning';
import { repository } from '../../services/deviceRepository';
import { directoryTeams } from '../teams/directory';
import { commitDirectory } from './commit';

// A contest that is deleted or set aside does not count as using its teams, so the directory may lose them meanwhile.

const outsiders = ({ id }: Contest) => repository.lastingSlot(id, 'outsiders', z.array(z.string()));

/** Notes the teams that the directory never had, such as the sample's, so that a return does not add them. */
export function noteOutsiders(contest: Contest): void {
  const ids = teamsWithoutRecord(contest, directoryTeams()).map(({ id }) => id);
  if (ids.length > 0) ifRoom(() => outsiders(contest).write(ids));
}

/** The contest has its own copy of each team, so it is whole even where there is no room for this. */
export function returnTeams(contest: Contest): void {
  if (contest.isHelperCopy) return;
  const neverIn = outsiders(contest).read() ?? [];
  const lost = teamsWithoutRecord(contest, directoryTeams()).filter(({ id }) => !neverIn.includes(id));
  if (lost.length > 0) ifRoom(() => commitDirectory(withHiddenRecords(directoryTeams(), lost)));
}
