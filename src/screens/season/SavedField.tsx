import { useState } from 'react';
import type { z } from 'zod';

import { Field, type FieldProps } from '../../components/Field';
import { useAttempt } from '../../hooks/useAttempt';

interface SavedFieldProps<Value> extends FieldProps {
  readonly saved: string;
  readonly schema: z.ZodType<Value, string>;
  readonly onSave: (value: Value) => void;
}

/** Saves as it is typed in. What is not valid stays in the field with its error, and is not saved. */
export function SavedField<Value>({ saved, schema, onSave, ...field }: SavedFieldProps<Value>) {
  const attempt = useAttempt();
  const [typed, setTyped] = useState(saved);
  function change(text: string) {
    setTyped(text);
    const result = schema.safeParse(text);
    if (result.success) attempt(() => onSave(result.data));
  }
  return (
    <Field value={typed} onChangeText={change} error={schema.safeParse(typed).error?.issues[0]?.message} {...field} />
  );
}
