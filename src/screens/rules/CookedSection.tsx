import { useController, useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { Touchable } from '../../components/Touchable';
import { limitMessage, LIMITS } from '../../contest/limits';
import { takesVotes } from '../../contest/lookup';
import { cookedAt } from '../../contest/rules/ruleDraft';
import { describeScorecard } from '../../contest/rules/ruleWording';
import { mayCountOverall } from '../../contest/setup/categoryEdits';
import type { Category } from '../../contest/types';
import { AddButton, ListRow } from './ListRow';
import { Part } from './Part';
import type { RuleSectionProps } from './useRuleForm';

function OverallSwitch({ form: { control }, index }: RuleSectionProps & { readonly index: number }) {
  const { value, onChange } = useController({ control, name: `defaultCategories.${index}.countsForOverall` }).field;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={`Category ${index + 1} counts overall`}
      className="h-12 w-12 items-center justify-center"
      onPress={() => onChange(!value)}
    >
      <Icon name={value ? 'star' : 'star-outline'} color={value ? 'ink' : 'muted'} />
    </Touchable>
  );
}

function captionOf(category: Omit<Category, 'id'>): string | undefined {
  if (takesVotes(category)) return 'Votes';
  return category.scorecard && `Own scorecard: ${describeScorecard(category.scorecard)}`;
}

export function CookedSection({ form }: RuleSectionProps) {
  const { control } = form;
  const judges = useWatch({ control, name: 'judgesPerEntry' });
  const { fields, append, remove } = useFieldArray({ control, name: 'defaultCategories' });
  const { defaultCategories: errors } = useFormState({ control }).errors;
  return (
    <Part title="What is cooked" hint="A star counts toward Grand Champion.">
      {fields.map((category, index) => (
        <ListRow
          key={category.id}
          name={`category ${index + 1}`}
          caption={captionOf(cookedAt(category, judges))}
          errors={[errors?.[index]?.name?.message]}
          onRemove={() => remove(index)}
          leading={
            mayCountOverall(category) ? (
              <OverallSwitch form={form} index={index} />
            ) : (
              <Icon name={takesVotes(category) ? 'how-to-vote' : 'groups'} color="muted" />
            )
          }
        >
          <FormField
            bare
            control={control}
            name={`defaultCategories.${index}.name`}
            label={`Category ${index + 1}`}
            autoCapitalize="words"
            className="flex-1"
          />
        </ListRow>
      ))}
      {fields.length < LIMITS.categories ? (
        <AddButton
          label="Add category"
          onPress={() =>
            append({ name: '', countsForOverall: true }, { focusName: `defaultCategories.${fields.length}.name` })
          }
        />
      ) : (
        <Note>{limitMessage('categories')}</Note>
      )}
    </Part>
  );
}
