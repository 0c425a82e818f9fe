import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { listedName } from '../../contest/teams/namesakes';
import { recordFor } from '../../directory/records';
import type { DirectoryTeam } from '../../directory/types';
import { useAttempt } from '../../hooks/useAttempt';
import type { RouteProps } from '../../routes/routes';
import { useDirectory } from '../../stores/teams/directory';
import { deleteRecord, hideRecord, restoreRecord } from '../../stores/teams/directoryEdits';
import { useContestsOf } from '../../stores/teams/teamUsage';
import { ContactCard } from './ContactCard';
import { HistoryCard } from './HistoryCard';

function TeamPage({ team }: { readonly team: DirectoryTeam }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const contests = useContestsOf(team);
  const directory = useDirectory();
  const name = listedName(directory, team);
  const remove = () => attempt(() => (contests.length > 0 ? hideRecord : deleteRecord)(team)) && navigation.goBack();
  return (
    <Screen
      title="Team"
      help="directory"
      footer={
        <View className="flex-row gap-2">
          {team.hidden ? (
            <Button
              tone="tonal"
              label="Restore"
              className="flex-1"
              onPress={() => attempt(() => restoreRecord(team))}
            />
          ) : (
            <Button tone="danger" label="Delete" className="flex-1" onPress={remove} />
          )}
          <Button
            label="Edit"
            className="flex-1"
            onPress={() => navigation.navigate('DirectoryForm', { recordId: team.id })}
          />
        </View>
      }
    >
      <Text role="heading" variant="headline" className="px-1">
        {name}
      </Text>
      {team.hidden && <Note>This team is hidden from search. Its contests keep it.</Note>}
      <ContactCard team={team} whenBlank="No details yet. Tap Edit to add a captain and how to reach them." />
      {directory.length > 1 && (
        <Button
          tone="plain"
          icon="merge"
          label="Merge with…"
          className="self-start"
          onPress={() => navigation.navigate('MergeTeams', { recordId: team.id })}
        />
      )}
      <Section title="Contest history">
        {contests.map((contest) => (
          <HistoryCard key={contest.id} contest={contest} team={team} />
        ))}
        {contests.length === 0 && <Note>None yet. Add this team from a contest’s Teams tab.</Note>}
      </Section>
    </Screen>
  );
}

export function DirectoryTeamScreen({ route: { params } }: RouteProps<'DirectoryTeam'>) {
  const team = recordFor(useDirectory(), params.recordId);
  if (team) return <TeamPage team={team} />;
  return (
    <Screen title="Team" help="directory">
      <EmptyState icon="groups" title="This team is not in the directory" />
    </Screen>
  );
}
