import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { useContest } from '../../hooks/useContest';
import { TeamResults } from './TeamResults';
import { TeamsMenu } from './TeamsMenu';
import { useAvailableTeams } from './useAvailableTeams';

function ImportButton({ className }: { readonly className?: string }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('ImportTeams', { into: 'contest' });
  return <Button tone="tonal" label="Import a list" className={className} onPress={open} />;
}

/** Beside "New team" stands the directory where it has teams to offer, and otherwise the list import. */
function AddButtons({ hasAvailable }: { readonly hasAvailable: boolean }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      {hasAvailable ? (
        <Button
          tone="tonal"
          className="flex-1"
          label="From directory"
          onPress={() => navigation.navigate('PickTeams')}
        />
      ) : (
        <ImportButton className="flex-1" />
      )}
      <Button label="New team" className="flex-1" onPress={() => navigation.navigate('NewTeam')} />
    </View>
  );
}

export function TeamsTab() {
  const contest = useContest();
  const available = useAvailableTeams(contest);
  const [typed, setTyped] = useState('');
  const [menuOpen, setMenuOpen] = useState(false);
  const query = typed.trim();
  // During a search the keyboard is up, and the results need the room.
  const showsButtons = !contest.finalized && query === '';
  return (
    <Page scroll={false} footer={showsButtons && <AddButtons hasAvailable={available.length > 0} />}>
      <View className="flex-row items-center gap-1 pl-4 pr-1 pt-2">
        <SearchField
          label={contest.finalized ? 'Find a team' : 'Find or add a team'}
          autoCapitalize="words"
          className="flex-1"
          value={typed}
          onChangeText={setTyped}
        />
        <IconButton icon="more-horiz" label="Teams menu" onPress={() => setMenuOpen(true)} />
      </View>
      {contest.teams.length === 0 && query === '' ? (
        <ScrollView contentContainerClassName="grow">
          <EmptyState
            icon="groups"
            title="No teams yet"
            message={`Type a name above, or import your sign-up list. Each team gets a ${contest.doubleBlind ? 'team' : 'turn-in'} number.`}
          >
            {available.length > 0 && <ImportButton />}
          </EmptyState>
        </ScrollView>
      ) : (
        <TeamResults contest={contest} available={available} query={query} onDone={() => setTyped('')} />
      )}
      {menuOpen && <TeamsMenu contest={contest} onClose={() => setMenuOpen(false)} />}
    </Page>
  );
}
