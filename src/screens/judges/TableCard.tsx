import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { removeJudges } from '../../contest/judges/judgeEdits';
import { describeSeat, freeSeatsAt, fullPanel, type Seat } from '../../contest/judges/seating';
import type { Table } from '../../contest/lookup';
import { isClosed } from '../../contest/plan/tables';
import type { Contest, Judge } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { editContestWithUndo } from '../../stores/contests/contests';

interface TableCardProps {
  readonly table: Table;
  readonly contest: Contest;
}

export function TableCard({ table, contest }: TableCardProps) {
  const attempt = useAttempt();
  const [rules, locked] = [fullPanel(contest), contest.finalized];
  const free = freeSeatsAt(table, rules);
  const places = [...table.judges, ...(locked ? [] : free)].sort((a, b) => a.seat - b.seat);
  const remove = () =>
    editContestWithUndo(`Table ${table.number} removed`, (current) => removeJudges(current, table.judges));
  return (
    <Panel>
      <View className="-mr-3 -mt-3 min-h-12 flex-row items-center gap-2">
        <Text role="heading" variant="title">
          Table {table.number}
        </Text>
        <Text color="muted" className="flex-1">
          {rules.judgesPerEntry - free.length} of {rules.judgesPerEntry} seats
          {isClosed(contest, table.number) && ' · Closed'}
        </Text>
        {!locked && (
          <IconButton icon="delete-outline" label={`Remove table ${table.number}`} onPress={() => attempt(remove)} />
        )}
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {places.map((place, index) => (
          <SeatTile key={index} place={place} locked={locked} scores={place.seat <= rules.judgesPerEntry} />
        ))}
      </View>
    </Panel>
  );
}

interface SeatTileProps {
  readonly place: Judge | Seat;
  readonly scores: boolean;
  readonly locked: boolean;
}

function SeatTile({ place, scores, locked }: SeatTileProps) {
  const navigation = useNavigation();
  const judge = 'id' in place ? place : undefined;
  const name = judge ? judge.name || 'Unnamed' : 'Free seat';
  const label = `${describeSeat(place)}, ${name}${scores ? '' : ', does not score'}`;
  const look = `min-h-12 grow flex-row items-center gap-2 rounded-input border px-3 py-1 ${judge ? 'border-raised bg-raised' : 'border-dashed border-outline bg-card'}`;
  const content = (
    <>
      <Text variant="title">{place.seat}</Text>
      <View className="flex-1">
        <Text color={judge?.name ? 'ink' : 'faint'} numberOfLines={2}>
          {name}
        </Text>
        {!scores && (
          <Text variant="caption" color="warning">
            Does not score
          </Text>
        )}
      </View>
      {!judge && <Icon name="add" size={20} color="muted" />}
    </>
  );
  return (
    <View className="w-1/2 p-1">
      {locked ? (
        <View accessible role="group" aria-label={label} className={look}>
          {content}
        </View>
      ) : (
        <Touchable
          aria-label={label}
          className={look}
          onPress={() => navigation.navigate('Judge', judge ? { judgeId: judge.id } : place)}
        >
          {content}
        </Touchable>
      )}
    </View>
  );
}
