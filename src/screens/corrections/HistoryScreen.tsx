import { useMemo } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { phoneName } from '../../contest/crew/crew';
import { historyOf } from '../../contest/history/events';
import { describeEvent } from '../../contest/history/wording';
import { useContest } from '../../hooks/useContest';
import { deviceLocale } from '../../services/locale';
import { countOf } from '../../text/wording';

const clock = new Intl.DateTimeFormat(deviceLocale, {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

export function HistoryScreen() {
  const contest = useContest();
  const history = historyOf(contest);
  const newestFirst = useMemo(() => [...history].reverse(), [history]);
  return (
    <Screen title="History" subtitle={countOf(history.length, 'change')} help="corrections" scroll={false}>
      {history.length === 0 ? (
        <EmptyState
          icon="history"
          title="No changes yet"
          message="Rulings, votes and changes to saved cards are listed here."
        />
      ) : (
        <List
          tabIndex={0}
          data={newestFirst}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => {
            const { title, lines } = describeEvent(item, contest, deviceLocale);
            const stamp = [clock.format(new Date(item.at)), contest.crew && phoneName(contest, item.by)].filter(
              Boolean,
            );
            return <Row title={title} detail={[...lines, stamp.join(' · ')].join('\n')} />;
          }}
        />
      )}
    </Screen>
  );
}
