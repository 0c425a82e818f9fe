import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPathByValue<Values, string>;
}

/** A field bound to a react-hook-form form, with its error beside it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return <Field ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} {...props} />;
}
