import { useState } from 'react';

import { Note } from '../../components/Note';
import { PickerSheet } from '../../components/PickerSheet';
import { Row } from '../../components/Row';
import { scoringHasStarted } from '../../contest/progress';
import { draftOf } from '../../contest/ruleDraft';
import { asModified, changeRules } from '../../contest/ruleEdits';
import { scoresAlike } from '../../contest/rules';
import { summariseRules } from '../../contest/ruleWording';
import type { Contest, RuleSet } from '../../contest/types';
import { useContest } from '../../hooks/useContest';
import { describeEffect, effectOfRules } from '../../scoring/ruleChange';
import { editContest } from '../../stores/contests';
import { confirm } from '../../stores/prompts';
import { useRuleSets } from '../../stores/ruleSets';
import { RuleEditor } from './RuleEditor';
import { useRuleForm } from './useRuleForm';

async function applyRules(contest: Contest, rules: RuleSet): Promise<boolean> {
  // A final contest is refused by the edit itself, so it is not asked first.
  if (scoringHasStarted(contest) && !contest.finalized && !scoresAlike(contest.rules, rules)) {
    const message = describeEffect(effectOfRules(contest, rules));
    if (!(await confirm({ title: 'Change the rules?', message, confirmLabel: 'Change rules' }))) return false;
  }
  editContest((current) => changeRules(current, rules));
  return true;
}

/** The open contest's own copy of its rules. */
export function ContestRules() {
  const contest = useContest();
  const ruleSets = useRuleSets();
  const [base, setBase] = useState(contest.rules);
  const [picking, setPicking] = useState(false);
  const form = useRuleForm(contest.rules);
  const load = (rules: RuleSet) => {
    setBase(rules);
    form.reset(draftOf(rules), { keepDefaultValues: true });
  };
  return (
    <RuleEditor
      staysAfterCopy
      form={form}
      subtitle={contest.name}
      onSave={(rules) => applyRules(contest, asModified(base, rules))}
    >
      {scoringHasStarted(contest) && (
        <Note tone="warning">
          {contest.finalized
            ? 'This contest is final. Only “Show tie method in report” can change until you reopen it.'
            : 'Scoring has started. A change that can move a place asks first.'}
        </Note>
      )}
      <Row icon="rule" title={base.name} detail="Start from another rule set" onPress={() => setPicking(true)} />
      {picking && (
        <PickerSheet
          title="Start from a rule set"
          options={ruleSets.map((rules) => ({ value: rules, label: rules.name, detail: summariseRules(rules) }))}
          onPick={load}
          onClose={() => setPicking(false)}
        />
      )}
    </RuleEditor>
  );
}
