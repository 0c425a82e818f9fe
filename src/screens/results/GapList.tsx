import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { describeBox } from '../../contest/entries';
import type { Gap } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { countOf } from '../../contest/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { standingsOf } from '../../scoring/standings';
import { ruleNoTurnIn } from '../../stores/rulings';
import { ResultsActions } from './ResultsActions';

function GapRow({ contest, gap }: { readonly contest: Contest; readonly gap: Gap }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const box = describeBox(contest, gap);
  return (
    <Row
      testID="gap"
      title={box}
      detail={`${gap.cards} of ${countOf(contest.rules.judgesPerEntry, 'card')}`}
      onPress={() => navigation.navigate('ScoreEntry', { categoryId: gap.categoryId, teamId: gap.teamId })}
      action={
        <Chip
          label="No turn-in"
          aria-label={`No turn-in: ${box}`}
          className="mr-1"
          onPress={() => attempt(() => ruleNoTurnIn(gap))}
        />
      }
    />
  );
}

export function GapList({ contest }: { readonly contest: Contest }) {
  const { gaps } = standingsOf(contest);
  return (
    <List
      data={gaps}
      keyExtractor={({ categoryId, teamId }) => categoryId + teamId}
      renderItem={({ item }) => <GapRow contest={contest} gap={item} />}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <Card className="flex-row items-center gap-4">
            <Icon name="warning" color="warning" />
            <View className="flex-1">
              <Text role="heading" variant="title">
                {`${countOf(gaps.length, 'entry is', 'entries are')} missing scores`}
              </Text>
              <Text color="muted">Results and PDFs wait for every card. Tap an entry to key its cards.</Text>
            </View>
          </Card>
          <ResultsActions contest={contest} />
        </View>
      }
    />
  );
}
