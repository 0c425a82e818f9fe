import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { shifted } from '../../base/lists';
import { Chip } from '../../components/Chip';
import { FormToggle } from '../../components/FormToggle';
import { IconButton } from '../../components/IconButton';
import { MoveButtons } from '../../components/MoveButtons';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { DRAW_STEP, DROPPED_STEP } from '../../contest/rules/rules';
import type { RuleSectionProps } from './useRuleForm';

export const TIE_NOTE_SWITCH = { title: 'Show tie method in report', detail: 'Changes no result' };

export function TieSection({ form }: RuleSectionProps) {
  const { control } = form;
  const tieBreakOn = useWatch({ control, name: 'tieBreakOn' });
  return (
    <Section title="Ties">
      <FormToggle
        control={control}
        name="tieBreakOn"
        title="Tie-break"
        detail={tieBreakOn ? 'Equal totals are compared in this order' : 'Equal totals share a place'}
      />
      {tieBreakOn && (
        <>
          <TieOrder form={form} />
          <FormToggle
            control={control}
            name="tieSumsIncludeDropped"
            title="Include the dropped card"
            detail="Otherwise a criterion is summed over the counted cards only"
          />
        </>
      )}
      <FormToggle control={control} name="showTieMethod" {...TIE_NOTE_SWITCH} />
    </Section>
  );
}

function TieOrder({ form: { control } }: RuleSectionProps) {
  const criteria = useWatch({ control, name: 'criteria' });
  const { value: order, onChange } = useController({ control, name: 'tieBreakOrder' }).field;
  const names = new Map([
    ...criteria.map(({ key, label }, index) => [key, label.trim() || `Criterion ${index + 1}`] as const),
    [DROPPED_STEP, 'Dropped score'],
    [DRAW_STEP, 'Random draw'],
  ]);
  const unused = [...names].filter(([step]) => !order.includes(step));
  return (
    <>
      <View testID="tie-order" className="rounded-row border border-hairline bg-card">
        {order.map((step, index) => {
          const name = names.get(step) ?? step;
          return (
            <Row
              key={step}
              flat
              title={`${index + 1}. ${name}`}
              action={
                <>
                  <MoveButtons
                    name={name}
                    index={index}
                    count={order.length}
                    onMove={(by) => onChange(shifted(order, index, by))}
                  />
                  <IconButton
                    icon="close"
                    label={`Leave out ${name}`}
                    onPress={() => onChange(order.filter((each) => each !== step))}
                  />
                </>
              }
            />
          );
        })}
      </View>
      {unused.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {unused.map(([step, name]) => (
            <Chip
              key={step}
              label={name}
              aria-label={`Add ${name}`}
              icon="add"
              onPress={() => onChange([...order, step])}
            />
          ))}
        </View>
      )}
    </>
  );
}
