import { useState } from 'react';

import { Note } from '../../components/Note';
import { hasNamesake } from '../../contest/teams/namesakes';
import { BLANK_TEAM } from '../../contest/teams/teamDetails';
import { recordFor } from '../../directory/records';
import type { RouteProps } from '../../routes/routes';
import { useDirectory } from '../../stores/teams/directory';
import { createRecord, editRecord } from '../../stores/teams/directoryEdits';
import { ReachNote } from './ReachNote';
import { TeamForm } from './TeamForm';
import { formValuesOf } from './teamFormValues';

export function DirectoryFormScreen({ route: { params } }: RouteProps<'DirectoryForm'>) {
  const directory = useDirectory();
  const record = params && recordFor(directory, params.recordId);
  const [opened] = useState(record);
  return (
    <TeamForm
      title={opened ? 'Edit team' : 'New team'}
      subtitle={opened ? 'Team directory' : 'Only the name is required'}
      help="directory"
      initial={formValuesOf(opened ?? BLANK_TEAM)}
      nextValues={opened ? undefined : () => formValuesOf(BLANK_TEAM)}
      onSave={({ details }) => (opened ? editRecord(opened, details) : createRecord(details))}
      underName={({ name }) => (
        <>
          {hasNamesake(directory, name, record) && (
            <Note tone="warning">Another team in the directory has this name.</Note>
          )}
          {record && <ReachNote record={record} />}
        </>
      )}
    />
  );
}
