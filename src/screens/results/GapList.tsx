import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { categoryOf, takesVotes } from '../../contest/lookup';
import type { Gap } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { standingsOf } from '../../scoring/standings';
import { countOf } from '../../text/wording';
import { ConflictsRow } from '../conflicts/ConflictsRow';
import { BoxGapRow, CountsGapRow } from './GapRows';
import { ResultsActions } from './ResultsActions';

export function GapList({ contest }: { readonly contest: Contest }) {
  const { gaps } = standingsOf(contest);
  const isCount = ({ categoryId }: Gap) => takesVotes(categoryOf(contest, categoryId));
  const rows = gaps.filter((gap, index) => !isCount(gap) || gap.categoryId !== gaps[index - 1]?.categoryId);
  const advice = gaps.some(isCount)
    ? 'Results and PDFs wait for every card and count. Tap a row to key them.'
    : 'Results and PDFs wait for every card. Tap an entry to key its cards.';
  return (
    <List
      data={rows}
      keyExtractor={({ categoryId, teamId }) => categoryId + teamId}
      getItemType={(gap) => (isCount(gap) ? 'counts' : 'box')}
      renderItem={({ item }) =>
        isCount(item) ? <CountsGapRow contest={contest} gap={item} /> : <BoxGapRow contest={contest} gap={item} />
      }
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <ConflictsRow contest={contest} />
          {gaps.length > 0 && (
            <Panel className="flex-row items-center gap-4">
              <Icon name="warning" color="warning" />
              <View className="flex-1">
                <Text role="heading" variant="title">
                  {`${countOf(gaps.length, 'entry is', 'entries are')} missing scores`}
                </Text>
                <Text color="muted">{advice}</Text>
              </View>
            </Panel>
          )}
          <ResultsActions contest={contest} />
        </View>
      }
    />
  );
}
