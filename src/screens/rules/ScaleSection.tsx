import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { FieldFrame } from '../../components/Field';
import { FormField } from '../../components/FormField';
import { Section } from '../../components/Section';
import { TouchPace } from '../../components/TouchPace';
import { scaleOf } from '../../contest/rules/ruleDraft';
import type { RuleSectionProps } from './useRuleForm';

export function ScaleSection({ form: { control } }: RuleSectionProps) {
  const [scaleMin, scaleMax] = useWatch({ control, name: ['scaleMin', 'scaleMax'] });
  const { field, fieldState } = useController({ control, name: 'allowedValues' });
  const scale = scaleOf({ scaleMin, scaleMax });
  return (
    <Section title="Scale">
      <View className="flex-row gap-4">
        <FormField control={control} name="scaleMin" label="Lowest score" inputMode="numeric" className="flex-1" />
        <FormField control={control} name="scaleMax" label="Highest score" inputMode="numeric" className="flex-1" />
      </View>
      <FieldFrame label="Allowed values" error={fieldState.error?.message}>
        <View className="flex-row flex-wrap gap-2">
          {scale.map((value) => (
            <TouchPace key={value} value={`repeat Allow ${value}`}>
              <Chip
                role="checkbox"
                aria-label={`Allow ${value}`}
                aria-checked={field.value[value]}
                label={String(value)}
                selected={field.value[value]}
                onPress={() =>
                  field.onChange(field.value.map((allowed, each) => (each === value ? !allowed : allowed)))
                }
              />
            </TouchPace>
          ))}
        </View>
      </FieldFrame>
    </Section>
  );
}
