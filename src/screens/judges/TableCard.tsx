import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { removeJudges } from '../../contest/judgeEdits';
import type { Table } from '../../contest/lookup';
import { describeSeat, freeSeatsAt, type Seat } from '../../contest/seating';
import type { Judge, RuleSet } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { editContestWithUndo } from '../../stores/contests';

export function TableCard({ table, rules }: { readonly table: Table; readonly rules: RuleSet }) {
  const attempt = useAttempt();
  const places = [...table.judges, ...freeSeatsAt(table, rules)].sort((a, b) => a.seat - b.seat);
  const remove = () =>
    editContestWithUndo(`Table ${table.number} removed`, (contest) => removeJudges(contest, table.judges));
  return (
    <Card>
      <View className="-mr-3 -mt-3 flex-row items-center gap-2">
        <Text role="heading" variant="title">
          Table {table.number}
        </Text>
        <Text color="muted" className="flex-1">
          {table.judges.length} of {rules.judgesPerEntry} seats
        </Text>
        <IconButton icon="delete-outline" label={`Remove table ${table.number}`} onPress={() => attempt(remove)} />
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {places.map((place, index) => (
          <SeatTile key={index} place={place} scores={place.seat <= rules.judgesPerEntry} />
        ))}
      </View>
    </Card>
  );
}

function SeatTile({ place, scores }: { readonly place: Judge | Seat; readonly scores: boolean }) {
  const navigation = useNavigation();
  const judge = 'id' in place ? place : undefined;
  const name = judge ? judge.name || 'Unnamed' : 'Free seat';
  return (
    <View className="w-1/2 p-1">
      <Touchable
        aria-label={`${describeSeat(place)}, ${name}${scores ? '' : ', does not score'}`}
        onPress={() => navigation.navigate('Judge', judge ? { judgeId: judge.id } : place)}
        className={`min-h-12 grow flex-row items-center gap-2 rounded-input border px-3 py-1 ${judge ? 'border-raised bg-raised' : 'border-dashed border-outline bg-card'}`}
      >
        <Text variant="title">{place.seat}</Text>
        <Text color={judge?.name ? 'ink' : 'faint'} numberOfLines={2} className="flex-1">
          {name}
        </Text>
        {!judge && <Icon name="add" size={20} color="muted" />}
        {!scores && <Icon name="block" size={20} color="warning" />}
      </Touchable>
    </View>
  );
}
