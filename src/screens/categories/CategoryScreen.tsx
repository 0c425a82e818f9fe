import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormToggle } from '../../components/FormToggle';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { findById } from '../../contest/lookup';
import { scoringHasStarted } from '../../contest/progress';
import { removeCategory } from '../../contest/setup/categoryEdits';
import { categoryDraft, categoryFormSchema, saveCategory } from '../../contest/setup/categoryForm';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { useContestOnArrival } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { editContext } from '../../services/editContext';
import { editContest, editContestWithUndo } from '../../stores/contests/contests';
import { EntrantList } from './EntrantList';

export function CategoryScreen({ route }: RouteProps<'Category'>) {
  const attempt = useAttempt();
  const contest = useContestOnArrival();
  const [id] = useState(() => route.params?.categoryId ?? editContext().newId());
  const category = findById(contest.categories, id);
  const locked = scoringHasStarted(contest);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: categoryDraft(contest, id),
    resolver: zodResolver(categoryFormSchema(contest, id)),
  });
  const leave = useGuardedExit(formState.isDirty);
  const leaveAfter = (action: () => void) => attempt(action) && leave();
  const save = handleSubmit((filled) => leaveAfter(() => editContest((current) => saveCategory(current, filled))));
  const remove = (name: string) =>
    leaveAfter(() => editContestWithUndo(`${name} removed`, (current) => removeCategory(current, id)));

  const fields = (
    <>
      <FormField control={control} name="name" label="Category name" autoCapitalize="words" autoFocus={!category} />
      <FormToggle
        control={control}
        name="countsForOverall"
        title="Counts overall"
        detail="Its scores count toward Grand Champion"
      />
    </>
  );
  return (
    <Screen
      title={category?.name ?? 'Add category'}
      help="categories"
      scroll={false}
      actions={
        category &&
        !locked && <IconButton icon="delete-outline" label="Remove category" onPress={() => remove(category.name)} />
      }
      footer={<Button label="Save" onPress={save} />}
    >
      <Controller
        control={control}
        name="entrants"
        render={({ field }) => (
          <EntrantList contest={contest} categoryId={id} entrants={field.value} onChange={field.onChange}>
            {!locked && fields}
          </EntrantList>
        )}
      />
    </Screen>
  );
}
