import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { STATUS_LABELS } from '../../contest/progress';
import type { DeletedContest } from '../../db/repository';
import { useAttempt } from '../../hooks/useAttempt';
import { deviceLocale } from '../../services/locale';
import { useContestList } from '../../stores/contests/contestList';
import { askToDeleteForGood, DAYS_KEPT, daysLeft, restoreDeleted } from '../../stores/contests/recentlyDeleted';
import { formatCalendarDate, formatInstant } from '../../text/calendarDate';
import { countOf } from '../../text/wording';

function DeletedCard({ contest }: { readonly contest: DeletedContest }) {
  const attempt = useAttempt();
  const { key, name, date, teamCount, status, deletedAt, problem } = contest;
  const facts = [formatCalendarDate(date, deviceLocale), countOf(teamCount, 'team'), STATUS_LABELS[status]];
  return (
    <Panel role="group" aria-label={name} className="gap-3">
      <View>
        <Text variant="title">{name}</Text>
        <Text color={problem ? 'error' : 'muted'}>{problem ? 'It cannot be read' : facts.join(' · ')}</Text>
        <Text color="muted">
          {`Deleted ${formatInstant(deletedAt, deviceLocale)} · ${countOf(daysLeft(contest), 'day')} left`}
        </Text>
      </View>
      <ButtonRow>
        {!problem && (
          <Button tone="tonal" label="Restore" className="grow" onPress={() => attempt(() => restoreDeleted(key))} />
        )}
        <Button
          tone="danger"
          label="Delete for good"
          className="grow"
          onPress={() => attempt(() => askToDeleteForGood([contest]))}
        />
      </ButtonRow>
    </Panel>
  );
}

export function RecentlyDeletedScreen() {
  const attempt = useAttempt();
  const { deleted } = useContestList();
  return (
    <Screen
      title="Recently deleted"
      help="contests"
      scroll={deleted.length === 0}
      footer={
        deleted.length > 1 && (
          <Button tone="danger" label="Empty the list" onPress={() => attempt(() => askToDeleteForGood(deleted))} />
        )
      }
    >
      {deleted.length === 0 ? (
        <EmptyState
          icon="delete-outline"
          title="Nothing is here"
          message={`A deleted contest waits here for ${DAYS_KEPT} days. Go back for your contests.`}
        />
      ) : (
        <List
          data={deleted}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => <DeletedCard contest={item} />}
        />
      )}
    </Screen>
  );
}
