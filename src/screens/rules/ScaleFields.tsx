import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormField } from '../../components/FormField';
import { List } from '../../components/List';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import { ToggleRow } from '../../components/ToggleRow';
import { formatValue } from '../../contest/points';
import { describeRuns, describeValues } from '../../contest/rules/scale';
import { leaving, leftOutOf, type ScaleDraft, scaleFrom, valuesInRange } from '../../contest/rules/scaleDraft';
import type { RuleSectionProps } from './useRuleForm';

const STEP_OPTIONS = [
  { value: 1, label: 'Whole points' },
  { value: 0.5, label: 'Halves' },
  { value: 0.1, label: 'Tenths' },
] as const;

interface ValuesSheetProps {
  readonly scale: ScaleDraft;
  readonly onChange: (leftOut: ScaleDraft['leftOut']) => void;
  readonly onClose: () => void;
}

function ValuesSheet({ scale, onChange, onClose }: ValuesSheetProps) {
  const values = valuesInRange(scale);
  const leftOut = new Set(leftOutOf(scale));
  const allow = (value: number, allowed: boolean) =>
    onChange(
      leaving(
        scale,
        values.filter((each) => (each === value ? !allowed : leftOut.has(each))),
      ),
    );
  return (
    <Sheet tall title="Allowed values" onClose={onClose}>
      <List
        flush
        data={values}
        extraData={scale}
        renderItem={({ item: value }) => (
          <ToggleRow
            flat
            kind="checkbox"
            title={formatValue(value)}
            aria-label={`Allow ${formatValue(value)}`}
            value={!leftOut.has(value)}
            onChange={(allowed) => allow(value, allowed)}
          />
        )}
      />
    </Sheet>
  );
}

function describeScale(scale: ScaleDraft): string {
  const { allowedValues } = scaleFrom(scale);
  const leftOut = leftOutOf(scale);
  if (allowedValues.length === 0) return 'None';
  return (
    describeValues(allowedValues) + (leftOut.length > 0 ? `, leaving out ${describeRuns(leftOut, scale.step)}` : '')
  );
}

interface ScaleFieldsProps extends RuleSectionProps {
  readonly name: 'scale' | `criteria.${number}.scale`;
  /** The criterion, where the scale is its own. */
  readonly of?: string;
}

export function ScaleFields({ form: { control }, name, of }: ScaleFieldsProps) {
  const [choosing, setChoosing] = useState(false);
  const scale = useWatch({ control, name }) as ScaleDraft | undefined;
  const step = useController({ control, name: `${name}.step` }).field;
  const leftOut = useController({ control, name: `${name}.leftOut` });
  if (!scale) return null;
  const spoken = (label: string) => (of ? `${label} for ${of}` : label);
  const error = leftOut.fieldState.error?.message;
  const end = (field: 'lowest' | 'highest', label: string) => (
    <FormField
      control={control}
      name={`${name}.${field}`}
      label={label}
      aria-label={spoken(label)}
      inputMode="decimal"
      className="flex-1"
    />
  );
  return (
    <>
      <View className="flex-row gap-2">
        {end('lowest', 'Lowest score')}
        {end('highest', 'Highest score')}
      </View>
      <Segmented label={spoken('Step')} options={STEP_OPTIONS} value={step.value} onChange={step.onChange} />
      <Row
        title={spoken('Allowed values')}
        detail={describeScale(scale)}
        disabled={valuesInRange(scale).length === 0}
        onPress={() => setChoosing(true)}
      />
      {error && <Note tone="error">{error}</Note>}
      {choosing && <ValuesSheet scale={scale} onChange={leftOut.field.onChange} onClose={() => setChoosing(false)} />}
    </>
  );
}
