import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { listedName } from '../../contest/teams/namesakes';
import { knownNumber } from '../../contest/teams/numberRanges';
import type { Contest, ContestTeam } from '../../contest/types';
import { ContactCard } from '../directory/ContactCard';
import { FinalNote } from '../hub/FinalNote';

/** A final contest's own copy of a team, for one that has no page in the directory, as the sample's have not. */
export function FinalTeam({ contest, team }: { readonly contest: Contest; readonly team: ContestTeam }) {
  return (
    <Screen title={`Team ${knownNumber(team)}`} subtitle={contest.name} help="teams">
      <Text role="heading" variant="headline" className="px-1">
        {listedName(contest.teams, team)}
      </Text>
      <FinalNote />
      <ContactCard team={team} whenBlank="This team has no contact details." />
    </Screen>
  );
}
