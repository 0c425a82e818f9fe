import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { type DuplicatePair, findDuplicates } from '../../directory/duplicates';
import type { DirectoryTeam } from '../../directory/types';
import { sharedContests, type Usage } from '../../directory/usage';
import { useAttempt } from '../../hooks/useAttempt';
import { useDirectory } from '../../stores/teams/directory';
import { dismissPair, overlapsOf } from '../../stores/teams/merging';
import { useUsage } from '../../stores/teams/teamUsage';
import { countOf } from '../../text/wording';
import { recordRow, teamRow } from './teamRow';

function PairCard({ pair: { teams, reason }, usage }: { readonly pair: DuplicatePair; readonly usage: Usage }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [older, newer] = teams;
  const summary = (team: DirectoryTeam) => {
    const lines = [teamRow(team).detail, team.email, team.address, countOf(usage.get(team)?.length ?? 0, 'contest')];
    return (
      <View>
        <Text variant="title">{recordRow(team).title}</Text>
        <Text color="muted">{lines.filter(Boolean).join('\n')}</Text>
      </View>
    );
  };
  return (
    <Panel className="gap-4">
      <Text variant="caption" color="muted">
        {sharedContests(usage, older, newer).length > 0 ? `${reason}, and both in one contest` : reason}
      </Text>
      {summary(older)}
      <View className="h-px bg-hairline" />
      {summary(newer)}
      <ButtonRow>
        <Button tone="tonal" label="Not the same" className="grow" onPress={() => attempt(() => dismissPair(teams))} />
        <Button
          tone="tonal"
          label="Merge…"
          className="grow"
          onPress={() => navigation.navigate('MergeTeams', { recordId: newer.id, otherId: older.id })}
        />
      </ButtonRow>
    </Panel>
  );
}

export function DuplicatesScreen() {
  const directory = useDirectory();
  const usage = useUsage();
  const pairs = useMemo(
    () =>
      findDuplicates(
        directory.filter(({ hidden }) => !hidden),
        usage,
        (pair) => overlapsOf(pair, usage).some(({ bothScored }) => bothScored),
      ),
    [directory, usage],
  );
  return (
    <Screen scroll={false} title="Possible duplicates" help="directory">
      {pairs.length === 0 ? (
        <EmptyState
          icon="done-all"
          title="No duplicates found"
          message="Teams with a similar name, or the same phone, e-mail or captain, would show here."
        />
      ) : (
        <List data={pairs} renderItem={({ item }) => <PairCard pair={item} usage={usage} />} />
      )}
    </Screen>
  );
}
