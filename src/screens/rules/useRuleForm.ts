import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { draftOf, ruleDraftSchema } from '../../contest/rules/ruleDraft';
import type { RuleSet } from '../../contest/types';

export function useRuleForm(rules: RuleSet) {
  const form = useForm({ defaultValues: draftOf(rules), resolver: zodResolver(ruleDraftSchema) });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;
  // One field can mend another's error, as more judges do for drop-lowest, so a change checks them all.
  useEffect(() => {
    if (isSubmitted) return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);
  return form;
}

export type RuleForm = ReturnType<typeof useRuleForm>;

export interface RuleSectionProps {
  readonly form: RuleForm;
}
