import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Row } from '../../components/Row';
import { BOXES_PER_TABLE } from '../../contest/judges/seating';
import { tablesOf } from '../../contest/lookup';
import { whyNoPlan } from '../../contest/plan/planTables';
import { planProblems } from '../../contest/plan/problems';
import { hasPlan } from '../../contest/plan/trays';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { makePlan } from '../../stores/plan/plan';

/** The way to the table plan. A contest that fits on one tray is not offered one. */
export function PlanRow({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const isPlanned = hasPlan(contest);
  const hasOneTable = tablesOf(contest).length === 1;
  const fitsOneTray = hasOneTable && contest.teams.length <= BOXES_PER_TABLE;
  if (!isPlanned && (fitsOneTray || contest.finalized || whyNoPlan(contest))) return null;

  const [problem] = planProblems(contest);
  const offer = hasOneTable
    ? 'Sets the order of boxes, and prints it on the slips'
    : 'Gives every box a table and a place on its tray';
  return (
    <View className="pb-2">
      <Row
        icon={problem ? 'warning' : 'table-restaurant'}
        color={problem ? 'warning' : 'muted'}
        title={isPlanned ? 'Table plan' : 'Plan the tables'}
        detail={isPlanned ? (problem ?? 'By table and by team') : offer}
        onPress={() => (isPlanned || attempt(makePlan)) && navigation.navigate('TablePlan')}
      />
    </View>
  );
}
