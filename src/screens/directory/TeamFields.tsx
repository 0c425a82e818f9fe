import { type Control, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormField } from '../../components/FormField';
import { isPhoneNumber } from '../../directory/phone';
import { deviceRegion } from '../../services/locale';
import type { TeamFormValues } from './teamFormValues';

interface FieldsProps {
  readonly control: Control<TeamFormValues>;
  readonly onNext: (field: keyof TeamFormValues) => void;
}

// Autofill would offer the organizer's own details, and autocorrect rewrites names.
const AS_TYPED = { autoComplete: 'off', autoCorrect: false, returnKeyType: 'next', submitBehavior: 'submit' } as const;

interface NameFieldsProps extends FieldsProps {
  readonly isNumbered: boolean;
  readonly autoFocus: boolean;
}

export function NameFields({ control, onNext, isNumbered, autoFocus }: NameFieldsProps) {
  const common = { ...AS_TYPED, control, onSubmitEditing: () => onNext('captainName') };
  return (
    <View className="flex-row items-start gap-2">
      <FormField
        {...common}
        name="name"
        label="Team name"
        autoCapitalize="words"
        autoFocus={autoFocus}
        className="flex-1"
      />
      {isNumbered && (
        <FormField
          {...common}
          name="turnInNumber"
          label="Turn-in number"
          inputMode="numeric"
          selectTextOnFocus
          className="w-[120px]"
        />
      )}
    </View>
  );
}

export function ContactFields({ control, onNext }: FieldsProps) {
  const phone = useWatch({ control, name: 'phone' });
  const { touchedFields, dirtyFields } = useFormState({ control, name: 'phone' });
  const isBeingTyped = dirtyFields.phone && !touchedFields.phone;
  const isKeptAsTyped = phone.trim() !== '' && !isBeingTyped && !isPhoneNumber(phone, deviceRegion);
  const common = { ...AS_TYPED, control };
  return (
    <>
      <FormField
        {...common}
        name="captainName"
        label="Captain name"
        autoCapitalize="words"
        onSubmitEditing={() => onNext('phone')}
      />
      <FormField
        {...common}
        name="phone"
        label="Phone"
        inputMode="tel"
        hint={isKeptAsTyped ? 'This is not one full phone number, so it is kept as typed.' : undefined}
        onSubmitEditing={() => onNext('email')}
      />
      <FormField
        {...common}
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        onSubmitEditing={() => onNext('address')}
      />
      <FormField control={control} name="address" label="Address" multiline autoComplete="off" autoCapitalize="words" />
      <FormField control={control} name="notes" label="Notes" multiline />
    </>
  );
}
