import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { thingsToCheck } from '../../contest/checks/thingsToCheck';
import { describeBox } from '../../contest/entries';
import { useContest } from '../../hooks/useContest';
import { WarningRow } from './WarningRow';

export function ChecksScreen() {
  const navigation = useNavigation();
  const contest = useContest();
  const warnings = thingsToCheck(contest);
  return (
    <Screen title="Things to check" subtitle="Tick each one that matches the paper" help="checks" scroll={false}>
      {warnings.length === 0 ? (
        <EmptyState
          icon="done-all"
          title="Nothing to check"
          message="Skipped cards and odd scores are listed here as you key."
        />
      ) : (
        <List
          data={warnings}
          keyExtractor={({ categoryId, teamId, key }) => [categoryId, teamId, key].join()}
          renderItem={({ item }) => (
            <WarningRow
              warning={item}
              title={describeBox(contest, item)}
              detail={item.message}
              onPress={() => navigation.navigate('Box', { categoryId: item.categoryId, teamId: item.teamId })}
            />
          )}
        />
      )}
    </Screen>
  );
}
