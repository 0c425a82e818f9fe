import { View } from 'react-native';

import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { cardsWrittenBy } from '../../contest/judges/judgeEdits';
import { tablesOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { countOf } from '../../text/wording';

interface StoppingSeatsProps {
  readonly contest: Contest;
  readonly count: number;
  readonly seats: readonly number[];
  readonly picked: readonly number[];
  readonly onChange: (picked: readonly number[]) => void;
}

function describeSitters(contest: Contest, seat: number): string {
  const judges = contest.judges.filter((judge) => judge.seat === seat);
  const names = judges.length <= 3 ? judges.map(({ name }) => name) : [countOf(judges.length, 'judge')];
  return [...names, countOf(cardsWrittenBy(contest, judges), 'card')].filter(Boolean).join(' · ');
}

export function StoppingSeats({ contest, count, seats, picked, onChange }: StoppingSeatsProps) {
  // One pick too many lets the oldest go.
  const mark = (seat: number, stops: boolean) =>
    onChange(stops ? [...picked, seat].slice(-count) : picked.filter((each) => each !== seat));
  const where = tablesOf(contest).length > 1 ? ' at every table' : '';
  return (
    <View className="gap-1">
      <Text role="heading" variant="title">
        {count === 1 ? `Which seat stops scoring${where}?` : `Which ${count} seats stop scoring${where}?`}
      </Text>
      <Text color="muted">The cards are set aside, and count again if you change back.</Text>
      <View className="-mx-4">
        {seats.map((seat) => (
          <ToggleRow
            key={seat}
            flat
            kind="checkbox"
            title={`Seat ${seat}`}
            detail={describeSitters(contest, seat)}
            value={picked.includes(seat)}
            onChange={(stops) => mark(seat, stops)}
          />
        ))}
      </View>
    </View>
  );
}
