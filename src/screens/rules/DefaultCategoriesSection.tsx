import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormToggle } from '../../components/FormToggle';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { Section } from '../../components/Section';
import { limitMessage, LIMITS } from '../../contest/limits';
import type { RuleSectionProps } from './useRuleForm';

export function DefaultCategoriesSection({ form: { control } }: RuleSectionProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'defaultCategories' });
  return (
    <Section title="Default categories">
      <Note>A new contest under this rule set starts with these. A contest’s own are on its Categories tab.</Note>
      {fields.map(({ id }, index) => (
        <View key={id} className="rounded-row border border-hairline bg-card pt-3">
          <View className="flex-row items-start pl-4 pr-1">
            <FormField
              control={control}
              name={`defaultCategories.${index}.name`}
              label={`Category ${index + 1}`}
              className="flex-1"
            />
            <View className="pt-6">
              <IconButton icon="close" label={`Remove category ${index + 1}`} onPress={() => remove(index)} />
            </View>
          </View>
          <FormToggle
            flat
            control={control}
            name={`defaultCategories.${index}.countsForOverall`}
            title="Counts overall"
            aria-label={`Category ${index + 1} counts overall`}
          />
        </View>
      ))}
      {fields.length < LIMITS.categories ? (
        <Button
          tone="tonal"
          icon="add"
          label="Add default category"
          onPress={() => append({ name: '', countsForOverall: true })}
        />
      ) : (
        <Note>{limitMessage('categories')}</Note>
      )}
    </Section>
  );
}
