import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Note } from '../../components/Note';
import { ToggleRow } from '../../components/ToggleRow';
import { nameForYear, runAgain } from '../../contest/setup/runAgain';
import { useContestOnArrival } from '../../hooks/useContest';
import { createContest, currentContest } from '../../stores/contests/contests';
import { calendarDateOf } from '../../text/calendarDate';
import { countOf } from '../../text/wording';
import { landingTab } from '../hub/landingTab';
import { ContestForm } from './ContestForm';

export function RunAgainScreen() {
  const navigation = useNavigation();
  const past = useContestOnArrival();
  const [withTeams, setWithTeams] = useState(true);
  const today = calendarDateOf(new Date());
  return (
    <ContestForm
      title="Run again"
      submitLabel="Create contest"
      initial={{ name: nameForYear(past, today), date: today }}
      onSubmit={(values) => createContest((context) => runAgain(past, { ...values, withTeams }, context))}
      onDone={() => navigation.dispatch(StackActions.replace('Hub', { screen: landingTab(currentContest()) }))}
    >
      {past.teams.length > 0 && (
        <ToggleRow
          title="Copy the teams"
          detail={countOf(past.teams.length, 'team')}
          value={withTeams}
          onChange={setWithTeams}
        />
      )}
      <Note>{`The rules, categories${past.divisions?.length ? ', divisions' : ''} and judges are copied from ${past.name}. Its scores stay with it.`}</Note>
    </ContestForm>
  );
}
