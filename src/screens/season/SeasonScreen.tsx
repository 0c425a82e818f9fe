import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useContestList } from '../../stores/contests/contestList';
import { useSeason } from '../../stores/season/season';
import { SeasonContests } from './SeasonContests';
import { SeasonPoints } from './SeasonPoints';
import { SeasonTable } from './SeasonTable';

const VIEWS = [
  { value: 'standings', label: 'Standings' },
  { value: 'contests', label: 'Contests' },
  { value: 'points', label: 'Points' },
] as const;

const TITLE = 'Season standings';

export function SeasonScreen() {
  const navigation = useNavigation();
  const { name, contestIds } = useSeason();
  const { contests } = useContestList();
  const offered = contests.filter(
    ({ id, status, isHelperCopy }) => !isHelperCopy && (status === 'final' || contestIds.includes(id)),
  );
  const hasStandings = offered.some(({ id, status }) => status === 'final' && contestIds.includes(id));
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>(hasStandings ? 'standings' : 'contests');
  if (offered.length === 0) {
    return (
      <Screen title={TITLE} help="season">
        <EmptyState
          icon="leaderboard"
          title="No contest is Final yet"
          message="A season adds up Final contests. Tap Finalize on a contest’s Results, then come back."
        />
      </Screen>
    );
  }
  const footer =
    view === 'standings' ? (
      <Button label="Season PDF" disabled={!hasStandings} onPress={() => navigation.navigate('SeasonReport')} />
    ) : (
      <Button label="See the standings" disabled={!hasStandings} onPress={() => setView('standings')} />
    );
  return (
    <Screen scroll={false} title={TITLE} subtitle={name || undefined} help="season" footer={footer}>
      <View className="px-4 py-2">
        <Segmented label="Season" options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'standings' && <SeasonTable />}
      {view === 'contests' && <SeasonContests contests={offered} />}
      {view === 'points' && <SeasonPoints />}
    </Screen>
  );
}
