import { type PropsWithChildren, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormField } from '../../components/FormField';
import { FormToggle } from '../../components/FormToggle';
import { IconButton } from '../../components/IconButton';
import { PresetNotice } from '../../components/PresetNotice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { RuleSet } from '../../contest/types';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { CriteriaSection } from './CriteriaSection';
import { DefaultCategoriesSection } from './DefaultCategoriesSection';
import { RuleVerdict } from './RuleVerdict';
import { SaveAsSheet } from './SaveAsSheet';
import { ScaleSection } from './ScaleSection';
import { TieSection } from './TieSection';
import type { RuleSectionProps } from './useRuleForm';

interface RuleEditorProps extends RuleSectionProps, PropsWithChildren {
  readonly subtitle: string;
  readonly onDelete?: () => void;
  /** Says whether the rules were saved. Absent for a preset, which can only be saved under a new name. */
  readonly onSave?: (rules: RuleSet) => boolean | Promise<boolean>;
  /** A contest's editor stays open after "Save as rule set", since the contest has not taken the rules yet. */
  readonly staysAfterCopy?: boolean;
}

export function RuleEditor({ form, subtitle, onDelete, onSave, staysAfterCopy = false, children }: RuleEditorProps) {
  const attempt = useAttempt();
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const preset = useWatch({ control, name: 'preset' });
  const [copying, setCopying] = useState<RuleSet | null>(null);
  const leave = useGuardedExit(isDirty);
  const save = handleSubmit((rules) => attempt(async () => (await onSave?.(rules)) && leave()));

  const footer = (
    <>
      <RuleVerdict form={form} />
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
    <Screen
      title="Rules"
      subtitle={subtitle}
      help="rules"
      actions={
        onDelete && (
          <IconButton icon="delete-outline" label="Delete rule set" onPress={() => attempt(onDelete) && leave()} />
        )
      }
      footer={footer}
    >
      {children}
      <PresetNotice preset={preset} />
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
