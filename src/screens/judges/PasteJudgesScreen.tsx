import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { seatNames } from '../../contest/judges/judgeEdits';
import { nameListSchema } from '../../contest/judges/judgeForms';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { editContestWithUndo } from '../../stores/contests/contests';
import { countOf } from '../../text/wording';

export function PasteJudgesScreen() {
  const attempt = useAttempt();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { names: '' },
    resolver: zodResolver(nameListSchema),
  });
  const leave = useGuardedExit(formState.isDirty);
  const save = handleSubmit(({ names }) => {
    const outcome = `${countOf(names.length, 'judge')} seated`;
    if (attempt(() => editContestWithUndo(outcome, (contest, context) => seatNames(contest, names, context)))) leave();
  });
  return (
    <Screen title="Paste names" help="judges" footer={<Button label="Seat these judges" onPress={save} />}>
      <FormField
        control={control}
        name="names"
        label="Judge names, one to a line"
        hint="They take the unnamed and free seats in order. Tables are added for the rest."
        multiline
        numberOfLines={8}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
      />
    </Screen>
  );
}
