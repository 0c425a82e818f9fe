import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { withKeys } from '../../contest/rules/criterionKeys';
import { newContest } from '../../contest/setup/newContest';
import { createContest } from '../../stores/contests/contests';
import { useDefaultRuleSet, useRuleSet, watchNewRuleSets } from '../../stores/rules/ruleSets';
import { calendarDateOf } from '../../text/calendarDate';
import { ContestForm } from './ContestForm';
import { RuleSetChoice } from './RuleSetChoice';

export function NewContestScreen() {
  const navigation = useNavigation();
  const [ruleSetId, setRuleSetId] = useState(useDefaultRuleSet().id);
  const rules = useRuleSet(ruleSetId);
  // Rules that are saved from here are meant for this contest.
  useEffect(() => watchNewRuleSets(setRuleSetId), []);
  return (
    <ContestForm
      title="New contest"
      submitLabel="Create contest"
      initial={{ name: '', date: calendarDateOf(new Date()) }}
      onSubmit={(values) => createContest((context) => newContest({ ...values, rules: withKeys(rules) }, context))}
      onDone={() => navigation.dispatch(StackActions.replace('Hub'))}
    >
      <RuleSetChoice chosen={rules} onChoose={setRuleSetId} />
    </ContestForm>
  );
}
