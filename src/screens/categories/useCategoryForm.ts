import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { textOf } from '../../contest/differences';
import { findById } from '../../contest/lookup';
import { categoryDraft, categoryFormSchema } from '../../contest/setup/categoryForm';
import type { Contest } from '../../contest/types';

export function useCategoryForm(contest: Contest, categoryId: string) {
  const form = useForm({
    defaultValues: categoryDraft(contest, categoryId),
    resolver: zodResolver(categoryFormSchema(contest, categoryId)),
  });
  const { getValues, reset } = form;
  const scorecard = findById(contest.categories, categoryId)?.scorecard ?? null;
  // The scorecard is saved on a screen of its own, and an Undo of that can come at any time.
  useEffect(() => {
    if (textOf(getValues('scorecard')) !== textOf(scorecard)) reset({ ...getValues(), scorecard });
  }, [scorecard, getValues, reset]);
  return form;
}

export type CategoryForm = ReturnType<typeof useCategoryForm>;
