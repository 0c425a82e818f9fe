import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { previewOf, type RuleDraft, ruleDraftSchema } from '../../contest/rules/ruleDraft';
import { sampleUnder } from '../../scoring/sampleCard';

export function useRuleForm(draft: RuleDraft) {
  const form = useForm({ defaultValues: draft, resolver: zodResolver(ruleDraftSchema) });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;
  // One field can mend another's error, as a smaller step does for the highest score, so a change checks them all.
  useEffect(() => {
    if (isSubmitted) return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);
  return form;
}

export type RuleForm = ReturnType<typeof useRuleForm>;

export interface RuleSectionProps {
  readonly form: RuleForm;
}

/** The draft as it is typed, with its sample card whenever it can be scored. */
export function useLiveDraft({ control }: RuleForm) {
  const draft = useWatch({ control }) as RuleDraft;
  const rules = previewOf(draft);
  return { draft, sample: rules && sampleUnder(rules) };
}
