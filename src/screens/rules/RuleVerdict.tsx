import { useFormState, useWatch } from 'react-hook-form';

import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { formatPoints } from '../../contest/points';
import { ruleDraftSchema } from '../../contest/rules/ruleDraft';
import { perfectScore } from '../../scoring/entryScore';
import type { RuleSectionProps } from './useRuleForm';

/** The perfect score as the rules are typed. A refusal is repeated here, since its field may be out of sight. */
export function RuleVerdict({ form: { control } }: RuleSectionProps) {
  const { isSubmitted } = useFormState({ control });
  const { data: rules, error } = ruleDraftSchema.safeParse(useWatch({ control }));
  const [issue] = error?.issues ?? [];
  if (issue && isSubmitted) return <Note tone="error">{`Not saved. ${issue.message}`}</Note>;
  return (
    <Text variant="label" color="muted" className="text-center">
      {`Perfect score: ${rules ? formatPoints(perfectScore(rules)) : '–'}`}
    </Text>
  );
}
