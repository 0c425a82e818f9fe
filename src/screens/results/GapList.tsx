import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { emptySeats } from '../../contest/cards/slips';
import { describeBox } from '../../contest/entries';
import { describeGap, type Gap } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { standingsOf } from '../../scoring/standings';
import { averageLostCards } from '../../stores/cards/lostCards';
import { ruleNoTurnIn } from '../../stores/cards/rulings';
import { countOf } from '../../text/wording';
import { ResultsActions } from './ResultsActions';

function GapRow({ contest, gap }: { readonly contest: Contest; readonly gap: Gap }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const ref = { categoryId: gap.categoryId, teamId: gap.teamId };
  const box = describeBox(contest, gap);
  const [empty, ...others] = gap.cards > 0 ? emptySeats(contest, ref) : [];
  const chip = (label: string, onPress: () => unknown) => (
    <Chip label={label} aria-label={`${label}: ${box}`} onPress={() => attempt(onPress)} />
  );
  const noTurnIn = chip('No turn-in', () => ruleNoTurnIn(ref));
  const row = {
    testID: 'gap',
    title: box,
    detail: describeGap(contest, gap),
    onPress: () => navigation.navigate('Keying', ref),
  };
  if (!empty) return <Row {...row} action={<View className="mr-1">{noTurnIn}</View>} />;

  // A box with cards did reach the judges. Which seat's card is lost is asked on the box, unless only one is missing.
  const averageLost = () =>
    others.length > 0 ? navigation.navigate('Box', ref) : averageLostCards({ ...ref, judgeId: empty.id }, [gap.teamId]);
  return (
    <View className="rounded-row border border-hairline bg-card pt-1">
      <Row flat {...row} trailing={<Icon name="chevron-right" color="muted" />} />
      <View className="flex-row flex-wrap gap-2 px-3 pb-3">
        {chip('Lost card', averageLost)}
        {noTurnIn}
      </View>
    </View>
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
          <Panel className="flex-row items-center gap-4">
            <Icon name="warning" color="warning" />
            <View className="flex-1">
              <Text role="heading" variant="title">
                {`${countOf(gaps.length, 'entry is', 'entries are')} missing scores`}
              </Text>
              <Text color="muted">Results and PDFs wait for every card. Tap an entry to key its cards.</Text>
            </View>
          </Panel>
          <ResultsActions contest={contest} />
        </View>
      }
    />
  );
}
