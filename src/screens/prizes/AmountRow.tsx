import { type Control, useController } from 'react-hook-form';
import { type TextInput, View } from 'react-native';

import { Field } from '../../components/Field';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import type { PrizeFormValues } from '../../contest/prizes/prizeForm';
import { ordinal } from '../../text/wording';
import { typingOver } from '../../components/typeOver';

interface AmountRowProps<Output> {
  readonly control: Control<PrizeFormValues, unknown, Output>;
  readonly index: number;
  /** It pays more than the place above, which is usually a slip. */
  readonly isOutOfOrder: boolean;
  readonly onField: (field: TextInput | null) => void;
  readonly onType: () => void;
  readonly onNext: () => void;
}

export function AmountRow<Output>({ control, index, isOutOfOrder, onField, onType, onNext }: AmountRowProps<Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `places.${index}.amount` });
  const label = `${ordinal(index + 1)} place`;
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-4">
        <Text aria-hidden variant="title" className="flex-1 px-1">
          {label}
        </Text>
        <Field
          bare
          ref={(field) => {
            ref(field);
            onField(field);
          }}
          label={label}
          value={value}
          error={error?.message}
          autoFocus={index === 0 && value === ''}
          inputMode="decimal"
          enterKeyHint="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          autoComplete="off"
          {...typingOver()}
          className="flex-1"
          style={{ textAlign: 'right' }}
          onChangeText={(text) => {
            onChange(text);
            onType();
          }}
          onBlur={onBlur}
          onSubmitEditing={onNext}
        />
      </View>
      {error?.message && <Note tone="error">{error.message}</Note>}
      {!error && isOutOfOrder && <Note tone="warning">{`This is more than ${ordinal(index)} place pays.`}</Note>}
    </View>
  );
}
