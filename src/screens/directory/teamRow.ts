import { remember } from '../../contest/remember';
import type { TeamDetails } from '../../contest/types';
import { contactLine } from '../../directory/details';
import { deviceRegion } from '../../services/locale';

/** How a team reads in any list: its name over its captain and phone. Cached, since each keystroke redraws rows. */
export const teamRow = remember((team: TeamDetails) => ({ title: team.name, detail: contactLine(team, deviceRegion) }));
