import { z } from 'zod';

import { optionalNameField } from '../../contest/fields';
import { CHOOSE_DIVISION, hasDivisions } from '../../contest/teams/divisions';
import { type NumberKind, rangeFault } from '../../contest/teams/numberRanges';
import { detailsOf } from '../../contest/teams/teamDetails';
import type { Contest, TeamDetails } from '../../contest/types';
import { storedDetails, teamDetailsSchema } from '../../directory/details';
import { formatPhone } from '../../directory/phone';
import { deviceRegion } from '../../services/locale';
import type { Participation, TeamInContest } from '../../stores/teams/teams';

/** A number that is blank here is not asked for. */
export type TeamFormValues = TeamDetails & Record<keyof Participation, string>;

/** `given` is what the form was opened or filled in with. Only a contest's teams have more than their details. */
export function teamFormSchema(given: TeamFormValues, contest?: Contest) {
  const numberField = (kind: NumberKind) =>
    z
      .string()
      .trim()
      .superRefine((typed, issues) => {
        if (!contest || typed === given[kind]) return;
        const message = /^\d{1,9}$/.test(typed) ? rangeFault(contest, kind, Number(typed)) : 'Enter a whole number.';
        if (message) issues.addIssue({ code: 'custom', message });
      });
  return teamDetailsSchema(given.email).extend({
    turnInNumber: numberField('turnInNumber'),
    teamNumber: numberField('teamNumber'),
    divisionId: z.string().refine((id) => id !== '' || !contest || !hasDivisions(contest), CHOOSE_DIVISION),
    site: optionalNameField,
  });
}

export const detailValuesOf = (details: TeamDetails): TeamDetails => ({
  ...detailsOf(details),
  phone: formatPhone(details.phone, deviceRegion),
});

export const formValuesOf = (team: TeamDetails & Participation): TeamFormValues => ({
  ...detailValuesOf(team),
  turnInNumber: team.turnInNumber?.toString() ?? '',
  teamNumber: team.teamNumber?.toString() ?? '',
  divisionId: team.divisionId ?? '',
  site: team.site ?? '',
});

const numberIn = (typed: string) => (typed === '' ? undefined : Number(typed));

export const teamOfForm = (values: TeamFormValues): TeamInContest => ({
  details: storedDetails(values, deviceRegion),
  turnInNumber: numberIn(values.turnInNumber),
  teamNumber: numberIn(values.teamNumber),
  divisionId: values.divisionId || undefined,
  site: values.site,
});
