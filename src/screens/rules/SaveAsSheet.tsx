import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { withKeys } from '../../contest/rules/criterionKeys';
import { ruleSetNameField } from '../../contest/rules/ruleDraft';
import type { RuleSet } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { editContext } from '../../services/editContext';
import { notify } from '../../stores/prompts';
import { saveRuleSet, useRuleSets } from '../../stores/rules/ruleSets';

interface SaveAsSheetProps {
  readonly rules: RuleSet;
  readonly onClose: () => void;
  readonly onSaved?: (copy: RuleSet) => void;
}

export function SaveAsSheet({ rules, onClose, onSaved }: SaveAsSheetProps) {
  const attempt = useAttempt();
  const schema = z.object({ name: ruleSetNameField(useRuleSets()) });
  const { control, handleSubmit } = useForm({ defaultValues: { name: '' }, resolver: zodResolver(schema) });
  const save = handleSubmit(({ name }) => {
    const copy: RuleSet = { ...withKeys(rules), id: editContext().newId(), preset: 'custom', name };
    if (!attempt(() => saveRuleSet(copy))) return;
    onClose();
    onSaved?.(copy);
    notify({ message: `${name} saved` });
  });
  return (
    <Sheet tall title="Save as rule set" onClose={onClose}>
      <View className="gap-4 px-4">
        <FormField
          control={control}
          name="name"
          label="Rule set name"
          hint="It is offered whenever you create a contest."
          autoCapitalize="words"
          onSubmitEditing={save}
        />
        <Button label="Save rule set" onPress={save} />
      </View>
    </Sheet>
  );
}
