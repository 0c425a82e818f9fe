import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { AppBarProps } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { divisionsOf, hasDivisions } from '../../contest/teams/divisions';
import { NUMBER_KINDS } from '../../contest/teams/numberRanges';
import type { Contest, TeamDetails } from '../../contest/types';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { notify, usePrompts } from '../../stores/prompts';
import type { TeamInContest } from '../../stores/teams/teams';
import { ContactFields, DivisionField, NameFields, SiteField } from './TeamFields';
import { detailValuesOf, teamFormSchema, type TeamFormValues, teamOfForm } from './teamFormValues';

interface FormControls {
  readonly name: string;
  readonly fill: (details: TeamDetails) => void;
  /** Goes back without asking about what was typed. */
  readonly leave: () => void;
}

interface TeamFormProps extends Pick<AppBarProps, 'title' | 'subtitle' | 'help'> {
  /** Absent for a team of the directory, which has no number, division or site. */
  readonly contest?: Contest;
  readonly initial: TeamFormValues;
  /** Resolves to false where the user backed out. What it throws is shown, and the form keeps what was typed. */
  readonly onSave: (team: TeamInContest) => Promise<boolean> | void;
  /** Offers "Save and add another", and gives the form that follows. */
  readonly nextValues?: () => TeamFormValues;
  readonly underName?: (form: FormControls) => ReactNode;
  readonly atEnd?: (form: FormControls) => ReactNode;
}

export function TeamForm({ contest, initial, onSave, nextValues, underName, atEnd, ...bar }: TeamFormProps) {
  const attempt = useAttempt();
  const [given, setGiven] = useState(initial);
  const { control, formState, getValues, handleSubmit, reset, setFocus } = useForm({
    defaultValues: initial,
    resolver: zodResolver(teamFormSchema(given, contest)),
  });
  const leave = useGuardedExit(formState.isDirty);

  const controls: FormControls = {
    name: useWatch({ control, name: 'name' }),
    fill(details) {
      setGiven({ ...given, ...detailValuesOf(details) });
      reset({ ...getValues(), ...detailValuesOf(details) }, { keepDefaultValues: true });
    },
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
    const next = nextValues?.() ?? initial;
    setGiven(next);
    reset(next);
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
      <NameFields
        control={control}
        numbers={NUMBER_KINDS.filter((kind) => given[kind] !== '')}
        autoFocus={nextValues !== undefined}
        onNext={setFocus}
      />
      {underName?.(controls)}
      {contest && hasDivisions(contest) && <DivisionField control={control} divisions={divisionsOf(contest)} />}
      <ContactFields control={control} onNext={setFocus} keptEmail={given.email} />
      {contest && <SiteField control={control} />}
      {atEnd?.(controls)}
    </Screen>
  );
}
