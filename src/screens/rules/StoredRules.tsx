import { useState } from 'react';

import { FormField } from '../../components/FormField';
import { Note } from '../../components/Note';
import { withKeys } from '../../contest/rules/criterionKeys';
import { ruleSetNameField } from '../../contest/rules/ruleDraft';
import type { RuleSet } from '../../contest/types';
import { deleteRuleSet, saveRuleSet, useRuleSet, useRuleSets } from '../../stores/rules/ruleSets';
import { RuleEditor } from './RuleEditor';
import { useRuleForm } from './useRuleForm';

/** A preset or a saved rule set, apart from any contest. */
export function StoredRules({ ruleSetId }: { readonly ruleSetId: string }) {
  const [stored] = useState(useRuleSet(ruleSetId));
  const others = useRuleSets().filter(({ id }) => id !== ruleSetId);
  const form = useRuleForm(stored);
  if (stored.preset !== 'custom') {
    return (
      <RuleEditor form={form} subtitle={stored.name}>
        <Note>A preset stays as it is. Change what you need, and save it as a rule set of your own.</Note>
      </RuleEditor>
    );
  }

  const save = (rules: RuleSet) => {
    const [issue] = ruleSetNameField(others).safeParse(rules.name).error?.issues ?? [];
    if (issue) form.setError('name', { message: issue.message }, { shouldFocus: true });
    else saveRuleSet(withKeys(rules));
    return !issue;
  };
  return (
    <RuleEditor form={form} subtitle={stored.name} onSave={save} onDelete={() => deleteRuleSet(stored)}>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        hint="Contests that already use it keep their own copy."
      />
    </RuleEditor>
  );
}
