import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MoveButtons } from '../../components/MoveButtons';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { checkLimit } from '../../contest/limits';
import { scoringHasStarted } from '../../contest/progress';
import { CATEGORY_LOCK_NOTICE, moveCategory } from '../../contest/setup/categoryEdits';
import { entrantsOf } from '../../contest/setup/entrants';
import type { Category, Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { editContest } from '../../stores/contests/contests';

function describeCategory(contest: Contest, { id, countsForOverall }: Category): string {
  const role = countsForOverall ? 'Counts overall' : 'Side category';
  const entrants = entrantsOf(contest, id).length;
  return entrants < contest.teams.length ? `${role} · ${entrants} of ${contest.teams.length} teams` : role;
}

export function CategoriesTab() {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const contest = useContest();
  const { categories } = contest;
  const locked = contest.finalized || scoringHasStarted(contest);
  const add = () => attempt(() => checkLimit('categories', categories.length + 1)) && navigation.navigate('Category');
  return (
    <Page footer={!locked && <Button icon="add" label="Add category" onPress={add} />}>
      {categories.length === 0 && (
        <EmptyState icon="category" title="No categories" message="Add one for each turn-in, in running order." />
      )}
      <View className="gap-2">
        {categories.map((category, index) => (
          <Row
            key={category.id}
            title={category.name}
            detail={describeCategory(contest, category)}
            onPress={contest.finalized ? undefined : () => navigation.navigate('Category', { categoryId: category.id })}
            action={
              !locked && (
                <MoveButtons
                  name={category.name}
                  index={index}
                  count={categories.length}
                  onMove={(by) => attempt(() => editContest((current) => moveCategory(current, index, by)))}
                />
              )
            }
          />
        ))}
      </View>
      {!contest.finalized && (
        <Note>
          {locked
            ? 'Scoring has started, so the categories are locked. You can still change which teams enter.'
            : CATEGORY_LOCK_NOTICE}
        </Note>
      )}
    </Page>
  );
}
