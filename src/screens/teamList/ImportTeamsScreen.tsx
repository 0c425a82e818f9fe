import { useState } from 'react';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { checkFileSize, TEAM_LIST_LIMIT } from '../../contest/limits';
import { textOfList } from '../../directory/teamList/decode';
import { type ListTable, readTable } from '../../directory/teamList/table';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import type { RouteProps } from '../../routes/routes';
import { pickFile } from '../../services/pickFile';
import { ImportPreview } from './ImportPreview';

export function ImportTeamsScreen({ route: { params } }: RouteProps<'ImportTeams'>) {
  const attempt = useAttempt();
  const [pasted, setPasted] = useState('');
  const [table, setTable] = useState<ListTable>();
  const hasPasted = pasted.trim() !== '';
  const leave = useGuardedExit(hasPasted, 'Discard this list?');

  async function readFile() {
    const bytes = await pickFile(TEAM_LIST_LIMIT);
    if (bytes) setTable(readTable(textOfList(bytes)));
  }

  function readPasted() {
    checkFileSize(pasted.length, TEAM_LIST_LIMIT);
    setTable(readTable(pasted));
  }

  if (table) return <ImportPreview into={params.into} table={table} onChange={setTable} onDone={leave} />;
  return (
    <Screen
      title="Import a list"
      help="teamList"
      footer={<Button label="Preview" disabled={!hasPasted} onPress={() => attempt(readPasted)} />}
    >
      <Row
        icon="upload-file"
        title="Choose a file"
        detail="CSV or text, from a spreadsheet or a sign-up form"
        onPress={() => attempt(readFile)}
      />
      <Field
        multiline
        label="Or paste rows"
        placeholder="Copy them from a spreadsheet with their headings, or type one team name on each line."
        autoCorrect={false}
        style={{ height: 180 }}
        value={pasted}
        onChangeText={setPasted}
      />
      <Note>
        Columns such as Team, Captain, Phone, Email and Address can come in any order. You will see a preview before
        anything is saved.
      </Note>
    </Screen>
  );
}
