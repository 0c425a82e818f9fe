import { useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Note } from '../../components/Note';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { type DuplicatePair, findDuplicates } from '../../directory/duplicates';
import { inNameOrder } from '../../directory/search';
import type { DirectoryTeam } from '../../directory/types';
import type { Usage } from '../../directory/usage';
import { useAttempt } from '../../hooks/useAttempt';
import { confirm } from '../../stores/prompts';
import { useDirectory } from '../../stores/teams/directory';
import { mergeDuplicate } from '../../stores/teams/directoryEdits';
import { useUsage } from '../../stores/teams/teamUsage';
import { countOf } from '../../text/wording';
import { recordRow, teamRow } from './teamRow';

async function askToMerge(kept: DirectoryTeam, duplicate: DirectoryTeam) {
  const message = `${recordRow(kept).title} keeps its details and takes the contest history of ${recordRow(duplicate).title}. Only its blanks are filled in. No result changes, and past and final contests stay as they are.`;
  if (await confirm({ title: 'Merge these teams?', message, confirmLabel: 'Merge' })) mergeDuplicate(kept, duplicate);
}

function PairCard({ pair: { teams, reason }, usage }: { readonly pair: DuplicatePair; readonly usage: Usage }) {
  const attempt = useAttempt();
  const [first, second] = teams;
  const candidate = (team: DirectoryTeam, other: DirectoryTeam) => {
    const lines = [teamRow(team).detail, team.email, team.address, countOf(usage.get(team)?.length ?? 0, 'contest')];
    return (
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <Text variant="title">{recordRow(team).title}</Text>
          <Text color="muted">{lines.filter(Boolean).join('\n')}</Text>
        </View>
        <Button tone="tonal" label="Keep" onPress={() => attempt(() => askToMerge(team, other))} />
      </View>
    );
  };
  return (
    <Panel className="gap-4">
      <Text variant="caption" color="muted">
        {reason}
      </Text>
      {candidate(first, second)}
      <View className="h-px bg-hairline" />
      {candidate(second, first)}
    </Panel>
  );
}

export function DuplicatesScreen() {
  const directory = useDirectory();
  const usage = useUsage();
  const pairs = useMemo(
    () => findDuplicates(inNameOrder(directory.filter(({ hidden }) => !hidden)), usage),
    [directory, usage],
  );
  return (
    <Screen scroll={false} title="Possible duplicates" help="directory">
      {pairs.length === 0 ? (
        <EmptyState
          icon="done-all"
          title="No duplicates found"
          message="Teams with a similar name, or the same phone or e-mail, would show here."
        />
      ) : (
        <List
          data={pairs}
          renderItem={({ item }) => <PairCard pair={item} usage={usage} />}
          ListHeaderComponent={
            <View className="pb-4">
              <Note>Where a pair is one team, choose the details to keep. The other is merged into it.</Note>
            </View>
          }
        />
      )}
    </Screen>
  );
}
