import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row, type RowProps } from '../../components/Row';
import { describeReprints } from '../../contest/kit/reprints';
import { judgedCategories, tablesOf } from '../../contest/lookup';
import { completePlan } from '../../contest/plan/planEdits';
import { planProblems } from '../../contest/plan/problems';
import { hasPlan } from '../../contest/plan/trays';
import type { Fix } from '../../contest/setup/readiness';
import type { Contest } from '../../contest/types';
import { countOf } from '../../text/wording';
import { FixChip } from './FixChip';

interface PaperProps {
  readonly contest: Contest;
}

type Look = Pick<RowProps, 'icon' | 'color' | 'detail'>;

const PLAN: Fix = { label: 'Plan the tables', outcome: 'Tables planned', edit: completePlan };

const amiss = (detail?: string): Look | undefined =>
  detail ? { icon: 'warning', color: 'warning', detail } : undefined;
const done = (detail: string): Look => ({ icon: 'check-circle', color: 'success', detail });

const planFault = (contest: Contest) => amiss(planProblems(contest).join('\n'));

const kitFault = (contest: Contest) => amiss(describeReprints(contest));

/** One table has nothing to plan, unless someone wants its order on the slips. */
const isWorthPlanning = (contest: Contest) =>
  hasPlan(contest) ||
  (tablesOf(contest).length > 1 && contest.teams.length > 0 && judgedCategories(contest).length > 0);

/** Whether paper is a step of this contest's setup. A small one can do without. */
export const runsOnPaper = (contest: Contest): boolean =>
  isWorthPlanning(contest) || contest.doubleBlind === true || kitFault(contest) !== undefined;

function PaperRow({ screen, ...row }: Look & { readonly screen: 'TablePlan' | 'ContestKit'; readonly flat?: boolean }) {
  const navigation = useNavigation();
  return (
    <Row
      title={screen === 'TablePlan' ? 'Table plan' : 'Contest kit'}
      trailing={<Icon name="chevron-right" color="muted" />}
      onPress={() => navigation.navigate(screen)}
      {...row}
    />
  );
}

/** The checklist's optional steps. */
export function PaperSteps({ contest }: PaperProps) {
  const plan: Look = hasPlan(contest)
    ? (planFault(contest) ?? done(countOf(contest.trays?.length ?? 0, 'tray')))
    : { icon: 'table-restaurant', detail: 'Optional. Spreads each team over the tables' };
  const kit: Look =
    kitFault(contest) ??
    (contest.kitPrinted
      ? done('What was printed is up to date')
      : { icon: 'print', detail: 'Slips, labels and lists' });
  return (
    <>
      {isWorthPlanning(contest) && <PaperRow flat screen="TablePlan" {...plan} />}
      {isWorthPlanning(contest) && !hasPlan(contest) && (
        <View className="flex-row pb-2 pl-14 pr-4">
          <FixChip fix={PLAN} />
        </View>
      )}
      <PaperRow flat screen="ContestKit" {...kit} />
    </>
  );
}

/** Once the checklist has gone, only what is wrong with them is shown. */
export function PaperFaults({ contest }: PaperProps) {
  const [plan, kit] = [planFault(contest), kitFault(contest)];
  return (
    <>
      {plan && <PaperRow screen="TablePlan" {...plan} />}
      {kit && <PaperRow screen="ContestKit" {...kit} />}
    </>
  );
}
