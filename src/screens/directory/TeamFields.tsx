import { type Control, useController, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FieldFrame } from '../../components/Field';
import { FormField } from '../../components/FormField';
import { NUMBER_LABELS, type NumberKind } from '../../contest/teams/numberRanges';
import type { Division } from '../../contest/types';
import { isEmail } from '../../directory/details';
import { isPhoneNumber } from '../../directory/phone';
import { deviceRegion } from '../../services/locale';
import { DivisionChoice } from '../teams/DivisionChoice';
import type { TeamFormValues } from './teamFormValues';

interface FieldsProps {
  readonly control: Control<TeamFormValues>;
  readonly onNext: (field: keyof TeamFormValues) => void;
}

// Autofill would offer the organizer's own details, and autocorrect rewrites names.
const AS_TYPED = { autoComplete: 'off', autoCorrect: false, returnKeyType: 'next', submitBehavior: 'submit' } as const;

interface NameFieldsProps extends FieldsProps {
  /** The numbers to ask for. A single one stands beside the name. */
  readonly numbers: readonly NumberKind[];
  readonly autoFocus: boolean;
}

export function NameFields({ control, onNext, numbers, autoFocus }: NameFieldsProps) {
  const common = { ...AS_TYPED, control, onSubmitEditing: () => onNext('captainName') };
  const isBeside = numbers.length === 1;
  const numberFields = numbers.map((kind) => (
    <FormField
      {...common}
      key={kind}
      name={kind}
      label={NUMBER_LABELS[kind]}
      hint={!isBeside && kind === 'turnInNumber' ? 'Keep it from the team.' : undefined}
      inputMode="numeric"
      selectTextOnFocus
      className={isBeside ? 'w-[120px]' : 'flex-1'}
    />
  ));
  return (
    <>
      <View className="flex-row items-start gap-2">
        <FormField
          {...common}
          name="name"
          label="Team name"
          autoCapitalize="words"
          autoFocus={autoFocus}
          className="flex-1"
        />
        {isBeside && numberFields}
      </View>
      {numbers.length > 1 && <View className="flex-row items-start gap-2">{numberFields}</View>}
    </>
  );
}

export function DivisionField({
  control,
  divisions,
}: Pick<FieldsProps, 'control'> & { readonly divisions: readonly Division[] }) {
  const { field, fieldState } = useController({ control, name: 'divisionId' });
  return (
    <FieldFrame label="Division" error={fieldState.error?.message}>
      <DivisionChoice label="Division" divisions={divisions} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export const SiteField = ({ control }: Pick<FieldsProps, 'control'>) => (
  <FormField
    control={control}
    name="site"
    label="Site"
    placeholder="Where it cooks at this contest"
    autoComplete="off"
    autoCorrect={false}
  />
);

export function ContactFields({ control, onNext, keptEmail }: FieldsProps & { readonly keptEmail: string }) {
  const email = useWatch({ control, name: 'email' });
  const isOddEmail = email !== '' && email === keptEmail && !isEmail(email);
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
        hint={isOddEmail ? 'This is not one e-mail address, so it is kept as it came.' : undefined}
        onSubmitEditing={() => onNext('address')}
      />
      <FormField control={control} name="address" label="Address" multiline autoComplete="off" autoCapitalize="words" />
      <FormField control={control} name="notes" label="Notes" multiline />
    </>
  );
}
