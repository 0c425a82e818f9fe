import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { findById, takesVotes } from '../../contest/lookup';
import { scoringHasStarted } from '../../contest/progress';
import { describeHeld, removeCategory } from '../../contest/setup/categoryEdits';
import { categoryDraft, type FilledCategory, saveCategory } from '../../contest/setup/categoryForm';
import type { Edit } from '../../contest/types';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { editContext } from '../../services/editContext';
import { currentContest } from '../../stores/contests/contests';
import { editNotingPrizes } from '../../stores/rules/setupEdit';
import { CategoryFields } from './CategoryFields';
import { EntrantList } from './EntrantList';
import { useCategoryForm } from './useCategoryForm';

function store(filled: FilledCategory): void {
  const { category } = filled;
  const old = findById(currentContest().categories, category.id);
  const edit: Edit = (current) => saveCategory(current, filled);
  if (!old || takesVotes(old) === takesVotes(category)) return editNotingPrizes(edit);
  const held = describeHeld(currentContest(), category.id);
  const outcome = `${category.name} now ${takesVotes(category) ? 'takes votes' : 'is judged'}`;
  editNotingPrizes(edit, held ? `${outcome}, without its ${held}` : outcome);
}

export function CategoryScreen({ route }: RouteProps<'Category'>) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const contest = useContest();
  const [id] = useState(() => route.params?.categoryId ?? editContext().newId());
  const category = findById(contest.categories, id);
  const form = useCategoryForm(contest, id);
  const { control, handleSubmit, formState } = form;
  const [votes, countsForOverall] = useWatch({ control, name: ['takesVotes', 'countsForOverall'] });
  const leave = useGuardedExit(formState.isDirty);

  const save = handleSubmit((filled) => attempt(() => store(filled)) && leave());
  // The scorecard belongs to a stored category, so what has been filled in is saved on the way there.
  const openScorecard = handleSubmit((filled) => {
    if (formState.isDirty && !attempt(() => store(filled))) return;
    form.reset(categoryDraft(currentContest(), id));
    navigation.navigate('Scorecard', { categoryId: id });
  });
  const remove = (name: string) => {
    const held = describeHeld(contest, id);
    const message = held ? `${name} removed, with its ${held}` : `${name} removed`;
    if (attempt(() => editNotingPrizes((current) => removeCategory(current, id), message))) leave();
  };

  return (
    <Screen
      title={category?.name ?? 'Add category'}
      help="categories"
      scroll={false}
      actions={
        category &&
        !scoringHasStarted(contest) && (
          <IconButton icon="delete-outline" label="Remove category" onPress={() => remove(category.name)} />
        )
      }
      footer={<Button label="Save" onPress={save} />}
    >
      <Controller
        control={control}
        name="entrants"
        render={({ field }) => (
          <EntrantList
            contest={contest}
            categoryId={id}
            countsForOverall={countsForOverall && !votes}
            entrants={field.value}
            onChange={field.onChange}
          >
            <CategoryFields form={form} contest={contest} isNew={!category} onOpenScorecard={openScorecard} />
          </EntrantList>
        )}
      />
    </Screen>
  );
}
