import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Refusal } from '../../base/refusal';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { LIMITS } from '../../contest/limits';
import { rosterOf } from '../../contest/teams/teamDetails';
import { type ImportPlan, planImport } from '../../directory/teamList/plan';
import type { ListTable } from '../../directory/teamList/table';
import { teamsIn } from '../../directory/teamList/teams';
import { useAttempt } from '../../hooks/useAttempt';
import type { StackRoutes } from '../../routes/routes';
import { deviceRegion } from '../../services/locale';
import { currentContest } from '../../stores/contests/contests';
import { useSubscribed } from '../../stores/device/subscription';
import { notify } from '../../stores/prompts';
import { directoryTeams } from '../../stores/teams/directory';
import { importIntoDirectory } from '../../stores/teams/directoryEdits';
import { importIntoContest } from '../../stores/teams/teams';
import { countOf } from '../../text/wording';
import { ColumnMapping } from './ColumnMapping';
import { PlanList } from './PlanList';

const VIEWS = [
  { value: 'teams', label: 'Teams' },
  { value: 'columns', label: 'Columns' },
] as const;

type Target = StackRoutes['ImportTeams']['into'];

interface ImportButtonsProps {
  readonly into: Target;
  readonly plan: ImportPlan;
  readonly onDone: () => void;
}

function ImportButtons({ into, plan, onDone }: ImportButtonsProps) {
  const attempt = useAttempt();
  const subscribed = useSubscribed();
  const count = plan.teams.length;
  const teams = countOf(count, 'team');
  const isOverLimit =
    into === 'contest' && !subscribed && count > 0 && currentContest().teams.length + count > LIMITS.freeTeams;

  const importInto = (target: Target) => () =>
    attempt(() => {
      (target === 'contest' ? importIntoContest : importIntoDirectory)(plan);
      notify({ message: `Imported ${teams} into the ${target}` });
      onDone();
    });

  return (
    <>
      {isOverLimit && (
        <>
          <Note tone="warning">{`More than ${LIMITS.freeTeams} teams in a contest need a subscription.`}</Note>
          <Button tone="tonal" label="Keep in the directory only" onPress={importInto('directory')} />
        </>
      )}
      <Button label={`Import ${teams}`} disabled={count === 0} onPress={importInto(into)} />
    </>
  );
}

function previewOf(table: ListTable, into: Target): { plan?: ImportPlan; problem?: string } {
  if (!table.mapping.includes('name')) {
    return { problem: 'This list has no team column. Tap the column that holds the team names, and choose Team name.' };
  }
  try {
    const roster = into === 'contest' ? rosterOf(currentContest()) : [];
    return { plan: planImport(teamsIn(table, deviceRegion), directoryTeams(), roster) };
  } catch (error) {
    // The columns that are chosen decide how many teams there are, so the limit can be met at any time.
    if (error instanceof Refusal) return { problem: error.message };
    throw error;
  }
}

interface ImportPreviewProps extends Omit<ImportButtonsProps, 'plan'> {
  readonly table: ListTable;
  /** Undefined to start again with another list. */
  readonly onChange: (table: ListTable | undefined) => void;
}

export function ImportPreview({ into, table, onChange, onDone }: ImportPreviewProps) {
  const { plan, problem } = useMemo(() => previewOf(table, into), [table, into]);
  const [view, setView] = useState<'teams' | 'columns'>(plan ? 'teams' : 'columns');
  return (
    <Screen
      scroll={false}
      title="Preview"
      subtitle="Nothing is saved yet"
      help="teamList"
      actions={<IconButton icon="restart-alt" label="Use another list" onPress={() => onChange(undefined)} />}
      footer={plan && <ImportButtons into={into} plan={plan} onDone={onDone} />}
    >
      <View className="gap-2 px-4 py-2">
        <Segmented label="Preview" options={VIEWS} value={view} onChange={setView} />
        {problem && <Note tone="error">{problem}</Note>}
      </View>
      {plan && view === 'teams' ? <PlanList plan={plan} /> : <ColumnMapping table={table} onChange={onChange} />}
    </Screen>
  );
}
