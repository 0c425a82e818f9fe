import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { reasonField, withReason } from '../../contest/cards/rulings';
import type { Ruling } from '../../contest/types';

const resolver = zodResolver(z.object({ reason: reasonField }));

interface ReasonSheetProps {
  readonly title: string;
  readonly message?: string;
  readonly ruling: Ruling;
  readonly confirmLabel: string;
  /** Says whether it went through. If not, the sheet stays, with what was typed. */
  readonly onConfirm: (ruling: Ruling) => boolean;
  readonly onClose: () => void;
}

export function ReasonSheet({ title, message, ruling, confirmLabel, onConfirm, onClose }: ReasonSheetProps) {
  const { control, handleSubmit } = useForm({ defaultValues: { reason: ruling.reason ?? '' }, resolver });
  const submit = handleSubmit(({ reason }) => onConfirm(withReason(ruling, reason)) && onClose());
  return (
    <Sheet tall title={title} onClose={onClose}>
      <View className="gap-4 px-4">
        {message && <Text color="muted">{message}</Text>}
        <FormField
          control={control}
          name="reason"
          label="Reason"
          hint="Optional. The team’s report prints it."
          onSubmitEditing={submit}
        />
        <Button label={confirmLabel} onPress={submit} />
      </View>
    </Sheet>
  );
}
