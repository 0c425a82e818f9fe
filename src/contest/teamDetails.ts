import type { TeamDetails } from './types';

export const BLANK_TEAM: TeamDetails = { name: '', captainName: '', address: '', phone: '', email: '', notes: '' };

export const detailsOf = ({ name, captainName, address, phone, email, notes }: TeamDetails): TeamDetails => ({
  name,
  captainName,
  address,
  phone,
  email,
  notes,
});
