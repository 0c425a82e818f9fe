import { useState } from 'react';

import { Note } from '../../components/Note';
import { PickerSheet } from '../../components/PickerSheet';
import { Row } from '../../components/Row';
import { scoringHasStarted } from '../../contest/progress';
import { draftOf } from '../../contest/rules/ruleDraft';
import { asModified } from '../../contest/rules/ruleEdits';
import { summariseRules } from '../../contest/rules/ruleWording';
import type { Contest, RuleSet } from '../../contest/types';
import { askToChangeRules, type CardDecisions, needsDecisions } from '../../stores/rules/ruleChange';
import { useRuleSets } from '../../stores/rules/ruleSets';
import { RuleEditor } from './RuleEditor';
import { SavedCardsSheet } from './SavedCardsSheet';
import { useRuleForm } from './useRuleForm';

interface Deciding {
  readonly rules: RuleSet;
  readonly settle: (decisions: CardDecisions | undefined) => void;
}

/** The open contest's own copy of its rules. */
export function ContestRules({ contest }: { readonly contest: Contest }) {
  const ruleSets = useRuleSets();
  const [base, setBase] = useState(contest.rules);
  const [picking, setPicking] = useState(false);
  const [deciding, setDeciding] = useState<Deciding>();
  const form = useRuleForm(contest.rules);
  const load = (rules: RuleSet) => {
    setBase(rules);
    form.reset(draftOf(rules), { keepDefaultValues: true });
  };

  async function save(edited: RuleSet) {
    const rules = asModified(base, edited);
    if (!needsDecisions(contest, rules)) return askToChangeRules(rules);
    const decisions = await new Promise<CardDecisions | undefined>((settle) => setDeciding({ rules, settle }));
    setDeciding(undefined);
    return decisions !== undefined && askToChangeRules(rules, decisions);
  }

  return (
    <RuleEditor staysAfterCopy form={form} subtitle={contest.name} onSave={save}>
      {scoringHasStarted(contest) && <Note tone="warning">Scoring has started, so a change asks first.</Note>}
      <Row icon="rule" title={base.name} detail="Start from another rule set" onPress={() => setPicking(true)} />
      {picking && (
        <PickerSheet
          title="Start from a rule set"
          options={ruleSets.map((rules) => ({ value: rules, label: rules.name, detail: summariseRules(rules) }))}
          onPick={load}
          onClose={() => setPicking(false)}
        />
      )}
      {deciding && <SavedCardsSheet contest={contest} rules={deciding.rules} onDone={deciding.settle} />}
    </RuleEditor>
  );
}
