import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonProps } from '../../components/Button';
import { takesVotes } from '../../contest/lookup';
import { categoryProgress, hasGap } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { usualPartner } from '../../stores/phones/contacts';

/** Where the cards leave off: conflicts, a helper's exchange, the first votes that are still to be keyed, or the results. */
export function WayOn({ contest, ...look }: { readonly contest: Contest } & Pick<ButtonProps, 'tone' | 'className'>) {
  const navigation = useNavigation();
  if (contest.conflicts)
    return <Button {...look} label="Settle conflicts" onPress={() => navigation.navigate('Conflicts')} />;
  if (contest.isHelperCopy) {
    return (
      <Button
        {...look}
        label="Exchange"
        onPress={() => navigation.navigate('Exchange', { phoneId: usualPartner(contest) })}
      />
    );
  }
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
