import { z } from 'zod';

import { detailsOf } from '../../contest/teams/teamDetails';
import type { TeamDetails } from '../../contest/types';
import { storedDetails, teamDetailsSchema } from '../../directory/details';
import { formatPhone } from '../../directory/phone';
import { deviceRegion } from '../../services/locale';
import type { NumberedTeam } from '../../stores/teams/teams';

const numberField = z
  .string()
  .trim()
  .regex(/^\d{1,9}$/, 'Enter a whole number.');

/** Only a contest's teams are numbered. */
export const teamFormSchema = (isNumbered: boolean) =>
  teamDetailsSchema.extend({ turnInNumber: isNumbered ? numberField : z.string() });

export type TeamFormValues = z.output<ReturnType<typeof teamFormSchema>>;

export const formValuesOf = (details: TeamDetails, turnInNumber?: number): TeamFormValues => ({
  ...detailsOf(details),
  phone: formatPhone(details.phone, deviceRegion),
  turnInNumber: turnInNumber?.toString() ?? '',
});

export const teamOfForm = (values: TeamFormValues): NumberedTeam => ({
  details: storedDetails(values, deviceRegion),
  turnInNumber: Number(values.turnInNumber),
});
