import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { AppBarProps } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { TeamDetails } from '../../contest/types';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { notify, usePrompts } from '../../stores/prompts';
import type { NumberedTeam } from '../../stores/teams/teams';
import { ContactFields, NameFields } from './TeamFields';
import { formValuesOf, teamFormSchema, type TeamFormValues, teamOfForm } from './teamFormValues';

interface FormControls {
  readonly name: string;
  readonly fill: (details: TeamDetails) => void;
  /** Goes back without asking about what was typed. */
  readonly leave: () => void;
}

interface TeamFormProps extends Pick<AppBarProps, 'title' | 'subtitle' | 'help'> {
  readonly initial: TeamFormValues;
  /** Resolves to false where the user backed out. What it throws is shown, and the form keeps what was typed. */
  readonly onSave: (team: NumberedTeam) => Promise<boolean> | void;
  /** Offers "Save and add another", and gives the form that follows. */
  readonly nextValues?: () => TeamFormValues;
  readonly underName?: (form: FormControls) => ReactNode;
  readonly atEnd?: (form: FormControls) => ReactNode;
}

export function TeamForm({ initial, onSave, nextValues, underName, atEnd, ...bar }: TeamFormProps) {
  const attempt = useAttempt();
  const isNumbered = initial.turnInNumber !== '';
  const { control, formState, getValues, handleSubmit, reset, setFocus } = useForm({
    defaultValues: initial,
    resolver: zodResolver(teamFormSchema(isNumbered)),
  });
  const leave = useGuardedExit(formState.isDirty);

  const controls: FormControls = {
    name: useWatch({ control, name: 'name' }),
    fill: (details) =>
      reset({ ...formValuesOf(details), turnInNumber: getValues('turnInNumber') }, { keepDefaultValues: true }),
    leave() {
      leave();
    },
  };

  const saveAnd = (then: (saved: TeamFormValues) => void) => () =>
    attempt(
      handleSubmit(async (values) => {
        if ((await onSave(teamOfForm(values))) !== false) then(values);
      }),
    );
  const save = saveAnd(controls.leave);
  const saveAndAddAnother = saveAnd(({ name }) => {
    setFocus('name');
    reset(nextValues?.());
    // A save that swapped two numbers has already put up its Undo.
    if (!usePrompts.getState().notice) notify({ message: `Added ${name}` });
  });

  return (
    <Screen
      {...bar}
      footer={
        <View className="flex-row gap-2">
          {nextValues && (
            <Button tone="tonal" label="Save and add another" className="shrink grow" onPress={saveAndAddAnother} />
          )}
          <Button label="Save" className="grow" onPress={save} />
        </View>
      }
    >
      <NameFields control={control} isNumbered={isNumbered} autoFocus={nextValues !== undefined} onNext={setFocus} />
      {underName?.(controls)}
      <ContactFields control={control} onNext={setFocus} />
      {atEnd?.(controls)}
    </Screen>
  );
}
