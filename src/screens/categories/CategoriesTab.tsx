import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { MoveButtons } from '../../components/MoveButtons';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { checkLimit } from '../../contest/limits';
import { takesVotes } from '../../contest/lookup';
import { scoringHasStarted } from '../../contest/progress';
import { CATEGORY_LOCK_NOTICE, moveCategory } from '../../contest/setup/categoryEdits';
import { entrantsOf } from '../../contest/setup/entrants';
import { hasDivisions } from '../../contest/teams/divisions';
import type { Category, Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { isFinished } from '../../scoring/standings';
import { deviceLocale } from '../../services/locale';
import { editContest } from '../../stores/contests/contests';
import { localTimeOf } from '../../text/calendarDate';
import { formatClock } from '../../text/clock';

function describeCategory(contest: Contest, category: Category): string {
  const { id, countsForOverall, scorecard, acrossDivisions, turnIn } = category;
  const entrants = entrantsOf(contest, id).length;
  return [
    takesVotes(category) ? 'Votes' : countsForOverall ? 'Counts overall' : 'Side category',
    scorecard && 'own scorecard',
    acrossDivisions && hasDivisions(contest) && 'across divisions',
    entrants < contest.teams.length && `${entrants} of ${contest.teams.length} teams`,
    turnIn && formatClock(localTimeOf(turnIn.time), deviceLocale),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function CategoriesTab() {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const contest = useContest();
  const { categories } = contest;
  const locked = contest.finalized || scoringHasStarted(contest);
  const add = () => attempt(() => checkLimit('categories', categories.length + 1)) && navigation.navigate('Category');
  const actionOn = ({ id: categoryId, name }: Category, index: number) => {
    const hasPlaces = isFinished(contest, categoryId) && entrantsOf(contest, categoryId).length > 0;
    const move = (by: -1 | 1) => attempt(() => editContest((current) => moveCategory(current, index, by)));
    const showPlaces = () => navigation.navigate('CategoryPlaces', { categoryId });
    if (locked && !hasPlaces) return undefined;
    return (
      <>
        {hasPlaces && <Chip label="Places" aria-label={`Places in ${name}`} className="mr-1" onPress={showPlaces} />}
        {!locked && <MoveButtons name={name} index={index} count={categories.length} onMove={move} />}
      </>
    );
  };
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
            action={actionOn(category, index)}
          />
        ))}
      </View>
      {!contest.finalized && (
        <Note>
          {locked
            ? 'Scoring has started, so the categories are locked. You can still change a scorecard, a turn-in time and which teams enter.'
            : CATEGORY_LOCK_NOTICE}
        </Note>
      )}
    </Page>
  );
}
