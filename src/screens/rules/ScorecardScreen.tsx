import { useState } from 'react';

import { Note } from '../../components/Note';
import { categoryOf, rulesOf } from '../../contest/lookup';
import { categoryProgress } from '../../contest/progress';
import { draftOf } from '../../contest/rules/ruleDraft';
import { scorecardOf } from '../../contest/rules/rules';
import { CONTEST_RULES } from '../../contest/rules/ruleWording';
import type { RuleSet } from '../../contest/types';
import { useContestOnArrival } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { askToChangeScorecard } from '../../stores/rules/ruleChange';
import { useRuleSets } from '../../stores/rules/ruleSets';
import { RuleEditor } from './RuleEditor';
import { StartFromRow } from './StartFromRow';
import { TieOrder } from './TieSection';
import { useCardDecisions } from './useCardDecisions';
import { useRuleForm } from './useRuleForm';

function adviseOn(seats: number, judges: number): string | undefined {
  if (judges < seats) return `Any ${judges} of a table’s ${seats} judges may score a box.`;
  return judges > seats
    ? `Each table needs ${judges} seats for this category. The others use the first ${seats}.`
    : undefined;
}

/** One category's own criteria, scale, judges and tie order. */
export function ScorecardScreen({ route: { params } }: RouteProps<'Scorecard'>) {
  const { categoryId } = params;
  const contest = useContestOnArrival();
  const category = categoryOf(contest, categoryId);
  const shared = { ...contest.rules, name: CONTEST_RULES };
  const choices = [shared, ...useRuleSets()];
  const [base, setBase] = useState<RuleSet>(
    category.scorecard ? { ...shared, name: 'Own scorecard', preset: 'custom' } : shared,
  );
  const form = useRuleForm(draftOf(rulesOf(contest, params), []));
  const { decide, sheet } = useCardDecisions(contest, categoryId);

  const load = (rules: RuleSet) => {
    setBase(rules);
    form.reset(draftOf({ ...contest.rules, ...scorecardOf(rules) }, []), { keepDefaultValues: true });
  };
  async function save(rules: RuleSet) {
    const decisions = await decide(rules);
    return decisions !== undefined && askToChangeScorecard(categoryId, rules, decisions);
  }

  return (
    <RuleEditor
      form={form}
      title="Scorecard"
      subtitle={category.name}
      adviseOn={(judges) => adviseOn(contest.rules.judgesPerEntry, judges)}
      ties={contest.rules.tieBreakOn ? <TieOrder form={form} /> : <Note>Tie-break is off in the contest’s rules.</Note>}
      onSave={save}
    >
      {categoryProgress(contest, categoryId).stored > 0 && (
        <Note tone="warning">This category has cards, so a change asks first.</Note>
      )}
      <StartFromRow base={base} choices={choices} onPick={load} />
      {sheet}
    </RuleEditor>
  );
}
