import { useMemo } from 'react';
import { View } from 'react-native';

import { messageOf } from '../../base/refusal';
import { Note } from '../../components/Note';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { STATUS_LABELS } from '../../contest/progress';
import type { ContestSummary } from '../../db/repository';
import type { Finish } from '../../directory/history';
import type { DirectoryTeam } from '../../directory/types';
import { formatTotal } from '../../scoring/placingWording';
import { deviceLocale } from '../../services/locale';
import { readFinishes } from '../../stores/teams/teamUsage';
import { formatCalendarDate } from '../../text/calendarDate';
import { countOf, ordinal } from '../../text/wording';

function FinishLine({ finish: { category, name, place, total, note } }: { readonly finish: Finish }) {
  const variant = category ? 'body' : 'label';
  return (
    <View accessible className="flex-row gap-2">
      <View className="flex-1">
        <Text variant={variant}>{name}</Text>
        {place !== null && note && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
      </View>
      {place === null ? (
        <Text color="muted">{note}</Text>
      ) : (
        <>
          <Text variant={variant}>{ordinal(place)}</Text>
          <Text variant={variant} className="min-w-20 text-right">
            {formatTotal(category, total)}
          </Text>
        </>
      )}
    </View>
  );
}

export function HistoryCard({ contest, team }: { readonly contest: ContestSummary; readonly team: DirectoryTeam }) {
  // One contest that cannot be read must not take the team's page with it.
  const { finishes, problem } = useMemo(() => {
    try {
      return { finishes: readFinishes(contest, team) };
    } catch (error) {
      return { finishes: [], problem: messageOf(error) };
    }
  }, [contest, team]);
  const facts = [
    formatCalendarDate(contest.date, deviceLocale),
    countOf(contest.teamCount, 'team'),
    STATUS_LABELS[contest.status],
  ];
  return (
    <Panel className="gap-2">
      <View>
        <Text variant="title">{contest.name}</Text>
        <Text color="muted">{facts.join(' · ')}</Text>
      </View>
      {finishes.map((finish) => (
        <FinishLine key={finish.category?.id ?? ''} finish={finish} />
      ))}
      {finishes.length === 0 && (
        <Note tone={problem ? 'error' : 'info'}>{problem ?? 'Places show once every score is in.'}</Note>
      )}
    </Panel>
  );
}
