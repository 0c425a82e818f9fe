import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { Note } from './Note';
import type { RowProps } from './Row';
import { ToggleRow } from './ToggleRow';

interface FormToggleProps<Values extends FieldValues, Output> extends Pick<
  RowProps,
  'title' | 'detail' | 'flat' | 'disabled' | 'aria-label'
> {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPathByValue<Values, boolean>;
}

/** A switch bound to a react-hook-form form, with its error beneath it. */
export function FormToggle<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: FormToggleProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <ToggleRow value={field.value} onChange={field.onChange} {...row} />
      {fieldState.error?.message && <Note tone="error">{fieldState.error.message}</Note>}
    </>
  );
}
