import { FieldSheet } from '../../components/FieldSheet';
import { withKeys } from '../../contest/rules/criterionKeys';
import { ruleSetNameField } from '../../contest/rules/ruleDraft';
import type { RuleSet } from '../../contest/types';
import { editContext } from '../../services/editContext';
import { notify } from '../../stores/prompts';
import { saveRuleSet, useRuleSets } from '../../stores/rules/ruleSets';

interface SaveAsSheetProps {
  readonly rules: RuleSet;
  readonly onClose: () => void;
  readonly onSaved?: (copy: RuleSet) => void;
}

export function SaveAsSheet({ rules, onClose, onSaved }: SaveAsSheetProps) {
  const schema = ruleSetNameField(useRuleSets());
  const save = (name: string) => {
    const copy: RuleSet = { ...withKeys(rules), id: editContext().newId(), preset: 'custom', name };
    saveRuleSet(copy);
    onSaved?.(copy);
    notify({ message: `${name} saved` });
  };

  return (
    <FieldSheet
      title="Save as rule set"
      label="Rule set name"
      hint="It is offered whenever you create a contest."
      autoFocus
      autoCapitalize="words"
      schema={schema}
      confirmLabel="Save rule set"
      onConfirm={save}
      onClose={onClose}
    />
  );
}
