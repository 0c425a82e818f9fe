import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { divisionOf } from '../../contest/lookup';
import { hasNamesake, listedName } from '../../contest/teams/namesakes';
import { knownNumber } from '../../contest/teams/numberRanges';
import { describeSite } from '../../contest/teams/teamDetails';
import type { Contest, ContestTeam } from '../../contest/types';
import { recordFor } from '../../directory/records';
import { directoryTeams } from '../../stores/teams/directory';
import { teamRow } from '../directory/teamRow';

interface RosterRowProps {
  readonly contest: Contest;
  readonly team: ContestTeam;
}

/**
 * Opens the team for editing or, once the contest is final, its page in the directory.
 * Cooks read this list over a shoulder, so it shows no hidden number.
 */
export const RosterRow = memo(function RosterRow({ contest, team }: RosterRowProps) {
  const navigation = useNavigation();
  const title = listedName(contest.teams, team);
  const { detail } = teamRow(team);
  const sharesName = hasNamesake(contest.teams, team.name, team);
  const place = [divisionOf(contest, team)?.name, describeSite(team.site)].filter(Boolean).join(' · ');
  const lines = [place, detail, sharesName && 'Another team has this name'].filter(Boolean);
  return (
    <Row
      title={title}
      detail={lines.join('\n')}
      aria-label={[knownNumber(team), title, ...lines].join(', ')}
      leading={
        <View className="min-h-10 min-w-12 items-center justify-center rounded-input bg-raised px-2">
          <Text variant="title">{knownNumber(team)}</Text>
        </View>
      }
      trailing={sharesName && <Icon name="warning" color="warning" />}
      onPress={() =>
        contest.finalized && recordFor(directoryTeams(), team.directoryId)
          ? navigation.navigate('DirectoryTeam', { recordId: team.directoryId })
          : navigation.navigate('EditTeam', { teamId: team.id })
      }
    />
  );
});
