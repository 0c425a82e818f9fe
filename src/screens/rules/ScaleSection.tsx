import { Fragment, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { PickerSheet } from '../../components/PickerSheet';
import { Text } from '../../components/Text';
import { AddButton } from './ListRow';
import { Part } from './Part';
import { criterionName } from './SampleCard';
import { ScaleFields } from './ScaleFields';
import type { RuleSectionProps } from './useRuleForm';

export function ScaleSection({ form }: RuleSectionProps) {
  const { control, getValues, setValue } = form;
  const [picking, setPicking] = useState(false);
  const criteria = useWatch({ control, name: 'criteria' }).map(({ key, label, hasOwnScale }, index) => ({
    key,
    hasOwnScale,
    value: index,
    label: criterionName(label, index),
  }));
  const sharing = criteria.filter(({ hasOwnScale }) => !hasOwnScale);
  const setOwn = (index: number, hasOwn: boolean) => {
    setValue(`criteria.${index}.scale`, getValues('scale'));
    setValue(`criteria.${index}.hasOwnScale`, hasOwn, { shouldDirty: true });
  };
  return (
    <Part title="The scale">
      <ScaleFields form={form} name="scale" />
      {criteria
        .filter(({ hasOwnScale }) => hasOwnScale)
        .map(({ key, value: index, label }) => (
          <Fragment key={`${index} ${key}`}>
            <View className="-mr-2 flex-row items-center pl-1">
              <Text role="heading" variant="title" className="flex-1">{`The scale for ${label}`}</Text>
              <IconButton
                icon="remove-circle-outline"
                label={`Remove the scale for ${label}`}
                onPress={() => setOwn(index, false)}
              />
            </View>
            <ScaleFields form={form} name={`criteria.${index}.scale`} of={label} />
          </Fragment>
        ))}
      {sharing.length > 1 && <AddButton label="Add a scale for one criterion" onPress={() => setPicking(true)} />}
      {picking && (
        <PickerSheet
          title="Which has its own scale?"
          options={sharing}
          onPick={(index) => setOwn(index, true)}
          onClose={() => setPicking(false)}
        />
      )}
    </Part>
  );
}
