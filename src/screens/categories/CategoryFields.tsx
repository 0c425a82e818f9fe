import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { FormToggle } from '../../components/FormToggle';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { ToggleRow } from '../../components/ToggleRow';
import { scoringHasStarted } from '../../contest/progress';
import { CONTEST_RULES, describeScorecard } from '../../contest/rules/ruleWording';
import { suggestedCategories } from '../../contest/setup/categoryForm';
import { hasDivisions } from '../../contest/teams/divisions';
import type { Contest } from '../../contest/types';
import { TurnInFields } from './TurnInFields';
import type { CategoryForm } from './useCategoryForm';

const KINDS = [
  { value: false, label: 'Judged' },
  { value: true, label: 'Votes' },
] as const;

interface FieldsProps {
  readonly form: CategoryForm;
  readonly contest: Contest;
  readonly isNew: boolean;
}

/** What locks when scoring starts. */
function Basics({ form: { control, getValues, setValue, reset }, contest, isNew }: FieldsProps) {
  const name = useWatch({ control, name: 'name' });
  const votes = useController({ control, name: 'takesVotes' }).field;
  const overall = useController({ control, name: 'countsForOverall' }).field;
  const suggestions = isNew && name === '' ? suggestedCategories(contest) : [];
  const [sideEntrants, setSideEntrants] = useState<string[]>();
  // A team that stayed out would lose a whole category's points overall. Switching back returns the ticks.
  const countOverall = (counts: boolean) => {
    const entrants = counts ? contest.teams.map(({ id }) => id) : sideEntrants;
    if (counts) setSideEntrants(getValues('entrants'));
    if (entrants) setValue('entrants', entrants, { shouldDirty: true });
    overall.onChange(counts);
  };

  return (
    <>
      <FormField control={control} name="name" label="Category name" autoCapitalize="words" autoFocus={isNew} />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.name}
              label={suggestion.name}
              onPress={() => reset({ ...getValues(), ...suggestion }, { keepDefaultValues: true })}
            />
          ))}
        </View>
      )}
      <Segmented label="Decided by" options={KINDS} value={votes.value} onChange={votes.onChange} />
      {votes.value ? (
        <Note>One number a team, such as tickets or money raised. It never counts toward Grand Champion.</Note>
      ) : (
        <ToggleRow
          title="Counts overall"
          detail="Its scores count toward Grand Champion"
          value={overall.value}
          onChange={countOverall}
        />
      )}
      {hasDivisions(contest) && (votes.value || !overall.value) && (
        <FormToggle
          control={control}
          name="acrossDivisions"
          title="Rank across divisions"
          detail="One set of places for the whole field"
        />
      )}
    </>
  );
}

export function CategoryFields({ onOpenScorecard, ...props }: FieldsProps & { readonly onOpenScorecard: () => void }) {
  const { form, contest } = props;
  const [votes, scorecard] = useWatch({ control: form.control, name: ['takesVotes', 'scorecard'] });
  return (
    <View className="gap-2">
      {!scoringHasStarted(contest) && <Basics {...props} />}
      {!votes && (
        <>
          <Row
            title="Scorecard"
            detail={scorecard ? `Its own: ${describeScorecard(scorecard)}` : CONTEST_RULES}
            onPress={onOpenScorecard}
          />
          <TurnInFields form={form} />
        </>
      )}
    </View>
  );
}
