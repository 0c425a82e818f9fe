import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { nameAndDateSchema } from '../../contest/setup/newContest';
import { useAskBeforeLeaving } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';

type NameAndDate = z.output<typeof nameAndDateSchema>;

interface ContestFormProps extends PropsWithChildren {
  readonly title: string;
  readonly submitLabel: string;
  readonly initial: NameAndDate;
  readonly onSubmit: (values: NameAndDate) => void;
  /** Leaves the screen, once `onSubmit` has gone through. */
  readonly onDone: () => void;
}

/** A contest's name and date, above whatever else the screen asks for. */
export function ContestForm({ title, submitLabel, initial, onSubmit, onDone, children }: ContestFormProps) {
  const attempt = useAttempt();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: initial,
    resolver: zodResolver(nameAndDateSchema),
  });
  const release = useAskBeforeLeaving(formState.isDirty);
  const submit = handleSubmit((values) => {
    if (!attempt(() => onSubmit(values))) return;
    release();
    onDone();
  });
  return (
    <Screen title={title} help="contests" footer={<Button label={submitLabel} onPress={submit} />}>
      <FormField
        control={control}
        name="name"
        label="Contest name"
        autoCapitalize="words"
        autoFocus={initial.name === ''}
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField label="Date" value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      {children}
    </Screen>
  );
}
