import { useState } from 'react';

import { FormField } from '../../components/FormField';
import { Note } from '../../components/Note';
import { scoringHasStarted } from '../../contest/progress';
import { cookedIn, cookedUnder, draftOf } from '../../contest/rules/ruleDraft';
import { asModified } from '../../contest/rules/ruleEdits';
import { withOwnScorecards } from '../../contest/rules/ruleWording';
import type { Contest, RuleSet } from '../../contest/types';
import { editContext } from '../../services/editContext';
import { askToChangeRules } from '../../stores/rules/ruleChange';
import { useRuleSets } from '../../stores/rules/ruleSets';
import { CookedSection } from './CookedSection';
import { RuleEditor } from './RuleEditor';
import { StartFromRow } from './StartFromRow';
import { TieSection } from './TieSection';
import { useCardDecisions } from './useCardDecisions';
import { useRuleForm } from './useRuleForm';

function describeLock({ categories }: Contest): string {
  const own = withOwnScorecards(categories);
  const apart = own && ` The scorecard for ${own} is on the Categories tab.`;
  return `Scoring has started, so a change asks first, and the categories are locked.${apart}`;
}

/** The open contest's own copy of its rules, and what is cooked in it. */
export function ContestRules({ contest }: { readonly contest: Contest }) {
  const ruleSets = useRuleSets();
  const [base, setBase] = useState(contest.rules);
  const form = useRuleForm(draftOf(contest.rules, cookedIn(contest.categories)));
  const { decide, sheet } = useCardDecisions(contest, null);
  const locked = scoringHasStarted(contest);

  const load = (rules: RuleSet) => {
    const cooked = form.getValues('defaultCategories');
    setBase(rules);
    form.reset(draftOf(rules, locked ? cooked : cookedUnder(rules, cooked)), { keepDefaultValues: true });
  };
  // The editor stays open, since the contest has not taken the rules yet. It takes their new name with them.
  const takeName = (copy: RuleSet) => {
    const { id, name, preset } = copy;
    setBase(copy);
    form.reset({ ...form.getValues(), id, name, preset }, { keepDefaultValues: true });
  };

  async function save(edited: RuleSet) {
    const rules = asModified(base, locked ? { ...edited, defaultCategories: contest.rules.defaultCategories } : edited);
    const ids = form.getValues('defaultCategories').map(({ categoryId }) => categoryId);
    const categories = edited.defaultCategories.map((each, index) => ({
      ...each,
      id: ids[index] ?? editContext().newId(),
    }));
    const decisions = await decide(rules);
    return decisions !== undefined && askToChangeRules(rules, decisions, locked ? undefined : categories);
  }

  const ties = (
    <>
      <TieSection form={form} />
      <FormField control={form.control} name="name" label="Name of these rules" />
    </>
  );
  return (
    <RuleEditor form={form} subtitle={contest.name} ties={ties} onSave={save} onCopied={takeName}>
      {locked && <Note tone="warning">{describeLock(contest)}</Note>}
      <StartFromRow base={base} choices={ruleSets} onPick={load} />
      {!locked && <CookedSection form={form} />}
      {sheet}
    </RuleEditor>
  );
}
