import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '../../components/Field';
import { FormToggle } from '../../components/FormToggle';
import { Note } from '../../components/Note';
import { Stepper } from '../../components/Stepper';
import { numberFrom } from '../../contest/fields';
import { LIMITS } from '../../contest/limits';
import { canDrop } from '../../contest/rules/ruleDraft';
import { Part } from './Part';
import type { RuleSectionProps } from './useRuleForm';

const LABEL = 'Judges per entry';
const CENTRED = { textAlign: 'center', paddingHorizontal: 0 } as const;

interface JudgesSectionProps extends RuleSectionProps {
  /** What that many judges means for the tables. */
  readonly adviseOn?: (judges: number) => string | undefined;
}

export function JudgesSection({ form: { control }, adviseOn }: JudgesSectionProps) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'judgesPerEntry' });
  const judges = Math.round(numberFrom(value)) || 0;
  const advice = judges > 0 && adviseOn?.(judges);
  return (
    <Part title="The judges">
      <View className="pl-1">
        <Stepper
          label={LABEL}
          value={judges}
          min={1}
          max={LIMITS.judgesPerEntry}
          onChange={(next) => onChange(String(Math.min(LIMITS.judgesPerEntry, Math.max(1, next))))}
        >
          <Field
            bare
            ref={ref}
            label={LABEL}
            value={value}
            error={error?.message}
            inputMode="numeric"
            style={CENTRED}
            className="w-14"
            onChangeText={onChange}
          />
        </Stepper>
      </View>
      {error?.message ? <Note tone="error">{error.message}</Note> : advice && <Note>{advice}</Note>}
      {canDrop(value) && (
        <FormToggle
          control={control}
          name="dropLowest"
          title="Drop lowest"
          detail="The card with the lowest total does not count"
        />
      )}
    </Part>
  );
}
