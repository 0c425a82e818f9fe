import { useState } from 'react';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Note } from '../../components/Note';
import { PickerSheet } from '../../components/PickerSheet';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { checkFileSize, TEAM_LIST_LIMIT } from '../../contest/limits';
import { DIRECTORY_ONLY } from '../../directory/teamList/columns';
import type { Sheet } from '../../directory/teamList/rows';
import { type ListTable, readTable, tableOf } from '../../directory/teamList/table';
import { targetOf } from '../../directory/teamList/target';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import type { RouteProps } from '../../routes/routes';
import { pickFile } from '../../services/pickFile';
import { openTeamList } from '../../services/teamListFile';
import { currentContest } from '../../stores/contests/contests';
import { confirmDiscard } from '../../stores/prompts';
import { countOf } from '../../text/wording';
import { ImportPreview } from './ImportPreview';

const DISCARD = 'Discard this list?';

export function ImportTeamsScreen({ route: { params } }: RouteProps<'ImportTeams'>) {
  const attempt = useAttempt();
  const [pasted, setPasted] = useState('');
  const [table, setTable] = useState<ListTable>();
  const [sheets, setSheets] = useState<readonly Sheet[]>();
  const [isReading, setReading] = useState(false);
  const [hasChosen, setHasChosen] = useState(false);
  const hasPasted = pasted.trim() !== '';
  const leave = useGuardedExit(hasPasted || hasChosen, DISCARD);

  const target = () => (params.into === 'contest' ? targetOf(currentContest()) : DIRECTORY_ONLY);
  const readSheet = ({ rows }: Sheet) => setTable(tableOf(rows, target()));

  async function readFile() {
    const bytes = await pickFile(TEAM_LIST_LIMIT);
    if (!bytes) return;
    setReading(true);
    // Reading holds the thread, so the screen gets its turn first.
    await new Promise((resolve) => setTimeout(resolve));
    const found = await openTeamList(bytes).finally(() => setReading(false));
    if (found.length > 1) setSheets(found);
    else readSheet(found[0]);
  }

  function readPasted() {
    checkFileSize(pasted.length, TEAM_LIST_LIMIT);
    setTable(readTable(pasted, target()));
  }

  async function startAgain() {
    if (hasChosen && !(await confirmDiscard(DISCARD))) return;
    setTable(undefined);
    setHasChosen(false);
  }

  if (table) {
    return (
      <ImportPreview
        into={params.into}
        table={table}
        onChange={setTable}
        onStartAgain={() => attempt(startAgain)}
        onChosen={() => setHasChosen(true)}
        onDone={leave}
      />
    );
  }
  return (
    <Screen
      title="Import a list"
      help="teamList"
      footer={<Button label="Preview" disabled={!hasPasted} onPress={() => attempt(readPasted)} />}
    >
      <Row
        icon="upload-file"
        title="Choose a file"
        detail={isReading ? 'Reading it…' : 'Excel, CSV or text, from a spreadsheet or a sign-up form'}
        disabled={isReading}
        onPress={() => attempt(readFile)}
      />
      <Field
        multiline
        label="Or paste rows"
        placeholder="Copy them from a spreadsheet, with or without headings, or type one team name on each line."
        autoCorrect={false}
        style={{ height: 180 }}
        value={pasted}
        onChangeText={setPasted}
      />
      <Note>
        Columns such as Team, Captain, Phone, Email and Address can come in any order. You will see a preview before
        anything is saved.
      </Note>
      {sheets && (
        <PickerSheet
          title="Which sheet has the teams?"
          options={sheets.map(({ name, rows }, value) => ({ value, label: name, detail: countOf(rows.length, 'row') }))}
          onPick={(at) => attempt(() => sheets[at] && readSheet(sheets[at]))}
          onClose={() => setSheets(undefined)}
        />
      )}
    </Screen>
  );
}
