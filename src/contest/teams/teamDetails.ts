import type { Contest, TeamDetails } from '../types';

export const BLANK_TEAM: TeamDetails = { name: '', captainName: '', address: '', phone: '', email: '', notes: '' };

export const detailsOf = ({ name, captainName, address, phone, email, notes }: TeamDetails): TeamDetails => ({
  name,
  captainName,
  address,
  phone,
  email,
  notes,
});

export const DETAIL_LABELS: Record<keyof TeamDetails, string> = {
  name: 'Name',
  captainName: 'Captain',
  address: 'Address',
  phone: 'Phone',
  email: 'E-mail',
  notes: 'Notes',
};

export const DETAIL_FIELDS = Object.keys(DETAIL_LABELS) as (keyof TeamDetails)[];

export const rosterOf = ({ teams }: Pick<Contest, 'teams'>): string[] => teams.map(({ directoryId }) => directoryId);

/** "Site B4", whether or not the organizer typed the word. */
export const describeSite = (site?: string): string | undefined => site && `Site ${site.replace(/^site\s+/i, '')}`;
