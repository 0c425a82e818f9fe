import { useFieldArray, useFormState } from 'react-hook-form';

import { FormField } from '../../components/FormField';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { LIMITS } from '../../contest/limits';
import { criterionDraftOf, withCriterionStep } from '../../contest/rules/ruleDraft';
import { editContext } from '../../services/editContext';
import { criterionColor } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { AddButton, ListRow } from './ListRow';
import { Part } from './Part';
import { type RuleSectionProps, useLiveDraft } from './useRuleForm';

export function CriteriaSection({ form }: RuleSectionProps) {
  const { control, getValues, setValue } = form;
  const { scheme } = useTheme();
  const { sample } = useLiveDraft(form);
  const { fields, append, remove } = useFieldArray({ control, name: 'criteria' });
  const { criteria: errors } = useFormState({ control }).errors;
  const message = errors?.root?.message ?? errors?.message;

  const add = () => {
    // Only for the form. Saving gives it a key that fits its label, or that of the scores which it takes over.
    const key = `criterion-${editContext().newId().slice(0, 8)}`;
    append(criterionDraftOf({ key, label: '', weight: 1 }, getValues('scale')));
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
    <Part title="What is judged" hint="Each score is multiplied by its weight.">
      {fields.map(({ id, key }, index) => {
        const share = sample?.marks[index]?.share;
        return (
          <ListRow
            key={id}
            name={`criterion ${index + 1}`}
            errors={[errors?.[index]?.label?.message, errors?.[index]?.weight?.message]}
            onRemove={() => drop(index, key)}
            leading={
              <Text variant="label" style={{ color: criterionColor(scheme, index) }}>
                {share === undefined ? '–' : `${Math.round(share * 100)}%`}
              </Text>
            }
          >
            <FormField
              bare
              control={control}
              name={`criteria.${index}.label`}
              label={`Criterion ${index + 1}`}
              autoCapitalize="words"
              className="flex-[8]"
            />
            <Text aria-hidden color="muted" className="-mx-1 self-center">
              ×
            </Text>
            <FormField
              bare
              control={control}
              name={`criteria.${index}.weight`}
              label={`Weight ${index + 1}`}
              inputMode="decimal"
              className="flex-[5]"
            />
          </ListRow>
        );
      })}
      {message && <Note tone="error">{message}</Note>}
      {fields.length < LIMITS.criteria ? (
        <AddButton label="Add criterion" onPress={add} />
      ) : (
        <Note>{`Rules can have at most ${LIMITS.criteria} criteria.`}</Note>
      )}
    </Part>
  );
}
