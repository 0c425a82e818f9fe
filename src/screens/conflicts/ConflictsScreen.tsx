import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { conflictsShown } from '../../contest/conflicts/wording';
import { useContest } from '../../hooks/useContest';
import { formatCount } from '../../text/wording';
import { ConflictPanel } from './ConflictPanel';

export function ConflictsScreen() {
  const navigation = useNavigation();
  const contest = useContest();
  const conflicts = conflictsShown(contest);
  const subtitle = conflicts.length > 0 ? `${formatCount(conflicts.length)} to settle` : undefined;
  return (
    <Screen title="Conflicts" subtitle={subtitle} help="phones" scroll={false}>
      {conflicts.length === 0 ? (
        <EmptyState icon="done-all" title="Nothing to settle" message="History lists what was settled.">
          <Button label="Done" className="min-w-40" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <List
          data={conflicts}
          keyExtractor={({ changes }) => changes.map(({ id }) => id).join()}
          renderItem={({ item }) => <ConflictPanel contest={contest} conflict={item} />}
        />
      )}
    </Screen>
  );
}
