import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { ruleDraftSchema } from '../../contest/rules/ruleDraft';
import type { RuleSet } from '../../contest/types';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { RuleBody, type RuleBodyProps } from './RuleBody';
import { SaveAsSheet } from './SaveAsSheet';
import type { RuleSectionProps } from './useRuleForm';

interface RuleEditorProps extends RuleBodyProps {
  readonly title?: string;
  readonly subtitle: string;
  readonly onDelete?: () => void;
  /** Says whether the rules were saved. Absent for a preset, which can only be saved under a new name. */
  readonly onSave?: (rules: RuleSet) => boolean | Promise<boolean>;
  /** What follows "Save as rule set". Absent for a scorecard, which is only a part of one. */
  readonly onCopied?: (copy: RuleSet, leave: () => void) => void;
}

/** A refusal is repeated beside Save, since its field may be out of sight. */
function FirstFault({ form: { control } }: RuleSectionProps) {
  const [issue] = ruleDraftSchema.safeParse(useWatch({ control })).error?.issues ?? [];
  return issue ? <Note tone="error">{`Not saved. ${issue.message}`}</Note> : null;
}

export function RuleEditor({ title = 'Rules', subtitle, onDelete, onSave, onCopied, ...body }: RuleEditorProps) {
  const attempt = useAttempt();
  const { control, handleSubmit } = body.form;
  const { isDirty, isSubmitted } = useFormState({ control });
  const [copying, setCopying] = useState<RuleSet | null>(null);
  const leave = useGuardedExit(isDirty);
  const save = handleSubmit((rules) => attempt(async () => (await onSave?.(rules)) && leave()));

  const footer = (
    <>
      {isSubmitted && <FirstFault form={body.form} />}
      <ButtonRow>
        {onCopied && (
          <Button
            tone={onSave ? 'tonal' : 'primary'}
            label="Save as rule set"
            className="grow"
            onPress={handleSubmit(setCopying)}
          />
        )}
        {onSave && <Button label="Save" className="grow" onPress={save} />}
      </ButtonRow>
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      help="rules"
      scroll={false}
      actions={
        onDelete && (
          <IconButton icon="delete-outline" label="Delete rule set" onPress={() => attempt(onDelete) && leave()} />
        )
      }
      footer={footer}
    >
      <RuleBody {...body} />
      {copying && (
        <SaveAsSheet rules={copying} onClose={() => setCopying(null)} onSaved={(copy) => onCopied?.(copy, leave)} />
      )}
    </Screen>
  );
}
