import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { takesVotes } from '../../contest/lookup';
import { categoryProgress, hasGap } from '../../contest/progress';
import type { Category, Contest } from '../../contest/types';
import { formatCount } from '../../text/wording';

export function CategoryProgress({ contest, category }: { readonly contest: Contest; readonly category: Category }) {
  const navigation = useNavigation();
  const progress = categoryProgress(contest, category.id);
  const { keyed, verified } = progress;
  const isVote = takesVotes(category);
  const [done, total] = isVote ? [progress.votesIn, progress.votesDue] : [progress.counted, progress.expected];
  const isVerified = !hasGap(progress) && keyed > 0 && verified === keyed;
  const tally = `${formatCount(done)} of ${formatCount(total)}${isVote ? ' counted' : ''}${isVerified ? ' · verified' : ''}`;
  return (
    <Touchable
      aria-label={`${category.name}, ${tally}`}
      onPress={() => navigation.navigate(isVote ? 'Votes' : 'BoxMap', { categoryId: category.id })}
      className="gap-2 rounded-row border border-hairline bg-card px-4 pb-4 pt-3"
    >
      <View className="flex-row items-center gap-2">
        <Text variant="title" className="flex-1">
          {category.name}
        </Text>
        <Text color="muted" className="max-w-[55%] text-right">
          {tally}
        </Text>
        <Icon name={isVote ? 'how-to-vote' : 'grid-view'} size={20} color="muted" />
      </View>
      <ProgressBar label={`${category.name} ${isVote ? 'counts' : 'cards'} entered`} done={done} total={total} />
    </Touchable>
  );
}
