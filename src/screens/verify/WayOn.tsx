import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonProps } from '../../components/Button';
import { takesVotes } from '../../contest/lookup';
import { categoryProgress, hasGap } from '../../contest/progress';
import type { Contest } from '../../contest/types';

/** Where the cards leave off: the first votes that are still to be keyed, or else the results. */
export function WayOn({ contest, ...look }: { readonly contest: Contest } & Pick<ButtonProps, 'tone' | 'className'>) {
  const navigation = useNavigation();
  const vote = contest.categories.find((each) => takesVotes(each) && hasGap(categoryProgress(contest, each.id)));
  return vote ? (
    <Button
      {...look}
      label={`Key ${vote.name}`}
      onPress={() => navigation.navigate('Votes', { categoryId: vote.id })}
    />
  ) : (
    <Button
      {...look}
      label="See results"
      onPress={() => navigation.navigate('Hub', { screen: 'Results' }, { pop: true })}
    />
  );
}
