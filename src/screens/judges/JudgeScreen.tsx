import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { cardsWrittenBy, removeJudges } from '../../contest/judges/judgeEdits';
import { judgeFormSchema } from '../../contest/judges/judgeForms';
import { describeSeat, fullPanel, judgeAt, nextFreeSeat, type Seat } from '../../contest/judges/seating';
import { findById } from '../../contest/lookup';
import type { Judge } from '../../contest/types';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { useContestOnArrival } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { currentContest, editContestWithUndo } from '../../stores/contests/contests';
import { countOf } from '../../text/wording';
import { addJudge, changeJudge } from './judgeActions';

const typedAs = ({ table, seat }: Seat, name = '') => ({ name, table: String(table), seat: String(seat) });

export function JudgeScreen({ route: { params } }: RouteProps<'Judge'>) {
  const attempt = useAttempt();
  const contest = useContestOnArrival();
  const judge = params && 'judgeId' in params ? findById(contest.judges, params.judgeId) : undefined;
  const seat = judge ?? (params && 'seat' in params ? params : nextFreeSeat(contest));
  const form = useForm({
    defaultValues: typedAs(seat, judge?.name),
    resolver: zodResolver(judgeFormSchema(fullPanel(contest), judge?.seat)),
  });
  const leave = useGuardedExit(form.formState.isDirty);

  const startAnother = () => {
    form.reset(typedAs(nextFreeSeat(currentContest())), { keepFieldsRef: true });
    form.setFocus('name');
  };
  const saveThen = (next: () => void) =>
    form.handleSubmit((typed) =>
      attempt(async () => {
        if (judge) return (await changeJudge(judge, typed)) && next();
        if (judgeAt(currentContest(), typed)) return form.setError('seat', { message: 'This seat is taken.' });
        addJudge(typed);
        next();
      }),
    );
  const remove = (seated: Judge) => {
    editContestWithUndo(`${seated.name || describeSeat(seated)} removed`, (current) => removeJudges(current, [seated]));
    leave();
  };

  const cards = judge ? cardsWrittenBy(contest, [judge]) : 0;
  return (
    <Screen
      title={judge ? describeSeat(judge) : 'Add judge'}
      help="judges"
      actions={
        judge && <IconButton icon="delete-outline" label="Remove judge" onPress={() => attempt(() => remove(judge))} />
      }
      footer={
        <ButtonRow>
          {!judge && (
            <Button tone="tonal" label="Save and add another" className="grow" onPress={saveThen(startAnother)} />
          )}
          <Button label="Save" className="grow" onPress={saveThen(leave)} />
        </ButtonRow>
      }
    >
      <FormField
        control={form.control}
        name="name"
        label="Judge name"
        placeholder="Optional"
        hint={cards > 0 ? `A substitute takes over by name. The seat keeps its ${countOf(cards, 'card')}.` : undefined}
        autoCapitalize="words"
        autoFocus={!judge?.name}
      />
      <View className="flex-row gap-4">
        <FormField
          control={form.control}
          name="table"
          label="Table"
          inputMode="numeric"
          selectTextOnFocus
          className="flex-1"
        />
        <FormField
          control={form.control}
          name="seat"
          label="Seat"
          inputMode="numeric"
          selectTextOnFocus
          className="flex-1"
        />
      </View>
      {judge && <Note>Change the table or seat to move this judge. If that seat is taken, the two judges swap.</Note>}
    </Screen>
  );
}
