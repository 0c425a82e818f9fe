import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { z } from 'zod';

import { useAttempt } from '../hooks/useAttempt';
import { Button } from './Button';
import type { FieldProps } from './Field';
import { FormField } from './FormField';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface FieldSheetProps extends Pick<FieldProps, 'label' | 'hint' | 'autoFocus' | 'autoCapitalize'> {
  readonly title: string;
  readonly message?: string;
  readonly initial?: string;
  readonly schema: z.ZodType<string, string>;
  readonly confirmLabel: string;
  /** Where it throws, the sheet stays, with what was typed. */
  readonly onConfirm: (text: string) => void;
  readonly onClose: () => void;
}

/** Asks for one line of text. */
export function FieldSheet(props: FieldSheetProps) {
  const { title, message, initial = '', schema, confirmLabel, onConfirm, onClose, autoFocus, ...field } = props;
  const attempt = useAttempt();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { text: initial },
    resolver: zodResolver(z.object({ text: schema })),
  });
  const submit = handleSubmit(({ text }) => attempt(() => onConfirm(text)) && onClose());
  return (
    // A sheet puts the keyboard away as it opens, which would undo the field's own `autoFocus`.
    <Sheet tall title={title} onOpen={() => autoFocus && setFocus('text')} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-4">
        {message && <Text color="muted">{message}</Text>}
        <FormField control={control} name="text" onSubmitEditing={submit} {...field} />
        <Button label={confirmLabel} onPress={submit} />
      </ScrollView>
    </Sheet>
  );
}
