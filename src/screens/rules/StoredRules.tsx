import { useState } from 'react';

import { FormField } from '../../components/FormField';
import { Note } from '../../components/Note';
import { PresetNotice } from '../../components/PresetNotice';
import { sameName } from '../../contest/fields';
import { withKeys } from '../../contest/rules/criterionKeys';
import { isBuiltIn } from '../../contest/rules/presets';
import { draftOf, ruleSetNameField } from '../../contest/rules/ruleDraft';
import type { RuleSet } from '../../contest/types';
import { deleteRuleSet, saveRuleSet, useRuleSet, useRuleSets } from '../../stores/rules/ruleSets';
import { CookedSection } from './CookedSection';
import { RuleEditor } from './RuleEditor';
import { TieSection } from './TieSection';
import { useRuleForm } from './useRuleForm';

/** A preset or a saved rule set, apart from any contest. */
export function StoredRules({ ruleSetId }: { readonly ruleSetId: string }) {
  const [stored] = useState(useRuleSet(ruleSetId));
  // It may keep its name, even one that a preset has taken since.
  const others = useRuleSets().filter(({ name }) => !sameName(name, stored.name));
  const form = useRuleForm(draftOf(stored));
  const isPreset = isBuiltIn(stored);

  const save = (rules: RuleSet) => {
    const [issue] = ruleSetNameField(others).safeParse(rules.name).error?.issues ?? [];
    if (issue) form.setError('name', { message: issue.message }, { shouldFocus: true });
    else saveRuleSet(withKeys(rules));
    return !issue;
  };
  return (
    <RuleEditor
      form={form}
      subtitle={stored.name}
      ties={<TieSection form={form} />}
      onCopied={(_copy, leave) => leave()}
      {...(!isPreset && { onSave: save, onDelete: () => deleteRuleSet(stored) })}
    >
      {isPreset ? (
        <Note>A preset stays as it is. Change what you need, and save it as a rule set of your own.</Note>
      ) : (
        <FormField
          control={form.control}
          name="name"
          label="Name"
          hint="Contests that already use it keep their own copy."
        />
      )}
      <PresetNotice preset={stored.preset} />
      <CookedSection form={form} />
      {stored.defaultCategories.some(({ scorecard }) => scorecard) && (
        <Note>A category’s own scorecard is changed in a contest, on its Categories tab.</Note>
      )}
    </RuleEditor>
  );
}
