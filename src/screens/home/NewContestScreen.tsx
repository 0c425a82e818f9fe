import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { calendarDateOf } from '../../contest/calendarDate';
import { withKeys } from '../../contest/criterionKeys';
import { newContest } from '../../contest/newContest';
import { createContest } from '../../stores/contests';
import { useDefaultRuleSet, useRuleSet, watchNewRuleSets } from '../../stores/ruleSets';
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
