import { useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { Section } from '../../components/Section';
import { LIMITS } from '../../contest/limits';
import { withCriterionStep } from '../../contest/rules/ruleDraft';
import { editContext } from '../../services/editContext';
import type { RuleSectionProps } from './useRuleForm';

export function CriteriaSection({ form: { control, getValues, setValue } }: RuleSectionProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'criteria' });
  const { criteria: error } = useFormState({ control }).errors;
  const message = error?.root?.message ?? error?.message;

  const add = () => {
    // Only for the form. Saving gives it a key that fits its label, or that of the scores which it takes over.
    const key = `criterion-${editContext().newId().slice(0, 8)}`;
    append({ key, label: '', weight: '1' });
    setValue('tieBreakOrder', withCriterionStep(getValues('tieBreakOrder'), key));
  };
  const drop = (index: number, key: string) => {
    remove(index);
    setValue(
      'tieBreakOrder',
      getValues('tieBreakOrder').filter((step) => step !== key),
    );
  };

  return (
    <Section title="Criteria and weights">
      {fields.map(({ id, key }, index) => (
        <View key={id} className="flex-row items-start gap-2">
          <FormField
            control={control}
            name={`criteria.${index}.label`}
            label={`Criterion ${index + 1}`}
            className="flex-[4]"
          />
          <FormField
            control={control}
            name={`criteria.${index}.weight`}
            label="Weight"
            aria-label={`Weight ${index + 1}`}
            inputMode="decimal"
            className="flex-[3]"
          />
          <View className="-mx-2 pt-6">
            <IconButton icon="close" label={`Remove criterion ${index + 1}`} onPress={() => drop(index, key)} />
          </View>
        </View>
      ))}
      {message && <Note tone="error">{message}</Note>}
      {fields.length < LIMITS.criteria ? (
        <Button tone="tonal" icon="add" label="Add criterion" onPress={add} />
      ) : (
        <Note>{`Rules can have at most ${LIMITS.criteria} criteria.`}</Note>
      )}
    </Section>
  );
}
