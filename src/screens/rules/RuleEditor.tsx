import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormField } from '../../components/FormField';
import { FormToggle } from '../../components/FormToggle';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatPoints } from '../../contest/points';
import { RULEBOOK_NOTICE } from '../../contest/presets';
import { ruleDraftSchema } from '../../contest/ruleDraft';
import type { RuleSet } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { perfectScore } from '../../scoring/entryScore';
import { CriteriaSection } from './CriteriaSection';
import { DefaultCategoriesSection } from './DefaultCategoriesSection';
import { SaveAsSheet } from './SaveAsSheet';
import { ScaleSection } from './ScaleSection';
import { TieSection } from './TieSection';
import type { RuleSectionProps } from './useRuleForm';

interface RuleEditorProps extends RuleSectionProps, PropsWithChildren {
  readonly subtitle: string;
  readonly actions?: ReactNode;
  /** Says whether the rules were saved. Absent for a preset, which can only be saved under a new name. */
  readonly onSave?: (rules: RuleSet) => boolean | Promise<boolean>;
  /** A contest's editor stays open after "Save as rule set", since the contest has not taken the rules yet. */
  readonly staysAfterCopy?: boolean;
}

export function RuleEditor({ form, subtitle, actions, onSave, staysAfterCopy = false, children }: RuleEditorProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { control, handleSubmit } = form;
  const { isDirty, errors } = useFormState({ control });
  const preset = useWatch({ control, name: 'preset' });
  const [copying, setCopying] = useState<RuleSet | null>(null);
  const release = useDiscardGuard(isDirty);
  const leave = () => {
    release();
    navigation.goBack();
  };
  const save = handleSubmit((rules) => attempt(async () => (await onSave?.(rules)) && leave()));

  const footer = (
    <>
      {Object.keys(errors).length > 0 ? (
        <Note tone="error">Fix the marked fields to save.</Note>
      ) : (
        <PerfectScore form={form} />
      )}
      <ButtonRow>
        <Button
          tone={onSave ? 'tonal' : 'primary'}
          label="Save as rule set"
          className="grow"
          onPress={handleSubmit(setCopying)}
        />
        {onSave && <Button label="Save" className="grow" onPress={save} />}
      </ButtonRow>
    </>
  );
  return (
    <Screen title="Rules" subtitle={subtitle} help="rules" actions={actions} footer={footer}>
      {children}
      {preset === 'pnw' && <Note tone="warning">{RULEBOOK_NOTICE}</Note>}
      <ScaleSection form={form} />
      <CriteriaSection form={form} />
      <Section title="Judging">
        <FormField control={control} name="judgesPerEntry" label="Judges per entry" inputMode="numeric" />
        <FormToggle
          control={control}
          name="dropLowest"
          title="Drop lowest"
          detail="The card with the lowest total does not count"
        />
      </Section>
      <TieSection form={form} />
      <DefaultCategoriesSection form={form} />
      {copying && (
        <SaveAsSheet rules={copying} onClose={() => setCopying(null)} onSaved={staysAfterCopy ? undefined : leave} />
      )}
    </Screen>
  );
}

function PerfectScore({ form: { control } }: RuleSectionProps) {
  const rules = ruleDraftSchema.safeParse(useWatch({ control })).data;
  return (
    <Text variant="label" color="muted" className="text-center">
      {`Perfect score: ${rules ? formatPoints(perfectScore(rules)) : '–'}`}
    </Text>
  );
}
