import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components/Row';
import { freeSeatsAt } from '../../contest/judges/seating';
import { tablesOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { listOf } from '../../text/wording';

interface ShortTableProps {
  readonly contest: Contest;
  /** The only table that matters here. */
  readonly table?: number;
}

/** A table with a free seat can never finish a box, so this says where to put that right. */
export function ShortTable({ contest, table }: ShortTableProps) {
  const navigation = useNavigation();
  const tables = tablesOf(contest).filter(({ number }) => number === (table ?? number));
  const short = tables.find((each) => freeSeatsAt(each, contest.rules).length > 0);
  if (!short) return null;
  const seats = freeSeatsAt(short, contest.rules).map(({ seat }) => seat);
  return (
    <Row
      icon="warning"
      color="warning"
      title={`Table ${short.number} has no judge in ${seats.length === 1 ? 'seat' : 'seats'} ${listOf(seats)}`}
      detail="Open Judges to add one, or score with fewer"
      onPress={() => navigation.navigate('Hub', { screen: 'Judges' }, { pop: true })}
    />
  );
}
