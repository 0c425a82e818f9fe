import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DateField } from '../../components/DateField';
import { FormField } from '../../components/FormField';
import { FormToggle } from '../../components/FormToggle';
import type { CategoryForm } from './useCategoryForm';

export function TurnInFields({ form: { control } }: { readonly form: CategoryForm }) {
  const isTimed = useWatch({ control, name: 'isTimed' });
  return (
    <>
      <FormToggle control={control} name="isTimed" title="Turn-in time" detail="The desk marks early and late boxes" />
      {isTimed && (
        <>
          <Controller
            control={control}
            name="turnIn.time"
            render={({ field, fieldState }) => (
              <DateField
                mode="time"
                label="Time"
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <View className="flex-row gap-2">
            <FormField
              control={control}
              name="turnIn.minutesBefore"
              label="Minutes before"
              inputMode="numeric"
              className="flex-1"
            />
            <FormField
              control={control}
              name="turnIn.minutesAfter"
              label="Minutes after"
              inputMode="numeric"
              className="flex-1"
            />
          </View>
        </>
      )}
    </>
  );
}
