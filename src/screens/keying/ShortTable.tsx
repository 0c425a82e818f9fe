import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components/Row';
import { freeSeatsAt, scoringJudges } from '../../contest/judges/seating';
import { rulesOf, tablesOf } from '../../contest/lookup';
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
  const tables = tablesOf(contest).filter(({ number }) => number === (table ?? number));
  const { judgesPerEntry } = rulesOf(contest, { categoryId });
  const short = tables.find(({ number }) => scoringJudges(contest, number).length < judgesPerEntry);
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
