import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components/Row';
import { freeSeatsAt } from '../../contest/judges/seating';
import { rulesOf, tablesOf } from '../../contest/lookup';
import { isShortFor } from '../../contest/plan/tables';
import { traysAt, traysOf } from '../../contest/plan/trays';
import type { Contest } from '../../contest/types';
import { listOf } from '../../text/wording';

interface ShortTableProps {
  readonly contest: Contest;
  readonly categoryId: string;
  /** The only table that matters here. */
  readonly table?: number;
}

/** A table with fewer judges than the category takes can never finish a box, so this says where to put that right. */
export function ShortTable({ contest, categoryId, table }: ShortTableProps) {
  const navigation = useNavigation();
  const isInUse = (number: number) =>
    traysOf(contest, categoryId).length === 0 || traysAt(contest, categoryId, number).length > 0;
  const tables = tablesOf(contest).filter(({ number }) => (table === undefined ? isInUse(number) : number === table));
  const short = tables.find(({ number }) => isShortFor(contest, categoryId, number));
  if (!short) return null;
  const seats = freeSeatsAt(short, rulesOf(contest, { categoryId })).map(({ seat }) => seat);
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
