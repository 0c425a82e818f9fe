import { Note } from '../../components/Note';
import { BLANK_TEAM } from '../../contest/teamDetails';
import { recordFor } from '../../directory/records';
import { hasNamesake } from '../../directory/search';
import type { RouteProps } from '../../navigation/routes';
import { useDirectory } from '../../stores/directory';
import { createRecord, editRecord } from '../../stores/directoryEdits';
import { TeamForm } from './TeamForm';
import { formValuesOf } from './teamFormValues';

export function DirectoryFormScreen({ route: { params } }: RouteProps<'DirectoryForm'>) {
  const directory = useDirectory();
  const record = params && recordFor(directory, params.recordId);
  return (
    <TeamForm
      title={record ? 'Edit team' : 'New team'}
      subtitle={record ? 'Changes reach contests that are not final' : 'Only the name is required'}
      help="directory"
      initial={formValuesOf(record ?? BLANK_TEAM)}
      nextValues={record ? undefined : () => formValuesOf(BLANK_TEAM)}
      onSave={({ details }) => (record ? editRecord(record, details) : createRecord(details))}
      underName={({ name }) =>
        hasNamesake(directory, name, record) && <Note tone="warning">Another team in the directory has this name.</Note>
      }
    />
  );
}
