import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { shifted } from '../../base/lists';
import { Chip } from '../../components/Chip';
import { FormToggle } from '../../components/FormToggle';
import { IconButton } from '../../components/IconButton';
import { MoveButtons } from '../../components/MoveButtons';
import { Row } from '../../components/Row';
import { canDrop, withStepBefore } from '../../contest/rules/ruleDraft';
import { DRAW_STEP, DROPPED_STEP } from '../../contest/rules/rules';
import { criterionName } from './SampleCard';
import type { RuleForm, RuleSectionProps } from './useRuleForm';

export const TIE_NOTE_SWITCH = { title: 'Show tie method in report', detail: 'Changes no result' };

/** Whether any card is dropped, without which the dropped score and its switch do not apply. */
function useDrops({ control }: RuleForm): boolean {
  const [dropLowest, judges, cooked] = useWatch({
    control,
    name: ['dropLowest', 'judgesPerEntry', 'defaultCategories'],
  });
  return (dropLowest && canDrop(judges)) || cooked.some(({ scorecard }) => scorecard?.dropLowest);
}

export function TieSection({ form }: RuleSectionProps) {
  const { control } = form;
  const tieBreakOn = useWatch({ control, name: 'tieBreakOn' });
  const drops = useDrops(form);
  return (
    <>
      <FormToggle
        control={control}
        name="tieBreakOn"
        title="Tie-break"
        detail={tieBreakOn ? 'Equal totals are compared in this order' : 'Equal totals share a place'}
      />
      {tieBreakOn && <TieOrder form={form} />}
      {tieBreakOn && drops && (
        <FormToggle
          control={control}
          name="tieSumsIncludeDropped"
          title="Include the dropped card"
          detail="Otherwise a criterion is summed over the counted cards only"
        />
      )}
      <FormToggle control={control} name="showTieMethod" {...TIE_NOTE_SWITCH} />
    </>
  );
}

/** The steps that apply, by name, and those of them that are in use, in order. */
function useTieSteps(form: RuleForm) {
  const [criteria, whole] = useWatch({ control: form.control, name: ['criteria', 'tieBreakOrder'] });
  const drops = useDrops(form);
  const names = new Map([
    ...criteria.map(({ key, label }, index) => [key, criterionName(label, index)] as const),
    ...(drops ? [[DROPPED_STEP, 'Dropped score'] as const] : []),
    [DRAW_STEP, 'Random draw'],
  ]);
  return {
    names,
    order: whole.filter((step) => names.has(step)),
    hidesDropped: !drops && whole.includes(DROPPED_STEP),
  };
}

export function useTieSummary(form: RuleForm): string {
  const tieBreakOn = useWatch({ control: form.control, name: 'tieBreakOn' });
  const { names, order } = useTieSteps(form);
  const steps = order.map((step) => names.get(step)?.toLowerCase());
  return tieBreakOn && steps.length > 0 ? `By ${steps.join(', ')}` : 'Equal totals share a place';
}

export function TieOrder({ form }: RuleSectionProps) {
  const { field } = useController({ control: form.control, name: 'tieBreakOrder' });
  const { names, order, hidesDropped } = useTieSteps(form);
  // The hidden step stays in the order, for when a card is dropped again.
  const onChange = (next: string[]) =>
    field.onChange(hidesDropped ? withStepBefore(next, DROPPED_STEP, [DRAW_STEP]) : next);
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
