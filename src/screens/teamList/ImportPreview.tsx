import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import type { ListTable } from '../../directory/teamList/table';
import type { StackRoutes } from '../../routes/routes';
import { contestToImportInto } from '../../stores/teams/importList';
import { ColumnMapping } from './ColumnMapping';
import { ImportButtons } from './ImportButtons';
import { PlanList } from './PlanList';
import { usePreview } from './usePreview';

const VIEWS = [
  { value: 'teams', label: 'Teams' },
  { value: 'columns', label: 'Columns' },
] as const;

interface ImportPreviewProps {
  readonly into: StackRoutes['ImportTeams']['into'];
  readonly table: ListTable;
  readonly onChange: (table: ListTable) => void;
  readonly onStartAgain: () => void;
  /** Called whenever the user changes what a row does, which leaving would lose. */
  readonly onChosen: () => void;
  readonly onDone: () => void;
}

export function ImportPreview({ into, table, onChange, onStartAgain, onChosen, onDone }: ImportPreviewProps) {
  const [contest] = useState(() => (into === 'contest' ? contestToImportInto() : undefined));
  const preview = usePreview(table, contest, onChosen);
  const isRead = typeof preview !== 'string';
  const [view, setView] = useState<'teams' | 'columns'>(isRead ? 'teams' : 'columns');
  return (
    <Screen
      scroll={false}
      title="Preview"
      subtitle="Nothing is saved yet"
      help="teamList"
      actions={<IconButton icon="restart-alt" label="Use another list" onPress={onStartAgain} />}
      footer={isRead && <ImportButtons preview={preview} onDone={onDone} />}
    >
      <View className="gap-2 px-4 py-2">
        <Segmented label="Preview" options={VIEWS} value={view} onChange={setView} />
        {!isRead && <Note tone="error">{preview}</Note>}
      </View>
      {isRead && view === 'teams' ? (
        <PlanList preview={preview} />
      ) : (
        <ColumnMapping table={table} onChange={onChange} />
      )}
    </Screen>
  );
}
